// A fixture's rectangle in units that are the same across and down, so that it can be turned and measured.
import type { Fixture } from './types';

export type Placed = Pick<Fixture, 'rect' | 'rotation'>;

export interface Point {
  x: number;
  y: number;
}

/** Where the picture lies, in any unit: a view's points, the source's pixels or picture heights. */
export interface PictureBox extends Point {
  width: number;
  height: number;
}

/** In its picture's unit. `x` and `y` are its centre. */
export interface Box extends Point {
  halfWidth: number;
  halfHeight: number;
  cos: number;
  sin: number;
}

export const WHOLE_PICTURE: Placed = { rect: { x: 0, y: 0, w: 1, h: 1 }, rotation: 0 };

export const pictureOfAspect = (aspect: number): PictureBox => ({ x: 0, y: 0, width: aspect, height: 1 });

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

/** The point that lies `x` along and `y` down a box from its centre. */
export const pointOn = (box: Box, x: number, y: number): Point => ({
  x: box.x + x * box.cos - y * box.sin,
  y: box.y + x * box.sin + y * box.cos,
});

/** A distance on the picture, as far along and down the box. */
export const unturned = ({ cos, sin }: Box, { x, y }: Point): Point => ({ x: x * cos + y * sin, y: y * cos - x * sin });

/** The smallest upright box around these. */
export function boundsOf(boxes: readonly Box[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y, halfWidth, halfHeight, cos, sin } of boxes) {
    const across = Math.abs(halfWidth * cos) + Math.abs(halfHeight * sin);
    const down = Math.abs(halfWidth * sin) + Math.abs(halfHeight * cos);
    left = Math.min(left, x - across);
    right = Math.max(right, x + across);
    top = Math.min(top, y - down);
    bottom = Math.max(bottom, y + down);
  }
  const [halfWidth, halfHeight] = [(right - left) / 2, (bottom - top) / 2];
  return { x: left + halfWidth, y: top + halfHeight, halfWidth, halfHeight, cos: 1, sin: 0 };
}

export const boxesOf = (fixtures: readonly Placed[], picture: PictureBox): Box[] =>
  fixtures.map((fixture) => boxOf(fixture, picture));

/** What a selection's handles hold: one fixture's own box, or the bounds of several. */
export const frameOf = (fixtures: readonly Placed[], picture: PictureBox): Box =>
  fixtures.length === 1 ? boxOf(fixtures[0], picture) : boundsOf(boxesOf(fixtures, picture));
