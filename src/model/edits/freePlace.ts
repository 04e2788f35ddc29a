import { boundsOf, boxesOf, type Box, type PictureBox, type Placed, type Point } from '../box';
import { moved, roomToMove } from './place';

/** Places are tried this far apart, in picture heights. It is also the least gap to a neighbour. */
const STEP = 0.02;
/** How far a fixture lies from another's centre where no place is free, so that both can be seen and tapped. */
const ASIDE = 0.05;

/** Every move that the limits allow, shortest first. */
function movesOf(fixtures: readonly Placed[], picture: PictureBox): Point[] {
  const step = STEP * picture.height;
  const along = (axis: keyof Point, whole: number) => {
    const { min, max } = roomToMove(fixtures, axis);
    const [first, last] = [Math.ceil((min * whole) / step), Math.floor((max * whole) / step)];
    return Array.from({ length: last - first + 1 }, (_, at) => (last - at) * step);
  };
  const across = along('x', picture.width);
  return along('y', picture.height)
    .flatMap((y) => across.map((x) => ({ x, y })))
    .sort((a, b) => a.x ** 2 + a.y ** 2 - (b.x ** 2 + b.y ** 2));
}

/** The fixtures where they are if that is free, or else moved together to the nearest place that is. */
export function atFreePlace<T extends Placed>(fixtures: T[], others: readonly Placed[], picture: PictureBox): T[] {
  const own = boundsOf(boxesOf(fixtures, picture));
  const [first] = boxesOf(fixtures.slice(0, 1), picture);
  const taken = boxesOf(others, picture).map((box) => boundsOf([box]));
  const gap = (STEP * picture.height) / 2;
  const covers = (by: Point, other: Box) =>
    Math.abs(own.x + by.x - other.x) < own.halfWidth + other.halfWidth + gap &&
    Math.abs(own.y + by.y - other.y) < own.halfHeight + other.halfHeight + gap;
  const hides = (by: Point, other: Box) =>
    Math.hypot(first.x + by.x - other.x, first.y + by.y - other.y) < ASIDE * picture.height;

  const moves = movesOf(fixtures, picture);
  const nearest = (clashes: typeof covers) => moves.find((by) => !taken.some((other) => clashes(by, other)));
  const by = nearest(covers) ?? nearest(hides);
  return by && (by.x !== 0 || by.y !== 0) ? moved(fixtures, picture, by) : fixtures;
}
