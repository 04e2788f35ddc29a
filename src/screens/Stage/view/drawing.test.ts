import { expect, it } from 'vitest';

import { findProfile } from '../../../fixtures/library';
import { patchOf } from '../../../model/patch';
import { projectSchema } from '../../../model/schema/project';
import { cellRows } from './cellRows';
import { numberPlaces } from './numberPlaces';
import { outlinePaths } from './outlinePaths';

const PICTURE = { x: 0, y: 0, width: 200, height: 100 };
const RGB = findProfile('bundled:generic/rgb');

function projectOf(...fixtures) {
  const usual = { name: 'Lamp', profileId: RGB.id, modeName: '8-bit', pixelCols: 1, pixelRows: 1 };
  return projectSchema.parse({ profiles: [RGB], fixtures: fixtures.map((fixture) => ({ ...usual, ...fixture })) });
}

const pathsOf = (project) => outlinePaths(project.fixtures, patchOf(project, 'player'), PICTURE);

it('outlines overlapping, greyed and sent fixtures apart', () => {
  const paths = pathsOf(projectOf({}, { startAddress: 3 }, { startUniverse: 2 }, { startUniverse: 3 }));
  const shapes = (path) => path.split('M').length - 1;
  expect([paths.overlapping, paths.warnings, paths.sent, paths.withheld, paths.marks].map(shapes)).toEqual([
    2, 2, 1, 1, 1,
  ]);
});

it('marks the cell where the wiring starts, turned with the fixture', () => {
  const grid = { pixelCols: 4, pixelRows: 2, wiring: { start: 'bottomRight' } };
  expect(pathsOf(projectOf(grid)).marks).toMatch(/^M175.0 75.0/);
  expect(pathsOf(projectOf({ ...grid, rotation: 180 })).marks).toMatch(/^M25.0 25.0/);
});

it('gives each row its own cells, and leaves out a fixture whose colours are of its old grid', () => {
  const { fixtures } = projectOf({ id: 'stale', pixelCols: 3 }, { id: 'panel', pixelCols: 2, pixelRows: 2 });
  const colours = Uint8Array.from({ length: 16 }, (_, at) => at);
  const { pixels, rows } = cellRows(fixtures, PICTURE, () => colours);
  expect(pixels.subarray(0, 16)).toEqual(colours);
  expect(rows).toMatchObject([
    { first: 0, count: 2, x: 0, y: 0, width: 200 },
    { first: 2, count: 2, x: 0, y: 50, width: 200, height: 50 },
  ]);
});

it('paints only the front few of 500 fixtures that each cover the picture', () => {
  const { fixtures } = projectOf(...Array(500).fill({}));
  const { pixels, rows } = cellRows(fixtures, PICTURE, (id) =>
    Uint8Array.of(id === fixtures[499].id ? 9 : 0, 0, 0, 255),
  );
  expect(rows.map(({ first }) => pixels[4 * first])).toEqual([0, 0, 0, 9]);
});

it('staggers the numbers of tubes that stand close, and leaves a crowd unnumbered until it is zoomed', () => {
  const tubes = (count, pitch) =>
    Array.from({ length: count }, (_, at) => ({ rect: { x: at * pitch, y: 0, w: pitch, h: 1 }, rotation: 0 }));
  const placesOf = (fixtures, picture = PICTURE) =>
    numberPlaces(fixtures, picture, PICTURE).map(({ number, y }) => `${number} at ${y}`);
  expect(placesOf(tubes(3, 0.04))).toEqual(['1 at 50', '2 at 68', '3 at 50']);
  expect(placesOf(tubes(500, 0.002))).toEqual([]);
  expect(placesOf(tubes(500, 0.002), { ...PICTURE, width: 10_000 })).toHaveLength(10);
});
