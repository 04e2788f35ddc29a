import type { CurvePoint } from '../../../colour/colour';
import { splineThrough } from '../../../colour/curve';
import { clamp, round } from '../../../colour/maths';
import { Fault } from '../../../model/fault';
import { RANGES } from '../../../model/limits';

type Points = readonly CurvePoint[];

/** The least distance in x between neighbours. */
const GAP = 0.005;

const tidy = (value: number) => round(clamp(value, 0, 1), 3);

/** How far a point can go before it meets a neighbour. A hand-written curve's points may already be nearer. */
export function roomOf(points: Points, index: number) {
  const { x } = points[index];
  return {
    min: index === 0 ? 0 : Math.min(x, tidy(points[index - 1].x + GAP)),
    max: index === points.length - 1 ? 1 : Math.max(x, tidy(points[index + 1].x - GAP)),
  };
}

export function withMoved(points: Points, index: number, to: CurvePoint): CurvePoint[] {
  const { min, max } = roomOf(points, index);
  return points.map((point, at) => (at === index ? { x: clamp(tidy(to.x), min, max), y: tidy(to.y) } : point));
}

/** The curve with one more point, and that point's index. A point that is already at its x moves instead. */
export function withAdded(points: Points, { x, y }: CurvePoint): { points: CurvePoint[]; index: number } {
  const added = { x: tidy(x), y: tidy(y) };
  const taken = points.findIndex((point) => Math.abs(point.x - added.x) < GAP);
  if (taken >= 0) return { points: withMoved(points, taken, added), index: taken };
  const { max } = RANGES.curvePoints;
  if (points.length >= max) throw new Fault(`A curve has at most ${max} points. Remove one first.`);
  const index = points.filter((point) => point.x < added.x).length;
  return { points: [...points.slice(0, index), added, ...points.slice(index)], index };
}

/** The place on the curve midway between the two points that lie furthest apart. */
export function widestGap(points: Points): CurvePoint {
  const widths = points.slice(1).map((point, before) => point.x - points[before].x);
  const widest = widths.indexOf(Math.max(...widths));
  const x = points[widest].x + widths[widest] / 2;
  return { x, y: splineThrough(points)(x) };
}

export const samePoints = (a: Points, b: Points): boolean =>
  a.length === b.length && a.every(({ x, y }, at) => x === b[at].x && y === b[at].y);
