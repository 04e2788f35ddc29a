// Random pictures, grades and fixture settings, over the whole of each range.
import fc from 'fast-check';

import { DUV_LIMIT, KELVIN_LIMITS, PRIMARIES } from '../../src/colour/colour';
import { RANGES, type Range } from '../../src/model/limits';

/** Evenly spread, unlike `fc.double`, and with the ends and the middle often. */
const between = ({ min, max }: Range) =>
  fc
    .oneof({ weight: 4, arbitrary: fc.nat(1000) }, fc.constantFrom(0, 500, 1000))
    .map((step) => Math.min(min + ((max - min) * step) / 1000, max));

const unit = between(RANGES.unit);
const byte = fc.nat(255);
const three = <T>(one: fc.Arbitrary<T>) => fc.tuple(one, one, one);

export const anyBytes = three(byte);

export const anyFrame = fc
  .tuple(fc.integer({ min: 1, max: 16 }), fc.integer({ min: 1, max: 12 }))
  .chain(([width, height]) => {
    const length = 4 * width * height;
    return fc
      .uint8Array({ minLength: length, maxLength: length })
      .map((pixels) => ({ width, height, pixels, serial: 0 }));
  });

export const anyGrade = fc.record(
  {
    exposure: between(RANGES.exposure),
    saturation: between(RANGES.saturation),
    lift: three(between(RANGES.lift)),
    gamma: three(between(RANGES.gamma)),
    gain: three(between(RANGES.gain)),
    pan: between(RANGES.pan),
    tilt: between(RANGES.tilt),
  },
  { requiredKeys: [] },
);

const anyColour = fc.oneof(
  fc.record({ model: fc.constant('rgb'), r: byte, g: byte, b: byte }),
  fc.record({ model: fc.constant('hsi'), hue: between(RANGES.hue), saturation: unit, intensity: unit }),
  fc.record({
    model: fc.constant('cct'),
    kelvin: between(KELVIN_LIMITS),
    duv: between({ min: -DUV_LIMIT, max: DUV_LIMIT }),
    intensity: unit,
  }),
);

export const anyCurve = fc
  .uniqueArray(fc.record({ x: fc.nat(25).map((step) => step / 25), y: unit }), {
    minLength: RANGES.curvePoints.min,
    maxLength: RANGES.curvePoints.max,
    selector: ({ x }) => x,
  })
  .map((points) => [...points].sort((a, b) => a.x - b.x));

const side = between({ min: 0.1, max: 1 });

export const anyPlace = fc.record({
  rect: fc.record({ x: unit, y: unit, w: side, h: side }),
  rotation: fc.oneof(between(RANGES.rotation), fc.constantFrom(0, 90, 180, -90)),
  pixelCols: fc.integer({ min: 1, max: 4 }),
  pixelRows: fc.integer({ min: 1, max: 3 }),
});

export const anyShading = fc.record(
  {
    colour: fc.option(fc.record({ use: fc.constantFrom('filter', 'level', 'fixed'), value: anyColour })),
    dimmer: unit,
    cellDimmers: fc.array(unit, { maxLength: 4 }),
    curves: fc.record({ r: anyCurve, g: anyCurve, b: anyCurve }),
    primaries: fc.constantFrom(...PRIMARIES),
    whiteMix: fc.constantFrom('add', 'replace'),
  },
  { requiredKeys: [] },
);
