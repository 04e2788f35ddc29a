import { drivesOf } from '../model/drive';
import { UNIVERSE_SIZE } from '../model/limits';
import type { Chase, EngineStatus } from '../protocol/engine';
import { Identify } from './identify';
import { LIGHT, OTHER, type PatchedChannels } from './patchedChannels';
import type { Rig } from './rig';

interface TestValue {
  universe: number;
  address: number;
  value: number;
}

/** The slots, in the same universe, of the dimmers that must be open for the emitter at a slot to give light. */
function dimmersOver({ universes, compiled }: Rig, universe: number, slot: number): number[] {
  const start = universes.indexOf(universe) * UNIVERSE_SIZE;
  // Of overlapping fixtures, the later one has the channel.
  for (let at = compiled.length - 1; at >= 0; at--) {
    const { fixture, mode, wires, origin, patched } = compiled[at];
    if (origin < 0 || !patched.universes.includes(universe)) continue;
    const channel = wires.findIndex(({ slots }) => slots.includes(start + slot - origin));
    if (channel < 0) continue;
    const drives = drivesOf(mode, fixture.colour);
    if (drives[channel] === 'open') return [];
    return wires
      .flatMap(({ slots }, index) =>
        drives[index] === 'open' ? Array.from(slots, (each) => origin + each - start) : [],
      )
      .filter((each) => each >= 0 && each < UNIVERSE_SIZE);
  }
  return [];
}

/** The Test screen's set channels and its chase, with the Stage's Identify over them. */
export class ChannelTest {
  chase: EngineStatus['test']['chase'] = null;
  readonly identify: Identify;

  private values: TestValue[] = [];
  /** `dimmersOver` the chased slot, kept until the chase or the patch moves. */
  private opened: { slot: number; channels: PatchedChannels; dimmers: number[] } | null = null;
  /** Null until the tick after the chase was last moved by hand. */
  private steppedAt: number | null = null;

  constructor(private readonly rig: Rig) {
    this.identify = new Identify(rig);
  }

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

  /** Puts the chase back on the channel that a failed engine's had reached. */
  resume(chase: ChannelTest['chase']): void {
    if (chase && this.chase?.universe === chase.universe) this.chase.address = chase.address;
  }

  /** Moves to the next channel that is safe to flash: a light channel or an unpatched one. */
  step(by: 1 | -1): void {
    const { chase } = this;
    if (!chase) return;
    const { kinds } = this.rig.channelsOf(chase.universe);
    for (let tried = 0; tried < UNIVERSE_SIZE; tried++) {
      chase.address = ((chase.address - 1 + by + UNIVERSE_SIZE) % UNIVERSE_SIZE) + 1;
      if (kinds[chase.address - 1] !== OTHER) break;
    }
    this.steppedAt = null;
  }

  /** Returns whether the chase moved. It never skips a channel, even after a stall. */
  advance(now: number): boolean {
    this.identify.advance(now);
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
    const tested = [...this.values, ...(this.chase ? [this.chase] : [])].map(({ universe }) => universe);
    return [...tested, ...this.identify.universes()];
  }

  /** In a blackout only the values on channels that give no light remain. */
  apply(universe: number, levels: Uint8Array, channels: PatchedChannels, blackout: boolean): void {
    const { values, chase } = this;
    const { kinds, full } = channels;
    const chased = !blackout && chase?.universe === universe ? chase.address - 1 : null;
    if (chased !== null) this.isolate(universe, chased, levels, channels);
    for (let at = 0; at < values.length; at++) {
      const slot = values[at].address - 1;
      if (values[at].universe === universe && (!blackout || kinds[slot] === OTHER)) levels[slot] = values[at].value;
    }
    if (chased !== null && kinds[chased] !== OTHER) levels[chased] = full[chased];
    if (!blackout) this.identify.apply(universe, levels);
  }

  status(): EngineStatus['test'] {
    return {
      set: this.values.map(({ universe, address }) => ({ universe, address })),
      chase: this.chase && { ...this.chase },
      identified: this.identify.count(),
    };
  }

  /** Darkens the universe so that one channel shows over any picture, and opens the dimmers of that channel's fixture. */
  private isolate(universe: number, slot: number, levels: Uint8Array, channels: PatchedChannels): void {
    const { kinds, dark, full } = channels;
    for (let each = 0; each < UNIVERSE_SIZE; each++) if (kinds[each] === LIGHT) levels[each] = dark[each];
    if (kinds[slot] !== LIGHT) return;
    if (this.opened?.slot !== slot || this.opened.channels !== channels) {
      this.opened = { slot, channels, dimmers: dimmersOver(this.rig, universe, slot) };
    }
    for (const dimmer of this.opened.dimmers) if (kinds[dimmer] === LIGHT) levels[dimmer] = full[dimmer];
  }
}
