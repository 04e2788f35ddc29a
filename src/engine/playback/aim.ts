import type { Grade } from '../../colour/colour';
import { cellCount } from '../../model/cells';
import type { Fixture } from '../../model/types';
import { gridsOf } from '../../sampling/grids';

/** Where each fixture's cells lie among a frame's means, by the fixture's id. */
export type Layout = ReadonlyMap<string, { first: number; cells: number }>;

/** All that a frame's means depend on, besides the frame. It never changes: an edit makes a new one. */
export interface Aim {
  /** A later aim has a higher one. */
  readonly serial: number;
  readonly grids: Float64Array;
  readonly grade: Grade;
  readonly layout: Layout;
  readonly cells: number;
}

const samePlace = (a: Fixture, b: Fixture) =>
  a.id === b.id &&
  a.rect === b.rect &&
  a.rotation === b.rotation &&
  a.pixelCols === b.pixelCols &&
  a.pixelRows === b.pixelRows;

function sameGrade(a: Grade, b: Grade): boolean {
  let same = a.pan === b.pan && a.tilt === b.tilt && a.exposure === b.exposure && a.saturation === b.saturation;
  for (let at = 0; at < 3; at++) {
    same &&= a.lift[at] === b.lift[at] && a.gamma[at] === b.gamma[at] && a.gain[at] === b.gain[at];
  }
  return same;
}

/** Whether means in this layout have a value for every cell of these fixtures. */
export const covers = (layout: Layout, fixtures: readonly Fixture[]): boolean =>
  fixtures.every((fixture) => layout.get(fixture.id)?.cells === cellCount(fixture));

function layOut(fixtures: readonly Fixture[]): Pick<Aim, 'layout' | 'cells'> {
  const layout = new Map<string, { first: number; cells: number }>();
  let first = 0;
  for (const fixture of fixtures) {
    const cells = cellCount(fixture);
    layout.set(fixture.id, { first, cells });
    first += cells;
  }
  return { layout, cells: first };
}

/** Gives the same aim for as long as the means would be the same, so that a new colour or address decodes nothing. */
export function createAimer(aspect: number): (fixtures: readonly Fixture[], grade: Grade) => Aim {
  let known: readonly Fixture[] = [];
  let aim: Aim | null = null;

  const allAlike = (fixtures: readonly Fixture[], alike: typeof samePlace) =>
    fixtures.length === known.length && fixtures.every((each, at) => each === known[at] || alike(each, known[at]));
  const sameCells = (a: Fixture, b: Fixture) => a.id === b.id && cellCount(a) === cellCount(b);

  return (fixtures, grade) => {
    const isStill = fixtures === known || allAlike(fixtures, samePlace);
    if (!aim || !isStill || !sameGrade(aim.grade, grade)) {
      const { layout, cells } = aim && (isStill || allAlike(fixtures, sameCells)) ? aim : layOut(fixtures);
      aim = {
        serial: (aim?.serial ?? 0) + 1,
        grids: aim && isStill ? aim.grids : gridsOf(fixtures, aspect),
        // A console's grade is changed in place.
        grade: { ...grade, lift: [...grade.lift], gamma: [...grade.gamma], gain: [...grade.gain] },
        layout,
        cells,
      };
    }
    known = fixtures;
    return aim;
  };
}
