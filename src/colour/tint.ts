import { TINT_PER_DUV } from './colour';
import { round } from './maths';

export const TINT_RANGE = { min: -100, max: 100 } as const;

export const duvOf = (tint: number): number => round(tint / TINT_PER_DUV, 12);
export const tintOf = (duv: number): number => round(duv * TINT_PER_DUV, 8);

/**
 * The strengths of gel. `tint` is plus or minus green by the rule of thumb: it fits tungsten, and on daylight a real gel is
 * about half as strong again. `CTO` and `CTB` are the mireds of LEE 223, 206, 205 and 204, and of 218, 203, 202 and 201.
 */
export const GELS = [
  { tint: 12.5, sign: '⅛', typed: '1/8', CTO: 26, CTB: -18 },
  { tint: 25, sign: '¼', typed: '1/4', CTO: 64, CTB: -35 },
  { tint: 50, sign: '½', typed: '1/2', CTO: 109, CTB: -78 },
  { tint: 100, sign: 'full', typed: 'full', CTO: 159, CTB: -137 },
] as const;

/** "⅛ minus green". */
export function nearestGel(tint: number): string {
  const strength = Math.abs(tint);
  if (strength < GELS[0].tint / 2) return 'no gel';
  const direction = tint > 0 ? 'plus green' : 'minus green';
  if (strength > 1.25 * TINT_RANGE.max) return `over full ${direction}`;
  const miss = (gel: { tint: number }) => Math.abs(gel.tint - strength);
  return `${GELS.reduce((best, gel) => (miss(gel) < miss(best) ? gel : best)).sign} ${direction}`;
}
