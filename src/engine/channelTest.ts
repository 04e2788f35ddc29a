import { UNIVERSE_SIZE } from '../model/limits';
import type { Chase, EngineStatus } from './messages';
import { OTHER, type PatchedChannels } from './patchedChannels';

interface TestValue {
  universe: number;
  address: number;
  value: number;
}

/** The Test screen's set channels and its chase. */
export class ChannelTest {
  private values: TestValue[] = [];
  private chase: (Chase & { address: number }) | null = null;
  /** Null until the tick after the chase was last moved by hand. */
  private steppedAt: number | null = null;

  constructor(private readonly channelsOf: (universe: number) => PatchedChannels) {}

  set(universe: number, address: number, value: number | null): void {
    const known = this.values.find((each) => each.universe === universe && each.address === address);
    if (value === null) this.values = this.values.filter((each) => each !== known);
    else if (known) known.value = value;
    else this.values.push({ universe, address, value });
  }

  /** A new speed carries on from the same channel. */
  setChase(chase: Chase | null): void {
    const address = chase?.universe === this.chase?.universe ? this.chase?.address : undefined;
    this.chase = chase && { ...chase, address: address ?? UNIVERSE_SIZE };
    if (address === undefined) this.step(1);
  }

  /** Moves to the next channel that is safe to flash: a light channel or an unpatched one. */
  step(by: 1 | -1): void {
    const { chase } = this;
    if (!chase) return;
    const { kinds } = this.channelsOf(chase.universe);
    for (let tried = 0; tried < UNIVERSE_SIZE; tried++) {
      chase.address = ((chase.address - 1 + by + UNIVERSE_SIZE) % UNIVERSE_SIZE) + 1;
      if (kinds[chase.address - 1] !== OTHER) break;
    }
    this.steppedAt = null;
  }

  /** Returns whether the chase moved. It never skips a channel, even after a stall. */
  advance(now: number): boolean {
    if (!this.chase) return false;
    const interval = 1000 / this.chase.stepsPerSecond;
    if (this.steppedAt === null || interval === Infinity) this.steppedAt = now;
    const due = this.steppedAt + interval;
    if (now < due) return false;
    this.step(1);
    this.steppedAt = now - due < interval ? due : now;
    return true;
  }

  release(): void {
    this.values = [];
    this.chase = null;
  }

  universes(): number[] {
    return [...this.values, ...(this.chase ? [this.chase] : [])].map(({ universe }) => universe);
  }

  /** In a blackout only the values on channels that give no light remain. */
  apply(universe: number, levels: Uint8Array, { kinds, full }: PatchedChannels, blackout: boolean): void {
    const { values, chase } = this;
    for (let at = 0; at < values.length; at++) {
      const slot = values[at].address - 1;
      if (values[at].universe === universe && (!blackout || kinds[slot] === OTHER)) levels[slot] = values[at].value;
    }
    if (blackout || chase?.universe !== universe) return;
    const slot = chase.address - 1;
    if (kinds[slot] !== OTHER) levels[slot] = full[slot];
  }

  status(): EngineStatus['test'] {
    return {
      set: this.values.map(({ universe, address }) => ({ universe, address })),
      chase: this.chase && { ...this.chase },
    };
  }
}
