import * as z from 'zod';

import { MAX_PROJECT_BYTES } from '../model/limits';
import { PROJECT_EXTENSION } from '../model/projectFile';
import { readVersioned, writeVersioned } from '../model/reading/json';
import type { Project } from '../model/types';
import type { Picked } from './api';
import { FOLDERS, type ShowPorts } from './ports';
import { outsideText, readOutside } from './projectText';

export const pickedSchema = z.object({ uri: z.string().min(1), name: z.string() }) satisfies z.ZodType<Picked>;

const linkSchema = z.object({
  file: pickedSchema,
  /** What the file held when Dapple last read or wrote it. */
  text: z.string(),
  /** The project's date at that time. */
  updatedAt: z.string(),
});

/** Ties a stored project to the outside file that it is also saved to. */
export type Link = z.output<typeof linkSchema>;
export type Links = ReturnType<typeof createLinks>;

const LONGEST_NAME = 60;

/** A name that every file system takes. */
function fileStem(name: string): string {
  const plain = [...name.replace(/[<>:"/\\|?*\x00-\x1f]/g, '-')].slice(0, LONGEST_NAME).join('');
  return plain.replace(/^[\s.]+|[\s.]+$/g, '').replace(/^(con|prn|aux|nul|com\d|lpt\d)$/i, '$1 show') || 'Untitled';
}

export function createLinks({ storage, places }: Pick<ShowPorts<unknown>, 'storage' | 'places'>) {
  const pathOf = (id: string) => `${FOLDERS.links}/${id}.json`;

  async function write(file: Picked, project: Project): Promise<Link> {
    const text = outsideText(places, file, project);
    await places.write(file, text);
    return { file, text, updatedAt: project.project.updatedAt };
  }

  /** Never replaces a file that is already there. */
  async function saveInto(folder: Picked, project: Project): Promise<Link> {
    const stem = fileStem(project.project.name);
    for (let number = 1; ; number++) {
      const file = places.inside(folder, `${stem}${number > 1 ? ` ${number}` : ''}${PROJECT_EXTENSION}`);
      if ((await places.read(file, MAX_PROJECT_BYTES)) === null) return write(file, project);
    }
  }

  const wasChangedElsewhere = async ({ file, text }: Link) =>
    (await readOutside(places, file, MAX_PROJECT_BYTES)) !== text;

  return {
    saveInto,
    wasChangedElsewhere,
    /**
     * Saves over the linked file, unless it was changed from elsewhere. Then the project goes into a new file beside it,
     * or, where Dapple may not make one, the result is null.
     */
    async saveAgain(link: Link, project: Project): Promise<Link | null> {
      if (!(await wasChangedElsewhere(link))) return write(link.file, project);
      const folder = places.folderOf(link.file);
      return folder && saveInto(folder, project);
    },
    /** A link holds nothing of the user's, so a damaged one counts as none. */
    async recall(id: string): Promise<Link | null> {
      try {
        return linkSchema.parse(readVersioned((await storage.read(pathOf(id))) ?? '').fields);
      } catch {
        return null;
      }
    },
    remember: (id: string, link: Link | null): Promise<void> =>
      link ? storage.write(pathOf(id), writeVersioned(link)) : storage.remove(pathOf(id)),
  };
}
