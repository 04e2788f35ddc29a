import * as z from 'zod';

import { cellCount, checkCellCap, defaultGrid, hasFixedCells, type Grid } from './cells';
import { groupsAmong } from './edits/groups';
import { Fault, messageOf } from './fault';
import { checkChannelCap } from './footprint';
import { MAX_CELLS, MAX_PROJECT_BYTES } from './limits';
import { fromVersion1 } from './reading/fromVersion1';
import { readVersioned, writeVersioned } from './reading/json';
import { respell, type Shape } from './reading/keys';
import { faultAt, nameOf, quote, readFields } from './reading/wording';
import { looseName, newId } from './schema/fields';
import { writtenFixtureSchema } from './schema/fixture';
import { projectSchema } from './schema/project';
import { checkSourceIds } from './sources';
import type { Fixture, Mode, Profile, Project } from './types';
import { count } from './words';

export const PROJECT_EXTENSION = '.dapple';

/** Hidden files don't count, since a Mac leaves a hidden twin of each file on a memory stick. */
export const isProjectFile = (name: string): boolean => name.endsWith(PROJECT_EXTENSION) && !name.startsWith('.');

/** The one project among the names in an exported folder. */
export function projectNameIn(folderName: string, names: string[]): string {
  const projects = names.filter(isProjectFile);
  if (projects.length === 1) return projects[0];
  throw new Fault(
    projects.length === 0
      ? `${folderName} holds no Dapple project. Choose the folder that Export made.`
      : `${folderName} holds ${projects.length} projects. Choose one of their files, or move the others out.`,
  );
}

const MODES_NAMED = 6;

const writtenSchema = projectSchema.extend({ fixtures: z.array(writtenFixtureSchema).default([]) });
type WrittenFixture = z.output<typeof writtenFixtureSchema>;
type Library = (id: string) => Profile | undefined;

let shape: Shape | undefined;

function readWritten(text: string) {
  shape ??= z.toJSONSchema(writtenSchema, { io: 'input', unrepresentable: 'any' }) as Shape;
  const { version, fields } = readVersioned(text);
  const file = version === 1 ? fromVersion1(fields) : fields;
  if (Array.isArray(file.fixtures) && file.fixtures.length > MAX_CELLS) {
    const [cap, found] = [count(MAX_CELLS, 'cell'), count(file.fixtures.length, 'fixture')];
    throw new Fault(`A project holds at most ${cap}, and this one has ${found}.`);
  }
  const respelt = respell(file, shape, (path, why) => {
    throw faultAt(file, path, why);
  });
  return readFields(writtenSchema, respelt);
}

function refuseRepeats<T>(keys: T[], describe: (key: T) => string): void {
  const seen = new Set<T>();
  for (const key of keys) {
    if (seen.has(key)) throw new Fault(`${describe(key)}. Remove or change one of them.`);
    seen.add(key);
  }
}

/** An entry that was copied whole takes a new id. A group that names the id keeps the first. */
function withOwnIds<T extends { id: string }>(items: T[]): T[] {
  const seen = new Set<string>();
  return items.map((item) => {
    if (seen.has(item.id)) return { ...item, id: newId() };
    seen.add(item.id);
    return item;
  });
}

function findMode(profile: Profile | undefined, name: string | undefined): Mode | undefined {
  if (!profile || name === undefined) return profile?.modes[0];
  const exact = profile.modes.find((mode) => mode.name === name);
  const alike = exact ? [exact] : profile.modes.filter((mode) => looseName(mode.name) === looseName(name));
  return alike.length === 1 ? alike[0] : undefined;
}

