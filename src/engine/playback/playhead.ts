import { clamp } from '../../colour/maths';
import { ROUNDING_MS, type Course, type Footage } from './footage';

/** `hold` stays on the current frame, and `cue` on the first. */
export type Playback = 'play' | 'hold' | 'cue';

/** A longer gap between ticks is a stall or a sleep, after which the source carries on where it was. */
const LONGEST_STEP_MS = 1100;
/** Time lost to late means is made up, so that a hiccup leaves no lag. More than this would be seen as a jump. */
const MOST_OWED_MS = 100;
/** This far before a frame's end is still in that frame. */
const INSIDE_MS = 2 * ROUNDING_MS;

/** How much of the gap between two ticks counts as played. */
export const elapsedIn = (gap: number): number => (gap > 0 && gap < LONGEST_STEP_MS ? gap : 0);

/** Decides which moment of a source is on: play, pause, loop, In and Out, speed and seeking, for every kind of source. */
export class Playhead implements Course {
  position = 0;
  first = 0;
  end = Infinity;
  loop = true;
  /** Changing it never moves the playhead. */
  speed = 1;
  isPlaying = false;
  isCued = false;
  isWaiting = false;
  /** Whether a clip that does not loop is holding its last frame. */
  ended = false;

  private in = 0;
  private out = Infinity;
  /** Whether `first` has been moved from In to the start of a frame. */
  private hasFirstFrame = true;
  /** Whether it has jumped to a frame that has yet to reach the lamps. */
  private hasJumped = true;
  private sought: number | null = null;
  private rewinds = false;
  private owed = 0;
  private lastTime = NaN;

  constructor(readonly footage: Footage) {}

  /** Plays the frames that start from `from` up to, but not including, `to`. A playhead left outside them rewinds. */
  trim(from: number, to: number): void {
    if (from === this.in && to === this.out) return;
    this.in = this.first = from;
    this.out = to;
    this.hasFirstFrame = from === 0;
    if (this.position < from || this.position + ROUNDING_MS >= to) this.rewind();
  }

  /** A seek waits for the one before it to reach the lamps, and the newest wins, so that the lamps follow a scrub. */
  seek(time: number): void {
    this.sought = time;
    this.rewinds = this.ended = false;
  }

  /** Goes back to In. What follows is the same each time. */
  rewind(): void {
    this.rewinds = true;
    this.ended = false;
  }

  /** Stands where another playhead of the same source stands, or stood. */
  join({ position, ended }: Pick<Playhead, 'position' | 'ended'>): void {
    this.jump(Math.min(position, this.footage.length - INSIDE_MS));
    this.ended = ended;
  }

  /** Where it will stand after playing on for some milliseconds. */
  positionAfter(elapsed: number): number {
    const { first, end } = this;
    const position = this.position + (this.isPlaying && !this.isWaiting ? elapsed * this.speed * this.footage.pace : 0);
    return this.loop && position >= end ? first + ((position - first) % (end - first)) : position;
  }

  /** Moves to where it should be for the tick at `time`, in monotonic milliseconds. */
  advance(time: number, playback: Playback): void {
    const { footage } = this;
    const gap = time - this.lastTime;
    const elapsed = elapsedIn(gap);
    if (!(gap < 0)) this.lastTime = time;
    footage.poll(this, elapsed);
    this.findEnds();

    const wasPlaying = this.isPlaying;
    this.isWaiting = false;
    this.hasJumped &&= !footage.isShowing(this.position);
    if (this.rewinds || playback === 'cue') this.jump(this.first);
    else if (this.sought !== null) this.trySeek(clamp(this.sought, this.first, this.end - INSIDE_MS));
    else if (playback === 'play' && wasPlaying && !this.hasJumped) this.play(elapsed * this.speed * footage.pace);
    this.isPlaying = playback === 'play' && !this.ended;
    this.isCued = playback === 'cue';
  }

  /** A clip's true length, and the times of its frames, are known only once they have been decoded. */
  private findEnds(): void {
    const { footage } = this;
    const { length } = footage;
    this.end = Math.min(this.out, length);
    if (this.position + ROUNDING_MS >= length) this.position = length - INSIDE_MS;
    if (this.hasFirstFrame) return;

    this.first = Math.min(this.in, length - INSIDE_MS);
    const frame = footage.frameAt(this.first);
    if (!frame) return;
    const isAtIn = this.position === this.first;
    const startsBeforeIn = frame.start + ROUNDING_MS < this.in && frame.end + ROUNDING_MS < this.end;
    this.first = startsBeforeIn ? frame.end : frame.start;
    this.hasFirstFrame = true;
    if (isAtIn) this.position = this.first;
  }

  private jump(position: number): void {
    this.position = position;
    this.hasJumped = true;
    this.rewinds = this.ended = false;
    this.sought = null;
    this.owed = 0;
  }

  private trySeek(time: number): void {
    const { footage } = this;
    if (!this.hasJumped || !footage.means || footage.frameAt(time) || footage.health() === 'interrupted') {
      this.jump(time);
    }
  }

  private play(step: number): void {
    const due = this.owed + step;
    const hasShown = this.footage.isShowing(this.position);
    this.owed = hasShown ? 0 : Math.min(due, MOST_OWED_MS);
    this.isWaiting = hasShown ? !this.move(due) : due > MOST_OWED_MS;
  }

  /** False if it had to stop short. The clip then resumes where it stopped, and does not race to catch up. */
  private move(step: number): boolean {
    const { footage } = this;
    for (let frame = footage.frameAt(this.position); frame;) {
      const { end } = frame;
      if (this.position + step + ROUNDING_MS < end) {
        this.position += step;
        return true;
      }
      const isLast = end + ROUNDING_MS >= this.end;
      const next = isLast ? this.first : end;
      this.ended = isLast && !this.loop;
      frame = this.ended ? null : footage.frameAt(next);
      step -= end - this.position;
      this.position = frame ? next : Math.max(this.position, end - INSIDE_MS);
    }
    return this.ended;
  }
}
