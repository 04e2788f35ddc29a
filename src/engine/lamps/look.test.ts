import { ColorSpace, P3_Linear, REC_2020_Linear, sRGB_Linear, to } from 'colorjs.io/fn';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyBytes, anyLook } from '../../../test/support/arbitraries';
import { levelsFor, startEngine } from '../../../test/support/engine';
import { decode, encode, luma } from '../../../test/support/reference';
import { codesOf } from '../../colour/convert';
import { splineThrough } from '../../colour/curve';

const rgb = (fixture, picture = [200, 100, 50], count = 3) =>
  levelsFor({ fixtures: [fixture] }, picture).slice(0, count);
const line = (...points: number[][]) => points.map(([x, y]) => ({ x, y }));
const value = { model: 'rgb', r: 255, g: 102, b: 0 };

test.each([
  ['filter', [200, 40, 0]],
  ['level', [118, 47, 0]],
  ['fixed', [255, 102, 0]],
])('a picked colour used as %s', (use, levels) => {
  expect(rgb({ colour: { use, value } })).toEqual(levels);
});

test('cell and fixture dimmers multiply code values, and a half rounds up', () => {
  const fixture = { pixelCols: 2, dimmer: 0.5, cellDimmers: [0.5] };
  expect(rgb(fixture, [255, 100, 50], 6)).toEqual([64, 25, 13, 128, 50, 25]);
});

test('a curve follows the dimmers, and is flat beyond its end points', () => {
  const curves = { r: line([0, 1], [1, 0]), g: line([0.5, 0.2], [1, 1]), b: line([0, 0], [0.05, 0.6]) };
  expect(rgb({ dimmer: 0.5, curves })).toEqual([155, 51, 153]);
});

test('dimmers that multiply to 0 give no light, whatever the curve', () => {
  const curves = { r: line([0, 0.4], [1, 1]) };
  expect(rgb({ curves, pixelCols: 2, cellDimmers: [0] }, [0, 0, 0], 6)).toEqual([0, 0, 0, 102, 0, 0]);
  expect(rgb({ curves, dimmer: 0 })).toEqual([0, 0, 0]);
});

test.each([
  ['P3', [255, 0, 0], [234, 51, 35]],
  ['P3', [0, 255, 0], [117, 251, 76]],
  ['2020', [255, 0, 0], [208, 74, 34]],
  ['2020', [255, 255, 255], [255, 255, 255]],
  ['2020', [1, 1, 1], [1, 1, 1]],
])('in %s primaries, %j is sent as %j', (primaries, picture, levels) => {
  expect(rgb({ primaries }, picture)).toEqual(levels);
});

test('any look matches a plain calculation, and a CCT colour is clipped only after the primaries', () => {
  const spaces = { '709': sRGB_Linear, P3: P3_Linear, '2020': REC_2020_Linear };
  Object.values(spaces).forEach((space) => ColorSpace.register(space));
  const candle = { colour: { use: 'fixed', value: { model: 'cct', kelvin: 1500 } }, primaries: '2020' };

  fc.assert(
    fc.property(anyBytes, anyLook, (picture, look) => {
      const { project, levels } = startEngine({ fixtures: [look] }, picture);
      const { colour, dimmer, cellDimmers, curves, primaries } = project.fixtures[0];
      const video = picture.map((byte) => byte / 255);
      const light = [curves.r, curves.g, curves.b].map((points, at) => {
        const base = { filter: video[at], level: luma(video), fixed: 1 }[colour?.use ?? 'filter'];
        const code = base * (colour ? codesOf(colour.value)[at] : 1) * dimmer * (cellDimmers[0] ?? 1);
        const curve = splineThrough(points);
        if (dimmer === 0 || cellDimmers[0] === 0) return 0;
        return code < 0 && curve(0) === 0 ? -decode(curve(-code)) : decode(curve(code));
      });
      const { coords } = to({ space: sRGB_Linear, coords: light }, spaces[primaries]);
      levels(3).forEach((level, at) => {
        expect(Math.abs(level - 255 * encode(Math.min(Math.max(coords[at], 0), 1)))).toBeLessThan(0.65);
      });
    }),
    { numRuns: 500, examples: [[[0, 0, 0], candle]] },
  );
});
