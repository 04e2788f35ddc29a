// Files that Dapple adds to a user's folder.
import { MAX_PROJECT_BYTES } from '../../model/limits';
import { PROJECT_EXTENSION } from '../../model/projectFile';
import { plainText } from '../../model/words';
import type { Picked } from '../../protocol/show';
import { stemOf } from '../outsideFiles';
import type { Places } from '../ports';

/** File systems take 255 bytes, and a suffix may follow. */
const LONGEST_STEM = { characters: 60, bytes: 180 };

/** A project's name as one that every file system takes. */
export function fileStem(name: string): string {
  const characters = [...plainText(name).replace(/[<>:"/\\|?*]/g, '-')].slice(0, LONGEST_STEM.characters);
  while (new TextEncoder().encode(characters.join('')).length > LONGEST_STEM.bytes) characters.pop();
  const trimmed = characters.join('').replace(/^[\s.]+|[\s.]+$/g, '');
  return trimmed.replace(/^(con|prn|aux|nul|com\d|lpt\d)$/i, '$1 show') || 'Untitled';
}

/** A project file of this name that is not there yet. */
export async function freeFile(places: Places, folder: Picked, name: string, suffix = ''): Promise<Picked> {
  for (let number = 1; ; number++) {
    const file = places.inside(
      folder,
      `${fileStem(name)}${suffix}${number > 1 ? ` ${number}` : ''}${PROJECT_EXTENSION}`,
    );
    if ((await places.read(file, MAX_PROJECT_BYTES)) === null) return file;
  }
}

export const AS_WRITTEN = ' (as written)';

export const notesKept = (name: string, copyName: string): string =>
  `Dapple doesn’t save comments or notes, so ${name} is kept as you wrote it in ${copyName}.`;

/** Copies the text of a file that has notes, before it is saved over. Returns what to tell the user. */
export async function keepAsWritten(places: Places, folder: Picked, file: Picked, text: string): Promise<string> {
  const copy = await freeFile(places, folder, stemOf(file), AS_WRITTEN);
  await places.write(copy, text);
  return notesKept(file.name, copy.name);
}
