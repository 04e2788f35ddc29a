import Color from 'colorjs.io';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { anyColour, anyHsi, anyRgb, anyWhite, anyXy } from '../../test/support/colours';
import { DAYLIGHT, hsiOf, rgbColour, storable, whiteOf, withIntensity, withPreset, withWhite } from './adjust';
import { PRIMARIES } from './colour';
import { bytesOf, codesOf, linearOf } from './convert';
import { explainWhite, formatHsi, formatWhite, formatXy } from './format';
import { measureWhite, xyOfWhite } from './kelvin';
import { FROM_709, transform } from './primaries';
import { shortfallOf } from './reach';
import { readoutOf, xyOfLinear } from './readout';

const holds = (...parts) => fc.assert(fc.property(...parts), { numRuns: 1000 });
const near = (values, digits) => values.map((value) => expect.closeTo(value, digits));
const white = (kelvin, duv = 0) => ({ ...DAYLIGHT, kelvin, duv });
const isInside = ({ kelvin, duv }) => kelvin > 1001 && kelvin < 19999 && Math.abs(duv) < 0.0499;

describe('against colorjs.io', () => {
  test.each([
    ['P3', 'p3-linear'],
    ['2020', 'rec2020-linear'],
  ])('Rec.709 converts to %s', (primaries, space) =>
    holds(anyRgb, (colour) => {
      const expected = new Color('srgb', codesOf(colour)).to(space).coords;
      expect(transform(FROM_709[primaries], linearOf(colour))).toEqual(near(expected, 6));
    }),
  );

  test('HSI at full intensity is HSV', () =>
    holds(anyHsi, (colour) => {
      const expected = new Color('hsv', [colour.hue, 100 * colour.saturation, 100]).to('srgb').coords;
      expect(codesOf({ ...colour, intensity: 1 })).toEqual(near(expected, 6));
    }));
});

describe('Kelvin', () => {
  test('any white measures as itself', () =>
    holds(anyWhite.filter(isInside), (colour) => {
      const measured = {};
      expect(measureWhite(...linearOf({ ...colour, intensity: 1 }), measured)).toBe(true);
      expect(measured).toEqual({ kelvin: expect.closeTo(colour.kelvin, 0), duv: expect.closeTo(colour.duv, 6) });
    }));

  test('a colour has one exactly when a plain search finds the locus within reach', () => {
    const uvOf = ([x, y]) => [4 * x, 6 * y].map((part) => part / (12 * y - 2 * x + 3));
    const locus = Array.from({ length: 4001 }, (_, at) => uvOf(xyOfWhite(white(1000 * 20 ** (at / 4000)))));
    holds(anyRgb, (colour) => {
      const readout = readoutOf(colour);
      fc.pre(readout.xy !== null);
      const [u, v] = uvOf(readout.xy);
      const distances = locus.map((point) => Math.hypot(u - point[0], v - point[1]));
      const least = Math.min(...distances);
      const hasKelvin = least <= 0.05 && least !== distances[0] && least !== distances.at(-1);
      expect(readout.white && Math.abs(readout.white.duv)).toEqual(hasKelvin ? expect.closeTo(least, 4) : null);
    });
  });

  test('intensity never moves the chromaticity, and is the largest code value', () =>
    holds(anyColour, fc.integer({ min: 1, max: 255 }), (colour, level) => {
      const dimmed = readoutOf(withIntensity(colour, level / 255));
      expect(dimmed.xy).toEqual(near(readoutOf(withIntensity(colour, 1)).xy, 8));
      expect(Math.max(...dimmed.rgb)).toBe(level);
    }));

  test('half intensity is 128', () =>
    holds(anyColour, (colour) => Math.max(...bytesOf(withIntensity(colour, 0.5))) === 128));

  test('a meter’s xy is stored closely enough to read back the same', () =>
    holds(anyWhite.filter(isInside), (colour) => {
      const xy = xyOfWhite(colour);
      expect(readoutOf(storable({ model: 'xy', xy, intensity: 1 })).xy).toEqual(near(xy, 4));
    }));

  test('any xy keeps its chromaticity in linear light, with no part past full', () =>
    holds(anyXy, (colour) => {
      const linear = linearOf(withIntensity(colour, 1));
      expect(xyOfLinear(linear, '709')).toEqual(near(colour.xy, 8));
      expect(Math.max(...linear.map(Math.abs))).toBe(1);
    }));
});

