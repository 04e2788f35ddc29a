import type { Primaries, Triple } from '../../colour/colour';
import { luminanceOf } from '../../colour/grade';
import { FROM_709, map3 } from '../../colour/primaries';
import { cellCount } from '../../model/cells';
import type { Fixture } from '../../model/types';
import type { Planes } from '../sampling/planes';
import { CURVE_STEPS, curveTable, LINEAR_STEPS, TO_CODE } from './tables';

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
  matrix: ReturnType<typeof matrixTo> | null;
}

/** From linear Rec.709 to the fixture's primaries, as places in `TO_CODE`. `rg` is what red takes from green. */
function matrixTo(primaries: Primaries, signs: Triple) {
  const [rr, rg, rb, gr, gg, gb, br, bg, bb] = FROM_709[primaries]
    .flat()
    .map((part, at) => part * signs[at % 3] * LINEAR_STEPS);
  return { rr, rg, rb, gr, gg, gb, br, bg, bb };
}

const NO_MATRIX = matrixTo('709', [1, 1, 1]);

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
  const parts = map3([0, 1, 2], (at) => (wide && points[at][0].y === 0 ? picked[at] : Math.max(picked[at], 0)));
  const [redGain, greenGain, blueGain] = map3(parts, (part) => Math.abs(part) * dimmer);
  const [redCurve, greenCurve, blueCurve] = map3(points, (curve) => curveTable(curve, wide));
  const signs = map3(parts, (part) => (part < 0 ? -1 : 1));
  const matrix = wide ? matrixTo(primaries, signs) : null;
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

/**
 * Turns the cells' means into the colours that they send. `lookUp` is written out, because on Hermes six calls for each
 * cell would cost as much as all the rest.
 */
export function shade(look: Look, means: Planes, master: number, colours: Planes): void {
  const { cells, fixed, level, redGain, greenGain, blueGain, cellDimmers, redCurve, greenCurve, blueCurve } = look;
  const { red: redMeans, green: greenMeans, blue: blueMeans } = means;
  const { red, green, blue } = colours;
  const { matrix } = look;
  const { rr, rg, rb, gr, gg, gb, br, bg, bb } = matrix ?? NO_MATRIX;
  const shared = look.dimmer > 0 ? master : 0;

  for (let cell = 0, step = 0; cell < cells; cell++) {
    const dimmer = cellDimmers === null ? shared : shared * cellDimmers[cell];
    if (dimmer === 0) {
      red[cell] = green[cell] = blue[cell] = 0;
      continue;
    }
    let r = fixed ? 1 : redMeans[cell];
    let g = fixed ? 1 : greenMeans[cell];
    let b = fixed ? 1 : blueMeans[cell];
    if (level) r = g = b = luminanceOf(r, g, b);
    r *= redGain * dimmer;
    g *= greenGain * dimmer;
    b *= blueGain * dimmer;

    if (redCurve !== null) {
      step = (r *= CURVE_STEPS) | 0;
      r = redCurve[step] * (step + 1 - r) + redCurve[step + 1] * (r - step);
    }
    if (greenCurve !== null) {
      step = (g *= CURVE_STEPS) | 0;
      g = greenCurve[step] * (step + 1 - g) + greenCurve[step + 1] * (g - step);
    }
    if (blueCurve !== null) {
      step = (b *= CURVE_STEPS) | 0;
      b = blueCurve[step] * (step + 1 - b) + blueCurve[step + 1] * (b - step);
    }

    if (matrix !== null) {
      const x = rr * r + rg * g + rb * b;
      const y = gr * r + gg * g + gb * b;
      const z = br * r + bg * g + bb * b;
      step = x | 0;
      r = x > LINEAR_STEPS ? 1 : x < 0 ? 0 : TO_CODE[step] * (step + 1 - x) + TO_CODE[step + 1] * (x - step);
      step = y | 0;
      g = y > LINEAR_STEPS ? 1 : y < 0 ? 0 : TO_CODE[step] * (step + 1 - y) + TO_CODE[step + 1] * (y - step);
      step = z | 0;
      b = z > LINEAR_STEPS ? 1 : z < 0 ? 0 : TO_CODE[step] * (step + 1 - z) + TO_CODE[step + 1] * (z - step);
    }
    red[cell] = r;
    green[cell] = g;
    blue[cell] = b;
  }
}
