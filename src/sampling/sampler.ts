// One pass down the picture, a band of rows at a time. A cell is a stack of spans, each the band's running sum at its
// right end less that at its left, so the sums along its four sides give its total (Green's theorem). An upright cell
// needs only the summed bands at its four corners. modules/video/cpp/Sampler.cpp is this loop's twin for phones.
import type { Grade } from '../colour/colour';
import { luminanceOf } from '../colour/grade';
import * as band from './band';
import { isSameFormat, isYuv, type FrameFormat, type PixelFrame } from './frame';
import { GeneralReader } from './generalReader';
import { GRADE_AT } from './gradeTable';
import { cellsIn, GRID_LENGTH } from './grids';
import { Outline, SIDE, STRIPE_ROWS, TILES_ACROSS } from './outline';
import type { PixelReader } from './pixelReader';
import { VideoReader } from './videoReader';

const { SUMS, chainStops, clearStop, markStops, runSums } = band;
const { x0: X0, y0: Y0, x1: X1, y1: Y1, step: STEP, sign: SIGN, length: SIDE_LENGTH } = SIDE;

const columnAt = (x: number, last: number) => (x < 0 ? 0 : x > last ? last : x | 0);

function readerFor({ width, height, planar }: FrameFormat): PixelReader {
  const format = { width, height, planar };
  return isYuv(planar) && VideoReader.reads(planar) ? new VideoReader(format, planar) : new GeneralReader(format);
}

function desaturate(means: Float32Array | Float64Array, cells: number, saturation: number): void {
  for (let at = 0; at < 3 * cells; at += 3) {
    const grey = luminanceOf(means[at], means[at + 1], means[at + 2]);
    for (let colour = at; colour < at + 3; colour++) means[colour] = grey + saturation * (means[colour] - grey);
  }
}

/** Takes each cell's mean from a frame. It keeps its working memory, and allocates only when the job changes size. */
export class Sampler {
  private readonly outline = new Outline();
  private reader: PixelReader | null = null;
  /** The band's rows. */
  private top = 0;
  private bottom = 0;
  /** The running sums of all the bands above, at the upright cells' stops: one row of a summed-area table. */
  private above = new Float64Array(0);
  /** Red, green and blue for each side. */
  private sums = new Float64Array(0);
  /** The rotated sides that reach into the band. */
  private open = new Int32Array(0);
  private openCount = 0;
  /** For each of those, its part in the band: the left and right ends, and the height as a signed share of the band's. */
  private parts = new Float64Array(0);
  private stops = new Int32Array(0);

  /**
   * Fills `means` with red, green and blue (0–1) for each cell: fixture after fixture, each in reading order.
   * `grids` comes from `gridsOf`, and is not changed afterwards.
   */
  sample(frame: PixelFrame, grids: Float64Array, grade: Grade, means: Float32Array | Float64Array): void {
    const { outline } = this;
    const { width, height } = frame;
    if (!this.reader || !isSameFormat(this.reader.format, frame)) this.reader = readerFor(frame);
    const { reader } = this;
    reader.load(frame.pixels, grade);
    const table = reader.table.values;
    outline.trace(grids, width, height, table[GRADE_AT.left], table[GRADE_AT.top]);
    this.clear(outline.nextSide.length, width + 1);

    const { cuts, tiles, steps, firstRow, lastRow } = outline;
    for (let top = firstRow, bottom = top; top <= lastRow; top = bottom) {
      const stripe = (top / STRIPE_ROWS) | 0;
      const limit = Math.min(top + steps[stripe], (stripe + 1) * STRIPE_ROWS);
      do bottom++;
      while (bottom < limit && cuts[bottom] === 0);
      if (tiles[stripe] === 0) continue;
      this.top = top;
      this.bottom = bottom;
      this.openRotatedSides();
      this.placeStops(stripe);
      this.readBand(reader, tiles[stripe]);
      this.sumLevelSides();
      this.sumRotatedSides();
      this.addBandToAbove(stripe);
    }
    this.joinSides(grids, width * height, reader.full, means);
    if (grade.saturation < 1) desaturate(means, cellsIn(grids), grade.saturation);
  }

  private clear(sides: number, columns: number): void {
    if (this.open.length < sides) {
      this.open = new Int32Array(sides);
      this.parts = new Float64Array(3 * sides);
      this.sums = new Float64Array(3 * sides);
    }
    if (this.above.length < 3 * (columns + 1)) {
      this.above = new Float64Array(3 * (columns + 1));
      this.stops = new Int32Array(this.outline.stopWords);
    }
    this.above.fill(0);
    this.sums.fill(0);
    this.openCount = 0;
  }

  /** Drops the sides that ended above the band, and takes up those that start in it. */
  private openRotatedSides(): void {
    const { open, top, bottom } = this;
    const { sides, firstSide, nextSide } = this.outline;
    let count = 0;
    for (let index = 0; index < this.openCount; index++) {
      if (sides[SIDE_LENGTH * open[index] + Y1] > top) open[count++] = open[index];
    }
    for (let row = top; row < bottom; row++) {
      for (let side = firstSide[row]; side >= 0; side = nextSide[side]) {
        if (sides[SIDE_LENGTH * side + STEP] > 0) open[count++] = side;
      }
    }
    this.openCount = count;
  }

