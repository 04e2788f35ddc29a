/** Receivers allow 800 ms between frames, so the lowest rate repeats a little sooner. */
const LONGEST_FRAME_MS = 750;
/** At low frame rates there are ticks between the frames, so that the screens and the switches stay quick. */
const LONGEST_TICK_MS = 45;
const RESTING_TICK_MS = 100;
/** A caller's own arithmetic may land a hair short of the deadline. */
const SLACK_MS = 0.001;

/** Deadlines are whole numbers of ticks from an origin, so they never drift. */
export class Clock {
  deadline = -Infinity;

  private origin = NaN;
  private tickMs = RESTING_TICK_MS;
  private frameMs = RESTING_TICK_MS;
  private lastFrame = -Infinity;

  /** With no rate the clock rests. */
  setRate(fps: number | null): void {
    const frameMs = fps === null ? RESTING_TICK_MS : Math.min(1000 / fps, LONGEST_FRAME_MS);
    const tickMs = fps === null ? RESTING_TICK_MS : frameMs / Math.ceil(frameMs / LONGEST_TICK_MS);
    this.frameMs = frameMs;
    if (tickMs === this.tickMs) return;
    if (this.tickMs === RESTING_TICK_MS) this.deadline = -Infinity;
    this.tickMs = tickMs;
    this.origin = NaN;
  }

  /** Returns whether a tick is due, and if so moves on to the first deadline that is at least half a tick away. */
  startTick(now: number): boolean {
    if (now + SLACK_MS < this.deadline) return false;
    if (Number.isNaN(this.origin)) this.origin = now;
    this.deadline = this.origin + Math.ceil((now - this.origin) / this.tickMs + 0.5) * this.tickMs;
    return true;
  }

  /** Returns whether this tick is one that sends. */
  startFrame(): boolean {
    const tickTime = this.deadline - this.tickMs;
    if (tickTime - this.lastFrame < this.frameMs - this.tickMs / 2) return false;
    this.lastFrame = tickTime;
    return true;
  }
}
