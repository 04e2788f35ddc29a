import type { ChannelRole, ChannelType } from './channel';
import { SHARED } from './footprint';
import type { Range } from './limits';
import { perMode } from './perMode';
import type { Channel, FixtureColour, Mode } from './types';

type Kind = ChannelType | ChannelRole;

/** What a channel carries, in terms of its cell's colour. */
export type Drive =
  | 'red'
  | 'green'
  | 'blue'
  | 'white'
  | 'amber'
  | 'lime'
  | 'luminance'
  /** The largest of red, green and blue: the level of a lamp that is told its colour by hue, xy or filters. */
  | 'peak'
  /** Full, until the dimmers multiply to 0. */
  | 'open'
  | 'zero'
  /** How much of a primary a filter lets through, at the cell's `peak`. */
  | 'redPassed'
  | 'greenPassed'
  | 'bluePassed'
  | 'hue'
  | 'saturation'
  | 'kelvin'
  | 'tint'
  /** A warm or cool emitter's part of the luminance, at the cell's Kelvin. */
  | 'warm'
  | 'cool'
  | 'cieX'
  | 'cieY';

const RGB: Kind[] = ['red', 'green', 'blue'];
const WHITES: Kind[] = ['white', 'warm', 'cool'];
const EMITTERS: Kind[] = [...RGB, ...WHITES, 'amber', 'lime'];
const FILTERS: Kind[] = ['hue', 'cieX', 'cyan', 'magenta', 'yellow'];
const COLOURS: Kind[] = [...RGB, ...FILTERS, 'amber', 'lime'];
const SUBTRACTED = { cyan: 'red', magenta: 'green', yellow: 'blue' } as const;
const LIGHT = new Set<Drive | null>(['red', 'green', 'blue', 'white', 'amber', 'lime', 'luminance', 'peak', 'open']);
const USUAL_KELVIN: [number, number] = [2700, 6500];

/** A coarse channel. A repeating group counts as cell 0. */
interface Part {
  kind: Kind;
  cell: number;
}

const kindOf = ({ role, type }: Channel): Kind => role ?? type;

const has = (parts: Part[], kinds: Kind[]) => parts.some(({ kind }) => kinds.includes(kind));

/** The last channel of each kind in a channel's own cell, shared `above` its cell, and in the cells `below` it. */
interface Around {
  own: Part[];
  above: Part[];
  below: Part[];
  all: Part[];
}

function videoDrive(part: Part, { own, above, below, all }: Around): Drive | null {
  const near = [...own, ...above, ...below];
  const filtered = has(near, FILTERS) && !has([...own, ...below], RGB);
  switch (part.kind) {
    case 'red':
    case 'green':
    case 'blue':
      return part.kind;
    case 'white':
    case 'warm':
    case 'cool':
      return has(all, RGB) || filtered ? 'white' : 'luminance';
    case 'amber':
    case 'lime':
      return has(near, [...RGB, ...WHITES]) ? part.kind : 'luminance';
    case 'dimmer':
      if (has(below, [...EMITTERS, 'dimmer'])) return 'open';
      if (filtered) return own.includes(part) ? 'peak' : 'open';
      return has(own, EMITTERS) ? 'open' : 'luminance';
    case 'cyan':
    case 'magenta':
    case 'yellow':
      if (!filtered) return null;
      return has(near, ['dimmer']) ? `${SUBTRACTED[part.kind]}Passed` : SUBTRACTED[part.kind];
    case 'hue':
    case 'saturation':
    case 'cieX':
    case 'cieY':
      return filtered ? part.kind : null;
    case 'cct':
      return has(all, COLOURS) ? null : 'kelvin';
    case 'tint':
      return has(all, COLOURS) ? null : 'tint';
    default:
      return null;
  }
}

/** Under a Filter, a warm and cool pair that is all of the lamp's colour mixes to the cell's Kelvin. */
function filterDrive(part: Part, around: Around): Drive | null {
  const drive = videoDrive(part, around);
  const isPair = drive === 'luminance' && has(around.all, ['warm']) && has(around.all, ['cool']);
  return isPair && (part.kind === 'warm' || part.kind === 'cool') ? part.kind : drive;
}

/** The cell's colour is a grey here, so `green` is its level. */
function ownWhiteDrive(part: Part, { own, below, all }: Around): Drive | null {
  const whites = has(all, COLOURS) ? [] : WHITES;
  if (part.kind === 'cct') return 'kelvin';
  if (part.kind === 'tint') return 'tint';
  const cellsDim = has(below, [...whites, 'dimmer']);
  if (part.kind === 'dimmer') {
    const carries = own.includes(part) || !has(all, [...COLOURS, ...WHITES]);
    return carries && !cellsDim ? 'green' : 'open';
  }
  if (whites.includes(part.kind)) return has(own, ['dimmer']) && !cellsDim ? 'open' : 'green';
  // Where the CCT channel alone selects the white, some lamps ignore RGB and others correct it. Full suits both.
  if (RGB.includes(part.kind) && !has(all, ['crossfade'])) return 'open';
  return has([part], [...EMITTERS, ...FILTERS, 'cieY', 'saturation', 'crossfade']) ? 'zero' : null;
}

