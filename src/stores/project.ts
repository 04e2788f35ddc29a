import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { changeBetween } from '../model/change';
import { Fault } from '../model/fault';
import { projectSchema } from '../model/schema/project';
import type { Project } from '../model/types';
import { platform } from '../services/platform';
import { toast } from './toast';

const UNDO_DEPTH = 200;

/** Undo covers what the Stage shows. It never changes the network settings out of the user's sight. */
const stageOf = ({ fixtures, profiles, sources, project }: Project) => ({
  fixtures,
  profiles,
  sources,
  grade: project.grade,
});
type Stage = ReturnType<typeof stageOf>;

interface ProjectStore {
  /** An empty project while none is open, so that screens on their way out still have one to read. */
  project: Project;
  isOpen: boolean;
  past: Stage[];
  future: Stage[];
  lastStep: object | undefined;
}

const CLOSED: ProjectStore = {
  project: projectSchema.parse({}),
  isOpen: false,
  past: [],
  future: [],
  lastStep: undefined,
};

export const useProjectStore = create<ProjectStore>(() => CLOSED);

export const useProject = <T>(select: (project: Project) => T): T => useProjectStore(({ project }) => select(project));

export const currentProject = (): Project => useProjectStore.getState().project;

/** Starts editing the project that the show has open. */
export function adoptProject(project: Project | null): void {
  useProjectStore.setState(project ? { ...CLOSED, project, isOpen: true } : CLOSED);
}

function commit(next: Partial<ProjectStore> & { project: Project }): void {
  platform().link.change(changeBetween(currentProject(), next.project));
  useProjectStore.setState(next);
}

/**
 * Changes the project, the lamps and the saved file. Edits in a row with the same `step`, such as one drag's, undo
 * together. If the recipe throws a Fault, its message is shown, nothing changes, and the result is false.
 */
export function edit(recipe: (project: Project) => Project, step?: object): boolean {
  const { project: before, past, lastStep } = useProjectStore.getState();
  let project: Project;
  try {
    project = recipe(before);
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    toast(error.message);
    return false;
  }
  if (project === before) return true;
  if (shallow(stageOf(before), stageOf(project)) || (step && step === lastStep)) commit({ project });
  else commit({ project, past: [...past.slice(1 - UNDO_DEPTH), stageOf(before)], future: [], lastStep: step });
  return true;
}

function restore({ grade, ...stage }: Stage, history: Pick<ProjectStore, 'past' | 'future'>): void {
  const project = currentProject();
  commit({
    project: { ...project, ...stage, project: { ...project.project, grade } },
    ...history,
    lastStep: undefined,
  });
}

export function undo(): void {
  const { project, past, future } = useProjectStore.getState();
  const stage = past.at(-1);
  if (stage) restore(stage, { past: past.slice(0, -1), future: [...future, stageOf(project)] });
}

export function redo(): void {
  const { project, past, future } = useProjectStore.getState();
  const stage = future.at(-1);
  if (stage) restore(stage, { past: [...past, stageOf(project)], future: future.slice(0, -1) });
}

/** Takes back the edits of `step`, if they are the latest, and leaves nothing to redo. */
export function cancelStep(step: object): void {
  const { past, lastStep } = useProjectStore.getState();
  const stage = past.at(-1);
  if (stage && lastStep === step) restore(stage, { past: past.slice(0, -1), future: [] });
}
