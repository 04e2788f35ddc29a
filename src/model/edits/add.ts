// New fixtures go at the end of the list, where they cannot take the tier's universes from those already sent.
import { addressOf, type Address } from '../address';
import { checkCellCap, defaultGrid, type Grid } from '../cells';
import { footprintOf } from '../footprint';
import { DEFAULT_ASPECT, RANGES } from '../limits';
import { profileAndMode } from '../patch';
import { newId, wholeWithin } from '../schema/fields';
import { fixtureSchema } from '../schema/fixture';
import type { Fixture, Project } from '../types';
import { freeAddress, startingAt, startingFrom } from './addresses';
import { checked } from './check';
import { checkGrid } from './grid';
import { layOutAtCentre, spreadOut } from './layout';
import { carry, chosenMode, libraryIdOf, withFixtures, type ModeChoice } from './profiles';
import { findFixture } from './update';

interface Kind extends ModeChoice {
  /** The mode's own cells by default. */
  grid?: Grid;
}

interface Addition extends Kind {
  count?: number;
  /** The picture's width over its height. */
  aspect?: number;
}

export interface ImportedFixture extends Kind, Address {
  name: string;
  send: boolean;
}

function gridOf(kind: Kind): Grid {
  const mode = chosenMode(kind);
  const { pixelCols, pixelRows } = kind.grid ?? defaultGrid(mode);
  checkGrid(kind.profile, mode, { pixelCols, pixelRows });
  return { pixelCols, pixelRows };
}

const NUMBERED = /^(.*) (\d{1,6})$/;

/** The highest number among names such as "Tube 3". */
function lastNumber(fixtures: Fixture[], stem: string): number {
  return fixtures.reduce((last, { name }) => {
    const parts = NUMBERED.exec(name);
    return parts?.[1] === stem ? Math.max(last, Number(parts[2])) : last;
  }, 0);
}

/** Adds fixtures of one mode at the picture's centre, laid out, named and addressed in order. */
export function addFixtures(project: Project, addition: Addition): Project {
  const { profile, modeName, aspect = DEFAULT_ASPECT } = addition;
  const count = checked(wholeWithin(RANGES.cells), addition.count ?? 1, 'The number of fixtures');
  const mode = chosenMode(addition);
  const grid = gridOf(addition);
  checkCellCap([...project.fixtures, ...Array<Grid>(count).fill(grid)]);

  const { profiles, profileId } = carry(project.profiles, addition);
  const firstNumber = lastNumber(project.fixtures, profile.name) + 1;
  let start = freeAddress(project);
  const added = layOutAtCentre(grid, count, aspect).map((rect, at) => {
    const name = `${profile.name} ${firstNumber + at}`;
    const fields = { name, profileId, modeName, ...grid, ...startingFrom(start, { profile, mode }, grid), rect };
    const fixture = checked(fixtureSchema, fields, name);
    start = addressOf(footprintOf(fixture, mode).lastSlot + 1);
    return fixture;
  });
  return withFixtures(project, [...project.fixtures, ...added], profiles);
}

/** Adds a patch sheet's fixtures with their own names and addresses, spread over the picture. */
export function importFixtures(project: Project, rows: readonly ImportedFixture[], aspect = DEFAULT_ASPECT): Project {
  if (rows.length === 0) return project;
  const grids = rows.map(gridOf);
  checkCellCap([...project.fixtures, ...grids]);

  const rects = spreadOut(grids, aspect);
  let { profiles } = project;
  const added = rows.map((row, at) => {
    const { name, modeName, send } = row;
    const carried = carry(profiles, row);
    profiles = carried.profiles;
    const fields = { name, profileId: carried.profileId, modeName, send, rect: rects[at] };
    return checked(fixtureSchema, { ...fields, ...grids[at], ...startingAt(row) }, name);
  });
  return withFixtures(project, [...project.fixtures, ...added], profiles);
}

const COPY_OFFSET = 0.04;

/** Adds a copy with the next number and the next free address, a little to one side. */
export function duplicateFixture(project: Project, id: string): Project {
  const original = findFixture(project, id);
  if (!original) return project;
  checkCellCap([...project.fixtures, original]);

  const stem = NUMBERED.exec(original.name)?.[1] ?? original.name;
  const aside = (at: number, size: number) =>
    at + size + COPY_OFFSET <= 1 ? at + COPY_OFFSET : Math.max(0, at - COPY_OFFSET);
  const { x, y, w, h } = original.rect;
  const copy: Fixture = {
    ...original,
    ...startingFrom(freeAddress(project), profileAndMode(project.profiles, original), original),
    id: newId(),
    name: `${stem} ${Math.max(1, lastNumber(project.fixtures, stem)) + 1}`,
    rect: { x: aside(x, w), y: aside(y, h), w, h },
  };
  return withFixtures(project, [...project.fixtures, copy]);
}

/** Puts a removed fixture back as it was in `earlier`, and leaves the edits made since. */
export function restoreFixture(project: Project, earlier: Project, id: string): Project {
  const place = earlier.fixtures.findIndex((fixture) => fixture.id === id);
  const isMissing = project.project.id === earlier.project.id && project.fixtures.every((fixture) => fixture.id !== id);
  if (place < 0 || !isMissing) return project;
  const fixture = earlier.fixtures[place];
  checkCellCap([...project.fixtures, fixture]);

  const { profile } = profileAndMode(earlier.profiles, fixture);
  const choice = { profile: { ...profile, id: libraryIdOf(profile.id) }, modeName: fixture.modeName };
  const { profiles, profileId } = carry(project.profiles, choice);
  const fixtures = [...project.fixtures];
  fixtures.splice(place, 0, { ...fixture, profileId });
  return withFixtures(project, fixtures, profiles);
}
