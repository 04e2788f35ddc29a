import fc from 'fast-check';

import type { CctColour, Colour, HsiColour, RgbColour, XyColour } from '../../src/colour/colour';

/** Even steps from `min` to `max`, ends included. `fc.double` would crowd around zero. */
const between = (min: number, max: number, perUnit: number) =>
  fc.oneof(
    { weight: 8, arbitrary: fc.integer({ min: min * perUnit, max: max * perUnit }).map((steps) => steps / perUnit) },
    { weight: 1, arbitrary: fc.constantFrom(min, max) },
  );

const byte = between(0, 255, 1);
const unit = between(0, 1, 1000);

export const anyRgb: fc.Arbitrary<RgbColour> = fc.record({ model: fc.constant('rgb'), r: byte, g: byte, b: byte });

export const anyHsi: fc.Arbitrary<HsiColour> = fc.record({
  model: fc.constant('hsi'),
  hue: between(0, 360, 10),
  saturation: unit,
  intensity: unit,
});

export const anyWhite: fc.Arbitrary<CctColour> = fc.record({
  model: fc.constant('cct'),
  kelvin: between(1000, 20000, 10),
  duv: between(-0.05, 0.05, 1e6),
  intensity: unit,
});

export const anyXy: fc.Arbitrary<XyColour> = fc.record({
  model: fc.constant('xy'),
  xy: fc.tuple(unit, unit).filter(([x, y]) => y > 0 && x + y <= 1),
  intensity: unit,
});

/** What the picker's controls can make. */
export const anyColour: fc.Arbitrary<Colour> = fc.oneof(anyRgb, anyHsi, anyWhite);
