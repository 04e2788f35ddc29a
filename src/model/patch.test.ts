import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatSlot } from './address';
import { readingIndex } from './cells';
import { nextFreeAddress, patchOf, samePatch } from './patch';
import { projectSchema } from './schema/project';

const mode = (name, types, pixelChannels) => ({ name, channels: types.map((type) => ({ type })), pixelChannels });
const modes = [
  mode('rgb', ['red', 'green', 'blue'], [0, 1, 2]),
  mode('tube', ['dimmer', 'red', 'green', 'fan'], [1, 2]),
];

function projectOf(fixtures, output = {}) {
  const base = { name: 'Lamp', profileId: 'p', modeName: 'rgb', pixelCols: 1, pixelRows: 1 };
  return projectSchema.parse({
    profiles: [{ id: 'p', name: 'P', modes }],
    fixtures: fixtures.map((fixture, at) => ({ ...base, id: `f${at}`, ...fixture })),
    output,
  });
}
const patch = (fixtures, tier = 'pro', output = {}) => patchOf(projectOf(fixtures, output), tier);

describe('a footprint', () => {
  test('runs on past 512 in the middle of a pixel', () => {
    const strip = patch([{ pixelCols: 320 }]);
    expect(strip.fixtures[0]).toMatchObject({ universes: [1, 2], splitsPixel: true });
    expect(formatSlot(strip.fixtures[0].lastSlot)).toBe('2/448');
    expect(nextFreeAddress(strip)).toEqual({ universe: 2, address: 449 });
  });

  test('with whole pixels holds 170 RGB pixels in each universe', () => {
    const [{ channels, splitsPixel }] = patch([{ pixelCols: 341, wholePixels: true }]).fixtures;
    expect([169, 170, 340].map((cell) => formatSlot(channels[cell * 3].slot))).toEqual(['1/508', '2/1', '3/1']);
    expect(splitsPixel).toBe(false);
  });

  test('with whole pixels claims no universe that its first pixel skips', () => {
    expect(patch([{ startAddress: 511, wholePixels: true }]).universes).toEqual([2]);
  });

  test('repeats the cell group in place', () => {
    const [{ channels }] = patch([{ modeName: 'tube', pixelCols: 2 }]).fixtures;
    expect(channels.map(({ channel }) => channel)).toEqual([0, 1, 2, 1, 2, 3]);
    expect(channels.map(({ cell }) => cell)).toEqual([-1, 0, 0, 1, 1, -1]);
  });
});

test('both fixtures of an overlap are flagged, unless one has Send off', () => {
  const { fixtures } = patch([{}, { startAddress: 3 }, { startAddress: 6 }, { startAddress: 6, send: false }]);
  expect(fixtures.map(({ overlaps }) => overlaps)).toEqual(['f1', 'f0', null, null]);
});

test('a tier counts universes down the list, whatever their numbers', () => {
  const fixtures = [
    { startUniverse: 7, send: false },
    { startUniverse: 101 },
    { startUniverse: 5, startAddress: 512 },
    { startUniverse: 102 },
    { startUniverse: 1 },
  ];
  const player = patch(fixtures, 'player');
  expect(player.fixtures.map(({ withheld }) => withheld)).toEqual(['off', null, 'tier', null, 'tier']);
  expect(player.universes).toEqual([101, 102]);
});

test.each([
  [{ startUniverse: 32768 }, { protocol: 'artnet' }, null],
  [{ startUniverse: 32768 }, { protocol: 'artnet', artnetFirstUniverse: 1 }, 'unaddressable'],
  [{ startUniverse: 63999, startAddress: 512 }, { protocol: 'sacn' }, 'unaddressable'],
])('%j over %j is withheld: %s', (fixture, output, withheld) => {
  expect(patch([fixture], 'pro', output).fixtures[0].withheld).toBe(withheld);
});

test('a drag keeps the patch and a new address does not', () => {
  const project = projectOf([{}]);
  const edited = (fields) => ({ ...project, fixtures: [{ ...project.fixtures[0], ...fields }] });
  expect(samePatch(project, edited({ rotation: 30 }))).toBe(true);
  expect(samePatch(project, edited({ startAddress: 2 }))).toBe(false);
});

describe('wiring', () => {
  const order = (pixelCols, pixelRows, wiring) =>
    Array.from({ length: pixelCols * pixelRows }, (_, at) => readingIndex({ pixelCols, pixelRows, wiring }, at));

  test.each([
    ['topLeft', 'rows', false, [0, 1, 2, 3, 4, 5]],
    ['topLeft', 'rows', true, [0, 1, 2, 5, 4, 3]],
    ['topRight', 'columns', false, [2, 5, 1, 4, 0, 3]],
    ['bottomLeft', 'columns', true, [3, 0, 1, 4, 5, 2]],
    ['bottomRight', 'rows', true, [5, 4, 3, 0, 1, 2]],
  ])('from %s by %s, snaking %s', (start, direction, snake, expected) => {
    expect(order(3, 2, { start, direction, snake })).toEqual(expected);
  });

  test('reaches every cell once', () => {
    const side = fc.integer({ min: 1, max: 9 });
    const wiring = fc.record({
      start: fc.constantFrom('topLeft', 'topRight', 'bottomLeft', 'bottomRight'),
      direction: fc.constantFrom('rows', 'columns'),
      snake: fc.boolean(),
    });
    fc.assert(
      fc.property(side, side, wiring, (cols, rows, way) => {
        expect(order(cols, rows, way).sort((a, b) => a - b)).toEqual([...Array(cols * rows).keys()]);
      }),
    );
  });
});
