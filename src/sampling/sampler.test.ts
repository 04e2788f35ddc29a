import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { anyScene, anySize, expectBruteForceMeans, noiseAt, sample, sceneOf } from '../../test/support/sampling';
import { frameBytes, type FrameFormat, type PixelFrame, type Planar } from './frame';
import { cellsIn, gridsOf } from './grids';
import { Sampler } from './sampler';

const HD = { width: 1920, height: 1080 };
const VIDEO = { layout: 'yuv420', bits: 8, matrix: 'rec709', fullRange: false } as const;

const anyYuv = (layouts: string[], depths: number[]) =>
  fc.record({
    layout: fc.constantFrom(...layouts),
    bits: fc.constantFrom(...depths),
    matrix: fc.constantFrom('rec601', 'rec709', 'rec2020'),
    fullRange: fc.boolean(),
  });

/** The frame starts at an odd byte of its buffer. */
function frameOf(format: FrameFormat, sampleAt: (at: number) => number): PixelFrame {
  const Samples = (format.planar?.bits ?? 8) > 8 ? Uint16Array : Uint8Array;
  const samples = new Samples(frameBytes(format) / Samples.BYTES_PER_ELEMENT).map((_, at) => sampleAt(at));
  const pixels = new Uint8Array(samples.byteLength + 1).subarray(1);
  pixels.set(new Uint8Array(samples.buffer));
  return { ...format, pixels };
}

/** Blocks of Y, U and V on a black 1080p frame. */
function clipOf(layout: 'yuv420' | 'yuv444', blocks: { x: number; y: number; w: number; h: number; yuv: number[] }[]) {
  const planes = [16, 128, 128].map((black, index) => {
    const scale = index > 0 && layout === 'yuv420' ? 0.5 : 1;
    const plane = new Uint8Array(HD.width * HD.height * scale ** 2).fill(black);
    for (const { x, y, w, h, yuv } of blocks) {
      for (let row = y * scale; row < (y + h) * scale; row++) {
        plane.fill(yuv[index], (row * HD.width + x) * scale, (row * HD.width + x + w) * scale);
      }
    }
    return plane;
  });
  return { ...HD, planar: { ...VIDEO, layout }, pixels: Buffer.concat(planes) };
}

const toBytes = (means: number[]) => means.map((mean) => Math.round(255 * mean));
const reds = (values: number[]) => values.filter((_, at) => at % 3 === 0);

describe('matches a brute-force mean, for any rig, grade and size', () => {
  test.each<[string, fc.Arbitrary<Planar | undefined>, number]>([
    ['8-bit RGB', fc.constantFrom(undefined, { layout: 'gbr', bits: 8 }), 0.05],
    ['deep RGB', fc.constantFrom(10, 15, 16).map((bits) => ({ layout: 'gbr', bits })), 0.8],
    ['8-bit 4:2:0', anyYuv(['yuv420'], [8]), 0.8],
    ['other YUV', anyYuv(['yuv420', 'yuv422', 'yuv444'], [8, 9, 10, 12, 16]), 0.8],
  ])('in %s', (_, anyPlanar, within) => {
    fc.assert(
      fc.property(anySize, anyPlanar, anyScene, fc.nat(), (size, planar, scene, seed) => {
        const frame = frameOf({ ...size, planar }, (at) => noiseAt(seed + at) >>> (32 - (planar?.bits ?? 8)));
        expectBruteForceMeans(sample(frame, scene), frame, scene, within);
      }),
      { numRuns: 50 },
    );
  });

  test('in a flat colour next to black, where a high gamma is steeper than any table', () => {
    const near = (byte: number) => fc.integer({ min: byte - 2, max: byte + 2 });
    const anyColour = fc.tuple(near(17), near(128), near(128));
    const scenes = [1, 2].map((saturation) => sceneOf([{}], { gamma: [4, 4, 4], exposure: 2, saturation }));
    fc.assert(
      fc.property(fc.constantFrom('yuv420', 'yuv444'), anyColour, (layout, yuv) => {
        const format = { width: 2, height: 6, planar: { ...VIDEO, layout } };
        const frame = frameOf(format, (at) => yuv[at < 12 ? 0 : at < (frameBytes(format) + 12) / 2 ? 1 : 2]);
        for (const scene of scenes) expectBruteForceMeans(sample(frame, scene), frame, scene, 0.8);
      }),
      { numRuns: 40 },
    );
  });

  test('where a large rotated cell takes longer steps, along the edges of a shape just like it', () => {
    const inside = (x: number, y: number) => Math.abs(x - 191.5) + Math.abs(y - 191.5) < 183;
    const frame = frameOf({ width: 384, height: 384 }, (at) =>
      inside((at >> 2) % 384, Math.floor(at / 1536)) ? 255 : 0,
    );
    const scene = sceneOf([{ rect: { x: 0.163, y: 0.163, w: 0.674, h: 0.674 }, rotation: 45 }], {}, 1);
    expectBruteForceMeans(sample(frame, scene), frame, scene, 1);
  });
});

