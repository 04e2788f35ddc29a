import fc from 'fast-check';
import { expect, it } from 'vitest';

import { findProfile } from '../../fixtures/library';
import { cellCount } from '../cells';
import { profileSchema } from '../schema/profile';
import { projectSchema } from '../schema/project';
import { addFixtures, carryOver, changeMode, updateFixtures } from '.';

const bundled = (id, modeName) => ({ profile: findProfile(id), modeName });
const PAR = bundled('bundled:generic/rgb', '8-bit');
const STRIP = bundled('bundled:generic/strip', '960-channel');
const TUBE = bundled('ofl:astera/fp1-titan-tube', '43: RGBW RGBW 16pix');

/** One choice for each list of channel names. */
function modesOf(id, ...lists) {
  const modes = lists.map((names, at) => ({
    name: `${at}`,
    channels: names.map((name) => ({ name, type: 'generic' })),
  }));
  const profile = profileSchema.parse({ id, name: id, modes });
  return modes.map(({ name }) => ({ profile, modeName: name }));
}

function placed(choice, { cells, channelValues } = {}) {
  const added = addFixtures(projectSchema.parse({}), { ...choice, grid: cells && { pixelCols: cells, pixelRows: 1 } });
  return updateFixtures(added, [added.fixtures[0].id], { channelValues });
}

const changed = (project, choice) => changeMode(project, project.fixtures[0].id, choice).fixtures[0];

it.each([
  ['a cut strip, in the same mode', STRIP, 60, STRIP, 60],
  ['a cut strip, as GRB', STRIP, 60, bundled('bundled:generic/grb', '8-bit'), 60],
  ['a cut strip, as a tube', STRIP, 60, TUBE, 16],
  ['a tube, as a par', TUBE, undefined, PAR, 1],
  ['a par, as a strip', PAR, undefined, STRIP, 320],
])('counts the cells of %s', (_, from, cells, to, expected) => {
  expect(cellCount(changed(placed(from, { cells }), to))).toBe(expected);
});

it('keeps each hand-set value on its function among a lamp’s modes, and names the rest', () => {
  const names = fc.shuffledSubarray(['Pan', 'Tilt', 'Gobo', 'Prism', 'Fan', 'Control'], { minLength: 1 });
  fc.assert(
    fc.property(names, names, (before, after) => {
      const [from, to] = modesOf('Head', before, after);
      const project = placed(from, { channelValues: { ...before.map((_, at) => 10 + at) } });
      const { channelValues } = changed(project, to);
      expect(after.map((_, at) => before[channelValues[at] - 10])).toEqual(
        after.map((name) => (before.includes(name) ? name : undefined)),
      );
      const { dropped } = carryOver(project, project.fixtures[0], to);
      expect(dropped.map(({ name }) => name)).toEqual(before.filter((name) => !after.includes(name)));
    }),
  );
});

it('gives another lamp the tilt, but not a value that could reset it', () => {
  const [[spot], [wash]] = [modesOf('Spot', ['Control', 'Tilt']), modesOf('Wash', ['TILT', 'Control'])];
  expect(changed(placed(spot, { channelValues: { 0: 200, 1: 77 } }), wash).channelValues).toEqual({ 0: 77 });
});
