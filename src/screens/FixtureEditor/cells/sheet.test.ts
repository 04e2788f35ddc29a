import fc from 'fast-check';
import { expect, it } from 'vitest';

import { areaOf, cellsAlong, holds, isWhole, painted, pitchesOf, sheetOf, spotOf } from './sheet';

const PAD = { width: 324, height: 211 };

it('can bring any cell of any grid under a thumb', () => {
  const side = fc.integer({ min: 1, max: 50 });
  fc.assert(
    fc.property(side, side, fc.nat(), (pixelCols, pixelRows, pick) => {
      const sheet = sheetOf({ pixelCols, pixelRows }, PAD, 44);
      const cell = pick % sheet.cells;
      const area = areaOf(sheet, PAD, 44, cell);
      expect(holds(area, spotOf(sheet, cell))).toBe(true);
      expect(area.cols * 44 <= PAD.width && area.rows * 44 <= PAD.height).toBe(true);
    }),
  );
});

it.each([
  [64, 40],
  [2560, 1],
  [1, 320],
])('zooms out until all of %i × %i shows', (pixelCols, pixelRows) => {
  const pitch = pitchesOf({ pixelCols, pixelRows }, PAD).at(-1);
  const sheet = sheetOf({ pixelCols, pixelRows }, PAD, pitch);
  expect(isWhole(sheet, areaOf(sheet, PAD, pitch, 0))).toBe(true);
});

it('paints every shown cell on a quick stroke, and none beyond the pad', () => {
  const sheet = sheetOf({ pixelCols: 10, pixelRows: 2 }, PAD, 44);
  const stroke = cellsAlong(sheet, areaOf(sheet, PAD, 44, 0), { col: 4, row: 1 }, { col: 9, row: 1 });
  expect(stroke).toEqual([14, 15, 16]);
  expect(painted([0.2], sheet, stroke, 0)).toEqual([0.2, ...Array(13).fill(1), 0, 0, 0, 1, 1, 1]);
});
