import fc from 'fast-check';
import { expect, test } from 'vitest';

import { gradeColour } from '../../colour/grade';
import { gradeSchema } from '../../model/schema/colour';
import { frameBytes } from '../../sampling/frame';
import { codesAt } from './codesAt';
import { gradeFrame } from './gradeFrame';
import { gradeTablesOf } from './gradeTables';

const GRADES = [{}, { gain: [0.5, 1, 0.25] }, { saturation: 1.5 }, { saturation: 0 }]
  .map((settings) => gradeSchema.parse(settings))
  .map((grade) => ({ grade, tables: gradeTablesOf(grade) }));

test('no pixel keeps the colour that it had under an earlier grade, matrix or range', () => {
  const side = fc.integer({ min: 1, max: 5 });
  const planar = fc.record({
    layout: fc.constant('yuv420'),
    bits: fc.constant(8),
    matrix: fc.constantFrom('rec601', 'rec709'),
    fullRange: fc.boolean(),
  });
  const paintings = fc.array(fc.tuple(planar, fc.constantFrom(...GRADES)), { minLength: 2, maxLength: 4 });
  const samples = fc.uint8Array({ minLength: 43, maxLength: 43 });
  fc.assert(
    fc.property(side, side, samples, paintings, (width, height, samples, paintings) => {
      for (const [planar, { grade, tables }] of paintings) {
        const frame = { width, height, planar, pixels: samples.slice(0, frameBytes({ width, height, planar })) };
        const painted = new Uint8Array(4 * width * height);
        gradeFrame(frame, tables, new Int32Array(painted.buffer));
        const errors = Array.from(painted, (byte, at) => {
          const codes = codesAt(frame, (at >> 2) % width, Math.floor((at >> 2) / width));
          return Math.abs(byte - 255 * (gradeColour(grade, codes)[at % 4] ?? 1));
        });
        expect(Math.max(...errors)).toBeLessThan(2);
      }
    }),
  );
});
