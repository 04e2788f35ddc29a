import { withDetails } from '../../model/details';
import { Fault, messageOf } from '../../model/fault';
import { freeName } from '../../model/freeName';
import { MAX_PROJECT_BYTES } from '../../model/limits';
import { formatProject, isProjectFile, PROJECT_EXTENSION } from '../../model/projectFile';
import { hasNotes } from '../../model/reading/keys';
import { newId } from '../../model/schema/fields';
import type { Project } from '../../model/types';
import type { ProjectSummary } from '../../protocol/show';
import { FOLDERS, tooBig, type Storage, type StoredFile } from '../ports';
import { readProject } from '../projectText';
import { AS_WRITTEN, notesKept } from './newFiles';

/** The projects in Dapple's storage. A project's id is its file's name, so a file that is copied in is one more. */
export interface Shelf {
  list(): Promise<ProjectSummary[]>;
  read(id: string): Promise<Project>;
  /** Saves a project that `read` gave. What others have put in its file, a person's notes included, is kept in a copy. */
  write(project: Project): Promise<void>;
  /** Stores the project under a new id, and returns it as stored. */
  add(project: Project): Promise<Project>;
  remove(id: string): Promise<void>;
  /** `name`, or `name 2` and so on if a project already has it. */
  freeName(name: string): Promise<string>;
}

const GONE = 'That project is no longer there.';

const pathOf = (id: string) => `${FOLDERS.projects}/${id}${PROJECT_EXTENSION}`;
const idOf = ({ name }: StoredFile) => name.slice(0, -PROJECT_EXTENSION.length);

/** Dapple writes the name near the top, so most damaged files still have it. */
const salvageName = (text = '') => /"name":\s*"([^"\\]{1,80})"/.exec(text)?.[1];

export function summaryOf({ project: { id, name, updatedAt }, fixtures }: Project): ProjectSummary {
  return { id, name, updatedAt, fixtureCount: fixtures.length, fault: null };
}

export function createShelf(storage: Storage, notice: (message: string) => void): Shelf {
  /** What each file held when it was last read or written. */
  const known = new Map<string, { text: string; isOwn: boolean }>();
  const summaries = new Map<string, { stamp: string; summary: ProjectSummary }>();
  const files = async () => (await storage.list(FOLDERS.projects)).filter(({ name }) => isProjectFile(name));

  async function textOf(file: StoredFile): Promise<string> {
    if (file.bytes > MAX_PROJECT_BYTES) throw tooBig('The file', file.bytes, MAX_PROJECT_BYTES);
    const text = await storage.read(pathOf(idOf(file)));
    if (text === null) throw new Fault(GONE);
    return text;
  }

  async function summarise(file: StoredFile): Promise<ProjectSummary> {
    const id = idOf(file);
    const stamp = `${file.bytes} ${file.modifiedAt}`;
    const cached = summaries.get(id);
    if (cached?.stamp === stamp) return cached.summary;

    let text: string | undefined;
    let summary: ProjectSummary;
    try {
      text = await textOf(file);
      summary = { ...summaryOf(readProject(text)), id };
    } catch (error) {
      const updatedAt = new Date(file.modifiedAt).toISOString();
      summary = { id, name: salvageName(text) ?? file.name, updatedAt, fixtureCount: 0, fault: messageOf(error) };
    }
    // A file that could not be read this time may be readable the next.
    if (text !== undefined) summaries.set(id, { stamp, summary });
    return summary;
  }

  async function keepOthersWork(id: string): Promise<void> {
    const text = await storage.read(pathOf(id));
    const last = known.get(id);
    const wasChanged = text !== last?.text;
    if (text === null || (!wasChanged && (last?.isOwn || !hasNotes(text)))) return;

    const taken = (await files()).map(idOf);
    const copy = freeName(taken, id + (wasChanged ? ' (changed elsewhere)' : AS_WRITTEN));
    await storage.write(pathOf(copy), text);
    // If the save then fails, the next try needs no second copy.
    known.set(id, { text, isOwn: true });
    const [name, copyName] = [id, copy].map((stem) => stem + PROJECT_EXTENSION);
    notice(
      wasChanged
        ? `${name} was changed elsewhere, so both are kept. That version is under Projects, as ${copyName}.`
        : notesKept(name, copyName),
    );
  }

  const shelf: Shelf = {
    async list() {
      const list: ProjectSummary[] = [];
      for (const file of await files()) list.push(await summarise(file));
      return list;
    },
    async read(id) {
      const file = (await files()).find((each) => idOf(each) === id);
      if (!file) throw new Fault(GONE);
      const text = await textOf(file);
      const project = withDetails(readProject(text), { id });
      known.set(id, { text, isOwn: false });
      return project;
    },
    async write(project) {
      const { id } = project.project;
      const text = formatProject(project);
      await keepOthersWork(id);
      await storage.write(pathOf(id), text);
      known.set(id, { text, isOwn: true });
      summaries.delete(id);
    },
    async add(project) {
      const stored = withDetails(project, { id: newId(), updatedAt: new Date().toISOString() });
      await shelf.write(stored);
      return stored;
    },
    async remove(id) {
      await storage.remove(pathOf(id));
      known.delete(id);
      summaries.delete(id);
    },
    async freeName(name) {
      const taken = (await shelf.list()).map((summary) => summary.name);
      return freeName(taken, name);
    },
  };
  return shelf;
}
