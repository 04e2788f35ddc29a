import type { Triple } from '../../colour/colour';
import { luminanceOf } from '../../colour/grade';
import { FROM_709, map3 } from '../../colour/primaries';
import { cellCount } from '../../model/cells';
import type { Fixture } from '../../model/types';
import type { Planes } from '../sampling/planes';
import { CURVE_STEPS, curveTable, LINEAR_STEPS, lookUp, TO_CODE } from './tables';

/** A fixture's picked colour, dimmers, curves and primaries, ready to apply to its cells. */
export interface Look {
  cells: number;
  fixed: boolean;
  level: boolean;
  /** The picked colour times the fixture's dimmer. */
  redGain: number;
  greenGain: number;
  blueGain: number;
  dimmer: number;
  /** Null where every cell is at full. */
  cellDimmers: Float64Array | null;
  /** With a matrix, the curves give linear light. */
  redCurve: Float64Array | null;
  greenCurve: Float64Array | null;
  blueCurve: Float64Array | null;
  /** From Rec.709 to the fixture's primaries, row by row. */
  matrix: Float64Array | null;
}

function cellDimmersOf({ cellDimmers }: Fixture, cells: number): Float64Array | null {
  if (cellDimmers.every((dimmer) => dimmer === 1)) return null;
  const dimmers = new Float64Array(cells).fill(1);
  dimmers.set(cellDimmers.slice(0, cells));
  return dimmers;
}

/** `codes` is the picked colour. With `ownWhite` the lamp makes it by itself, so the look gives only its level, as a grey. */
export function lookOf(fixture: Fixture, codes: Triple, ownWhite: boolean, primaries = fixture.primaries): Look {
  const { colour, curves, dimmer } = fixture;
  const cells = cellCount(fixture);
  const wide = primaries !== '709' && !ownWhite;
  const picked = ownWhite ? map3(codes, () => Math.max(...codes)) : codes;
  const points = map3([curves.r, curves.g, curves.b], (curve) => (ownWhite ? curves.g : curve));

  // A white outside Rec.709 has a negative part that wider primaries can make. Its size goes through the curve, and its
  // sign into the matrix. A curve that lifts black leaves nothing below 0.
  const signs = map3([0, 1, 2], (at) => (picked[at] >= 0 ? 1 : wide && points[at][0].y === 0 ? -1 : 0));
  const [redGain, greenGain, blueGain] = map3([0, 1, 2], (at) => picked[at] * signs[at] * dimmer);
  const [redCurve, greenCurve, blueCurve] = map3(points, (curve) => curveTable(curve, wide));
  const matrix = wide
    ? new Float64Array(FROM_709[primaries].flat().map((part, at) => part * (signs[at % 3] || 1)))
    : null;
  const fixed = colour?.use === 'fixed';
  const level = colour?.use === 'level';
  const cellDimmers = cellDimmersOf(fixture, cells);
  return {
    cells,
    fixed,
    level,
    redGain,
    greenGain,
    blueGain,
    dimmer,
    cellDimmers,
    redCurve,
    greenCurve,
    blueCurve,
    matrix,
  };
}

/** Turns the cells' means into the colours that they send. */
export function shade(look: Look, means: Planes, master: number, colours: Planes): void {
  const { cells, fixed, level, redGain, greenGain, blueGain, cellDimmers, redCurve, greenCurve, blueCurve } = look;
  const { red: redMeans, green: greenMeans, blue: blueMeans } = means;
  const { red, green, blue } = colours;
  const shared = look.dimmer > 0 ? master : 0;

  for (let cell = 0; cell < cells; cell++) {
    const dimmer = cellDimmers === null ? shared : shared * cellDimmers[cell];
    if (dimmer === 0) {
      red[cell] = green[cell] = blue[cell] = 0;
      continue;
    }
    let r = 1;
    let g = 1;
    let b = 1;
    if (!fixed) {
      r = redMeans[cell];
      g = greenMeans[cell];
      b = blueMeans[cell];
      if (level) r = g = b = luminanceOf(r, g, b);
    }
    r *= redGain * dimmer;
    g *= greenGain * dimmer;
    b *= blueGain * dimmer;
    red[cell] = redCurve === null ? r : lookUp(redCurve, r * CURVE_STEPS);
    green[cell] = greenCurve === null ? g : lookUp(greenCurve, g * CURVE_STEPS);
    blue[cell] = blueCurve === null ? b : lookUp(blueCurve, b * CURVE_STEPS);
  }
  if (look.matrix !== null) convertPrimaries(look.matrix, cells, colours);
}

/** From linear Rec.709 to code values in the fixture's primaries, in place. */
function convertPrimaries(matrix: Float64Array, cells: number, { red, green, blue }: Planes): void {
  const { 0: rr, 1: rg, 2: rb, 3: gr, 4: gg, 5: gb, 6: br, 7: bg, 8: bb } = matrix;
  for (let cell = 0; cell < cells; cell++) {
    const fromRed = red[cell];
    const fromGreen = green[cell];
    const fromBlue = blue[cell];
    const r = rr * fromRed + rg * fromGreen + rb * fromBlue;
    const g = gr * fromRed + gg * fromGreen + gb * fromBlue;
    const b = br * fromRed + bg * fromGreen + bb * fromBlue;
    red[cell] = r >= 1 ? 1 : r > 0 ? lookUp(TO_CODE, r * LINEAR_STEPS) : 0;
    green[cell] = g >= 1 ? 1 : g > 0 ? lookUp(TO_CODE, g * LINEAR_STEPS) : 0;
    blue[cell] = b >= 1 ? 1 : b > 0 ? lookUp(TO_CODE, b * LINEAR_STEPS) : 0;
  }
}
