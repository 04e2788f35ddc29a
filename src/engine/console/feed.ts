import type { InputState } from '../../protocol/engine';
import type { IncomingLevels } from '../transport';

const LOST_AFTER_MS = 3000;

export type SavedFeed = Pick<Feed, 'state' | 'sourceName' | 'sources' | 'awaited'>;

/** Whether a console is being heard on one universe. */
export class Feed {
  state: Exclude<InputState, 'off'> = 'waiting';
  sourceName: string | null = null;
  sources = 0;
  /** Whether a console may be sending that has not yet had the time to be heard. */
  awaited = true;

  /** After a fault, the consoles that were sending are heard again one by one. */
  private regathering = false;
  /** Each time is NaN until the next tick. */
  private heardAt = NaN;
  private listeningSince = NaN;

  /** Whether levels lack a console that is probably still there. A backup's alone would flash the rig. */
  isPartial({ sources }: IncomingLevels): boolean {
    return this.regathering && sources < this.sources;
  }

  /** Returns whether the state or the name changed, as does `advance`. */
  hear(incoming: IncomingLevels, now: number): boolean {
    this.heardAt = now;
    if (this.isPartial(incoming)) return false;
    const { sourceName, sources } = incoming;
    const changed = this.state !== 'live' || sourceName !== this.sourceName || sources !== this.sources;
    this.state = 'live';
    this.sourceName = sourceName;
    this.sources = sources;
    this.awaited = this.regathering = false;
    return changed;
  }

  /** Any console that is there is heard within `waitMs`. */
  advance(now: number, waitMs: number): boolean {
    const { state, awaited } = this;
    if (Number.isNaN(this.listeningSince)) this.listeningSince = now;
    if (Number.isNaN(this.heardAt)) this.heardAt = now;
    if (now - this.listeningSince >= waitMs) this.awaited = this.regathering = false;
    if (state === 'live' && now - this.heardAt >= LOST_AFTER_MS) this.state = 'lost';
    return this.state !== state || this.awaited !== awaited;
  }

  /** Starts the wait afresh, unless a console is being heard. One that is lost may have moved on since. */
  waitAgain(): void {
    if (this.state === 'live') return;
    this.awaited = true;
    this.listeningSince = NaN;
  }

  forget(): void {
    this.state = 'waiting';
    this.sourceName = null;
  }

  save(): SavedFeed {
    const { state, sourceName, sources, awaited } = this;
    return { state, sourceName, sources, awaited };
  }

  resume(saved: SavedFeed): void {
    Object.assign(this, saved);
    this.regathering = saved.state === 'live';
  }
}
