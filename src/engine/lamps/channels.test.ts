import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { anyBytes, anyLook } from '../../../test/support/arbitraries';
import { lampOf, levelsFor, makeProject, rowOf, startEngine } from '../../../test/support/engine';
import { CHANNEL_ROLES } from '../../model/channel';
import { patchOf } from '../../model/patch';
import { Lamp } from './lamp';

const ORANGE = [200, 100, 50];
const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const RGB = ['red', 'green', 'blue'];
const CCT = { type: 'cct', kelvinRange: [2800, 10000] };
const FAN = { type: 'fan', defaultValue: 40 };
const band = (from: number, to: number, low: number, high: number) => ({ dmx: [from, to], value: [low, high] });
const picked = (use: string, kelvin: number, more = {}) => ({
  colour: { use, value: { model: 'cct', kelvin, ...more } },
});

describe('one cell under an orange picture', () => {
  test.each([
    ['White is the least of R, G and B', [...RGB, 'white'], {}, [200, 100, 50, 50]],
    ['replace takes the white out of RGB', [...RGB, 'white', 'amber'], { whiteMix: 'replace' }, [150, 50, 0, 50, 100]],
    ['replace needs a white', RGB, { whiteMix: 'replace' }, ORANGE],
    ['Amber and Lime', [...RGB, 'amber', 'lime'], {}, [200, 100, 50, 100, 50]],
    ['warm and cool beside RGB are whites', [...RGB, 'warm', 'cool'], {}, [200, 100, 50, 50, 50]],
    ['whites with no RGB take the luminance', ['dimmer', 'warm', 'cool', 'white'], {}, [255, 118, 118, 118]],
    ['so does a lamp that has only amber', ['amber'], {}, [118]],
    ['tungsten takes the luminance', ['dimmer'], { dimmer: 0.5 }, [59]],
    ['so does each dimmer of a pack', ['dimmer', 'dimmer'], {}, [118, 118]],
    ['a dimmer over emitters is full', ['dimmer', ...RGB], { dimmer: 0.5 }, [255, 100, 50, 25]],
    ['and closes at 0, while the fan runs on', ['dimmer', ...RGB, FAN], { dimmer: 0 }, [0, 0, 0, 0, 40]],
    ['a fine pair', ['dimmer', { type: 'dimmerFine', fineOf: 0 }], {}, [118, 28]],
    ['a fine half far before its coarse one', [{ type: 'red', fineOf: 2 }, FAN, 'red'], { dimmer: 0.3 }, [60, 40, 60]],
    [
      'an inverted pair',
      [
        { type: 'dimmer', inverted: true },
        { type: 'dimmerFine', fineOf: 0 },
      ],
      {},
      [137, 227],
    ],
    ['a dimmer on part of a channel', [{ type: 'dimmer', bands: [band(0, 0, 0, 0), band(8, 134, 0, 1)] }], {}, [66]],
    ['HSI', ['hue', 'saturation', 'dimmer'], { dimmer: 0.5 }, [14, 191, 100]],
    ['HSI under a second dimmer', ['dimmer', 'hue', 'saturation', 'dimmer'], {}, [255, 14, 191, 200]],
    ['CMY leaves the level to its dimmer', ['cyan', 'magenta', 'yellow', 'dimmer'], {}, [0, 128, 191, 200]],
    ['CMY with no dimmer', ['cyan', 'magenta', 'yellow'], {}, [55, 155, 205]],
    ['CCT, tint and crossfade rest beside RGB', [CCT, 'tint', 'crossfade', ...RGB], {}, [0, 128, 255, ...ORANGE]],
    [
      'the fixture sets only undriven channels',
      ['red', FAN, CCT],
      { channelValues: { 0: 1, 1: 2, 2: 3 } },
      [200, 2, 3],
    ],
  ])('%s', (_, channels, fixture, levels) => {
    expect(levelsFor(lampOf(channels, fixture), ORANGE).slice(0, levels.length + 1)).toEqual([...levels, 0]);
  });
});

describe('two cells, orange and blue', () => {
  const own = (cell: number, ...types: string[]) => types.map((type) => ({ type, cell }));
  test.each([
    ['the group repeats in place', ['dimmer', ...RGB, FAN], [1, 2, 3], {}, [255, ...ORANGE, 0, 0, 250, 40]],
    ["a shared emitter takes the cells' mean", [...RGB, 'white'], [0, 1], {}, [200, 100, 0, 0, 150, 50]],
    ['a shared dimmer over cell dimmers is full', ['dimmer', 'dimmer'], [1], { dimmer: 0.5 }, [255, 59, 9]],
    [
      'a repeated head closes with its own cell',
      ['dimmer', 'red', FAN],
      [0, 1, 2],
      { cellDimmers: [1, 0] },
      [255, 200, 40, 0, 0, 40],
    ],
    ['a shared dimmer closes with the last cell', ['dimmer', 'red'], [1], { cellDimmers: [0, 0] }, [0, 0, 0]],
    ['HSI pixels', ['hue', 'saturation', 'dimmer'], [0, 1, 2], {}, [14, 191, 200, 170, 255, 250]],
    ['uneven cells', [...own(1, 'dimmer'), ...own(0, ...RGB, 'dimmer')], [], {}, [18, ...ORANGE, 255]],
    [
      'cell dimmers stay in reading order',
      ['blue'],
      [0],
      { wiring: { start: 'topRight' }, cellDimmers: [0.5] },
      [250, 25],
    ],
  ])('%s', (_, channels, pixelChannels, fixture, levels) => {
    const sent = levelsFor(lampOf(channels, fixture, { pixelChannels, cellCount: 2 }), rowOf(ORANGE, [0, 0, 250]));
    expect(sent.slice(0, levels.length + 1)).toEqual([...levels, 0]);
  });
});

