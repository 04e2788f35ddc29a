import { markStops } from './band';
import { cellsIn, GRID_LENGTH } from './grids';

/** The picture is read in tiles: a stripe of rows, by one of this many runs of columns. */
export const TILES_ACROSS = 30;
export const STRIPE_ROWS = 32;

/** A large rotated cell is followed in steps of this share of its shorter side, which errs by under a code value. */
const STEPS_PER_SIDE = 128;

/** The numbers of one side. It runs down from (x0, y0) to (x1, y1), and `sign` is −1 where that reversed it. */
export const SIDE = { x0: 0, y0: 1, x1: 2, y1: 3, step: 4, sign: 5, length: 6 } as const;

/** Rounding must leave no sliver of another pixel: it would need a stop of its own, or go on beyond the Stage's edge. */
const snap = (pixels: number) => (Math.abs(pixels - Math.round(pixels)) < 1e-9 ? Math.round(pixels) : pixels);

/**
 * The cells' sides on one frame, in pixels, listed by the row where each starts. Columns count from `leftColumn` and
 * wrap, so that a pan never cuts a cell in two. The first and last columns and rows go on for ever.
 */
export class Outline {
  leftColumn = 0;
  lastColumn = 0;
  firstRow = 0;
  lastRow = 0;
  tileWidth = 0;

  /** For each grid, the sides between rows and then those between columns, both in reading order. */
  sides = new Float64Array(0);
  /** A row's first side, and each side's next. −1 ends the list. */
  firstSide = new Int32Array(0);
  nextSide = new Int32Array(0);
  /** 1 for a row that may not be summed together with the one above. */
  cuts = new Uint8Array(0);
  /** For each stripe, a bit for each tile that a cell touches. */
  tiles = new Int32Array(0);
  /** For each stripe, the most rows that its rotated cells allow to be summed together. */
  steps = new Int32Array(0);

  /** For each stripe, `stopWords` words with a bit for each column edge next to an upright cell's side. */
  stops = new Int32Array(0);
  stopWords = 0;

  private count = 0;
  /** The Stage's corner and size, and then the grid in hand, in pixels. */
  private readonly stage = { x: 0.5, y: 0.5, width: 0, height: 0 };
  private readonly grid = { cols: 0, rows: 0, x: 0.5, y: 0.5, colX: 0.5, colY: 0.5, rowX: 0.5, rowY: 0.5 };
  private readonly traced = { grids: null as Float64Array | null, left: NaN, top: NaN };

  /** `left` and `top` place the Stage in the picture, as shares of its size. A rig that stands still is traced once. */
  trace(grids: Float64Array, width: number, height: number, left: number, top: number): void {
    const { stage, traced } = this;
    const isStill = grids === traced.grids && left === traced.left && top === traced.top;
    if (isStill && width === stage.width && height === stage.height) return;
    traced.grids = grids;
    traced.left = left;
    traced.top = top;
    const stageLeft = snap(left * width);
    this.leftColumn = (stageLeft % width) | 0;
    stage.x = stageLeft % 1;
    stage.y = snap(top * height);
    stage.width = width;
    stage.height = height;
    this.lastColumn = (Math.ceil(stage.x) + width - 1) | 0;
    this.firstRow = Math.max(Math.floor(stage.y), 0) | 0;
    this.lastRow = (Math.min(Math.ceil(stage.y), 0) + height - 1) | 0;
    this.tileWidth = Math.ceil((width + 1) / TILES_ACROSS) | 0;
    // A single cell has the most sides for its number.
    this.clear(4 * cellsIn(grids), width, height);
    for (let at = 0; at < grids.length; at += GRID_LENGTH) this.addGrid(grids, at);
  }

  private clear(sides: number, width: number, height: number): void {
    if (this.nextSide.length < sides) {
      this.sides = new Float64Array(SIDE.length * sides);
      this.nextSide = new Int32Array(sides);
    }
    if (this.firstSide.length < height) {
      this.firstSide = new Int32Array(height);
      this.cuts = new Uint8Array(height + 1);
      this.tiles = new Int32Array(Math.ceil(height / STRIPE_ROWS));
      this.steps = new Int32Array(this.tiles.length);
    }
    this.stopWords = ((width + 1) >> 5) + 1;
    const words = this.stopWords * this.tiles.length;
    if (this.stops.length < words) this.stops = new Int32Array(words);
    this.count = 0;
    this.stops.fill(0);
    this.firstSide.fill(-1);
    this.tiles.fill(0);
    this.steps.fill(STRIPE_ROWS);
    this.cuts.fill(0);
    this.cuts[this.firstRow + 1] = this.cuts[this.lastRow] = this.cuts[this.lastRow + 1] = 1;
  }

