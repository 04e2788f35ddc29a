import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyGrade } from '../../test/support/arbitraries';
import { graded } from '../../test/support/reference';
import { gradeSchema } from '../model/schema/colour';
import { bakeGrade, changesColour, GRADE_TABLE_SIZE as SIZE } from './grade';

test('the baked table holds the grade, with red running fastest', () => {
  const step = fc.nat(SIZE - 1);
  fc.assert(
    fc.property(anyGrade, step, step, step, (fields, r, g, b) => {
      const grade = gradeSchema.parse(fields);
      const entry = bakeGrade(grade).subarray(4 * (r + SIZE * (g + SIZE * b)));
      const wanted = graded(
        [r, g, b].map((each) => (255 * each) / (SIZE - 1)),
        grade,
      );
      [...wanted, 1].forEach((value, at) => expect(Math.abs(entry[at] - 255 * value)).toBeLessThan(0.55));
    }),
  );
});

test('pan and tilt change no colour', () => {
  expect(changesColour(gradeSchema.parse({ pan: 10, tilt: 10 }))).toBe(false);
  expect(changesColour(gradeSchema.parse({ gamma: [1, 1, 2] }))).toBe(true);
});
