import { Fault, messageOf } from '../../src/model/fault';

const FULL = 'the disk is full. Free some space.';
const FORBIDDEN = 'Dapple has no permission there.';
const ABSENT = 'its folder was not found. Check that its drive is connected.';

const CAUSES: Partial<Record<string, string>> = {
  ENOSPC: FULL,
  EDQUOT: FULL,
  EFBIG: 'that drive takes no file so big. Use one formatted as exFAT.',
  EACCES: FORBIDDEN,
  EPERM: FORBIDDEN,
  EROFS: 'the disk is read-only.',
  ENOENT: ABSENT,
  ENOTDIR: ABSENT,
  EEXIST: 'a file stands where its folder should be.',
  EISDIR: 'it is a folder.',
  ENAMETOOLONG: 'its name is too long.',
};

export const codeOf = (error: unknown): string => (error as NodeJS.ErrnoException | null)?.code ?? '';

/** Returns the handler that words a system error for the user: "`what`: the disk is full." */
export const failWith =
  (what: string) =>
  (error: unknown): never => {
    throw error instanceof Fault ? error : new Fault(`${what}: ${CAUSES[codeOf(error)] ?? messageOf(error)}`);
  };

export function nullIfAbsent(error: unknown): null {
  if (codeOf(error) === 'ENOENT') return null;
  throw error;
}
