// New fixtures go at the end of the list, where they cannot take the tier's universes from those already sent.
import type { Address } from '../address';
import { pictureOfAspect } from '../box';
import { checkCellCap, defaultGrid, type Grid } from '../cells';
import { DEFAULT_ASPECT, RANGES } from '../limits';
import { profileAndMode } from '../patch';
import { newId, wholeWithin } from '../schema/fields';
import { fixtureSchema } from '../schema/fixture';
import type { Fixture, Project } from '../types';
import { freeAddress, runningOn, startingAt, usualStart } from './addresses';
import { checked } from './check';
import { atFreePlace } from './freePlace';
import { checkGrid } from './grid';
import { rejoined } from './groups';
import { layOutAtCentre } from './layout';
import { layOutByPosition, type Position } from './plot';
import { carry, chosenMode, libraryIdOf, withFixtures, type ModeChoice } from './profiles';
import { findFixtures } from './update';

interface Kind extends ModeChoice {
  /** The mode's own cells by default. */
  grid?: Grid;
}

export interface Addition extends Kind {
  count?: number;
  /** The profile's by default. */
  name?: string;
  /** The next free address by default. */
  start?: Address;
  wholePixels?: boolean;
  /** The picture's width over its height. */
  aspect?: number;
}

export interface ImportedFixture
  extends Kind, Address, Partial<Pick<Fixture, 'rect' | 'rotation' | 'wiring' | 'wholePixels'>> {
  name: string;
  send: boolean;
  /** In the sheet's own unit. A `rect` goes before it. */
  position?: Position;
}

function gridOf(kind: Kind): Grid {
  const mode = chosenMode(kind);
  const { pixelCols, pixelRows } = kind.grid ?? defaultGrid(mode);
  checkGrid(kind.profile, mode, { pixelCols, pixelRows });
  return { pixelCols, pixelRows };
}

const NUMBERED = /^(.*) (\d{1,6})$/;

/** Gives out the next of the names such as "Tube 3". */
function numbering(fixtures: readonly Fixture[]) {
  const last = new Map<string, number>();
  for (const { name } of fixtures) {
    const [, stem = name, number = 1] = NUMBERED.exec(name) ?? [];
    last.set(stem, Math.max(last.get(stem) ?? 0, Number(number)));
  }
  return (stem: string, least = 1) => {
    const number = Math.max(least, (last.get(stem) ?? 0) + 1);
    last.set(stem, number);
    return `${stem} ${number}`;
  };
}

/** A typed name is kept for one fixture if it is free. Otherwise names are numbered, from its own number if it has one. */
export function namesFor(fixtures: readonly Fixture[], { name, profile, count = 1 }: Addition): string[] {
  const typed = name?.trim();
  const isTaken = fixtures.some((other) => other.name === typed || NUMBERED.exec(other.name)?.[1] === typed);
  if (typed && count === 1 && !isTaken) return [typed];
  const [, stem = typed || profile.name, first = 1] = NUMBERED.exec(typed ?? '') ?? [];
  const next = numbering(fixtures);
  return Array.from({ length: count }, () => next(stem, Number(first)));
}

/** Adds fixtures of one mode at the picture's centre or the nearest free place, named and addressed in order. */
export function addFixtures(project: Project, addition: Addition): Project {
  const { profile, modeName, wholePixels, aspect = DEFAULT_ASPECT } = addition;
  const count = checked(wholeWithin(RANGES.cells), addition.count ?? 1, 'The number of fixtures');
  const mode = chosenMode(addition);
  const grid = gridOf(addition);
  checkCellCap([...project.fixtures, ...Array<Grid>(count).fill(grid)]);

  const { profiles, profileId } = carry(project.profiles, addition);
  const rects = layOutAtCentre(grid, count, aspect);
  const centred = namesFor(project.fixtures, addition).map((name, at) =>
    checked(fixtureSchema, { name, profileId, modeName, ...grid, wholePixels, rect: rects[at] }, name),
  );
  const placed = atFreePlace(centred, project.fixtures, pictureOfAspect(aspect));
  const start = addition.start ?? usualStart(freeAddress(project), { profile, mode }, grid);
  return withFixtures(project, [...project.fixtures, ...runningOn(placed, profiles, start)], profiles);
}

/** Adds a patch sheet's fixtures with their own names and addresses, by their positions or else spread over the picture. */
export function importFixtures(project: Project, rows: readonly ImportedFixture[], aspect = DEFAULT_ASPECT): Project {
  if (rows.length === 0) return project;
  const grids = rows.map(gridOf);
  checkCellCap([...project.fixtures, ...grids]);

  const places = layOutByPosition(
    grids,
    rows.map(({ position }) => position),
    aspect,
  );
  let { profiles } = project;
  const added = rows.map((row, at) => {
    const { name, modeName, send, wiring, wholePixels, rect = places[at].rect, rotation = places[at].rotation } = row;
    const carried = carry(profiles, row);
    profiles = carried.profiles;
    const fields = { name, profileId: carried.profileId, modeName, send, wiring, wholePixels, rect, rotation };
    return checked(fixtureSchema, { ...fields, ...grids[at], ...startingAt(row) }, name);
  });
  return withFixtures(project, [...project.fixtures, ...added], profiles);
}

/** Adds copies at the nearest free place, with the next numbers and free addresses. They join no group. */
export function duplicateFixtures(project: Project, ids: readonly string[], aspect = DEFAULT_ASPECT): Project {
  const originals = findFixtures(project, ids);
  if (originals.length === 0) return project;
  const { fixtures, profiles } = project;
  checkCellCap([...fixtures, ...originals]);

  const next = numbering(fixtures);
  const copies = atFreePlace(originals, fixtures, pictureOfAspect(aspect)).map((copy) => ({
    ...copy,
    id: newId(),
    name: next(NUMBERED.exec(copy.name)?.[1] ?? copy.name),
  }));
  const start = usualStart(freeAddress(project), profileAndMode(profiles, copies[0]), copies[0]);
  return withFixtures(project, [...fixtures, ...runningOn(copies, profiles, start)]);
}

/** Puts removed fixtures back as they were in `earlier`, in their groups too, and leaves the edits made since. */
export function restoreFixtures(project: Project, earlier: Project, ids: readonly string[]): Project {
  const present = new Set(project.fixtures.map(({ id }) => id));
  const missing = new Set(ids.filter((id) => !present.has(id)));
  if (project.project.id !== earlier.project.id || missing.size === 0) return project;

  let { profiles } = project;
  const fixtures = [...project.fixtures];
  earlier.fixtures.forEach((fixture, place) => {
    if (!missing.has(fixture.id)) return;
    const { profile } = profileAndMode(earlier.profiles, fixture);
    const choice = { profile: { ...profile, id: libraryIdOf(profile.id) }, modeName: fixture.modeName };
    const carried = carry(profiles, choice);
    profiles = carried.profiles;
    fixtures.splice(place, 0, { ...fixture, profileId: carried.profileId });
  });
  checkCellCap(fixtures);
  return withFixtures({ ...project, groups: rejoined(project.groups, earlier.groups, missing) }, fixtures, profiles);
}
