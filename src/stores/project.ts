// The screens' replica of the show's project, the edits that are still on their way to it, and undo.
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { applyChange, changeBetween } from '../model/change';
import { withDetails } from '../model/details';
import { breaksLock, keepLive } from '../model/edits';
import { Fault, messageOf } from '../model/fault';
import { keepIdentity } from '../model/keepIdentity';
import { newId } from '../model/schema/fields';
import { projectSchema } from '../model/schema/project';
import type { Project } from '../model/types';
import type { Edit } from '../protocol/requests';
import type { Snapshot } from '../protocol/show';
import { ConnectionLost } from '../services/showClient';
import { applyChecked } from '../show/document/checkChange';
import { show } from './show';
import { toast, toastFailure, useToast, withdrawOffer } from './toast';

const UNDO_DEPTH = 200;

type Recipe = (project: Project) => Project;

/** Undo covers what the Stage shows. It never changes the network settings out of the user's sight. */
const stageOf = ({ fixtures, groups, profiles, sources, project }: Project) => ({
  fixtures,
  groups,
  profiles,
  sources,
  grade: project.grade,
  sourceId: project.sourceId,
});
type Stage = ReturnType<typeof stageOf>;

/** Going live is no step, like the master and the fade: they run the take, and Undo leaves them alone. */
const isStep = (before: Project, after: Project) =>
  !shallow({ ...stageOf(before), sourceId: null }, { ...stageOf(after), sourceId: null });

interface History {
  past: Stage[];
  future: Stage[];
  /** The step that is still open to more edits, and how things stood before it. */
  open?: { step: object; before: History };
}

interface ProjectStore {
  /** What the screens show. An empty project while none is open, so that screens on their way out have one to read. */
  project: Project;
  isOpen: boolean;
  history: History;
}

const CLOSED: ProjectStore = { project: projectSchema.parse({}), isOpen: false, history: { past: [], future: [] } };

export const useProjectStore = create<ProjectStore>(() => CLOSED);

export const useProject = <T>(select: (project: Project) => T): T => useProjectStore(({ project }) => select(project));

export const currentProject = (): Project => useProjectStore.getState().project;

/** As an edit's step, this makes it a trial: lamps and screens show it, but it is not saved. It replaces the last one. */
export const TRIAL = {};

let replica = { project: CLOSED.project, revision: 0 };
/** Each with how things stood before it, for undo to go on from if it is refused. */
let pending: { edit: Edit; before: Pick<ProjectStore, 'project' | 'history'> }[] = [];
/** The replica with the pending edits made. */
let edited = CLOSED.project;
let trial: Recipe | null = null;

export const useIsLocked = (): boolean => useProject(({ project }) => project.locked);

export const setLocked = (locked: boolean): void => void edit((whole) => withDetails(whole, { locked }));

const UNLOCK = { label: 'Unlock', run: () => setLocked(false) };

export const explainLock = (): void => toast('The Stage is locked.', UNLOCK);

/** Lock is kept here, so that no screen, key or Undo gets round it. */
function passesLock(next: Project | Stage): boolean {
  if (!breaksLock(edited, next)) return true;
  explainLock();
  return false;
}

/** A recipe that throws a Fault, or that Lock forbids, has the reason shown and gives null. */
function attempt(recipe: Recipe): Project | null {
  try {
    const project = recipe(edited);
    return passesLock(project) ? project : null;
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    toast(error.message);
    return null;
  }
}

function publish(state: Partial<ProjectStore> = {}): void {
  const project = (trial && attempt(trial)) ?? edited;
  if (trial) show().tryOut(project.project.id, changeBetween(edited, project)).catch(toastFailure);
  if (!project.project.locked && useToast.getState().toast?.action === UNLOCK) withdrawOffer();
  useProjectStore.setState({ ...state, project });
}

function withStep(history: History, before: Project, after: Project, step?: object): History {
  const { past, future, open } = history;
  if (!isStep(before, after) || (step && step === open?.step)) return history;
  return {
    past: [...past.slice(1 - UNDO_DEPTH), stageOf(before)],
    future: [],
    open: step && { step, before: { past, future } },
  };
}

