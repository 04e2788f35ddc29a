import { isRamp, kelvinBands, levelBands } from './bands';
import type { SizedControl } from './controls';

const EMITTERS = {
  Red: 'red',
  Green: 'green',
  Blue: 'blue',
  White: 'white',
  'Warm White': 'warm',
  'Cold White': 'cool',
  Amber: 'amber',
  Lime: 'lime',
  Cyan: 'cyan',
  Magenta: 'magenta',
  Yellow: 'yellow',
  UV: 'violet',
  Indigo: 'violet',
} as const;

type Emitter = (typeof EMITTERS)[keyof typeof EMITTERS];

/** What a control does to the light. Null is a control that the picture has no say in. */
export type Purpose = Emitter | 'dimmer' | 'hue' | 'saturation' | 'cct' | 'tint' | 'crossfade' | null;

export const isEmitter = (purpose: Purpose): boolean => Object.values<Purpose>(EMITTERS).includes(purpose);

/** The format has no types for these, so their names tell. */
const NAMED: [RegExp, Purpose][] = [
  [/^(strobe )?hue$/i, 'hue'],
  [/^(strobe )?saturation$/i, 'saturation'],
  [/^value$/i, 'dimmer'],
  [/^tint\b|green.magenta|g\/m|minus.green|green correction/i, 'tint'],
  [/^tungsten$/i, 'warm'],
  [/^daylight$/i, 'cool'],
];

function isCrossfade({ plainName, ranges }: SizedControl): boolean {
  const text = [plainName, ...ranges.map(({ words }) => words)].join(' ');
  const isUntyped = ranges.every(({ type }) => type === 'Generic');
  return isUntyped && /cross.?fade|x.?fade|^mix\b/i.test(text) && /colou?r|rgb|hsi/i.test(text);
}

function isWhiteBalance(control: SizedControl): boolean {
  const { plainName } = control;
  const isNamedSo = /temperature|\bc[ct][cotb]\b|kelvin|colou?r point|white base/i.test(plainName);
  return isNamedSo && !/macro|colou?r preset/i.test(plainName) && kelvinBands(control).length > 0;
}

function levelPurpose(control: SizedControl): Purpose {
  const { plainName, ranges } = control;
  const levels = new Set(levelBands(control).flatMap(({ value }) => value));
  if (ranges[0].switchChannels || levels.size < 2) return null;
  const colour = ranges.find(({ type }) => type === 'ColorIntensity')?.color;
  if (!colour) return /saturation|balanc/i.test(plainName) ? null : 'dimmer';
  if (colour === 'White' && /warm/i.test(plainName)) return 'warm';
  if (colour === 'White' && /cool|cold/i.test(plainName)) return 'cool';
  return EMITTERS[colour as keyof typeof EMITTERS] ?? null;
}

/** What a control is for, judged alone. Its mode may yet leave it undriven. */
export function purposeOf(control: SizedControl): Purpose {
  const named = NAMED.find(([pattern]) => pattern.test(control.plainName));
  if (named) return named[1];
  if (isCrossfade(control)) return 'crossfade';
  return isWhiteBalance(control) ? 'cct' : levelPurpose(control);
}

/** Whether a dimmer or emitter is only ever on or off. */
export function isSwitch(control: SizedControl): boolean {
  const bands = levelBands(control);
  return bands.length > 0 && !bands.some(isRamp);
}
