import { expect, test } from 'vitest';

import { createGeneratorSource } from '.';
import { MAX_CELLS } from '../../model/limits';
import { gradeSchema } from '../../model/schema/colour';
import { gridsOf } from '../../sampling/grids';
import { Sampler } from '../../sampling/sampler';
import { unfold } from './folded';

const start = (generatorType, params) => createGeneratorSource({ kind: 'generator', generatorType, params });
const grey = (level) => ({ model: 'rgb', r: level, g: level, b: level });

/** How far a place on the Stage lies along a direction, in picture widths. */
const along = (degrees, x, y) =>
  x * Math.cos((degrees * Math.PI) / 180) + ((y * 9) / 16) * Math.sin((degrees * Math.PI) / 180);
const fraction = (value) => value - Math.floor(value);

/** Each cell's red, for a strip through the Stage's centre. */
function redsOn(source, rotation, length, pixelCols, time = 0) {
  const means = new Float64Array(3 * pixelCols);
  const strip = { rect: { x: 0.5 - length / 2, y: 0.495, w: length, h: 0.01 }, rotation, pixelCols, pixelRows: 1 };
  const grids = gridsOf([strip], 16 / 9);
  source.resolve(grids);
  new Sampler().sample(source.frameAt(time), grids, gradeSchema.parse({}), means);
  return Array.from({ length: pixelCols }, (_, cell) => 255 * means[3 * cell]);
}

test.each([0, 180, 90, -90, 45, -20, 130])('a steep sweep at %i° has no steps along the longest strip', (direction) => {
  const sweep = start('gradientSweep', { direction, scale: 0.2, palette: [grey(0), grey(255)] });
  const errors = redsOn(sweep, direction, 0.55, MAX_CELLS).map((red, cell) => {
    const place = along(direction, 0.5, 0.5) + 0.55 * ((cell + 0.5) / MAX_CELLS - 0.5);
    return Math.abs(red - 255 * (1 - Math.abs(2 * fraction(place / 0.2) - 1)));
  });
  expect(Math.max(...errors)).toBeLessThan(1);
});

test.each([
  [320, 0, 1],
  [MAX_CELLS, 0, 1],
  [MAX_CELLS, 90, 9 / 16],
])('a chase one cell wide lights each of %i cells alone, at %i°', (cells, direction, scale) => {
  const params = { direction, scale, width: 1 / cells, tail: 0, palette: Array(8).fill(grey(255)) };
  for (const cell of [0, 1, 2, 201, cells - 1]) {
    const reds = redsOn(start('chase', params), direction, scale, cells, (2000 * (cell + 1)) / cells);
    expect(reds.flatMap((red, at) => (red > 0.5 ? [at, Math.round(red)] : []))).toEqual([cell, 255]);
  }
});

test.each([0, 90, -90, 88, 30, -135, 150])('a chase at %i° unfolds with its edges sharp and in place', (direction) => {
  const { folded } = start('chase', { direction, scale: 0.25, width: 0.5, tail: 0 }).frameAt(0);
  expect(folded.pixels.length).toBeLessThan(21_000);
  const { width, height, pixels } = unfold(folded, 1920 + 1080);
  let wrong = 0;
  for (let at = 0; at < width * height; at += 97) {
    const place = fraction(4 * along(direction, ((at % width) + 0.5) / width, (Math.floor(at / width) + 0.5) / height));
    const pixelsFromEdge = 480 * (0.25 - Math.abs((place % 0.5) - 0.25));
    if (pixels[4 * at + 3] !== 255 || (pixelsFromEdge > 1.5 && pixels[4 * at] !== (place > 0.5 ? 255 : 0))) wrong++;
  }
  expect(wrong).toBe(0);
});
