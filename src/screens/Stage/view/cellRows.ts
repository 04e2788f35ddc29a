// Every cell's colour goes into one image, a pixel high, and each row of each fixture is a stretch of it.
import type { Ref } from 'react';

import { boxOf, pointOn, type PictureBox, type Point } from '../../../model/box';
import { cellCount, totalCells } from '../../../model/cells';
import type { Fixture } from '../../../model/types';
import type { Size } from '../../../show/media/sizes';
import type { CellsOf } from '../../../stores/live';
import { areaOf, stacked } from './geometry';

/** A row of cells in the view: its top left corner, its size, and its turn about that corner. */
interface CellRow extends Point, Size {
  cos: number;
  sin: number;
  /** Its stretch of the image, in pixels. */
  first: number;
  count: number;
}

interface CellDrawing {
  pixels: Uint8Array;
  rows: CellRow[];
}

export interface CellCanvasHandle {
  draw(drawing: CellDrawing): void;
}

export interface CellCanvasProps extends Size {
  ref: Ref<CellCanvasHandle>;
}

/** A row reaches this far under the next, or the picture would show through their softened edges. */
const SEAM = 1;

/** Behind fixtures that could cover the picture this many times over, nothing is worth painting. */
const MOST_LAYERS = 4;

export function cellRows(fixtures: readonly Fixture[], picture: PictureBox, cellsOf: CellsOf): CellDrawing {
  const pixels = new Uint8Array(4 * Math.max(1, totalCells(fixtures)));
  const rows: CellRow[] = [];
  let first = 0;
  let layersInFront = fixtures.reduce((sum, fixture) => sum + areaOf(fixture), 0);
  for (const fixture of stacked(fixtures)) {
    layersInFront -= areaOf(fixture);
    const cells = cellsOf(fixture.id);
    if (layersInFront >= MOST_LAYERS || cells?.length !== 4 * cellCount(fixture)) continue;
    pixels.set(cells, 4 * first);

    const box = boxOf(fixture, picture);
    const { pixelCols: count, pixelRows } = fixture;
    const pitch = (2 * box.halfHeight) / pixelRows;
    for (let row = 0; row < pixelRows; row++, first += count) {
      const { x, y } = pointOn(box, -box.halfWidth, row * pitch - box.halfHeight);
      const height = Math.min(pitch + SEAM, pitch * (pixelRows - row));
      rows.push({ x, y, width: 2 * box.halfWidth, height, cos: box.cos, sin: box.sin, first, count });
    }
  }
  return { pixels, rows };
}
