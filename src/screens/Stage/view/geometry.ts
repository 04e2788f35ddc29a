import { clamp, round } from '../../../colour/maths';
import type { Fixture, Rect } from '../../../model/types';
import { SIZES } from '../../../theme/tokens';
import type { PictureBox, Point } from './viewport';

type Placed = Pick<Fixture, 'rect' | 'rotation'>;

/** A fixture as the view shows it, in points. `x` and `y` are its centre. */
export interface Box extends Point {
  halfWidth: number;
  halfHeight: number;
  cos: number;
  sin: number;
}

/** Each corner's direction from the centre before rotation, clockwise from the top left. */
export const CORNERS: readonly Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

/** A fixture's least width and height, as a part of the picture's. */
export const SMALLEST = 0.005;

const HANDLE_INSET = 10;
/** Of a handle as it is drawn. */
const HANDLE_RADIUS = 6;
/** However small a fixture is, a touch this near its centre moves it. */
const MOVING_RADIUS = 12;

export function boxOf({ rect, rotation }: Placed, picture: PictureBox): Box {
  const angle = (rotation * Math.PI) / 180;
  return {
    x: picture.x + (rect.x + rect.w / 2) * picture.width,
    y: picture.y + (rect.y + rect.h / 2) * picture.height,
    halfWidth: (rect.w * picture.width) / 2,
    halfHeight: (rect.h * picture.height) / 2,
    cos: Math.cos(angle),
    sin: Math.sin(angle),
  };
}

/** The point of the view that lies `x` along and `y` down a fixture from its centre. */
export const pointOn = (box: Box, x: number, y: number): Point => ({
  x: box.x + x * box.cos - y * box.sin,
  y: box.y + x * box.sin + y * box.cos,
});

const unturned = ({ cos, sin }: Box, { x, y }: Point): Point => ({ x: x * cos + y * sin, y: y * cos - x * sin });

const fromCentre = (box: Box, { x, y }: Point) => unturned(box, { x: x - box.x, y: y - box.y });

/** How far outside a fixture a touch lies, or Infinity beyond the thumb-sized target that a small one has. */
function missOf(box: Box, touch: Point): number {
  const { x, y } = fromCentre(box, touch);
  const reach = SIZES.target / 2;
  if (Math.abs(x) > Math.max(box.halfWidth, reach) || Math.abs(y) > Math.max(box.halfHeight, reach)) return Infinity;
  return Math.max(0, Math.abs(x) - box.halfWidth, Math.abs(y) - box.halfHeight);
}

export const areaOf = ({ rect }: Placed): number => rect.w * rect.h;

/** From the back to the front: small fixtures lie on large ones, so that none is hidden. */
export const stacked = <T extends Placed>(fixtures: readonly T[]): T[] =>
  [...fixtures].sort((a, b) => areaOf(b) - areaOf(a));

/** The smaller fixtures whose centres are on `base`. */
export function lyingOn<T extends Placed>(base: T, fixtures: readonly T[], picture: PictureBox): T[] {
  const box = boxOf(base, picture);
  return fixtures.filter((other) => areaOf(other) < areaOf(base) && missOf(box, boxOf(other, picture)) === 0);
}

/** The nearest fixture within reach. Of equally near ones it is `preferred`, or else the one in front. */
export function fixtureAt<T extends Placed>(fixtures: readonly T[], picture: PictureBox, touch: Point, preferred?: T) {
  let nearest: { fixture?: T; miss: number } = { miss: Number.MAX_VALUE };
  for (const fixture of stacked(fixtures).concat(preferred ?? [])) {
    const miss = missOf(boxOf(fixture, picture), touch);
    if (miss <= nearest.miss) nearest = { fixture, miss };
  }
  return nearest.fixture;
}

/** The corner whose handle is touched. Its target extends outwards, leaving the fixture itself for moving. */
export function cornerAt(box: Box, touch: Point): Point | undefined {
  const { x, y } = fromCentre(box, touch);
  const isOnHandle = (along: number, half: number) => {
    const start = half - Math.min(HANDLE_INSET, half / 2);
    return Math.abs(along) >= start && Math.abs(along) <= start + SIZES.target;
  };
  if (Math.hypot(x, y) < MOVING_RADIUS || !isOnHandle(x, box.halfWidth) || !isOnHandle(y, box.halfHeight)) return;
  return { x: x < 0 ? -1 : 1, y: y < 0 ? -1 : 1 };
}

/** The selected fixture's touched corner. Beyond the handle as it is drawn, a neighbour that is nearer takes the touch. */
export function handleAt<T extends Placed>(selected: T, fixtures: readonly T[], picture: PictureBox, touch: Point) {
  const box = boxOf(selected, picture);
  const corner = cornerAt(box, touch);
  if (!corner) return;
  const handle = pointOn(box, corner.x * box.halfWidth, corner.y * box.halfHeight);
  const miss = Math.min(missOf(box, touch), Math.hypot(touch.x - handle.x, touch.y - handle.y) - HANDLE_RADIUS);
  const isNearer = (other: T) => {
    const otherBox = boxOf(other, picture);
    // A fixture that the selected one lies on surrounds all of its handles.
    const isUnder = areaOf(other) >= areaOf(selected) && missOf(otherBox, box) === 0;
    return !isUnder && missOf(otherBox, touch) < miss;
  };
  return fixtures.some(isNearer) ? undefined : corner;
}

const isLevel = (rotation: number) => rotation % 180 === 0;

/** A level fixture stays wholly on the picture, and a turned one keeps its centre there. */
export function keptOnPicture({ x, y, w, h }: Rect, rotation: number): Rect {
  const keep = (at: number, size: number) => {
    const overhang = isLevel(rotation) ? 0 : size / 2;
    return round(clamp(at, -overhang, 1 - size + overhang), 5);
  };
  return { x: keep(x, w), y: keep(y, h), w, h };
}

export function moved({ rect, rotation }: Placed, picture: PictureBox, by: Point): Rect {
  return keptOnPicture({ ...rect, x: rect.x + by.x / picture.width, y: rect.y + by.y / picture.height }, rotation);
}

/** Drags one corner while the opposite one stays where it is. */
export function resized(fixture: Placed, picture: PictureBox, corner: Point, by: Point): Rect {
  const box = boxOf(fixture, picture);
  const anchor = pointOn(box, -corner.x * box.halfWidth, -corner.y * box.halfHeight);
  const pull = unturned(box, by);
  const side = (axis: keyof Point, half: number, whole: number) => {
    const before = (anchor[axis] - picture[axis]) / whole;
    const toEdge = corner[axis] * box.cos > 0 ? 1 - before : before;
    const longest = isLevel(fixture.rotation) ? clamp(toEdge, SMALLEST, 1) : 1;
    return round(clamp((2 * half + corner[axis] * pull[axis]) / whole, SMALLEST, longest), 5);
  };
  const w = side('x', box.halfWidth, picture.width);
  const h = side('y', box.halfHeight, picture.height);
  const centre = pointOn(
    { ...box, ...anchor },
    (corner.x * w * picture.width) / 2,
    (corner.y * h * picture.height) / 2,
  );
  const x = (centre.x - picture.x) / picture.width - w / 2;
  const y = (centre.y - picture.y) / picture.height - h / 2;
  return keptOnPicture({ x, y, w, h }, fixture.rotation);
}
