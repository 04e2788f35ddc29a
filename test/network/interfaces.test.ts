import { join } from 'node:path';
import { expect } from 'vitest';

import { startCapture } from '../support/capture';
import { APP, RIG, script } from '../support/lab';
import { playInLab } from '../support/labDapple';
import { distinct, labTest, showOn, upTo } from './setup';

const FORTY = upTo(40);
const captureBoth = ({ rig }) => Promise.all([startCapture(rig), startCapture(rig, { on: 'wlan0' })]);

labTest.for(['sacn', 'artnet'])(
  'all 40 universes of %s leave by the chosen interface alone',
  async (protocol, { lab }) => {
    await lab.app.run(`ip route add default via ${RIG}`);
    const [ethernet, wifi] = await captureBoth(lab);
    playInLab(lab, showOn(FORTY, { output: { protocol, iface: 'wifi' } }));
    await expect.poll(() => distinct(wifi.frames, 'wireUniverse')).toHaveLength(40);
    await ethernet.stop();
    expect(ethernet.frames).toEqual([]);
  },
);

labTest('41 multicast universes are heard, also after the interface returns with another address', async ({ lab }) => {
  await lab.app.run('ip route add default via 10.78.0.2');
  const [ethernet, wifi] = await Promise.all([
    startCapture(lab.rig, { filter: `udp and not src ${RIG}` }),
    startCapture(lab.rig, { on: 'wlan0' }),
  ]);
  const dapple = playInLab(
    lab,
    showOn(FORTY, {
      output: { iface: 'ethernet', fps: 10 },
      input: { enabled: true, universe: 41 },
      mergeRules: FORTY.map((universe) => ({ universe })),
    }),
  );
  await expect.poll(() => distinct(ethernet.frames, 'from')).toEqual([APP]);

  await lab.app.run('ip link set eth0 down');
  await lab.app.run('ip address flush dev eth0');
  await dapple.said('Ethernet is not connected');
  await lab.app.run('ip address add 10.77.0.50/24 broadcast + dev eth0');
  await lab.app.run('ip link set eth0 up');
  lab.rig.start(script(join(__dirname, 'wideConsole.ts')));

  const newest = (universe) => {
    const { from, levels } = ethernet.frames.findLast(({ wireUniverse }) => wireUniverse === universe);
    return [from, ...levels.subarray(0, 4)];
  };
  await expect.poll(() => FORTY.map(newest)).toEqual(FORTY.map((universe) => ['10.77.0.50', 40, 20, 10, universe]));
  await wifi.stop();
  expect(wifi.frames).toEqual([]);
});

labTest.for([
  ['sacn', 40],
  ['artnet', 40],
  ['sacn', 1],
])(
  'a dead target is named, and the live one loses no packet (%s, universes: %i)',
  async ([protocol, universes], { lab }) => {
    const { frames } = await startCapture(lab.rig);
    const dapple = playInLab(lab, showOn(upTo(universes), { output: { protocol, targets: ['10.77.0.66', RIG] } }));
    await dapple.said('reach 10.77.0.66.');
    await expect.poll(() => frames.length).toBeGreaterThan(50 * universes);
    const sequences = frames.slice(0, 50 * universes).map(({ sequence }) => sequence);
    expect(sequences.sort((a, b) => a - b)).toEqual(upTo(50).flatMap((sequence) => Array(universes).fill(sequence)));
  },
);

labTest('Art-Net broadcast does not take the default route when its interface loses its address', async ({ lab }) => {
  await lab.app.run('ip route add default via 10.78.0.2');
  const [ethernet, wifi] = await captureBoth(lab);
  const dapple = playInLab(lab, showOn([1], { output: { protocol: 'artnet', ifaceName: 'eth0' } }));
  await expect.poll(() => ethernet.frames).not.toEqual([]);
  await lab.app.run('ip address flush dev eth0');
  await dapple.said('The adapter eth0 is not connected');
  await lab.app.run('ip address add 2.0.0.1/8 broadcast + dev eth0');
  await expect.poll(() => ethernet.frames.at(-1)).toMatchObject({ from: '2.0.0.1', to: '2.255.255.255' });
  await wifi.stop();
  expect(wifi.frames).toEqual([]);
});

labTest.for([
  ['artnet', []],
  ['artnet', [RIG]],
  ['sacn', [RIG]],
])('%s to %j does not take the default route when its interface is set down', async ([protocol, targets], { lab }) => {
  await lab.app.run('ip route add default via 10.78.0.2');
  const [ethernet, wifi] = await captureBoth(lab);
  const dapple = playInLab(lab, showOn([1], { output: { protocol, targets, iface: 'ethernet' } }));
  await expect.poll(() => ethernet.frames).not.toEqual([]);
  await lab.app.run('ip link set eth0 down');
  await dapple.said('Ethernet is not connected');
  await wifi.stop();
  // The interface may go down in the middle of a frame.
  expect(wifi.frames.length).toBeLessThanOrEqual(1);
});

labTest(
  'Art-Net programs that start before and after Dapple share its port and hear its broadcast',
  async ({ lab }) => {
    const before = lab.app.start(script(join(__dirname, 'neighbour.ts')));
    await before.said('listening');
    const dapple = playInLab(lab, showOn([1], { output: { protocol: 'artnet' } }));
    await before.said('heard');
    await lab.app.start(script(join(__dirname, 'neighbour.ts'))).said('heard');
    await dapple.said('Art-Net leaves from another port');
    expect(dapple.stderr).not.toMatch(/Not sending/);
  },
);
