// What the tests of both loops over pixels share.
import fc from 'fast-check';
import { expect } from 'vitest';

import { neutralGrade, type Grade } from '../../src/colour/colour';
import type { PixelFrame } from '../../src/sampling/frame';
import { cellsIn, gridsOf, type Placement } from '../../src/sampling/grids';
import { Sampler } from '../../src/sampling/sampler';
import { anyGrade, anyPlace } from './arbitraries';
import { cellMeans } from './reference';

export interface Scene {
  fixtures: Placement[];
  aspect: number;
  grade: Grade;
}

const PLAIN = neutralGrade();
const WHOLE: Placement = { rect: { x: 0, y: 0, w: 1, h: 1 }, rotation: 0, pixelCols: 1, pixelRows: 1 };

export const sceneOf = (fixtures: Partial<Placement>[], grade: Partial<Grade> = {}, aspect = 16 / 9): Scene => ({
  fixtures: fixtures.map((fixture) => ({ ...WHOLE, ...fixture })),
  aspect,
  grade: { ...PLAIN, ...grade },
});

/** Also small, thin, and over the top and left edges. */
const anyFixture = fc
  .tuple(anyPlace, fc.constantFrom(0, 0.5), fc.constantFrom(1, 0.1), fc.constantFrom(1, 0.1))
  .map(([{ rect, ...place }, back, wide, high]) => ({
    ...place,
    rect: { x: rect.x - back, y: rect.y - back, w: rect.w * wide, h: rect.h * high },
  }));

/** The loops take short cuts with no grade and with no saturation, so those come often. */
const anyKindOfGrade = fc.oneof(
  anyGrade,
  anyGrade.map((grade) => ({ ...grade, saturation: 1 })),
  anyGrade.map(({ pan = 0, tilt = 0 }) => ({ pan, tilt })),
);

export const anyScene = fc
  .tuple(fc.array(anyFixture, { maxLength: 4 }), anyKindOfGrade, fc.constantFrom(16 / 9, 1, 9 / 16))
  .map((parts) => sceneOf(...parts));

const upTo = (max: number) => fc.integer({ min: 1, max });

export const anySize = fc.oneof(
  fc.record({ width: upTo(24), height: upTo(16) }),
  fc.record({ width: upTo(300), height: upTo(5) }),
  fc.record({ width: upTo(6), height: upTo(100) }),
);

/** 32 bits that look random. */
export function noiseAt(at: number): number {
  const mixed = Math.imul(at + 1, 0x9e3779b1);
  return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0;
}

/** One sampler serves every test, so anything that a frame leaves behind in it shows. */
const sampler = new Sampler();

export function sample(frame: PixelFrame, { fixtures, aspect, grade }: Scene): number[] {
  const grids = gridsOf(fixtures, aspect);
  const means = new Float64Array(3 * cellsIn(grids));
  sampler.sample(frame, grids, grade, means);
  return [...means];
}

/** `within` is in code values. */
export function expectBruteForceMeans(means: number[], frame: PixelFrame, scene: Scene, within: number): void {
  const wanted = scene.fixtures.flatMap((fixture) => cellMeans(frame, scene.aspect, scene.grade, fixture).flat());
  expect(means).toHaveLength(wanted.length);
  const errors = wanted.map((mean, at) => 255 * Math.abs(mean - means[at]));
  expect(Math.max(0, ...errors), JSON.stringify(scene)).toBeLessThan(within);
}
