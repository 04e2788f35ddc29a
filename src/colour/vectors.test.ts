// The vectors were computed with colour-science 0.4.7 (Ohno 2013, table steps of 0.02%).
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { rgbColour } from './adjust';
import { linearOf } from './convert';
import { parseColour } from './parse';
import { FROM_709, transform } from './primaries';
import { readoutOf } from './readout';
import { toCode } from './srgb';

const rowsOf = (name) =>
  readFileSync(`test/vectors/${name}.csv`, 'utf8')
    .toUpperCase()
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(','));

const read = (text, primaries) => readoutOf(parseColour(text).colour, primaries);

const miss = (values, expected) => Math.max(...expected.map((value, at) => Math.abs(values[at] - value)));

test.each(rowsOf('kelvin-to-rgb'))('%s: %s K, Duv %s', (primaries, kelvin, duv, x, y, r, g, b, inGamut) => {
  const readout = read(`${kelvin}K duv ${duv}`, primaries);
  expect(miss(readout.rgb, [r, g, b])).toBeLessThanOrEqual(1);
  expect(miss(readout.xy, [x, y])).toBeLessThan(0.00002);
  expect(readout.inGamut).toBe(inGamut === 'TRUE');
});

test.each(rowsOf('rgb-to-kelvin'))('%s: RGB %s %s %s', (primaries, r, g, b, x, y, kelvin, duv) => {
  const { xy, white } = read(`${r}, ${g}, ${b}`, primaries);
  expect([xy === null, white === null]).toEqual([x === '', kelvin === '']);
  if (xy) expect(miss(xy, [x, y])).toBeLessThan(0.00001);
  if (!white) return;
  expect(Math.abs(white.kelvin - kelvin)).toBeLessThan(2);
  expect(Math.abs(white.duv - duv)).toBeLessThan(0.00002);
});

test.each(rowsOf('primaries'))('to %s: RGB %s %s %s', (primaries, r, g, b, ...expected) => {
  const linear = transform(FROM_709[primaries], linearOf(rgbColour([r, g, b].map(Number))));
  const codes = linear.map((part) => 255 * toCode(part));
  expect(miss(codes, expected)).toBeLessThan(0.02);
});
