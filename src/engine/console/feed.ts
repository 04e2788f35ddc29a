import type { InputState } from '../messages';

const LOST_AFTER_MS = 3000;

/** Whether a console is being heard on one universe. */
export class Feed {
  state: Exclude<InputState, 'off'> = 'waiting';
  sourceName: string | null = null;
  private heardAt = 0;

  /** Returns whether the state or the name changed, as does `expire`. */
  hear(sourceName: string, now: number): boolean {
    const changed = this.state !== 'live' || sourceName !== this.sourceName;
    this.state = 'live';
    this.sourceName = sourceName;
    this.heardAt = now;
    return changed;
  }

  expire(now: number): boolean {
    if (this.state !== 'live' || now - this.heardAt < LOST_AFTER_MS) return false;
    this.state = 'lost';
    return true;
  }
}
