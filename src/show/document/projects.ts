import { withDetails } from '../../model/details';
import { Fault } from '../../model/fault';
import { ALL_CONTROL_CHANNELS } from '../../model/limits';
import { projectSchema } from '../../model/schema/project';
import type { Project } from '../../model/types';
import type { ShowRequests } from '../../protocol/requests';
import type { Picked, ShowState } from '../../protocol/show';
import { readOutsideProject } from '../outsideFiles';
import type { ShowPorts } from '../ports';
import { refuseProjectName } from '../projectName';
import { sampleShow } from '../sample';
import { createQueue, unlessSlow } from '../waiting';
import type { Document } from './document';
import type { Links } from './links';
import { summaryOf, type Shelf } from './shelf';

interface Parts extends Pick<ShowPorts<unknown>, 'places' | 'media'> {
  shelf: Shelf;
  links: Links;
  document: Document;
  notice(message: string): void;
  state(): ShowState;
}

/** What the Projects screen does with stored projects, open or not. */
export function projectRequests({ places, media, shelf, links, document, notice, state }: Parts) {
  const inTurn = createQueue();
  const rename = (id: string, name: string) => document.update(id, () => ({ project: { name } }));

  const summaries = async () =>
    (await shelf.list()).map((stored) => {
      const opened = document.ifOpen(stored.id);
      return opened ? summaryOf(opened) : stored;
    });

  async function addNew(project: Project, wanted = project.project.name): Promise<string> {
    const details = { name: await shelf.freeName(wanted), createdAt: new Date().toISOString(), fileUri: null };
    return (await shelf.add(withDetails(project, details))).project.id;
  }

  async function linkedTo(file: Picked) {
    for (const { id, name, fault } of await shelf.list()) {
      const link = fault ? null : await links.recall(id);
      if (link?.file.uri === file.uri) return { id, name, link };
    }
    return null;
  }

  async function importProject(file: Picked): Promise<string> {
    await Promise.all([document.flush(), links.flush()]);
    const { project, text } = await readOutsideProject(places, file, state().customProfiles);
    // A phone's picker hands over only a copy, so there is nowhere to save back to.
    if (!places.folderOf(file)) return addNew(project);
    const earlier = await linkedTo(file);
    if (earlier?.link.text === text) return earlier.id;
    if (earlier) {
      await links.set(earlier.id, null);
      await rename(earlier.id, await shelf.freeName(`${earlier.name} (earlier)`));
    }
    const { id, updatedAt } = (await shelf.add(project)).project;
    await links.set(id, { file, text, updatedAt });
    return id;
  }

  async function open(id: string): Promise<void> {
    if (document.ifOpen(id)) return;
    await document.open(id, await unlessSlow(links.newerSave(id)));
    const opened = document.ifOpen(id);
    if (opened) void links.check(opened.project).then((fault) => fault && notice(fault));
  }

  return {
    async listProjects() {
      const listed = await summaries();
      const gone = document.saveIfGone(listed);
      if (gone) listed.push(summaryOf(gone));
      for (const summary of listed) if (!summary.fault) void links.check(summary);
      return listed.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
    },
    createProject: () => inTurn(() => addNew(projectSchema.parse({ input: { channels: ALL_CONTROL_CHANNELS } }))),
    async createSample() {
      const clip = await media.sampleClip?.().catch(() => undefined);
      return inTurn(() => addNew(sampleShow(clip)));
    },
    importProject: (file) => inTurn(() => importProject(file)),
    openProject: (id) => inTurn(() => open(id)),
    async renameProject(id, name) {
      if (!name.trim()) throw new Fault('A project needs a name.');
      await inTurn(async () => {
        const refusal = refuseProjectName(await summaries(), id, name);
        if (refusal) throw new Fault(refusal);
        await rename(id, name.trim());
      });
    },
    duplicateProject: (id) =>
      inTurn(async () => {
        const project = await document.read(id);
        await addNew(project, `${project.project.name} copy`);
      }),
    deleteProject: (id) => inTurn(() => document.remove(id).then(() => links.forget(id))),
    saveToFolder: (id, folder) => inTurn(() => links.saveInto(id, folder)),
    stopSavingToFolder: (id) => inTurn(() => links.set(id, null)),
  } satisfies Partial<ShowRequests>;
}
