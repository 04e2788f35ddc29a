import { MAX_CELLS } from '../../model/limits';
import type { Lattice } from './lattice';
import { createPlanes, type Planes } from './planes';
import type { SummedTable } from './summedTable';

/** For each column of cells, its sum as far as the last row of corners. */
const columnSums = createPlanes(MAX_CELLS + 1);

/** Each cell's mean from the table at its four corners, which neighbours share. */
export function sampleUpright(table: SummedTable, lattice: Lattice, means: Planes): void {
  const { stride, lastColumn, firstRow, lastRow } = table;
  const { red, green, blue } = table.sums;
  const { red: redMeans, green: greenMeans, blue: blueMeans } = means;
  const { red: redColumns, green: greenColumns, blue: blueColumns } = columnSums;
  const { cols, rows, colX, colY, rowX, rowY } = lattice;
  // An odd number of quarter turns reverses one axis, and with it the sign.
  const toMean = colX === 0 ? -lattice.toMean : lattice.toMean;

  let cell = 0;
  for (let down = 0; down <= rows; down++) {
    const startX = lattice.x + table.offsetX + down * rowX;
    const startY = lattice.y + table.offsetY + down * rowY;
    let lastRed = 0;
    let lastGreen = 0;
    let lastBlue = 0;
    for (let across = 0; across <= cols; across++) {
      const x = startX + across * colX;
      const y = startY + across * colY;
      const column = x < 0 ? 0 : x > lastColumn ? lastColumn : x | 0;
      const row = y < firstRow ? firstRow : y > lastRow ? lastRow : y | 0;
      // Beyond the Stage these weights leave 0–1, which continues the edge pixel.
      const lower = y - row;
      const upper = 1 - lower;
      const upperRight = upper * (x - column);
      const lowerRight = lower * (x - column);
      const upperLeft = upper - upperRight;
      const lowerLeft = lower - lowerRight;

      const nw = row * stride + column;
      const ne = nw + 1;
      const sw = nw + stride;
      const se = sw + 1;
      const redSum = red[nw] * upperLeft + red[ne] * upperRight + red[sw] * lowerLeft + red[se] * lowerRight;
      const greenSum = green[nw] * upperLeft + green[ne] * upperRight + green[sw] * lowerLeft + green[se] * lowerRight;
      const blueSum = blue[nw] * upperLeft + blue[ne] * upperRight + blue[sw] * lowerLeft + blue[se] * lowerRight;

      if (across > 0) {
        if (down > 0) {
          const r = (redSum - lastRed - redColumns[across]) * toMean;
          const g = (greenSum - lastGreen - greenColumns[across]) * toMean;
          const b = (blueSum - lastBlue - blueColumns[across]) * toMean;
          // A tiny cell magnifies the sums' rounding error, and a level past full would wrap to 0.
          redMeans[cell] = r > 1 ? 1 : r > 0 ? r : 0;
          greenMeans[cell] = g > 1 ? 1 : g > 0 ? g : 0;
          blueMeans[cell] = b > 1 ? 1 : b > 0 ? b : 0;
          cell++;
        }
        if (down < rows) {
          redColumns[across] = redSum - lastRed;
          greenColumns[across] = greenSum - lastGreen;
          blueColumns[across] = blueSum - lastBlue;
        }
      }
      lastRed = redSum;
      lastGreen = greenSum;
      lastBlue = blueSum;
    }
  }
}
