import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatNumber, isUnfinished, pressKey, readEntry } from './entry';

const type = (keys, old = '129') => keys.reduce(pressKey, { text: old, fresh: true });
const address = { range: { min: 1, max: 512 } };
const exposure = { range: { min: -4, max: 4 }, decimals: 2 };

test.each([
  [['4'], '4'],
  [['Delete'], '12'],
  [['Delete', '5'], '125'],
  [['Clear'], ''],
  [['.', '5', '.'], '0.5'],
  [['±', '.', '5'], '-0.5'],
  [['2', '±', '±'], '2'],
  [['0', '0', '7'], '7'],
])('%j after 129 gives "%s"', (keys, text) => {
  expect(type(keys).text).toBe(text);
});

test.each([
  [['±'], '12.5'],
  [['±', '±'], '-12.5'],
  [['±', '5'], '-5'],
  [['±', 'Delete'], '12.'],
])('%j after −12.5 gives "%s"', (keys, text) => {
  expect(type(keys, '-12.5').text).toBe(text);
});

test('a value out of range is explained, not clamped', () => {
  expect(readEntry(type([...'600']), address)).toEqual({ error: 'Must be from 1 to 512' });
  expect(readEntry(type([...'512']), address)).toEqual({ value: 512 });
});

test.each([
  ['1', true],
  ['320', true],
  ['3200', false],
  ['0', false],
  ['32.', false],
  ['1499', true],
  ['25000', false],
])('%s on the way to a Kelvin is unfinished: %s', (keys, expected) => {
  expect(isUnfinished(type([...keys]), { range: { min: 1500, max: 20000 } })).toBe(expected);
});

test('a low number that no more digits can bring into range is simply wrong', () => {
  expect(isUnfinished(type(['2']), { range: { min: 3.2, max: 12 } })).toBe(false);
});

test('more digits than the field keeps are explained, not rounded', () => {
  expect(readEntry(type([...'1.5']), address)).toEqual({ error: 'Must be a whole number' });
  expect(readEntry(type([...'1.234']), exposure)).toEqual({ error: 'Use steps of 0.01' });
});

test('a field can refuse a value for its own reason', () => {
  const refuse = (value) => (value > 10 ? 'Too many cells' : null);
  expect(readEntry(type([...'11']), { ...address, refuse })).toEqual({ error: 'Too many cells' });
});

test('no keys give NaN, minus zero or a value out of range', () => {
  const keys = fc.array(fc.constantFrom(...'0123456789.±', 'Delete', 'Clear'), { maxLength: 14 });
  fc.assert(
    fc.property(keys, (pressed) => {
      const { value = 0 } = readEntry(type(pressed), exposure);
      expect(Math.abs(value)).toBeLessThanOrEqual(4);
      expect(value).not.toBe(-0);
    }),
  );
});

test('units sit as they are written', () => {
  expect(formatNumber({ value: 3200.4, unit: 'K' })).toBe('3200 K');
  expect(formatNumber({ value: -12.5, unit: '°', decimals: 1 })).toBe('−12.5°');
  expect(formatNumber({ value: -0.001, unit: '%' })).toBe('0%');
});
