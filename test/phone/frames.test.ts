import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

import { TO_709, transform } from '../../src/colour/primaries';
import { toCode, toLinear } from '../../src/colour/srgb';
import { GradeTable } from '../../src/sampling/gradeTable';
import { anyScene, sample, sceneOf } from '../support/sampling';
import { compile } from './compile';
import { run, scratchFolder } from './run';

const frames = path.join(scratchFolder(), 'frames');

beforeAll(() => compile(frames, 'video', ['Downscale', 'FrameSink', 'Outline', 'Sampler', 'Screens', 'Source']));

const noise = (length: number) => Uint8Array.from({ length }, (_, at) => Math.imul(at * at + 1, 2654435761) >>> 24);
const withoutAlpha = (rgba: Uint8Array) => [...rgba].filter((_, at) => at % 4 < 3);
const worstError = (found: number[], wanted: number[]) =>
  Math.max(...wanted.map((value, at) => Math.abs(value - found[at])));

const runWith = (name: string, input: ArrayBufferView[]) =>
  execFileSync(frames, [name], {
    input: Buffer.concat(input.map(({ buffer }) => Buffer.from(buffer))),
    maxBuffer: 2 ** 28,
  });

describe('a frame, set upright and scaled for the preview,', () => {
  const PLAIN = { padding: 0, blueFirst: false, quarterTurns: 0, mirrored: false };

  function scaleAll(jobs) {
    const input = jobs.flatMap(({ width, height, padding, blueFirst, quarterTurns, mirrored, to, pixels }) => [
      Int32Array.of(width, height, padding, +blueFirst, quarterTurns, +mirrored, ...to),
      pixels,
    ]);
    const output = runWith('scale', input);
    let end = 0;
    return jobs.map(({ to }) => [...output.subarray(end, (end += to[0] * to[1] * 4))]);
  }

  /** Turns the rows of pixels upright, then weighs each pixel by the area that it shares with the target's. */
  function plainMeans({ width, height, blueFirst, quarterTurns, mirrored, to, pixels }) {
    const at = (x, y) => (blueFirst ? [2, 1, 0] : [0, 1, 2]).map((colour) => pixels[(y * width + x) * 4 + colour]);
    let rows = Array.from({ length: height }, (_, y) => Array.from({ length: width }, (_, x) => at(x, y)));
    for (let turn = 0; turn < (quarterTurns + 4) % 4; turn++) {
      rows = rows[0].map((_, x) => rows.map((row) => row[x]).reverse());
    }
    if (mirrored) rows.forEach((row) => row.reverse());
    const [wide, high] = [rows[0].length / to[0], rows.length / to[1]];
    const shared = (pixel, start, length) => Math.max(0, Math.min(pixel + 1, start + length) - Math.max(pixel, start));
    return Array.from({ length: to[0] * to[1] }, (_, cell) => {
      const mean = [0, 0, 0, 255];
      rows.forEach((row, y) =>
        row.forEach((pixel, x) => {
          const area = shared(x, (cell % to[0]) * wide, wide) * shared(y, Math.floor(cell / to[0]) * high, high);
          if (area > 0) pixel.forEach((value, colour) => (mean[colour] += (value * area) / (wide * high)));
        }),
      );
      return mean;
    }).flat();
  }

  it('matches a plain calculation at odd sizes, strides, channel orders, turns and mirrors', () => {
    const upTo = (max: number) => fc.integer({ min: 1, max });
    const shapes = fc.record({
      width: upTo(41),
      height: upTo(29),
      padding: fc.nat(13),
      mirrored: fc.boolean(),
      blueFirst: fc.boolean(),
      quarterTurns: fc.integer({ min: -2, max: 3 }),
      to: fc.tuple(upTo(13), upTo(11)),
    });
    const jobs = fc.sample(shapes, 300).map((job) => ({ ...job, pixels: noise(job.width * job.height * 4) }));
    scaleAll(jobs).forEach((scaled, index) => {
      const errors = plainMeans(jobs[index]).map((mean, at) => Math.abs(mean - scaled[at]));
      expect(Math.max(...errors), JSON.stringify({ ...jobs[index], pixels: null })).toBeLessThan(0.501);
    });
  });

  it('turns clockwise', () => {
    const pixels = Uint8Array.of(255, 0, 0, 0, 0, 255, 0, 0);
    const [topToBottom] = scaleAll([{ ...PLAIN, width: 2, height: 1, quarterTurns: 1, to: [1, 2], pixels }]);
    expect(topToBottom).toEqual([255, 0, 0, 255, 0, 255, 0, 255]);
  });

  it('keeps a 64×40 clip exact, and 4K white at 255', () => {
    const small = { ...PLAIN, width: 64, height: 40, to: [64, 40], pixels: noise(64 * 40 * 4) };
    const large = { ...PLAIN, width: 4096, height: 2160, to: [264, 139], pixels: Buffer.alloc(4096 * 2160 * 4, 255) };
    const [same, white] = scaleAll([small, large]);
    expect(same).toEqual([...small.pixels].map((value, at) => (at % 4 === 3 ? 255 : value)));
    expect(new Set(white)).toEqual(new Set([255]));
  });
});

