import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { UNPLAYABLE } from '../../../src/show/media/service';
import { device, lastLevels } from './device';
import { answer, namesIn, pass, startShow } from './startShow';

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
