import fc from 'fast-check';
import { expect, it } from 'vitest';

import { anyScene, expectBruteForceMeans, noiseAt } from '../../test/support/sampling';
import { cellsIn, gridsOf, halvesOf } from './grids';
import { Sampler } from './sampler';

const FRAME = { width: 24, height: 16, pixels: new Uint8Array(24 * 16 * 4).map((_, at) => noiseAt(at)) };

it('cuts any rig into halves whose means are the whole rig’s', () => {
  const sampler = new Sampler();
  fc.assert(
    fc.property(anyScene, (scene) => {
      const halves = halvesOf(gridsOf(scene.fixtures, scene.aspect));
      const means = halves.flatMap((half) => {
        const part = new Float64Array(3 * cellsIn(half));
        sampler.sample(FRAME, half, scene.grade, part);
        return [...part];
      });
      expectBruteForceMeans(means, FRAME, scene, 0.05);
      const longestRow = Math.max(1, ...scene.fixtures.map(({ pixelCols }) => pixelCols));
      expect(Math.abs(cellsIn(halves[1]) - cellsIn(halves[0]))).toBeLessThan(2 * longestRow);
    }),
    { numRuns: 40 },
  );
});
