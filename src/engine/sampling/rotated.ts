// A rotated cell is a stack of row spans, each the row's running sum at its right end less that at its left. So the
// sums along a cell's four sides give its total (Green's theorem), and each side is summed once for both its cells.
import { MAX_CELLS } from '../../model/limits';
import type { Lattice } from './lattice';
import { createPlanes, type Planes } from './planes';
import type { SummedTable } from './summedTable';
import type { Trace } from './trace';

/** How many pixels of cell outline are walked for one picture before large cells take longer steps. */
const OUTLINE_BUDGET = 16_000;
const FEWEST_STEPS_PER_SIDE = 6;

/** A single row of cells has the most sides. */
const sideSums = createPlanes(3 * MAX_CELLS + 1);

function stepFor({ colX, colY, rowX, rowY }: Lattice, rigOutline: number): number {
  if (rigOutline <= OUTLINE_BUDGET) return 1;
  const shortSide = Math.sqrt(Math.min(colX * colX + colY * colY, rowX * rowX + rowY * rowY));
  return Math.min(rigOutline / OUTLINE_BUDGET + 1, shortSide / FEWEST_STEPS_PER_SIDE) | 0 || 1;
}

function sumSides({ red, green, blue }: Planes, { corners, weights, ends, sides }: Trace): void {
  const { red: redSides, green: greenSides, blue: blueSides } = sideSums;
  for (let side = 0, at = 0; side < sides; side++) {
    let redSum = 0;
    let greenSum = 0;
    let blueSum = 0;
    for (const end = ends[side]; at < end; at++) {
      const corner = corners[at];
      const weight = weights[at];
      redSum += red[corner] * weight;
      greenSum += green[corner] * weight;
      blueSum += blue[corner] * weight;
    }
    redSides[side] = redSum;
    greenSides[side] = greenSum;
    blueSides[side] = blueSum;
  }
}

function joinSides({ cols, rows, toMean }: Lattice, sides: Float64Array, means: Float64Array): void {
  for (let row = 0, cell = 0, left = (rows + 1) * cols; row < rows; row++, left++) {
    for (const end = cell + cols; cell < end; cell++, left++) {
      const mean = (sides[cell] - sides[cell + cols] + sides[left + 1] - sides[left]) * toMean;
      means[cell] = mean > 1 ? 1 : mean > 0 ? mean : 0;
    }
  }
}

/** `rigOutline` is the sum of `outlineOf` over every fixture. Within the budget, each mean is exact. */
export function sampleRotated(table: SummedTable, lattice: Lattice, rigOutline: number, trace: Trace, means: Planes) {
  trace.follow(table, lattice, stepFor(lattice, rigOutline));
  sumSides(table.sums, trace);
  joinSides(lattice, sideSums.red, means.red);
  joinSides(lattice, sideSums.green, means.green);
  joinSides(lattice, sideSums.blue, means.blue);
}
