import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { compile, STRICT } from './compile';
import { root, run, scratchFolder } from './run';

const scratch = scratchFolder();
const [frames, sockets] = ['frames', 'sockets'].map((name) => path.join(scratch, name));

beforeAll(() =>
  Promise.all([
    compile(frames, 'video', ['Downscale', 'FrameSink', 'FrameStore']),
    compile(sockets, 'dmx-transport', ['Adapters', 'UdpSocket']),
  ]),
);

describe('the downscale', () => {
  const PLAIN = { padding: 0, bottomUp: false, blueFirst: false, quarterTurns: 0 };
  const noise = (length: number) => Uint8Array.from({ length }, (_, at) => Math.imul(at * at + 1, 2654435761) >>> 24);

  function scaleAll(jobs) {
    const input = jobs.flatMap(({ width, height, padding, bottomUp, blueFirst, quarterTurns, to, pixels }) => [
      new Uint8Array(Int32Array.of(width, height, padding, +bottomUp, +blueFirst, quarterTurns, ...to).buffer),
      pixels,
    ]);
    const output = execFileSync(frames, ['scale'], { input: Buffer.concat(input), maxBuffer: 2 ** 28 });
    let end = 0;
    return jobs.map(({ to }) => [...output.subarray(end, (end += to[0] * to[1] * 4))]);
  }

  /** Turns the rows of pixels upright, then weighs each pixel by the area that it shares with the target's. */
  function plainMeans({ width, height, blueFirst, quarterTurns, to, pixels }) {
    const at = (x, y) => (blueFirst ? [2, 1, 0] : [0, 1, 2]).map((colour) => pixels[(y * width + x) * 4 + colour]);
    let rows = Array.from({ length: height }, (_, y) => Array.from({ length: width }, (_, x) => at(x, y)));
    for (let turn = 0; turn < (quarterTurns + 4) % 4; turn++) {
      rows = rows[0].map((_, x) => rows.map((row) => row[x]).reverse());
    }
    const [wide, high] = [rows[0].length / to[0], rows.length / to[1]];
    const shared = (pixel, start, length) => Math.max(0, Math.min(pixel + 1, start + length) - Math.max(pixel, start));
    return Array.from({ length: to[0] * to[1] }, (_, cell) => {
      const mean = [0, 0, 0, 255];
      rows.forEach((row, y) =>
        row.forEach((pixel, x) => {
          const area = shared(x, (cell % to[0]) * wide, wide) * shared(y, Math.floor(cell / to[0]) * high, high);
          if (area > 0) pixel.forEach((value, colour) => (mean[colour] += (value * area) / (wide * high)));
        }),
      );
      return mean;
    }).flat();
  }

  it('matches a plain calculation at odd sizes, strides, channel orders and rotations', () => {
    const upTo = (max: number) => fc.integer({ min: 1, max });
    const shapes = fc.record({
      width: upTo(41),
      height: upTo(29),
      padding: fc.nat(13),
      bottomUp: fc.boolean(),
      blueFirst: fc.boolean(),
      quarterTurns: fc.integer({ min: -2, max: 3 }),
      to: fc.tuple(upTo(13), upTo(11)),
    });
    const jobs = fc.sample(shapes, 300).map((job) => ({ ...job, pixels: noise(job.width * job.height * 4) }));
    scaleAll(jobs).forEach((scaled, index) => {
      const errors = plainMeans(jobs[index]).map((mean, at) => Math.abs(mean - scaled[at]));
      expect(Math.max(...errors), JSON.stringify({ ...jobs[index], pixels: null })).toBeLessThan(0.501);
    });
  });

  it('turns clockwise', () => {
    const pixels = Uint8Array.of(255, 0, 0, 0, 0, 255, 0, 0);
    const [topToBottom] = scaleAll([{ ...PLAIN, width: 2, height: 1, quarterTurns: 1, to: [1, 2], pixels }]);
    expect(topToBottom).toEqual([255, 0, 0, 255, 0, 255, 0, 255]);
  });

  it('keeps a 64×40 clip exact, and 4K white at 255', () => {
    const small = { ...PLAIN, width: 64, height: 40, to: [64, 40], pixels: noise(64 * 40 * 4) };
    const large = { ...PLAIN, width: 4096, height: 2160, to: [264, 139], pixels: Buffer.alloc(4096 * 2160 * 4, 255) };
    const [same, white] = scaleAll([small, large]);
    expect(same).toEqual([...small.pixels].map((value, at) => (at % 4 === 3 ? 255 : value)));
    expect(new Set(white)).toEqual(new Set([255]));
  });
});

