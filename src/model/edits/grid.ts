import { cellCount, checkCellCap, hasFixedCells, type Grid } from '../cells';
import { Fault } from '../fault';
import { checkChannelCap } from '../footprint';
import { profileAndMode } from '../patch';
import { fixtureSchema } from '../schema/fixture';
import type { Fixture, Mode, Profile, Project } from '../types';
import { count } from '../words';
import { checked } from './check';
import { withFixtures } from './profiles';
import { findFixture } from './update';

export function checkGrid(profile: Profile, mode: Mode, grid: Grid): void {
  const isWhole = Number.isInteger(grid.pixelCols) && Number.isInteger(grid.pixelRows);
  if (hasFixedCells(profile, mode) && !(isWhole && cellCount(grid) === mode.cellCount)) {
    throw new Fault(`This mode has ${count(mode.cellCount, 'cell')}, so columns × rows must make ${mode.cellCount}.`);
  }
  checked(fixtureSchema.shape.pixelCols, grid.pixelCols, 'Columns');
  checked(fixtureSchema.shape.pixelRows, grid.pixelRows, 'Rows');
  checkCellCap([grid]);
  checkChannelCap(mode, grid);
}

/** Cells that are only rearranged keep their dimmers in order. Otherwise each keeps its column and row. */
export function regridded(fixture: Fixture, { pixelCols, pixelRows }: Grid): Fixture {
  const cells = pixelCols * pixelRows;
  if (fixture.cellDimmers.length === 0 || cells === cellCount(fixture)) return { ...fixture, pixelCols, pixelRows };
  const cellDimmers = Array.from({ length: cells }, (_, at) => {
    const [col, row] = [at % pixelCols, Math.floor(at / pixelCols)];
    return col < fixture.pixelCols ? (fixture.cellDimmers[row * fixture.pixelCols + col] ?? 1) : 1;
  });
  return { ...fixture, pixelCols, pixelRows, cellDimmers };
}

export function withReplaced(project: Project, replacement: Fixture, profiles?: Profile[]): Project {
  const fixtures = project.fixtures.map((fixture) => (fixture.id === replacement.id ? replacement : fixture));
  checkCellCap(fixtures);
  return withFixtures(project, fixtures, profiles);
}

/** Where the number of cells is the lamp's own, the side that is not given follows from the other. */
export function changeGrid(project: Project, id: string, sides: Partial<Grid>): Project {
  const fixture = findFixture(project, id);
  if (!fixture) return project;
  const { profile, mode } = profileAndMode(project.profiles, fixture);
  const following = (side?: number) => (side && hasFixedCells(profile, mode) ? mode.cellCount / side : undefined);
  const grid = {
    pixelCols: sides.pixelCols ?? following(sides.pixelRows) ?? fixture.pixelCols,
    pixelRows: sides.pixelRows ?? following(sides.pixelCols) ?? fixture.pixelRows,
  };
  if (grid.pixelCols === fixture.pixelCols && grid.pixelRows === fixture.pixelRows) return project;
  checkGrid(profile, mode, grid);
  return withReplaced(project, regridded(fixture, grid));
}
