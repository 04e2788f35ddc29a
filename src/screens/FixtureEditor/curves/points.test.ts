import fc from 'fast-check';
import { expect, it } from 'vitest';

import { STRAIGHT } from '../../../colour/curve';
import { fixtureSchema } from '../../../model/schema/fixture';
import { widestGap, withAdded, withMoved } from './points';

it('adds points without bending the curve, and explains the 17th', () => {
  let points = STRAIGHT;
  while (points.length < 16) points = withAdded(points, widestGap(points)).points;
  expect(points.every(({ x, y }) => x === y)).toBe(true);
  expect(() => withAdded(points, widestGap(points))).toThrow('A curve has at most 16 points. Remove one first.');
});

it('keeps points in order and in range, wherever they are added or dragged', () => {
  const value = fc.double({ min: -0.5, max: 1.5, noNaN: true });
  const places = fc.record({
    x: fc.oneof(
      value,
      fc.nat(100).map((at) => at / 100),
    ),
    y: value,
  });
  fc.assert(
    fc.property(fc.array(fc.tuple(places, places), { maxLength: 14 }), (strokes) => {
      const points = strokes.reduce((before, [from, to]) => {
        const { points, index } = withAdded(before, from);
        return withMoved(points, index, to);
      }, STRAIGHT);
      expect(fixtureSchema.shape.curves.parse({ r: points }).r).toEqual(points);
    }),
  );
});
