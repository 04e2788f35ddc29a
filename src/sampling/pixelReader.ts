import type { Grade } from '../colour/colour';
import { resetExactTones } from './exactTones';
import { chromaShiftX, chromaShiftY, frameBytes, WIDEST_FRAME, type FrameFormat } from './frame';
import { GradeTable } from './gradeTable';

/** Reads frames of one format into the band. Each pixel is converted, clipped and graded before it is added. */
export abstract class PixelReader {
  /** What a full colour adds. */
  abstract readonly full: number;
  readonly table: GradeTable;

  protected bytes: DataView = new DataView(new ArrayBuffer(0));
  protected readonly bits: number;
  protected readonly shiftX: number;
  protected readonly shiftY: number;
  /** In samples: the first plane's size, and the width and size of each of the others. */
  protected readonly lumaSize: number;
  protected readonly chromaWidth: number;
  protected readonly chromaSize: number;

  private readonly views = new WeakMap<Uint8Array, DataView>();

  constructor(
    readonly format: FrameFormat,
    steps: number,
  ) {
    const { width, height, planar } = format;
    if (width > WIDEST_FRAME) throw new RangeError(`A frame can be at most ${WIDEST_FRAME} pixels wide.`);
    this.table = new GradeTable(steps);
    this.bits = planar?.bits ?? 8;
    this.shiftX = planar ? chromaShiftX(planar) : 0;
    this.shiftY = planar ? chromaShiftY(planar) : 0;
    this.lumaSize = width * height;
    this.chromaWidth = (width + this.shiftX) >> this.shiftX;
    this.chromaSize = this.chromaWidth * ((height + this.shiftY) >> this.shiftY);
  }

  load(pixels: Uint8Array, grade: Grade): void {
    if (pixels.length < frameBytes(this.format)) throw new RangeError('A frame has too few bytes for its size.');
    this.bytes = this.views.get(pixels) ?? new DataView(pixels.buffer, pixels.byteOffset, pixels.length);
    this.views.set(pixels, this.bytes);
    // Less saturation clips nothing, so the sampler applies it to the means instead.
    this.table.update(grade, Math.max(grade.saturation, 1));
    resetExactTones(grade, this.table.steps);
  }

  /**
   * Adds the rows from `top` up to `bottom` to the runs between the stops `from` and `to`. A stop's column in the picture
   * is `shift` more than its own.
   */
  abstract add(top: number, bottom: number, from: number, to: number, shift: number): void;
}
