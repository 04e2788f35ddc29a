import type { Triple } from '../../colour/colour';
import { clamp } from '../../colour/maths';
import { map3 } from '../../colour/primaries';
import type { PixelFrame } from '../../sampling/frame';
import { matrixOf, rgbOf } from '../../sampling/matrix';

/** One pixel's code values, 0–1. The frame has 8 bits, and if it is YUV, is 4:2:0. */
export function codesAt({ width, height, planar, pixels }: PixelFrame, column: number, row: number): Triple {
  const size = width * height;
  const at = row * width + column;
  if (!planar) return map3([0, 1, 2], (colour) => pixels[4 * at + colour] / 255);
  if (planar.layout === 'gbr') return map3([2, 0, 1], (plane) => pixels[plane * size + at] / 255);
  const u = size + (row >> 1) * Math.ceil(width / 2) + (column >> 1);
  const v = u + (pixels.length - size) / 2;
  return map3(rgbOf(matrixOf(planar), pixels[at], pixels[u], pixels[v]), (code) => clamp(code, 0, 1));
}
