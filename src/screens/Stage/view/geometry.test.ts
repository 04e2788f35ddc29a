import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { boxOf, pointOn } from '../../../model/box';
import { moved, resized } from '../../../model/edits/place';
import { boxBetween, cornerAt, CORNERS, fixtureAt, handleAt, knobOf, sweptBy } from './geometry';
import { FITTED, panned, pictureBox, zoomed } from './viewport';

const PICTURE = { x: 10, y: 20, width: 800, height: 400 };
const VIEW = { picture: PICTURE, size: { width: 820, height: 440 } };
const placed = (x, y, w, h, rotation = 0) => ({ rect: { x, y, w, h }, rotation });
const near = ({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
const pulls = (reach) =>
  fc.record({ x: fc.integer({ min: -reach, max: reach }), y: fc.integer({ min: -reach, max: reach }) });
const corners = fc.constantFrom(...CORNERS);

function cornerOf(fixture, { x, y }) {
  const box = boxOf(fixture, PICTURE);
  return pointOn(box, x * box.halfWidth, y * box.halfHeight);
}

describe('dragging', () => {
  it('leaves a neighbour its own touches, but not the handle itself or a fixture that lies under it', () => {
    const [tube, neighbour, wall] = [placed(0.1, 0.4, 0.4, 0.02), placed(0.1, 0.42, 0.4, 0.05), placed(0, 0, 1, 1)];
    const corner = { x: 1, y: 1 };
    const { x, y } = cornerOf(tube, corner);
    expect(handleAt([tube], [tube, neighbour], VIEW, { x: x - 4, y: y + 10 })).toBeUndefined();
    expect(handleAt([tube], [tube, neighbour], VIEW, { x: x - 2, y: y + 3 })).toEqual(corner);
    expect(handleAt([tube], [tube, wall], VIEW, { x: x - 4, y: y + 10 })).toEqual(corner);
  });

  it('keeps the corner under the finger and the opposite one still, at any rotation', () => {
    fc.assert(
      fc.property(fc.integer({ min: -360, max: 360 }), corners, pulls(40), (rotation, corner, by) => {
        const before = placed(0.4, 0.4, 0.2, 0.2, rotation);
        const after = resized([before], PICTURE, corner, by)[0];
        const [from, opposite] = [cornerOf(before, corner), { x: -corner.x, y: -corner.y }];
        expect(cornerOf(after, corner)).toEqual(near({ x: from.x + by.x, y: from.y + by.y }));
        expect(cornerOf(after, opposite)).toEqual(near(cornerOf(before, opposite)));
      }),
    );
  });

  it('never takes a level fixture off the picture or turns it inside out', () => {
    fc.assert(
      fc.property(fc.constantFrom(0, 180), corners, pulls(2000), (rotation, corner, by) => {
        const fixture = placed(0.1, 0.5, 0.3, 0.2, rotation);
        for (const [{ rect }] of [resized([fixture], PICTURE, corner, by), moved([fixture], PICTURE, by)]) {
          const { x, y, w, h } = rect;
          expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
          expect(Math.min(w, h)).toBeGreaterThan(0);
          expect(Math.max(x + w, y + h)).toBeLessThan(1.00001);
        }
      }),
    );
  });

  it('stops a corner exactly at the picture’s edge', () => {
    expect(resized([placed(0, 0, 0.3, 0.3)], PICTURE, CORNERS[2], { x: 999, y: 999 })[0].rect).toEqual({
      x: 0,
      y: 0,
      w: 1,
      h: 1,
    });
  });

  it('stops a corner that goes too far at the least size, and never grows a thinner fixture to it', () => {
    const [{ rect }] = resized([placed(0.1, 0.1, 0.5, 0.005)], PICTURE, CORNERS[2], { x: -999, y: -999 }, 4);
    expect(rect).toEqual({ x: 0.1, y: 0.1, w: 4 / PICTURE.width, h: 0.005 });
  });

  it('leaves room for a sweep outside the corner of several', () => {
    const pair = [placed(0.2, 0.2, 0.1, 0.1), placed(0.6, 0.6, 0.1, 0.1)];
    const { x, y } = cornerOf(pair[0], CORNERS[0]);
    expect(handleAt(pair, pair, VIEW, { x: x - 14, y: y - 14 })).toEqual(CORNERS[0]);
    expect(handleAt(pair, pair, VIEW, { x: x - 27, y: y - 20 })).toBeUndefined();
  });

  it('lets an upright tube reach the left edge', () => {
    const [{ rect }] = moved([placed(0.3, 0.45, 0.4, 0.1, 90)], PICTURE, { x: -999, y: 0 });
    expect(boxOf({ rect, rotation: 90 }, PICTURE).x).toBeCloseTo(PICTURE.x);
  });
});

describe('a touch', () => {
  const [wall, lamp] = [placed(0, 0, 1, 1), placed(0.495, 0.49, 0.01, 0.02)];
  const centre = { x: 410, y: 220 };

  it('finds a small fixture on a large one, unless the large one is being held', () => {
    expect(fixtureAt([lamp, wall], PICTURE, centre)).toBe(lamp);
    expect(fixtureAt([lamp, wall], PICTURE, centre, [wall])).toBe(wall);
  });

  it('has 44 points in which to find a tiny fixture', () => {
    expect(fixtureAt([lamp], PICTURE, { x: 431, y: 199 })).toBe(lamp);
    expect(fixtureAt([lamp], PICTURE, { x: 434, y: 220 })).toBeUndefined();
  });

  it('follows a fixture’s rotation', () => {
    const tube = placed(0.3, 0.49, 0.4, 0.02, 90);
    expect(fixtureAt([tube], PICTURE, { x: 410, y: 360 })).toBe(tube);
    expect(fixtureAt([tube], PICTURE, { x: 550, y: 220 })).toBeUndefined();
  });

  it('moves a tiny fixture from its middle, and resizes it from outside its corners', () => {
    const box = boxOf(lamp, PICTURE);
    expect(cornerAt(box, { x: 414, y: 224 })).toBeUndefined();
    expect(cornerAt(box, { x: 430, y: 200 })).toEqual({ x: 1, y: -1 });
  });
});

describe('the rotation handle', () => {
  it('stands above the selection, or wherever it stays in view', () => {
    const knobFor = (...place) => knobOf(boxOf(placed(...place), PICTURE), VIEW.size);
    expect(knobFor(0.4, 0.4, 0.2, 0.2)).toEqual(near({ x: 410, y: 154 }));
    expect(knobFor(0.4, 0, 0.2, 0.2)).toEqual(near({ x: 410, y: 126 }));
    expect(knobFor(0, 0, 1, 1)).toEqual(near({ x: 410, y: 8 }));
    expect(knobFor(0, -0.02, 1, 1)).toEqual(near({ x: 410, y: 22 }));
  });

  it('leaves a neighbour the touches beyond its drawn disc', () => {
    const [lamp, above] = [placed(0.4, 0.4, 0.2, 0.2), placed(0.4, 0.2, 0.2, 0.18)];
    expect(handleAt([lamp], [lamp], VIEW, { x: 428, y: 154 })).toBe('turn');
    expect(handleAt([lamp], [lamp, above], VIEW, { x: 428, y: 154 })).toBeUndefined();
    expect(handleAt([lamp], [lamp, above], VIEW, { x: 415, y: 154 })).toBe('turn');
  });
});

it('sweeps up what it touches, but not the wall behind or a slanting tube that it only comes near', () => {
  const [wall, tube, slanting] = [placed(0, 0, 1, 1), placed(0.1, 0.1, 0.02, 0.8), placed(0.2, 0.49, 0.5, 0.02, -45)];
  const sweptTo = (corner) => sweptBy(boxBetween({ x: 50, y: 90 }, corner), [wall, tube, slanting], PICTURE);
  expect(sweptTo({ x: 330, y: 150 })).toEqual([tube]);
  expect(sweptTo({ x: 500, y: 150 })).toEqual([tube, slanting]);
});

describe('zooming', () => {
  const viewport = { width: 816, height: 416, aspect: 2 };

  it('keeps what is under the fingers there', () => {
    const picture = pictureBox(viewport, zoomed(viewport, FITTED, 4, { x: 208, y: 308 }));
    expect({ x: picture.x + picture.width / 4, y: picture.y + (3 * picture.height) / 4 }).toEqual(
      near({ x: 208, y: 308 }),
    );
  });

  it('never lets the picture slide out of sight', () => {
    const zoom = panned(viewport, { ...FITTED, scale: 3 }, { x: 9999, y: 9999 });
    expect(pictureBox(viewport, zoom)).toMatchObject(near({ x: 8, y: 8 }));
  });
});
