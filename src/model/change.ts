import type { Fixture, Project } from './types';

/**
 * What an edit changed, small enough to cross to the show and the engine on every frame of a drag. Applying it keeps the
 * identity of everything that it leaves alone, so both can skip work with `===`.
 */
export interface ProjectChange extends Partial<Omit<Project, 'project' | 'fixtures'>> {
  project?: Partial<Project['project']>;
  /** A new fixture whole, or the changed fields of a known one. */
  fixtures?: (Partial<Fixture> & Pick<Fixture, 'id'>)[];
  /** Every fixture's id, when any was added, removed or moved. */
  order?: string[];
}

/** Whether a change touches the sources, which of them is live, or a fixture's pin. */
export const changesSources = ({ sources, project, fixtures = [] }: ProjectChange): boolean =>
  sources !== undefined || project?.sourceId !== undefined || fixtures.some(({ sourceId }) => sourceId !== undefined);

function changedFields<T extends object>(before: T, after: T): Partial<T> {
  const fields: Partial<T> = {};
  for (const key in after) if (before[key] !== after[key]) fields[key] = after[key];
  return fields;
}

const byId = <T extends Pick<Fixture, 'id'>>(fixtures: T[]) =>
  new Map(fixtures.map((fixture) => [fixture.id, fixture]));

export function changeBetween(before: Project, after: Project): ProjectChange {
  const { project, fixtures, ...sections } = changedFields(before, after);
  const change: ProjectChange = sections;
  if (project) change.project = changedFields(before.project, project);
  if (!fixtures) return change;

  const known = byId(before.fixtures);
  change.fixtures = [];
  for (const fixture of fixtures) {
    const old = known.get(fixture.id);
    if (old !== fixture) change.fixtures.push(old ? { ...changedFields(old, fixture), id: fixture.id } : fixture);
  }
  if (fixtures.length !== before.fixtures.length || fixtures.some(({ id }, at) => id !== before.fixtures[at]?.id)) {
    change.order = fixtures.map(({ id }) => id);
  }
  return change;
}

export function applyChange(project: Project, { fixtures: changed, order, ...others }: ProjectChange): Project {
  const sections = { ...others, project: others.project ? { ...project.project, ...others.project } : project.project };
  if (!changed && !order) return { ...project, ...sections };
  const pending = byId(changed ?? []);
  const edited = project.fixtures.map((fixture) => {
    const fields = pending.get(fixture.id);
    if (!fields) return fixture;
    pending.delete(fixture.id);
    return { ...fixture, ...fields };
  });
  const fixtures = edited.concat([...pending.values()] as Fixture[]);
  if (!order) return { ...project, ...sections, fixtures };
  const known = byId(fixtures);
  return { ...project, ...sections, fixtures: order.flatMap((id) => known.get(id) ?? []) };
}
