import * as z from 'zod';

import { withDetails } from '../../model/details';
import { Fault } from '../../model/fault';
import { keepIdentity } from '../../model/keepIdentity';
import { MAX_PROJECT_BYTES } from '../../model/limits';
import { readVersioned, writeVersioned } from '../../model/reading/json';
import { hasNotes } from '../../model/reading/keys';
import type { Project } from '../../model/types';
import { pickedSchema } from '../../protocol/requests';
import type { LinkState, Picked } from '../../protocol/show';
import { notFound, outsideText, readOutsideProject, stemOf } from '../outsideFiles';
import { FOLDERS, type ShowPorts } from '../ports';
import type { Reporter } from '../reporter';
import type { SavedElsewhere } from '../savedElsewhere';
import { createQueue, unlessSlow } from '../waiting';
import { createAutosave, type Autosave } from './autosave';
import type { Document } from './document';
import { freeFile, keepAsWritten } from './newFiles';

const linkSchema = z.object({
  file: pickedSchema,
  /** What the file held when Dapple last read or wrote it. */
  text: z.string(),
  /** The project's date at that time. */
  updatedAt: z.string(),
});

/** Ties a stored project to the outside file that it is also saved to. */
type Link = z.output<typeof linkSchema>;
export type Links = ReturnType<typeof createLinks>;

interface Followed {
  link: Link;
  /** The link as Dapple's storage has it, which lags while that is full. */
  stored?: Link;
  isBehind: boolean;
  autosave: Autosave;
}

function saysTheSame(...texts: [string, string]): boolean {
  const [a, b] = texts.map((text): unknown => JSON.parse(text));
  return keepIdentity(a, b) === a;
}

