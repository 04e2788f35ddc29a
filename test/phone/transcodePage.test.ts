import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { type Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { bundleTranscodePage } from '../../plugins/transcodePage';
import { launchBrowser } from '../support/browser';
import { asYuv, ffmpeg, paintedClip, tagged } from '../support/clips';
import { run, scratchFolder } from './run';

const BARS = [
  [200, 40, 30],
  [30, 190, 60],
  [40, 60, 210],
  [128, 128, 128],
];
const scratch = scratchFolder();
let browser: Browser;
let html: string;

beforeAll(async () => {
  html = `<script>${bundleTranscodePage()}</script>`;
  browser = await launchBrowser();
});
afterAll(() => browser.close());

/** Runs in the page, in place of Kotlin's bridge. */
function installBridge(base64: string) {
  const source = atob(base64);
  let target = '';
  let progress = 0;
  window.outcome = new Promise((resolve) => {
    window.bridge = {
      size: () => source.length,
      read: (position, length) => btoa(source.slice(position, position + length)),
      write(position, bytes) {
        target = target.padEnd(position).slice(0, position) + atob(bytes) + target.slice(position + atob(bytes).length);
      },
      report: (part) => (progress = part),
      finish: () => resolve({ copy: btoa(target), progress }),
      fail: (reason) => resolve({ reason }),
    };
  });
}

async function transcode(clip: string) {
  const page = await browser.newPage();
  await page.route('https://localhost/**', (route) =>
    route.fulfill({ contentType: 'text/html; charset=utf-8', body: html }),
  );
  await page.addInitScript(installBridge, readFileSync(clip, 'base64'));
  await page.goto('https://localhost/', { timeout: 0 });
  const { copy, progress, reason } = await page.evaluate(() => window.outcome);
  await page.close();
  if (reason) throw new Error(reason);
  writeFileSync(`${clip}.mp4`, copy, 'base64');
  return { file: `${clip}.mp4`, progress };
}

it.each([
  ['Rec.709', 320, [asYuv('yuv422p10le'), tagged()]],
  ['Rec.601', 320, [asYuv('yuv422p10le', 'smpte170m'), tagged('smpte170m')]],
  ['untagged SD', 320, [asYuv('yuv422p10le', 'smpte170m')]],
  ['untagged HD', 1280, [asYuv('yuv422p10le')]],
  ['P3', 320, [asYuv('yuv422p10le'), tagged(), 'setparams=color_primaries=smpte432:color_trc=bt709']],
])(
  "Android's WebView page turns %s ProRes into all-keyframe Rec.709 H.264 with the same colours",
  async (_, width, filters) => {
    const clip = await paintedClip(scratch, (x) => BARS[Math.floor((x * 4) / width)], {
      width,
      height: 180,
      frames: 5,
      filters,
    });
    const { file, progress } = await transcode(clip);

    const facts = 'stream=codec_name,width,height,color_space,duration:packet=flags';
    const { streams, packets } = JSON.parse(
      await run('ffprobe', ['-v', 'error', '-of', 'json', '-show_entries', facts, file]),
    );
    expect(streams).toMatchObject([
      { codec_name: 'h264', width, height: 180, color_space: 'bt709', duration: '0.200000' },
    ]);
    expect(packets.map(({ flags }) => flags[0]).join('')).toBe('KKKKK');
    expect(progress).toBeCloseTo(1);

    const rgb = await ffmpeg([
      '-i',
      file,
      '-vf',
      'scale=flags=accurate_rnd+full_chroma_int,format=rgb24',
      '-f',
      'rawvideo',
      '-',
    ]);
    const middleOf = (bar: number) => (90 * width + ((bar + 0.5) * width) / 4) * 3;
    const errors = BARS.flatMap((colour, bar) => colour.map((value, at) => Math.abs(rgb[middleOf(bar) + at] - value)));
    expect(Math.max(...errors), errors.join()).toBeLessThanOrEqual(3);
  },
);

it('sets a turned ProRes 4444 clip upright, and lays it over black', async () => {
  const [flat, turned] = [path.join(scratch, 'flat.mov'), path.join(scratch, 'turned.mov')];
  const halfClearRight = "color=white:s=128x64:d=0.1,format=rgba,geq=r=255:g=255:b=255:a='if(gte(X,64),128,255)'";
  await ffmpeg(['-f', 'lavfi', '-i', halfClearRight, '-c:v', 'prores_ks', '-pix_fmt', 'yuva444p10le', flat]);
  // The track header's matrix, as a phone writes it for a quarter turn clockwise.
  const bytes = readFileSync(flat);
  [0, 1, 0, -1, 0].forEach((value, at) => bytes.writeInt32BE(value << 16, bytes.lastIndexOf('tkhd') + 44 + at * 4));
  writeFileSync(turned, bytes);

  const grey = await ffmpeg(['-i', (await transcode(turned)).file, '-pix_fmt', 'gray', '-f', 'rawvideo', '-']);
  expect([grey[32 * 64 + 32], grey[96 * 64 + 32]]).toEqual([expect.closeTo(255, -0.7), expect.closeTo(128, -0.7)]);
});

it('mirrors a clip that is marked so', async () => {
  const clip = await paintedClip(scratch, (x) => (x < 32 ? [255, 255, 255] : [0, 0, 0]));
  const bytes = readFileSync(clip);
  bytes.writeInt32BE(-1 << 16, bytes.lastIndexOf('tkhd') + 44);
  writeFileSync(clip, bytes);
  const grey = await ffmpeg(['-i', (await transcode(clip)).file, '-pix_fmt', 'gray', '-f', 'rawvideo', '-']);
  expect([grey[16], grey[48]]).toEqual([expect.closeTo(0, -0.7), expect.closeTo(255, -0.7)]);
});

it('fails on a sound-only file', async () => {
  const sound = path.join(scratch, 'sound.mov');
  await ffmpeg(['-f', 'lavfi', '-i', 'sine=d=0.2', sound]);
  await expect(transcode(sound)).rejects.toThrow('no picture');
});
