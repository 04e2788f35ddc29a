import { UNIVERSE_SIZE } from '../../model/limits';
import { UNPATCHED } from '../patchedChannels';
import type { IncomingLevels } from '../transport';
import { Feed } from './feed';

// Which side changed an LTP channel last.
const DAPPLE = 0;
const CONSOLE = 1;
/** The console, since the last frame: Dapple's own level has yet to be noted. */
const JUST_TAKEN = 2;

/** A console's side of one output universe. */
export class Merge {
  feed = new Feed();
  private latestWins = false;
  private readonly incoming = new Uint8Array(UNIVERSE_SIZE);
  private length = 0;
  private readonly owners = new Uint8Array(UNIVERSE_SIZE);
  private readonly ownWhenTaken = new Uint8Array(UNIVERSE_SIZE);

  constructor(readonly universe: number) {}

  setMode(mode: 'htp' | 'ltp'): void {
    if (this.latestWins !== (mode === 'ltp')) this.owners.fill(DAPPLE);
    this.latestWins = mode === 'ltp';
  }

  /** Returns LTP channels to Dapple, and forgets a console that is lost. */
  release(): void {
    this.owners.fill(DAPPLE);
    if (this.feed.state !== 'lost') return;
    this.feed = new Feed();
    this.length = 0;
  }

  /** Call it before the feed hears the packet: a stream's first packet is no change, and nor is a slot's first value. */
  take({ levels, length }: IncomingLevels): void {
    const { incoming, owners } = this;
    if (this.latestWins && this.feed.state === 'live') {
      for (let slot = 0, known = Math.min(length, this.length); slot < known; slot++) {
        if (levels[slot] !== incoming[slot]) owners[slot] = JUST_TAKEN;
      }
    }
    incoming.set(levels);
    this.length = length;
  }

  /** Lays the console's levels over Dapple's own. */
  apply(levels: Uint8Array, kinds: Uint8Array): void {
    const { incoming, length, owners, ownWhenTaken } = this;
    if (!this.latestWins) {
      for (let slot = 0; slot < length; slot++) if (incoming[slot] > levels[slot]) levels[slot] = incoming[slot];
      return;
    }
    for (let slot = 0; slot < length; slot++) {
      let owner = owners[slot];
      if (owner === JUST_TAKEN) {
        ownWhenTaken[slot] = levels[slot];
        owners[slot] = CONSOLE;
      } else if (owner === CONSOLE && levels[slot] !== ownWhenTaken[slot]) {
        owner = owners[slot] = DAPPLE;
      }
      if (owner !== DAPPLE || kinds[slot] === UNPATCHED) levels[slot] = incoming[slot];
    }
  }
}
