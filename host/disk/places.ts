import { readFile, stat } from 'node:fs/promises';
import { homedir } from 'node:os';
import { basename, dirname, isAbsolute, join, relative, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Fault } from '../../src/model/fault';
import type { Picked } from '../../src/protocol/show';
import { tooBig, type Places } from '../../src/show/ports';
import { failWith, nullIfAbsent } from './faults';
import { replaceFile } from './replaceFile';
import { showFolders } from './showFolders';

/** The full path for one that a person wrote: relative to `folder`, from `~`, or as a file URL. */
function fullPath(written: string, folder: string): string {
  if (/^file:\/\//i.test(written)) return fileURLToPath(written);
  if (/^[a-z][a-z\d+.-]+:\/\//i.test(written))
    throw new Fault(`Dapple opens only files on this computer, not ${written}.`);
  return /^~($|[\\/])/.test(written) ? join(homedir(), written.slice(1)) : resolve(folder, written);
}

export function pickPath(written: string): Picked {
  const uri = fullPath(written, '.');
  return { uri, name: basename(uri) || uri };
}

async function read({ uri, name }: Picked, maxBytes: number): Promise<Uint8Array> {
  const stats = await stat(uri);
  if (stats.isDirectory()) throw new Fault(`${name} is a folder. Choose a file in it.`);
  if (!stats.isFile()) throw new Fault(`${name} is not a file.`);
  if (stats.size > maxBytes) throw tooBig(name, stats.size, maxBytes);
  return readFile(uri);
}

const readBytes: Places['readBytes'] = (file, maxBytes) =>
  read(file, maxBytes)
    .catch(nullIfAbsent)
    .catch(failWith(`${file.name} can’t be read`));

/** On a computer, a `uri` is a full path. */
export const places: Places = {
  ...showFolders,
  readBytes,
  read: (file, maxBytes) => readBytes(file, maxBytes).then((bytes) => bytes && new TextDecoder().decode(bytes)),
  write: (file, text) => replaceFile(file.uri, text).catch(failWith(`${file.name} can’t be written`)),
  inside: (folder, name) => pickPath(join(folder.uri, name)),
  folderOf: (file) => pickPath(dirname(file.uri)),
  // A project written on Windows parts its folders with backslashes.
  resolveClip: (file, written) =>
    fullPath(written.startsWith('/') ? written : written.replaceAll('\\', '/'), dirname(file.uri)),
  /** A clip in or below the project's folder is named from there, so that the folder can be moved whole. */
  referToClip(file, videoUri) {
    const near = relative(dirname(file.uri), videoUri);
    return near.startsWith('..') || isAbsolute(near) ? videoUri : near.split(sep).join('/');
  },
  stampOfClip: (videoUri) =>
    stat(videoUri).then(
      ({ size, mtimeMs }) => `${size} ${mtimeMs}`,
      () => null,
    ),
};
