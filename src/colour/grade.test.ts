import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyGrade } from '../../test/support/arbitraries';
import { graded } from '../../test/support/reference';
import { gradeSchema } from '../model/schema/colour';
import { changesColour, gradeColour } from './grade';

test('a pixel is graded as the reference grades it', () => {
  const byte = fc.nat(255);
  fc.assert(
    fc.property(anyGrade, byte, byte, byte, (fields, r, g, b) => {
      const grade = gradeSchema.parse(fields);
      const found = gradeColour(grade, [r / 255, g / 255, b / 255]);
      graded([r, g, b], grade).forEach((value, at) => expect(found[at]).toBeCloseTo(value, 3));
    }),
  );
});

test('pan and tilt change no colour', () => {
  expect(changesColour(gradeSchema.parse({ pan: 10, tilt: 10 }))).toBe(false);
  expect(changesColour(gradeSchema.parse({ gamma: [1, 1, 2] }))).toBe(true);
});
