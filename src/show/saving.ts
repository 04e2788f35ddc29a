import type { Project } from '../model/types';
import type { Picked } from './api';
import { createAutosave } from './autosave';
import type { Link, Links } from './links';
import { withDetails } from './projectText';
import type { Reporter } from './reporter';
import type { Shelf } from './shelf';
import { unlessSlow } from './waiting';

/** Keeps one open project saved: in Dapple's storage, and in its outside file if it has one. */
export interface Saving {
  save(project: Project): void;
  /** Resolves to why the copy in Dapple's storage is not up to date, or null. */
  flush(): Promise<string | null>;
  saveToFolder(folder: Picked): Promise<void>;
  unlink(): Promise<void>;
  /** Nothing is saved or reported after this. */
  stop(): Promise<void>;
}

interface Parts {
  shelf: Shelf;
  links: Links;
  reporter: Reporter;
}

export async function startSaving(opened: Project, { shelf, links, reporter }: Parts): Promise<Saving> {
  const { id } = opened.project;
  const faults: Record<'local' | 'outside', string | null> = { local: null, outside: null };
  let project = opened;
  let link = await links.recall(id);
  let isStopped = false;

  function report(changed: Partial<typeof faults>) {
    const { local, outside } = Object.assign(faults, changed);
    const saveFault = local
      ? `The latest edits are not saved yet. ${local}`
      : outside && `Saved on this device only. ${outside}`;
    const savedTo = link?.file ?? null;
    const before = reporter.state();
    if (isStopped || (saveFault === before.saveFault && savedTo === before.savedTo)) return;
    reporter.setState({ saveFault, savedTo });
  }

  async function relink(next: Link | null) {
    const hasMoved = next?.file.uri !== link?.file.uri;
    link = next;
    if (hasMoved && !isStopped) local.request();
    report({ outside: null });
    await links.remember(id, next);
  }

  async function saveOutside() {
    const before = link;
    if (!before || isStopped) return;
    const after = await links.saveAgain(before, project);
    if (link !== before) return;
    if (after?.file !== before.file) {
      const kept = after ? `as ${after.file.name}` : 'on this device only';
      reporter.notice(`${before.file.name} was changed elsewhere, so both are kept. This project now saves ${kept}.`);
    }
    await relink(after);
  }

  const local = createAutosave(
    () => shelf.write(withDetails(project, { fileUri: link?.file.uri ?? null })),
    (fault) => report({ local: fault }),
  );
  const outside = createAutosave(saveOutside, (fault) => report({ outside: link && fault }));

  /** Edits can be made while the place is lost, and while a first save is on its way. */
  function catchUp() {
    if (link && link.updatedAt !== project.project.updatedAt) outside.request();
  }

  async function mentionChangeElsewhere(known: Link) {
    if (!(await links.wasChangedElsewhere(known).catch(() => false)) || link !== known) return;
    reporter.notice(`${known.file.name} was changed elsewhere. Open it from Files to see that version.`);
  }

  report({});
  if (link?.updatedAt === project.project.updatedAt) void mentionChangeElsewhere(link);
  catchUp();

  return {
    save(edited) {
      project = edited;
      local.request();
      if (link) outside.request();
    },
    async flush() {
      await Promise.all([local.flush(), unlessSlow(outside.flush())]);
      return local.flush();
    },
    async saveToFolder(folder) {
      await relink(await links.saveInto(folder, project));
      catchUp();
    },
    unlink: () => relink(null),
    async stop() {
      isStopped = true;
      await Promise.all([local.cancel(), unlessSlow(outside.cancel())]);
    },
  };
}