  private addGrid(grids: Float64Array, at: number): void {
    const { grid, stage } = this;
    const cols = (grid.cols = grids[at] | 0);
    const rows = (grid.rows = grids[at + 1] | 0);
    grid.x = grids[at + 2] * stage.width + stage.x;
    grid.y = grids[at + 3] * stage.height + stage.y;
    const colX = (grid.colX = grids[at + 4] * stage.width);
    const colY = (grid.colY = grids[at + 5] * stage.height);
    const rowX = (grid.rowX = grids[at + 6] * stage.width);
    const rowY = (grid.rowY = grids[at + 7] * stage.height);

    const upright = colX === 0 || colY === 0;
    const longSide = Math.sqrt(Math.max(colX * colX + colY * colY, rowX * rowX + rowY * rowY));
    const step = upright ? 0 : (Math.abs(colX * rowY - colY * rowX) / longSide / STEPS_PER_SIDE) | 0 || 1;
    for (let row = 0; row <= rows; row++) {
      for (let col = 0; col < cols; col++) this.addSide(col, row, col + 1, row, step);
    }
    for (let row = 0; row < rows; row++) {
      for (let col = 0; col <= cols; col++) this.addSide(col, row, col, row + 1, step);
    }
    if (upright) return this.cover(0, 0, cols, rows, step);
    for (let row = 0; row < rows; row++) {
      for (let col = 0; col < cols; col++) this.cover(col, row, 1, 1, step);
    }
  }

  /** A `step` of 0 marks the side of an upright cell, which needs only its top and bottom. */
  private addSide(fromCol: number, fromRow: number, toCol: number, toRow: number, step: number): void {
    const { sides, cuts, firstRow, lastRow } = this;
    const { x, y, colX, colY, rowX, rowY } = this.grid;
    const side = this.count++;
    const fromY = y + fromCol * colY + fromRow * rowY;
    const toY = y + toCol * colY + toRow * rowY;
    if ((step === 0) !== (fromY === toY)) return;

    const fromX = snap(x + fromCol * colX + fromRow * rowX);
    const toX = snap(x + toCol * colX + toRow * rowX);
    const down = fromY < toY;
    const top = down ? fromY : toY;
    const at = SIDE.length * side;
    sides[at + SIDE.x0] = down ? fromX : toX;
    sides[at + SIDE.y0] = top;
    sides[at + SIDE.x1] = down ? toX : fromX;
    sides[at + SIDE.y1] = down ? toY : fromY;
    sides[at + SIDE.step] = step;
    sides[at + SIDE.sign] = down ? 1 : -1;

    const row = top < firstRow ? firstRow : top > lastRow ? lastRow : top | 0;
    this.nextSide[side] = this.firstSide[row];
    this.firstSide[row] = side;
    if (step > 0) return;
    // A side that lies between two rows, but for rounding, needs only the cut between them.
    if (top - row < 1 - 1e-9) cuts[row] = 1;
    if (top - row > 1e-9) cuts[row + 1] = 1;
  }

  /** Marks the tiles under a block of the grid's cells, and an upright block's stops. */
  private cover(col: number, row: number, cols: number, rows: number, step: number): void {
    const { tiles, steps, tileWidth, lastColumn, firstRow, lastRow } = this;
    const { x, y, colX, colY, rowX, rowY } = this.grid;
    const centreX = x + (col + cols / 2) * colX + (row + rows / 2) * rowX;
    const centreY = y + (col + cols / 2) * colY + (row + rows / 2) * rowY;
    const reachX = (Math.abs(cols * colX) + Math.abs(rows * rowX)) / 2 + 1e-6;
    const reachY = (Math.abs(cols * colY) + Math.abs(rows * rowY)) / 2 + 1e-6;
    const left = (Math.min(Math.max(centreX - reachX, 0), lastColumn) / tileWidth) | 0;
    const right = (Math.min(Math.max(centreX + reachX, 0), lastColumn) / tileWidth) | 0;
    const top = (Math.min(Math.max(centreY - reachY, firstRow), lastRow) / STRIPE_ROWS) | 0;
    const bottom = (Math.min(Math.max(centreY + reachY, firstRow), lastRow) / STRIPE_ROWS) | 0;
    for (let stripe = top; stripe <= bottom; stripe++) {
      tiles[stripe] |= (2 << right) - (1 << left);
      if (step > 0 && step < steps[stripe]) steps[stripe] = step;
    }
    if (step > 0) return;
    // One of colX and rowX is 0, according to the quarter turn.
    for (let line = 0, lines = colX === 0 ? rows : cols; line <= lines; line++) {
      const side = snap(x + line * (colX + rowX));
      const column = Math.min(Math.max(side, 0), lastColumn) | 0;
      for (let stripe = top; stripe <= bottom; stripe++) {
        const stop = 32 * stripe * this.stopWords + column;
        markStops(this.stops, stop, side === column ? stop : stop + 1);
      }
    }
  }
}
