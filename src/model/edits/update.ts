import { clamp } from '../../colour/maths';
import type { Grid } from '../cells';
import { fixtureSchema } from '../schema/fixture';
import type { Fixture, Project } from '../types';
import { checked } from './check';
import { withFixtures } from './profiles';

/** The fields that depend on no other. The rest change through `changeMode` and `changeGrid`. */
export type FixtureFields = Partial<Omit<Fixture, 'id' | 'profileId' | 'modeName' | keyof Grid>>;

export const findFixture = ({ fixtures }: Project, id: string | null): Fixture | undefined =>
  fixtures.find((fixture) => fixture.id === id);

function updated(fixture: Fixture, fields: FixtureFields): Fixture {
  let result = fixture;
  for (const key of Object.keys(fields) as (keyof FixtureFields)[]) {
    const value = fields[key];
    if (value === undefined || value === fixture[key]) continue;
    checked(fixtureSchema.shape[key], value, `${fixture.name}, ${key}`);
    result = { ...result, [key]: value };
  }
  return result;
}

export function updateFixtures(
  project: Project,
  ids: readonly string[],
  fields: FixtureFields | ((fixture: Fixture) => FixtureFields),
): Project {
  const chosen = new Set(ids);
  const fixtures = project.fixtures.map((fixture) =>
    chosen.has(fixture.id) ? updated(fixture, typeof fields === 'function' ? fields(fixture) : fields) : fixture,
  );
  return fixtures.every((fixture, at) => fixture === project.fixtures[at]) ? project : { ...project, fixtures };
}

export function removeFixture(project: Project, id: string): Project {
  const fixtures = project.fixtures.filter((fixture) => fixture.id !== id);
  return fixtures.length === project.fixtures.length ? project : withFixtures(project, fixtures);
}

/** Moves a fixture to a place in the list, counted from 0. A place beyond either end is that end. */
export function reorderFixture(project: Project, id: string, place: number): Project {
  const from = project.fixtures.findIndex((fixture) => fixture.id === id);
  const to = clamp(place, 0, project.fixtures.length - 1);
  if (from < 0 || from === to) return project;
  const fixtures = [...project.fixtures];
  fixtures.splice(to, 0, ...fixtures.splice(from, 1));
  return { ...project, fixtures };
}