describe('wide primaries', () => {
  const linear = Float64Array.from({ length: 256 }, (_, code) => toLinear(code / 255));
  const convert = (primaries, rgba: Uint8Array) =>
    withoutAlpha(
      runWith('convert', [Float64Array.from(TO_709[primaries].flat()), linear, Int32Array.of(rgba.length / 4), rgba]),
    );

  it('give 190,117,72 for P3’s 180,120,80, and leave every grey alone', () => {
    expect(convert('P3', Uint8Array.of(180, 120, 80, 0))).toEqual([190, 117, 72]);
    const greys = Uint8Array.from({ length: 1024 }, (_, at) => at >> 2);
    expect(convert('2020', greys)).toEqual(withoutAlpha(greys));
  });

  it.each(['P3', '2020'] as const)('of %s are converted in linear light and clipped', (primaries) => {
    const rgba = noise(4 * 5000);
    const wanted = Array.from({ length: 5000 }, (_, at) =>
      transform(TO_709[primaries], [linear[rgba[4 * at]], linear[rgba[4 * at + 1]], linear[rgba[4 * at + 2]]]),
    ).flatMap((light) => light.map((part) => 255 * toCode(Math.min(1, Math.max(0, part)))));
    expect(worstError(convert(primaries, rgba), wanted)).toBeLessThan(0.6);
  });
});

describe('HDMI', () => {
  const feed = (frame, grades) =>
    withoutAlpha(
      runWith(
        'feed',
        grades.flatMap((grade) => [
          Int32Array.of(frame.width, frame.height),
          new GradeTable().update(grade),
          frame.pixels,
        ]),
      ),
    );

  it('gives 64 for a code value of 1 at gamma 4', () => {
    const { grade } = sceneOf([], { gamma: [4, 4, 4] });
    expect(feed({ width: 1, height: 1, pixels: Uint8Array.of(1, 1, 1, 0) }, [grade])).toEqual([64, 64, 64]);
  });

  it('shows in each pixel what a cell over it gets, with any grade, pan and tilt', () => {
    const frame = { width: 12, height: 10, pixels: noise(12 * 10 * 4) };
    const { fixtures } = sceneOf([{ rect: { x: 0, y: 0, w: 1, h: 1 }, pixelCols: 12, pixelRows: 10 }]);
    const scenes = fc.sample(anyScene, 50).map((scene) => {
      const { pan, tilt } = scene.grade;
      return { ...scene, fixtures, grade: { ...scene.grade, pan: pan - (pan % 30), tilt: tilt - (tilt % 18) } };
    });
    const wanted = scenes.flatMap((scene) => sample(frame, scene)).map((mean) => 255 * mean);
    expect(
      worstError(
        feed(
          frame,
          scenes.map(({ grade }) => grade),
        ),
        wanted,
      ),
    ).toBeLessThan(0.51);
  });
});

describe('a source', () => {
  it.each([
    ['gives every frame once, holds its decoder back, and samples in order with the aim of the time', 'play'],
    ['stops a waiting decoder when its reader, itself or every source closes', 'stop'],
    ['skips frames out of order, keeps a failure’s frames and cause, and answers a lost sample', 'damage'],
    ['drops a camera’s frames for a reader that is full', 'camera'],
    ['is scaled and graded only while watched, also when paused', 'watch'],
    ['lays alpha over black, only once', 'flatten'],
  ])('%s', (_, name) => expect(run(frames, [name])).resolves.toBe(''));
});
