import { clamp } from '../../../colour/maths';
import { cellCount, type Grid } from '../../../model/cells';
import type { Size } from '../../../show/media/sizes';
import { SIZES } from '../../../theme/tokens';

export interface Spot {
  col: number;
  row: number;
}

/** The cells as they are laid out for painting, in reading order. The last row may be short. */
export interface Sheet {
  cells: number;
  cols: number;
  rows: number;
}

/** The part of a sheet that the pad shows. */
export interface Area extends Spot {
  cols: number;
  rows: number;
}

/** A grid keeps its shape. A single row or column wraps like text, so that a long strip fills the pad. */
export function sheetOf(grid: Grid, pad: Size, pitch: number): Sheet {
  const cells = cellCount(grid);
  const isLine = grid.pixelCols === 1 || grid.pixelRows === 1;
  const cols = isLine ? clamp(Math.floor(pad.width / pitch), 1, cells) : grid.pixelCols;
  return { cells, cols, rows: Math.ceil(cells / cols) };
}

export const spotOf = ({ cols }: Sheet, cell: number): Spot => ({ col: cell % cols, row: Math.floor(cell / cols) });

export function nearestCell({ cells, cols, rows }: Sheet, { col, row }: Spot): number {
  return Math.min(cells - 1, clamp(row, 0, rows - 1) * cols + clamp(col, 0, cols - 1));
}

/** As many cells about `centre` as fit the pad at this pitch. */
export function areaOf(sheet: Sheet, pad: Size, pitch: number, centre: number): Area {
  const cols = clamp(Math.floor(pad.width / pitch), 1, sheet.cols);
  const rows = clamp(Math.floor(pad.height / pitch), 1, sheet.rows);
  const { col, row } = spotOf(sheet, centre);
  return {
    col: clamp(col - Math.floor(cols / 2), 0, sheet.cols - cols),
    row: clamp(row - Math.floor(rows / 2), 0, sheet.rows - rows),
    cols,
    rows,
  };
}

export const isWhole = (sheet: Sheet, area: Area): boolean => area.cols === sheet.cols && area.rows === sheet.rows;

export const holds = (area: Area, { col, row }: Spot): boolean =>
  col >= area.col && col < area.col + area.cols && row >= area.row && row < area.row + area.rows;

/** The zoom steps, in points to a cell: from a thumb's size down to the first at which every cell shows. */
export function pitchesOf(grid: Grid, pad: Size): number[] {
  const pitches = [];
  for (let pitch = SIZES.target; pitch > 2; pitch /= 2) {
    const sheet = sheetOf(grid, pad, pitch);
    pitches.push(pitch);
    if (isWhole(sheet, areaOf(sheet, pad, pitch, 0))) break;
  }
  return pitches;
}

/** The shown cells on a straight stroke, so that a quick finger skips none. */
export function cellsAlong(sheet: Sheet, area: Area, from: Spot, to: Spot): number[] {
  const steps = Math.max(Math.abs(to.col - from.col), Math.abs(to.row - from.row), 1);
  const between = (side: keyof Spot, step: number) => Math.round(from[side] + ((to[side] - from[side]) * step) / steps);
  return Array.from({ length: steps + 1 }, (_, step) => ({ col: between('col', step), row: between('row', step) }))
    .filter((spot) => holds(area, spot))
    .map(({ col, row }) => row * sheet.cols + col)
    .filter((cell) => cell < sheet.cells);
}

/** The same list where nothing changes. */
export function painted(dimmers: number[], { cells }: Sheet, touched: number[], level: number): number[] {
  if (touched.every((cell) => (dimmers[cell] ?? 1) === level)) return dimmers;
  const next = Array.from({ length: cells }, (_, cell) => dimmers[cell] ?? 1);
  for (const cell of touched) next[cell] = level;
  return next;
}

/** An area's dimmers in reading order, with null past the last cell. */
export function levelsIn(dimmers: number[], sheet: Sheet, area: Area): (number | null)[] {
  return Array.from({ length: area.cols * area.rows }, (_, at) => {
    const cell = (area.row + Math.floor(at / area.cols)) * sheet.cols + area.col + (at % area.cols);
    return cell < sheet.cells ? (dimmers[cell] ?? 1) : null;
  });
}
