// The hottest loops on a computer. They keep to 32-bit integers, and `| 0` spares V8 its check for overflow.
import type { Grade } from '../colour/colour';
import * as band from './band';
import * as exactTones from './exactTones';
import type { FrameFormat, Yuv } from './frame';
import { GRADE_AT } from './gradeTable';
import { matrixOf, type YuvMatrix } from './matrix';
import { PixelReader } from './pixelReader';

// V8 folds a module's own constants into its loops, but not those that it imports.
const { NEXT_STOP, SUMS } = band;
const { EXACT_TONES, STEP, exactSlot, steepestRise } = exactTones;
const { imul, round } = Math;

const FULL = 0xffff;
/** Luma is scaled to this depth, where each of its values has a step of the grade table to itself. */
const TABLE_BITS = 12;
/** The bits after the point in saturation's factors. */
const MIX_BITS = 13;

/** Where each colour's part of `TONES` starts, and where black lies in it. YUV reaches far below black and above full. */
const GREEN_AT = 0x4000;
const BLUE_AT = 2 * GREEN_AT;
const BLACK_AT = 0x1800;
/** Each step's clipped tone, or `STEEP`. V8 takes it as a constant only where a loop has given it a local name. */
const TONES = new Int32Array(3 * GREEN_AT);
/** It turns the sum of a whole run of two rows negative. */
const STEEP = -2 * band.LONGEST_RUN * FULL;

function addRun(stop: number, red: number, green: number, blue: number): void {
  const at = imul(3, stop);
  SUMS[at] += red;
  SUMS[(at + 1) | 0] += green;
  SUMS[(at + 2) | 0] += blue;
}

/** The pixels that a row's loop put aside, since a call would slow it: each one's stop and column, in 16 bits each. */
const STEEP_PIXELS = new Int32Array(band.WIDEST_FRAME);

const clip = (value: number) => ((value & ~FULL) === 0 ? value : ~(value >> 31) & FULL);

const mixed = (saturation: number, tone: number, grey: number) => clip((imul(saturation, tone) + grey) >> MIX_BITS);

/** Nearly all video: YUV of up to 12 bits, in which two pixels side by side share their chroma. */
export class VideoReader extends PixelReader {
  readonly full = FULL;

  private readonly matrix: YuvMatrix;
  /** The matrix in places; each colour's place in its tones where Y, U and V are 0; and black's. */
  private readonly places = { redV: 0, greenU: 0, greenV: 0, blueU: 0, red: 0, green: 0, blue: 0, black: 0 };
  private readonly mix = { saturation: 0, redGrey: 0, greenGrey: 0, blueGrey: 0 };

  static reads({ layout, bits }: Yuv): boolean {
    return layout !== 'yuv444' && bits <= TABLE_BITS;
  }

  constructor(format: FrameFormat, yuv: Yuv) {
    const matrix = matrixOf(yuv);
    super(format, round(2 ** (TABLE_BITS - yuv.bits) / matrix.luma));
    this.matrix = matrix;
  }

  override load(pixels: Uint8Array, grade: Grade): void {
    super.load(pixels, grade);
    this.loadMatrix(this.loadTones());
    const { mix } = this;
    const { values } = this.table;
    mix.saturation = round(values[GRADE_AT.saturation] * (1 << MIX_BITS)) | 0;
    mix.redGrey = round(values[GRADE_AT.grey] * (1 << MIX_BITS)) | 0;
    mix.blueGrey = round(values[GRADE_AT.grey + 2] * (1 << MIX_BITS)) | 0;
    // Green takes what rounding left over, so that a grey stays exactly as it is.
    mix.greenGrey = (1 << MIX_BITS) - mix.saturation - mix.redGrey - mix.blueGrey;
  }

