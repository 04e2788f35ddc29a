// The value of a channel that the picture does not drive: whatever lets steady, unfiltered light out.
import { coordinateBands, kelvinBands, nearestValue, tintBands } from './bands';
import { endsOf, valueWithin, type Range, type SizedControl } from './controls';
import type { OflFixture } from './format';
import type { Purpose } from './purpose';

export interface Setting {
  wheels: OflFixture['wheels'];
  purpose?: Purpose;
  /** The mode has dimmers and nothing that mixes colour, so its light comes from a preset or a coordinate. */
  needsColour?: boolean;
  /** The lamp has coloured emitters, which are dark unless something chooses a colour. */
  mixesColour?: boolean;
  /** This CCT channel sets the white that the lamp's colours are mixed around. */
  isWhitePoint?: boolean;
}

type Rule = (control: SizedControl, setting: Setting) => number | undefined;

const VIDEO_WHITE = { kelvin: 6500, x: 0.3127, y: 0.329 };

const holds = ({ from, to }: Range, value: number | null) => value !== null && from <= value && value <= to;

function settleIn(range: Range | undefined, { defaultValue, top }: SizedControl): number | undefined {
  return range && (defaultValue !== null && holds(range, defaultValue) ? defaultValue : valueWithin(range, top));
}

/** The first place where a quantity has a wanted value: a whole range, or one end of a ramp. */
function whereQuantity(control: SizedControl, quantity: string, isWanted: (value: string, range: Range) => boolean) {
  for (const range of control.ranges) {
    const [atStart, atEnd] = endsOf(range, quantity)?.map((value) => isWanted(value, range)) ?? [];
    if (atStart && atEnd) return settleIn(range, control);
    if (atStart || atEnd) return atStart ? range.from : range.to;
  }
  return undefined;
}

const isBlack = (range: Range) =>
  /^(colou?r |leds? )?(off|black(out)?)$/i.test(range.words) ||
  String(range.colors) === '#000000' ||
  range.shutterEffect === 'Closed';

const IDLE_WORDS =
  /no (function|effect)|idle|normal|fan auto|one colou?r static|^(manual|dmx|dimm(er|ing)|rgbw?)( mode| control)?$/i;

function isIdle(range: Range): boolean {
  if (range.type === 'NoFunction') return range.from === 0 || !/reserved|future/i.test(range.words);
  if (range.type === 'ColorPreset') return isBlack(range) || /^no /i.test(range.words);
  return range.colorTemperature === 'default' || IDLE_WORDS.test(range.words);
}

/** How near a preset comes to white, up to 255: the weakest primary of all its emitters together. */
function whiteness(range: Range): number {
  const colours = Array.isArray(range.colors) ? (range.colors as string[]) : [];
  if (colours.length === 0) return /white( diffusion)?$|full on/i.test(range.words) ? 254 : 0;
  const primary = (at: number) => Math.max(...colours.map((hex) => parseInt(hex.slice(at, at + 2), 16)));
  return Math.min(primary(1), primary(3), primary(5)) - colours.length + 1;
}

const whitePreset: Rule = (control, { needsColour, mixesColour }) => {
  const [first] = control.ranges;
  const isLitAnyway = !mixesColour && isIdle(first) && !isBlack(first);
  if (!needsColour || isLitAnyway || /laser/i.test(control.name)) return undefined;
  const presets = control.ranges.filter((range) => range.type === 'ColorPreset' && !isIdle(range));
  return settleIn(presets.sort((a, b) => whiteness(b) - whiteness(a))[0], control);
};

const whiteCoordinate: Rule = (control, { needsColour }) => {
  const axis = /^(?:cie |colou?rspace )?([xy])(?:\d| position)?$/i.exec(control.plainName)?.[1].toLowerCase();
  if (!needsColour || (axis !== 'x' && axis !== 'y')) return undefined;
  return nearestValue(coordinateBands(control), VIDEO_WHITE[axis]);
};

const colourSide: Rule = ({ top }, { purpose }) => (purpose === 'crossfade' ? top : undefined);

const neutralTint: Rule = (control, { purpose }) =>
  purpose === 'tint' ? (nearestValue(tintBands(control), 0) ?? (control.top + 1) / 2) : undefined;

const neutralWhite: Rule = (control, { purpose, isWhitePoint }) => {
  if (purpose !== 'cct') return undefined;
  const off = settleIn(control.ranges.find(isIdle), control);
  return off ?? (isWhitePoint ? nearestValue(kelvinBands(control), VIDEO_WHITE.kelvin) : undefined);
};

const openShutter: Rule = (control) =>
  settleIn(
    control.ranges.find(({ shutterEffect }) => shutterEffect === 'Open'),
    control,
  );

const openSlot: Rule = (control, { wheels }) =>
  whereQuantity(control, 'slotNumber', (slot, { type, wheel = control.name }) => {
    const { type: kind, name = '' } = wheels?.[String(wheel)]?.slots[Number(slot) - 1] ?? {};
    return type === 'WheelSlot' && (kind === 'Open' || /^(white|open)$/i.test(name));
  });

const clearBeam: Rule = (control) =>
  whereQuantity(control, 'openPercent', (value) => value === 'open' || value === '100%') ??
  whereQuantity(control, 'frostIntensity', (value) => value === 'off' || value === '0%');

function takesOver({ type, words }: Range): boolean {
  if (type === 'Maintenance') return /reset|(lamp|laser) off|blackout|fire|standby/i.test(words);
  return /^(Effect|ColorPreset|ShutterStrobe|Prism)$/.test(type);
}

/** Positions, speeds and settings keep their defaults. Whatever could take the lamp over goes to its idle range. */
const idleRange: Rule = (control) => {
  const { ranges, defaultValue } = control;
  const needsIdling = isIdle(ranges[0]) || (!defaultValue && takesOver(ranges[0]));
  return needsIdling ? settleIn(ranges.find(isIdle), control) : undefined;
};

const RULES = [
  colourSide,
  neutralTint,
  neutralWhite,
  whiteCoordinate,
  openShutter,
  openSlot,
  whitePreset,
  idleRange,
  clearBeam,
];

export function restingValue(control: SizedControl, setting: Setting): number {
  for (const rule of RULES) {
    const value = rule(control, setting);
    if (value !== undefined) return value;
  }
  const value = control.defaultValue ?? 0;
  return control.ranges.some((range) => holds(range, value)) ? value : valueWithin(control.ranges[0], control.top);
}

export const rangeAt = ({ ranges }: SizedControl, value: number): Range | undefined =>
  ranges.find((range) => holds(range, value));
