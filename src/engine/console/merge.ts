import { UNIVERSE_SIZE } from '../../model/limits';
import { UNPATCHED } from '../patchedChannels';
import type { IncomingLevels } from '../transport';
import { Feed, type SavedFeed } from './feed';

// Which side changed an LTP channel last.
const DAPPLE = 0;
const CONSOLE = 1;
/** The console, since the last frame: Dapple's own level has yet to be noted. */
const JUST_TAKEN = 2;
/** The rule has just changed from HTP, and the side that was winning keeps the channel. */
const HIGHER_SIDE = 3;

type Mode = 'htp' | 'ltp';

export interface SavedMerge {
  universe: number;
  mode: Mode;
  feed: SavedFeed;
  length: number;
  bytes: Uint8Array;
}

/** A console's side of one output universe. */
export class Merge {
  readonly feed = new Feed();
  /** Counts the changes in the console's levels and in who owns them. */
  changes = 0;

  private length = 0;
  /** One buffer, so that a checkpoint copies it in one go. */
  private readonly bytes = new Uint8Array(3 * UNIVERSE_SIZE);
  private readonly incoming = this.bytes.subarray(0, UNIVERSE_SIZE);
  private readonly owners = this.bytes.subarray(UNIVERSE_SIZE, 2 * UNIVERSE_SIZE);
  private readonly ownWhenTaken = this.bytes.subarray(2 * UNIVERSE_SIZE);

  constructor(
    readonly universe: number,
    private mode: Mode,
  ) {}

  setMode(mode: Mode): void {
    if (mode !== this.mode) this.owners.fill(DAPPLE).fill(HIGHER_SIDE, 0, this.length);
    this.mode = mode;
  }

  /** Forgets the console, and returns its channels to Dapple. */
  release(): void {
    this.owners.fill(DAPPLE);
    this.feed.forget();
    this.length = 0;
  }

  /** The console keeps its LTP channels even if Dapple's own levels differ in the next frame. */
  keepChannels(): void {
    const { owners } = this;
    for (let slot = 0; slot < UNIVERSE_SIZE; slot++) if (owners[slot] === CONSOLE) owners[slot] = JUST_TAKEN;
  }

  /** A slot's first value is no change. One that differs from the value held through a loss is. */
  take({ levels, length }: IncomingLevels): void {
    const { incoming, owners } = this;
    let changed = length !== this.length;
    for (let slot = 0, known = Math.min(length, this.length); slot < known; slot++) {
      if (levels[slot] === incoming[slot]) continue;
      changed = true;
      if (this.mode === 'htp') break;
      owners[slot] = JUST_TAKEN;
    }
    if (!changed) return;
    incoming.set(levels);
    this.length = length;
    this.changes++;
  }

  /** Lays the console's levels over Dapple's own. */
  apply(levels: Uint8Array, kinds: Uint8Array): void {
    const { incoming, length, owners, ownWhenTaken } = this;
    if (this.mode === 'htp') {
      for (let slot = 0; slot < length; slot++) if (incoming[slot] > levels[slot]) levels[slot] = incoming[slot];
      return;
    }
    let changed = false;
    for (let slot = 0; slot < length; slot++) {
      let owner = owners[slot];
      if (owner > CONSOLE || (owner === CONSOLE && levels[slot] !== ownWhenTaken[slot])) {
        const isTaken = owner === JUST_TAKEN || (owner === HIGHER_SIDE && incoming[slot] > levels[slot]);
        owner = owners[slot] = isTaken ? CONSOLE : DAPPLE;
        ownWhenTaken[slot] = levels[slot];
        changed = true;
      }
      if (owner === CONSOLE || kinds[slot] === UNPATCHED) levels[slot] = incoming[slot];
    }
    if (changed) this.changes++;
  }

  /** Like `apply`, for levels that only stand in for Dapple's: no channel changes sides. */
  preview(levels: Uint8Array, kinds: Uint8Array): void {
    const { changes } = this;
    const before = this.bytes.slice();
    this.apply(levels, kinds);
    this.bytes.set(before);
    this.changes = changes;
  }

  save(): SavedMerge {
    const { universe, mode, length, bytes } = this;
    return { universe, mode, feed: this.feed.save(), length, bytes };
  }

  resume(saved: SavedMerge): void {
    const { mode } = this;
    this.feed.resume(saved.feed);
    this.bytes.set(saved.bytes);
    this.length = saved.length;
    // The rule may have been edited since.
    this.mode = saved.mode;
    this.setMode(mode);
  }
}