  add(top: number, bottom: number, from: number, to: number, shift: number): void {
    if (this.mix.saturation !== 1 << MIX_BITS) {
      for (let row = top; row < bottom; row++) this.addSlowly(row, from, to, shift);
      return;
    }
    for (let row = top, rows = 1; row < bottom; row += rows) {
      rows = this.shiftY === 1 && this.bits === 8 && (row & 1) === 0 && row + 1 < bottom ? 2 : 1;
      for (let stop = from; stop < to; stop = NEXT_STOP[stop]) {
        stop = rows === 2 ? this.addSquares(row, stop, to, shift) : this.addPairs(row, stop, to, shift);
        if (stop === to) break;
        for (let y = row; y < row + rows; y++) this.addSlowly(y, stop, NEXT_STOP[stop], shift);
      }
    }
  }

  /** Returns whether any step is steep. */
  private loadTones(): boolean {
    const { values, steps } = this.table;
    const steepest = steepestRise(values[GRADE_AT.saturation]);
    let anySteep = false;
    for (let start = 0, from = GRADE_AT.tones; start < TONES.length; start += GREEN_AT, from += steps + 1) {
      const black = start + BLACK_AT;
      TONES.fill(round(FULL * values[from]), start, black + 1);
      TONES.fill(round(FULL * values[from + steps]), black + steps, start + GREEN_AT);
      for (let step = 1; step <= steps; step++) {
        const steep = values[from + step] - values[from + step - 1] > steepest;
        TONES[black + step] = steep ? STEEP : (FULL * values[from + step] + 0.5) | 0;
        anySteep ||= steep;
      }
    }
    return anySteep;
  }

  private loadMatrix(anySteep: boolean): void {
    const { matrix, places } = this;
    const full = STEP * this.table.steps;
    places.redV = round(full * matrix.redV) | 0;
    places.greenU = round(full * matrix.greenU) | 0;
    places.greenV = round(full * matrix.greenV) | 0;
    places.blueU = round(full * matrix.blueU) | 0;
    // A place takes the nearest step. Taking the next one instead keeps black, which is common, out of a steep step.
    places.black = BLACK_AT * STEP + (anySteep ? STEP - 1 : STEP >> 1);
    const origin = places.black - round(full * matrix.luma * matrix.black);
    places.red = (origin - matrix.neutral * places.redV) | 0;
    places.green = (origin - matrix.neutral * (places.greenU + places.greenV)) | 0;
    places.blue = (origin - matrix.neutral * places.blueU) | 0;
  }

  /** 8-bit 4:2:0, two rows at a time. It returns the stop that it reached: `to`, or the one before a steep tone. */
  private addSquares(row: number, from: number, to: number, shift: number): number {
    const { bytes } = this;
    const tones = TONES;
    const { redV, greenU, greenV, blueU, red, green, blue } = this.places;
    const upper = imul(row, this.format.width);
    const lower = (upper + this.format.width) | 0;
    const us = (this.lumaSize + imul(row >> 1, this.chromaWidth)) | 0;
    const vs = (us + this.chromaSize) | 0;
    for (let stop = from; stop < to; stop = NEXT_STOP[stop]) {
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      for (let x = (stop + shift) | 0, end = (NEXT_STOP[stop] + shift) | 0; x < end; x = (x + 1) | 0) {
        const u = bytes.getUint8((us + (x >> 1)) | 0);
        const v = bytes.getUint8((vs + (x >> 1)) | 0);
        const r = (red + imul(redV, v)) >>> 16;
        const g = ((green + imul(greenU, u) + imul(greenV, v)) >>> 16) + GREEN_AT;
        const b = ((blue + imul(blueU, u)) >>> 16) + BLUE_AT;
        const above = bytes.getUint16((upper + x) | 0, true);
        const below = bytes.getUint16((lower + x) | 0, true);
        let one = (above & 255) << 4;
        let other = (below & 255) << 4;
        redSum = (redSum + tones[r + one] + tones[r + other]) | 0;
        greenSum = (greenSum + tones[g + one] + tones[g + other]) | 0;
        blueSum = (blueSum + tones[b + one] + tones[b + other]) | 0;
        // A run can start or end in the middle of a pair.
        if ((x & 1) === 1 || (x = (x + 1) | 0) === end) continue;
        one = (above >> 8) << 4;
        other = (below >> 8) << 4;
        redSum = (redSum + tones[r + one] + tones[r + other]) | 0;
        greenSum = (greenSum + tones[g + one] + tones[g + other]) | 0;
        blueSum = (blueSum + tones[b + one] + tones[b + other]) | 0;
      }
      if ((redSum | greenSum | blueSum) < 0) return stop;
      addRun(NEXT_STOP[stop], redSum, greenSum, blueSum);
    }
    return to;
  }

