import type { Triple } from '../../colour/colour';
import { clamp } from '../../colour/maths';
import { map3 } from '../../colour/primaries';
import { placeIn, planesOf, type PixelFrame } from '../../sampling/frame';
import { matrixOf, rgbOf } from '../../sampling/matrix';

/** One pixel's code values, 0–1. The frame has 8 bits. */
export function codesAt(frame: PixelFrame, column: number, row: number): Triple {
  const { width, planar, pixels } = frame;
  if (!planar) return map3([0, 1, 2], (colour) => pixels[4 * (row * width + column) + colour] / 255);
  const [first, second, third] = planesOf(frame).map((plane) => pixels[placeIn(plane, column, row)]);
  if (planar.layout === 'gbr') return map3([third, first, second], (code) => code / 255);
  return map3(rgbOf(matrixOf(planar), first, second, third), (code) => clamp(code, 0, 1));
}