const lastOfEach = (parts: Part[]) => [...new Map(parts.map((part) => [part.kind, part])).values()];

function drivesBy(mode: Mode, driveOf: (part: Part, around: Around) => Drive | null): (Drive | null)[] {
  const grouped = new Set(mode.pixelChannels);
  const parts = mode.channels.map((channel, index) => ({
    kind: kindOf(channel),
    cell: grouped.has(index) ? 0 : (channel.cell ?? SHARED),
  }));
  const all = parts.filter((_, index) => mode.channels[index].fineOf === null);
  const cells = new Map<number, Part[]>();
  for (const part of all) cells.set(part.cell, lastOfEach([...(cells.get(part.cell) ?? []), part]));

  const fromShared = { above: [], below: lastOfEach(all.filter(({ cell }) => cell !== SHARED)), all: lastOfEach(all) };
  const fromCell = { above: cells.get(SHARED) ?? [], below: [], all: fromShared.all };
  return mode.channels.map(({ fineOf }, index) => {
    const part = parts[fineOf ?? index];
    return driveOf(part, { own: cells.get(part.cell) ?? [], ...(part.cell === SHARED ? fromShared : fromCell) });
  });
}

const videoDrives = perMode((mode) => drivesBy(mode, videoDrive));
const filterDrives = perMode((mode) => drivesBy(mode, filterDrive));
const ownWhiteDrives = perMode((mode) => drivesBy(mode, ownWhiteDrive));

/** What drives each of the mode's channels, or null where it keeps its set value. A fine half follows its coarse one. */
export function drivesOf(mode: Mode, colour: FixtureColour | null = null): (Drive | null)[] {
  if (colour?.use === 'filter') return filterDrives(mode);
  return usesOwnWhite(mode, colour) ? ownWhiteDrives(mode) : videoDrives(mode);
}

/** Emitters, dimmers and an HSI intensity: the channels that go dark in Blackout. */
export const isLightChannel = (mode: Mode, index: number): boolean => LIGHT.has(drivesOf(mode)[index]);

/** Whether the picture or the picked colour sets the channel, so that the fixture's `channelValues` cannot. */
export const isDriven = (mode: Mode, index: number, colour: FixtureColour | null = null): boolean =>
  drivesOf(mode, colour)[index] !== null;

const find = (mode: Mode, kinds: Kind[]) =>
  mode.channels.find((channel) => channel.fineOf === null && kinds.includes(kindOf(channel)));

/** Whether a CCT channel rests outside its Kelvins. */
function hasOffRange({ channels }: Mode, cct: Channel): boolean {
  const fine = channels.find(({ fineOf }) => fineOf !== null && channels[fineOf] === cct);
  const rest = fine ? 256 * cct.defaultValue + fine.defaultValue : cct.defaultValue;
  return !!cct.bands?.every(({ dmx }) => rest < Math.min(...dmx) || rest > Math.max(...dmx));
}

const canSelectWhite = perMode((mode): boolean => {
  const cct = find(mode, ['cct']);
  // Presets would miss every Kelvin between them.
  if (!cct || cct.bands?.every(({ value }) => value[0] === value[1]) || !find(mode, ['dimmer'])) return false;
  return !!find(mode, ['crossfade', 'saturation']) || hasOffRange(mode, cct);
});

/** Whether a picked colour bypasses RGB and goes through the lamp's own dimmer, CCT and tint. */
export function usesOwnWhite(mode: Mode, colour: FixtureColour | null): boolean {
  if (!colour || colour.use === 'filter') return false;
  return !abilitiesOf(mode).hasColour || (colour.value.model === 'cct' && canSelectWhite(mode));
}

/** A CCT channel's Kelvin at 0 and at full, or a warm and cool pair's. */
export const kelvinEnds = (channel: Channel): [number, number] => channel.kelvinRange ?? USUAL_KELVIN;

export interface Abilities {
  hasColour: boolean;
  /** What its CCT channel, or its warm and cool pair, can reach. */
  kelvin: Range | null;
  hasTint: boolean;
}

/** The range over which the mode's warm and cool emitters mix, if it has both. */
export function warmCoolRange(mode: Mode): Range | null {
  const [warm, cool] = [find(mode, ['warm']), find(mode, ['cool'])];
  return warm && cool ? spanOf(kelvinEnds(warm.kelvinRange ? warm : cool)) : null;
}

const spanOf = (values: number[]): Range => ({ min: Math.min(...values), max: Math.max(...values) });

export const abilitiesOf = perMode((mode): Abilities => {
  const cct = find(mode, ['cct']);
  return {
    hasColour: Boolean(find(mode, COLOURS)),
    kelvin: cct ? spanOf(cct.bands?.flatMap(({ value }) => value) ?? kelvinEnds(cct)) : warmCoolRange(mode),
    hasTint: Boolean(find(mode, ['tint'])),
  };
});