  /** The same for one row of any depth. */
  private addPairs(row: number, from: number, to: number, shift: number): number {
    const { bytes } = this;
    const tones = TONES;
    const { redV, greenU, greenV, blueU, red, green, blue } = this.places;
    const largest = (1 << this.bits) - 1;
    const scale = 1 << (TABLE_BITS - this.bits);
    const ys = imul(row, this.format.width);
    const us = (this.lumaSize + imul(row >> this.shiftY, this.chromaWidth)) | 0;
    const vs = (us + this.chromaSize) | 0;
    for (let stop = from; stop < to; stop = NEXT_STOP[stop]) {
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      for (let x = (stop + shift) | 0, end = (NEXT_STOP[stop] + shift) | 0; x < end; x = (x + 1) | 0) {
        const u = sampleAt(bytes, (us + (x >> 1)) | 0, largest);
        const v = sampleAt(bytes, (vs + (x >> 1)) | 0, largest);
        const r = (red + imul(redV, v)) >>> 16;
        const g = ((green + imul(greenU, u) + imul(greenV, v)) >>> 16) + GREEN_AT;
        const b = ((blue + imul(blueU, u)) >>> 16) + BLUE_AT;
        let luma = imul(sampleAt(bytes, (ys + x) | 0, largest), scale);
        redSum = (redSum + tones[(r + luma) | 0]) | 0;
        greenSum = (greenSum + tones[(g + luma) | 0]) | 0;
        blueSum = (blueSum + tones[(b + luma) | 0]) | 0;
        if ((x & 1) === 1 || (x = (x + 1) | 0) === end) continue;
        luma = imul(sampleAt(bytes, (ys + x) | 0, largest), scale);
        redSum = (redSum + tones[(r + luma) | 0]) | 0;
        greenSum = (greenSum + tones[(g + luma) | 0]) | 0;
        blueSum = (blueSum + tones[(b + luma) | 0]) | 0;
      }
      if ((redSum | greenSum | blueSum) < 0) return stop;
      addRun(NEXT_STOP[stop], redSum, greenSum, blueSum);
    }
    return to;
  }

  /** One row with any grade: for saturation and steep tones. */
  private addSlowly(row: number, from: number, to: number, shift: number): void {
    for (let at = 0, end = this.addAllButSteep(row, from, to, shift); at < end; at++) {
      this.addSteepPixel(row, STEEP_PIXELS[at] & 0xffff, STEEP_PIXELS[at] >>> 16);
    }
  }

  private addSteepPixel(row: number, x: number, stop: number): void {
    const { bytes, bits, places } = this;
    const { saturation, redGrey, greenGrey, blueGrey } = this.mix;
    const largest = (1 << bits) - 1;
    const chroma = this.lumaSize + (row >> this.shiftY) * this.chromaWidth + (x >> 1);
    const u = sampleAt(bytes, chroma, largest);
    const v = sampleAt(bytes, chroma + this.chromaSize, largest);
    const luma = imul(sampleAt(bytes, row * this.format.width + x, largest), STEP << (TABLE_BITS - bits));
    const r = this.toneAt(0, (luma + places.red + imul(places.redV, v)) | 0);
    const g = this.toneAt(1, (luma + places.green + imul(places.greenU, u) + imul(places.greenV, v)) | 0);
    const b = this.toneAt(2, (luma + places.blue + imul(places.blueU, u)) | 0);
    const grey = (imul(redGrey, r) + imul(greenGrey, g) + imul(blueGrey, b)) | 0;
    addRun(stop, mixed(saturation, r, grey), mixed(saturation, g, grey), mixed(saturation, b, grey));
  }

