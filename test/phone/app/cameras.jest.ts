import { describe, expect, it } from '@jest/globals';
import { Dimensions } from 'react-native';

import { device, lastLevels } from './device';
import { pass, startShow } from './startShow';

const DONGLE = { id: 'u', name: 'Cam Link', side: 'usb' };
const setScreen = (width: number, height: number) =>
  Dimensions.set({ window: { width, height }, screen: { width, height } });

describe('cameras', () => {
  it('point to Settings when refused, and keep the source', async () => {
    const { playClip, setSource } = await startShow();
    await playClip();
    device.cameraAllowed = false;
    await expect(setSource({ kind: 'camera' })).rejects.toThrow('Enable camera in Settings');
    expect(lastLevels()).toEqual([200, 100, 50]);
  });

  it('list the back camera first, and UVC only on a tablet', async () => {
    const { requests } = await startShow();
    const names = async () => (await requests.listCaptureDevices()).map(({ name }) => name);
    device.cameras.push(DONGLE);
    setScreen(844, 390);
    expect(await names()).toEqual(['Back camera', 'Front camera']);
    setScreen(820, 1180);
    expect(await names()).toEqual(['Back camera', 'Front camera', 'Cam Link']);
  });

  it('hold the last frame while unplugged and return by themselves, but take a pause for no fault', async () => {
    const { setSource, seen, command } = await startShow();
    setScreen(820, 1180);
    device.cameras = [DONGLE];
    await setSource({ kind: 'uvc' });
    device.cameras = [];
    await pass(4000);
    expect(seen.state.media.message).toMatch(/^No signal from Cam Link/);
    expect(lastLevels()).toEqual([7, 8, 0]);

    device.cameras = [{ ...DONGLE, id: 'replugged' }];
    await pass(4000);
    expect(seen.state.media.phase).toBe('ready');

    command({ type: 'play', on: false });
    await pass(4500);
    expect(seen.state.media.phase).toBe('ready');
  });
});

describe('when the screen turns', () => {
  it.each([
    ['camera', 'b', [0, 3, 2, 1]],
    ['camera', 'f', [0, 1, 2, 3]],
    ['uvc', 'u', [0, 0, 0, 0]],
  ])('%s %s stays upright for the lamps, the Stage and HDMI, with no black frame', async (kind, deviceId, turns) => {
    const { setSource, edit, seen } = await startShow();
    setScreen(820, 1180);
    device.cameras.push(DONGLE);
    const [hdmi] = device.made.Hdmi;
    hdmi.watch.mock.lastCall[0](true);
    await edit(({ output }) => ({ output: { ...output, hdmiMode: 'clean' } }));
    await setSource({ kind, deviceId });
    const capture = device.made.Capture.find(({ camera }) => camera);

    for (const quarterTurns of turns) {
      const before = lastLevels().join();
      device.frames = [];
      device.screenTurns = (device.screenTurns + 1) % 4;
      await pass(600);
      const sent = new Set(device.frames.map(({ levels }) => levels.subarray(0, 3).join()));
      expect(sent).toEqual(new Set([before, `7,8,${quarterTurns}`]));
      expect(seen.state.media).toMatchObject({ phase: 'ready', size: { width: quarterTurns % 2 ? 1080 : 1920 } });
      expect(device.made.Screens[0].feed).toBe(capture.sink);
    }
    expect(device.made.Frames.length).toBeLessThanOrEqual(2);
  });

  it('a paused camera keeps its frame and its shape until it plays again', async () => {
    const { setSource, seen, command } = await startShow();
    await setSource({ kind: 'camera' });
    command({ type: 'play', on: false });
    await pass(300);
    device.screenTurns = 1;
    await pass(1000);
    expect([lastLevels(), seen.state.media.size.width]).toEqual([[7, 8, 1], 1080]);
    command({ type: 'play', on: true });
    await pass(600);
    expect([lastLevels(), seen.state.media.size.width]).toEqual([[7, 8, 0], 1920]);
  });
});
