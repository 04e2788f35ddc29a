// Moving, scaling and turning fixtures together. Dragging and typing both come here, so both meet the same limits: a
// level fixture stays wholly on the picture, and a turned one keeps its centre there.
import { clamp, round } from '../../colour/maths';
import { boundsOf, boxesOf, boxOf, frameOf, pointOn, unturned, WHOLE_PICTURE } from '../box';
import type { Box, PictureBox, Placed, Point } from '../box';
import type { Fixture, Project } from '../types';
import { updateFixtures } from './update';

/** A fixture's least width and height, as a part of the picture's: under one pixel of a 4K clip. */
export const SMALLEST = 0.0002;

/**
 * Eight decimals keep a place that is typed in pixels off the next pixel. `round` goes through text, which would double
 * the cost of dragging many fixtures.
 */
const trimmed = (part: number) => Math.round(part * 1e8) / 1e8 + 0;

const isLevel = (rotation: number) => rotation % 180 === 0;

/** The least and greatest `x` or `y` of a rectangle with this side. */
function limitsOf(side: number, rotation: number) {
  const overhang = isLevel(rotation) ? 0 : side / 2;
  return { min: -overhang, max: 1 - side + overhang };
}

/** The fixture with a box's centre and size, as far as the limits allow. */
export function placedAt<T extends Placed>(fixture: T, box: Box, picture: PictureBox): T {
  const along = (centre: number, half: number, whole: number) => {
    const side = trimmed(clamp((2 * half) / whole, SMALLEST, 1));
    const { min, max } = limitsOf(side, fixture.rotation);
    return [trimmed(clamp(centre / whole - side / 2, min, max)), side];
  };
  const [x, w] = along(box.x - picture.x, box.halfWidth, picture.width);
  const [y, h] = along(box.y - picture.y, box.halfHeight, picture.height);
  return { ...fixture, rect: { x, y, w, h } };
}

/** How far fixtures can move together, as a part of the picture. One that is past a limit can stay there. */
export function roomToMove(fixtures: readonly Placed[], axis: keyof Point) {
  const room = { min: -Infinity, max: Infinity };
  for (const { rect, rotation } of fixtures) {
    const { min, max } = limitsOf(axis === 'x' ? rect.w : rect.h, rotation);
    room.min = Math.max(room.min, Math.min(0, min - rect[axis]));
    room.max = Math.min(room.max, Math.max(0, max - rect[axis]));
  }
  return room;
}

/** As much of a move as there is room for. All stop when one meets an edge, so they keep their spacing. */
export function allowedMove(fixtures: readonly Placed[], picture: PictureBox, by: Point): Point {
  const along = (axis: keyof Point, whole: number) => {
    const { min, max } = roomToMove(fixtures, axis);
    return clamp(by[axis], min * whole, max * whole);
  };
  return { x: along('x', picture.width), y: along('y', picture.height) };
}

export function moved<T extends Placed>(fixtures: readonly T[], picture: PictureBox, by: Point): T[] {
  const allowed = allowedMove(fixtures, picture, by);
  const [dx, dy] = [allowed.x / picture.width, allowed.y / picture.height];
  return fixtures.map((fixture) => {
    const { x, y, w, h } = fixture.rect;
    return { ...fixture, rect: { x: trimmed(x + dx), y: trimmed(y + dy), w, h } };
  });
}

/** The greatest width or height, as a part of the picture's, to which this corner can pull the selection's frame. */
export function longestSide(
  fixtures: readonly Placed[],
  picture: PictureBox,
  corner: Point,
  axis: keyof Point,
): number {
  if (fixtures.length === 1 && !isLevel(fixtures[0].rotation)) return 1;
  const frame = frameOf(fixtures, picture);
  const [half, whole] = axis === 'x' ? [frame.halfWidth, picture.width] : [frame.halfHeight, picture.height];
  const centre = frame[axis] - picture[axis];
  const toEdge = corner[axis] * frame.cos > 0 ? whole - centre : centre;
  return Math.max(SMALLEST, (half + Math.max(half, toEdge)) / whole);
}

/** Carries fixtures from one frame into another that is turned the same way. */
function reframed<T extends Placed>(fixtures: readonly T[], picture: PictureBox, from: Box, to: Box): T[] {
  if (fixtures.length === 1) return [placedAt(fixtures[0], to, picture)];
  const across = from.halfWidth > 0 ? to.halfWidth / from.halfWidth : 1;
  const down = from.halfHeight > 0 ? to.halfHeight / from.halfHeight : 1;
  return fixtures.map((fixture) => {
    const box = boxOf(fixture, picture);
    const stretched = {
      x: to.x + (box.x - from.x) * across,
      y: to.y + (box.y - from.y) * down,
      halfWidth: box.halfWidth * Math.hypot(across * box.cos, down * box.sin),
      halfHeight: box.halfHeight * Math.hypot(across * box.sin, down * box.cos),
    };
    return placedAt(fixture, { ...box, ...stretched }, picture);
  });
}