  private toneAt(colour: number, place: number): number {
    const tone = TONES[(place >>> 16) + colour * GREEN_AT];
    return tone >= 0 ? tone : (FULL * EXACT_TONES[exactSlot(colour, (place - this.places.black) | 0)] + 0.5) | 0;
  }

  /** Returns how much of `STEEP_PIXELS` it filled. */
  private addAllButSteep(row: number, from: number, to: number, shift: number): number {
    const steepPixels = STEEP_PIXELS;
    const nextStop = NEXT_STOP;
    let filled = 0;
    const { bytes } = this;
    const tones = TONES;
    const { redV, greenU, greenV, blueU, red, green, blue } = this.places;
    const { saturation, redGrey, greenGrey, blueGrey } = this.mix;
    const largest = (1 << this.bits) - 1;
    const scale = 1 << (TABLE_BITS - this.bits);
    const ys = imul(row, this.format.width);
    const us = (this.lumaSize + imul(row >> this.shiftY, this.chromaWidth)) | 0;
    const vs = (us + this.chromaSize) | 0;
    for (let stop = from | 0; stop < to;) {
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      let x = (stop + shift) | 0;
      stop = nextStop[stop];
      for (const end = (stop + shift) | 0; x < end; x = (x + 1) | 0) {
        const u = sampleAt(bytes, (us + (x >> 1)) | 0, largest);
        const v = sampleAt(bytes, (vs + (x >> 1)) | 0, largest);
        const redAt = (red + imul(redV, v)) >>> 16;
        const greenAt = ((green + imul(greenU, u) + imul(greenV, v)) >>> 16) + GREEN_AT;
        const blueAt = ((blue + imul(blueU, u)) >>> 16) + BLUE_AT;
        let luma = imul(sampleAt(bytes, (ys + x) | 0, largest), scale);
        let r = tones[(redAt + luma) | 0];
        let g = tones[(greenAt + luma) | 0];
        let b = tones[(blueAt + luma) | 0];
        if ((r | g | b) < 0) steepPixels[filled++] = (stop << 16) | x;
        else {
          const grey = (imul(redGrey, r) + imul(greenGrey, g) + imul(blueGrey, b)) | 0;
          redSum = (redSum + mixed(saturation, r, grey)) | 0;
          greenSum = (greenSum + mixed(saturation, g, grey)) | 0;
          blueSum = (blueSum + mixed(saturation, b, grey)) | 0;
        }
        if ((x & 1) === 1 || (x = (x + 1) | 0) === end) continue;
        luma = imul(sampleAt(bytes, (ys + x) | 0, largest), scale);
        r = tones[(redAt + luma) | 0];
        g = tones[(greenAt + luma) | 0];
        b = tones[(blueAt + luma) | 0];
        if ((r | g | b) < 0) steepPixels[filled++] = (stop << 16) | x;
        else {
          const grey = (imul(redGrey, r) + imul(greenGrey, g) + imul(blueGrey, b)) | 0;
          redSum = (redSum + mixed(saturation, r, grey)) | 0;
          greenSum = (greenSum + mixed(saturation, g, grey)) | 0;
          blueSum = (blueSum + mixed(saturation, b, grey)) | 0;
        }
      }
      addRun(stop, redSum, greenSum, blueSum);
    }
    return filled;
  }
}

/** A damaged file can set a deep sample's spare bits, which would lead outside the tones. */
const sampleAt = (bytes: DataView, at: number, largest: number) =>
  largest === 255 ? bytes.getUint8(at) : bytes.getUint16(at << 1, true) & largest;
