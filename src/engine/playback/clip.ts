import type { Aim } from './aim';
import { MOST_SAMPLES, type DecoderPort } from './decoderPort';
import {
  exactly,
  isOn,
  ROUNDING_MS,
  type Attendance,
  type Course,
  type Footage,
  type SourceHealth,
  type Span,
} from './footage';
import { Lateness } from './lateness';
import { glide, renewMeans, type Means } from './means';
import { Passes } from './passes';
import { Reel, type SampledFrame } from './reel';

/** A loop of up to three minutes is remembered, in as much memory as 2,560 cells take at 60 frames a second. */
const LONGEST_REMEMBERED_MS = 181_000;
const MOST_REMEMBERED_BYTES = 170e6;
/** The decoder is woken this long before the playhead runs out of remembered frames. */
const WAKE_MS = 3000;
/** Frames are sampled this far ahead, once the aim has stood for as long. Until then they would be sampled in vain. */
const AHEAD_MS = 100;
/** After an edit, remembered frames play on for this long while the decoder catches up. Then the clip waits for it. */
const OUTDATED_MS = 2000;

/** A cued clip remembers this much more than a new pass needs to catch up. */
const CUED_MS = 1000;

interface Sample extends Span {
  aim: Aim | null;
}

/** A clip's means, frame by frame: from its decoder, or from memory once a still rig has been round the loop. */
export class ClipFootage implements Footage {
  readonly pace = 1;
  length = Infinity;
  means: Means | null = null;
  /** Whether it is cued, and is still decoding the opening that it will remember. */
  isCueing = false;

  private readonly passes: Passes;
  private readonly reel = new Reel();
  private readonly lateness = new Lateness();
  private readonly found: Span = { start: 0, end: 0 };
  /** The frame that `means` come from, and how far they have glided to the next. */
  private readonly shown = { start: 0, end: 0, share: 0 };
  /** A ring, in which those from `answered` up to `asked` are with the decoder. */
  private readonly samples = Array.from({ length: MOST_SAMPLES }, (): Sample => ({ start: 0, end: 0, aim: null }));
  private asked = 0;
  private answered = 0;
  private aim: Aim | null = null;
  private aimAge = Infinity;
  private outdatedMs = 0;
  /** How many milliseconds of frames may yet be sampled on this tick. A burst would hold up the next edit. */
  private allowance = 1;
  private longestRemembered = LONGEST_REMEMBERED_MS;

  /** `statedLength` is in milliseconds, as the file claims. */
  constructor(
    private readonly decoder: DecoderPort,
    private readonly statedLength: number,
  ) {
    this.passes = new Passes(decoder);
  }

  health(): SourceHealth {
    return this.passes.isFailing ? 'interrupted' : this.lateness.isSlow ? 'slow' : 'ready';
  }

  poll({ isWaiting, speed }: Course, elapsed: number): void {
    this.passes.poll(elapsed);
    this.length = this.passes.length;
    this.lateness.note(elapsed, isWaiting && !this.passes.isFailing);
    this.aimAge += elapsed;
    this.allowance = 1 + 2 * elapsed * Math.max(1, speed);
    if (this.means?.aim !== this.aim) this.outdatedMs += elapsed;
  }

  frameAt(time: number): Span | null {
    const { found, passes } = this;
    const sampled = this.sampledAt(time);
    if (sampled && (sampled.aim === this.aim || this.outdatedMs < OUTDATED_MS || passes.isFailing)) return sampled;
    const pass = passes.holding(time);
    if (!pass) return null;
    const frame = pass.frameAt(time);
    found.start = pass.startOf(frame);
    found.end = pass.startOf(frame + 1);
    return found;
  }

  isShowing(time: number): boolean {
    return isOn(this.shown, time);
  }

