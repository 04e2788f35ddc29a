// Sizes here are in picture heights, so that a square is square whatever the picture's shape.
import type { Grid } from '../cells';
import type { Rect } from '../types';

type Size = Pick<Rect, 'w' | 'h'>;

export const LARGEST_CELL = 0.16;
const THINNEST = 0.06;
/** How much of its place in the arrangement a fixture may fill. */
export const FILL = 0.8;

const cellIn = (room: Size, { pixelCols, pixelRows }: Grid) => Math.min(room.w / pixelCols, room.h / pixelRows);

/** Square cells, unless they would make a long strip too thin to see. */
function sizeIn(room: Size, grid: Grid): Size {
  const cell = Math.min(LARGEST_CELL, cellIn(room, grid));
  return {
    w: Math.min(room.w, Math.max(THINNEST, cell * grid.pixelCols)),
    h: Math.min(room.h, Math.max(THINNEST, cell * grid.pixelRows)),
  };
}

/** The fewest rows that give `count` fixtures cells of `wanted` size, or else the largest cells. */
function arrange(count: number, grid: Grid, aspect: number, wanted: number) {
  const options = Array.from({ length: count }, (_, at) => {
    const rows = at + 1;
    const columns = Math.ceil(count / rows);
    const room = { w: (aspect / columns) * FILL, h: FILL / rows };
    return { rows, columns, room, cell: Math.min(wanted, cellIn(room, grid)) };
  });
  return options.reduce((best, option) => (option.cell > best.cell ? option : best));
}

function place(sizes: Size[], { rows, columns }: { rows: number; columns: number }, room: Size, aspect: number) {
  return sizes.map(({ w, h }, at): Rect => {
    const right = (((at % columns) - (columns - 1) / 2) * room.w) / FILL;
    const down = ((Math.floor(at / columns) - (rows - 1) / 2) * room.h) / FILL;
    return { x: 0.5 + (right - w / 2) / aspect, y: 0.5 + down - h / 2, w: w / aspect, h };
  });
}

/** Equal fixtures side by side about the picture's centre, in reading order. */
export function layOutAtCentre(grid: Grid, count: number, aspect: number): Rect[] {
  const arrangement = arrange(count, grid, aspect, LARGEST_CELL);
  const size = sizeIn(arrangement.room, grid);
  return place(Array<Size>(count).fill(size), arrangement, size, aspect);
}

/** Any fixtures, evenly over the whole picture, in reading order. */
export function spreadOut(grids: Grid[], aspect: number): Rect[] {
  const median = (side: keyof Grid) => grids.map((grid) => grid[side]).sort((a, b) => a - b)[grids.length >> 1];
  const typical = { pixelCols: median('pixelCols'), pixelRows: median('pixelRows') };
  const arrangement = arrange(grids.length, typical, aspect, Infinity);
  const sizes = grids.map((grid) => sizeIn(arrangement.room, grid));
  return place(sizes, arrangement, arrangement.room, aspect);
}
