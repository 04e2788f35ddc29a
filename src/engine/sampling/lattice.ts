import type { Fixture } from '../../model/types';

/** In pixels. A fixture squeezed to nothing still reads the picture under it, with cells large enough to sum well. */
const SMALLEST_SIDE = 1 / 64;

/** A fixture's grid on the Stage, in the analysis frame's pixels. */
export interface Lattice {
  cols: number;
  rows: number;
  /** The first cell's outer corner. */
  x: number;
  y: number;
  /** From one column to the next. */
  colX: number;
  colY: number;
  /** From one row to the next. */
  rowX: number;
  rowY: number;
  /** Turns a cell's sum of code values into its mean, 0–1. */
  toMean: number;
  /** Whether the cells' sides run along the picture's, as they do at every quarter turn. */
  upright: boolean;
}

export interface StageSize {
  width: number;
  height: number;
  /** Pixels need not be square, so this can differ from `width / height`. */
  aspect: number;
}

export function latticeOf(fixture: Fixture, { width, height, aspect }: StageSize): Lattice {
  const { rect, rotation, pixelCols: cols, pixelRows: rows } = fixture;
  const angle = (rotation * Math.PI) / 180;
  const upright = Math.abs(Math.sin(2 * angle)) < 1e-9;
  const cos = upright ? Math.round(Math.cos(angle)) : Math.cos(angle);
  const sin = upright ? Math.round(Math.sin(angle)) : Math.sin(angle);
  const pixelAspect = (aspect * height) / width;

  const cellWidth = Math.max((rect.w * width) / cols, SMALLEST_SIDE / Math.sqrt(cols));
  const cellHeight = Math.max((rect.h * height) / rows, SMALLEST_SIDE / Math.sqrt(rows));
  const colX = cellWidth * cos;
  const colY = cellWidth * sin * pixelAspect;
  const rowX = (-cellHeight * sin) / pixelAspect;
  const rowY = cellHeight * cos;
  const x = (rect.x + rect.w / 2) * width - (cols * colX + rows * rowX) / 2;
  const y = (rect.y + rect.h / 2) * height - (cols * colY + rows * rowY) / 2;
  return { cols, rows, x, y, colX, colY, rowX, rowY, toMean: 1 / (255 * cellWidth * cellHeight), upright };
}

/** The number of pixels that a lattice's lines cross. */
export function outlineOf({ cols, rows, colX, colY, rowX, rowY }: Lattice): number {
  return (rows + 1) * cols * (Math.abs(colX) + Math.abs(colY)) + (cols + 1) * rows * (Math.abs(rowX) + Math.abs(rowY));
}
