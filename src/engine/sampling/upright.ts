import type { Lattice } from './lattice';
import type { Planes } from './planes';
import type { SummedTable } from './summedTable';

/** Takes the cells in bands across the picture. A cell is the band's sum at one side less that at the other. */
export function sampleUpright(table: SummedTable, lattice: Lattice, means: Planes): void {
  const { stride, lastColumn, firstRow, lastRow } = table;
  const { red, green, blue } = table.sums;
  const { red: redMeans, green: greenMeans, blue: blueMeans } = means;
  const { cols, rows, colX } = lattice;
  // An odd number of quarter turns swaps the axes, and reverses one, and with it the sign.
  const turned = colX === 0;
  const toMean = turned ? -lattice.toMean : lattice.toMean;
  const cellWidth = turned ? lattice.rowX : colX;
  const cellHeight = turned ? lattice.colY : lattice.rowY;
  const bands = turned ? cols : rows;
  const cellsInBand = turned ? rows : cols;
  const toNextCell = turned ? cols : 1;
  const startX = lattice.x + table.offsetX;
  const startY = lattice.y + table.offsetY;

  for (let band = 0; band < bands; band++) {
    const top = startY + band * cellHeight;
    const bottom = top + cellHeight;
    const topRow = top < firstRow ? firstRow : top > lastRow ? lastRow : top | 0;
    const bottomRow = bottom < firstRow ? firstRow : bottom > lastRow ? lastRow : bottom | 0;
    // The band's top lies between the table's rows a and b, and its bottom between c and d. Beyond the Stage these
    // weights leave 0–1, which continues the edge pixel.
    const ofB = top - topRow;
    const ofA = 1 - ofB;
    const ofD = bottom - bottomRow;
    const ofC = 1 - ofD;
    let cell = turned ? band : band * cols;
    let lastRed = 0;
    let lastGreen = 0;
    let lastBlue = 0;

    for (let side = 0; side <= cellsInBand; side++) {
      const x = startX + side * cellWidth;
      const column = x < 0 ? 0 : x > lastColumn ? lastColumn : x | 0;
      const right = x - column;
      const left = 1 - right;
      let a = topRow * stride + column;
      let b = a + stride;
      let c = bottomRow * stride + column;
      let d = c + stride;
      let redSum = left * (red[d] * ofD + red[c] * ofC - red[b] * ofB - red[a] * ofA);
      let greenSum = left * (green[d] * ofD + green[c] * ofC - green[b] * ofB - green[a] * ofA);
      let blueSum = left * (blue[d] * ofD + blue[c] * ofC - blue[b] * ofB - blue[a] * ofA);
      redSum += right * (red[++d] * ofD + red[++c] * ofC - red[++b] * ofB - red[++a] * ofA);
      greenSum += right * (green[d] * ofD + green[c] * ofC - green[b] * ofB - green[a] * ofA);
      blueSum += right * (blue[d] * ofD + blue[c] * ofC - blue[b] * ofB - blue[a] * ofA);

      const redMean = (redSum - lastRed) * toMean;
      const greenMean = (greenSum - lastGreen) * toMean;
      const blueMean = (blueSum - lastBlue) * toMean;
      lastRed = redSum;
      lastGreen = greenSum;
      lastBlue = blueSum;
      if (side < 1) continue;
      // A tiny cell magnifies the sums' rounding error, and a level past full would wrap to 0.
      redMeans[cell] = redMean > 1 ? 1 : redMean > 0 ? redMean : 0;
      greenMeans[cell] = greenMean > 1 ? 1 : greenMean > 0 ? greenMean : 0;
      blueMeans[cell] = blueMean > 1 ? 1 : blueMean > 0 ? blueMean : 0;
      cell += toNextCell;
    }
  }
}
