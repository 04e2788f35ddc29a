import fc from 'fast-check';
import { expect, test } from 'vitest';

import { gradeSchema } from '../src/model/schema/colour';
import { frameBytes } from '../src/sampling/frame';
import { imageHeader, readImage } from '../src/services/previewWire';
import { toRgba } from '../src/services/toRgba';
import { cellMeans } from '../test/support/reference';
import { shrink } from './shrink';

const WHOLE = { rect: { x: 0, y: 0, w: 1, h: 1 }, rotation: 0, pixelCols: 1, pixelRows: 1 };

function onPage(frame, factor) {
  const small = shrink(frame, factor);
  const { image } = readImage(Uint8Array.of(...new Uint8Array(imageHeader(small, 1).buffer), ...small.pixels).buffer);
  return [...toRgba(image)];
}

test('a page gets the lamps’ colour at every pixel, from any format, size and factor', () => {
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
      },
    ),
  );
});

test('each pixel of a smaller picture comes from its own block, and the last from the edge', () => {
  const reds = [0, 10, 20, 30, 40, 100, 110, 120, 130, 140];
  const frame = { width: 5, height: 2, pixels: Uint8Array.from(reds.flatMap((red) => [red, 1, 2, 0])) };
  expect(onPage(frame, 2)).toEqual([55, 75, 85].flatMap((red) => [red, 1, 2, 255]));
});
