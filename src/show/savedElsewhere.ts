// A project file outside Dapple's storage can name Dapple's copies of clips. It may be moved or copied unseen, so every
// copy that such a file has ever named is remembered.
import * as z from 'zod';

import { isNamedIn, listCopies } from './clipCopies';
import type { Storage } from './ports';
import { storedRecord } from './record';
import { createQueue } from './waiting';

export type SavedElsewhere = ReturnType<typeof createSavedElsewhere>;

export function createSavedElsewhere(storage: Storage) {
  const record = storedRecord(storage, 'saved-elsewhere', z.object({ copies: z.array(z.string()) }));
  const inTurn = createQueue();
  /** What a full disk has kept out of the record so far. */
  const unrecorded = new Set<string>();

  /** A damaged record might have named any copy. */
  async function read(): Promise<Set<string>> {
    const { value, damage } = await record.read();
    return new Set(damage ? (await listCopies(storage)).map(({ path }) => path) : value?.copies);
  }

  async function note(text: string): Promise<void> {
    for (const copy of await listCopies(storage)) if (isNamedIn(text, copy)) unrecorded.add(copy.path);
    if (unrecorded.size === 0) return;
    const known = await read();
    const copies = [...new Set([...known, ...unrecorded])];
    if (copies.length > known.size) await record.update(() => ({ copies }));
    unrecorded.clear();
  }

  return {
    /** Takes the text of an outside file. It never fails: the save there matters most when Dapple's own disk is full. */
    note: (text: string): Promise<void> => inTurn(() => note(text)).catch(() => undefined),
    paths: () => inTurn(async () => new Set([...(await read()), ...unrecorded])),
    forget: (paths: string[]) =>
      inTurn(async () => {
        const copies = [...(await read())].filter((path) => !paths.includes(path));
        await record.update(() => ({ copies }));
      }),
  };
}
