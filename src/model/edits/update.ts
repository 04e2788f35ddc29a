import { clamp, round } from '../../colour/maths';
import type { Grid } from '../cells';
import { fixtureSchema } from '../schema/fixture';
import type { Fixture, Project } from '../types';
import { checked } from './check';
import { withFixtures } from './profiles';

/** The fields that depend on no other. The rest change through `changeMode` and `changeGrid`. */
export type FixtureFields = Partial<Omit<Fixture, 'id' | 'profileId' | 'modeName' | keyof Grid>>;

export const findFixture = ({ fixtures }: Project, id: string | null): Fixture | undefined =>
  fixtures.find((fixture) => fixture.id === id);

/** In the order of `ids`. */
export function findFixtures({ fixtures }: Pick<Project, 'fixtures'>, ids: readonly string[]): Fixture[] {
  const wanted = new Set(ids);
  const found = new Map<string, Fixture>();
  for (const fixture of fixtures) if (wanted.has(fixture.id)) found.set(fixture.id, fixture);
  return ids.flatMap((id) => found.get(id) ?? []);
}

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

/** Sets the brightest of `ratios` to `level`, and the others in proportion. If all are at 0, all go to `level`. */
export function dimTogether(
  project: Project,
  ratios: readonly Pick<Fixture, 'id' | 'dimmer'>[],
  level: number,
): Project {
  const top = brightest(ratios);
  const shares = new Map(ratios.map(({ id, dimmer }) => [id, top > 0 ? dimmer / top : 1]));
  return updateFixtures(project, [...shares.keys()], ({ id }) => ({
    dimmer: round(level * (shares.get(id) ?? 1), 10),
  }));
}

export const brightest = (fixtures: readonly Pick<Fixture, 'dimmer'>[]): number =>
  fixtures.reduce((top, { dimmer }) => Math.max(top, dimmer), 0);

export function removeFixtures(project: Project, ids: readonly string[]): Project {
  const gone = new Set(ids);
  const fixtures = project.fixtures.filter(({ id }) => !gone.has(id));
  return fixtures.length === project.fixtures.length ? project : withFixtures(project, fixtures);
}

/** Moves fixtures to a place in the list, counted from 0. A place beyond either end is that end. */
export function reorderFixtures(project: Project, ids: readonly string[], place: number): Project {
  const chosen = new Set(ids);
  const fixtures = project.fixtures.filter(({ id }) => !chosen.has(id));
  fixtures.splice(clamp(place, 0, fixtures.length), 0, ...project.fixtures.filter(({ id }) => chosen.has(id)));
  return fixtures.every((fixture, at) => fixture === project.fixtures[at]) ? project : { ...project, fixtures };
}
