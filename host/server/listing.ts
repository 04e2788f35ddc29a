import { stat } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, extname, join } from 'node:path';

import { Fault } from '../../src/model/fault';
import { PROJECT_EXTENSION } from '../../src/model/projectFile';
import type { Picked } from '../../src/protocol/show';
import type { FolderListing, PickKind } from '../../src/services/platform';
import { unlessSlow } from '../../src/show/waiting';
import { CLIP_EXTENSIONS } from '../disk/clipExtensions';
import { failWith } from '../disk/faults';
import { pickPath } from '../disk/places';
import { entriesOf } from '../disk/storage';

const CLIP = { noun: 'a clip', extensions: CLIP_EXTENSIONS };
const FOLDER = { noun: 'a folder', extensions: [] };
const KINDS: Record<PickKind, { noun: string; extensions: string[] }> = {
  clip: CLIP,
  libraryClip: CLIP,
  sheet: { noun: 'a patch sheet', extensions: ['.csv', '.tsv', '.txt'] },
  gdtf: { noun: 'a GDTF file', extensions: ['.gdtf', '.zip'] },
  project: { noun: 'a project', extensions: [PROJECT_EXTENSION] },
  folder: FOLDER,
  showFolder: FOLDER,
};

const HOME_FOLDERS = ['Desktop', 'Documents', 'Downloads', 'Movies', 'Videos'];

const isVisible = (name: string) => !name.startsWith('.');

const isOfKind = (path: string, kind: PickKind) => KINDS[kind].extensions.includes(extname(path).toLowerCase());

const isFolder = (path: string) =>
  stat(path).then(
    (stats) => stats.isDirectory(),
    () => false,
  );

/** The file that a page names, if it is of the kind that the page may open. */
export function pickOfKind(path: string, kind: PickKind): Picked {
  const file = pickPath(path);
  if (isOfKind(file.uri, kind)) return file;
  const { noun, extensions } = KINDS[kind];
  throw new Fault(`${file.name} is not ${noun}. Choose a file such as ${extensions.slice(0, 3).join(', ')}.`);
}

async function drives(): Promise<string[]> {
  if (process.platform === 'win32') return [...'CDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => `${letter}:\\`);
  const user = process.env.USER ?? '';
  const mounts = await Promise.all(
    ['/Volumes', join('/media', user), join('/run/media', user), '/mnt'].map(async (folder) => {
      const entries = await entriesOf(folder, isVisible).catch(() => []);
      return entries.map(({ name }) => join(folder, name));
    }),
  );
  return mounts.flat();
}

async function findShortcuts(): Promise<Picked[]> {
  const paths = [...HOME_FOLDERS.map((name) => join(homedir(), name)), ...(await drives())];
  const found = await Promise.all(paths.map(async (path) => ((await isFolder(path)) ? [pickPath(path)] : [])));
  return found.flat();
}

let search: Promise<Picked[]> | null = null;

/** A dead network drive holds a file thread for each search, and saving needs those threads, so one runs at a time. */
async function shortcuts(): Promise<Picked[]> {
  search ??= findShortcuts().finally(() => (search = null));
  return [{ uri: homedir(), name: 'Home' }, ...((await unlessSlow(search)) ?? [])];
}

/** A folder's subfolders and its files of one kind. Null is the home folder. */
export async function listFolder(path: string | null, kind: PickKind): Promise<FolderListing> {
  const folder = pickPath(path ?? '~');
  if (!(await isFolder(folder.uri))) throw new Fault(`There is no folder ${folder.uri}.`);
  const entries = await entriesOf(folder.uri, isVisible).catch(failWith(`${folder.name} can’t be read`));
  const { compare } = new Intl.Collator('en', { numeric: true });
  entries.sort((a, b) => compare(a.name, b.name));

  const picked = (name: string) => ({ uri: join(folder.uri, name), name });
  const parent = dirname(folder.uri);
  return {
    folder,
    parent: parent === folder.uri ? null : pickPath(parent),
    shortcuts: await shortcuts(),
    folders: entries.filter(({ stats }) => stats.isDirectory()).map(({ name }) => picked(name)),
    files: entries
      .filter(({ name, stats }) => stats.isFile() && isOfKind(name, kind))
      .map(({ name, stats }) => ({ ...picked(name), bytes: stats.size })),
  };
}
