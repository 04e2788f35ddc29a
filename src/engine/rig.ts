import { cellCount } from '../model/cells';
import { UNIVERSE_SIZE } from '../model/limits';
import type { Patch } from '../model/patch';
import type { Fixture } from '../model/types';
import type { Blend } from './blend';
import { lightLevelsOf } from './fixtures/channels';
import { CompiledFixture } from './fixtures/compiledFixture';
import { createChannels, EMPTY_UNIVERSE, LIGHT, OTHER, universeWithin, type PatchedChannels } from './patchedChannels';

const hasSameCells = (a: Fixture, b: Fixture) =>
  a === b || (a.profileId === b.profileId && a.modeName === b.modeName && cellCount(a) === cellCount(b));

/** Each fixture as it was last compiled, if it has been. */
function compiledFor(
  fixtures: readonly Fixture[],
  compiled: readonly CompiledFixture[],
): readonly (CompiledFixture | undefined)[] {
  if (compiled.every((each, at) => each.fixture.id === fixtures[at]?.id)) return compiled;
  const known = new Map(compiled.map((each) => [each.fixture.id, each]));
  return fixtures.map(({ id }) => {
    const each = known.get(id);
    known.delete(id);
    return each;
  });
}

/** Every fixture, compiled, and the levels that they make between them. */
export class Rig {
  /** In the project's order. A new patch makes a new list. */
  compiled: readonly CompiledFixture[] = [];
  /** The fixtures' universes, ascending. */
  universes: readonly number[] = [];
  /** Counts the renders that changed a fixture. */
  renders = 0;

  private channels = createChannels(0);
  private byUniverse = new Map<number, PatchedChannels>();
  /** Counts the changes in the fixtures, and in the sources that they are pinned to. */
  private version = 0;
  private master = 1;
  private stale = false;

  channelsOf(universe: number): PatchedChannels {
    return this.byUniverse.get(universe) ?? EMPTY_UNIVERSE;
  }

  repatch(fixtures: readonly Fixture[], patch: Patch): void {
    const known = compiledFor(fixtures, this.compiled);
    const starts = new Map(patch.universes.map((universe, at) => [universe, at * UNIVERSE_SIZE]));
    this.version++;
    this.universes = patch.universes;
    this.channels = createChannels(patch.universes.length);
    this.byUniverse = new Map(patch.universes.map((universe, at) => [universe, universeWithin(this.channels, at)]));
    this.compiled = fixtures.map((fixture, at) => {
      const patched = patch.fixtures[at];
      const old = known[at];
      const each = old && hasSameCells(old.fixture, fixture) ? old : new CompiledFixture(fixture, patched);
      each.edit(fixture, patched);
      // A fixture's universes follow one another, so its channels are one run here too.
      const start = patched.withheld ? undefined : starts.get(patched.universes[0]);
      each.moveTo(start === undefined ? -1 : start + (patched.firstSlot % UNIVERSE_SIZE));
      return each;
    });
    this.markChannels();
    this.stale = true;
  }

  /** Takes an edit that leaves the patch as it is. */
  edit(fixtures: readonly Fixture[]): void {
    const { compiled } = this;
    for (let at = 0; at < compiled.length; at++) {
      if (compiled[at].fixture === fixtures[at]) continue;
      if (compiled[at].fixture.sourceId !== fixtures[at].sourceId) this.version++;
      compiled[at].edit(fixtures[at]);
      this.stale ||= compiled[at].stale;
    }
  }

  take(blend: Blend): void {
    if (blend.pour(this.compiled, this.version)) this.stale = true;
  }

  /** Brings the levels up to date. It costs nothing where they already are. */
  render(master: number): void {
    const faded = master !== this.master;
    if (!faded && !this.stale) return;
    const { compiled } = this;
    const { levels } = this.channels;
    for (let at = 0, count = compiled.length; at < count; at++) {
      const each = compiled[at];
      // Overlapping fixtures always write, in order, so that the later one wins.
      if (faded || each.stale || each.patched.overlaps !== null) each.render(master, levels);
    }
    this.master = master;
    this.stale = false;
    this.renders++;
  }

  private markChannels(): void {
    const { kinds, dark, full } = this.channels;
    for (const { mode, wires, origin } of this.compiled) {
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
