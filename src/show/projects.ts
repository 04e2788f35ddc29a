import { Fault } from '../model/fault';
import { projectSchema } from '../model/schema/project';
import type { Project } from '../model/types';
import type { Picked, ShowRequests } from './api';
import type { Link, Links } from './links';
import type { ShowPorts } from './ports';
import { readOutsideProject, withDetails } from './projectText';
import { sampleShow } from './sample';
import type { Session } from './session';
import { summaryOf, type Shelf } from './shelf';
import { createQueue } from './waiting';

type ProjectRequests = Pick<
  ShowRequests,
  Extract<keyof ShowRequests, `${string}Project${string}` | `${string}Folder`> | 'createSample'
>;

interface Parts extends Pick<ShowPorts<unknown>, 'places' | 'media'> {
  shelf: Shelf;
  links: Links;
  session: Session;
}

/** What the Projects screen does with stored projects, open or not. */
export function projectRequests({ places, media, shelf, links, session }: Parts): ProjectRequests {
  const inTurn = createQueue();

  function ifOpen(id: string) {
    const open = session.current();
    return open?.project.project.id === id ? open : null;
  }

  function saving() {
    const open = session.current();
    if (!open) throw new Fault('Open a project first.');
    return open.saving;
  }

  const read = async (id: string) => ifOpen(id)?.project ?? shelf.read(id);

  async function addNew(project: Project, wanted = project.project.name): Promise<string> {
    const details = { name: await shelf.freeName(wanted), createdAt: new Date().toISOString(), fileUri: null };
    return (await shelf.add(withDetails(project, details))).project.id;
  }

  async function rename(id: string, name: string): Promise<void> {
    const open = ifOpen(id);
    if (open) session.change({ project: { ...open.project.project, name } });
    else await shelf.write(withDetails(await shelf.read(id), { name, updatedAt: new Date().toISOString() }));
  }

  async function linkedTo(file: Picked): Promise<{ id: string; name: string; link: Link } | null> {
    for (const { id, name, fault } of await shelf.list()) {
      const link = fault ? null : await links.recall(id);
      if (link?.file.uri === file.uri) return { id, name, link };
    }
    return null;
  }

  async function importProject(file: Picked): Promise<string> {
    await session.flush();
    const { project, text } = await readOutsideProject(places, file);
    const earlier = await linkedTo(file);
    if (earlier?.link.text === text) return earlier.id;
    if (earlier) {
      await (ifOpen(earlier.id)?.saving.unlink() ?? links.remember(earlier.id, null));
      await rename(earlier.id, await shelf.freeName(`${earlier.name} (earlier)`));
    }
    const { id, updatedAt } = (await shelf.add(withDetails(project, { fileUri: file.uri }))).project;
    await links.remember(id, { file, text, updatedAt });
    return id;
  }

  return {
    async listProjects() {
      const summaries = (await shelf.list()).map((stored) => {
        const open = ifOpen(stored.id);
        return open ? summaryOf(open.project) : stored;
      });
      return summaries.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
    },
    createProject: () => inTurn(() => addNew(projectSchema.parse({}))),
    async createSample() {
      const clip = await media.sampleClip?.().catch(() => undefined);
      return inTurn(() => addNew(sampleShow(clip)));
    },
    importProject: (file) => inTurn(() => importProject(file)),
    openProject: (id) => inTurn(() => session.open(id)),
    async renameProject(id, name) {
      if (!name.trim()) throw new Fault('A project needs a name.');
      await inTurn(() => rename(id, name.trim()));
    },
    duplicateProject: (id) =>
      inTurn(async () => {
        const project = await read(id);
        await addNew(project, `${project.project.name} copy`);
      }),
    deleteProject: (id) =>
      inTurn(async () => {
        if (ifOpen(id)) await session.discard();
        await shelf.remove(id);
        await links.remember(id, null);
      }),
    saveToFolder: (folder) => inTurn(() => saving().saveToFolder(folder)),
    stopSavingToFolder: () => inTurn(() => saving().unlink()),
  };
}