describe('adjusting', () => {
  test('any colour keeps its bytes as HSI', () =>
    holds(anyColour, (colour) => void expect(bytesOf(hsiOf(colour))).toEqual(bytesOf(colour))));

  test('Kelvin and hue survive zero intensity', () => {
    const dark = withIntensity(white(3200, 0.002), 0);
    expect(readoutOf(dark).white).toBeNull();
    expect(whiteOf(dark)).toEqual({ kelvin: 3200, duv: 0.002 });
    expect(hsiOf(dark).hue).toBe(hsiOf(white(3200, 0.002)).hue);
    expect(withIntensity(dark, 1)).toEqual(white(3200, 0.002));
  });

  test('a preset keeps the intensity, and only a tint that was set', () => {
    expect(withPreset(white(5600, -0.0025), 4300)).toEqual(white(4300, -0.0025));
    expect(withPreset(rgbColour([51, 51, 51]), 4300)).toEqual({ ...white(4300), intensity: 0.2 });
  });

  test('a tint on a colour with no Kelvin starts from daylight', () => {
    expect(withWhite(rgbColour([0, 0, 255]), { duv: 0.005 })).toEqual(white(5600, 0.005));
  });
});

describe('readouts', () => {
  test('no colour gives NaN', () =>
    holds(fc.oneof(anyColour, anyXy), fc.constantFrom(...PRIMARIES), (colour, primaries) => {
      const readout = readoutOf(colour, primaries);
      const shown = [formatWhite(readout.white), explainWhite(readout), formatXy(readout.xy), formatHsi(hsiOf(colour))];
      expect([shown, readout.rgb, codesOf(colour), shortfallOf(colour, { primaries })].join()).not.toMatch(/NaN|Inf/);
    }));

  test.each([
    [white(4300, -0.0025), '4300 K −12.5', 'Duv −0.0025 ≈ ⅛ minus green'],
    [white(3200, -0.00001), '3200 K', 'Duv 0.0000 ≈ no gel'],
    [rgbColour([255, 255, 255]), '6504 K +16', 'Duv +0.0032 ≈ ⅛ plus green'],
    [rgbColour([0, 0, 255]), '–', 'Too far from white for a Kelvin'],
    [rgbColour([0, 0, 0]), '–', 'Black has no Kelvin'],
  ])('%o reads %s', (colour, figures, explanation) => {
    const readout = readoutOf(colour);
    expect([formatWhite(readout.white), explainWhite(readout)]).toEqual([figures, explanation]);
  });

  const biColour = { kelvin: { min: 2700, max: 6500 }, hasTint: false };
  test.each([
    [white(1500), { primaries: '709' }, expect.stringMatching(/^Outside Rec\.709\. Sends 15\d\d K −\d+\.$/)],
    [white(1500), { primaries: '2020' }, null],
    [rgbColour([0, 255, 0]), { primaries: '709' }, null],
    [white(3200), biColour, null],
    [white(2000), biColour, 'Outside 2700–6500 K. Sends 2700 K.'],
    [white(4300, 0.005), biColour, 'This lamp has no tint. Sends 4300 K.'],
    [white(4300, 0.03), { ...biColour, hasTint: true }, 'Past the lamp’s tint. Sends 4300 K +100.'],
    [rgbColour([0, 0, 255]), biColour, 'This lamp makes only white. Sends 6500 K.'],
    [white(3200), { kelvin: null, hasTint: false }, 'This lamp has no colour. Sends only a level.'],
  ])('%o on %o says what is sent instead', (colour, reach, shortfall) => {
    expect(shortfallOf(colour, reach)).toEqual(shortfall);
  });
});
