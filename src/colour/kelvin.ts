import { DUV_LIMIT, KELVIN_LIMITS, type White } from './colour';
import { LOCUS_KELVIN, LOCUS_POINTS } from './locusPoints';
import { clamp } from './maths';
import { TO_XYZ, type Xy } from './primaries';

const LOG_STEP = Math.log(LOCUS_KELVIN.max / LOCUS_KELVIN.min) / (LOCUS_POINTS.length - 1);
const FIRST_SPAN = 1;
const LAST_SPAN = LOCUS_POINTS.length - 3;

/** For each span from one point to the next, the cubic through the four points around it: t⁰, t¹, t², t³. */
function fitCubics(axis: 0 | 1): Float64Array {
  const cubics = new Float64Array(4 * (LAST_SPAN + 1));
  for (let span = FIRST_SPAN; span <= LAST_SPAN; span++) {
    const [a, b, c, d] = LOCUS_POINTS.slice(span - 1, span + 3).map((point) => point[axis]);
    cubics.set([b, c - a / 3 - b / 2 - d / 6, (a + c) / 2 - b, (d - a) / 6 + (b - c) / 2], 4 * span);
  }
  return cubics;
}

const U = fitCubics(0);
const V = fitCubics(1);

/** Writes the Kelvin and Duv of an XYZ colour into `white`. Where it has none, gives false and leaves `white` alone. */
export function measureXyz(x: number, y: number, z: number, white: White): boolean {
  const sum = x + 15 * y + 3 * z;
  if (!(sum > 0)) return false;
  const u = (4 * x) / sum;
  const v = (6 * y) / sum;

  // Lines of equal Kelvin never cross within the Duv limit, so halving finds the two that the colour lies between.
  let span = FIRST_SPAN;
  for (let last = LAST_SPAN; span < last;) {
    const middle = (span + last + 1) >> 1;
    const at = 4 * middle;
    if ((u - U[at]) * U[at + 1] + (v - V[at]) * V[at + 1] >= 0) span = middle;
    else last = middle - 1;
  }

  const at = 4 * span;
  const u1 = U[at + 1];
  const u2 = U[at + 2];
  const u3 = U[at + 3];
  const v1 = V[at + 1];
  const v2 = V[at + 2];
  const v3 = V[at + 3];
  let t = 0.5;
  let duv = 0;
  // Two of Newton's steps towards the nearest point of the cubic.
  for (let step = 0; step < 2; step++) {
    const offU = u - U[at] - t * (u1 + t * (u2 + t * u3));
    const offV = v - V[at] - t * (v1 + t * (v2 + t * v3));
    const slopeU = u1 + t * (2 * u2 + 3 * t * u3);
    const slopeV = v1 + t * (2 * v2 + 3 * t * v3);
    const slopeSquared = slopeU * slopeU + slopeV * slopeV;
    t += (offU * slopeU + offV * slopeV) / (slopeSquared - offU * (2 * u2 + 6 * t * u3) - offV * (2 * v2 + 6 * t * v3));
    if (step === 1) duv = (offU * slopeV - offV * slopeU) / Math.sqrt(slopeSquared);
  }
  if (!(t > -0.5 && t < 1.5 && duv >= -DUV_LIMIT && duv <= DUV_LIMIT)) return false;

  const kelvin = LOCUS_KELVIN.min * Math.exp((span + t) * LOG_STEP);
  if (kelvin < KELVIN_LIMITS.min || kelvin > KELVIN_LIMITS.max) return false;
  white.kelvin = kelvin;
  white.duv = duv;
  return true;
}

const [[XR, XG, XB], [YR, YG, YB], [ZR, ZG, ZB]] = TO_XYZ['709'];

/** `measureXyz` for linear Rec.709. It allocates nothing, so the engine can call it for every cell. */
export const measureWhite = (r: number, g: number, b: number, white: White): boolean =>
  measureXyz(XR * r + XG * g + XB * b, YR * r + YG * g + YB * b, ZR * r + ZG * g + ZB * b, white);

export const miredsOf = (kelvin: number): number => 1e6 / kelvin;

/** Plus is warmer. Past infinite Kelvin it gives a million, which any range takes as its cool end. */
export const addMireds = (kelvin: number, mireds: number): number =>
  mireds === 0 ? kelvin : 1e6 / Math.max(miredsOf(kelvin) + mireds, 1);

export function xyOfWhite({ kelvin, duv }: White): Xy {
  const place = Math.log(kelvin / LOCUS_KELVIN.min) / LOG_STEP;
  const span = clamp(Math.floor(place), FIRST_SPAN, LAST_SPAN);
  const t = place - span;
  const at = 4 * span;
  const point = (cubics: Float64Array) => cubics[at] + t * (cubics[at + 1] + t * (cubics[at + 2] + t * cubics[at + 3]));
  const slope = (cubics: Float64Array) => cubics[at + 1] + t * (2 * cubics[at + 2] + 3 * t * cubics[at + 3]);
  const reach = duv / Math.hypot(slope(U), slope(V));
  const u = point(U) + reach * slope(V);
  const v = point(V) - reach * slope(U);
  const sum = 2 * u - 8 * v + 4;
  return [(3 * u) / sum, (2 * v) / sum];
}
