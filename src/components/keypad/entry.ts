import { round } from '../../colour/maths';
import type { Range } from '../../model/limits';

export interface NumberSpec {
  label: string;
  value: number;
  range: Range;
  /** Written after the number: "K", "%", "°". */
  unit?: string;
  /** The most digits after the point. Without it the number is whole. */
  decimals?: number;
  /** Shown in place of the number, such as a dash where there is none. */
  display?: string;
  /** A further reason to refuse a value that is in range. */
  refuse?(value: number): string | null;
  onChange(value: number): void;
}

type Format = Pick<NumberSpec, 'range' | 'unit' | 'decimals'>;

/** What has been typed. While `fresh`, it is still the old value, and the first digit replaces it. */
export interface Entry {
  text: string;
  fresh: boolean;
  /** The old value has only had its sign changed. Digits then start a negative number, as they read: minus, five. */
  negated?: boolean;
}

export const PERCENT = { range: { min: 0, max: 100 }, unit: '%' };

const MAX_LENGTH = 9;

export function withUnit(text: string, unit = ''): string {
  return `${text.replace('-', '−')}${/^\w/.test(unit) ? ' ' : ''}${unit}`;
}

export function formatNumber({
  value,
  unit,
  decimals,
  display,
}: Pick<NumberSpec, 'value' | 'unit' | 'decimals' | 'display'>): string {
  return display ?? withUnit(String(round(value, decimals)), unit);
}

export const formatRange = ({ range, unit }: Format): string =>
  `${withUnit(`${range.min}`)} to ${withUnit(`${range.max}`, unit)}`;

export function isKeyUsable(key: string, { range, decimals = 0 }: Format): boolean {
  if (key === '.') return decimals > 0;
  return key !== '±' || range.min < 0;
}

/** `key` is a digit, ".", "±", "Delete" or "Clear". */
export function pressKey({ text, fresh, negated }: Entry, key: string): Entry {
  const typed = (next: string): Entry => ({ text: next, fresh: false });
  const kept = fresh ? (negated ? '-' : '') : text;
  if (key === 'Clear') return typed('');
  if (key === 'Delete') return typed(text.slice(0, -1));
  if (key === '±')
    return { text: text.startsWith('-') ? text.slice(1) : `-${text}`, fresh, negated: fresh && !negated };
  if (kept.length >= MAX_LENGTH) return typed(kept);
  if (key === '.') return typed(kept.includes('.') ? kept : `${kept}${/\d/.test(kept) ? '' : '0'}.`);
  return typed(kept.replace(/^(-?)0$/, '$1') + key);
}

/** Whether a number is below its range only because digits are still to come, as 32 is on the way to 3200 K. */
export function isUnfinished({ text }: Entry, { range }: Format): boolean {
  if (!/^[1-9]\d*$/.test(text) || Number(text) >= range.min) return false;
  for (let scale = 10; Number(text) * scale <= range.max; scale *= 10) {
    if ((Number(text) + 1) * scale > range.min) return true;
  }
  return false;
}

/** The typed value, or why it cannot be taken. Both are absent while there is no digit yet. */
export function readEntry(
  { text }: Entry,
  spec: Format & Pick<NumberSpec, 'refuse'>,
): { value?: number; error?: string } {
  if (!/\d/.test(text)) return {};
  const value = Number(text) + 0;
  if (value < spec.range.min || value > spec.range.max) return { error: `Must be from ${formatRange(spec)}` };
  if (round(value, spec.decimals) !== value) {
    return {
      error: spec.decimals ? `Use steps of ${(10 ** -spec.decimals).toFixed(spec.decimals)}` : 'Must be a whole number',
    };
  }
  const error = spec.refuse?.(value);
  return error ? { error } : { value };
}
