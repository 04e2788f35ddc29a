import { describe, expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readBytes } from '../../../modules/video/phone/clipFiles';
import { openClipDecoder } from '../../../modules/video/phone/clipDecoder';
import { readMovieTags } from '../../../modules/video/phone/movieTags';
import { TO_709 } from '../../../src/colour/primaries';
import { UNPLAYABLE } from '../../../src/show/media/service';
import { device, lastLevels, putClip } from './device';
import { answer, pass, startShow } from './startShow';

function realFile(name: string, ...options: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'dapple-'));
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    'testsrc2=s=64x36:d=0.04',
    ...options,
    join(folder, name),
  ]);
  const bytes = readFileSync(join(folder, name));
  rmSync(folder, { recursive: true });
  return bytes;
}

describe('clips', () => {
  it('reach the lamps and the preview upright, and replace each other with no black frame', async () => {
    const { playClip, platform, seen } = await startShow();
    await playClip({ quarterTurns: -1 });
    expect(seen.state.media).toMatchObject({ phase: 'ready', size: { width: 1080, height: 1920 } });
    expect(device.made.Screens[0].preview).toBe(-1);
    const previews = [];
    const stop = platform.onPreview(({ width, pixels }) => previews.push([width, ...pixels.subarray(0, 3)].join()));
    await pass(200);
    expect(previews[0]).toBe('640,200,100,50');

    device.frames = [];
    await playClip({ rgb: [1, 2, 3] });
    expect(new Set(device.frames.map(({ levels }) => levels[0]))).toEqual(new Set([200, 1]));
    expect(previews.at(-1)).toBe('768,1,2,3');
    expect(device.made.Frames.map(({ closed }) => !!closed)).toEqual([true, false]);

    stop();
    previews.length = 0;
    await pass(1000);
    expect([previews, device.made.Screens[0].preview]).toEqual([[], -1]);
  });

  it.each([{ playable: false }, { damaged: true }, { size: null }])(
    'that are %j are refused, and the old one plays on',
    async (facts) => {
      const { playClip } = await startShow();
      await playClip();
      await expect(playClip({ ...facts, rgb: [1, 2, 3] })).rejects.toThrow(UNPLAYABLE);
      await pass(100);
      expect(lastLevels()).toEqual([200, 100, 50]);
      expect(device.made.Frames.filter(({ closed }) => !closed)).toHaveLength(1);
    },
  );

  it.each(['C:\\Clips\\Sky.mov', 'clips/../Sky.mov', 'clips/Sky.mov'])('named %s are missing', async (videoUri) => {
    const { setSource } = await startShow();
    putClip(`${Paths.document.uri}Sky.mov`);
    await expect(setSource({ videoUri })).rejects.toThrow('Sky.mov is not on this device');
  });

  it.each(['+faststart', '-faststart'])('that are cut short are neither played nor converted (%s)', async (layout) => {
    const whole = new Uint8Array(realFile('a.mov', '-movflags', layout));
    const { importClip, setSource, optimizeClip } = await startShow();
    const videoUri = await importClip();
    const file = new File(Paths.document, videoUri);
    file.write(whole);
    expect(readBytes(file, readMovieTags).isCutShort).toBe(false);
    for (const length of [whole.length - 1, whole.length >> 1]) {
      file.write(whole.slice(0, length));
      await expect(setSource({ videoUri })).rejects.toThrow('Drive.mov is damaged or cut short');
      await expect(answer(optimizeClip(videoUri))).rejects.toThrow('Drive.mov is damaged or cut short');
    }
    expect(device.made.Frames).toBeUndefined();
  });

  it.each([
    [720, 576, 'bt601'],
    [1278, 540, 'bt601'],
    [1280, 540, 'bt709'],
    [480, 640, 'bt709'],
    [3840, 2160, 'bt709'],
  ])('of %i×%i that name no matrix are played and converted as %s', async (width, height, matrix) => {
    const { importClip, setSource, optimizeClip } = await startShow();
    const videoUri = await importClip({ storedSize: { width, height }, size: { width: 16, height: 9 } });
    await setSource({ videoUri });
    await answer(optimizeClip(videoUri));
    expect([
      device.made.ClipReader[0].untagged,
      device.made.Transcoder.find(({ untagged }) => untagged).untagged,
    ]).toEqual([matrix, matrix]);
  });

  it('keep their mirroring and P3 primaries, the primaries also in an optimized copy', async () => {
    const boxes = realFile('a.mp4', '-vf', 'setparams=colorspace=bt709:color_primaries=smpte432:color_trc=bt709');
    boxes.writeInt32BE(-1 << 16, boxes.lastIndexOf('tkhd') + 44);
    const { importClip, setSource, optimizeClip } = await startShow();
    const videoUri = await importClip({ boxes });
    await setSource({ videoUri });
    await answer(optimizeClip(videoUri));
    expect(device.made.Frames[0].mirrored).toBe(true);
    expect(device.made.Frames.map(({ toRec709 }) => toRec709)).toEqual([TO_709.P3.flat(), TO_709.P3.flat()]);
  });

  it('can be stills, of which a damaged or oversized one is refused undecoded', async () => {
    const { playClip, seen } = await startShow();
    const png = realFile('a.png');
    await playClip({ boxes: png });
    await pass(5000);
    expect(seen.state.media).toMatchObject({ phase: 'ready', size: { width: 64, height: 36 } });

    await expect(playClip({ boxes: png.subarray(0, 200) })).rejects.toThrow('is damaged or cut short');
    png.writeUInt32BE(2e6, 16);
    await expect(playClip({ boxes: png })).rejects.toThrow('more than 64 million pixels');
    await expect(playClip({ storedSize: { width: 9000, height: 9000 } })).rejects.toThrow('64 million');
    expect([lastLevels(), device.made.Frames.length]).toEqual([[3, 2, 1], 1]);
  });

  it("keep the system's own words for a failure", async () => {
    const { importClip } = await startShow();
    const opening = answer(openClipDecoder(await importClip({ damaged: true })));
    await expect(opening).rejects.toHaveProperty('cause.message', 'Cannot Decode');
  });

  it('loop with every frame once, and hand over to an optimized copy at the playing frame', async () => {
    const { importClip, setSource, optimizeClip } = await startShow();
    const videoUri = await importClip({ counts: true });
    await setSource({ videoUri });
    device.frames = [];
    await answer(optimizeClip(videoUri));
    await pass(7000);
    const numbers = device.frames.map(({ levels }) => levels[0]);
    expect(new Set(numbers.slice(1).map((number, at) => (number - numbers[at] + 100) % 100))).toEqual(new Set([0, 1]));
    expect([new Set(numbers).size, device.made.Frames[0].closed]).toEqual([100, true]);
  });

  it('play on after a fault in the engine, which leaves no decoder open', async () => {
    await (await startShow()).playClip();
    const [frames] = device.made.Frames;
    const before = frames.readers;
    device.made.PixelLoop[0].queues = [];
    await pass(2000);
    expect([device.made.PixelLoop.length, before.length > 0, lastLevels()]).toEqual([2, true, [200, 100, 50]]);
    expect(frames.readers.filter((reader) => before.includes(reader))).toHaveLength(0);
  });

  it('are closed when the JavaScript reloads', async () => {
    await (await startShow()).playClip();
    jest.clearAllTimers();
    await startShow();
    expect(device.made.Frames[0].closed).toBe(true);
  });

  it('restart when the decoder stalls without saying so', async () => {
    const { playClip } = await startShow();
    await playClip({ seconds: 600 });
    putClip(`${Paths.document.uri}clips/Drive.mov`, { rgb: [4, 5, 6], seconds: 600 });
    device.made.Frames[0].readers.forEach((reader) => (reader.isStalled = true));
    await pass(2000);
    expect(lastLevels()).toEqual([200, 100, 50]);
    await pass(3000);
    expect(lastLevels()).toEqual([4, 5, 6]);
  });

  it('say when they are slow or fail, hold the frame, and restart', async () => {
    const { playClip, seen } = await startShow();
    await playClip({ seconds: 600 });
    device.decodeRate = 5;
    await pass(3500);
    expect(seen.state.media.phase).toBe('slow');

    device.decodeRate = 100;
    const { uri } = putClip(`${Paths.document.uri}clips/Drive.mov`, { damaged: true });
    await pass(5000);
    expect(seen.state.media.phase).toBe('interrupted');
    expect(lastLevels()).toEqual([200, 100, 50]);

    putClip(uri, { rgb: [4, 5, 6], seconds: 600 });
    await pass(5000);
    expect(seen.state.media.phase).toBe('ready');
    expect(lastLevels()).toEqual([4, 5, 6]);
  });
});
