import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { compile, STRICT } from './compile';
import { root, run, scratchFolder } from './run';

const scratch = scratchFolder();
const sockets = path.join(scratch, 'sockets');

beforeAll(() => compile(sockets, 'dmx-transport', ['Adapters', 'UdpSocket']));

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
    'video/cpp/HybridPixelLoop.hpp',
    'video/cpp/HybridScreens.hpp',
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
