import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findProfile } from '../../fixtures/library';
import { boundsOf, boxesOf, boxOf } from '../box';
import { fixtureSchema } from '../schema/fixture';
import { projectSchema } from '../schema/project';
import { addFixtures, duplicateFixtures } from '.';
import { inColumn, inGrid, inRow, reversed, sizedAsFirst } from './arrange';
import { fillingPicture, moved, resized, turnedBy } from './place';
import { linesOf, snapped, snappedAngle, snapTargets } from './snap';
import { measure, withMeasure } from './typedPlace';

const PICTURE = { x: 0, y: 0, width: 1920, height: 1080 };
const placed = (x, y, w, h, rotation = 0) => ({ rect: { x, y, w, h }, rotation });
const rects = (fixtures) => fixtures.map(({ rect }) => Object.values(rect).map((part) => +part.toFixed(4)));
const centres = (fixtures) => boxesOf(fixtures, PICTURE).map(({ x, y }) => [Math.round(x), Math.round(y)]);

const part = (min, max) => fc.integer({ min, max }).map((percent) => percent / 100);
const anyFixture = fc
  .tuple(part(0, 50), part(0, 50), part(1, 50), part(1, 50), fc.constantFrom(0, 0, 90, 180, 33, -120))
  .map((parts) => placed(...parts));
const anySelection = fc.array(anyFixture, { minLength: 1, maxLength: 9 });
const anyPull = fc.record({ x: fc.integer({ min: -3000, max: 3000 }), y: fc.integer({ min: -3000, max: 3000 }) });

function expectApart(fixtures) {
  const bounds = boxesOf(fixtures, PICTURE).map((box) => boundsOf([box]));
  const gaps = bounds.flatMap((a, at) =>
    bounds
      .slice(0, at)
      .map((b) =>
        Math.max(Math.abs(a.x - b.x) - a.halfWidth - b.halfWidth, Math.abs(a.y - b.y) - a.halfHeight - b.halfHeight),
      ),
  );
  expect(Math.min(...gaps)).toBeGreaterThan(-0.2);
}

describe('a selection', () => {
  const pair = [placed(0.1, 0.1, 0.1, 0.1), placed(0.3, 0.2, 0.1, 0.1)];

  it('stops as one at the picture’s edge', () => {
    expect(rects(moved(pair, PICTURE, { x: 9999, y: -9999 }))).toEqual([
      [0.7, 0, 0.1, 0.1],
      [0.9, 0.1, 0.1, 0.1],
    ]);
  });

  it('scales its gaps with its fixtures, from the opposite corner', () => {
    expect(rects(resized(pair, PICTURE, { x: 1, y: 1 }, { x: 0.3 * 1920, y: -0.1 * 1080 }))).toEqual([
      [0.1, 0.1, 0.2, 0.05],
      [0.5, 0.15, 0.2, 0.05],
    ]);
    expect(rects(fillingPicture(pair, PICTURE))).toEqual([
      [0, 0, 0.3333, 0.5],
      [0.6667, 0.5, 0.3333, 0.5],
    ]);
  });

  it('makes upright tubes longer when it is pulled down', () => {
    const tubes = [0.1, 0.3].map((x) => placed(x, 0.2, 216 / 1920, 0.02, 90));
    const [{ rect }] = resized(tubes, PICTURE, { x: 1, y: 1 }, { x: 0, y: 216 });
    expect([rect.w * 1920, rect.h]).toEqual([expect.closeTo(432), 0.02]);
  });

  it('turns as one body, clockwise as seen', () => {
    const row = [placed(0.35, 0.45, 0.1, 0.1), placed(0.55, 0.45, 0.1, 0.1, 180)];
    const turned = turnedBy(row, PICTURE, 90);
    expect(centres(turned)).toEqual([
      [960, 348],
      [960, 732],
    ]);
    expect(turned.map(({ rotation }) => rotation)).toEqual([90, -90]);
    expect(rects(turnedBy(turned, PICTURE, -90))).toEqual(rects(row));
  });

  it('stays on the picture, with values that a file can hold, whatever is done to it', () => {
    const corners = fc.record({ x: fc.constantFrom(-1, 1), y: fc.constantFrom(-1, 1) });
    fc.assert(
      fc.property(anySelection, corners, anyPull, (fixtures, corner, by) => {
        const results = [
          moved(fixtures, PICTURE, by),
          resized(fixtures, PICTURE, corner, by),
          turnedBy(fixtures, PICTURE, by.x),
          sizedAsFirst(fixtures, PICTURE),
          fillingPicture(fixtures, PICTURE),
        ].flat();
        for (const { rect, rotation } of results) {
          fixtureSchema.shape.rect.parse(rect);
          fixtureSchema.shape.rotation.parse(rotation);
        }
        expect(centres(results).filter(([x, y]) => x < 0 || y < 0 || x > 1920 || y > 1080)).toEqual([]);
      }),
    );
  });
});

