import { addressOf, type Address } from '../address';
import { cellCount, isGeneric, type Grid } from '../cells';
import { Fault } from '../fault';
import { channelCount, footprintOf } from '../footprint';
import { RANGES, UNIVERSE_SIZE } from '../limits';
import { nextFreeAddress, patchOf, profileAndMode } from '../patch';
import type { Fixture, Mode, Profile, Project } from '../types';
import { findFixtures, updateFixtures } from './update';

export const freeAddress = (project: Project): Address => nextFreeAddress(patchOf(project, 'pro'));

export function startingAt({ universe, address }: Address) {
  if (universe > RANGES.universe.max) throw new Fault(`There is no address past universe ${RANGES.universe.max}.`);
  return { startUniverse: universe, startAddress: address };
}

/** A lamp listens to one universe, so it skips one that it would run out of. A generic pixel grid runs on. */
export function usualStart(free: Address, { profile, mode }: { profile: Profile; mode: Mode }, grid: Grid): Address {
  const channels = channelCount(mode, cellCount(grid));
  const isLamp = channels <= UNIVERSE_SIZE && (!isGeneric(profile) || cellCount(grid) === 1);
  const runsOut = free.address + channels - 1 > UNIVERSE_SIZE;
  return isLamp && runsOut ? { universe: free.universe + 1, address: 1 } : free;
}

/** Moves a fixture to the first address after all the others. */
export function moveToFreeAddress(project: Project, id: string): Project {
  const free = freeAddress({ ...project, fixtures: project.fixtures.filter((other) => other.id !== id) });
  return updateFixtures(project, [id], (fixture) =>
    startingAt(usualStart(free, profileAndMode(project.profiles, fixture), fixture)),
  );
}

/** The fixtures, each addressed after the one before. The first starts exactly at `start`. */
export function runningOn(fixtures: readonly Fixture[], profiles: Profile[], start: Address): Fixture[] {
  let free = start;
  return fixtures.map((fixture, at) => {
    const kind = profileAndMode(profiles, fixture);
    const addressed = { ...fixture, ...startingAt(at === 0 ? free : usualStart(free, kind, fixture)) };
    free = addressOf(footprintOf(addressed, kind.mode).lastSlot + 1);
    return addressed;
  });
}

/** Runs fixtures on from one address, in the order of `ids`. */
export function readdress(project: Project, ids: readonly string[], start: Address): Project {
  const addressed = runningOn(findFixtures(project, ids), project.profiles, start);
  const starts = new Map(addressed.map(({ id, startUniverse, startAddress }) => [id, { startUniverse, startAddress }]));
  return updateFixtures(project, ids, ({ id }) => starts.get(id) ?? {});
}
