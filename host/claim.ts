import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { codeOf } from './disk/faults';

async function isAnswered(path: string): Promise<boolean> {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/**
 * Claims a job on a data folder until this process ends, or resolves to false if another Dapple has it. The claim is a
 * local socket, which the system gives up even after a crash or a power cut.
 */
export async function claim(home: string, job: 'editor' | 'sender'): Promise<boolean> {
  const folder = await mkdir(home, { recursive: true, mode: 0o700 })
    .then(() => realpath(home))
    .catch(() => home);
  const name = `dapple-${job}-${createHash('sha256').update(folder).digest('hex').slice(0, 16)}`;
  const path = join(process.platform === 'win32' ? '\\\\?\\pipe' : tmpdir(), name);

  async function isTaken() {
    const server = createServer((socket) => socket.destroy()).unref();
    process.once('exit', () => server.close());
    return once(server.listen(path), 'listening').then(
      () => false,
      (error) => codeOf(error) === 'EADDRINUSE',
    );
  }

  if (!(await isTaken())) return true;
  if (await isAnswered(path)) return false;
  await rm(path, { force: true });
  return !(await isTaken());
}
