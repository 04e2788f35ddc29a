import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

import { readBytes } from '../../../modules/video/phone/clipFiles';
import { openClipDecoder } from '../../../modules/video/phone/clipDecoder';
import { readMovieTags } from '../../../modules/video/phone/movieTags';
import { TO_709 } from '../../../src/colour/primaries';
import { GradeTable } from '../../../src/sampling/gradeTable';
import { device, lastLevels, putClip } from './device';
import { answer, namesIn, pass, startShow } from './startShow';

const UNPLAYABLE = "This file can't be played; try pre-optimizing";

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

describe('pre-optimize', () => {
  afterEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));
  const leftovers = () => [...namesIn('optimized'), ...namesIn('unfinished', Paths.cache)];

  it('makes an upright copy of at most 1080p, with progress', async () => {
    const { importClip, optimizeClip, seen } = await startShow();
    const optimizing = optimizeClip(await importClip({ size: { width: 3840, height: 2160 }, quarterTurns: 1 }));
    await pass(500);
    expect(seen.state.optimizing).toBe(0.5);
    const copy = new File(Paths.document, await answer(optimizing));
    expect(JSON.parse(copy.textSync()).size).toEqual({ width: 1080, height: 1920 });
    expect([...namesIn('clips'), ...leftovers()]).toEqual(['Drive.mov', 'Drive.mp4']);
  });

  it('is how ProRes comes to play on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { importClip, setSource, optimizeClip } = await startShow();
    const videoUri = await importClip({ playable: false, proRes: true });
    await expect(setSource({ videoUri })).rejects.toThrow(UNPLAYABLE);
    await setSource({ videoUri, optimizedUri: await answer(optimizeClip(videoUri)) });
    expect(lastLevels()).toEqual([200, 100, 50]);
  });

  it("keeps a 64×40 clip's size where Android's encoder would change it", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    device.leastEncodedSize = { width: 160, height: 128 };
    const size = { width: 64, height: 40 };
    const { importClip, optimizeClip } = await startShow();
    const copy = new File(Paths.document, await answer(optimizeClip(await importClip({ size }))));
    expect([JSON.parse(copy.textSync()).size, device.made.WebTranscoder.length]).toEqual([size, 1]);
  });

  it('does not blame the clip when iOS stops it in the background', async () => {
    const { importClip, optimizeClip } = await startShow();
    const optimizing = optimizeClip(await importClip());
    await pass(500);
    device.transcodeError = 'Operation Interrupted';
    for (const state of ['background', 'active']) device.appStateListeners.forEach((listener) => listener(state));
    await expect(answer(optimizing)).rejects.toThrow('left the screen');
  });

  it('leaves no file when cancelled, failed, out of room or killed', async () => {
    const { importClip, optimizeClip, requests } = await startShow();
    const videoUri = await importClip();
    const optimizing = optimizeClip(videoUri);
    await pass(500);
    await answer(requests.cancelOptimize());
    expect([await optimizing, device.made.Transcoder.at(-1).cancelled]).toEqual([null, true]);

    device.transcodeError = 'Cannot Decode';
    await expect(answer(optimizeClip(videoUri))).rejects.toThrow('can’t be converted');
    device.transcodeError = 'Disk Full';
    await expect(answer(optimizeClip(videoUri))).rejects.toThrow('no room');
    expect(leftovers()).toEqual([]);

    void optimizeClip(videoUri);
    await pass(500);
    jest.clearAllTimers();
    expect(leftovers()).toHaveLength(1);
    await startShow();
    expect(leftovers()).toEqual([]);
  });
});

describe('HDMI', () => {
  function plugIn() {
    const [hdmi] = device.made.Hdmi;
    hdmi.watch.mock.lastCall[0](true);
    return hdmi;
  }
  const mode =
    (hdmiMode: string) =>
    ({ output }) => ({ output: { ...output, hdmiMode } });

  it('carries the watermarked feed without a licence, whatever the mode', async () => {
    const { playClip, edit } = await startShow({ licensed: false });
    await playClip();
    await edit(mode('mirror'));
    expect(plugIn().configure).toHaveBeenLastCalledWith({
      covers: true,
      aspect: 16 / 9,
      watermark: 'Dapple · No licence',
    });
    expect(device.made.Screens[0].feed).toBe(device.made.Frames[0].sink);
  });

  it('follows the mode, the source and the grade', async () => {
    const { playClip, setSource, edit, requests } = await startShow();
    const { configure } = plugIn();
    const [screens] = device.made.Screens;
    await playClip();
    expect([configure.mock.lastCall[0].covers, screens.feed]).toEqual([true, -1]);
    await edit(mode('mirror'));
    expect(configure.mock.lastCall[0].covers).toBe(false);
    await edit(mode('clean'));
    await playClip({ quarterTurns: 1 });
    expect(configure).toHaveBeenLastCalledWith({ covers: true, aspect: 9 / 16, watermark: '' });
    expect(screens.feed).toBe(device.made.Frames[1].sink);

    await edit(({ project }) => ({
      project: { ...project, grade: { ...project.grade, gain: [1, 0.2, 0], pan: -90, tilt: 45 } },
    }));
    const { grade } = (await requests.attach()).project.project;
    expect(new Float64Array(screens.setGrade.mock.lastCall[0])).toEqual(new GradeTable().update(grade));

    await setSource({ generatorType: 'colourBars' });
    const [rgba, { width, height }] = screens.showGenerator.mock.lastCall;
    expect([screens.feed, configure.mock.lastCall[0].aspect, rgba.byteLength]).toEqual([0, 16 / 9, width * height * 4]);
  });
});
