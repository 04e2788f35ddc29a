// A selection's place as numbers. X and Y are its left and top as seen, so they mean the same however it is turned.
import { boundsOf, boxesOf, frameOf, pointOn, type PictureBox, type Placed } from '../box';
import type { Range } from '../limits';
import type { Rect } from '../types';
import { longestSide, moved, resized, roomToMove, SMALLEST } from './place';

const BOTTOM_RIGHT = { x: 1, y: 1 };

/** One of the numbers in the picture's unit, and the range through which a drag could take it. */
export function measure(fixtures: readonly Placed[], picture: PictureBox, side: keyof Rect): Range & { value: number } {
  const isAcross = side === 'x' || side === 'w';
  const [axis, half] = isAcross ? (['x', 'halfWidth'] as const) : (['y', 'halfHeight'] as const);
  const whole = isAcross ? picture.width : picture.height;
  if (side !== axis) {
    const max = whole * longestSide(fixtures, picture, BOTTOM_RIGHT, axis);
    return { value: 2 * frameOf(fixtures, picture)[half], min: whole * SMALLEST, max };
  }
  const bounds = boundsOf(boxesOf(fixtures, picture));
  const value = bounds[axis] - bounds[half] - picture[axis];
  const room = roomToMove(fixtures, axis);
  return { value, min: value + whole * room.min, max: value + whole * room.max };
}

/** Sets one of the numbers, and leaves the other three. */
export function withMeasure<T extends Placed>(
  fixtures: readonly T[],
  picture: PictureBox,
  side: keyof Rect,
  value: number,
): T[] {
  const change = value - measure(fixtures, picture, side).value;
  const by = side === 'x' || side === 'w' ? { x: change, y: 0 } : { x: 0, y: change };
  if (side === 'x' || side === 'y') return moved(fixtures, picture, by);
  const pull = pointOn({ ...frameOf(fixtures, picture), x: 0, y: 0 }, by.x, by.y);
  const sized = resized(fixtures, picture, BOTTOM_RIGHT, pull);
  const back = (axis: 'x' | 'y') => measure(fixtures, picture, axis).value - measure(sized, picture, axis).value;
  return moved(sized, picture, { x: back('x'), y: back('y') });
}
