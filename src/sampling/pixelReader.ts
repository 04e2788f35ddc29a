import type { Grade } from '../colour/colour';
import { gradeColour, changesColour } from '../colour/grade';
import { clamp } from '../colour/maths';
import type { Band } from './band';
import { chromaShiftX, chromaShiftY, type PixelFrame } from './frame';
import { matrixOf } from './matrix';

/** Carries the band's sums on from the entry `at`, over the picture's columns from `from` up to `to`. */
export function readPixels(frame: PixelFrame, grade: Grade, band: Band, from: number, to: number, at: number): void {
  const { width, height, planar, pixels } = frame;
  const { above, below } = band;
  const matrix = planar && planar.layout !== 'gbr' ? matrixOf(planar) : null;
  const [shiftX, shiftY] = planar ? [chromaShiftX(planar), chromaShiftY(planar)] : [0, 0];
  const chromaWidth = (width + shiftX) >> shiftX;
  const chromaSize = chromaWidth * ((height + shiftY) >> shiftY);
  const bits = planar?.bits ?? 8;
  const full = 2 ** bits - 1;
  const graded = changesColour(grade);
  const sample = (index: number) => (bits > 8 ? pixels[2 * index] + 256 * pixels[2 * index + 1] : pixels[index]);
  const sums = [0, 1, 2].map((colour) => below[at + colour] - above[at + colour]);
  for (let x = from; x < to; x++) {
    for (let y = band.top; y < band.bottom; y++) {
      const pixel = y * width + x;
      const chroma = width * height + (y >> shiftY) * chromaWidth + (x >> shiftX);
      let r = sample(planar ? chroma + chromaSize : 4 * pixel) / full;
      let g = sample(planar ? pixel : 4 * pixel + 1) / full;
      let b = sample(planar ? chroma : 4 * pixel + 2) / full;
      if (matrix) {
        const luma = (sample(pixel) - matrix.black) * matrix.luma;
        const u = sample(chroma) - matrix.neutral;
        const v = sample(chroma + chromaSize) - matrix.neutral;
        r = clamp(luma + matrix.redV * v, 0, 1);
        g = clamp(luma + matrix.greenU * u + matrix.greenV * v, 0, 1);
        b = clamp(luma + matrix.blueU * u, 0, 1);
      }
      if (graded) [r, g, b] = gradeColour(grade, [r, g, b]);
      sums[0] += r;
      sums[1] += g;
      sums[2] += b;
    }
    at += 3;
    for (let colour = 0; colour < 3; colour++) below[at + colour] = above[at + colour] + sums[colour];
  }
}
