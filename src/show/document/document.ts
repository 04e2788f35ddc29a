import type { ProjectChange } from '../../model/change';
import { withDetails } from '../../model/details';
import { Fault } from '../../model/fault';
import type { Project } from '../../model/types';
import type { Edit } from '../../protocol/requests';
import type { Snapshot } from '../../protocol/show';
import { createListeners } from '../listeners';
import type { Reporter } from '../reporter';
import { createQueue } from '../waiting';
import { createAutosave } from './autosave';
import { applyChecked } from './checkChange';
import type { Shelf } from './shelf';

export type Document = ReturnType<typeof createDocument>;

/** The parts of a project that a change replaces. */
const partsOf = (id: string, { project = {}, ...sections }: ProjectChange) =>
  [...Object.keys(project), ...Object.keys(sections)].map((part) => `${id} ${part}`);

function changed(before: Project, change: ProjectChange): Project {
  const { id, createdAt, updatedAt } = before.project;
  // Dates tell whether an outside file is behind, so each must be later than the last, whatever the clock does.
  const now = new Date(Math.max(Date.now(), Date.parse(updatedAt) + 1));
  return withDetails(applyChecked(before, change), { id, createdAt, updatedAt: now.toISOString() });
}

/** The open project's only owner. Every change to a project, open or not, is checked, numbered and saved here. */
export function createDocument(shelf: Shelf, reporter: Reporter) {
  const inTurn = createQueue();
  const liveListeners = createListeners<{ before: Project | null; isOpening: boolean }>();
  const changeListeners = createListeners<string>();
  /** The revision at which the show itself last changed each part of each project. */
  const ownChanges = new Map<string, number>();
  let project: Project | null = null;
  /** The project as the lamps show it: with the trial over it. */
  let live: Project | null = null;
  let trial: ProjectChange | null = null;
  let isStored = false;
  let revision = 0;
  let lastEditId: string | null = null;
  let localFault: string | null = null;

  const snapshot = (): Snapshot => ({ project, revision, lastEditId });
  const ifOpen = (id: string) => (project?.project.id === id ? project : null);

  const autosave = createAutosave(
    async () => void (project && (await shelf.write(project))),
    (fault) => {
      localFault = fault;
      reportSaveFault();
    },
  );

  function reportSaveFault(): void {
    const state = reporter.state();
    const link = project && state.links[project.project.id];
    const outsideFault = link?.isBehind ? `Saved on this device only. ${link.fault}` : null;
    const saveFault = localFault ? `The latest edits are not saved yet. ${localFault}` : outsideFault;
    if (saveFault !== state.saveFault) reporter.setState({ saveFault });
  }

  function showLive(isOpening = false): void {
    const before = live;
    try {
      live = project && trial ? applyChecked(project, trial) : project;
    } catch {
      // What was being tried out has gone from the project.
      live = project;
    }
    liveListeners.emit({ before, isOpening });
  }

  function commit(next: Project): void {
    project = next;
    revision++;
    showLive();
    if (!isStored) return;
    autosave.request();
    changeListeners.emit(next.project.id);
  }

  function replace(next: Project | null, stored: boolean): void {
    project = next;
    isStored = stored;
    trial = localFault = null;
    reportSaveFault();
    reporter.emit({ type: 'project', ...snapshot() });
    showLive(true);
  }

  /** Rejects rather than let edits be lost. */
  async function flush(): Promise<void> {
    const fault = await autosave.flush();
    if (fault) throw new Fault(`The latest edits to ${project?.project.name} could not be saved. ${fault}`);
  }

  /** A change by the show itself, to a project that may since have been closed. A null change leaves it alone. */
  const update = (id: string, changeFor: (project: Project) => ProjectChange | null): Promise<void> =>
    inTurn(async () => {
      const before = ifOpen(id) ?? (await shelf.read(id));
      const change = changeFor(before);
      if (!change) return;
      if (before === project) {
        commit(changed(before, change));
        reporter.emit({ type: 'project', ...snapshot() });
      } else {
        await shelf.write(changed(before, change));
        revision++;
        changeListeners.emit(id);
      }
      for (const part of partsOf(id, change)) ownChanges.set(part, revision);
    });

  reporter.subscribe((event) => event.type === 'state' && event.state.links && reportSaveFault());

  return {
    snapshot,
    ifOpen,
    flush,
    update,
    live: () => live,
    /** After each change to `live`. */
    onLive: liveListeners.subscribe,
    /** With the id of each stored project that changes. */
    onChange: changeListeners.subscribe,
    read: (id: string): Promise<Project> => inTurn(async () => ifOpen(id) ?? shelf.read(id)),

    async edit({ id, projectId, revision: madeOn, change }: Edit): Promise<number> {
      lastEditId = id;
      if (partsOf(projectId, change).some((part) => (ownChanges.get(part) ?? 0) > madeOn)) {
        throw new Fault('Dapple had just changed the same thing. Check it, and try again.');
      }
      const open = ifOpen(projectId);
      if (open) commit(changed(open, change));
      else await update(projectId, () => change);
      return revision;
    },

    tryOut(change: ProjectChange | null): void {
      if (change === trial) return;
      trial = change;
      showLive();
    },

    /** `newer` is a later save than the stored one, and takes its place. */
    open: (id: string, newer?: Project | null): Promise<void> =>
      inTurn(async () => {
        if (ifOpen(id)) return;
        const stored = await shelf.read(id);
        // An edit can arrive while the last one is being saved.
        for (let saved; saved !== project; await flush()) saved = project;
        replace(newer ?? stored, true);
        if (newer) autosave.request();
      }),

    /** If the open project is not among these, someone removed its file. Writes it again, and returns it. */
    saveIfGone(stored: { id: string }[]): Project | null {
      if (!isStored || stored.some(({ id }) => ifOpen(id))) return null;
      autosave.request();
      return project;
    },

    /** Opens a project that is never saved. */
    openUnstored: (unstored: Project): void => replace(unstored, false),

    remove: (id: string): Promise<void> =>
      inTurn(async () => {
        if (ifOpen(id)) {
          replace(null, false);
          await autosave.cancel();
        }
        await shelf.remove(id);
      }),
  };
}
