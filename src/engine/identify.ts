import { STRAIGHT } from '../colour/curve';
import { readingIndex } from '../model/cells';
import { drivesOf } from '../model/drive';
import { UNIVERSE_SIZE } from '../model/limits';
import type { Fixture } from '../model/types';
import { CompiledFixture } from './fixtures/compiledFixture';
import type { Rig } from './rig';

const PERIOD_MS = 1000;

/** Nothing that the user has set may dim or tint the flash. */
const PLAIN: Partial<Fixture> = {
  colour: null,
  match: null,
  dimmer: 1,
  cellDimmers: [],
  curves: { r: STRAIGHT, g: STRAIGHT, b: STRAIGHT },
  primaries: '709',
};

/** A copy of a fixture that shows white, with the first of several cells red. */
function twinOf({ fixture, patched, origin, cells }: CompiledFixture): CompiledFixture {
  const twin = new CompiledFixture({ ...fixture, ...PLAIN }, patched);
  const { red, green, blue } = twin.means;
  for (const plane of [red, green, blue]) plane.fill(1);
  const first = readingIndex(fixture, 0);
  if (cells > 1) green[first] = blue[first] = 0;
  twin.moveTo(origin);
  return twin;
}

interface Flash {
  original: CompiledFixture;
  twin: CompiledFixture;
  /** The original's, when the twin was made. */
  drives: ReturnType<typeof drivesOf>;
}

const isOutdated = ({ original: { fixture, mode }, twin, drives }: Flash) =>
  fixture.wiring !== twin.fixture.wiring || drivesOf(mode, fixture.colour) !== drives;

/** Flashes fixtures once a second. Their own levels are still made, so they carry on as they were when it ends. */
export class Identify {
  /** Counts the changes in what `shown` shows. */
  renders = 0;

  private ids = new Set<string>();
  private flashes: Flash[] = [];
  private madeFor: readonly CompiledFixture[] | null = null;
  private withTwins: readonly CompiledFixture[] = [];
  /** Laid out like the rig's. */
  private levels = new Uint8Array(0);
  /** For each universe, the places in `levels` that lie over it. */
  private covered = new Map<number, number[]>();
  private startedAt: number | null = null;
  private isLit = true;

  constructor(private readonly rig: Rig) {}

  /** A new selection lights at once. */
  set(ids: readonly string[]): void {
    this.ids = new Set(ids);
    this.startedAt = null;
    this.isLit = true;
    this.compile();
  }

  count(): number {
    return this.flashes.length;
  }

  universes(): number[] {
    this.refresh();
    return [...this.covered.keys()];
  }

  /** The rig's fixtures as their lamps now look. */
  shown(): readonly CompiledFixture[] {
    this.refresh();
    return this.flashes.length > 0 ? this.withTwins : this.rig.compiled;
  }

  advance(now: number): void {
    if (this.ids.size === 0) return;
    this.refresh();
    this.startedAt ??= now;
    const isLit = (now - this.startedAt) % PERIOD_MS < PERIOD_MS / 2;
    if (isLit === this.isLit) return;
    this.isLit = isLit;
    this.render();
  }

  apply(universe: number, levels: Uint8Array): void {
    const places = this.covered.get(universe);
    if (!places) return;
    for (let at = 0; at < places.length; at++) levels[places[at] % UNIVERSE_SIZE] = this.levels[places[at]];
  }

  private refresh(): void {
    if (this.ids.size > 0 && (this.madeFor !== this.rig.compiled || this.flashes.some(isOutdated))) this.compile();
  }

  private compile(): void {
    const { compiled, universes } = this.rig;
    this.madeFor = compiled;
    this.levels = new Uint8Array(universes.length * UNIVERSE_SIZE);
    this.covered = new Map();
    this.flashes = [];
    this.withTwins = compiled.map((original) => {
      if (!this.ids.has(original.fixture.id)) return original;
      const flash = { original, twin: twinOf(original), drives: drivesOf(original.mode, original.fixture.colour) };
      this.flashes.push(flash);
      if (original.origin >= 0) this.cover(flash);
      return flash.twin;
    });
    this.render();
  }

  /** Only channels that make light or colour are covered: a console keeps a head's pan and tilt. */
  private cover({ twin: { mode, wires, origin }, drives }: Flash): void {
    wires.forEach(({ slots }, channel) => {
      if (drives[channel] === null && drivesOf(mode)[channel] === null) return;
      slots.forEach((slot) => {
        const universe = this.rig.universes[Math.floor((origin + slot) / UNIVERSE_SIZE)];
        const places = this.covered.get(universe) ?? [];
        places.push(origin + slot);
        this.covered.set(universe, places);
      });
    });
  }

  private render(): void {
    for (const { twin } of this.flashes) twin.render(this.isLit ? 1 : 0, this.levels);
    this.renders++;
  }
}
