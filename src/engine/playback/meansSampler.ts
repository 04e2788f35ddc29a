import type { Grade } from '../../colour/colour';
import type { PixelFrame } from '../../sampling/frame';
import { cellsIn } from '../../sampling/grids';
import { Sampler } from '../../sampling/sampler';
import { FULL_MEAN } from './decoderPort';

/** A little over a half, so that an exact half rounds up whatever the sums' own rounding. */
const HALF = 0.501;

/** Answers a DecoderPort's samples with the TypeScript pixel loop. */
export class MeansSampler {
  private readonly sampler = new Sampler();
  private grids: Float64Array = new Float64Array(0);
  private grade: Grade | null = null;
  private means = new Float64Array(0);
  private values = new Uint16Array(0);

  /** Without grids, the last ones stay. */
  aim(grids: Float64Array | null, grade: Grade): void {
    this.grade = grade;
    this.grids = grids ?? this.grids;
    const length = 3 * cellsIn(this.grids);
    if (length === this.means.length) return;
    this.means = new Float64Array(length);
    this.values = new Uint16Array(length);
  }

  /** Valid until the next call. */
  meansOf(frame: PixelFrame | undefined): Uint16Array {
    const { means, values } = this;
    if (!frame || !this.grade) return new Uint16Array(0);
    this.sampler.sample(frame, this.grids, this.grade, means);
    for (let at = 0; at < means.length; at++) values[at] = means[at] * FULL_MEAN + HALF;
    return values;
  }
}
