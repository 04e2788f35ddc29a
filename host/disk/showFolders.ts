import { randomBytes } from 'node:crypto';
import { mkdir, open, readdir, realpath, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';

import { Fault } from '../../src/model/fault';
import { formatBytes } from '../../src/model/words';
import type { Picked } from '../../src/protocol/show';
import type { NewFolder, ShowFolders } from '../../src/show/handover/port';
import { stopIfCancelled, type Job } from '../../src/show/waiting';
import { CLIP_EXTENSIONS } from './clipExtensions';
import { codeOf, failWith, nullIfAbsent } from './faults';

const CHUNK_BYTES = 4 << 20;
/** A slow drive is kept up with, so that progress is true and Cancel has little to wait for. */
const MOST_UNSYNCED_BYTES = 64 << 20;

async function copyInChunks(from: string, to: string, { onProgress, signal }: Job): Promise<void> {
  const source = await open(from);
  let target;
  try {
    target = await open(to, 'wx');
    const before = await source.stat();
    const chunk = Buffer.allocUnsafe(CHUNK_BYTES);
    let [copied, synced] = [0, 0];
    while (copied < before.size) {
      stopIfCancelled(signal);
      const { bytesRead } = await source.read(chunk, 0, CHUNK_BYTES);
      if (bytesRead === 0) break;
      await target.writeFile(chunk.subarray(0, bytesRead));
      copied += bytesRead;
      if (copied - synced >= MOST_UNSYNCED_BYTES || copied >= before.size) {
        await target.datasync();
        synced = copied;
      }
      onProgress(Math.min(1, copied / before.size));
    }
    if (copied !== before.size || (await source.stat()).mtimeMs !== before.mtimeMs) {
      throw new Fault(`${basename(from)} changed while it was being copied. Export again once it is whole.`);
    }
  } finally {
    await Promise.all([source.close(), target?.close()]);
  }
}

/** It is made under another name, and renamed once it is whole. An empty folder, such as a new drive, is filled. */
async function startFolder(parent: Picked, name: string, bytes: number): Promise<NewFolder> {
  const target = join(parent.uri, name);
  const taken = new Fault(`${name} already exists. Name a new folder.`);
  const namesThere = () =>
    readdir(target).catch((error) => (codeOf(error) === 'ENOTDIR' ? Promise.reject(taken) : nullIfAbsent(error)));
  const found = await namesThere();
  if (found?.length) throw taken;

  const home = found ? target : parent.uri;
  const { bavail, blocks, bsize } = await statfs(home);
  // Some network drives give no sizes.
  if (blocks > 0 && bavail * bsize < bytes) {
    throw new Fault(`The clips need ${formatBytes(bytes)}, and that drive has ${formatBytes(bavail * bsize)} free.`);
  }
  const draft = join(home, `Unfinished export ${randomBytes(4).toString('hex')}`);
  await mkdir(draft);

  async function finish(): Promise<void> {
    if ((await namesThere())?.some((each) => each !== basename(draft))) throw taken;
    if (!found) return rename(draft, target);
    for (const each of await readdir(draft)) await rename(join(draft, each), join(target, each));
    await discard();
  }
  const discard = () => rm(draft, { recursive: true, force: true });

  return {
    write: (file, content) =>
      writeFile(join(draft, file), content, { flag: 'wx', flush: true }).catch(failWith(`${file} can’t be written`)),
    async copyClip({ videoUri, folder, name: copyName }, job) {
      await mkdir(join(draft, folder))
        .catch((error) => codeOf(error) === 'EEXIST' || Promise.reject(error))
        .then(() => copyInChunks(videoUri, join(draft, folder, copyName), job))
        .catch(failWith(`${basename(videoUri)} can’t be copied`));
      return copyName;
    },
    finish: () => finish().catch(failWith(`${name} can’t be made`)),
    discard,
  };
}

/** Someone else's project could name any file of the user's, and an export is made to be handed on. */
async function sizeOfClip(videoUri: string): Promise<number | null> {
  const path = await realpath(videoUri).catch(nullIfAbsent);
  if (path === null) return null;
  const stats = await stat(path);
  if (!stats.isFile()) throw new Fault(`${basename(videoUri)} is not a file.`);
  if (!CLIP_EXTENSIONS.includes(extname(path).toLowerCase()))
    await (await import('../../modules/video/node/clipFile')).readClip(path);
  return stats.size;
}

export const showFolders: ShowFolders = {
  sizeOfClip: (videoUri) => sizeOfClip(videoUri).catch(failWith(`${basename(videoUri)} can’t be read`)),
  namesIn: ({ uri, name }) => readdir(uri).catch(failWith(`${name} can’t be read`)),
  startFolder: (parent, name, bytes) => startFolder(parent, name, bytes).catch(failWith(`${name} can’t be made`)),
};
