import envPaths from 'env-paths';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { Fault } from '../../src/model/fault';
import type { Storage } from '../../src/show/ports';
import { failWith, nullIfAbsent } from './faults';
import { isUnfinished, replaceFile } from './replaceFile';

export const dataFolder = (): string => resolve(process.env.DAPPLE_HOME || envPaths('dapple', { suffix: '' }).data);

/** The entries of a folder that can be reached, with links followed. */
export async function entriesOf(folder: string, isWanted: (name: string) => boolean) {
  const names = (await readdir(folder)).filter(isWanted);
  const entries = await Promise.allSettled(
    names.map(async (name) => ({ name, stats: await stat(join(folder, name)) })),
  );
  return entries.flatMap((entry) => (entry.status === 'fulfilled' ? [entry.value] : []));
}

export function createStorage(home: string): Storage {
  function locate(path: string): string {
    if (path.split(/[\\/]/).includes('..')) throw new Fault(`${path} is outside Dapple’s data folder.`);
    return join(home, path);
  }

  return {
    async list(folder) {
      const entries = await entriesOf(locate(folder), (name) => !isUnfinished(name))
        .catch(nullIfAbsent)
        .catch(failWith(`Dapple can’t read ${locate(folder)}`));
      const files = (entries ?? []).filter(({ stats }) => stats.isFile());
      return files.map(({ name, stats }) => ({ name, bytes: stats.size, modifiedAt: stats.mtimeMs }));
    },
    async read(path) {
      const file = locate(path);
      return readFile(file, 'utf8')
        .catch(nullIfAbsent)
        .catch(failWith(`Dapple can’t read ${file}`));
    },
    async write(path, text) {
      const file = locate(path);
      await mkdir(dirname(file), { recursive: true, mode: 0o700 })
        .then(() => replaceFile(file, text))
        .catch(failWith('Dapple can’t write to its data folder'));
    },
    async remove(path) {
      const file = locate(path);
      await rm(file, { force: true }).catch(failWith(`Dapple can’t remove ${file}`));
    },
  };
}
