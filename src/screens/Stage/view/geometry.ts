// What lies under a finger, in the view's points.
import { boundsOf, boxOf, frameOf, pointOn, unturned } from '../../../model/box';
import type { Box, PictureBox, Placed, Point } from '../../../model/box';
import type { Size } from '../../../show/media/sizes';
import { SIZES } from '../../../theme/tokens';

/** Each corner's direction from the centre before rotation, clockwise from the top left. */
export const CORNERS: readonly Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

const AIM = 8;
const HANDLE_INSET = 10;
/** Of a handle as it is drawn. */
const HANDLE_RADIUS = 6;
/** However small a fixture is, a touch this near its centre moves it. */
const MOVING_RADIUS = 12;

/** The rotation handle as it is drawn, and how far outside the frame it stands. */
const KNOB = { radius: 10, distance: 26, nearest: 12 };

/** The point that lies this far from a box's centre along its longer side. */
export const alongLength = (box: Box, distance: number): Point =>
  box.halfWidth >= box.halfHeight ? pointOn(box, distance, 0) : pointOn(box, 0, distance);

const fromCentre = (box: Box, { x, y }: Point) => unturned(box, { x: x - box.x, y: y - box.y });

/** How far outside a fixture a touch lies, or Infinity beyond the thumb-sized target that a small one has. */
function missOf(box: Box, touch: Point): number {
  const { x, y } = fromCentre(box, touch);
  const reach = SIZES.target / 2;
  if (Math.abs(x) > Math.max(box.halfWidth, reach) || Math.abs(y) > Math.max(box.halfHeight, reach)) return Infinity;
  return Math.max(0, Math.abs(x) - box.halfWidth, Math.abs(y) - box.halfHeight);
}

/** Whether a touch is on the fixture as it is drawn, give or take a fingertip's error. */
export const isOn = (fixture: Placed, picture: PictureBox, touch: Point): boolean =>
  missOf(boxOf(fixture, picture), touch) <= AIM;

export const areaOf = ({ rect }: Placed): number => rect.w * rect.h;

/** From the back to the front: small fixtures lie on large ones, so that none is hidden. */
export const stacked = <T extends Placed>(fixtures: readonly T[]): T[] =>
  [...fixtures].sort((a, b) => areaOf(b) - areaOf(a));

/** The smaller fixtures whose centres are on one of `bases`. */
export function lyingOn<T extends Placed>(bases: readonly T[], fixtures: readonly T[], picture: PictureBox): T[] {
  const smallest = fixtures.reduce((least, fixture) => Math.min(least, areaOf(fixture)), Infinity);
  const larger = bases
    .filter((base) => areaOf(base) > smallest)
    .map((base) => ({ area: areaOf(base), box: boxOf(base, picture) }));
  if (larger.length === 0) return [];
  return fixtures.filter((other) => {
    const centre = boxOf(other, picture);
    return larger.some(({ area, box }) => areaOf(other) < area && missOf(box, centre) === 0);
  });
}

export const boxBetween = (a: Point, b: Point): Box =>
  boundsOf([a, b].map((corner) => ({ ...corner, halfWidth: 0, halfHeight: 0, cos: 1, sin: 0 })));

/** Whether a gap parts two boxes along one of the first one's sides. */
function isClearOf(box: Box, other: Box): boolean {
  const { x: cos, y: sin } = unturned(box, { x: other.cos, y: other.sin });
  const seen = boundsOf([{ ...other, ...fromCentre(box, other), cos, sin }]);
  return Math.abs(seen.x) > box.halfWidth + seen.halfWidth || Math.abs(seen.y) > box.halfHeight + seen.halfHeight;
}

/** The fixtures that a sweep touches, but for any that it lies wholly on. */
export const sweptBy = <T extends Placed>(sweep: Box, fixtures: readonly T[], picture: PictureBox): T[] =>
  fixtures.filter((fixture) => {
    const box = boxOf(fixture, picture);
    if (isClearOf(sweep, box) || isClearOf(box, sweep)) return false;
    return CORNERS.some(({ x, y }) => missOf(box, pointOn(sweep, x * sweep.halfWidth, y * sweep.halfHeight)) > 0);
  });

/** The nearest fixture within reach. Of equally near ones it is one of `preferred`, or else the one in front. */
export function fixtureAt<T extends Placed>(
  fixtures: readonly T[],
  picture: PictureBox,
  touch: Point,
  preferred: readonly T[] = [],
) {
  let nearest: { fixture?: T; miss: number } = { miss: Number.MAX_VALUE };
  for (const fixture of stacked(fixtures).concat(stacked(preferred))) {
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

/** Where the rotation handle stands: off the first side that leaves it in view, or else inside the top one. */
export function knobOf(frame: Box, view: Size): Point {
  const [across, down] = [frame.halfWidth + KNOB.distance, frame.halfHeight + KNOB.distance];
  const isInView = ({ x, y }: Point) => Math.min(x, y, view.width - x, view.height - y) >= KNOB.radius - 2;
  const sides = [
    pointOn(frame, 0, -down),
    pointOn(frame, 0, down),
    pointOn(frame, 0, -frame.halfHeight - KNOB.nearest),
    pointOn(frame, across, 0),
    pointOn(frame, -across, 0),
  ];
  return sides.find(isInView) ?? pointOn(frame, 0, KNOB.radius - frame.halfHeight);
}

/** The touched corner of the selection, or its rotation handle. Beyond a handle as it is drawn, a nearer fixture wins. */
export function handleAt<T extends Placed>(
  selected: readonly T[],
  fixtures: readonly T[],
  { picture, size }: { picture: PictureBox; size: Size },
  touch: Point,
): Point | 'turn' | undefined {
  if (selected.length === 0) return;
  const frame = frameOf(selected, picture);
  const distanceTo = ({ x, y }: Point) => Math.hypot(touch.x - x, touch.y - y);
  const corner = cornerAt(frame, touch);
  const toCorner = corner
    ? distanceTo(pointOn(frame, corner.x * frame.halfWidth, corner.y * frame.halfHeight))
    : Infinity;
  const toKnob = distanceTo(knobOf(frame, size));
  const isKnob = toKnob <= SIZES.target / 2 && toKnob < toCorner;
  const isOne = selected.length === 1;
  // A sweep over part of a selection starts just outside a corner, so the targets of several centre on their handles.
  if (!isKnob && !(isOne ? corner : toCorner <= SIZES.target / 2)) return;

  const toFrame = isOne ? missOf(frame, touch) : Infinity;
  const miss = isKnob ? toKnob - KNOB.radius : Math.min(toFrame, toCorner - HANDLE_RADIUS);
  const own = new Set(selected);
  const isNearer = (other: T) => {
    const box = boxOf(other, picture);
    if (own.has(other)) return !isOne && missOf(box, touch) === 0 && miss > HANDLE_RADIUS;
    // A fixture that the selection lies on surrounds all of its handles.
    const isUnder = box.halfWidth * box.halfHeight >= frame.halfWidth * frame.halfHeight && missOf(box, frame) === 0;
    return !isUnder && missOf(box, touch) < miss;
  };
  if (fixtures.some(isNearer)) return;
  return isKnob ? 'turn' : corner;
}
