import { outlineOf, type Lattice } from './lattice';
import type { SummedTable } from './summedTable';

/** Beyond what its length accounts for, a side can meet three more lines on each axis, and has two ends. */
const SPARE_CROSSINGS = 8;

/**
 * The sides of a rotated fixture's cells, each as a weighted list of the table's corners. Those between rows come first,
 * then those between columns, both in reading order.
 */
export class Trace {
  sides = 0;
  corners = new Int32Array(0);
  weights = new Float64Array(0);
  /** Where each side's list ends. */
  ends = new Int32Array(0);

  private lattice: Lattice | null = null;
  private moves = 0;
  private step = 0;

  /** Walks the sides again, if they have moved on the table. */
  follow(table: SummedTable, lattice: Lattice, step: number): void {
    if (lattice === this.lattice && table.moves === this.moves && step === this.step) return;
    this.lattice = lattice;
    this.moves = table.moves;
    this.step = step;

    const { cols, rows } = lattice;
    this.sides = 2 * cols * rows + cols + rows;
    if (this.ends.length < this.sides) this.ends = new Int32Array(this.sides);
    const room = 2 * (Math.ceil(outlineOf(lattice) / step) + SPARE_CROSSINGS * this.sides);
    if (this.corners.length < room) {
      this.corners = new Int32Array(room);
      this.weights = new Float64Array(room);
    }
    walkSides(this, table, lattice, step, true);
    walkSides(this, table, lattice, step, false);
  }
}

/**
 * The next line past `place`. Lines lie at every `step` and on both sides of the `first` and `last` pixels, which go on
 * for ever: the outermost two are never crossed.
 */
function lineBeyond(place: number, forwards: boolean, first: number, last: number, step: number): number {
  const whole = ((place / step) | 0) * step;
  if (forwards) {
    if (place >= last) return last + 1;
    return place < first + 1 ? first + 1 : whole + step < last ? whole + step : last;
  }
  if (place <= first + 1) return first;
  const line = whole < place ? whole : whole - step;
  return place > last ? last : line > first ? line : first + 1;
}

/** Takes each side from block to block between the lines, and lists two corners whenever it leaves them behind. */
function walkSides(trace: Trace, table: SummedTable, lattice: Lattice, step: number, betweenRows: boolean): void {
  const { corners, weights, ends } = trace;
  const { stride, lastColumn, firstRow, lastRow } = table;
  const { cols, rows, colX, colY, rowX, rowY } = lattice;
  const sideX = betweenRows ? colX : rowX;
  const sideY = betweenRows ? colY : rowY;
  const rightwards = sideX > 0;
  const downwards = sideY > 0;
  // Pixel by pixel, the next line needs no call.
  const fine = step === 1;
  const onwardX = rightwards ? 1 : -1;
  const onwardY = downwards ? 1 : -1;
  const outermostX = rightwards ? lastColumn + 1 : 0;
  const outermostY = downwards ? lastRow + 1 : firstRow;
  let side = betweenRows ? 0 : (rows + 1) * cols;
  let count = betweenRows ? 0 : ends[side - 1];

  for (let down = 0, lastDown = betweenRows ? rows : rows - 1; down <= lastDown; down++) {
    for (let across = 0, lastAcross = betweenRows ? cols - 1 : cols; across <= lastAcross; across++) {
      const startX = lattice.x + table.offsetX + across * colX + down * rowX;
      const startY = lattice.y + table.offsetY + across * colY + down * rowY;
      let frontX = lineBeyond(startX, rightwards, 0, lastColumn, step);
      let frontY = lineBeyond(startY, downwards, firstRow, lastRow, step);
      let backX = fine ? frontX - onwardX : lineBeyond(frontX, !rightwards, 0, lastColumn, step);
      let backY = fine ? frontY - onwardY : lineBeyond(frontY, !downwards, firstRow, lastRow, step);
      // What earlier blocks gave to this one's back corner, and to the corners next to it along each axis.
      let atBack = 0;
      let alongX = 0;
      let alongY = 0;

      for (let from = 0, to = 0; from < 1; from = to) {
        const toX = frontX === outermostX ? 1 : (frontX - startX) / sideX;
        const toY = frontY === outermostY ? 1 : (frontY - startY) / sideY;
        const changesRow = toY < toX && toY < 1;
        to = changesRow ? toY : toX < 1 ? toX : 1;
        const weight = ((to - from) * sideY) / (frontY - backY);
        const ahead = (weight * (startX + (sideX * (from + to)) / 2 - backX)) / (frontX - backX);
        const behind = weight - ahead;

        corners[count] = backY * stride + backX;
        weights[count++] = atBack - behind;
        if (changesRow) {
          corners[count] = backY * stride + frontX;
          weights[count++] = alongX - ahead;
          atBack = alongY + behind;
          alongX = ahead;
          alongY = 0;
          backY = frontY;
          frontY = fine ? frontY + onwardY : lineBeyond(frontY, downwards, firstRow, lastRow, step);
        } else {
          corners[count] = frontY * stride + backX;
          weights[count++] = alongY + behind;
          atBack = alongX - ahead;
          alongX = 0;
          alongY = ahead;
          backX = frontX;
          frontX = fine ? frontX + onwardX : lineBeyond(frontX, rightwards, 0, lastColumn, step);
        }
      }
      corners[count] = backY * stride + backX;
      weights[count++] = atBack;
      corners[count] = frontY * stride + backX;
      weights[count++] = alongY;
      ends[side++] = count;
    }
  }
}