describe('a 1080p clip', () => {
  test('gives 64×40 cells the red and blue of a pixel-for-pixel chequer in a corner', () => {
    const squares = Array.from({ length: 2560 }, (_, at) => ({ x: 1856 + (at % 64), y: 1040 + (at >> 6), w: 1, h: 1 }));
    const isRed = ({ x, y }) => (x + y) % 2 === 0;
    const blocks = squares.map((square) => ({ ...square, yuv: isRed(square) ? [62, 102, 241] : [32, 240, 118] }));
    const rect = { x: 1856 / 1920, y: 1040 / 1080, w: 64 / 1920, h: 40 / 1080 };
    const bytes = toBytes(sample(clipOf('yuv444', blocks), sceneOf([{ rect, pixelCols: 64, pixelRows: 40 }])));
    // Eight bits of YUV come no nearer to pure blue.
    expect(bytes).toEqual(squares.flatMap((square) => (isRed(square) ? [255, 0, 0] : [1, 0, 255])));
  });

  test('lights one cell of a 320-cell strip with a white dot one cell wide', () => {
    const frame = clipOf('yuv420', [{ x: 606, y: 540, w: 6, h: 6, yuv: [235, 128, 128] }]);
    const means = sample(frame, sceneOf([{ rect: { x: 0, y: 0.5, w: 1, h: 6 / 1080 }, pixelCols: 320 }]));
    expect(reds(toBytes(means))).toEqual(Array.from({ length: 320 }, (_, cell) => (cell === 101 ? 255 : 0)));
  });

  test('gives a tube the whole of an orange band 10 pixels high', () => {
    const frame = clipOf('yuv420', [{ x: 0, y: 502, w: 1920, h: 10, yuv: [141, 59, 189] }]);
    const means = sample(frame, sceneOf([{ rect: { x: 0.1, y: 502 / 1080, w: 0.8, h: 10 / 1080 }, pixelCols: 16 }]));
    expect(toBytes(means)).toEqual(Array(16).fill([255, 128, 0]).flat());
  });

  test.each([1, 2])('turns 60 ten-bit greys near black into 60 even 16-bit steps, at a gain of %d', (gain) => {
    const samples = new Uint16Array(1.5 * 1920 * 1080).fill(512);
    for (let at = 0; at < 60 * 1080; at++) samples.fill(64 + (at % 60), 32 * at, 32 * at + 32);
    const frame = { ...HD, planar: { ...VIDEO, bits: 10 }, pixels: new Uint8Array(samples.buffer) };
    const means = reds(sample(frame, sceneOf([{ pixelCols: 60 }], { gain: [gain, gain, gain] })));
    expect(means.map((mean) => Math.round(65535 * mean))).toEqual(
      Array.from({ length: 60 }, (_, step) => Math.round((65535 * gain * step) / 876)),
    );
  });

  test.each([0, 30])('gives a fixture with no size, at %d degrees, the pixel under it', (rotation) => {
    const frame = clipOf('yuv420', [
      { x: 0, y: 0, w: 1920, h: 1080, yuv: [235, 128, 128] },
      { x: 1898, y: 1066, w: 6, h: 6, yuv: [141, 59, 189] },
    ]);
    const speck = { rect: { x: 0.99, y: 0.99, w: 0, h: 0 }, rotation, pixelCols: 64, pixelRows: 39 };
    expect(toBytes(sample(frame, sceneOf([{}, speck]))).slice(3)).toEqual(
      Array(64 * 39)
        .fill([255, 128, 0])
        .flat(),
    );
  });
});

test('continues the Stage’s own edge pixels after any pan of whole pixels', () => {
  const frame = frameOf({ width: 100, height: 1 }, (at) => at >> 2);
  const beyond = [-0.5, 1].map((x) => ({ rect: { x, y: 0, w: 0.5, h: 1 } }));
  for (let pixels = -50; pixels <= 50; pixels++) {
    const edges = reds(toBytes(sample(frame, sceneOf(beyond, { pan: 3.6 * pixels }))));
    expect(edges).toEqual([(100 - pixels) % 100, (199 - pixels) % 100]);
  }
});

test('refuses a frame that is too short for its size', () => {
  expect(() => sample({ width: 2, height: 2, pixels: new Uint8Array(15) }, sceneOf([{}]))).toThrow('too few bytes');
});

test('what samplers keep between frames never shows, whichever of rig, picture and grade changes', () => {
  const two = <T>(any: fc.Arbitrary<T>) => fc.tuple(any, any);
  const anyFrame = fc
    .tuple(anySize, anyYuv(['yuv420', 'yuv422'], [8, 10]))
    .map(([size, planar]) => frameOf({ ...size, planar }, (at) => noiseAt(at) >>> (32 - planar.bits)));
  const anyChanges = fc.array(fc.constantFrom('sampler', 'frame', 'rig', 'gamma', 'saturation', 'pan', 'tilt'));
  fc.assert(
    fc.property(two(anyFrame), two(anyScene), anyChanges, (frames, scenes, changes) => {
      const rigs = scenes.map(({ fixtures }) => gridsOf(fixtures, 1));
      const play = (samplerOf: (which: number) => Sampler) =>
        changes.map((_, step) => {
          const which = (part: string) => changes.slice(0, step).filter((change) => change === part).length % 2;
          const grade = { ...scenes[0].grade };
          for (const part of Object.keys(grade)) grade[part] = scenes[which(part)].grade[part];
          const means = new Float64Array(3 * cellsIn(rigs[which('rig')]));
          samplerOf(which('sampler')).sample(frames[which('frame')], rigs[which('rig')], grade, means);
          return means;
        });
      const kept = [new Sampler(), new Sampler()];
      expect(play((which) => kept[which])).toEqual(play(() => new Sampler()));
    }),
    { numRuns: 60 },
  );
});