  supply(course: Course, aim: Aim, { isAttended, hasConsole }: Attendance): void {
    const { passes, reel } = this;
    const { position, first, end, speed } = course;
    const isNewAim = aim !== this.aim;
    const wasStill = this.aimAge >= AHEAD_MS;
    this.isCueing = false;
    if (isNewAim) {
      if (this.aim) this.aimAge = 0;
      this.aim = aim;
      this.decoder.aim(aim.grids, aim.grade);
    }

    // A loop whose pixels are all at hand costs nothing to keep, and answers an edit at once.
    const isHeldWhole = (passes.holding(first)?.reached() ?? 0) + ROUNDING_MS >= end;
    const mayRest = !isAttended && !isHeldWhole && !this.decoder.isWatched();
    if (mayRest && course.isCued) return this.rememberOpening(course, aim, isNewAim);

    const ahead = AHEAD_MS * Math.max(1, speed);
    const frameLeft = (this.frameAt(position)?.end ?? position) - position + ROUNDING_MS;
    const remembers = this.remembers(course);
    if (!remembers) reel.keepAfter(position, first, Math.max(this.opening(speed), frameLeft));

    if (remembers && course.isPlaying && speed > 0 && mayRest) {
      const next = reel.gapIn(position, Math.min(end, position + WAKE_MS), aim);
      passes.serve(course, next, reel.gapIn(first, Math.min(end, first + WAKE_MS), aim), this.gapAhead(course));
    } else {
      const waitsAtIn = hasConsole || this.decoder.isWatched() || !this.restartsFromMemory(course, aim);
      passes.serve(course, position, waitsAtIn ? first : null, this.gapAhead(course));
    }

    if (this.aimAge >= AHEAD_MS) {
      // Behind these samples, the screens would get their frame late, and all be at work when the next packets are due.
      if (this.sampledAt(position)) passes.show(position);
      this.sample(position, Math.max(ahead, frameLeft), end);
      this.sample(first, ahead, end);
    } else if (wasStill || this.asked - this.answered < (passes.holding(position + ahead / 2) ? 2 : 1)) {
      // An edit waits neither for the frames that were asked for ahead, nor for one late answer. A longer queue would only
      // add delay, and a decoder that is running out of frames needs a pause between samples in which to read more.
      this.allowance = Infinity;
      this.sample(position, speed < 1 ? frameLeft : 0, end);
    }
  }

  collect(course: Course): void {
    const { reel, shown } = this;
    while (this.answered < this.asked) {
      const values = this.decoder.nextMeans();
      if (!values) break;
      const sample = this.samples[this.answered++ % MOST_SAMPLES];
      if (sample.aim && values.length === 3 * sample.aim.cells) reel.put(sample, sample.aim, values);
      // One that a later aim has outdated may have been skipped, and not lost.
      else if (sample.aim === this.samples[(this.asked - 1) % MOST_SAMPLES].aim) this.passes.closeFinished();
    }

    const frame = this.sampledAt(course.position);
    if (!frame) return;
    this.passes.show(course.position);
    const next = course.speed < 1 ? this.sampledAfter(frame, course) : null;
    const share = next ? Math.max(0, exactly(course.position) - frame.start) / (frame.end - frame.start) : 0;
    const hasNewAim = frame.aim !== this.means?.aim;
    if (!hasNewAim && frame.start === shown.start && share === shown.share) return;
    // In mid-glide, the next frame's new means are on their way. Without them the cells would step back.
    if (frame.start === shown.start && shown.share > 0 && !next && course.speed < 1 && this.answered < this.asked)
      return;

    if (hasNewAim) this.outdatedMs = 0;
    this.means = renewMeans(this.means, frame.aim, frame.values);
    if (next) glide(this.means, next.values, share);
    shown.start = frame.start;
    shown.end = frame.end;
    shown.share = share;
  }

  /** Closes its readers until the next `supply`. Its means stay, unless it is cued with too little to start from. */
  suspend({ first, end, isCued }: Course): void {
    const { aim } = this;
    this.passes.close();
    this.isCueing = false;
    if (isCued && aim && this.reel.gapIn(first, Math.min(end, first + CUED_MS), aim) !== null) this.forget();
  }

  close(): void {
    this.passes.close();
    this.decoder.close();
  }

  private opening(speed: number): number {
    return (CUED_MS + 2 * this.passes.openingMs) * Math.max(1, speed);
  }