  /** Adds the stops around each rotated side's part to those of the stripe's upright cells. */
  private placeStops(stripe: number): void {
    const { outline, open, openCount, parts, stops, top, bottom } = this;
    const { sides, stopWords, lastColumn } = outline;
    // So many sides would mark nearly every column, each several times over.
    const isCrowded = openCount > lastColumn / 3;
    for (let word = 0; word < stopWords; word++)
      stops[word] = isCrowded ? -1 : outline.stops[stripe * stopWords + word];
    const ceiling = top === outline.firstRow ? -Infinity : top;
    const floor = bottom > outline.lastRow ? Infinity : bottom;
    const perRow = 1 / (bottom - top);
    for (let index = 0; index < openCount; index++) {
      const at = SIDE_LENGTH * open[index];
      const x0 = sides[at + X0];
      const y0 = sides[at + Y0];
      const y1 = sides[at + Y1];
      const slope = (sides[at + X1] - x0) / (y1 - y0);
      const enterY = y0 > ceiling ? y0 : ceiling;
      const leaveY = y1 < floor ? y1 : floor;
      const left = (parts[3 * index] = x0 + slope * ((slope > 0 ? enterY : leaveY) - y0));
      const right = (parts[3 * index + 1] = x0 + slope * ((slope > 0 ? leaveY : enterY) - y0));
      parts[3 * index + 2] = sides[at + SIGN] * (leaveY - enterY) * perRow;
      if (!isCrowded) markStops(stops, columnAt(left, lastColumn), columnAt(right, lastColumn) + 1);
    }
  }

  private readBand(reader: PixelReader, tiles: number): void {
    const { width } = reader.format;
    const { tileWidth, leftColumn, lastColumn } = this.outline;
    for (let tile = 0; tile < TILES_ACROSS; tile++) {
      if (((tiles >> tile) & 1) === 0) continue;
      let from = tile * tileWidth;
      while ((tiles >> tile) & 1) tile++;
      const end = Math.min(tile * tileWidth, lastColumn + 1);
      clearStop(from);
      // Tiles that pass the picture's right edge carry on from its left.
      while (from < end) {
        const x = (leftColumn + from) % width;
        const to = Math.min(from + width - x, end);
        chainStops(this.stops, from, to);
        reader.add(this.top, this.bottom, from, to, x - from);
        runSums(from, to);
        from = to;
      }
    }
  }

  private addBandToAbove(stripe: number): void {
    const { above } = this;
    const { stops, stopWords } = this.outline;
    for (let word = 0; word < stopWords; word++) {
      for (let bits = stops[stripe * stopWords + word]; bits !== 0; bits &= bits - 1) {
        const at = 3 * (32 * word + 31 - Math.clz32(bits & ~(bits - 1)));
        above[at] += SUMS[at];
        above[at + 1] += SUMS[at + 1];
        above[at + 2] += SUMS[at + 2];
      }
    }
  }

  private sumLevelSides(): void {
    const { sides, firstSide, nextSide } = this.outline;
    for (let row = this.top; row < this.bottom; row++) {
      for (let side = firstSide[row]; side >= 0; side = nextSide[side]) {
        if (sides[SIDE_LENGTH * side + STEP] === 0) this.sumLevelSide(side);
      }
    }
  }

  /** The table at one end of an upright cell's top or bottom, less the table at the other. */
  private sumLevelSide(side: number): void {
    const { sums, above, top, bottom } = this;
    const { sides, lastColumn } = this.outline;
    // Beyond the picture these weights leave 0–1, which continues the edge pixel.
    const down = (sides[SIDE_LENGTH * side + Y0] - top) / (bottom - top);
    for (let sign = -1; sign <= 1; sign += 2) {
      const x = sides[SIDE_LENGTH * side + (sign < 0 ? X0 : X1)];
      const column = columnAt(x, lastColumn);
      const right = x - column;
      for (let colour = 0, at = 3 * column; colour < 3; colour++, at++) {
        const upper = above[at] + right * (above[at + 3] - above[at]);
        const within = SUMS[at] + right * (SUMS[at + 3] - SUMS[at]);
        sums[3 * side + colour] += sign * (upper + down * within);
      }
    }
  }

  /** Adds the band's running sum along the part of each rotated side that lies in it. */
  private sumRotatedSides(): void {
    const { sums, open, openCount, parts } = this;
    const { sides } = this.outline;
    const lastColumn = this.outline.lastColumn | 0;
    const running = SUMS;
    for (let index = 0; index < openCount; index++) {
      const side = open[index];
      const step = sides[SIDE_LENGTH * side + STEP] | 0;
      const left = parts[3 * index];
      const right = parts[3 * index + 1];
      const height = parts[3 * index + 2];
      let red = 0;
      let green = 0;
      let blue = 0;
      let from = left;
      const perColumn = height / (right - left);
      do {
        const line = from < 1 ? 1 : Math.min((from | 0) + step, lastColumn);
        const to = from >= lastColumn || line > right ? right : line;
        const weight = left === right ? height : perColumn * (to - from);
        const x = (from + to) / 2;
        const column = columnAt(x, lastColumn);
        const ahead = weight * (x - column);
        const behind = weight - ahead;
        const at = 3 * column;
        red += behind * running[at] + ahead * running[at + 3];
        green += behind * running[at + 1] + ahead * running[at + 4];
        blue += behind * running[at + 2] + ahead * running[at + 5];
        from = to;
      } while (from < right);
      sums[3 * side] += red;
      sums[3 * side + 1] += green;
      sums[3 * side + 2] += blue;
    }
  }

  private joinSides(grids: Float64Array, pixels: number, full: number, means: Float32Array | Float64Array): void {
    const { sums } = this;
    for (let at = 0, top = 0, into = 0; at < grids.length; at += GRID_LENGTH) {
      const rowLength = 3 * (grids[at] | 0);
      const rows = grids[at + 1] | 0;
      const toMean = 1 / (pixels * full * (grids[at + 4] * grids[at + 7] - grids[at + 5] * grids[at + 6]));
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