/** Makes the pending edits again on the replica. One that no longer fits is left out, as the show will refuse it. */
function rebase(): void {
  let { project } = replica;
  for (const { edit } of pending) {
    try {
      if (edit.projectId === project.project.id) project = applyChecked(project, edit.change);
    } catch {}
  }
  edited = keepIdentity(edited, project);
}

function send(own: (typeof pending)[number]): void {
  const { edit } = own;
  /** False if the edit is for a project that has closed, or a snapshot has already accounted for it. */
  function settle(): boolean {
    const wasPending = pending.includes(own);
    pending = pending.filter((each) => each !== own);
    return wasPending && edit.projectId === replica.project.project.id;
  }
  function onRefused(error: unknown) {
    if (error instanceof ConnectionLost) return;
    toast(`That edit could not be made. ${messageOf(error)}`);
    if (!settle()) return;
    for (const later of pending) later.before = own.before;
    rebase();
    publish({ history: withStep(own.before.history, keepIdentity(edited, own.before.project), edited) });
  }
  show()
    .edit(edit)
    .then((revision) => {
      if (settle()) replica = { project: applyChange(replica.project, edit.change), revision };
    }, onRefused);
}

function commit(project: Project, history: History): void {
  const state = useProjectStore.getState();
  if (!state.isOpen) return;
  const change = changeBetween(edited, project);
  const own = {
    edit: { id: newId(), projectId: project.project.id, revision: replica.revision, change },
    before: { project: edited, history: state.history },
  };
  pending.push(own);
  edited = project;
  send(own);
  publish({ history });
}

/** Takes the show's project. What the show itself changed on the Stage, such as a new clip, becomes an undo step. */
export function adoptSnapshot({ project, revision, lastEditId }: Snapshot): void {
  const before = edited;
  const isSame = project?.project.id === before.project.id;
  pending = pending.slice(pending.findIndex(({ edit }) => edit.id === lastEditId) + 1);
  // V8 keeps a decoded fixture as a hash table, which a drag would copy five times as slowly as this plain object.
  const fixtures = project?.fixtures.map((fixture) => ({ ...fixture })) ?? [];
  replica = { project: project ? { ...project, fixtures } : CLOSED.project, revision };
  if (!isSame) {
    trial = null;
    withdrawOffer();
  }
  rebase();
  publish({
    isOpen: !!project,
    history: isSame ? withStep(useProjectStore.getState().history, before, edited) : CLOSED.history,
  });
}

/** After a reconnection and its snapshot, sends the edits that the show never received. */
export const resendEdits = (): void => pending.forEach(send);

/** Another page has the show, and must not be surprised by these when this one takes it back. */
export function dropEdits(): void {
  pending = [];
}

/**
 * Changes the project, the lamps and the saved file. Edits in a row with the same `step`, such as one drag's, undo
 * together. If the recipe throws a Fault, its message is shown, nothing changes, and the result is false.
 */
export function edit(recipe: Recipe, step?: object): boolean {
  if (step === TRIAL) {
    trial = recipe;
    publish();
    return true;
  }
  const project = attempt(recipe);
  if (project && project !== edited)
    commit(project, withStep(useProjectStore.getState().history, edited, project, step));
  return project !== null;
}

export function endTrial(): void {
  if (!trial) return;
  trial = null;
  show().tryOut(edited.project.id, null).catch(toastFailure);
  publish();
}

function restore({ grade, sourceId, ...stage }: Stage, history: History): void {
  commit(keepLive(edited, withDetails({ ...edited, ...stage }, { grade, sourceId })), history);
}

export function undo(): void {
  const { past, future } = useProjectStore.getState().history;
  const stage = past.at(-1);
  if (stage && passesLock(stage)) restore(stage, { past: past.slice(0, -1), future: [...future, stageOf(edited)] });
}

export function redo(): void {
  const { past, future } = useProjectStore.getState().history;
  const stage = future.at(-1);
  if (stage && passesLock(stage)) restore(stage, { past: [...past, stageOf(edited)], future: future.slice(0, -1) });
}

/** Takes back the edits of `step`, if they are the latest, and leaves Undo and Redo as they were before it. */
export function cancelStep(step: object): void {
  const { past, open } = useProjectStore.getState().history;
  if (open?.step === step) restore(past[past.length - 1], open.before);
}
