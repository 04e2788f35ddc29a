import { MAX_PROJECT_BYTES } from '../model/limits';
import type { Document } from './document/document';
import { FOLDERS, type Storage, type StoredFile } from './ports';
import type { ShowRequests } from './requests';

const ABANDONED_MS = 60_000;

const isBeingWritten = ({ name, modifiedAt }: StoredFile) =>
  name.includes('.partial') && Date.now() - modifiedAt < ABANDONED_MS;

const sizeOf = (files: StoredFile[]) => files.reduce((sum, { bytes }) => sum + bytes, 0);

/** The ways in which a file's name can stand in a project's text. */
const spellingsOf = (name: string) => [
  name,
  JSON.stringify(name).slice(1, -1),
  encodeURI(name),
  encodeURIComponent(name),
];

export function storageRequests(
  storage: Storage,
  document: Document,
): Pick<ShowRequests, 'measureStorage' | 'freeStorage'> {
  /** Every clip that the open project has used since it was opened: Undo can bring any of them back. */
  const openClips = new Set<string | null>();
  document.onLive(({ isOpening }) => {
    if (isOpening) openClips.clear();
    for (const source of document.live()?.sources ?? []) openClips.add(source.videoUri).add(source.optimizedUri);
  });

  const list = async (folder: string) =>
    (await storage.list(folder)).map((file) => ({ ...file, path: `${folder}/${file.name}` }));

  /** Projects are searched as text, so that a damaged or newer one keeps its clips too. */
  async function unusedCopies() {
    const copies = [...(await list(FOLDERS.clips)), ...(await list(FOLDERS.optimized))];
    let unused = copies.filter((file) => !isBeingWritten(file));
    const keepNamedIn = (text: string) => {
      unused = unused.filter(({ name }) => !spellingsOf(name).some((spelling) => text.includes(spelling)));
    };
    for (const { path, bytes } of await list(FOLDERS.projects)) {
      const text = bytes > MAX_PROJECT_BYTES ? undefined : await storage.read(path).catch(() => undefined);
      // A project that cannot be read at all might use any of them.
      if (text === undefined) return [];
      keepNamedIn(text ?? '');
    }
    keepNamedIn([...openClips].join('\n'));
    return unused;
  }

  return {
    async measureStorage() {
      const [projects, links, clips, optimized] = await Promise.all(
        [FOLDERS.projects, FOLDERS.links, FOLDERS.clips, FOLDERS.optimized].map(async (folder) =>
          sizeOf(await list(folder)),
        ),
      );
      return { projects: projects + links, clips, optimized, unused: sizeOf(await unusedCopies()) };
    },
    async freeStorage() {
      for (const { path } of await unusedCopies()) await storage.remove(path);
    },
  };
}