/** Pulls one corner of the selection's frame, while the opposite one stays where it is. No side shrinks below `least`. */
export function resized<T extends Placed>(
  fixtures: readonly T[],
  picture: PictureBox,
  corner: Point,
  by: Point,
  least = 0,
): T[] {
  const frame = frameOf(fixtures, picture);
  const pull = unturned(frame, by);
  const pulled = (axis: keyof Point, half: number, whole: number) => {
    const longest = longestSide(fixtures, picture, corner, axis);
    const shortest = Math.max(SMALLEST * whole, Math.min(least, 2 * half));
    return clamp(2 * half + corner[axis] * pull[axis], shortest, longest * whole) / 2;
  };
  const halfWidth = pulled('x', frame.halfWidth, picture.width);
  const halfHeight = pulled('y', frame.halfHeight, picture.height);
  const centre = pointOn(frame, corner.x * (halfWidth - frame.halfWidth), corner.y * (halfHeight - frame.halfHeight));
  return reframed(fixtures, picture, frame, { ...frame, ...centre, halfWidth, halfHeight });
}

/** One fixture covers the picture. Several are stretched over it as they lie. */
export const fillingPicture = <T extends Placed>(fixtures: readonly T[], picture: PictureBox): T[] =>
  fixtures.length === 1
    ? [{ ...fixtures[0], ...WHOLE_PICTURE }]
    : reframed(fixtures, picture, frameOf(fixtures, picture), boxOf(WHOLE_PICTURE, picture));

/** Each about its own centre. */
export const turnedTo = <T extends Placed>(fixtures: readonly T[], picture: PictureBox, rotation: number): T[] =>
  fixtures.map((fixture) => placedAt({ ...fixture, rotation }, boxOf(fixture, picture), picture));

/** The nearest centre at which bounds of this size lie on the picture, or else cover it. */
export function centreOnPicture({ x, y, halfWidth, halfHeight }: Box, picture: PictureBox): Point {
  const along = (at: number, half: number, start: number, whole: number) =>
    start + clamp(at - start, Math.min(half, whole - half), Math.max(half, whole - half));
  return { x: along(x, halfWidth, picture.x, picture.width), y: along(y, halfHeight, picture.y, picture.height) };
}

/** Above −180°, and up to 180°. */
export const wrapped = (degrees: number): number => round(degrees - 360 * Math.ceil((degrees - 180) / 360), 3);

/** Turns fixtures as one body about their middle. Several shrink together where the picture could not hold them. */
export function turnedBy<T extends Placed>(fixtures: readonly T[], picture: PictureBox, degrees: number): T[] {
  if (fixtures.length === 1) return turnedTo(fixtures, picture, wrapped(fixtures[0].rotation + degrees));
  const before = frameOf(fixtures, picture);
  const { cos, sin } = boxOf({ ...WHOLE_PICTURE, rotation: degrees }, picture);
  const pivot = { ...before, cos, sin };
  const turned = fixtures.map((fixture) => ({ ...fixture, rotation: wrapped(fixture.rotation + degrees) }));
  const boxes = boxesOf(turned, picture).map((box) => ({
    ...box,
    ...pointOn(pivot, box.x - pivot.x, box.y - pivot.y),
  }));

  const after = boundsOf(boxes);
  const scale = Math.min(
    1,
    Math.max(before.halfWidth, picture.width / 2) / after.halfWidth,
    Math.max(before.halfHeight, picture.height / 2) / after.halfHeight,
  );
  const shrunk = (box: Box) => ({ ...box, halfWidth: scale * box.halfWidth, halfHeight: scale * box.halfHeight });
  const centre = centreOnPicture(shrunk(after), picture);
  return boxes.map((box, at) => {
    const place = { x: centre.x + scale * (box.x - after.x), y: centre.y + scale * (box.y - after.y) };
    return placedAt(turned[at], { ...shrunk(box), ...place }, picture);
  });
}

/** Gives the project's fixtures the places of these, and nothing else of theirs. */
export function placeFixtures(project: Project, placed: readonly Pick<Fixture, 'id' | keyof Placed>[]): Project {
  const places = new Map(placed.map((place) => [place.id, place]));
  return updateFixtures(project, [...places.keys()], (fixture) => {
    const { rect, rotation } = places.get(fixture.id) ?? fixture;
    const { x, y, w, h } = fixture.rect;
    return rect.x === x && rect.y === y && rect.w === w && rect.h === h ? { rotation } : { rect, rotation };
  });
}
