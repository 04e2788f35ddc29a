import fc from 'fast-check';
import { expect, test } from 'vitest';

import { codesAt } from '../src/components/picture/codesAt';
import { gradeSchema } from '../src/model/schema/colour';
import { frameBytes } from '../src/sampling/frame';
import { distance, frameOf } from '../test/support/decoding';
import { cellMeans } from '../test/support/reference';
import { shrink } from './shrink';

const WHOLE = { rect: { x: 0, y: 0, w: 1, h: 1 }, rotation: 0, pixelCols: 1, pixelRows: 1 };

const onPage = (frame, factor) => [...frameOf(frame, factor).pixels];

test('a page and its eyedropper get the lamps’ colour at every pixel, from any format, size and factor', () => {
  const side = fc.integer({ min: 1, max: 11 });
  const planar = fc.record({
    layout: fc.constantFrom('yuv420', 'yuv422', 'yuv444', 'gbr'),
    bits: fc.constantFrom(8, 10, 15),
    matrix: fc.constantFrom('rec601', 'rec709', 'rec2020'),
    fullRange: fc.boolean(),
  });
  const levels = fc.array(fc.integer({ min: 16, max: 235 }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side, planar }),
      levels,
      fc.constantFrom(1, 2, 3),
      (format, planes, factor) => {
        const pixels = new Uint8Array(frameBytes(format));
        const samples = format.planar.bits > 8 ? new Uint16Array(pixels.buffer) : pixels;
        const luma = format.width * format.height;
        [0, luma, (samples.length + luma) / 2].forEach((start, at) =>
          samples.fill(planes[at] << (format.planar.bits - 8), start),
        );
        const [colour] = cellMeans({ ...format, pixels }, 1, gradeSchema.parse({}), WHOLE);
        const errors = onPage({ ...format, pixels }, factor).map((byte, at) =>
          Math.abs(byte - 255 * (colour[at % 4] ?? 1)),
        );
        expect(Math.max(...errors)).toBeLessThanOrEqual(2);
        const small = shrink({ ...format, pixels }, factor);
        expect(distance(codesAt(small, small.width - 1, small.height - 1), colour)).toBeLessThanOrEqual(2 / 255);
      },
    ),
  );
});

test('each pixel of a smaller picture comes from its own block, and the last from the edge', () => {
  const reds = [0, 10, 20, 30, 40, 100, 110, 120, 130, 140];
  const pixels = Uint8Array.of(...reds.map(() => 1), ...reds.map(() => 2), ...reds);
  const frame = { width: 5, height: 2, planar: { layout: 'gbr', bits: 8 }, pixels };
  expect(onPage(frame, 2)).toEqual([55, 75, 85].flatMap((red) => [red, 1, 2, 255]));
});
