import { cellCount } from '../model/cells';
import { UNIVERSE_SIZE } from '../model/limits';
import type { Patch } from '../model/patch';
import type { Fixture } from '../model/types';
import { lightLevelsOf } from './lamps/channels';
import { Lamp } from './lamps/lamp';
import { createChannels, EMPTY_UNIVERSE, LIGHT, OTHER, universeWithin, type PatchedChannels } from './patchedChannels';
import { latticeOf, outlineOf, type StageSize } from './sampling/lattice';
import { sampleRotated } from './sampling/rotated';
import type { SummedTable } from './sampling/summedTable';
import { Trace } from './sampling/trace';
import { sampleUpright } from './sampling/upright';

const isSameLamp = (a: Fixture, b: Fixture) =>
  a === b || (a.profileId === b.profileId && a.modeName === b.modeName && cellCount(a) === cellCount(b));

/** Each fixture's lamp, where it has one. */
function lampsFor(fixtures: readonly Fixture[], lamps: readonly Lamp[]): readonly (Lamp | undefined)[] {
  if (lamps.every((lamp, at) => lamp.fixture.id === fixtures[at]?.id)) return lamps;
  const known = new Map(lamps.map((lamp) => [lamp.fixture.id, lamp]));
  return fixtures.map(({ id }) => {
    const lamp = known.get(id);
    known.delete(id);
    return lamp;
  });
}

/** Every fixture, compiled, and the levels that they make between them. */
export class Rig {
  /** In the project's order. A new patch makes a new list. */
  lamps: readonly Lamp[] = [];
  /** The fixtures' universes, ascending. */
  universes: readonly number[] = [];
  /** Counts the renders that changed a lamp. */
  renders = 0;

  private channels = createChannels(0);
  private byUniverse = new Map<number, PatchedChannels>();
  private stage: StageSize = { width: 0, height: 0, aspect: 0 };
  private outline = 0;
  private master = 1;
  private moved = false;
  private stale = false;

  channelsOf(universe: number): PatchedChannels {
    return this.byUniverse.get(universe) ?? EMPTY_UNIVERSE;
  }

  repatch(fixtures: readonly Fixture[], patch: Patch): void {
    const known = lampsFor(fixtures, this.lamps);
    const starts = new Map(patch.universes.map((universe, at) => [universe, at * UNIVERSE_SIZE]));
    this.moved ||= fixtures.length !== this.lamps.length;
    this.universes = patch.universes;
    this.channels = createChannels(patch.universes.length);
    this.byUniverse = new Map(patch.universes.map((universe, at) => [universe, universeWithin(this.channels, at)]));
    this.lamps = fixtures.map((fixture, at) => {
      const patched = patch.fixtures[at];
      const old = known[at];
      const lamp = old && isSameLamp(old.fixture, fixture) ? old : new Lamp(fixture, patched);
      lamp.edit(fixture, patched);
      // A fixture's universes follow one another, so its channels are one run here too.
      const start = patched.withheld ? undefined : starts.get(patched.universes[0]);
      lamp.moveTo(start === undefined ? -1 : start + (patched.firstSlot % UNIVERSE_SIZE));
      this.moved ||= lamp.lattice === null;
      return lamp;
    });
    this.markChannels();
    this.stale = true;
  }

  /** Takes an edit that leaves the patch as it is. */
  edit(fixtures: readonly Fixture[]): void {
    const { lamps } = this;
    for (let at = 0; at < lamps.length; at++) {
      if (lamps[at].fixture === fixtures[at]) continue;
      lamps[at].edit(fixtures[at]);
      this.moved ||= lamps[at].lattice === null;
      this.stale ||= lamps[at].stale;
    }
  }

  /** Samples every fixture for a new picture, and otherwise only those that have moved. */
  sample(table: SummedTable, aspect: number, isNewPicture: boolean): void {
    const { lamps, stage } = this;
    const resized = table.width !== stage.width || table.height !== stage.height || aspect !== stage.aspect;
    if (resized || this.moved) this.place(table, aspect, resized);
    else if (!isNewPicture) return;

    for (let at = 0, count = lamps.length; at < count; at++) {
      const lamp = lamps[at];
      const { lattice } = lamp;
      if (lattice === null || (lamp.sampled && !isNewPicture)) continue;
      if (lattice.upright) sampleUpright(table, lattice, lamp.means);
      else sampleRotated(table, lattice, this.outline, (lamp.trace ??= new Trace()), lamp.means);
      lamp.sampled = lamp.stale = true;
    }
    this.stale = true;
  }

  /** Brings the levels up to date. It costs nothing where they already are. */
  render(master: number): void {
    const faded = master !== this.master;
    if (!faded && !this.stale) return;
    const { lamps } = this;
    const { levels } = this.channels;
    for (let at = 0, count = lamps.length; at < count; at++) {
      const lamp = lamps[at];
      // Overlapping fixtures always write, in order, so that the later one wins.
      if (faded || lamp.stale || lamp.patched.overlaps !== null) lamp.render(master, levels);
    }
    this.master = master;
    this.stale = false;
    this.renders++;
  }

  private place({ width, height }: SummedTable, aspect: number, all: boolean): void {
    this.stage = { width, height, aspect };
    let outline = 0;
    for (const lamp of this.lamps) {
      if (all || lamp.lattice === null) {
        lamp.lattice = latticeOf(lamp.fixture, this.stage);
        lamp.sampled = false;
      }
      if (!lamp.lattice.upright) outline += outlineOf(lamp.lattice);
    }
    this.outline = Math.round(outline);
    this.moved = false;
  }

  private markChannels(): void {
    const { kinds, dark, full } = this.channels;
    for (const { mode, wires, origin } of this.lamps) {
      if (origin < 0) continue;
      const lights = lightLevelsOf(mode);
      for (let index = 0; index < wires.length; index++) {
        const { slots } = wires[index];
        const light = lights[index];
        for (let cell = 0, cells = slots.length; cell < cells; cell++) {
          const slot = origin + slots[cell];
          kinds[slot] = light ? LIGHT : OTHER;
          if (!light) continue;
          dark[slot] = light.dark;
          full[slot] = light.full;
        }
      }
    }
  }
}
