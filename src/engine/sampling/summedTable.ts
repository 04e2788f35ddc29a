import type { Grade } from '../../colour/colour';
import { changesColour, gradeTone, LUMA } from '../../colour/grade';
import { clamp } from '../../colour/maths';
import type { Frame } from '../frameSource';
import { createPlanes, type Planes } from './planes';

/** The graded picture as a summed-area table, and the part of it that pan and tilt bring onto the Stage. */
export class SummedTable {
  width = 0;
  height = 0;
  /** For each pixel corner, in rows of `width + 1`, the sum of the code values (0–255) above and to its left. */
  sums = createPlanes(0);
  /** The Stage's top left corner in the picture, in pixels. */
  offsetX = 0;
  offsetY = 0;
  /** The pixels at the Stage's edges. Columns count on past `width` where the picture wraps. */
  firstColumn = 0;
  lastColumn = 0;
  firstRow = 0;
  lastRow = 0;

  private bytes = new Uint8Array(0);
  private pixels = new Int32Array(0);
  private readonly tones = createPlanes(256);
  private readonly gradeInUse = new Float64Array(11).fill(NaN);

  /** Returns whether the Stage's picture changed. */
  update(frame: Frame, isNewFrame: boolean, grade: Grade): boolean {
    if (isNewFrame) this.takeFrame(frame);
    const stale = this.takeGrade(grade) || isNewFrame;
    if (stale) sumPixels(this, this.pixels, changesColour(grade) ? this.tones : null, grade.saturation);
    return this.aim(grade) || stale;
  }

  private takeFrame({ width, height, pixels }: Frame): void {
    if (width !== this.width || height !== this.height) {
      this.width = width;
      this.height = height;
      this.sums = createPlanes((width + 1) * (height + 1));
      this.pixels = new Int32Array(width * height);
      this.bytes = new Uint8Array(this.pixels.buffer);
    }
    // The copy is aligned, so a pixel takes one read instead of three.
    this.bytes.set(pixels);
  }

  private takeGrade(grade: Grade): boolean {
    const { exposure, saturation, lift, gamma, gain } = grade;
    const known = this.gradeInUse;
    const reexposed = known[9] !== exposure;
    let changed = known[10] !== saturation;
    known[9] = exposure;
    known[10] = saturation;
    for (let colour = 0; colour < 3; colour++) {
      const at = 3 * colour;
      const same = known[at] === lift[colour] && known[at + 1] === gamma[colour] && known[at + 2] === gain[colour];
      if (same && !reexposed) continue;
      known[at] = lift[colour];
      known[at + 1] = gamma[colour];
      known[at + 2] = gain[colour];
      const tones = colour === 0 ? this.tones.red : colour === 1 ? this.tones.green : this.tones.blue;
      for (let code = 0; code < 256; code++) tones[code] = 255 * gradeTone(grade, colour, code / 255);
      changed = true;
    }
    return changed;
  }

  private aim({ pan, tilt }: Grade): boolean {
    const { width, height } = this;
    const offsetX = (width - (pan * width) / 360) % width;
    const offsetY = (tilt * height) / 180;
    const moved = offsetX !== this.offsetX || offsetY !== this.offsetY;
    this.offsetX = offsetX;
    this.offsetY = offsetY;
    this.firstColumn = Math.floor(offsetX);
    this.lastColumn = Math.ceil(offsetX) + width - 1;
    this.firstRow = clamp(Math.floor(offsetY), 0, height - 1);
    this.lastRow = clamp(Math.ceil(offsetY) + height - 1, 0, height - 1);
    return moved;
  }
}

/** The engine's hottest loop. It calls nothing, because Hermes would not inline it. */
function sumPixels({ width, height, sums }: SummedTable, pixels: Int32Array, tones: Planes | null, saturation: number) {
  const { red, green, blue } = sums;
  const graded = tones !== null;
  const { red: redTones, green: greenTones, blue: blueTones } = tones ?? sums;
  const saturated = saturation !== 1;
  const redGrey = LUMA[0] * (1 - saturation);
  const greenGrey = LUMA[1] * (1 - saturation);
  const blueGrey = LUMA[2] * (1 - saturation);
  const stride = width + 1;

  for (let row = 0; row < height; row++) {
    let redSum = 0;
    let greenSum = 0;
    let blueSum = 0;
    const toCorner = row + 1;
    for (let at = row * width, end = at + width; at < end; at++) {
      const pixel = pixels[at];
      let r = pixel & 255;
      let g = (pixel >> 8) & 255;
      let b = (pixel >> 16) & 255;
      if (graded) {
        r = redTones[r];
        g = greenTones[g];
        b = blueTones[b];
        if (saturated) {
          const grey = redGrey * r + greenGrey * g + blueGrey * b;
          r = grey + saturation * r;
          g = grey + saturation * g;
          b = grey + saturation * b;
          r = r < 0 ? 0 : r > 255 ? 255 : r;
          g = g < 0 ? 0 : g > 255 ? 255 : g;
          b = b < 0 ? 0 : b > 255 ? 255 : b;
        }
      }
      const above = at + toCorner;
      const corner = above + stride;
      red[corner] = red[above] + (redSum += r);
      green[corner] = green[above] + (greenSum += g);
      blue[corner] = blue[above] + (blueSum += b);
    }
  }
}
