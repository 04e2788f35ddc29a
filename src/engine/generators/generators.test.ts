import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { checkGeneratorParams, createGeneratorSource, GENERATORS, isLocked } from '.';

const sourceOf = (generatorType, params = {}) => ({ kind: 'generator', generatorType, params });
const start = (type, params) => createGeneratorSource(sourceOf(type, params));
const rgb = (r, g, b) => ({ model: 'rgb', r, g, b });

function pixelAt({ width, height, pixels }, x, y) {
  const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
  return [...pixels.subarray(at, at + 3)];
}

/** Plays at `fps`, and returns `read` of each frame. */
function play(source, seconds, fps, read = ({ pixels }) => Buffer.from(pixels)) {
  return Array.from({ length: seconds * fps + 1 }, (_, tick) =>
    read(source.frameAt((source.pace() * tick * 1000) / fps)),
  );
}

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const difference = (a, b) => a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;

describe.each(Object.keys(GENERATORS).filter((type) => GENERATORS[type].params.speed))('%s', (type) => {
  test('moves by time, whatever the output rate', () => {
    const fast = play(start(type, { speed: 1 }), 3, 44);
    const slow = play(start(type, { speed: 1 }), 3, 5);
    expect(difference(fast.at(-1), slow.at(-1))).toBeLessThan(1);
    expect(difference(fast.at(-1), fast[0])).toBeGreaterThan(5);
  });

  test('goes back to its first frame', () => {
    const source = start(type, { speed: 1 });
    const frames = play(source, 1, 10);
    expect(difference(source.frameAt(0).pixels, frames[0])).toBe(0);
  });

  test('paints every pixel with any parameters in range', () => {
    const byte = fc.integer({ min: 0, max: 255 });
    const colours = fc.array(
      fc.tuple(byte, byte, byte).map((bytes) => rgb(...bytes)),
      { minLength: 1, maxLength: 8 },
    );
    const values = Object.entries(GENERATORS[type].params).map(([name, { range }]) => [
      name,
      range ? fc.oneof(fc.constantFrom(range.min, range.max), fc.double({ ...range, noNaN: true })) : colours,
    ]);
    const paintsAll = (params) =>
      play(start(type, params), 1, 2)
        .at(-1)
        .every((value, at) => at % 4 !== 3 || value === 255);
    fc.assert(fc.property(fc.record(Object.fromEntries(values)), paintsAll), { numRuns: 30 });
  });
});

test('Solid is its colour, and is painted again only when that changes', () => {
  const source = start('solid', { colour: rgb(255, 180, 107) });
  const { serial } = source.frameAt(0);
  expect(pixelAt(source.frameAt(0), 0.9, 0.9)).toEqual([255, 180, 107]);
  expect(source.frameAt(600 * source.pace()).serial).toBe(serial);
  source.setParams({ colour: { model: 'cct', kelvin: 3200, duv: 0, intensity: 1 } });
  expect(pixelAt(source.frameAt(0), 0, 0)).toEqual([255, 190, 122]);
});

test('Colour bars are eight still bars with exact edges', () => {
  const frame = play(start('colourBars'), 2, 1, (same) => same).at(-1);
  const bars = ['ffffff', 'ffff00', '00ffff', '00ff00', 'ff00ff', 'ff0000', '0000ff', '000000'];
  for (const inset of [0, 0.999]) {
    expect(bars.map((_, at) => Buffer.from(pixelAt(frame, (at + inset) / 8, inset)).toString('hex'))).toEqual(bars);
  }
});

test('a chase runs left to right, each pulse in the next colour', () => {
  const source = start('chase', { width: 0.1, tail: 0, palette: [rgb(255, 0, 0), rgb(0, 0, 255)] });
  const seen = play(source, 3, 2, (frame) =>
    [0.2, 0.45, 0.7].map((x) => Buffer.from(pixelAt(frame, x, 0.5)).toString('hex')),
  );
  expect([seen[1], seen[2], seen[3], seen[5]]).toEqual([
    ['ff0000', '000000', '000000'],
    ['000000', 'ff0000', '000000'],
    ['000000', '000000', 'ff0000'],
    ['0000ff', '000000', '000000'],
  ]);
});

test.each([
  ['the whole picture', 0, 1],
  ['the centre', 0.45, 0.1],
  ['a top corner', 0, 0.1],
])('fire flickers a tungsten lamp over %s, and never puts it out or strobes it', (_, from, size) => {
  const places = [0.1, 0.3, 0.5, 0.7, 0.9].map((part) => from + part * size);
  const luminance = ([r, g, b]) => (0.2126 * r + 0.7152 * g + 0.0722 * b) / 255;
  const levels = play(start('noiseFire'), 60, 44, (frame) =>
    mean(places.flatMap((x) => places.map((y) => luminance(pixelAt(frame, x, y))))),
  );
  const steps = levels.slice(1).map((level, at) => Math.abs(level - levels[at]));
  expect(Math.min(...levels)).toBeGreaterThan(0.12);
  expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThan(1.4);
  expect(mean(steps)).toBeGreaterThan(0.003);
  expect(Math.max(...steps)).toBeLessThan(0.15);
});

test.each([
  [0, 0.8],
  [0, 1.4],
  [0.5, 1],
  [1, 0.8],
  [1, 1.4],
])('reaction diffusion neither dies nor freezes at unrest %d and scale %d', (unrest, scale) => {
  const palette = [rgb(0, 0, 0), rgb(255, 255, 255)];
  const source = start('reactionDiffusion', { unrest, scale, speed: 2, palette });
  const frames = play(source, 150, 1, ({ pixels }) => pixels.filter((_, at) => at % 4 === 0)).slice(5);
  const alive = frames.map((reds) => reds.filter((red) => red > 50).length / reds.length);
  expect(Math.min(...alive)).toBeGreaterThan(0.1);
  expect(Math.min(...frames.slice(1).map((reds, at) => difference(reds, frames[at])))).toBeGreaterThan(1);
});

test('only Reaction diffusion needs Pro', () => {
  const locked = (tier) => Object.keys(GENERATORS).filter((type) => isLocked(sourceOf(type), tier));
  expect([locked('show'), locked('pro')]).toEqual([['reactionDiffusion'], []]);
});

test.each([
  ['solid', { color: rgb(1, 2, 3) }, 'Source 1: params.color is unknown: Solid takes colour.'],
  ['solid', { colour: 3200 }, 'Source 1: params.colour must be a colour.'],
  ['chase', { speed: 9 }, 'Source 1: params.speed must be a number from 0 to 8.'],
  ['chase', { palette: [] }, 'Source 1: params.palette must be a list of 1 to 8 colours.'],
])('%s refuses %j', (type, params, message) => {
  expect(() => checkGeneratorParams(sourceOf(type, params), 0)).toThrow(message);
});
