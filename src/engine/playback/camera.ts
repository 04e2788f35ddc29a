import type { Aim } from './aim';
import type { DecoderPort } from './decoderPort';
import { ENDLESS, type Course, type Footage, type SourceHealth } from './footage';
import { renewMeans, type Means } from './means';
import { Pass } from './pass';

/** A camera's or a capture dongle's means: its newest frame's, or while it is paused, those of the frame that it holds. */
export class CameraFootage implements Footage {
  readonly length = Infinity;
  readonly pace = 1;
  means: Means | null = null;

  /** Its oldest frame is the one that is on. */
  private pass: Pass;
  /** What will replace a failed pass, which meanwhile holds its last frame. */
  private retry: Pass | null = null;
  private restMs = 0;
  private wasPlaying = true;
  /** The last sample that was asked for. */
  private frame = -1;
  private aim: Aim | null = null;
  private isAnswered = true;

  constructor(private readonly decoder: DecoderPort) {
    this.pass = new Pass(decoder.read(0));
  }

  frameAt = () => ENDLESS;
  isShowing = () => true;

  health(): SourceHealth {
    return this.pass.state === 'reading' || this.retry?.delivered ? 'ready' : 'interrupted';
  }

  poll(course: Course, elapsed: number): void {
    const { pass, retry } = this;
    this.restMs = pass.poll(elapsed) ? pass.restAfterFailure() : this.restMs - elapsed;
    if (!retry) {
      if (pass.state !== 'reading' && this.restMs <= 0) this.retry = new Pass(this.decoder.read(0));
    } else if (retry.poll(elapsed)) {
      this.restMs = retry.restAfterFailure();
      retry.reader.close();
      this.retry = null;
    } else if (retry.delivered > 0 && (course.isPlaying || !this.means)) {
      pass.reader.close();
      this.pass = retry;
      this.retry = null;
      this.frame = -1;
    }
  }

  supply({ isPlaying }: Course, aim: Aim): void {
    const { pass } = this;
    // A reader that filled up during a pause has dropped all that came since, so even its newest frame is old.
    const isOld = !this.wasPlaying && pass.state === 'reading' && pass.isFull() && pass.delivered > pass.oldest + 1;
    if (isPlaying) pass.release(isOld ? pass.delivered : pass.delivered - 1);
    this.wasPlaying = isPlaying;

    const frame = pass.oldest;
    if (!this.isAnswered || frame >= pass.delivered || (frame === this.frame && aim === this.aim)) return;
    if (aim !== this.aim) this.decoder.aim(aim.grids, aim.grade);
    pass.reader.sample(frame);
    if (frame !== this.frame) pass.reader.show(frame);
    this.frame = frame;
    this.aim = aim;
    this.isAnswered = false;
  }

  collect(): void {
    const { aim } = this;
    const values = this.isAnswered ? null : this.decoder.nextMeans();
    if (!values || !aim) return;
    this.isAnswered = true;
    if (values.length === 3 * aim.cells) this.means = renewMeans(this.means, aim, values);
  }

  close(): void {
    this.pass.reader.close();
    this.retry?.reader.close();
    this.decoder.close();
  }
}
