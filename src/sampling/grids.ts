import type { Fixture } from '../model/types';

/** All that sampling needs to know of a fixture. */
export type Placement = Pick<Fixture, 'rect' | 'rotation' | 'pixelCols' | 'pixelRows'>;

/**
 * The numbers in one fixture's grid: its columns and rows; x and y of the first cell's outer corner; x and y from one
 * column to the next; and x and y from one row to the next. Lengths are shares of the Stage's width and height.
 */
export const GRID_LENGTH = 8;

/** A fixture squeezed to nothing still reads the picture under it, with cells large enough to sum well. */
const SMALLEST_SIDE = 2e-5;

/** The rig's geometry on a Stage of that aspect ratio, for frames of any size. */
export function gridsOf(fixtures: readonly Placement[], aspect: number): Float64Array {
  const length = GRID_LENGTH * fixtures.length;
  const grids = new Float64Array(length);
  const { abs, cos, max, round, sin, sqrt, PI } = Math;
  for (let index = 0, at = 0; at < length; index++) {
    const { rect, rotation, pixelCols: cols, pixelRows: rows } = fixtures[index];
    let along = cos((rotation * PI) / 180);
    let across = sin((rotation * PI) / 180);
    // The loops know an upright grid by its exact zeros.
    if (abs(along * across) < 1e-9) {
      along = round(along);
      across = round(across);
    }
    const cellWidth = max(rect.w / cols, SMALLEST_SIDE / sqrt(cols));
    const cellHeight = max(rect.h / rows, SMALLEST_SIDE / sqrt(rows));
    const colX = cellWidth * along;
    const colY = cellWidth * across * aspect;
    const rowX = (-cellHeight * across) / aspect;
    const rowY = cellHeight * along;
    grids[at++] = cols;
    grids[at++] = rows;
    grids[at++] = rect.x + (rect.w - cols * colX - rows * rowX) / 2;
    grids[at++] = rect.y + (rect.h - cols * colY - rows * rowY) / 2;
    grids[at++] = colX;
    grids[at++] = colY;
    grids[at++] = rowX;
    grids[at++] = rowY;
  }
  return grids;
}

export function cellsIn(grids: Float64Array): number {
  let cells = 0;
  for (let at = 0; at < grids.length; at += GRID_LENGTH) cells += grids[at] * grids[at + 1];
  return cells;
}

export function hasRotated(grids: Float64Array): boolean {
  for (let at = 0; at < grids.length; at += GRID_LENGTH) if (grids[at + 4] !== 0 && grids[at + 5] !== 0) return true;
  return false;
}

/** Two rigs of about as many cells each, whose means follow one another as the whole rig's do. */
export function halvesOf(grids: Float64Array): [Float64Array, Float64Array] {
  let left = cellsIn(grids) / 2;
  let at = 0;
  for (; at < grids.length && left >= grids[at] * grids[at + 1]; at += GRID_LENGTH) left -= grids[at] * grids[at + 1];
  // The grid in the middle is cut between its rows, or between its columns if it has one row.
  const [count, stride] = grids[at + 1] === 1 ? [0, 4] : [1, 6];
  const lines = Math.floor(count === 0 ? left : left / grids[at]);
  if (!lines) return [grids.slice(0, at), grids.slice(at)];

  const [first, second] = [grids.slice(0, at + GRID_LENGTH), grids.slice(at)];
  first[at + count] = lines;
  second[count] -= lines;
  second[2] += lines * second[stride];
  second[3] += lines * second[stride + 1];
  return [first, second];
}
