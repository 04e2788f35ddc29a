// The copies of clips in Dapple's storage: those that a phone imported, and optimized ones.
import { FOLDERS, type Storage, type StoredFile } from './ports';

export type Copy = StoredFile & { path: string };

export const filesIn = async (storage: Storage, folder: string): Promise<Copy[]> =>
  (await storage.list(folder)).map((file) => ({ ...file, path: `${folder}/${file.name}` }));

export const listCopies = async (storage: Storage): Promise<Copy[]> => [
  ...(await filesIn(storage, FOLDERS.clips)),
  ...(await filesIn(storage, FOLDERS.optimized)),
];

/** Projects are searched as text, so that a damaged or newer one keeps its clips too. */
export const isNamedIn = (text: string, { name }: StoredFile): boolean =>
  [name, JSON.stringify(name).slice(1, -1), encodeURI(name), encodeURIComponent(name)].some((spelling) =>
    text.includes(spelling),
  );
