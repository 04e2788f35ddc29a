import { expect, it, jest } from '@jest/globals';

import { useToast } from '../../../src/stores/toast';
import { device, goTo, WIFI } from './device';
import { answer, pass, startShow } from './startShow';

it('keeps the screen and Wi-Fi awake only while output is on', async () => {
  const { command } = await startShow();
  expect(device).toMatchObject({ awake: true, wifiHeld: true });
  command({ type: 'output', on: false });
  await pass(500);
  expect(device).toMatchObject({ awake: false, wifiHeld: false });
});

it('says that output was interrupted after a spell in the background, and opens its sockets again', async () => {
  const { command } = await startShow();
  const { socketsOpened } = device;
  goTo('inactive', 'active');
  expect(useToast.getState().toast).toBeNull();

  goTo('inactive', 'background', 'active');
  expect(useToast.getState().toast.message).toMatch(/^Output was interrupted/);
  await pass(100);
  expect(device.socketsOpened).toBeGreaterThan(socketsOpened);

  command({ type: 'output', on: false });
  await pass(10_000);
  goTo('background', 'active');
  expect(useToast.getState().toast).toBeNull();
});

it('opens its sockets again when the network changes', async () => {
  await startShow();
  const { socketsOpened } = device;
  device.made.Connectivity[0].watch.mock.lastCall[0]();
  await pass(100);
  expect(device.socketsOpened).toBeGreaterThan(socketsOpened);
});

it('names a vanished interface, and sends again when it returns', async () => {
  const { seen } = await startShow();
  device.nics = [];
  await pass(2500);
  expect(seen.status.network.sendFault).toMatch(/no network/);
  Object.assign(device, { nics: [WIFI], frames: [] });
  await pass(2500);
  expect(seen.status.network.sendFault).toBeNull();
  expect(device.frames).not.toEqual([]);
});

it('gives guidance while local network access is refused, and recovers once it is allowed', async () => {
  const { seen } = await startShow();
  expect(device.probes).toEqual([]);
  Object.assign(device, { sendResult: 'unreachable', refusesNetwork: true });
  await pass(4000);
  expect(seen.status.network.sendFault).toMatch(/Allow Local Network for Dapple in Settings/);
  expect(device.probes[0]).toBe('10.0.0.253');

  Object.assign(device, { sendResult: 'ok', refusesNetwork: false, frames: [] });
  await pass(4000);
  expect(seen.status.network.sendFault).toBeNull();
  expect(device.frames).not.toEqual([]);
});

it('without the multicast entitlement, asks for a target, finds a node by unicast and sends to it', async () => {
  const usbCable = {
    name: 'en2',
    kind: 'ethernet',
    address: '169.254.3.4',
    netmask: '255.255.0.0',
    broadcast: '169.254.255.255',
  };
  const nodes = [{ address: '10.0.0.200', longName: 'Wall', takes: [0] }];
  Object.assign(device, { mayMulticast: false, nics: [usbCable, WIFI], nodes });
  const { edit, requests, seen } = await startShow();
  expect(seen.status.network).toMatchObject({ needsTarget: true, nic: WIFI });
  expect(device.frames).toEqual([]);

  const [{ address, name, universes }] = (await answer(requests.findNodes())).nodes;
  await edit(({ output }) => ({ output: { ...output, targets: [{ address, name, universes, protocol: 'artnet' }] } }));
  expect(device.frames.at(-1)).toMatchObject({ protocol: 'artnet', wireUniverse: 0 });
  expect(seen.status.network).toMatchObject({
    sendFault: null,
    targets: [{ title: 'Wall (10.0.0.200)', state: 'answering' }],
  });

  device.nodes = [];
  await pass(10_000);
  expect(seen.status.network.targets[0].state).toBe('silent');
});

it('never probes the network with Output off', async () => {
  const { command } = await startShow();
  Object.assign(device, { sendResult: 'unreachable', refusesNetwork: true });
  await pass(4000);
  command({ type: 'output', on: false });
  await pass(200);
  device.probes = [];
  await pass(5000);
  expect(device.probes).toEqual([]);
});

it('replaces an engine that failed, and the stream goes on with no goodbye or black frame', async () => {
  const { playClip } = await startShow();
  await playClip();
  device.frames = [];
  jest.spyOn(device.made.Frames[0], 'countOf').mockImplementationOnce(() => {
    throw new Error('Broken.');
  });
  await pass(3000);
  expect(device.made.ScriptLoader).toHaveLength(2);
  expect(device.frames.length).toBeGreaterThan(44);
  expect(device.frames.filter(({ terminated, levels }) => terminated || levels[0] !== 200)).toEqual([]);
});
