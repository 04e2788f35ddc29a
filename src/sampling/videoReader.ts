// The hottest loops on a computer. They keep to 32-bit integers, and `| 0` spares V8 its check for overflow.
import type { Grade } from '../colour/colour';
import * as band from './band';
import { WIDEST_FRAME, type FrameFormat, type Yuv } from './frame';
import { matrixOf } from './matrix';
import { PixelReader } from './pixelReader';
import * as videoTones from './videoTones';

// V8 folds a module's own constants into its loops, but not those that it imports. It takes an array as a constant only
// where a loop has given it a local name.
const { NEXT_STOP, SUMS } = band;
const { BLUE_AT, COLOUR_BITS, COLOURS, FULL, GREEN_AT, MIX_BITS, TABLE_BITS, TONES, clip } = videoTones;
const { imul, round } = Math;

/** Where `COLOURS` holds a chroma's lumas. They lie in a row, so a slot needs to name only its chroma. */
const lumasOf = (chroma: number) => (imul(chroma, 0x61c88647) >>> (32 - COLOUR_BITS)) << 2;

function addRun(stop: number, red: number, green: number, blue: number): void {
  const at = imul(3, stop);
  SUMS[at] += red;
  SUMS[(at + 1) | 0] += green;
  SUMS[(at + 2) | 0] += blue;
}

/** The pixels that a row's loop put aside, since a call would slow it: each one's stop and column, in 16 bits each. */
const STEEP_PIXELS = new Int32Array(WIDEST_FRAME);

/** Nearly all video: YUV of up to 12 bits, in which two pixels side by side share their chroma. */
export class VideoReader extends PixelReader {
  readonly full = FULL;

  private readonly tones: videoTones.VideoTones;

  static reads({ layout, bits }: Yuv): boolean {
    return layout !== 'yuv444' && bits <= TABLE_BITS;
  }

  constructor(format: FrameFormat, yuv: Yuv) {
    const matrix = matrixOf(yuv);
    super(format, round(2 ** (TABLE_BITS - yuv.bits) / matrix.luma));
    this.tones = new videoTones.VideoTones(matrix, yuv.bits);
  }

  override load(pixels: Uint8Array, grade: Grade): void {
    super.load(pixels, grade);
    this.tones.load(this.table);
  }

  add(top: number, bottom: number, from: number, to: number, shift: number): void {
    const { saturates } = this.tones;
    for (let row = top; row < bottom; row++) {
      // A steep tone has others near it, so the quick loop is not tried again in its row.
      if (this.planes[1].shiftY === 1 && this.bits === 8 && (row & 1) === 0 && row + 1 < bottom) {
        const stop = saturates ? from : this.addSquares(row, from, to, shift);
        if (stop < to) this.addSquaresByColour(row, stop, to, shift);
        row++;
      } else {
        const stop = saturates ? from : this.addPairs(row, from, to, shift);
        if (stop < to) this.addSlowly(row, stop, to, shift);
      }
    }
  }

