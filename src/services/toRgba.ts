import { chromaShiftX, chromaShiftY, type PixelFrame } from '../sampling/frame';
import { matrixOf } from '../sampling/matrix';

/** The code values of a frame in 8-bit planes, as opaque RGBA. */
export function toRgba({ width, height, planar, pixels }: PixelFrame): Uint8Array {
  if (!planar) return pixels;
  const size = width * height;
  const rgba = new Uint8ClampedArray(4 * size).fill(255);
  if (planar.layout === 'gbr') {
    for (let at = 0; at < size; at++) {
      rgba[4 * at] = pixels[2 * size + at];
      rgba[4 * at + 1] = pixels[at];
      rgba[4 * at + 2] = pixels[size + at];
    }
    return new Uint8Array(rgba.buffer);
  }

  const { black, luma, neutral, redV, greenU, greenV, blueU } = matrixOf(planar);
  const [shiftX, shiftY] = [chromaShiftX(planar), chromaShiftY(planar)];
  const chromaWidth = (width + shiftX) >> shiftX;
  const chromaSize = (pixels.length - size) / 2;
  for (let y = 0, at = 0; y < height; y++) {
    const chromaRow = size + (y >> shiftY) * chromaWidth;
    for (let x = 0; x < width; x++, at++) {
      const grey = 255 * luma * (pixels[at] - black);
      const u = 255 * (pixels[chromaRow + (x >> shiftX)] - neutral);
      const v = 255 * (pixels[chromaRow + (x >> shiftX) + chromaSize] - neutral);
      rgba[4 * at] = grey + redV * v;
      rgba[4 * at + 1] = grey + greenU * u + greenV * v;
      rgba[4 * at + 2] = grey + blueU * u;
    }
  }
  return new Uint8Array(rgba.buffer);
}
