import { describe, expect, it } from 'vitest';

import { findProfile } from '../../fixtures/library';
import { nextFreeAddress, patchOf, profileAndMode } from '../patch';
import { formatProject, parseProject } from '../projectFile';
import {
  addFixtures,
  addGroup,
  breaksLock,
  dimTogether,
  duplicateFixtures,
  readdress,
  refuseGroupName,
  removeFixtures,
  removeGroup,
  reorderFixtures,
  restoreFixtures,
  updateFixtures,
  updateGroup,
  updateSource,
  usualStart,
} from '.';

const read = (fields) => parseProject(JSON.stringify({ formatVersion: 2, ...fields }), findProfile);
const RGB = { profile: findProfile('bundled:generic/rgb'), modeName: '8-bit' };
const FIXTURES = [...'abcd'].map((id, at) => ({
  id,
  name: `Tube ${at + 1}`,
  profileId: RGB.profile.id,
  startAddress: 1 + 3 * at,
}));
const RIG = read({
  fixtures: FIXTURES,
  groups: [
    { name: 'Left', fixtureIds: ['b', 'a'] },
    { name: 'Ends', fixtureIds: ['a', 'd'] },
  ],
});

const groupsOf = ({ groups }) => groups.map(({ name, fixtureIds }) => `${name}: ${fixtureIds.join('')}`);
const sheetOf = ({ fixtures }) => fixtures.map((each) => `${each.name} ${each.startUniverse}/${each.startAddress}`);

describe('groups', () => {
  const removed = removeFixtures(RIG, ['a', 'b']);

  it('lose removed fixtures, go with their last one, and come back with them', () => {
    expect(groupsOf(removed)).toEqual(['Ends: d']);
    expect(restoreFixtures(removed, RIG, ['a', 'b'])).toEqual(RIG);
  });

  it('keep what was done to them between the removal and its undoing', () => {
    const restored = (project) => groupsOf(restoreFixtures(project, RIG, ['a', 'b']));
    expect(restored(updateGroup(removed, 0, { name: 'Outer' }))).toEqual(['Left: ba', 'Outer: ad']);
    expect(restored(removeGroup(removed, 0))).toEqual(['Left: ba']);
    expect(restored(addGroup(removed, 'left', ['c']))).toEqual(['Ends: ad', 'left: bac']);
  });

  it('do not take in copies', () => {
    const doubled = duplicateFixtures(RIG, ['a', 'b']);
    expect(sheetOf(doubled).slice(4)).toEqual(['Tube 5 1/13', 'Tube 6 1/16']);
    expect(doubled.groups).toBe(RIG.groups);
  });

  it('have names of their own', () => {
    expect(refuseGroupName(RIG, ' LEFT')).toBe('Another group has this name.');
    expect(refuseGroupName(RIG, 'LEFT', 0)).toBeNull();
  });

  it('survive saving, and a file from which someone has cut a fixture', () => {
    expect(parseProject(formatProject(RIG), findProfile).groups).toEqual(RIG.groups);
    expect(groupsOf(read({ fixtures: FIXTURES, groups: [{ name: 'A', fixtureIds: [...'azab'] }] }))).toEqual(['A: ab']);
    expect(() => read({ fixtures: FIXTURES, groups: [{ fixtureIds: ['a'] }] })).toThrow(/name/);
  });
});

it('dims fixtures in their ratios, with the brightest at the level', () => {
  const dimmers = (ratios, level) =>
    dimTogether(
      RIG,
      ratios.map((dimmer, at) => ({ id: 'abc'[at], dimmer })),
      level,
    ).fixtures.map(({ dimmer }) => dimmer);
  expect(dimmers([0.8, 0.4, 0], 0.6)).toEqual([0.6, 0.3, 0, 1]);
  expect(dimmers([0, 0], 0.5)).toEqual([0.5, 0.5, 1, 1]);
});

it('readdresses in the order of selection, with no lamp across two universes', () => {
  const sheet = sheetOf(readdress(RIG, ['d', 'b', 'a'], { universe: 3, address: 505 }));
  expect(sheet).toEqual(['Tube 1 4/1', 'Tube 2 3/508', 'Tube 3 1/7', 'Tube 4 3/505']);
  expect(() => readdress(RIG, ['a', 'b'], { universe: 63999, address: 510 })).toThrow('no address past universe 63999');
});

describe('Add', () => {
  it('can be shown when the last universe is full, and refuses only the adding', () => {
    const full = read({ fixtures: [{ profileId: RGB.profile.id, startUniverse: 63999, startAddress: 510 }] });
    const kind = profileAndMode(full.profiles, full.fixtures[0]);
    const start = usualStart(nextFreeAddress(patchOf(full, 'pro')), kind, full.fixtures[0]);
    expect(() => addFixtures(full, { ...RGB, start })).toThrow('no address past universe 63999');
  });

  const added = (addition) => sheetOf(addFixtures(RIG, { ...RGB, ...addition })).slice(4);

  it('takes a name, and numbers it where it must', () => {
    expect(added({ name: ' Key ' })).toEqual(['Key 1/13']);
    expect(added({ name: 'Tube' })).toEqual(['Tube 5 1/13']);
    expect(added({ name: 'Tube 2' })).toEqual(['Tube 5 1/13']);
    expect(added({ name: 'Tube 101', count: 2 })).toEqual(['Tube 101 1/13', 'Tube 102 1/16']);
  });

  it('starts at the given address, running on or keeping pixels whole', () => {
    const strips = { grid: { pixelCols: 171, pixelRows: 1 }, count: 2, start: { universe: 5, address: 1 } };
    expect(added(strips)).toEqual(['RGB 1 5/1', 'RGB 2 6/2']);
    expect(added({ ...strips, wholePixels: true })).toEqual(['RGB 1 5/1', 'RGB 2 6/4']);
  });
});

it('locks a clip’s In and Out, and leaves its speed and file free', () => {
  const locked = read({ project: { locked: true }, sources: [{ id: 'clip', videoUri: '/a.mov', in: 1 }] });
  const breaks = (fields) => breaksLock(locked, updateSource(locked, 'clip', fields));
  expect([{ in: 0 }, { out: 5 }].map(breaks)).toEqual([true, true]);
  expect([{ speed: 0.5 }, { videoUri: '/b.mov', in: 0 }].map(breaks)).toEqual([false, false]);
});

it('locks places, the patch and the order, and leaves levels, groups and new fixtures free', () => {
  const locked = { ...RIG, project: { ...RIG.project, locked: true } };
  const set = (fields) => updateFixtures(locked, ['d'], fields);
  const remaps = [{ rect: { x: 0, y: 0, w: 0.5, h: 1 } }, { rotation: 1 }, { startAddress: 99 }, { send: false }].map(
    set,
  );
  for (const next of [...remaps, removeFixtures(locked, ['d']), reorderFixtures(locked, ['d'], 0)]) {
    expect([breaksLock(locked, next), breaksLock(RIG, next)]).toEqual([true, false]);
  }
  for (const next of [set({ dimmer: 0.5, name: 'Key' }), addGroup(locked, 'One', ['a']), addFixtures(locked, RGB)]) {
    expect(breaksLock(locked, next)).toBe(false);
  }
});
