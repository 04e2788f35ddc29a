import { expect, test } from 'vitest';

import { lampOf, makeProject } from '../../test/support/engine';
import { abilitiesOf, isDriven, isLightChannel } from './drive';

const modeOf = (...channels) => makeProject(lampOf(channels)).profiles[0].modes[0];
const which = (mode, holds) => [...mode.channels.keys()].filter((index) => holds(mode, index));
const PANEL = modeOf(
  'dimmer',
  { type: 'dimmerFine', fineOf: 0 },
  'cct',
  'tint',
  'crossfade',
  'hue',
  'saturation',
  'fan',
);

test('light channels are emitters and dimmers, with their fine halves', () => {
  expect(which(PANEL, isLightChannel)).toEqual([0, 1]);
  expect(which(modeOf('red', 'warm', 'gel', 'amber'), isLightChannel)).toEqual([0, 1, 3]);
});

test('a picked white drives the CCT, tint and crossfade that the video leaves alone', () => {
  const value = { model: 'cct', kelvin: 3200, duv: 0, intensity: 1 };
  const drivenAs = (use) => which(PANEL, (mode, index) => isDriven(mode, index, { use, value }));
  expect(drivenAs('filter')).toEqual([0, 1, 5, 6]);
  expect(drivenAs('level')).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test("a mode's abilities", () => {
  expect(abilitiesOf(PANEL)).toEqual({ hasColour: true, kelvin: { min: 2700, max: 6500 }, hasTint: true });
  expect(abilitiesOf(modeOf('warm'))).toEqual({ hasColour: false, kelvin: null, hasTint: false });
  expect(abilitiesOf(modeOf('warm', 'cool')).kelvin).toEqual({ min: 2700, max: 6500 });
  const bands = [{ dmx: [5, 255], value: [7100, 2100] }];
  expect(abilitiesOf(modeOf({ type: 'cct', bands })).kelvin).toEqual({ min: 2100, max: 7100 });
});
