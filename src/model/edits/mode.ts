import { cellCount, defaultGrid, hasFixedCells, type Grid } from '../cells';
import { profileAndMode } from '../patch';
import type { Channel, Fixture, Mode, Profile, Project } from '../types';
import { changeGrid, checkGrid, regridded, withReplaced } from './grid';
import { carry, chosenMode, libraryIdOf, type ModeChoice } from './profiles';
import { findFixture } from './update';

/** Whether the grid sets the number of cells. */
export const hasFreeGrid = (profile: Profile, mode: Mode): boolean =>
  !hasFixedCells(profile, mode) && mode.pixelChannels.length > 0;

/** These run evenly from end to end on any lamp. Another channel's value could mean strobe or reset on the next lamp. */
const ALIKE_ON_EVERY_LAMP = /^(pan|tilt|zoom|focus)( fine)?$/i;

/** Tells each channel from the mode's others, wherever it stands among them. */
function functionsOf({ channels }: Mode): string[] {
  const seen = new Map<string, number>();
  return channels.map(({ name, type, fineOf }) => {
    const key = `${type} ${fineOf !== null} ${name.toLowerCase()}`;
    seen.set(key, (seen.get(key) ?? 0) + 1);
    return `${seen.get(key)} ${key}`;
  });
}

export interface CarryOver extends Pick<Fixture, 'channelValues'> {
  grid: Grid;
  /** The old mode's channels whose hand-set values have no place in the new one. */
  dropped: Channel[];
}

/** What becomes of a fixture's grid and hand-set values in another mode. */
export function carryOver({ profiles }: Pick<Project, 'profiles'>, fixture: Fixture, choice: ModeChoice): CarryOver {
  const old = profileAndMode(profiles, fixture);
  const mode = chosenMode(choice);
  const isSameLamp = libraryIdOf(fixture.profileId) === choice.profile.id;

  // A number of cells that the user chose stays, unless the new mode brings a different number of its own.
  const isChosen = cellCount(fixture) !== old.mode.cellCount;
  const canStay = isSameLamp ? !hasFixedCells(choice.profile, mode) : hasFreeGrid(choice.profile, mode);
  const stays = isChosen && canStay && [1, old.mode.cellCount].includes(mode.cellCount);
  const { pixelCols, pixelRows } = stays || cellCount(fixture) === mode.cellCount ? fixture : defaultGrid(mode);

  const result: CarryOver = { grid: { pixelCols, pixelRows }, channelValues: {}, dropped: [] };
  const places = new Map(functionsOf(mode).map((key, at) => [key, at]));
  functionsOf(old.mode).forEach((key, at) => {
    const [channel, value] = [old.mode.channels[at], fixture.channelValues[at]];
    if (value === undefined) return;
    const place = isSameLamp || ALIKE_ON_EVERY_LAMP.test(channel.name) ? places.get(key) : undefined;
    if (place === undefined) result.dropped.push(channel);
    else result.channelValues[place] = value;
  });
  return result;
}

/** The fixture keeps its name, address, place and colour, and what `carryOver` finds a place for. */
export function changeMode(project: Project, id: string, choice: ModeChoice & { grid?: Grid }): Project {
  const fixture = findFixture(project, id);
  if (!fixture) return project;
  const mode = chosenMode(choice);
  const { channelValues, grid: keptGrid } = carryOver(project, fixture, choice);
  const grid = choice.grid ?? keptGrid;
  checkGrid(choice.profile, mode, grid);

  const { profiles, profileId } = carry(project.profiles, choice);
  if (profileId === fixture.profileId && mode.name === fixture.modeName) return changeGrid(project, id, grid);
  // A match is the error of the lamp that was read, and would be wrong for another.
  const match = libraryIdOf(fixture.profileId) === choice.profile.id ? fixture.match : null;
  const replacement = { ...regridded(fixture, grid), profileId, modeName: mode.name, channelValues, match };
  return withReplaced(project, replacement, profiles);
}
