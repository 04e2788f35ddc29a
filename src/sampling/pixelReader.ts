import type { Grade } from '../colour/colour';
import { resetExactTones } from './exactTones';
import { frameBytes, placeIn, planesOf, WIDEST_FRAME, type FrameFormat, type Plane } from './frame';
import { GradeTable } from './gradeTable';

/** Reads frames of one format into the band. Each pixel is converted, clipped and graded before it is added. */
export abstract class PixelReader {
  /** What a full colour adds. */
  abstract readonly full: number;
  readonly table: GradeTable;

  protected bytes: DataView = new DataView(new ArrayBuffer(0));
  protected readonly bits: number;
  protected readonly planes: Plane[];

  private readonly views = new WeakMap<Uint8Array, DataView>();

  constructor(
    readonly format: FrameFormat,
    steps: number,
  ) {
    const { width, planar } = format;
    if (width > WIDEST_FRAME) throw new RangeError(`A frame can be at most ${WIDEST_FRAME} pixels wide.`);
    this.table = new GradeTable(steps);
    this.bits = planar?.bits ?? 8;
    this.planes = planesOf(format);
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

  /** Where a row of the picture starts in one of the planes, in samples. */
  protected rowIn(plane: number, row: number): number {
    return placeIn(this.planes[plane], 0, row) | 0;
  }
}
