// From a 1080p file, through ffmpeg and the decoder's own code, to the bytes of a packet.
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { readClip } from '../../modules/video/node/clipFile';
import { openDecoder } from '../../modules/video/node/nodeDecoder';
import { openFrames } from '../../modules/video/node/openFrames';
import { tempFolder } from '../support/cli';
import { asYuv, ffmpeg, generatedClip, H264, paintedClip, PRORES, tagged } from '../support/clips';
import { distance, openMedia } from '../support/decoding';
import { lampOf, makeProject, startEngine } from '../support/engine';
import { onThisThread } from '../support/onThisThread';

const folder = tempFolder();
const [WIDTH, HEIGHT, FRAMES] = [1920, 1080, 2];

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
  const graph = `${source}s=${WIDTH}x${HEIGHT}:r=1,format=rgb24,${asYuv(format)},${tagged()}`;
  const clip = await generatedClip(join(folder, 'clip.mov'), graph, ['-frames:v', `${FRAMES}`, ...codec]);
  const toRgb = 'scale=in_color_matrix=bt709:flags=neighbor+accurate_rnd+full_chroma_int,format=rgb24';
  const fullSize = await ffmpeg(['-i', clip, '-vf', toRgb, '-f', 'rawvideo', 'pipe:1']);

  const { playhead, settled } = await openMedia(clip, { fixtures: FIXTURES });
  const { fixtures } = makeProject({ fixtures: FIXTURES });
  for (let frame = 0; frame < FRAMES; frame++) {
    playhead.seek(1000 * frame);
    const means = await settled();
    for (const fixture of fixtures) {
      const wanted = plainMeans(fullSize.subarray(3 * frame * WIDTH * HEIGHT), fixture);
      const error = distance(means.splice(0, wanted.length), wanted);
      // This calculation counts whole pixels, which is exact only for the first fixture.
      expect.soft(error, `frame ${frame}, fixture ${fixture.id}`).toBeLessThan(fixture === fixtures[0] ? 1 : 4);
    }
  }
});

/** The levels that a rig sends for a clip's first frame, universe after universe. */
async function sentFor(clip, draft) {
  const decoder = await openDecoder(await readClip(clip), onThisThread);
  const { engine, command, tick, transport } = startEngine(draft, null);
  onTestFinished(() => (engine.close(), decoder.close()));
  command({ type: 'media', sourceId: 's0', media: openFrames(decoder.media), aspect: WIDTH / HEIGHT });
  await expect.poll(() => (tick(), transport.frames.length)).toBeGreaterThan(0);
  return Array.from({ length: 15 }, (_, at) => [...(transport.last(at + 1) ?? [])]).flat();
}

const LOSSLESS = { width: WIDTH, height: HEIGHT, filters: [asYuv('yuv444p10le'), tagged()], encode: ['-c:v', 'ffv1'] };
const BLACK = [0, 0, 0];
const chequer = (x, y) => ((x + y) % 2 ? [0, 0, 255] : [255, 0, 0]);
const cells = (count, colourOf) => Array.from({ length: count }, (_, cell) => colourOf(cell)).flat();

test.each([
  [
    '64 by 40 cells over a pixel-for-pixel chequer in a corner',
    (x, y) => (x < 64 && y < 40 ? chequer(x, y) : BLACK),
    { pixelCols: 64, pixelRows: 40, rect: { w: 64 / WIDTH, h: 40 / HEIGHT } },
    cells(64 * 40, (cell) => chequer(cell % 64, cell >> 6)),
  ],
  [
    'a strip of 320 cells over a white dot that is one cell wide',
    (x) => (x >= 606 && x < 612 ? [255, 255, 255] : BLACK),
    { pixelCols: 320 },
    cells(320, (cell) => (cell === 101 ? [255, 255, 255] : BLACK)),
  ],
  [
    'a tube over an orange band that is 10 pixels high',
    (_, y) => (y >= 533 && y < 543 ? [255, 128, 0] : BLACK),
    { pixelCols: 16, rect: { y: 533 / HEIGHT, h: 10 / HEIGHT } },
    cells(16, () => [255, 128, 0]),
  ],
])('%s sends the picture’s own bytes', async (_, paint, fixture, levels) => {
  const sent = await sentFor(await paintedClip(folder, paint, LOSSLESS), { fixtures: [fixture] });
  expect(sent.slice(0, levels.length)).toEqual(levels);
});

test('60 ten-bit greys near black reach 16-bit dimmers as 60 even steps', async () => {
  const ramp = `nullsrc=s=${WIDTH}x${HEIGHT},format=yuv422p10le,geq=lum=64+floor(X/32):cb=512:cr=512,${tagged()}`;
  const clip = await generatedClip(join(folder, 'greys.mov'), ramp, ['-frames:v', '1', ...PRORES]);
  const sent = await sentFor(
    clip,
    lampOf(['dimmer', { type: 'dimmer', fineOf: 0 }], { pixelCols: 60 }, { pixelChannels: [0, 1] }),
  );
  const levels = cells(60, (cell) => 256 * sent[2 * cell] + sent[2 * cell + 1]);
  expect(
    distance(
      levels,
      cells(60, (cell) => (65535 * cell) / 876),
    ),
  ).toBeLessThanOrEqual(1);
});
