// One pass down the picture keeps two rows of a summed-area table. An upright cell is the table at its four corners. A
// rotated one is a stack of spans, each a row's running sum at its right end less that at its left, so the sums along
// its four sides give its total (Green's theorem). modules/video/cpp/Sampler.cpp is this loop's twin for phones.
import type { Grade } from '../colour/colour';
import { Band } from './band';
import type { PixelFrame } from './frame';
import { GRADE_AT, GradeTable } from './gradeTable';
import { GRID_LENGTH } from './grids';
import { Outline, SIDE, STRIPE_ROWS, TILES_ACROSS } from './outline';
import { readPixels } from './pixelReader';

/** Columns are read in fours, so the band has this many to spare at each end. */
const MARGIN = 4;
const { x0: X0, y0: Y0, x1: X1, y1: Y1, step: STEP, sign: SIGN, length: SIDE_LENGTH } = SIDE;

/** Takes each cell's mean from a frame. It keeps its working memory, and allocates only when the job changes size. */
export class Sampler {
  private readonly outline = new Outline();
  private readonly band = new Band();
  private readonly table = new GradeTable();
  /** Red, green and blue for each side. */
  private sums = new Float64Array(0);
  /** The rotated sides that reach into the band. */
  private open = new Int32Array(0);
  private openCount = 0;

  /**
   * Fills `means` with red, green and blue (0–1) for each cell: fixture after fixture, each in reading order.
   * `grids` comes from `gridsOf`.
   */
  sample(frame: PixelFrame, grids: Float64Array, grade: Grade, means: Float32Array | Float64Array): void {
    const { outline, band } = this;
    const { width, height } = frame;
    const table = this.table.update(grade);
    outline.trace(grids, width, height, table[GRADE_AT.left], table[GRADE_AT.top]);
    band.clear(width + 2 + 2 * MARGIN);
    this.clear(outline.nextSide.length);

    const { cuts, tiles, steps, firstRow, lastRow } = outline;
    for (let top = firstRow, bottom = top; top <= lastRow; top = bottom) {
      const stripe = (top / STRIPE_ROWS) | 0;
      const limit = Math.min(top + steps[stripe], (stripe + 1) * STRIPE_ROWS);
      do bottom++;
      while (bottom < limit && cuts[bottom] === 0);
      band.moveTo(top, bottom);
      this.readTiles(frame, grade, tiles[stripe]);
      this.openSides();
      this.followOpenSides();
    }
    this.joinSides(grids, width * height, means);
  }

  private clear(sides: number): void {
    if (this.open.length < sides) {
      this.open = new Int32Array(sides);
      this.sums = new Float64Array(3 * sides);
    }
    this.sums.fill(0);
    this.openCount = 0;
  }

  private readTiles(frame: PixelFrame, grade: Grade, tiles: number): void {
    const { band } = this;
    const { width } = frame;
    const { tileWidth, leftColumn, lastColumn } = this.outline;
    for (let tile = 0; tile < TILES_ACROSS; tile++) {
      if (((tiles >> tile) & 1) === 0) continue;
      let from = leftColumn + tile * tileWidth;
      from -= (from % width) % MARGIN;
      while ((tiles >> tile) & 1) tile++;
      const to = leftColumn + Math.min(tile * tileWidth, lastColumn + 1);
      let at = 3 * (from - leftColumn + MARGIN);
      for (let entry = at; entry < at + 3; entry++) band.below[entry] = band.above[entry];
      // A run that passes the picture's right edge carries on from its left.
      while (from < to) {
        const x = from % width;
        const columns = Math.min((to - from + MARGIN - 1) & -MARGIN, width - x);
        readPixels(frame, grade, band, x, x + columns, at);
        from += columns;
        at += 3 * columns;
      }
    }
  }

  private openSides(): void {
    const { sides, firstSide, nextSide } = this.outline;
    for (let row = this.band.top; row < this.band.bottom; row++) {
      for (let side = firstSide[row]; side >= 0; side = nextSide[side]) {
        if (sides[SIDE_LENGTH * side + STEP] === 0) this.sumLevelSide(side);
        else this.open[this.openCount++] = side;
      }
    }
  }

