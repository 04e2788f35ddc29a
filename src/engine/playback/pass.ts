import type { FrameReader } from './decoderPort';
import { ROUNDING_MS } from './footage';

/** Opening a device, or seeking far from a key frame, takes much longer than a frame does. */
const FIRST_FRAME_MS = 30_000;
const NEXT_FRAME_MS = 3000;
/** The pause before a failed reader is replaced, unless it had worked for a while. */
const RESTART_MS = 500;
const WORKED_MS = 2000;
/** Reading on for this far is quicker than starting again. */
const NEAR_MS = 1000;

/** A reader as the last poll found it. One that stalls counts as failed. */
export class Pass {
  state: ReturnType<FrameReader['state']> = 'reading';
  delivered = 0;
  /** The first frame that it still holds. */
  oldest = 0;
  /** In milliseconds, as are all its times. */
  age = 0;

  protected readonly capacity: number;
  private silence = 0;

  constructor(readonly reader: FrameReader) {
    this.capacity = reader.capacity;
  }

  /** Returns whether it has just failed. */
  poll(elapsed: number): boolean {
    if (this.state !== 'reading') return false;
    // In this order, so that the count of a reader that has ended is its last.
    const state = this.reader.state();
    const count = this.reader.count();
    this.age += elapsed;
    this.silence = count > this.delivered || this.isFull() ? 0 : this.silence + elapsed;
    this.delivered = count;
    const hasStalled = this.silence > (count > 0 ? NEXT_FRAME_MS : FIRST_FRAME_MS);
    const hasFailed = state === 'ended' ? count === 0 : state === 'failed' || hasStalled;
    this.state = hasFailed ? 'failed' : state;
    return hasFailed;
  }

  restAfterFailure(): number {
    return this.age < WORKED_MS ? RESTART_MS : 0;
  }

  release(frame: number): void {
    if (frame > this.oldest) this.reader.release((this.oldest = frame));
  }

  isFull(): boolean {
    return this.delivered - this.oldest >= this.capacity;
  }
}

/** A pass over a clip. A frame is of use once its end is known, which is when the next one has come. */
export class ClipPass extends Pass {
  /** Cleared before each tick's needs are worked out. */
  isWanted = false;
  /** How long it took to reach `from`, or null while it has not. */
  openedIn: number | null = null;

  private readonly times = new Float64Array(this.capacity + 2);
  /** How many times have been read. */
  private timed = 0;

  constructor(
    reader: FrameReader,
    readonly from: number,
  ) {
    super(reader);
  }

  override poll(elapsed: number): boolean {
    const hasFailed = super.poll(elapsed);
    const { times, reader } = this;
    for (const known = this.delivered + (this.state === 'ended' ? 1 : 0); this.timed < known; this.timed++) {
      const time = reader.timeOf(this.timed);
      // Where a damaged clip has no frame for `from`, the next one stands in.
      times[this.timed % times.length] = this.timed === 0 ? Math.min(time, this.from) : time;
    }
    if (this.reached() > this.from + ROUNDING_MS || this.state === 'ended') this.openedIn ??= this.age;
    return hasFailed;
  }

  isOpening(): boolean {
    return this.state === 'reading' && this.openedIn === null;
  }

  startOf(frame: number): number {
    return this.times[frame % this.times.length];
  }

  /** The last frame that is of use. */
  newest(): number {
    return this.timed - 2;
  }

  /** When that frame is over. */
  reached(): number {
    return this.timed > 0 ? this.startOf(this.timed - 1) : -Infinity;
  }

  /** The held frame that is on at a time, or −1. */
  frameAt(time: number): number {
    const frame = this.frameUpTo(time);
    return frame >= this.oldest && frame <= this.newest() ? frame : -1;
  }

  /** Whether it is on its way to a time. One that took long to open gets as much longer to catch up with a playhead. */
  approaches(time: number, reach = NEAR_MS + 2 * (this.openedIn ?? this.age)): boolean {
    const reached = Math.max(this.from, this.reached());
    return this.state === 'reading' && time + ROUNDING_MS >= reached && time <= reached + reach;
  }

  /** Makes room by letting go of the frames before a time, but only as needed, since a short loop may fit whole. */
  makeRoom(time: number, end: number): void {
    if (this.state !== 'reading' || !this.isFull() || this.reached() + ROUNDING_MS >= end) return;
    this.release(Math.min(this.frameUpTo(time), this.newest()));
  }

  private frameUpTo(time: number): number {
    let next = this.oldest;
    while (next < this.timed && this.startOf(next) <= time + ROUNDING_MS) next++;
    return next - 1;
  }
}