test('hue and saturation hold through black', () => {
  const run = startEngine(lampOf(['hue', 'saturation', 'dimmer']), [0, 0, 250]);
  run.tick();
  run.show(BLACK);
  expect(run.levels(3)).toEqual([170, 255, 0]);
});

test('CCT and tint follow the picture, and hold while it is dark or has no Kelvin', () => {
  const run = startEngine(lampOf(['dimmer', CCT, 'tint'], { dimmer: 0.02 }), BLACK);
  const under = (picture: number[]) => (run.show(picture), run.levels(3));
  expect(under(BLACK)).toEqual([0, 0, 128]);
  expect(under(WHITE)).toEqual([5, 131, 148]);
  expect(under([0, 255, 0])).toEqual([4, 131, 148]);
  expect(under([25, 18, 12])).toEqual([0, 131, 148]);
  run.change({ fixtures: [{ id: 'f0', dimmer: 1, startAddress: 2 }] });
  expect(run.levels(4)).toEqual([0, 19, 131, 148]);
  expect(under([255, 140, 20])[2]).toBe(0);
  expect(under([180, 200, 255])[2]).toBe(255);
});

describe('a picked white is exact', () => {
  const TINT = { type: 'tint', bands: [band(0, 10, 0, 0), band(21, 119, -99, -1), band(146, 244, 1, 99)] };
  const PANEL = ['dimmer', CCT, TINT, 'crossfade', ...RGB, 'white', FAN];
  const halving = {
    g: [
      { x: 0, y: 0 },
      { x: 1, y: 0.5 },
    ],
  };
  const red = { colour: { use: 'fixed', value: { model: 'rgb', r: 204, g: 0, b: 0 } } };

  test.each([
    ['through the crossfade', PANEL, picked('fixed', 4300, { intensity: 0.3 }), [77, 53, 0, 0, 0, 0, 0, 0, 40]],
    ['with its tint in the right band', PANEL, picked('fixed', 4300, { duv: -0.01 }), [255, 53, 70, 0]],
    ['at the nearest end of each range', PANEL, picked('fixed', 20000, { duv: 0.05 }), [255, 255, 244, 0]],
    ['as bright as the picture for Level', PANEL, picked('level', 2000), [118, 0, 0, 0]],
    [
      'through the dimmers and the green curve',
      PANEL,
      { ...picked('fixed', 4300), dimmer: 0.8, curves: halving, primaries: 'P3' },
      [102],
    ],
    [
      'with an inverted crossfade',
      ['dimmer', CCT, { type: 'generic', role: 'crossfade', inverted: true }, 'hue'],
      picked('fixed', 4300),
      [255, 53, 255, 0],
    ],
    ['but not for an RGB colour', PANEL, red, [255, 0, 128, 255, 204, 0, 0, 0]],
    ['nor without a crossfade', [CCT, ...RGB], picked('fixed', 3200), [0, 255, 190, 122]],
    ['any colour gives tungsten its intensity', ['dimmer', CCT], red, [204, 0]],
    ['in 16 bits', ['dimmer', CCT, { type: 'cct', fineOf: 1 }], picked('fixed', 4300), [255, 53, 85]],
    [
      'on a CCT channel that starts cool',
      ['dimmer', { type: 'cct', kelvinRange: [6000, 3000] }],
      picked('fixed', 3000),
      [255, 255],
    ],
    ['a warm and cool pair at its warm end', ['warm', 'cool'], picked('fixed', 2000, { intensity: 0.6 }), [153, 0]],
    ['mixing in mireds', ['warm', 'cool'], picked('fixed', 4300), [93, 162]],
    ['under a dimmer', ['dimmer', 'warm', 'cool'], picked('fixed', 6500, { intensity: 0.6 }), [153, 0, 255]],
    [
      "over the profile's range",
      [{ type: 'white', role: 'warm', kelvinRange: [3200, 5600] }, 'cool'],
      picked('fixed', 5600),
      [0, 255],
    ],
  ])('%s', (_, channels, fixture, levels) => {
    expect(levelsFor(lampOf(channels, fixture), ORANGE).slice(0, levels.length)).toEqual(levels);
  });

  test('and a Filter gives white video its Kelvin', () => {
    expect(
      levelsFor(lampOf([CCT, 'tint', 'dimmer'], picked('filter', 4300, { duv: 0.01 })), WHITE).slice(0, 2),
    ).toEqual([53, 191]);
  });
});

test('no colour gives any channel a value that is not a number, or a level past its ends', () => {
  const kinds = fc.subarray([...RGB, 'white', 'amber', 'lime', 'dimmer', 'cct', 'tint', ...CHANNEL_ROLES], {
    minLength: 1,
  });
  fc.assert(
    fc.property(kinds, anyLook, fc.oneof(anyBytes, fc.constantFrom(BLACK, WHITE)), (channels, look, [r, g, b]) => {
      const project = makeProject(lampOf(channels, look));
      const lamp = new Lamp(project.fixtures[0], patchOf(project, 'pro').fixtures[0]);
      // Bytes would hide NaN as 0, and wrap 256.
      const levels = new Float64Array(channels.length).fill(NaN);
      [lamp.means.red[0], lamp.means.green[0], lamp.means.blue[0]] = [r / 255, g / 255, b / 255];
      lamp.moveTo(0);
      lamp.render(1, levels);
      expect(levels.filter((level) => !(level >= 0 && level < 256))).toHaveLength(0);
    }),
    { numRuns: 1500 },
  );
});