  /** The table at one end of an upright cell's top or bottom, less the table at the other. */
  private sumLevelSide(side: number): void {
    const { sums } = this;
    const { sides, lastColumn } = this.outline;
    const { above, below, top, bottom } = this.band;
    // Beyond the picture these weights leave 0–1, which continues the edge pixel.
    const down = (sides[SIDE_LENGTH * side + Y0] - top) / (bottom - top);
    for (let sign = -1; sign <= 1; sign += 2) {
      const x = sides[SIDE_LENGTH * side + (sign < 0 ? X0 : X1)];
      const column = x < 0 ? 0 : x > lastColumn ? lastColumn : x | 0;
      const right = x - column;
      for (let colour = 0, at = 3 * (column + MARGIN); colour < 3; colour++, at++) {
        const upper = above[at] + right * (above[at + 3] - above[at]);
        const lower = below[at] + right * (below[at + 3] - below[at]);
        sums[3 * side + colour] += sign * (upper + down * (lower - upper));
      }
    }
  }

  /** Adds the band's running sum along the part of each rotated side that lies in it. */
  private followOpenSides(): void {
    const { sums, open, openCount } = this;
    const { sides, lastColumn, firstRow, lastRow } = this.outline;
    const { above, below, top, bottom } = this.band;
    const ceiling = top === firstRow ? -Infinity : top;
    const floor = bottom > lastRow ? Infinity : bottom;
    const perRow = 1 / (bottom - top);
    let kept = 0;
    for (let index = 0; index < openCount; index++) {
      const side = open[index];
      const record = SIDE_LENGTH * side;
      const x0 = sides[record + X0];
      const y0 = sides[record + Y0];
      const y1 = sides[record + Y1];
      const step = sides[record + STEP] | 0;
      if (y1 > floor) open[kept++] = side;
      const slope = (sides[record + X1] - x0) / (y1 - y0);
      const enterY = y0 > ceiling ? y0 : ceiling;
      const leaveY = y1 < floor ? y1 : floor;
      const left = x0 + slope * ((slope > 0 ? enterY : leaveY) - y0);
      const right = x0 + slope * ((slope > 0 ? leaveY : enterY) - y0);
      const height = sides[record + SIGN] * (leaveY - enterY) * perRow;

      let red = 0;
      let green = 0;
      let blue = 0;
      let from = left;
      do {
        const line = from < 1 ? 1 : Math.min((from | 0) + step, lastColumn);
        const to = from >= lastColumn || line > right ? right : line;
        const weight = to - from === right - left ? height : (height * (to - from)) / (right - left);
        const x = (from + to) / 2;
        const column = x < 0 ? 0 : x > lastColumn ? lastColumn : x | 0;
        const ahead = weight * (x - column);
        const behind = weight - ahead;
        const at = 3 * (column + MARGIN);
        red += behind * (below[at] - above[at]) + ahead * (below[at + 3] - above[at + 3]);
        green += behind * (below[at + 1] - above[at + 1]) + ahead * (below[at + 4] - above[at + 4]);
        blue += behind * (below[at + 2] - above[at + 2]) + ahead * (below[at + 5] - above[at + 5]);
        from = to;
      } while (from < right);
      sums[3 * side] += red;
      sums[3 * side + 1] += green;
      sums[3 * side + 2] += blue;
    }
    this.openCount = kept;
  }

  /** `white` is the sum of a whole white picture. */
  private joinSides(grids: Float64Array, white: number, means: Float32Array | Float64Array): void {
    const { sums } = this;
    for (let at = 0, top = 0, into = 0; at < grids.length; at += GRID_LENGTH) {
      const rowLength = 3 * (grids[at] | 0);
      const rows = grids[at + 1] | 0;
      const toMean = 1 / (white * (grids[at + 4] * grids[at + 7] - grids[at + 5] * grids[at + 6]));
      let left = top + (rows + 1) * rowLength;
      for (let row = 0; row < rows; row++, left += 3) {
        for (const end = top + rowLength; top < end; top++, left++) {
          const mean = (sums[top] - sums[top + rowLength] + sums[left + 3] - sums[left]) * toMean;
          // A tiny cell magnifies the sums' rounding error, and a level past full would wrap to 0.
          means[into++] = mean > 1 ? 1 : mean > 0 ? mean : 0;
        }
      }
      top = left;
    }
  }
}
