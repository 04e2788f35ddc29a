import { randomBytes } from 'node:crypto';
import { access, constants, readdir, realpath, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { nullIfAbsent } from './faults';

const UNFINISHED = '.saving';

export const isUnfinished = (name: string): boolean => name.startsWith('.') && name.endsWith(UNFINISHED);

/** Writes, syncs and renames, so that a crash or a full disk leaves either the old file or the new one, whole. */
export async function replaceFile(path: string, text: string): Promise<void> {
  const target = (await realpath(path).catch(nullIfAbsent)) ?? path;
  const old = await stat(target).catch(nullIfAbsent);
  // A rename would replace a file that its owner has made read-only.
  if (old) await access(target, constants.W_OK);
  const temporary = join(dirname(target), `.dapple-${randomBytes(8).toString('hex')}${UNFINISHED}`);
  try {
    await writeFile(temporary, text, { flag: 'wx', mode: old?.mode, flush: true });
    await rename(temporary, target);
  } catch (error) {
    await rm(temporary, { force: true }).catch(() => null);
    throw error;
  }
}

/** Removes what a killed process left in a folder. Nothing may be saving there. */
export async function sweepUnfinished(folder: string): Promise<void> {
  const names = (await readdir(folder).catch(() => [])).filter(isUnfinished);
  await Promise.allSettled(names.map((name) => rm(join(folder, name))));
}