  /** 8-bit 4:2:0, two rows at a time. It returns the stop that it reached: `to`, or the one before a steep tone. */
  private addSquares(row: number, from: number, to: number, shift: number): number {
    const { bytes } = this;
    const tones = TONES;
    const { redV, greenU, greenV, blueU, red, green, blue } = this.tones.places;
    const upper = this.rowIn(0, row);
    const lower = this.rowIn(0, row + 1);
    const us = this.rowIn(1, row);
    const vs = this.rowIn(2, row);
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
    const { redV, greenU, greenV, blueU, red, green, blue } = this.tones.places;
    const largest = (1 << this.bits) - 1;
    const scale = 1 << (TABLE_BITS - this.bits);
    const ys = this.rowIn(0, row);
    const us = this.rowIn(1, row);
    const vs = this.rowIn(2, row);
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

  /** Two rows of 8-bit 4:2:0 with any grade. Such a frame has far fewer colours than pixels, so each is graded once. */
  private addSquaresByColour(row: number, from: number, to: number, shift: number): void {
    const { bytes, tones } = this;
    const colours = COLOURS;
    const upper = this.rowIn(0, row);
    const lower = this.rowIn(0, row + 1);
    const us = this.rowIn(1, row);
    const vs = this.rowIn(2, row);
    for (let stop = from; stop < to; stop = NEXT_STOP[stop]) {
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      for (let x = (stop + shift) | 0, end = (NEXT_STOP[stop] + shift) | 0; x < end; x = (x + 1) | 0) {
        const chroma = (bytes.getUint8((us + (x >> 1)) | 0) << 16) | bytes.getUint8((vs + (x >> 1)) | 0);
        const above = bytes.getUint16((upper + x) | 0, true);
        const below = bytes.getUint16((lower + x) | 0, true);
        const lumas = lumasOf(chroma);
        let one = (lumas + ((above & 255) << 2)) | 0;
        let other = (lumas + ((below & 255) << 2)) | 0;
        if (colours[one] !== chroma) tones.gradeInto(one, above & 255, chroma);
        if (colours[other] !== chroma) tones.gradeInto(other, below & 255, chroma);
        redSum = (redSum + colours[one | 1] + colours[other | 1]) | 0;
        greenSum = (greenSum + colours[one | 2] + colours[other | 2]) | 0;
        blueSum = (blueSum + colours[one | 3] + colours[other | 3]) | 0;
        if ((x & 1) === 1 || (x = (x + 1) | 0) === end) continue;
        one = (lumas + ((above >> 8) << 2)) | 0;
        other = (lumas + ((below >> 8) << 2)) | 0;
        if (colours[one] !== chroma) tones.gradeInto(one, above >> 8, chroma);
        if (colours[other] !== chroma) tones.gradeInto(other, below >> 8, chroma);
        redSum = (redSum + colours[one | 1] + colours[other | 1]) | 0;
        greenSum = (greenSum + colours[one | 2] + colours[other | 2]) | 0;
        blueSum = (blueSum + colours[one | 3] + colours[other | 3]) | 0;
      }
      addRun(NEXT_STOP[stop], redSum, greenSum, blueSum);
    }
  }

  /** One row of any depth, with any grade. */
  private addSlowly(row: number, from: number, to: number, shift: number): void {
    const { bytes } = this;
    const largest = (1 << this.bits) - 1;
    const ys = this.rowIn(0, row);
    const us = this.rowIn(1, row);
    const vs = this.rowIn(2, row);
    for (let at = 0, end = this.addAllButSteep(row, from, to, shift); at < end; at++) {
      const x = STEEP_PIXELS[at] & 0xffff;
      const u = sampleAt(bytes, us + (x >> 1), largest);
      const v = sampleAt(bytes, vs + (x >> 1), largest);
      const y = sampleAt(bytes, ys + x, largest);
      const chroma = (u << 16) | v;
      const slot = lumasOf(chroma) + (y << 2);
      if (COLOURS[slot] !== chroma) this.tones.gradeInto(slot, y, chroma);
      addRun(STEEP_PIXELS[at] >>> 16, COLOURS[slot + 1], COLOURS[slot + 2], COLOURS[slot + 3]);
    }
  }

  /** Returns how much of `STEEP_PIXELS` it filled. */
  private addAllButSteep(row: number, from: number, to: number, shift: number): number {
    const steepPixels = STEEP_PIXELS;
    const nextStop = NEXT_STOP;
    let filled = 0;
    const { bytes } = this;
    const tones = TONES;
    const { redV, greenU, greenV, blueU, red, green, blue } = this.tones.places;
    const { redGrey, greenGrey, blueGrey } = this.tones.mix;
    const largest = (1 << this.bits) - 1;
    const scale = 1 << (TABLE_BITS - this.bits);
    const ys = this.rowIn(0, row);
    const us = this.rowIn(1, row);
    const vs = this.rowIn(2, row);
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
          const grey = (imul(redGrey, r) + imul(greenGrey, g) + imul(blueGrey, b)) >> MIX_BITS;
          redSum = (redSum + clip((r - grey) | 0)) | 0;
          greenSum = (greenSum + clip((g - grey) | 0)) | 0;
          blueSum = (blueSum + clip((b - grey) | 0)) | 0;
        }
        if ((x & 1) === 1 || (x = (x + 1) | 0) === end) continue;
        luma = imul(sampleAt(bytes, (ys + x) | 0, largest), scale);
        r = tones[(redAt + luma) | 0];
        g = tones[(greenAt + luma) | 0];
        b = tones[(blueAt + luma) | 0];
        if ((r | g | b) < 0) steepPixels[filled++] = (stop << 16) | x;
        else {
          const grey = (imul(redGrey, r) + imul(greenGrey, g) + imul(blueGrey, b)) >> MIX_BITS;
          redSum = (redSum + clip((r - grey) | 0)) | 0;
          greenSum = (greenSum + clip((g - grey) | 0)) | 0;
          blueSum = (blueSum + clip((b - grey) | 0)) | 0;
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
