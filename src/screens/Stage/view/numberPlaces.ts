import { boxOf, type PictureBox, type Placed, type Point } from '../../../model/box';
import type { Size } from '../../../show/media/sizes';
import { alongLength } from './geometry';
import { CROWD } from './viewport';

/** In points. */
const DIGIT = { width: 8.5, height: 16 };
/** A number that would touch another tries these distances along its fixture. */
const SHIFTS = [0, 18, 36];

/** Where each fixture's number goes. One with no room has none, and nor has a crowd until it is zoomed. */
export function numberPlaces(fixtures: readonly Placed[], picture: PictureBox, view: Size) {
  const inView = [];
  for (const [at, fixture] of fixtures.entries()) {
    const box = boxOf(fixture, picture);
    if (box.x >= 0 && box.y >= 0 && box.x <= view.width && box.y <= view.height) inView.push({ box, number: at + 1 });
    if (inView.length > CROWD) return [];
  }

  const places: (Point & { number: number; width: number })[] = [];
  for (const { box, number } of inView) {
    const width = DIGIT.width * String(number).length + 5;
    const isFree = ({ x, y }: Point) =>
      places.every(
        (other) => Math.abs(other.x - x) >= (other.width + width) / 2 || Math.abs(other.y - y) >= DIGIT.height,
      );
    const place = SHIFTS.filter((shift) => shift <= Math.max(box.halfWidth, box.halfHeight))
      .map((shift) => alongLength(box, shift))
      .find(isFree);
    if (place) places.push({ ...place, number, width });
  }
  return places;
}
