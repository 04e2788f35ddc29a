import type { CurvePoint } from './colour';

export const STRAIGHT: CurvePoint[] = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];

export const isIdentityCurve = (points: readonly CurvePoint[]): boolean =>
  points[0].x === 0 && points[points.length - 1].x === 1 && points.every(({ x, y }) => x === y);

/** A monotone cubic spline through points of rising x. It never overshoots them, and is flat beyond the end ones. */
export function splineThrough(points: readonly CurvePoint[]): (x: number) => number {
  const last = points.length - 1;
  const widths = points.slice(1).map(({ x }, span) => x - points[span].x);
  const secants = widths.map((width, span) => (points[span + 1].y - points[span].y) / width);

  // Fritsch and Butland's weighted harmonic mean.
  const slopes = points.map((_, at) => {
    if (at === 0 || at === last) return secants[at === 0 ? 0 : last - 1];
    if (!(secants[at - 1] * secants[at] > 0)) return 0;
    const before = widths[at - 1] + 2 * widths[at];
    const after = 2 * widths[at - 1] + widths[at];
    return (before + after) / (before / secants[at - 1] + after / secants[at]);
  });

  return (x) => {
    if (x <= points[0].x) return points[0].y;
    if (x >= points[last].x) return points[last].y;
    let span = 0;
    while (points[span + 1].x <= x) span++;
    const run = x - points[span].x;
    const t = run / widths[span];
    const leaving = slopes[span] - secants[span];
    const arriving = slopes[span + 1] - secants[span];
    return points[span].y + run * (secants[span] + (1 - t) * ((1 - t) * leaving - t * arriving));
  };
}
