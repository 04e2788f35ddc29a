import type { Grade } from '../../colour/colour';
import { changesColour, gradeTone, LUMA } from '../../colour/grade';
import { clamp } from '../../colour/maths';
import type { Frame } from '../frameSource';
import { createPlanes, type Planes } from './planes';

/** The tones carry the saturation, and a pixel's grey is worked out from them, so it cannot quite be 0. */
const LEAST_SATURATION = 1e-9;

/** The graded and panned picture as a summed-area table, and where the Stage lies on it. */
export class SummedTable {
  width = 0;
  height = 0;
  /** The corners in a row. It starts at `leftColumn`, wraps, and ends with that column again, as the Stage may. */
  stride = 0;
  leftColumn = 0;
  /** For each pixel corner, the sum of the code values (0–255) above and to its left. */
  sums = createPlanes(0);
  /** The Stage's top left corner in the table, in pixels. */
  offsetX = 0;
  offsetY = 0;
  /** Counts the changes in those two. */
  moves = 0;
  /** The pixels at the Stage's edges. The first column is 0. */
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
    const { moves } = this;
    const saturation = Math.max(grade.saturation, LEAST_SATURATION);
    const regraded = this.takeGrade(grade, saturation);
    const stale = this.aim(grade) || regraded || isNewFrame;
    if (stale) sumPixels(this, this.pixels, changesColour(grade) ? this.tones : null, saturation);
    return stale || this.moves !== moves;
  }

  private takeFrame({ width, height, pixels }: Frame): void {
    if (width !== this.width || height !== this.height) {
      this.width = width;
      this.height = height;
      this.stride = width + 2;
      this.sums = createPlanes(this.stride * (height + 1));
      this.pixels = new Int32Array(width * height);
      this.bytes = new Uint8Array(this.pixels.buffer);
    }
    // The copy is aligned, so a pixel takes one read instead of three.
    this.bytes.set(pixels);
  }

  private takeGrade(grade: Grade, saturation: number): boolean {
    const { exposure, lift, gamma, gain } = grade;
    const known = this.gradeInUse;
    const allChanged = known[9] !== exposure || known[10] !== saturation;
    let changed = false;
    known[9] = exposure;
    known[10] = saturation;
    for (let colour = 0; colour < 3; colour++) {
      const at = 3 * colour;
      const same = known[at] === lift[colour] && known[at + 1] === gamma[colour] && known[at + 2] === gain[colour];
      if (same && !allChanged) continue;
      known[at] = lift[colour];
      known[at + 1] = gamma[colour];
      known[at + 2] = gain[colour];
      const tones = colour === 0 ? this.tones.red : colour === 1 ? this.tones.green : this.tones.blue;
      for (let code = 0; code < 256; code++) tones[code] = 255 * saturation * gradeTone(grade, colour, code / 255);
      changed = true;
    }
    return changed;
  }

  /** Returns whether another of the picture's columns now comes first. */
  private aim({ pan, tilt }: Grade): boolean {
    const { width, height, leftColumn } = this;
    const left = (width - (pan * width) / 360) % width;
    const offsetX = left - Math.floor(left);
    const offsetY = (tilt * height) / 180;
    if (offsetX !== this.offsetX || offsetY !== this.offsetY) {
      this.offsetX = offsetX;
      this.offsetY = offsetY;
      this.moves++;
    }
    this.leftColumn = Math.floor(left);
    this.lastColumn = Math.ceil(offsetX) + width - 1;
    this.firstRow = clamp(Math.floor(offsetY), 0, height - 1);
    this.lastRow = clamp(Math.ceil(offsetY) + height - 1, 0, height - 1);
    return this.leftColumn !== leftColumn;
  }
}

/** The engine's hottest loop. It calls nothing, because Hermes would not inline it. */
function sumPixels(table: SummedTable, pixels: Int32Array, tones: Planes | null, saturation: number): void {
  const { width, height, stride, leftColumn, sums } = table;
  const { red, green, blue } = sums;
  const graded = tones !== null;
  const { red: redTones, green: greenTones, blue: blueTones } = tones ?? sums;
  const redGrey = LUMA[0] * (1 / saturation - 1);
  const greenGrey = LUMA[1] * (1 / saturation - 1);
  const blueGrey = LUMA[2] * (1 / saturation - 1);

  for (let row = 0; row < height; row++) {
    const rowStart = row * width;
    const rowEnd = rowStart + width;
    let redSum = 0;
    let greenSum = 0;
    let blueSum = 0;
    let at = rowStart + leftColumn;
    for (let above = row * stride + 1, end = (row + 1) * stride; above < end; above++) {
      const pixel = pixels[at];
      let r = pixel & 255;
      let g = (pixel >> 8) & 255;
      let b = (pixel >> 16) & 255;
      if (graded) {
        r = redTones[r];
        g = greenTones[g];
        b = blueTones[b];
        const grey = redGrey * r + greenGrey * g + blueGrey * b;
        r += grey;
        g += grey;
        b += grey;
        if (r > 255) r = 255;
        else if (r < 0) r = 0;
        if (g > 255) g = 255;
        else if (g < 0) g = 0;
        if (b > 255) b = 255;
        else if (b < 0) b = 0;
      }
      const corner = above + stride;
      red[corner] = red[above] + (redSum += r);
      green[corner] = green[above] + (greenSum += g);
      blue[corner] = blue[above] + (blueSum += b);
      if (++at >= rowEnd) at = rowStart;
    }
  }
}