/** Looks in the file first. A mode from the library joins the file's profiles, without the lamp's other modes. */
function resolveMode({ profileId, modeName }: WrittenFixture, profiles: Map<string, Profile>, library: Library) {
  const id = profiles.has(profileId) || library(profileId) ? profileId : profileId.trim().toLowerCase();
  const carried = profiles.get(id);
  const carriedMode = findMode(carried, modeName);
  if (carried && carriedMode) return { profile: carried, mode: carriedMode };

  const listed = library(id);
  const profile = carried ?? listed;
  if (!profile) throw new Fault(`profileId ${quote(profileId)} is neither in the file’s profiles nor in the library.`);
  const mode = findMode(listed, modeName);
  if (mode) return { profile, mode };
  const { modes } = listed ?? profile;
  const names = modes.slice(0, MODES_NAMED).map(({ name }) => quote(name));
  const more = modes.length > MODES_NAMED ? ` and ${modes.length - MODES_NAMED} more` : '';
  throw new Fault(`modeName ${quote(modeName)} is not a mode of ${profile.name}. It has ${names.join(', ')}${more}.`);
}

function resolveGrid({ pixelCols, pixelRows }: WrittenFixture, profile: Profile, mode: Mode): Grid {
  if (!pixelCols && !pixelRows) return defaultGrid(mode);
  const isFixed = hasFixedCells(profile, mode);
  const otherSide = (side = 1) => (mode.cellCount % side === 0 ? mode.cellCount / side : 1);
  const grid = {
    pixelCols: pixelCols ?? otherSide(pixelRows),
    pixelRows: pixelRows ?? (isFixed ? otherSide(pixelCols) : 1),
  };
  if (isFixed && cellCount(grid) !== mode.cellCount) {
    throw new Fault(
      `pixelCols × pixelRows must make the mode’s ${count(mode.cellCount, 'cell')}, not ${cellCount(grid)}.`,
    );
  }
  return grid;
}

/** Reads a `.dapple` file as Dapple or a person wrote it. Each fault is a Fault that says where it is. */
export function parseProject(text: string, library: Library): Project {
  const written = readWritten(text);
  refuseRepeats(
    written.profiles.map(({ id }) => id),
    (id) => `Two profiles have the id ${quote(id)}`,
  );
  refuseRepeats(
    written.mergeRules.map(({ universe }) => universe),
    (universe) => `Two merge rules are for universe ${universe}`,
  );
  written.profiles.forEach((profile, at) =>
    refuseRepeats(
      profile.modes.map(({ name }) => name),
      (name) => `${nameOf('Profile', at, profile)} has two modes named ${quote(name)}`,
    ),
  );

  const inFile = new Map(written.profiles.map((profile) => [profile.id, profile]));
  const profiles = new Map(inFile);
  const fixtures = written.fixtures.map((fixture, at): Fixture => {
    try {
      const { profile, mode } = resolveMode(fixture, inFile, library);
      const grid = resolveGrid(fixture, profile, mode);
      checkChannelCap(mode, grid);
      const modes = profiles.get(profile.id)?.modes ?? [];
      if (!modes.some(({ name }) => name === mode.name))
        profiles.set(profile.id, { ...profile, modes: [...modes, mode] });
      return { ...fixture, ...grid, name: fixture.name ?? profile.name, profileId: profile.id, modeName: mode.name };
    } catch (error) {
      throw new Fault(`${nameOf('Fixture', at, fixture)}: ${messageOf(error)}`);
    }
  });
  checkCellCap(fixtures);

  const project = {
    ...written,
    project: { ...written.project, swatches: withOwnIds(written.project.swatches) },
    fixtures: withOwnIds(fixtures),
    groups: groupsAmong(written.groups, fixtures),
    profiles: [...profiles.values()],
  };
  checkSourceIds(project);
  return project;
}

/** Refuses to write a file that is too big to open again. */
export function formatProject(project: Project): string {
  const text = writeVersioned(project);
  if (new TextEncoder().encode(text).length <= MAX_PROJECT_BYTES) return text;
  throw new Fault(`The project has outgrown its ${MAX_PROJECT_BYTES / 1e6} MB limit. Remove some fixtures.`);
}
