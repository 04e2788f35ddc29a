import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyCurve } from '../../test/support/arbitraries';
import { isIdentityCurve, splineThrough } from './curve';

const through = (...points: number[][]) => points.map(([x, y]) => ({ x, y }));

test('two points make a straight line, flat beyond them', () => {
  const spline = splineThrough(through([0.25, 1], [0.75, 0.5]));
  expect([0, 0.25, 0.375, 0.75, 1].map(spline)).toEqual([1, 1, 0.875, 0.5, 0.5]);
});

test('a peak is rounded', () => {
  expect([0.25, 0.5, 0.75].map(splineThrough(through([0, 0], [0.5, 1], [1, 0])))).toEqual([0.625, 1, 0.625]);
});

test('any curve meets its points and runs one way between them', () => {
  fc.assert(
    fc.property(anyCurve, (points) => {
      const spline = splineThrough(points);
      points.slice(1).forEach((end, span) => {
        const start = points[span];
        const values = Array.from({ length: 21 }, (_, step) => spline(start.x + ((end.x - start.x) * step) / 20));
        const travel = values.slice(1).reduce((sum, value, at) => sum + Math.abs(value - values[at]), 0);
        expect(spline(start.x)).toBe(start.y);
        expect(travel).toBeCloseTo(Math.abs(end.y - start.y), 9);
      });
    }),
  );
});

test('only the whole diagonal is the identity', () => {
  expect(isIdentityCurve(through([0, 0], [0.3, 0.3], [1, 1]))).toBe(true);
  expect(isIdentityCurve(through([0.2, 0.2], [1, 1]))).toBe(false);
});
