import {
  DAYLIGHT,
  hsiOf,
  intensityOf,
  movedWhite,
  rgbColour,
  whiteOf,
  withIntensity,
  withWhite,
} from '../../colour/adjust';
import type { Colour, White } from '../../colour/colour';
import { bytesOf } from '../../colour/convert';
import { clamp, round } from '../../colour/maths';
import { duvOf, TINT_RANGE, tintOf } from '../../colour/tint';
import { RANGES } from '../../model/limits';
import { PERCENT } from '../keypad/entry';
import type { SliderProps } from '../kit/Slider';
import { KELVIN_PRESETS, KELVIN_RANGE, KELVIN_SCALE, TINT_SCALE } from './scales';

/** One number of a colour, and the slider that sets it. */
export interface Part extends Omit<SliderProps, 'value' | 'onChange' | 'onStep' | 'track'> {
  /** Null where the colour has no such number. The slider then starts from `rest`. */
  read(colour: Colour): number | null;
  rest?: number;
  write(colour: Colour, value: number): Colour;
  /** The track's colour at a value, where `write`'s would be too dark to read. */
  paint?(colour: Colour, value: number): Colour;
}

const atFull = (write: Part['write']): Pick<Part, 'write' | 'paint'> => ({
  write,
  paint: (colour, value) => withIntensity(write(colour, value), 1),
});

/** A white that is mixed from colours stays mixed, or a step would drop the lamp back to its own white. */
const changedWhite = (colour: Colour, change: Partial<White>) =>
  colour.model === 'xy' && whiteOf(colour) ? movedWhite(colour, () => change) : withWhite(colour, change);

const FINE_PERCENT = { ...PERCENT, decimals: 1, increment: 1 };
const toPercent = (fraction: number) => round(100 * fraction, 1);
const toFraction = (percent: number) => round(percent / 100, 3);

export const KELVIN: Part = {
  label: 'Kelvin',
  range: KELVIN_RANGE,
  unit: 'K',
  increment: 50,
  scale: KELVIN_SCALE,
  detents: KELVIN_PRESETS,
  rest: DAYLIGHT.kelvin,
  read: (colour) => whiteOf(colour)?.kelvin ?? null,
  ...atFull((colour, kelvin) => changedWhite(colour, { kelvin })),
};

export const TINT: Part = {
  label: 'Tint',
  range: TINT_RANGE,
  decimals: 1,
  increment: 1,
  scale: TINT_SCALE,
  detents: [0],
  read(colour) {
    const white = whiteOf(colour);
    return white && tintOf(white.duv);
  },
  ...atFull((colour, tint) => changedWhite(colour, { duv: duvOf(tint) })),
};

export const HUE: Part = {
  label: 'Hue',
  range: RANGES.hue,
  unit: '°',
  decimals: 1,
  increment: 1,
  read: (colour) => hsiOf(colour).hue,
  write: (colour, hue) => ({ ...hsiOf(colour), hue }),
  paint: (_, hue) => ({ model: 'hsi', hue, saturation: 1, intensity: 1 }),
};

export const SATURATION: Part = {
  label: 'Saturation',
  ...FINE_PERCENT,
  read: (colour) => toPercent(hsiOf(colour).saturation),
  ...atFull((colour, percent) => ({ ...hsiOf(colour), saturation: toFraction(percent) })),
};

export const INTENSITY: Part = {
  label: 'Intensity',
  ...FINE_PERCENT,
  read: (colour) => toPercent(intensityOf(colour)),
  write: (colour, percent) => withIntensity(colour, toFraction(percent)),
};

const level = (label: string, key: 'r' | 'g' | 'b'): Part => ({
  label,
  range: RANGES.level,
  increment: 1,
  read: (colour) => rgbColour(bytesOf(colour))[key],
  write: (colour, value) => ({ ...rgbColour(bytesOf(colour)), [key]: value }),
});

export const RGB = [level('Red', 'r'), level('Green', 'g'), level('Blue', 'b')];

/** The colour after some presses of −, + or an arrow key. */
export function nudged(colour: Colour, { read, rest = 0, write, range, increment, decimals }: Part, steps: number) {
  return write(colour, clamp(round((read(colour) ?? rest) + steps * increment, decimals), range.min, range.max));
}
