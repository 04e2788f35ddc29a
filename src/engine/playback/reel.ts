import type { Aim } from './aim';
import { isOn, ROUNDING_MS, type Span } from './footage';

export interface SampledFrame extends Span {
  aim: Aim;
  values: Uint16Array;
}

/** Several seconds' worth, as a cut or an edit drops. Left to the garbage collector, they would pile up for minutes. */
const MOST_SPARES = 256;

/** A clip's sampled frames, in order. It holds a whole loop, or only the frames that are about to be on. */
export class Reel {
  bytes = 0;

  private readonly frames: SampledFrame[] = [];
  /** Dropped frames, whose memory the next ones take. */
  private readonly spares: SampledFrame[] = [];

  at(time: number): SampledFrame | null {
    const index = this.indexUpTo(time);
    return index >= 0 && isOn(this.frames[index], time) ? this.frames[index] : null;
  }

  /** Keeps a copy of the values, in place of any that the frame had. */
  put({ start, end }: Span, aim: Aim, values: Uint16Array): void {
    const { frames } = this;
    let index = this.indexUpTo(start);
    if (index < 0 || frames[index].start + ROUNDING_MS < start) {
      index++;
      for (let at = frames.length; at > index; at--) frames[at] = frames[at - 1];
      frames[index] = this.spares.pop() ?? { start, end, aim, values: new Uint16Array(values.length) };
    } else {
      this.bytes -= frames[index].values.byteLength;
    }
    const frame = frames[index];
    if (frame.values.length !== values.length) frame.values = new Uint16Array(values.length);
    frame.values.set(values);
    frame.start = start;
    frame.end = end;
    frame.aim = aim;
    this.bytes += values.byteLength;
  }

  /** The first time from `from` up to `to` that has not been sampled with this aim, if there is one. */
  gapIn(from: number, to: number, aim: Aim): number | null {
    const { frames } = this;
    let time = from;
    let index = this.indexUpTo(from);
    do {
      if (index < 0 || index >= frames.length || frames[index].aim !== aim || !isOn(frames[index], time)) return time;
      time = frames[index].end;
      while (index + 1 < frames.length && frames[index + 1].start <= time + ROUNDING_MS) index++;
    } while (time + ROUNDING_MS < to);
    return null;
  }

  /** Drops every frame but those that are on within `length` after one of two times. */
  keepAfter(one: number, other: number, length: number): void {
    const { frames } = this;
    let kept = 0;
    for (let at = 0; at < frames.length; at++) {
      const frame = frames[at];
      const { start, end } = frame;
      if ((end > one && start <= one + length) || (end > other && start <= other + length)) {
        frames[kept++] = frame;
      } else {
        this.bytes -= frame.values.byteLength;
        if (this.spares.length < MOST_SPARES) this.spares.push(frame);
      }
    }
    frames.length = kept;
  }

  /** The place of the last frame that starts by a time, or −1. */
  private indexUpTo(time: number): number {
    const { frames } = this;
    let low = 0;
    for (let high = frames.length; low < high;) {
      const middle = (low + high) >> 1;
      if (frames[middle].start <= time + ROUNDING_MS) low = middle + 1;
      else high = middle;
    }
    return low - 1;
  }
}
