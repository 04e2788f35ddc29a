// Light snapping: a drag that comes near a neighbour's side or middle, or the picture's, lands exactly on it.
import { boundsOf, boxesOf, WHOLE_PICTURE, type Box, type PictureBox, type Placed, type Point } from '../box';

/** Upright lines by their `x`, and level ones by their `y`. */
export type Lines = Record<keyof Point, number[]>;

const TURNS = { every: 45, reach: 4 };

/** The middle and the sides of each box's bounds. */
export function linesOf(boxes: readonly Box[]): Lines {
  const bounds = boxes.map((box) => boundsOf([box]));
  return {
    x: bounds.flatMap(({ x, halfWidth }) => [x, x - halfWidth, x + halfWidth]),
    y: bounds.flatMap(({ y, halfHeight }) => [y, y - halfHeight, y + halfHeight]),
  };
}

/** What a drag among these neighbours can catch on. */
export const snapTargets = (neighbours: readonly Placed[], picture: PictureBox): Lines =>
  linesOf(boxesOf([WHOLE_PICTURE, ...neighbours], picture));

/** Changes a move by at most `reach`, so that one of the `moving` lines lands on a target. `caught` names that target. */
export function snapped(moving: Lines, by: Point, targets: Lines, reach: number) {
  const result = { by: { ...by }, caught: {} as Partial<Point> };
  for (const axis of ['x', 'y'] as const) {
    let nearest = reach;
    for (const line of moving[axis]) {
      for (const target of targets[axis]) {
        const miss = Math.abs(target - line - by[axis]);
        if (miss >= nearest) continue;
        nearest = miss;
        result.by[axis] = target - line;
        result.caught[axis] = target;
      }
    }
  }
  return result;
}

/** A whole number of degrees that catches on every eighth of a turn. */
export function snappedAngle(degrees: number): number {
  const nearest = TURNS.every * Math.round(degrees / TURNS.every);
  return Math.abs(degrees - nearest) <= TURNS.reach ? nearest : Math.round(degrees);
}
