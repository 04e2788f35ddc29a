import { describe, expect, test } from 'vitest';

import { lampOf, makeProject, startEngine } from '../../../test/support/engine';
import { decode } from '../../../test/support/reference';
import { xyOfWhite } from '../../colour/kelvin';
import { isLikelySlip } from '../../colour/match';
import { whiteOfXy, xyOfLinear } from '../../colour/readout';
import { meteringOf } from './metering';

const WHITE = [255, 255, 255];
const white = (kelvin, duv = 0) => ({ model: 'cct', kelvin, duv, intensity: 1 });
const wide = (...channels) => channels.flatMap((channel, at) => [channel, { type: 'generic', fineOf: 2 * at }]);
const CCT = { type: 'cct', kelvinRange: [2000, 10000] };

/** Its whites are too warm by 4% and 9 mireds, and greener the cooler they are. */
function cctLight([, cct, tint]) {
  const mireds = 1.04e6 / (2000 + 8000 * cct) + 9;
  return xyOfWhite({ kelvin: 1e6 / mireds, duv: 0.9 * 0.04 * (tint - 0.5) + 0.003 + 0.004 * cct });
}

/** Its emitters are of unequal strength, and impure. */
function rgbLight(levels) {
  const [r, g, b] = levels.slice(-3).map(decode);
  return xyOfLinear([r + 0.03 * g, 1.04 * g + 0.02 * r, 0.8 * b + 0.02 * g], '709');
}

const LAMPS = {
  CCT: [wide('dimmer', CCT, 'tint'), cctLight],
  RGB: [wide('red', 'green', 'blue'), rgbLight],
  xy: [wide('dimmer', 'cieX', 'cieY'), ([, x, y]) => [0.81 * x + 0.002, 0.79 * y + 0.012]],
  'CCT and RGB': [
    wide('dimmer', CCT, 'tint', 'crossfade', 'red', 'green', 'blue'),
    (levels) => (levels[3] ? rgbLight : cctLight)(levels),
  ],
};

/** A simulated lamp on the real engine, read by a meter that shows whole Kelvin and four places of Duv. */
function standLamp([channels, light]) {
  const run = startEngine(lampOf(channels), WHITE);
  const fixture = { ...run.project.fixtures[0], mode: run.project.profiles[0].modes[0] };
  function meter(colour, picture = WHITE) {
    run.change({ fixtures: [{ id: fixture.id, colour, match: fixture.match }] });
    run.show(picture);
    const bytes = run.levels(channels.length);
    const levels = Array.from(
      { length: bytes.length / 2 },
      (_, at) => (256 * bytes[2 * at] + bytes[2 * at + 1]) / 65535,
    );
    const { kelvin, duv } = whiteOfXy(light(levels));
    return { kelvin: Math.round(kelvin), duv: Number(duv.toFixed(4)) };
  }
  function readTwice(colour, use) {
    for (let reading = 0; reading < 2; reading++) {
      const metering = meteringOf(fixture, { colour, use });
      fixture.match = metering.matchFor(meter(metering.held));
    }
  }
  return { meter, readTwice };
}

const isNear = (read, asked) => Math.abs(read.kelvin - asked.kelvin) <= 10 && Math.abs(read.duv - asked.duv) <= 0.0005;

describe.each(Object.entries(LAMPS))(
  'after two readings, a 16-bit %s lamp is within 10 K and Duv 0.0005',
  (_, lamp) => {
    test.each([
      ['fixed', white(3200)],
      ['level', white(5600, -0.0025)],
      ['filter', white(2700)],
      ['filter', white(7500, 0.005)],
    ])('of a %s pick of %j', (use, value) => {
      const { meter, readTwice } = standLamp(lamp);
      expect(meter({ use, value })).not.toSatisfy((read) => isNear(read, value));
      readTwice(value, use);
      expect(meter({ use, value })).toSatisfy((read) => isNear(read, value));
    });

    test.each([
      [3200, [255, 190, 122]],
      [5600, [128, 119, 114]],
    ])('of video near %i K', (kelvin, picture) => {
      const { meter, readTwice } = standLamp(lamp);
      const video = whiteOfXy(
        xyOfLinear(
          picture.map((byte) => decode(byte / 255)),
          '709',
        ),
      );
      expect(meter(null, picture)).not.toSatisfy((read) => isNear(read, video));
      readTwice(white(kelvin), 'filter');
      expect(meter(null, picture)).toSatisfy((read) => isNear(read, video));
    });
  },
);

const matchOf = (asked, read) => ({ asked: { kelvin: asked, duv: 0 }, read: { kelvin: read, duv: 0 } });
const HUNDREDS = { type: 'cct', kelvinRange: [3200, 3455] };

test.each([
  ['a pick of 3200 K sends 3366 K', ['dimmer', HUNDREDS], 'fixed', [255, 166]],
  ['and is not corrected twice as a Filter', [HUNDREDS], 'filter', [166]],
  ['nor on emitters', ['red', 'green', 'blue'], 'filter', [255, 195, 132]],
  ['a warm and cool pair mixes 3366 K', ['warm', 'cool'], 'fixed', [169, 86]],
])('asked 3200 K and read 3050 K, %s', (_, channels, use, levels) => {
  const fixture = { colour: { use, value: white(3200) }, match: matchOf(3200, 3050) };
  expect(startEngine(lampOf(channels, fixture), WHITE).levels(levels.length)).toEqual(levels);
});

test.each([matchOf(1900, 1850), matchOf(1500, 1520), matchOf(1000, 20000)])(
  'white video still lights under %j',
  (match) => {
    expect(Math.max(...startEngine({ fixtures: [{ match }] }, WHITE).levels(3))).toBe(255);
  },
);

test('a lamp at the end of its range is asked only for what it can make', () => {
  const { fixtures, profiles } = makeProject(lampOf(['dimmer', 'cct']));
  const { asked } = meteringOf(
    { ...fixtures[0], mode: profiles[0].modes[0] },
    { colour: white(2000, 0.01), use: 'fixed' },
  );
  expect(asked).toEqual({ kelvin: 2700, duv: 0 });
});

test.each([
  [2430, 0.02, false],
  [2420, 0, true],
  [3200, -0.021, true],
])('at 3200 K, whether %i K with Duv %f is a likely slip', (kelvin, duv, isSlip) => {
  expect(isLikelySlip({ asked: white(3200), read: { kelvin, duv } })).toBe(isSlip);
});