/** Keeps projects' outside files up to date, whether the projects are open or not. */
export function createLinks(
  ports: Pick<ShowPorts<unknown>, 'storage' | 'places'>,
  document: Document,
  reporter: Reporter,
  savedElsewhere: SavedElsewhere,
) {
  const { storage, places } = ports;
  const followed = new Map<string, Followed>();
  /** A record that is still being written must not land after its removal, or be read just before it. */
  const inTurn = createQueue();
  const pathOf = (id: string) => `${FOLDERS.links}/${id}.json`;

  function report(id: string, state: LinkState | undefined): void {
    const { links } = reporter.state();
    if (JSON.stringify(state) !== JSON.stringify(links[id])) reporter.setState({ links: { ...links, [id]: state } });
  }

  async function write(file: Picked, project: Project): Promise<Link> {
    const text = outsideText(places, file, project);
    await savedElsewhere.note(text);
    await places.write(file, text);
    return { file, text, updatedAt: project.project.updatedAt };
  }

  /** Where to save without destroying what others wrote. Null if that takes a new file, and Dapple may not make one. */
  async function safeFile({ file, text }: Link, found: string | null, project: Project): Promise<Picked | null> {
    if (found === null) return file;
    const wasChanged = found !== text;
    if (!hasNotes(found) && (!wasChanged || saysTheSame(found, outsideText(places, file, project)))) return file;
    const folder = places.folderOf(file);
    if (folder && !wasChanged) {
      reporter.notice(await keepAsWritten(places, folder, file, found));
      return file;
    }
    const beside = folder && (await freeFile(places, folder, stemOf(file)));
    const kept = beside ? `as ${beside.name}` : 'on this device only';
    reporter.notice(`${file.name} was changed elsewhere, so both are kept. This project now saves ${kept}.`);
    return beside;
  }

  /** The project as its outside file has it, if Dapple's last saves got there but not into its own full storage. */
  async function newerSave(id: string): Promise<Project | null> {
    const link = (await recall(id))?.link;
    if (!link || (await places.read(link.file, MAX_PROJECT_BYTES)) === link.text) return null;
    const [{ project, text }, stored] = await Promise.all([
      readOutsideProject(places, link.file, reporter.state().customProfiles),
      document.read(id),
    ]);
    // Only this Dapple moves the date on and keeps the id: another one gives the project a new id as it opens the file.
    const { updatedAt } = project.project;
    const isLater = text.includes(updatedAt) && Date.parse(updatedAt) > Date.parse(stored.project.updatedAt);
    return isLater && project.project.id === id ? withDetails(project, { fileUri: link.file.uri }) : null;
  }

  /** Saves the project if its file is behind, and otherwise checks that the file is as Dapple left it. */
  async function sync(id: string, own: Followed): Promise<void> {
    const { file, text } = own.link;
    const found = await places.read(file, MAX_PROJECT_BYTES);
    if (found !== text && !document.ifOpen(id) && (await newerSave(id).catch(() => null))) return;
    if (followed.get(id) !== own) return;
    if (own.isBehind) {
      await savedElsewhere.note(found ?? text);
      const project = await document.read(id);
      const target = await safeFile(own.link, found, project);
      if (target !== file) return set(id, target && (await write(target, project)));
      own.link = await write(file, project);
      own.isBehind = (await document.read(id)).project.updatedAt !== own.link.updatedAt;
    } else if (found !== text) {
      throw found === null
        ? notFound(file)
        : new Fault(`${file.name} was changed elsewhere. Open it from Files to see that version.`);
    }
    const { link } = own;
    if (own.stored === link || followed.get(id) !== own) return;
    await inTurn(() => storage.write(pathOf(id), writeVersioned(link)));
    own.stored = link;
  }

  function follow(id: string, link: Link): Followed {
    const autosave = createAutosave(
      () => sync(id, own),
      (fault) => followed.get(id) === own && report(id, { file: link.file, fault, isBehind: !!fault && own.isBehind }),
    );
    const own: Followed = { link, stored: link, isBehind: false, autosave };
    followed.set(id, own);
    report(id, { file: link.file, fault: null, isBehind: false });
    return own;
  }

  /** A link holds nothing of the user's, so a damaged one counts as none. */
  async function recall(id: string): Promise<Followed | undefined> {
    if (followed.has(id)) return followed.get(id);
    try {
      const link = linkSchema.parse(readVersioned((await inTurn(() => storage.read(pathOf(id)))) ?? '').fields);
      return followed.get(id) ?? follow(id, link);
    } catch {
      return undefined;
    }
  }

  async function forget(id: string): Promise<void> {
    const own = await recall(id);
    if (own) await savedElsewhere.note(own.link.text);
    void followed.get(id)?.autosave.cancel();
    followed.delete(id);
    report(id, undefined);
    await inTurn(() => storage.remove(pathOf(id)));
  }

  async function set(id: string, link: Link | null): Promise<void> {
    if (!link) await forget(id);
    let wasEditedSince = false;
    await document.update(id, ({ project }) => {
      wasEditedSince = project.updatedAt !== link?.updatedAt;
      return { project: { fileUri: link?.file.uri ?? null } };
    });
    if (!link) return;
    void followed.get(id)?.autosave.cancel();
    const own = follow(id, link);
    own.stored = undefined;
    own.isBehind = wasEditedSince;
    // An outside file holds no `fileUri`, so that change alone does not leave it behind.
    const { updatedAt } = (await document.read(id)).project;
    if (!own.isBehind) own.link = { ...link, updatedAt };
    own.autosave.request();
    const fault = await own.autosave.flush();
    if (fault) throw new Fault(fault);
  }

  document.onChange(async (id) => {
    const own = followed.get(id) ?? (document.ifOpen(id) ? undefined : await recall(id));
    if (!own) return;
    own.isBehind = true;
    own.autosave.request();
  });

  return {
    forget,
    set,
    newerSave,
    recall: async (id: string): Promise<Link | undefined> => (await recall(id))?.link,
    async saveInto(id: string, folder: Picked): Promise<void> {
      const project = await document.read(id);
      await set(id, await write(await freeFile(places, folder, project.project.name), project));
    },
    /** Checks the file of a project of this date, and has it catch up. Resolves to what is wrong with it, or null. */
    async check({ id, updatedAt }: { id: string; updatedAt: string }): Promise<string | null> {
      const own = await recall(id);
      if (!own) return null;
      own.isBehind ||= Date.parse(updatedAt) > Date.parse(own.link.updatedAt);
      own.autosave.request();
      return own.autosave.flush();
    },
    /** Gives the saves that are due a few seconds. */
    flush: () =>
      unlessSlow(
        Promise.all([...followed.values()].filter(({ isBehind }) => isBehind).map(({ autosave }) => autosave.flush())),
      ),
    close(): void {
      for (const { autosave } of followed.values()) void autosave.cancel();
      followed.clear();
    },
  };
}
