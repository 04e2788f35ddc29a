import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

import { isCutShort } from '../../../modules/video/phone/cutShort';
import { device, lastLevels, putClip } from './device';
import { answer, namesIn, pass, startShow } from './startShow';

const UNPLAYABLE = "This file can't be played; try pre-optimizing";

describe('clips', () => {
  it('reach the lamps and the preview upright, and replace each other with no black frame', async () => {
    const { playClip, platform, seen } = await startShow();
    await playClip({ quarterTurns: -1 });
    expect(seen.state.media).toMatchObject({ phase: 'ready', size: { width: 1080, height: 1920 } });
    const previews = [];
    const stop = platform.onPreview(({ width, pixels }) => previews.push([width, ...pixels.subarray(0, 3)].join()));
    expect(previews).toEqual(['640,200,100,50']);

    device.frames = [];
    await playClip({ rgb: [1, 2, 3] });
    expect(new Set(device.frames.map(({ levels }) => levels[0]))).toEqual(new Set([200, 1]));
    expect(previews.at(-1)).toBe('768,1,2,3');
    expect(device.made.Player.map(({ closed }) => !!closed)).toEqual([true, false]);

    stop();
    previews.length = 0;
    await pass(1000);
    expect(previews).toEqual([]);
  });

  it.each([{ playable: false }, { damaged: true }, { size: null }])(
    'that are %j are refused, and the old one plays on',
    async (facts) => {
      const { playClip } = await startShow();
      await playClip();
      await expect(playClip({ ...facts, rgb: [1, 2, 3] })).rejects.toThrow(UNPLAYABLE);
      await pass(100);
      expect(lastLevels()).toEqual([200, 100, 50]);
      expect(device.made.Player[1].closed).toBe(true);
    },
  );

  it.each(['C:\\Clips\\Sky.mov', 'clips/../Sky.mov', 'clips/Sky.mov'])('named %s are missing', async (videoUri) => {
    const { setSource } = await startShow();
    putClip(`${Paths.document.uri}Sky.mov`);
    await expect(setSource({ videoUri })).rejects.toThrow('Sky.mov is not on this device');
  });

  it.each(['+faststart', '-faststart'])('that are cut short are neither played nor converted (%s)', async (layout) => {
    const folder = mkdtempSync(join(tmpdir(), 'dapple-'));
    execFileSync('ffmpeg', [
      '-v',
      'error',
      '-f',
      'lavfi',
      '-i',
      'testsrc2=s=64x36:d=1',
      '-movflags',
      layout,
      join(folder, 'a.mov'),
    ]);
    const whole = new Uint8Array(readFileSync(join(folder, 'a.mov')));
    rmSync(folder, { recursive: true });

    const { importClip, setSource, optimizeClip } = await startShow();
    const videoUri = await importClip();
    const file = new File(Paths.document, videoUri);
    file.write(whole);
    expect(isCutShort(file)).toBe(false);
    for (const length of [whole.length - 1, whole.length >> 1]) {
      file.write(whole.slice(0, length));
      await expect(setSource({ videoUri })).rejects.toThrow(UNPLAYABLE);
      await expect(answer(optimizeClip(videoUri))).rejects.toThrow('Drive.mov is cut short');
    }
    expect(device.made.Player).toBeUndefined();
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
    expect([device.made.Player[0].untagged, device.made.Transcoder.find(({ untagged }) => untagged).untagged]).toEqual([
      matrix,
      matrix,
    ]);
  });

  it('restart when the player stalls without saying so, but not during a long frame', async () => {
    const { playClip } = await startShow();
    await playClip({ seconds: 4 });
    putClip(`${Paths.document.uri}clips/Drive.mov`, { rgb: [4, 5, 6] });
    clearInterval(device.made.Player[0].timer);
    await pass(4000);
    expect(lastLevels()).toEqual([200, 100, 50]);
    await pass(3000);
    expect(lastLevels()).toEqual([4, 5, 6]);
  });

  it('say when they are slow or fail, hold the frame, and restart', async () => {
    const { playClip, seen } = await startShow();
    await playClip();
    device.decodeRate = 5;
    await pass(3500);
    expect(seen.state.media.phase).toBe('slow');

    device.decodeRate = 25;
    const { uri } = putClip(`${Paths.document.uri}clips/Drive.mov`, { damaged: true });
    device.made.Player[0].state = 'failed';
    await pass(5000);
    expect(seen.state.media.phase).toBe('interrupted');
    expect(lastLevels()).toEqual([200, 100, 50]);

    putClip(uri, { rgb: [4, 5, 6] });
    await pass(5000);
    expect(seen.state.media.phase).toBe('ready');
    expect(lastLevels()).toEqual([4, 5, 6]);
  });
});

describe('pre-optimise', () => {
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

  it('leaves no file when cancelled, failed, out of room or killed', async () => {
    const { importClip, optimizeClip, requests } = await startShow();
    const videoUri = await importClip();
    const optimizing = optimizeClip(videoUri);
    await pass(500);
    await answer(requests.cancelOptimize());
    expect([await optimizing, device.made.Transcoder[0].cancelled]).toEqual([null, true]);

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
    expect(plugIn().configure).toHaveBeenLastCalledWith({ covers: true, sink: 1, watermark: 'Dapple · No licence' });
  });

  it('follows the mode, the source and the grade', async () => {
    const { playClip, setSource, edit } = await startShow();
    const { configure, grade, slide, show } = plugIn();
    await playClip();
    expect(configure).toHaveBeenLastCalledWith({ covers: true, sink: -1, watermark: '' });
    await edit(mode('mirror'));
    expect(configure.mock.lastCall[0].covers).toBe(false);
    await edit(mode('clean'));
    await playClip();
    expect(configure).toHaveBeenLastCalledWith({ covers: true, sink: 2, watermark: '' });

    await edit(({ project }) => ({
      project: { ...project, grade: { ...project.grade, gain: [1, 0.2, 0], pan: -90, tilt: 45 } },
    }));
    const [table, side] = grade.mock.lastCall;
    expect([...new Uint8Array(table).subarray(-4)]).toEqual([255, 51, 0, 255]);
    expect([side, ...slide.mock.lastCall]).toEqual([33, 0.75, 0.25]);

    await setSource({ generatorType: 'colourBars' });
    const [rgba, { width, height }] = show.mock.lastCall;
    expect([configure.mock.lastCall[0].sink, rgba.byteLength]).toEqual([0, width * height * 4]);
  });
});
