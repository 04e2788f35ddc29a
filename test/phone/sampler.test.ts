import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { beforeAll, expect, it } from 'vitest';

import { GradeTable } from '../../src/sampling/gradeTable';
import { cellsIn, gridsOf } from '../../src/sampling/grids';
import { anyScene, anySize, expectBruteForceMeans, noiseAt, sample, sceneOf } from '../support/sampling';
import { compile } from './compile';
import { run, scratchFolder } from './run';

const program = path.join(scratchFolder(), 'sampler');
const PLAIN = { padding: 0, bottomUp: false, blueFirst: false, quarterTurns: 0, mirrored: false };

beforeAll(() => compile(program, 'video', ['Outline', 'Sampler']));

function sampleInCpp(jobs): number[][] {
  const allGrids = jobs.map(({ scene }) => gridsOf(scene.fixtures, scene.aspect));
  const input = jobs.flatMap(({ frame, storage, scene }, at) => {
    const { padding, bottomUp, blueFirst, quarterTurns, mirrored } = storage;
    const [grids, grade] = [allGrids[at], new GradeTable().update(scene.grade)];
    const head = [frame.width, frame.height, padding, +bottomUp, +blueFirst, quarterTurns, +mirrored];
    return [Int32Array.of(...head, grids.length, grade.length), grids, grade, frame.pixels];
  });
  const output = execFileSync(program, ['sample'], {
    input: Buffer.concat(input.map(({ buffer }) => Buffer.from(buffer))),
  });
  const means = [...new Float64Array(new Uint8Array(output).buffer)];
  return allGrids.map((grids) => means.splice(0, 3 * cellsIn(grids)));
}

function paint(width: number, height: number, rgbaAt = (x: number, y: number) => noiseAt(y * width + x)) {
  const words = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) words[y * width + x] = rgbaAt(x, y);
  return { width, height, pixels: new Uint8Array(words.buffer) };
}

function setUpright({ width, height, pixels }, { blueFirst, quarterTurns, mirrored }) {
  const at = (x, y) => (blueFirst ? [2, 1, 0, 3] : [0, 1, 2, 3]).map((colour) => pixels[(y * width + x) * 4 + colour]);
  let rows = Array.from({ length: height }, (_, y) => Array.from({ length: width }, (_, x) => at(x, y)));
  for (let turn = 0; turn < (quarterTurns + 4) % 4; turn++) {
    rows = rows[0].map((_, x) => rows.map((row) => row[x]).reverse());
  }
  if (mirrored) rows.forEach((row) => row.reverse());
  return { width: rows[0].length, height: rows.length, pixels: Uint8Array.from(rows.flat(2)) };
}

function expectSameMeans(means: number[], wanted: number[]) {
  expect(means).toHaveLength(wanted.length);
  expect(Math.max(0, ...wanted.map((mean, at) => Math.abs(mean - means[at])))).toBeLessThan(1e-7);
}

it('matches a brute-force mean for any rig, grade, size, stride, channel order, turn and mirror', () => {
  const anyStorage = fc.record({
    padding: fc.nat(13),
    bottomUp: fc.boolean(),
    blueFirst: fc.boolean(),
    quarterTurns: fc.integer({ min: -2, max: 3 }),
    mirrored: fc.boolean(),
  });
  const anyFrame = anySize.map(({ width, height }) => paint(width, height));
  const jobs = fc.sample(fc.record({ frame: anyFrame, storage: anyStorage, scene: anyScene }), 400);
  sampleInCpp(jobs).forEach((means, at) => {
    const { frame, storage, scene } = jobs[at];
    expectBruteForceMeans(means, setUpright(frame, storage), scene, 0.05);
  });
});

it('gives the same means as the TypeScript loop at 1080p, where large rotated cells take longer steps', () => {
  const frame = paint(1920, 1080);
  const large = sceneOf([{ rotation: 1 }, { rotation: 44 }, { pixelCols: 64, pixelRows: 40 }], {
    pan: 33.3,
    tilt: 7.1,
  });
  const jobs = [large, ...fc.sample(anyScene, 5)].map((scene) => ({ frame, storage: PLAIN, scene }));
  sampleInCpp(jobs).forEach((means, at) => expectSameMeans(means, sample(frame, jobs[at].scene)));
});

it('continues the Stage’s own edge pixels after any pan of whole pixels', () => {
  const frame = paint(100, 1);
  const beyond = [-0.5, 1].map((x) => ({ rect: { x, y: 0, w: 0.5, h: 1 } }));
  const jobs = Array.from({ length: 101 }, (_, at) => ({
    frame,
    storage: PLAIN,
    scene: sceneOf(beyond, { pan: 3.6 * (at - 50) }),
  }));
  sampleInCpp(jobs).forEach((means, at) => expectSameMeans(means, sample(frame, jobs[at].scene)));
});

it('averages a source of over 2.3 million pixels before it grades it', () => {
  const middle = (x: number, y: number) => (noiseAt(y * 1024 + x) & 0x7f7f7f) + 0x404040;
  const frame = paint(2048, 1152, (x, y) => middle(x >> 1, y >> 1) + ((x + y) % 2 ? 0x404040 : -0x404040));
  const pixelForPixel = { rect: { x: 0.5, y: 0.5, w: 8 / 1024, h: 8 / 576 }, pixelCols: 8, pixelRows: 8 };
  const scene = sceneOf([pixelForPixel, { rotation: 20, pixelCols: 9 }], { gain: [2, 2, 2], pan: 90 });
  expectSameMeans(sampleInCpp([{ frame, storage: PLAIN, scene }])[0], sample(paint(1024, 576, middle), scene));
});

it('loses no edge of such a source when the factor leaves pixels over', () => {
  const frame = paint(2049, 1153, (x, y) => (x === 2048 ? 0xff : 0) + (y === 1152 ? 0xff00 : 0));
  const scene = sceneOf([{ rect: { x: 1, y: 1, w: 0.1, h: 0.1 } }]);
  expectSameMeans(sampleInCpp([{ frame, storage: PLAIN, scene }])[0], [128 / 255, 128 / 255, 0]);
});

it('refuses a frame, grids, grade or means that do not fit', () => expect(run(program, ['refuse'])).resolves.toBe(''));