  /** Whether a rewind could play on as a cut does. A loop that is about to go round does not count on it. */
  private restartsFromMemory({ position, first, end, speed }: Course, aim: Aim): boolean {
    const isNearEnd = position + WAKE_MS * Math.max(1, speed) >= Math.min(end, this.statedLength);
    // Less than a cue remembers, so that one pass that was a little slower to open does not cost a reader.
    const needed = (CUED_MS + this.passes.openingMs) * Math.max(1, speed);
    return !isNearEnd && this.reel.gapIn(first, Math.min(position, first + needed), aim) === null;
  }

  /** Where the lamps will run out of frames, while no pass is with them. Null if that is not soon. */
  private gapAhead({ position, end }: Course): number | null {
    if (this.passes.holding(position)) return null;
    const frame = this.frameAt(position) && this.sampledAt(position);
    return frame ? this.reel.gapIn(position, Math.min(end, position + WAKE_MS), frame.aim) : position;
  }

  private forget(): void {
    this.reel.keepAfter(0, 0, -Infinity);
    // No frame starts at NaN, so the same one counts as new when it is sampled again.
    this.shown.start = this.shown.end = NaN;
  }

  /** Lets a cued clip's decoder rest. Played, the clip starts from memory while a new pass catches up. */
  private rememberOpening({ first, end, speed }: Course, aim: Aim, isNewAim: boolean): void {
    const { passes, reel } = this;
    // It must not start with the light of before an edit.
    if (isNewAim) this.forget();
    const to = Math.min(end, first + this.opening(speed));
    const gap = reel.gapIn(first, to, aim);
    reel.keepAfter(first, first, to - first);
    this.isCueing = gap !== null && !passes.isFailing;
    passes.serve({ position: gap ?? first, first, end }, gap, null, gap);
    // No edit waits behind a resting clip's samples, and the next clip waits for its turn.
    this.allowance = Infinity;
    if (gap !== null) this.sample(gap, AHEAD_MS, to);
  }

  /** Means from before an edit that the lamps already show would undo it for a moment, so they do not count. */
  private sampledAt(time: number): SampledFrame | null {
    const frame = this.reel.at(time);
    return frame && frame.aim.serial >= (this.means?.aim.serial ?? 0) ? frame : null;
  }

  private sampledAfter(frame: SampledFrame, { first, end, loop }: Course): SampledFrame | null {
    const isLast = frame.end + ROUNDING_MS >= end;
    const next = isLast && !loop ? null : this.reel.at(isLast ? first : frame.end);
    return next && next.aim.layout === frame.aim.layout && next.aim.serial >= frame.aim.serial ? next : null;
  }

  /** Whether the whole loop's means are kept. A loop that turns out to have too many frames is given up. */
  private remembers({ first, end }: Course): boolean {
    const { reel } = this;
    const lap = (end === Infinity ? this.statedLength : end) - first;
    if (reel.bytes > MOST_REMEMBERED_BYTES) reel.keepAfter(first, first, end - first);
    if (reel.bytes > MOST_REMEMBERED_BYTES) this.longestRemembered = lap - 1000;
    return lap <= this.longestRemembered;
  }

  /** Asks for the means that are lacking among the decoded frames which are on within `length` after `from`. */
  private sample(from: number, length: number, end: number): void {
    let time = from;
    do {
      const sampled = this.reel.at(time);
      if (sampled?.aim === this.aim) {
        time = sampled.end;
        continue;
      }
      const pass = this.passes.holding(time);
      if (!pass) return;
      const frame = pass.frameAt(time);
      time = pass.startOf(frame + 1);
      if (this.isAsked(time)) continue;
      if (this.allowance <= 0 || this.asked - this.answered === MOST_SAMPLES) return;

      const sample = this.samples[this.asked++ % MOST_SAMPLES];
      sample.start = pass.startOf(frame);
      sample.end = time;
      sample.aim = this.aim;
      this.allowance -= sample.end - sample.start;
      pass.reader.sample(frame);
    } while (time <= from + length && time + ROUNDING_MS < end);
  }

  private isAsked(frameEnd: number): boolean {
    for (let at = this.answered; at < this.asked; at++) {
      const { end, aim } = this.samples[at % MOST_SAMPLES];
      if (end === frameEnd && aim === this.aim) return true;
    }
    return false;
  }
}
