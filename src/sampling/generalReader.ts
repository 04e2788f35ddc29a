import type { Grade } from '../colour/colour';
import { RANGES } from '../model/limits';
import * as band from './band';
import * as exactTones from './exactTones';
import { isYuv, type FrameFormat } from './frame';
import { GRADE_AT } from './gradeTable';
import { matrixOf, type YuvMatrix } from './matrix';
import { PixelReader } from './pixelReader';

// V8 folds a module's own constants into its loops, but not those that it imports.
const { NEXT_STOP, SUMS } = band;
const { EXACT_TONES, STEP, exactSlot, steepestRise } = exactTones;
const { tones: TONES_AT } = GRADE_AT;

const FINE_STEPS = 4096;
/** Full lies just within the last step. */
const LAST_PLACE = FINE_STEPS * STEP - 1;

const clip = (value: number) => (value > 1 ? 1 : value > 0 ? value : 0);

function toneBetweenSteps(table: Float64Array, colour: number, value: number, steepest: number): number {
  const place = (value * LAST_PLACE) | 0;
  const at = TONES_AT + colour * (FINE_STEPS + 1) + (place >> 16);
  const past = place & (STEP - 1);
  const rise = table[at + 1] - table[at];
  return rise > steepest && past > 0 ? EXACT_TONES[exactSlot(colour, place)] : table[at] + (past / STEP) * rise;
}

/** Any format, a pixel at a time: generators, pictures, converted clips and 4:4:4. */
export class GeneralReader extends PixelReader {
  readonly full = 1;

  private readonly matrix: YuvMatrix | null;
  /** For RGB, a tone for each value that a sample can have: red's, then green's, then blue's. */
  private readonly tones: Float64Array;
  private revision = 0;

  constructor(format: FrameFormat) {
    const { planar } = format;
    const count = 1 << (planar?.bits ?? 8);
    const hasOwnSteps = !isYuv(planar) && count <= FINE_STEPS;
    super(format, hasOwnSteps ? count - 1 : FINE_STEPS);
    this.matrix = isYuv(planar) ? matrixOf(planar) : null;
    this.tones = hasOwnSteps ? this.table.values.subarray(TONES_AT) : new Float64Array(this.matrix ? 0 : 3 * count);
  }

  override load(pixels: Uint8Array, grade: Grade): void {
    super.load(pixels, grade);
    const { tones, bits } = this;
    const { values, steps, revision } = this.table;
    if (steps !== FINE_STEPS || revision === this.revision) return;
    this.revision = revision;
    const largest = (1 << bits) - 1;
    const steepest = steepestRise(RANGES.saturation.max);
    for (let at = 0; at < tones.length; at++)
      tones[at] = toneBetweenSteps(values, at >> bits, (at & largest) / largest, steepest);
  }

  add(top: number, bottom: number, from: number, to: number, shift: number): void {
    for (let row = top; row < bottom; row++) this.addRow(row, from, to, shift);
  }

  private addRow(row: number, from: number, to: number, shift: number): void {
    const { bytes, bits, matrix, tones } = this;
    const { shiftX } = this.planes[1];
    const { values } = this.table;
    const packed = this.format.planar ? 0 : 1;
    const changesColour = values[GRADE_AT.changesColour] | 0;
    const saturation = values[GRADE_AT.saturation];
    const redGrey = values[GRADE_AT.grey];
    const greenGrey = values[GRADE_AT.grey + 1];
    const blueGrey = values[GRADE_AT.grey + 2];
    const steepest = steepestRise(saturation);
    // As a mask, it keeps a damaged file's spare bits within the tones.
    const largest = (1 << bits) - 1;
    const scale = 1 / largest;
    const greenAt = 1 << bits;
    const blueAt = 2 << bits;
    const firstPlane = this.rowIn(0, row);
    const secondPlane = this.rowIn(1, row);
    const thirdPlane = this.rowIn(2, row);
    for (let stop = from, x = (from + shift) | 0; stop < to;) {
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      stop = NEXT_STOP[stop];
      for (const end = (stop + shift) | 0; x < end; x++) {
        const first = (firstPlane + x) | 0;
        let r, g, b;
        if (packed === 1) {
          const pixel = bytes.getInt32(first << 2, true);
          r = pixel & 255;
          g = (pixel >> 8) & 255;
          b = (pixel >> 16) & 255;
        } else {
          const second = (secondPlane + (x >> shiftX)) | 0;
          const third = (thirdPlane + (x >> shiftX)) | 0;
          // Y, U and V lie in the same planes as green, blue and red.
          if (bits > 8) {
            g = bytes.getUint16(first << 1, true);
            b = bytes.getUint16(second << 1, true);
            r = bytes.getUint16(third << 1, true);
          } else {
            g = bytes.getUint8(first);
            b = bytes.getUint8(second);
            r = bytes.getUint8(third);
          }
        }

        let red, green, blue;
        if (matrix !== null) {
          const luma = matrix.luma * (g - matrix.black);
          const u = b - matrix.neutral;
          const v = r - matrix.neutral;
          red = clip(luma + matrix.redV * v);
          green = clip(luma + matrix.greenU * u + matrix.greenV * v);
          blue = clip(luma + matrix.blueU * u);
          if (changesColour === 1) {
            red = toneBetweenSteps(values, 0, red, steepest);
            green = toneBetweenSteps(values, 1, green, steepest);
            blue = toneBetweenSteps(values, 2, blue, steepest);
          }
        } else if (changesColour === 1) {
          red = tones[r & largest];
          green = tones[greenAt | (g & largest)];
          blue = tones[blueAt | (b & largest)];
        } else {
          red = scale * r;
          green = scale * g;
          blue = scale * b;
        }
        if (saturation !== 1) {
          const grey = redGrey * red + greenGrey * green + blueGrey * blue;
          red = clip(saturation * red + grey);
          green = clip(saturation * green + grey);
          blue = clip(saturation * blue + grey);
        }
        redSum += red;
        greenSum += green;
        blueSum += blue;
      }
      SUMS[3 * stop] += redSum;
      SUMS[3 * stop + 1] += greenSum;
      SUMS[3 * stop + 2] += blueSum;
    }
  }
}
