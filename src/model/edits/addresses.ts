import type { Address } from '../address';
import { cellCount, isGeneric, type Grid } from '../cells';
import { Fault } from '../fault';
import { channelCount } from '../footprint';
import { RANGES, UNIVERSE_SIZE } from '../limits';
import { nextFreeAddress, patchOf, profileAndMode } from '../patch';
import type { Mode, Profile, Project } from '../types';
import { updateFixtures } from './update';

export const freeAddress = (project: Project): Address => nextFreeAddress(patchOf(project, 'pro'));

export function startingAt({ universe, address }: Address) {
  if (universe > RANGES.universe.max) throw new Fault(`There is no address past universe ${RANGES.universe.max}.`);
  return { startUniverse: universe, startAddress: address };
}

/** A lamp listens to one universe, so it skips one that it would run out of. A generic pixel grid runs on. */
export function startingFrom(free: Address, { profile, mode }: { profile: Profile; mode: Mode }, grid: Grid) {
  const channels = channelCount(mode, cellCount(grid));
  const isLamp = channels <= UNIVERSE_SIZE && (!isGeneric(profile) || cellCount(grid) === 1);
  const runsOut = free.address + channels - 1 > UNIVERSE_SIZE;
  return startingAt(isLamp && runsOut ? { universe: free.universe + 1, address: 1 } : free);
}

/** Moves a fixture to the first address after all the others. */
export function moveToFreeAddress(project: Project, id: string): Project {
  const free = freeAddress({ ...project, fixtures: project.fixtures.filter((other) => other.id !== id) });
  return updateFixtures(project, [id], (fixture) =>
    startingFrom(free, profileAndMode(project.profiles, fixture), fixture),
  );
}
