import type { GeneratorSource } from '../generators';
import type { FoldedFrame } from '../generators/folded';
import type { FrameSampler } from '../ports';
import type { Aim } from './aim';
import { ENDLESS, exactly, type Course, type Footage, type SourceHealth } from './footage';
import type { Means } from './means';

/** A generator's means. Its pictures are small, so they are painted and sampled on the spot, after a frame has gone. */
export class GeneratedFootage implements Footage {
  readonly length = Infinity;
  means: Means | null = null;
  frame: FoldedFrame | null = null;

  private sampledSerial = NaN;

  constructor(
    readonly source: GeneratorSource,
    private readonly sampler: FrameSampler,
  ) {}

  get pace(): number {
    return this.source.pace();
  }

  frameAt = () => ENDLESS;
  isShowing = () => true;
  health = (): SourceHealth => 'ready';
  poll(): void {}
  collect(): void {}
  close(): void {}

  supply({ position }: Course, aim: Aim): void {
    if (aim.grids !== this.means?.aim.grids) this.source.resolve(aim.grids);
    const frame = this.source.frameAt(exactly(position));
    this.frame = frame.folded ?? frame;
    if (frame.serial === this.sampledSerial && aim === this.means?.aim) return;
    if (this.means?.values.length !== 3 * aim.cells) {
      this.means = { aim, values: new Float64Array(3 * aim.cells), full: 1, serial: 0 };
    }
    this.sampler.sample(frame, aim.grids, aim.grade, this.means.values as Float64Array);
    this.sampledSerial = frame.serial;
    this.means.aim = aim;
    this.means.serial++;
  }
}
