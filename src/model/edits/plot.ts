// Lays fixtures out as a sheet's coordinates have them. Sizes are in the sheet's unit until they are fitted.
import { boundsOf, type Box, type Placed, type Point } from '../box';
import type { Grid } from '../cells';
import { FILL, LARGEST_CELL, spreadOut } from './layout';

/** Where a fixture's two ends lie, with y downwards. They are the same for a lamp that has only a place. */
export interface Position {
  start: Point;
  end: Point;
}

interface Plotted extends Grid, Point {
  length: number;
  angle: number;
}

const MARGIN = 0.02;
/** The share of the picture's height for the fixtures that have no position. */
const SPARE_BAND = 0.2;
const MOST_MEASURED = 48;

function plotted(grid: Grid, { start, end }: Position): Plotted {
  const [across, down] = [end.x - start.x, end.y - start.y];
  const centre = { x: start.x + across / 2, y: start.y + down / 2 };
  return { ...grid, ...centre, length: Math.hypot(across, down), angle: Math.atan2(down, across) };
}

/** The size of cell at which three fixtures in four keep clear of their neighbours. Infinite if all are in one place. */
function clearCell(all: Plotted[]): number {
  const step = Math.ceil(all.length / MOST_MEASURED);
  const between = (a: Plotted, b: Plotted) =>
    2 * Math.max(Math.abs(a.x - b.x) / (a.pixelCols + b.pixelCols), Math.abs(a.y - b.y) / (a.pixelRows + b.pixelRows));
  const cells = all
    .filter((_, at) => at % step === 0)
    .map((one) => all.reduce((least, other) => Math.min(least, between(one, other) || Infinity), Infinity));
  return cells.sort((a, b) => a - b)[cells.length >> 2] * FILL;
}

/** Fits the plot into the picture in its own proportions. Fixtures without a position go in a band below it. */
export function layOutByPosition(grids: Grid[], positions: (Position | undefined)[], aspect: number): Placed[] {
  const upright = (rect: Placed['rect']) => ({ rect, rotation: 0 });
  const all = positions.flatMap((position, at) => (position ? plotted(grids[at], position) : []));
  const cell = clearCell(all);
  if (!Number.isFinite(cell)) return spreadOut(grids, aspect).map(upright);

  const boxes = all.map(({ x, y, length, angle, pixelCols, pixelRows }): Box => {
    const thickness = length ? Math.min(cell, length / Math.max(pixelCols, 8)) : cell;
    const size = { halfWidth: (length || cell * pixelCols) / 2, halfHeight: (thickness * pixelRows) / 2 };
    return { x, y, ...size, cos: Math.cos(angle), sin: Math.sin(angle) };
  });
  const spare = grids.filter((_, at) => !positions[at]);
  const height = spare.length > 0 ? 1 - SPARE_BAND : 1;
  const bounds = boundsOf(boxes);
  const scale = Math.min((aspect / 2 - MARGIN) / bounds.halfWidth, (height / 2 - MARGIN) / bounds.halfHeight);

  const fitted = boxes.map((box, at): Placed => {
    const size = 2 * (all[at].length ? scale : Math.min(scale, LARGEST_CELL / cell));
    const [w, h] = [Math.min(1, (box.halfWidth * size) / aspect), Math.min(1, box.halfHeight * size)];
    const [x, y] = [0.5 + ((box.x - bounds.x) * scale) / aspect, height / 2 + (box.y - bounds.y) * scale];
    return { rect: { x: x - w / 2, y: y - h / 2, w, h }, rotation: (all[at].angle * 180) / Math.PI || 0 };
  });
  const below = (spare.length > 0 ? spreadOut(spare, aspect / SPARE_BAND) : []).map((rect) =>
    upright({ ...rect, y: height + rect.y * SPARE_BAND, h: rect.h * SPARE_BAND }),
  );
  let [nextFitted, nextBelow] = [0, 0];
  return positions.map((position) => (position ? fitted[nextFitted++] : below[nextBelow++]));
}