describe('the frame store', () => {
  it.each([
    ['hands whole frames, in order, to two reading threads', 'handOver'],
    ['refuses bad frames and buffers, and drops frames once closed', 'refuse'],
    ['lets the GPU halve only what neither reader needs', 'halve'],
    ['lays alpha over black, only once', 'flatten'],
    ["gives back the edge pixels that Android's texture transform trims", 'restoreEdges'],
  ])('%s', (_, name) => expect(run(frames, [name])).resolves.toBe(''));
});

describe('sockets and the clock', () => {
  it('exchange real packets over loopback', async () => {
    const peer = createSocket('udp4').bind(0, '127.0.0.1');
    onTestFinished(() => void peer.close());
    const heard: Buffer[] = [];
    peer.on('message', (packet, from) => heard.push(packet) && peer.send(packet, from.port, from.address));
    await once(peer, 'listening');
    await run(sockets, ['echo', String(peer.address().port)]);
    expect(heard).toEqual(Array.from({ length: 40 }, (_, index) => Buffer.alloc(638, index + 1)));
  });

  it.each([
    ['name each kind of failure', 'fail'],
    ['never wake early', 'sleep'],
  ])('%s', (_, name) => expect(run(sockets, [name])).resolves.toBe(''));

  it.runIf(process.platform === 'linux')(
    'multicast and broadcast on Wi-Fi and Ethernet, never on cellular',
    async () => {
      const phone = { wlan0: '192.168.7.20/24', eth0: '2.0.0.5/8', rmnet0: '100.64.0.2/30' };
      const setUp = Object.entries(phone).flatMap(([name, address]) => [
        `ip link add ${name} type veth peer name far-${name}`,
        `ip address add ${address} dev ${name}`,
        `ip link set far-${name} up`,
        `ip link set ${name} up`,
        `until ip link show ${name} | grep -q 'state UP'; do sleep 0.1; done`,
      ]);
      const script = [...setUp, 'exec "$0" everyone'].join(' && ');
      const found = await run('unshare', ['--map-root-user', '--net', 'sh', '-c', script, sockets]);
      expect(found).toBe('wlan0 wifi 192.168.7.20 192.168.7.255\neth0 ethernet 2.0.0.5 2.255.255.255\n');
    },
  );
});

it("compiles the Nitro objects against nitrogen's specs", async () => {
  const nitro = path.join(root, 'node_modules/nitro-core/native/cpp');
  mkdirSync(path.join(scratch, 'NitroModules'));
  for (const file of readdirSync(nitro, { recursive: true, encoding: 'utf8' })) {
    if (file.endsWith('.hpp'))
      copyFileSync(path.join(nitro, file), path.join(scratch, 'NitroModules', path.basename(file)));
  }
  const libraries = [
    scratch,
    'node_modules/react-native/ReactCommon/jsi',
    'modules/dmx-transport/nitrogen/generated/shared/c++',
    'modules/video/nitrogen/generated/shared/c++',
  ].flatMap((folder) => ['-isystem', folder]);
  const headers = [
    'dmx-transport/cpp/HybridClock.hpp',
    'dmx-transport/cpp/HybridScriptLoader.hpp',
    'video/cpp/HybridFrames.hpp',
  ].flatMap((file) => ['-include', `modules/${file}`]);
  const compiling = run('g++', [
    ...STRICT,
    '-fsyntax-only',
    ...libraries,
    ...headers,
    'modules/dmx-transport/cpp/HybridUdp.cpp',
  ]);
  await expect(compiling).resolves.toBe('');
});
