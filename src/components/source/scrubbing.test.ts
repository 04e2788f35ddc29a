import { expect, it } from 'vitest';

import { landing, partAt } from './scrubbing';
import { formatTime } from './time';

/** On a bar of this width, a time lies at 16 + 2 × seconds. */
const WIDTH = 232;
const SPAN = { in: 30, out: 60, length: 100 };

it.each([
  [20, 'playhead'],
  [40, 'in'],
  [79, 'in'],
  [82, 'playhead'],
  [133, 'out'],
  [175, 'out'],
  [180, 'playhead'],
])('a touch at %d takes the %s', (x, part) => expect(partAt(SPAN, x, WIDTH)).toBe(part));

it('tells In from Out when they stand together', () => {
  const span = { ...SPAN, out: 30.1 };
  expect([75, 77].map((x) => partAt(span, x, WIDTH))).toEqual(['in', 'out']);
});

it('keeps the handles apart and on the clip, and the playhead between them', () => {
  const landings = (part) => [-5, 44.44, 500].map((seconds) => landing(SPAN, part, seconds));
  expect(landings('in')).toEqual([0, 44.4, 59.9]);
  expect(landings('out')).toEqual([30.1, 44.4, 100]);
  expect(landings('playhead')).toEqual([30, 44.44, 60]);
});

it('writes a time without ever rounding it up', () => {
  expect([0, 12.3, 59.99, 60, 3734.5].map(formatTime)).toEqual(['0:00.0', '0:12.3', '0:59.9', '1:00.0', '1:02:14']);
});
