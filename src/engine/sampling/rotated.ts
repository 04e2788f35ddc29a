// A rotated cell is a stack of row spans, each the row's running sum at its right end less that at its left. So the
// sums along a cell's four sides give its total (Green's theorem), and each side is walked once for both its cells.
import type { Lattice } from './lattice';
import type { Planes } from './planes';
import type { SummedTable } from './summedTable';

/** How many pixels of cell outline are walked for one picture before large cells take longer steps. */
const OUTLINE_BUDGET = 16_000;
const FEWEST_STEPS_PER_SIDE = 6;

/** The number of pixels that a lattice's lines cross. */
export function outlineOf({ cols, rows, colX, colY, rowX, rowY }: Lattice): number {
  return (rows + 1) * cols * (Math.abs(colX) + Math.abs(colY)) + (cols + 1) * rows * (Math.abs(rowX) + Math.abs(rowY));
}

/** `rigOutline` is the sum of `outlineOf` over every fixture. Within the budget, each mean is exact. */
export function sampleRotated(table: SummedTable, lattice: Lattice, rigOutline: number, means: Planes): void {
  const { red, green, blue } = means;
  const { cols, rows, colX, colY, rowX, rowY, toMean } = lattice;
  let step = 1;
  if (rigOutline > OUTLINE_BUDGET) {
    const shortSide = Math.sqrt(Math.min(colX * colX + colY * colY, rowX * rowX + rowY * rowY));
    step = Math.min(rigOutline / OUTLINE_BUDGET + 1, shortSide / FEWEST_STEPS_PER_SIDE) | 0 || 1;
  }

  const cells = cols * rows;
  for (let cell = 0; cell < cells; cell++) red[cell] = green[cell] = blue[cell] = 0;
  addSides(table, lattice, true, step, means);
  addSides(table, lattice, false, step, means);
  for (let cell = 0; cell < cells; cell++) {
    const r = red[cell] * toMean;
    const g = green[cell] * toMean;
    const b = blue[cell] * toMean;
    red[cell] = r > 1 ? 1 : r > 0 ? r : 0;
    green[cell] = g > 1 ? 1 : g > 0 ? g : 0;
    blue[cell] = b > 1 ? 1 : b > 0 ? b : 0;
  }
}

/** Walks the sides between rows, or those between columns, and credits each to the cells on either hand. */
function addSides(table: SummedTable, lattice: Lattice, betweenRows: boolean, step: number, totals: Planes): void {
  const { width, firstColumn, lastColumn, firstRow, lastRow } = table;
  const { red, green, blue } = table.sums;
  const { red: redTotals, green: greenTotals, blue: blueTotals } = totals;
  const { cols, rows, colX, colY, rowX, rowY } = lattice;
  const stride = width + 1;
  const sideX = betweenRows ? colX : rowX;
  const sideY = betweenRows ? colY : rowY;
  const rise = betweenRows ? sideY : -sideY;
  // The share of a side that lies between one grid line and the next.
  const perColumn = step / (sideX < 0 ? -sideX : sideX);
  const perRow = step / (sideY < 0 ? -sideY : sideY);

  for (let down = 0, lastDown = betweenRows ? rows : rows - 1; down <= lastDown; down++) {
    for (let across = 0, lastAcross = betweenRows ? cols - 1 : cols; across <= lastAcross; across++) {
      const startX = lattice.x + table.offsetX + across * colX + down * rowX;
      const startY = lattice.y + table.offsetY + across * colY + down * rowY;
      const pastColumn = startX / step - ((startX / step) | 0) + (startX < 0 ? 1 : 0);
      const pastRow = startY / step - ((startY / step) | 0) + (startY < 0 ? 1 : 0);
      let nextColumn = (sideX > 0 ? 1 - pastColumn : pastColumn) * perColumn;
      let nextRow = (sideY > 0 ? 1 - pastRow : pastRow) * perRow;
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;

      for (let from = 0, to = 0; from < 1; from = to) {
        if (nextColumn < nextRow) {
          to = nextColumn;
          nextColumn += perColumn;
        } else {
          to = nextRow;
          nextRow += perRow;
        }
        if (to > 1) to = 1;
        const middle = (from + to) / 2;
        const x = startX + sideX * middle;
        const y = startY + sideY * middle;
        const column = x < firstColumn ? firstColumn : x > lastColumn ? lastColumn : x | 0;
        let top = y < firstRow ? firstRow : y > lastRow ? lastRow : y | 0;
        let depth = 1;
        if (step > 1 && y > firstRow && y < lastRow + 1) {
          const line = top - (top % step);
          top = line < firstRow ? firstRow : line;
          depth = (line + step > lastRow ? lastRow + 1 : line + step) - top;
        }

        const weight = ((to - from) * rise) / depth;
        const right = weight * (x - column);
        const left = weight - right;
        let nw = top * stride + column;
        const drop = depth * stride;
        if (column >= width) {
          const end = top * stride + width;
          redSum += (red[end + drop] - red[end]) * weight;
          greenSum += (green[end + drop] - green[end]) * weight;
          blueSum += (blue[end + drop] - blue[end]) * weight;
          nw -= width;
        }
        const ne = nw + 1;
        const sw = nw + drop;
        const se = sw + 1;
        redSum += (red[sw] - red[nw]) * left + (red[se] - red[ne]) * right;
        greenSum += (green[sw] - green[nw]) * left + (green[se] - green[ne]) * right;
        blueSum += (blue[sw] - blue[nw]) * left + (blue[se] - blue[ne]) * right;
      }

      const after = down * cols + across;
      if (down < rows && across < cols) {
        redTotals[after] += redSum;
        greenTotals[after] += greenSum;
        blueTotals[after] += blueSum;
      }
      if ((betweenRows ? down : across) > 0) {
        const before = after - (betweenRows ? cols : 1);
        redTotals[before] -= redSum;
        greenTotals[before] -= greenSum;
        blueTotals[before] -= blueSum;
      }
    }
  }
}
