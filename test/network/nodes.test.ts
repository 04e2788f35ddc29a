import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect } from 'vitest';

import { startCapture } from '../support/capture';
import { APP, RIG, script } from '../support/lab';
import { playInLab } from '../support/labDapple';
import { startOla } from '../support/ola';
import { dissect } from './dissect';
import { COLOUR, labTest, showOn } from './setup';

const WALL = '10.77.0.3';

async function dappleNodes({ app }, ...options) {
  const dapple = app.start([process.execPath, join(__dirname, '../../dist/cli.cjs'), 'nodes', ...options]);
  return { stdout: await text(dapple.child.stdout), status: await dapple.ended, stderr: dapple.stderr };
}

/** A program that shares a port, and prints what `read` makes of each packet. */
async function listen(side, address, port, read) {
  const code = `require('dgram').createSocket({ type: 'udp4', reuseAddr: true })
    .on('message', (bytes) => console.error(${read})).bind(${port}, '${address}', () => console.error('ready'))`;
  const program = side.start([process.execPath, '-e', code]);
  await program.said('ready');
  return () => [...new Set(program.stderr.match(/\d+/g))].sort();
}

labTest('OLA is found by name and gets only its universes, beside an sACN receiver with others', async ({ lab }) => {
  await lab.rig.run(`ip address add ${WALL}/24 dev eth0`);
  const [ola, capture] = await Promise.all([
    startOla(lab.rig),
    startCapture(lab.rig, { filter: `udp and src ${APP}` }),
  ]);
  await ola.patch('artnet', 'in', [0, 1]);
  const levelsOf = ola.read([0, 1]);
  const heardByWall = await listen(lab.rig, WALL, 5568, "bytes.length === 638 ? bytes.readUInt16BE(113) : ''");

  const nodes = JSON.parse((await dappleNodes(lab, '--json')).stdout);
  expect(nodes).toEqual([{ address: RIG, name: 'OLA - ArtNet node', universes: [1, 2] }]);

  const targets = [
    { ...nodes[0], protocol: 'artnet' },
    { address: WALL, universes: [3, 9] },
  ];
  const dapple = playInLab(lab, showOn([1, 2, 3, 4, 9], { output: { targets, sync: true } }));
  await dapple.said('No target takes universe 4.');
  await expect.poll(() => [0, 1].map((universe) => levelsOf(universe)?.slice(0, 3))).toEqual([COLOUR, COLOUR]);
  await expect.poll(heardByWall).toEqual(['3', '9']);
  await dapple.stop();
  expect(dapple.stderr).toContain('5 universes of Art-Net and sACN');

  await expect.poll(() => capture.frames.filter(({ terminated }) => terminated)).toHaveLength(6);
  expect(new Set(capture.frames.map(({ to, protocol, wireUniverse }) => `${to} ${protocol} ${wireUniverse}`))).toEqual(
    new Set([`${RIG} artnet 0`, `${RIG} artnet 1`, `${WALL} sacn 3`, `${WALL} sacn 9`]),
  );
  const pcap = await capture.stop();
  expect(pcap.includes('Art-Net\0\x00\x52')).toBe(true);
  expect(dissect(pcap)).toEqual(['0', '1', '3', '9']);
});

labTest('dapple nodes advises on another subnet, an empty list and an unknown adapter', async ({ lab }) => {
  await lab.rig.run('ip address flush dev eth0');
  await lab.rig.run('ip address add 2.0.0.10/8 dev eth0');
  await lab.rig.run('ip route add default dev eth0');
  await lab.app.run('ip route add default dev eth0');
  const fields = { address: '2.0.0.10', longName: 'Truss \x1b[2J', takes: [0, 1, 2, 8] };
  const node = lab.rig.start(script(join(__dirname, 'artnetNode.ts'), JSON.stringify(fields)));
  await node.said('ready');

  expect(await dappleNodes(lab)).toEqual({
    status: 0,
    stdout: '2.0.0.10  Truss  [2J  universes 1-3, 9\n',
    stderr: expect.stringMatching(/^2\.0\.0\.10 is on another subnet.*2\.x\.x\.x/),
  });
  await node.stop();
  const defaultRoute = await startCapture(lab.rig);
  expect(await dappleNodes(lab, '--adapter', 'wlan0', '--json')).toEqual({
    status: 0,
    stdout: '[]\n',
    stderr: expect.stringMatching(/^No Art-Net node answered on wlan0/),
  });
  expect((await defaultRoute.stop()).includes('Art-Net')).toBe(false);
  expect(await dappleNodes(lab, '--adapter', 'eth7')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The adapter "eth7" is not connected\. Choose from: .*eth0/),
  });
});

labTest.for([[[]], [[RIG]]])(
  'a console on port 6454 keeps its unicast beside Art-Net to %j',
  async ([targets], { lab }) => {
    const heard = await listen(lab.app, '0.0.0.0', 6454, "bytes.length === 1 ? String(bytes) : ''");
    const capture = await startCapture(lab.rig);
    await playInLab(lab, showOn([1], { output: { protocol: 'artnet', targets } })).said('leaves from another port');
    await expect.poll(() => capture.frames.length).toBeGreaterThan(0);
    lab.rig.start(['bash', '-c', `for reply in {0..9}; do printf $reply >/dev/udp/${APP}/6454; done`]);
    await expect.poll(heard).toHaveLength(10);
  },
);
