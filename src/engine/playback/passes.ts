import type { DecoderPort } from './decoderPort';
import { ROUNDING_MS, type Course } from './footage';
import { ClipPass } from './pass';

/** A pass that is behind the lamps for longer than this is not just catching up. */
const BEHIND_MS = 2000;
/** In a clip that seeks quickly, reading on for any further than this takes longer than starting again. */
const QUICK_REACH_MS = 100;

/**
 * The readers that a clip has open. One serves the playhead, and another waits at In with its frames decoded, so that a
 * loop or a rewind has no gap, however far In is from a key frame.
 */
export class Passes {
  /** Known once a pass has reached the end. */
  length = Infinity;
  /** From a failure until a new pass works. */
  isFailing = false;
  /** The longest that a pass has taken to open. */
  openingMs = 0;

  private readonly open: ClipPass[] = [];
  private playing: ClipPass | null = null;
  /** The playing pass, while it is left to open at a time that the playhead has jumped away from. */
  private overtaken: ClipPass | null = null;
  private shownPass: ClipPass | null = null;
  private shownFrame = -1;
  private restMs = 0;
  /** The first time that was wanted on this tick, and that no pass serves. */
  private unserved: number | null = null;

  constructor(private readonly decoder: DecoderPort) {}

  poll(elapsed: number): void {
    this.restMs -= elapsed;
    for (let at = 0; at < this.open.length; at++) {
      const pass = this.open[at];
      const wasOpening = pass.openedIn === null;
      if (pass.poll(elapsed)) {
        this.isFailing = true;
        this.restMs = pass.restAfterFailure();
      } else if (wasOpening && pass.openedIn !== null) {
        this.openingMs = Math.max(this.openingMs, pass.openedIn);
        this.isFailing = false;
        if (pass === this.overtaken) this.show(pass.from);
      }
      if (pass.state === 'ended' && this.length === Infinity) this.length = pass.reached();
    }
  }

  holding(time: number): ClipPass | null {
    for (let at = 0; at < this.open.length; at++) if (this.open[at].frameAt(time) >= 0) return this.open[at];
    return null;
  }

  /**
   * Keeps frames coming from `next`, and ready from `again` for the next lap. Null needs none. `gap` is where the lamps
   * will run out of remembered frames: at `position` if they are waiting, and null if not soon.
   */
  serve(
    { position, first, end }: Pick<Course, 'position' | 'first' | 'end'>,
    next: number | null,
    again: number | null,
    gap: number | null,
  ): void {
    const { open } = this;
    for (let at = 0; at < open.length; at++) open[at].isWanted = false;
    this.unserved = null;

    const isAwaited = gap === position;
    const reach = isAwaited && this.decoder.seeksQuickly ? QUICK_REACH_MS : undefined;
    // A drag over remembered frames jumps on every tick. No pass would ever open if each jump replaced the last one's.
    const isOvertaken = !isAwaited && next !== null && this.playing?.isOpening() && !this.find(next);
    this.overtaken = isOvertaken ? this.playing : null;
    const playing = (this.playing = this.want(this.overtaken?.from ?? next, reach));
    if (playing?.state === 'failed' && playing.reached() + ROUNDING_MS < end) {
      this.want(playing.reached())?.makeRoom(playing.reached(), end);
    } else if (gap !== null && !isAwaited && !this.holding(position) && this.find(gap)) {
      // One that is there already covers for a pass that might not catch up in time.
      this.want(gap)?.makeRoom(gap, end);
    }
    // After a cut, a second pass would only slow the one that is catching up.
    const isCatchingUp = playing?.state === 'reading' && next === position && !isAwaited && !this.holding(position);
    const waiting = isCatchingUp && !isOvertaken && again !== null && !this.find(again) ? null : this.want(again);
    playing?.makeRoom(this.overtaken?.from ?? position, end);
    waiting?.makeRoom(first, end);

    for (let at = open.length - 1; at >= 0; at--) if (!open[at].isWanted) open.splice(at, 1)[0].reader.close();
    const { unserved } = this;
    if (unserved !== null && this.restMs <= 0) {
      const pass = new ClipPass(this.decoder.read(unserved), unserved);
      open.push(pass);
      if (unserved === next) this.playing ??= pass;
    }
    if (next === null && again === null) this.isFailing = false;
  }

  /** Puts the frame that is on at a time on the screens, or the newest that a decoder has which cannot keep up. */
  show(time: number): void {
    const { playing } = this;
    const isBehind = playing && playing.age - (playing.openedIn ?? Infinity) > BEHIND_MS && playing.reached() < time;
    const holder = this.holding(time);
    const pass = holder ?? (isBehind ? playing : null);
    if (!pass) return;
    const frame = holder ? holder.frameAt(time) : pass.newest();
    if (pass === this.shownPass && frame === this.shownFrame) return;
    this.shownPass = pass;
    this.shownFrame = frame;
    pass.reader.show(frame);
  }

  /** For when the decoder has lost their frames, as it does if its whole thread fails. */
  closeFinished(): void {
    const { open } = this;
    for (let at = open.length - 1; at >= 0; at--)
      if (open[at].state !== 'reading') open.splice(at, 1)[0].reader.close();
    this.playing = null;
  }

  close(): void {
    for (const pass of this.open.splice(0)) pass.reader.close();
    this.playing = null;
  }

  private find(time: number, reach?: number): ClipPass | null {
    const { open } = this;
    let pass = this.holding(time);
    for (let at = 0; at < open.length && !pass; at++) if (open[at].approaches(time, reach)) pass = open[at];
    return pass;
  }

  private want(time: number | null, reach?: number): ClipPass | null {
    if (time === null) return null;
    const pass = this.find(time, reach);
    if (pass) pass.isWanted = true;
    else this.unserved ??= time;
    return pass;
  }
}
