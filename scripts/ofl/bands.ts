import { clamp } from '../../src/colour/maths';
import type { Band } from '../../src/model/types';
import { endsOf, valueWithin, type Range, type SizedControl } from './controls';

type Ends = [number, number];

export const isRamp = ({ value }: Band): boolean => value[0] !== value[1];

function bandsOf({ ranges, top }: SizedControl, read: (range: Range, at: number) => Ends | null): Band[] {
  return ranges.flatMap((range, at): Band[] => {
    const value = read(range, at);
    if (!value || value.some(Number.isNaN)) return [];
    const step = valueWithin(range, top);
    return [{ dmx: value[0] === value[1] ? [step, step] : [range.from, range.to], value }];
  });
}

const readEnds = ([start, end]: [string, string], read: (text: string) => number): Ends => [read(start), read(end)];

/** The first and last number in a comment such as "-99%…-1%" or "0-360°". */
function numbersIn(words: string): Ends | null {
  const numbers = words.match(/(?<![\d%°])-?\d+(\.\d+)?/g)?.map(Number);
  return numbers ? [numbers[0], numbers[numbers.length - 1]] : null;
}

const BRIGHTNESS: Record<string, number> = { off: 0, dark: 0, bright: 1 };
const brightness = (text: string) => BRIGHTNESS[text] ?? Math.min(1, parseFloat(text) / 100);

/** Where a dimmer or emitter sets its level, on a channel that may also strobe or run programs. */
export function levelBands(control: SizedControl): Band[] {
  const setsLevel = (range?: Range) => range?.type.endsWith('Intensity');
  return bandsOf(control, (range, at) => {
    if (setsLevel(range)) return readEnds(endsOf(range, 'brightness') ?? ['off', 'bright'], brightness);
    const isDark = range.shutterEffect === 'Closed' || range.type === 'NoFunction';
    return at === 0 && isDark && setsLevel(control.ranges[1]) ? [0, 0] : null;
  });
}

const NAMED_KELVIN: Record<string, number> = { warm: 2700, CTO: 2700, cold: 6500, CTB: 6500 };

/** Ramps come first, so that a slow change never jumps to a preset at the other end of the channel. */
export function kelvinBands(control: SizedControl): Band[] {
  const bands = bandsOf(control, (range) => {
    const ends = endsOf(range, 'colorTemperature') ?? [range.words, range.words];
    const unfiltered = ends[0] === ends[1] ? NaN : NAMED_KELVIN.cold;
    return readEnds(ends, (text) => (/^\d+K$/.test(text) ? parseInt(text) : (NAMED_KELVIN[text] ?? unfiltered)));
  });
  return [...bands.filter(isRamp), ...bands.filter((band) => !isRamp(band))];
}

const NAMED_TINTS: [RegExp, number][] = [
  [/neutral|#ffffff/i, 0],
  [/minus|magenta|#ff00ff/i, -100],
  [/plus|green|#00ff00/i, 100],
];
const namedTint = (text: string) => NAMED_TINTS.find(([pattern]) => pattern.test(text))?.[1] ?? NaN;

/** From −100 (magenta) to 100 (green), whatever scale the lamp's chart uses. The most central neutral comes first. */
export function tintBands(control: SizedControl): Band[] {
  const stated = (range: Range) => numbersIn(endsOf(range, 'parameter')?.join(' ') ?? range.words);
  const fullScale = Math.max(...control.ranges.flatMap((range) => stated(range) ?? []).map(Math.abs));
  const toPercent = (value: number) => Math.round(fullScale > 90 ? value : (100 * value) / fullScale);

  const bands = bandsOf(control, (range) => {
    if (range.type === 'NoFunction') return [0, 0];
    const numbers = stated(range);
    if (numbers) return [toPercent(numbers[0]), toPercent(numbers[1])];
    const [start, end = start] = endsOf(range, 'colors') ?? range.words.split(/ to |…/);
    return readEnds([start, end], namedTint);
  });
  const offCentre = ({ dmx }: Band) => Math.abs(dmx[0] - control.top / 2);
  const neutrals = bands.filter((band) => !isRamp(band) && band.value[0] === 0);
  const others = bands.filter((band) => !neutrals.includes(band));
  return [...neutrals.sort((a, b) => offCentre(a) - offCentre(b)).slice(0, 1), ...others];
}

/** For a hue or saturation with dead zones at its ends. `unit` is what a stated 1 is worth. */
export function statedBands(control: SizedControl, unit: number): Band[] {
  if (control.ranges.length === 1) return [];
  return bandsOf(control, ({ words }) => {
    const numbers = numbersIn(words);
    return numbers && [numbers[0] * unit, numbers[1] * unit];
  });
}

/** The scale of a CIE x or y channel. */
export const coordinateBands = (control: SizedControl): Band[] => bandsOf(control, ({ words }) => numbersIn(words));

/** The DMX value that comes nearest to `wanted`. */
export function nearestValue(bands: Band[], wanted: number): number | undefined {
  const choices = bands.map(({ dmx: [from, to], value: [start, end] }) => {
    const along = start === end ? 0 : clamp((wanted - start) / (end - start), 0, 1);
    return { dmx: Math.round(from + along * (to - from)), miss: Math.abs(start + along * (end - start) - wanted) };
  });
  return choices.sort((a, b) => a.miss - b.miss)[0]?.dmx;
}
