import { TINT_PER_DUV, type White } from '../../colour/colour';
import { clamp } from '../../colour/maths';
import { drivesOf, isLightChannel, warmCoolRange } from '../../model/drive';
import { perMode } from '../../model/perMode';
import type { Band, Channel, Fixture, Mode } from '../../model/types';
import { bandsOf, encode, roundingFor, topOf } from './encoding';
import type { Signal } from './signals';
import type { Wire } from './wiring';

/** One of a mode's channels, or a coarse and fine pair, following a signal over all the cells that it serves. */
export interface Run extends Wire {
  values: Float64Array;
  /** From the coarse slot to the fine one, or 0. */
  toFine: number;
  /** `base + gain × value` is the level, or with bands, what to look for in them. */
  base: number;
  gain: number;
  bands: Band[] | null;
}

export interface Program {
  runs: Run[];
  /** The channels that only an edit changes. */
  settings: { slots: Int32Array; level: number }[];
}

interface Subject {
  fixture: Fixture;
  mode: Mode;
  wires: Wire[];
  /** The picked white, where the lamp makes it by itself. */
  ownWhite: White | null;
}

const isSubtractive = ({ role }: Channel) => role === 'cyan' || role === 'magenta' || role === 'yellow';

/** A warm or cool emitter's part in a white. Light mixes evenly in mireds, and the parts add up to a steady level. */
function shareOf({ role }: Channel, mode: Mode, { kelvin }: White): number {
  const range = role === 'warm' || role === 'cool' ? warmCoolRange(mode) : null;
  if (!range || range.min === range.max) return 1;
  const cool = (1 / range.min - 1 / clamp(kelvin, range.min, range.max)) / (1 / range.min - 1 / range.max);
  return role === 'cool' ? cool : 1 - cool;
}

const coarseHalves = perMode((mode) => new Set(mode.channels.map(({ fineOf }) => fineOf)));
const hasFine = (mode: Mode, index: number) => coarseHalves(mode).has(index);

/** The byte that a channel sends for a value: the whole level, or its half of a 16-bit one. */
function byteFor(mode: Mode, index: number, value: number): number {
  const { fineOf } = mode.channels[index];
  const wide = fineOf !== null || hasFine(mode, index);
  const level = encode(bandsOf(mode.channels[fineOf ?? index], topOf(wide)), topOf(wide), value);
  return wide && fineOf === null ? level >> 8 : level & 255;
}

/** For each of a mode's channels, its bytes for no light and full light, or null if it is no light channel. */
export const lightLevelsOf = perMode((mode) =>
  mode.channels.map(({ fineOf }, index) => {
    if (!isLightChannel(mode, index)) return null;
    const dark = isSubtractive(mode.channels[fineOf ?? index]) ? 1 : 0;
    return { dark: byteFor(mode, index, dark), full: byteFor(mode, index, 1 - dark) };
  }),
);

/** `follow` gives the array in which a signal's values will be kept for a wire's cells. */
export function programOf(subject: Subject, follow: (signal: Signal, wire: Wire) => Float64Array): Program {
  const { fixture, mode, wires, ownWhite } = subject;
  const drives = drivesOf(mode, fixture.colour);
  const steady = ownWhite && { zero: 0, kelvin: ownWhite.kelvin, tint: ownWhite.duv * TINT_PER_DUV };
  const whiteCells = new Set(mode.channels.filter((_, index) => drives[index] === 'white').map(({ cell }) => cell));
  const program: Program = { runs: [], settings: [] };

  mode.channels.forEach(({ fineOf, defaultValue }, index) => {
    const drive = drives[index];
    const set = (level: number) => program.settings.push({ slots: wires[index].slots, level });
    if (steady && (drive === 'zero' || drive === 'kelvin' || drive === 'tint')) {
      return set(byteFor(mode, index, steady[drive]));
    }
    if (drive === null || drive === 'zero') return set(fixture.channelValues[index] ?? defaultValue);
    // A pair's run belongs to its fine half.
    if (hasFine(mode, index)) return;

    const channel = mode.channels[fineOf ?? index];
    const wire = wires[fineOf ?? index];
    const isPrimary = drive === 'red' || drive === 'green' || drive === 'blue';
    const replaced = fixture.whiteMix === 'replace' && (whiteCells.has(undefined) || whiteCells.has(channel.cell));
    const values = follow(isPrimary && replaced ? `${drive}Left` : drive, wire);
    const toFine = wires[index].slots[0] - wire.slots[0];

    let base = isSubtractive(channel) ? 1 : 0;
    let gain = isSubtractive(channel) ? -1 : ownWhite ? shareOf(channel, mode, ownWhite) : 1;
    const top = topOf(fineOf !== null);
    const banded = channel.bands !== undefined || drive === 'kelvin' || drive === 'tint' || drive === 'hue';
    if (!banded) {
      base = top * (channel.inverted ? 1 - base : base) + roundingFor(top);
      gain *= channel.inverted ? -top : top;
    }
    const bands = banded ? bandsOf(channel, top) : null;
    program.runs.push({ first: wire.first, slots: wire.slots, values, toFine, base, gain, bands });
  });
  return program;
}

/** `origin` is the place of the fixture's first channel in `levels`. */
export function writeRuns(runs: Run[], levels: Uint8Array, origin: number): void {
  for (let at = 0, count = runs.length; at < count; at++) {
    const { first, slots, values, toFine, base, gain, bands } = runs[at];
    for (let cell = 0, cells = slots.length; cell < cells; cell++) {
      const value = base + gain * values[first + cell];
      const level = bands === null ? value : encode(bands, topOf(toFine !== 0), value);
      const slot = origin + slots[cell];
      // Storing truncates, and keeps the low byte.
      levels[slot + toFine] = level;
      if (toFine !== 0) levels[slot] = level >> 8;
    }
  }
}

export function writeSettings(settings: Program['settings'], levels: Uint8Array, origin: number): void {
  for (let at = 0, count = settings.length; at < count; at++) {
    const { slots, level } = settings[at];
    for (let cell = 0, cells = slots.length; cell < cells; cell++) levels[origin + slots[cell]] = level;
  }
}
