import { MAX_PROJECT_BYTES } from '../model/limits';
import type { ShowRequests } from '../protocol/requests';
import { filesIn, isNamedIn, listCopies, type Copy } from './clipCopies';
import type { Document } from './document/document';
import { FOLDERS, type Storage, type StoredFile } from './ports';
import type { SavedElsewhere } from './savedElsewhere';

const ABANDONED_MS = 60_000;

const isBeingWritten = ({ name, modifiedAt }: StoredFile) =>
  name.includes('.partial') && Date.now() - modifiedAt < ABANDONED_MS;

const sizeOf = (files: StoredFile[]) => files.reduce((sum, { bytes }) => sum + bytes, 0);

export function storageRequests(
  storage: Storage,
  document: Document,
  savedElsewhere: SavedElsewhere,
): Pick<ShowRequests, 'measureStorage' | 'freeStorage' | 'freeSavedElsewhere'> {
  /** Every clip that the open project has used since it was opened: Undo can bring any of them back. */
  const openClips = new Set<string | null>();
  document.onLive(({ isOpening }) => {
    if (isOpening) openClips.clear();
    for (const source of document.live()?.sources ?? []) openClips.add(source.videoUri).add(source.optimizedUri);
  });

  async function copiesOfNoProject(): Promise<Copy[]> {
    let left = (await listCopies(storage)).filter((file) => !isBeingWritten(file));
    for (const { path, bytes } of await filesIn(storage, FOLDERS.projects)) {
      const text = bytes > MAX_PROJECT_BYTES ? undefined : await storage.read(path).catch(() => undefined);
      // A project that cannot be read at all might use any of them.
      if (text === undefined) return [];
      left = left.filter((copy) => !isNamedIn(text ?? '', copy));
    }
    return left.filter((copy) => !isNamedIn([...openClips].join('\n'), copy));
  }

  async function spareCopies() {
    // A link holds its outside file's text, and may be older than the record.
    for (const { path } of await filesIn(storage, FOLDERS.links))
      await savedElsewhere.note((await storage.read(path)) ?? '');
    const named = await savedElsewhere.paths();
    const spare = await copiesOfNoProject();
    return {
      elsewhere: spare.filter(({ path }) => named.has(path)),
      unused: spare.filter(({ path }) => !named.has(path)),
    };
  }

  return {
    async measureStorage() {
      const [projects, links, clips, optimized] = await Promise.all(
        [FOLDERS.projects, FOLDERS.links, FOLDERS.clips, FOLDERS.optimized].map(async (folder) =>
          sizeOf(await filesIn(storage, folder)),
        ),
      );
      const { unused, elsewhere } = await spareCopies();
      return { projects: projects + links, clips, optimized, unused: sizeOf(unused), elsewhere: sizeOf(elsewhere) };
    },
    async freeStorage() {
      for (const { path } of (await spareCopies()).unused) await storage.remove(path);
    },
    async freeSavedElsewhere() {
      const paths = (await spareCopies()).elsewhere.map(({ path }) => path);
      for (const path of paths) await storage.remove(path);
      await savedElsewhere.forget(paths);
    },
  };
}
