import { expect, test } from 'vitest';

import { formatWhite } from '../../colour/format';
import { findProfile } from '../../fixtures/library';
import { whiteShown } from './whiteShown';

const level = (kelvin) => ({ use: 'level', value: { model: 'cct', kelvin, duv: 0, intensity: 1 } });

test.each([
  ['rgb', [255, 238, 228], level(5600), '5600 K'],
  ['rgb', [255, 255, 255], null, '6504 K +16'],
  ['rgb', [0, 0, 0], level(5600), '–'],
  ['dimmer', [113, 113, 113], null, '–'],
  ['dimmer', [113, 113, 113], level(2000), '–'],
  ['bi-colour', [127, 84, 40], null, '2710 K'],
  ['bi-colour', [113, 74, 35], level(2000), '2700 K'],
  ['cct-rgbw', [113, 76, 38], level(2000), '2800 K'],
])('a generic %s that shows %j under %j reads %s', (key, live, picked, figures) => {
  const [mode] = findProfile(`bundled:generic/${key}`).modes;
  expect(formatWhite(whiteShown(live, { mode, primaries: '709' }, picked))).toBe(figures);
});
