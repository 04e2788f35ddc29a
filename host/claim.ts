import { createHash, randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { mkdir, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { codeOf } from './disk/faults';

type Job = 'editor' | 'sender';

/** Not `tmpdir()`, which differs from one shell, service or user to the next. */
const COMMON_FOLDER = '/tmp';
/** A socket's whole path must fit in 104 bytes on macOS, and a longer one is cut off with no error. */
const LONGEST_FOLDER_BYTES = 80;
const TRIES = 6;
const LONGEST_PAUSE_MS = 40;

const randomName = () => randomBytes(6).toString('hex');

async function listenAt(path: string): Promise<Server> {
  const server = createServer((socket) => socket.destroy()).unref();
  // Another user who shares the folder must be able to tell a live claim from a dead one.
  await once(server.listen({ path, writableAll: true }), 'listening');
  return server;
}

/** Whether a process still listens there. A socket that a crash left behind is removed. */
async function isLive(path: string): Promise<boolean> {
  const socket = connect(path);
  const failure = await once(socket, 'connect').then(() => '', codeOf);
  socket.destroy();
  if (!['ECONNREFUSED', 'ENOENT', 'ENOTSOCK'].includes(failure)) return true;
  await rm(path).catch(() => null);
  return false;
}

/**
 * Each Dapple listens on a socket of its own and only then looks for others, so two can never both miss each other.
 * Two that start at the same moment both step back, and try again after different pauses.
 */
async function claimIn(folder: string, job: Job, shortPath = folder): Promise<boolean> {
  const prefix = `.${job}-`;
  for (let tried = 0; tried < TRIES; tried++) {
    if (tried > 0) await sleep(randomInt(LONGEST_PAUSE_MS));
    const own = prefix + randomName();
    const server = await listenAt(join(shortPath, own));
    const names = (await readdir(folder)).filter((name) => name.startsWith(prefix));
    const others = await Promise.all(names.filter((name) => name !== own).map((name) => isLive(join(shortPath, name))));
    if (names.includes(own) && !others.includes(true)) {
      process.once('exit', () => rmSync(join(folder, own), { force: true }));
      return true;
    }
    server.close();
  }
  return false;
}

async function claimInDataFolder(folder: string, job: Job): Promise<boolean> {
  if (Buffer.byteLength(folder) <= LONGEST_FOLDER_BYTES) return claimIn(folder, job);
  const shortPath = join(COMMON_FOLDER, `dapple-${randomName()}`);
  await symlink(folder, shortPath);
  return claimIn(folder, job, shortPath).finally(() => rm(shortPath, { force: true }));
}

/**
 * Claims a job on a data folder until this process ends, or resolves to false if another Dapple has it. The claim is a
 * local socket, which the system gives up even after a crash or a power cut. It lies in the folder itself, the one
 * place that other users, containers and network namespaces are sure to share.
 */
export async function claim(home: string, job: Job): Promise<boolean> {
  const folder = await mkdir(home, { recursive: true, mode: 0o700 })
    .then(() => realpath(home))
    .catch(() => home);
  const name = `dapple-${createHash('sha256').update(folder).digest('hex').slice(0, 16)}`;
  if (process.platform === 'win32') {
    const failure = await listenAt(join('\\\\?\\pipe', `${name}-${job}`)).then(() => '', codeOf);
    return failure !== 'EADDRINUSE';
  }
  try {
    return await claimInDataFolder(folder, job);
  } catch {
    // A FAT drive, a full disk or a read-only folder holds no socket. Where nothing can, the show still runs.
    const spare = join(COMMON_FOLDER, name);
    return mkdir(spare, { recursive: true })
      .then(() => claimIn(spare, job))
      .catch(() => true);
  }
}
