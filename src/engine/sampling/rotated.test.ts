import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyGrade, anyPlace } from '../../../test/support/arbitraries';
import { makeProject, paintFrame } from '../../../test/support/engine';
import { cellMeans } from '../../../test/support/reference';
import { latticeOf } from './lattice';
import { createPlanes } from './planes';
import { sampleRotated } from './rotated';
import { SummedTable } from './summedTable';
import { Trace } from './trace';

test('longer steps follow a smooth picture to within a code value, also beyond its edges', () => {
  const frame = paintFrame(96, 54, (x, y) => [50 + x, 50 + y, 200]);
  const outline = fc.integer({ min: 20_000, max: 500_000 });
  fc.assert(
    fc.property(anyPlace, anyGrade, outline, (place, { tilt = 0 }, rigOutline) => {
      const { project, fixtures } = makeProject({ fixtures: [place], project: { grade: { tilt } } });
      const lattice = latticeOf(fixtures[0], { ...frame, aspect: 16 / 9 });
      fc.pre(!lattice.upright);
      const table = new SummedTable();
      table.update(frame, true, project.grade);
      const wanted = cellMeans(frame, 16 / 9, project.grade, fixtures[0]);
      const means = createPlanes(wanted.length);
      sampleRotated(table, lattice, rigOutline, new Trace(), means);
      [means.red, means.green, means.blue].forEach((plane, colour) =>
        plane.forEach((mean, cell) => expect(255 * Math.abs(mean - wanted[cell][colour])).toBeLessThan(1)),
      );
    }),
    { numRuns: 200 },
  );
});
