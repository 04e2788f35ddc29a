import type { CurvePoint } from '../../colour/colour';
import { isIdentityCurve, splineThrough } from '../../colour/curve';
import { toCode, toLinear } from '../../colour/srgb';

/** Four steps to a code value, so that every 8-bit level has an entry of its own. */
export const CURVE_STEPS = 1020;
/** The sRGB curve bends sharply near black, and a 16-bit channel would show coarser steps. */
export const LINEAR_STEPS = 16384;
const MOST_CURVES_KEPT = 256;

/** A function on 0–1, for `lookUp`. The spare last entry lets it read at exactly 1. */
function tabulate(steps: number, valueAt: (x: number) => number): Float64Array {
  const table = new Float64Array(steps + 2);
  for (let step = 0; step <= steps; step++) table[step] = valueAt(step / steps);
  table[steps + 1] = table[steps];
  return table;
}

/** `place` is the input times the table's number of steps. */
export function lookUp(table: Float64Array, place: number): number {
  const step = place | 0;
  const low = table[step];
  return low + (table[step + 1] - low) * (place - step);
}

export const TO_LINEAR = tabulate(CURVE_STEPS, toLinear);
export const TO_CODE = tabulate(LINEAR_STEPS, toCode);

const curves = new Map<string, Float64Array>();

/** A curve's table, giving code values or linear light, or null if it changes nothing. Equal curves share one. */
export function curveTable(points: CurvePoint[], linear: boolean): Float64Array | null {
  if (isIdentityCurve(points)) return linear ? TO_LINEAR : null;
  const key = JSON.stringify([linear, points]);
  let table = curves.get(key);
  if (!table) {
    const spline = splineThrough(points);
    table = tabulate(CURVE_STEPS, linear ? (x) => toLinear(spline(x)) : spline);
    if (curves.size >= MOST_CURVES_KEPT) curves.clear();
    curves.set(key, table);
  }
  return table;
}
