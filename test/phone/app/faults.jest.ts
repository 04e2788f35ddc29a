import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createPlatform } from '../../../entry/platform';
import { diagnosticText } from '../../../src/screens/Settings/diagnostics';
import { installPlatform } from '../../../src/services/platform';
import { connectStores } from '../../../src/stores/connect';
import { useShow } from '../../../src/stores/show';
import { dismissToast, useToast } from '../../../src/stores/toast';
import { device, goTo } from './device';
import { answer, namesIn, pass, startShow } from './startShow';

const toasted = () => useToast.getState().toast?.message;

async function connect(platform = createPlatform()) {
  installPlatform(platform);
  connectStores();
  await pass(2500);
  return platform;
}

afterEach(() => {
  dismissToast();
  useShow.setState(useShow.getInitialState());
});

describe('the engine', () => {
  it.each([
    [{ bytecodeError: 'Wrong bytecode version' }, 'Error: Wrong bytecode version'],
    [{ missingObject: 'PixelLoop' }, 'PixelLoop is not registered.'],
  ])('says why it cannot start, holds up no request, and starts once it can: %j', async (fault, cause) => {
    Object.assign(device, fault);
    const { show } = await connect();
    await answer(show.requests.openProject(await answer(show.requests.createProject())));
    await pass(20_000);
    expect(toasted()).toBe(`Dapple’s engine can’t start (${cause}), so nothing is sent. Restart Dapple.`);
    expect(diagnosticText()).toContain(cause);
    expect(useShow.getState().status).toBeNull();

    Object.assign(device, { bytecodeError: null, missingObject: null });
    await pass(2000);
    expect(useShow.getState().status).not.toBeNull();
    expect(device.runtimes).toHaveLength(1);
  });

  it("first meets a Nitro object on the app's thread", async () => {
    await connect();
    expect(device.runtimes[0].firstCall).toEqual({ thread: 'caller', args: [device.made.Clock[0]] });
  });
});

it('releases the Wi-Fi and the service that were held before a reload', () => {
  Object.assign(device, { wifiHeld: true, serviceRuns: true });
  createPlatform();
  expect(device).toMatchObject({ wifiHeld: false, serviceRuns: false, camerasSuspended: false });
});

it("logs the system's own causes, and puts them in the diagnostic text", async () => {
  const { platform, playClip } = await startShow();
  await connect(platform);
  await playClip();
  await expect(playClip({ damaged: true })).rejects.toThrow(/pre-optimiz/i);
  expect(device.log).toEqual([expect.stringMatching(/ <- Cannot Decode$/)]);

  device.made.Udp[0].fault = 'send: No route to host';
  device.made.Frames[0].fault = 'The codec was reclaimed';
  jest.spyOn(device.made.Frames[0], 'stateOf').mockReturnValue('failed');
  jest.spyOn(device.made.Frames[0], 'countOf').mockReturnValue(0);
  await pass(6000);
  expect(device.log.slice(1)).toEqual(['Dapple: Drive.mov: The codec was reclaimed']);
  expect(diagnosticText().split('\n')).toEqual(
    expect.arrayContaining([
      'Last socket error: send: No route to host',
      'Interfaces: en0 (wifi) 10.0.0.254',
      'Output: 1 universe on en0, ok',
      expect.stringMatching(/Z .* <- Cannot Decode$/),
    ]),
  );
});

describe('on Android', () => {
  async function startAndroid() {
    Platform.OS = 'android';
    return startShow();
  }
  afterEach(() => void (Platform.OS = 'ios'));

  it('keeps running, camera included, behind a picker only while Output is on', async () => {
    const { command } = await startAndroid();
    goTo('background');
    expect(device).toMatchObject({ serviceRuns: true, serviceStarts: 1, camerasSuspended: false });
    goTo('active');
    expect(device.serviceStarts).toBe(2);

    command({ type: 'output', on: false });
    await pass(500);
    goTo('background');
    expect(device).toMatchObject({ serviceRuns: false, camerasSuspended: true });
    goTo('active');
    expect(device).toMatchObject({ serviceRuns: false, camerasSuspended: false });
  });

  it('reports an interruption only if the system cut the network off', async () => {
    await startAndroid();
    goTo('background');
    await pass(8000);
    goTo('active');
    expect(toasted()).toBeUndefined();

    goTo('background');
    device.sendResult = 'blocked';
    await pass(3000);
    device.sendResult = 'ok';
    await pass(3000);
    goTo('active');
    expect(toasted()).toMatch(/^Output was interrupted/);
  });

  it('keeps a recreated window awake', async () => {
    await startAndroid();
    goTo('background');
    device.awake = false;
    goTo('active');
    await pass(100);
    expect(device.awake).toBe(true);
  });
});

describe("a photo library's other stills", () => {
  it.each([
    ['IMG_1.HEIC', 'IMG_1.jpg', 'jpeg'],
    ['Logo.v2.webp', 'Logo.v2.png', 'png'],
    ['Fire.gif', 'Fire (first frame).png', 'png'],
  ])('%s is kept as %s, and leaves no other file', async (name, kept, format) => {
    const { importClip } = await startShow();
    expect(await importClip({}, name)).toBe(`clips/${kept}`);
    expect(JSON.parse(new File(Paths.document, 'clips', kept).textSync())).toMatchObject({ format });
    expect(namesIn('', Paths.cache)).toEqual(['unfinished']);
  });

  it('are refused by name where the system cannot read them', async () => {
    const { importClip } = await startShow();
    await expect(importClip({ damaged: true }, 'Sky.HEIC')).rejects.toThrow(/^Sky.HEIC .* as PNG or JPEG/);
    expect([namesIn('clips'), namesIn('', Paths.cache)]).toEqual([[], []]);
  });
});
