import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { openClipDecoder } from '../../modules/video/node/clipDecoder';
import { openFrames } from '../../modules/video/node/openFrames';
import { COUNTER } from '../../modules/video/node/sharedFrames';
import { asYuv, ffmpeg, generatedClip, H264, PRORES, tagged } from '../support/clips';
import { startEngine } from '../support/engine';

const [WIDTH, HEIGHT, FRAMES] = [1920, 1080, 3];

const FIXTURES = [
  { pixelCols: 60, pixelRows: 40 },
  { pixelCols: 16, rect: { x: 0.07, y: 0.31, w: 0.8, h: 0.03 }, startUniverse: 16 },
  { pixelCols: 12, pixelRows: 8, rect: { x: 0.3, y: 0.3, w: 0.33, h: 0.41 }, rotation: 25, startUniverse: 17 },
];

/** The mean of the full-size pixels whose centres lie in each cell. */
function plainMeans(rgb: Uint8Array, { rect, rotation, pixelCols, pixelRows }): number[] {
  const sums = new Float64Array(3 * pixelCols * pixelRows);
  const counts = new Float64Array(pixelCols * pixelRows);
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((rotation * Math.PI) / 180));
  for (let at = 0; at < WIDTH * HEIGHT; at++) {
    const x = (at % WIDTH) + 0.5 - (rect.x + rect.w / 2) * WIDTH;
    const y = Math.floor(at / WIDTH) + 0.5 - (rect.y + rect.h / 2) * HEIGHT;
    const col = Math.floor(((x * cos + y * sin) / (rect.w * WIDTH) + 0.5) * pixelCols);
    const row = Math.floor(((y * cos - x * sin) / (rect.h * HEIGHT) + 0.5) * pixelRows);
    if (col < 0 || col >= pixelCols || row < 0 || row >= pixelRows) continue;
    const cell = row * pixelCols + col;
    counts[cell]++;
    for (let colour = 0; colour < 3; colour++) sums[3 * cell + colour] += rgb[3 * at + colour];
  }
  return Array.from(sums, (sum, at) => sum / counts[Math.floor(at / 3)]);
}

test.each([
  ['a test card in H.264', 'testsrc2=', 'yuv420p', H264],
  ['a fractal zoom in ProRes', 'mandelbrot=maxiter=100:end_pts=4:', 'yuv422p10le', PRORES],
])('on %s at 1080p, cells are within 1 code value of a full-size calculation', async (_, source, format, codec) => {
  const folder = mkdtempSync(join(tmpdir(), 'dapple-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const graph = `${source}s=${WIDTH}x${HEIGHT}:r=1,format=rgb24,${asYuv(format)},${tagged()}`;
  const clip = await generatedClip(join(folder, 'clip.mov'), graph, ['-frames:v', `${FRAMES}`, ...codec]);
  const toRgb = 'scale=in_color_matrix=bt709:flags=accurate_rnd+full_chroma_int,format=rgb24';
  const fullSize = await ffmpeg(['-i', clip, '-vf', toRgb, '-f', 'rawvideo', 'pipe:1']);

  const decoder = await openClipDecoder(clip, () => {});
  onTestFinished(() => decoder.close());
  await expect.poll(() => Atomics.load(decoder.media.counters, COUNTER.kept), { timeout: 90_000 }).toBe(FRAMES);
  const run = startEngine({ fixtures: FIXTURES }, null);
  run.command({ type: 'media', media: openFrames(decoder.media), aspect: WIDTH / HEIGHT });

  for (let frame = 0; frame < FRAMES; frame++) {
    run.wait(frame === 0 ? 500 : 1000);
    for (const fixture of run.project.fixtures) {
      const errors = plainMeans(fullSize.subarray(3 * frame * WIDTH * HEIGHT), fixture).map((mean, at) =>
        Math.abs(run.transport.last(fixture.startUniverse + Math.floor(at / 512))[at % 512] - mean),
      );
      const average = errors.reduce((sum, error) => sum + error) / errors.length;
      expect.soft(average, `frame ${frame}, fixture ${fixture.id}`).toBeLessThan(1);
    }
  }
});