describe('a typed place', () => {
  it('puts a tube that is turned 90° at the left edge, and no fixture outside the picture', () => {
    const tube = [placed(0.1, 0.45, 0.8, 0.1, 90)];
    expect(centres(withMeasure(tube, PICTURE, 'x', 0))).toEqual([[54, 540]]);
    expect(measure([placed(0, 0, 0.25, 0.25)], PICTURE, 'x')).toEqual({ value: 0, min: 0, max: 1440 });
  });

  it('lands on the source’s pixels', () => {
    const typed = Object.entries({ w: 1, h: 7, x: 1001, y: 13 });
    const [{ rect }] = typed.reduce((so, [side, at]) => withMeasure(so, PICTURE, side, at), [placed(0, 0, 1, 1)]);
    expect([rect.w * 1920, rect.h * 1080, rect.x * 1920, rect.y * 1080]).toEqual(
      typed.map(([, at]) => expect.closeTo(at, 4)),
    );
  });

  it('has just the range of a drag, and reads back as it was typed', () => {
    fc.assert(
      fc.property(anySelection, fc.constantFrom('x', 'y'), part(0, 100), (fixtures, side, share) => {
        const { min, max } = measure(fixtures, PICTURE, side);
        const dragged = (by) => measure(moved(fixtures, PICTURE, { x: by, y: by }), PICTURE, side).value;
        expect([dragged(-9999), dragged(9999)]).toEqual([expect.closeTo(min), expect.closeTo(max)]);
        const typed = min + share * (max - min);
        expect(measure(withMeasure(fixtures, PICTURE, side, typed), PICTURE, side).value).toBeCloseTo(typed);
      }),
    );
  });
});

describe('arranging', () => {
  const uneven = [placed(0.1, 0.1, 0.1, 0.1), placed(0.15, 0.7, 0.1, 0.1), placed(0.7, 0.2, 0.1, 0.1)];

  it('evens out a row or a column between its ends', () => {
    expect(rects(inRow(uneven, PICTURE))).toEqual([0.1, 0.4, 0.7].map((x) => [x, 0.4, 0.1, 0.1]));
    expect(rects(inColumn(uneven, PICTURE))).toEqual([0.1, 0.4, 0.7].map((y) => [0.4, y, 0.1, 0.1]));
  });

  it('fills a grid across or down', () => {
    const heap = Array(6).fill(placed(0.45, 0.45, 0.1, 0.1));
    const columnsOf = (downFirst) => centres(inGrid(heap, PICTURE, { columns: 3, downFirst })).map(([x]) => x);
    expect(columnsOf(false)).toEqual([739, 960, 1181, 739, 960, 1181]);
    expect(columnsOf(true)).toEqual([739, 739, 960, 960, 1181, 1181]);
  });

  it('leaves any fixtures apart and on the picture, and changes nothing the second time', () => {
    const plans = fc.record({ columns: fc.integer({ min: 1, max: 9 }), downFirst: fc.boolean() });
    fc.assert(
      fc.property(anySelection, plans, (fixtures, plan) => {
        const arranged = inGrid(fixtures, PICTURE, plan);
        const { x, y, halfWidth, halfHeight } = boundsOf(boxesOf(arranged, PICTURE));
        expect(Math.min(x - halfWidth, y - halfHeight, 1920 - x - halfWidth, 1080 - y - halfHeight)).toBeGreaterThan(
          -0.01,
        );
        expectApart(arranged);
        const drift = inGrid(arranged, PICTURE, plan).flatMap(({ rect }, at) =>
          Object.keys(rect).map((side) => Math.abs(rect[side] - arranged[at].rect[side])),
        );
        expect(Math.max(...drift)).toBeLessThan(1e-6);
      }),
    );
  });

  it('gives all the first one’s size about their own centres, or reverses their places', () => {
    const pair = [placed(0.1, 0.1, 0.2, 0.1), placed(0.5, 0.5, 0.1, 0.3, 30)];
    expect(rects(sizedAsFirst(pair, PICTURE))[1]).toEqual([0.45, 0.6, 0.2, 0.1]);
    expect(reversed(pair)).toEqual(pair.toReversed());
  });
});

describe('snapping', () => {
  const moving = linesOf([boxOf(placed(0.1, 0.1, 0.1, 0.1), PICTURE)]);
  const targets = snapTargets([placed(0.3, 0.7, 0.125, 0.1)], PICTURE);

  it('catches on a neighbour’s side and on the picture’s edge', () => {
    expect(snapped(moving, { x: 189, y: -104 }, targets, 5)).toEqual({
      by: { x: expect.closeTo(192), y: expect.closeTo(-108) },
      caught: { x: 576, y: 0 },
    });
  });

  it('lets go beyond its reach', () => {
    expect(snapped(moving, { x: 186, y: -102 }, targets, 5)).toEqual({ by: { x: 186, y: -102 }, caught: {} });
    expect([86.5, 85.4, -43, 20.6].map(snappedAngle)).toEqual([90, 85, -45, 21]);
  });
});

describe('a new fixture', () => {
  const RGB = { profile: findProfile('bundled:generic/rgb'), modeName: '8-bit' };
  const addOne = (project) => addFixtures(project, RGB);

  it('takes the centre, and then the nearest free places', () => {
    const { fixtures } = Array(9).fill().reduce(addOne, projectSchema.parse({}));
    expect(centres(fixtures)[0]).toEqual([960, 540]);
    expectApart(fixtures);
    for (const [x, y] of centres(fixtures)) expect(Math.hypot(x - 960, y - 540)).toBeLessThan(400);
  });

  it('lies clear of the bank that it copies', () => {
    const bank = addFixtures(projectSchema.parse({}), { ...RGB, count: 4 });
    const { fixtures } = duplicateFixtures(
      bank,
      bank.fixtures.map(({ id }) => id),
    );
    expect(fixtures).toHaveLength(8);
    expectApart(fixtures);
  });

  it('hides no other where a wall takes the whole picture', () => {
    const wall = addOne(projectSchema.parse({}));
    const { fixtures } = addOne(addOne({ ...wall, fixtures: fillingPicture(wall.fixtures, PICTURE) }));
    expect(new Set(centres(fixtures).map(String)).size).toBe(3);
  });
});
