// The Node sockets on the protocols' own ports, beside other programs on loopback.
import { randomBytes, randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { join } from 'node:path';
import { setImmediate as turn } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { describe, expect, test } from 'vitest';

import { createNodeTransport } from '../../modules/dmx-transport/node';
import { watchNetwork } from '../../modules/dmx-transport/node/watchNetwork';
import { outputSchema } from '../../src/model/schema/project';
import { homeWith, putFile, spawnDapple, tempFolder } from '../support/cli';
import { startConsole } from '../support/console';
import { PORTS } from '../support/packets';
import { startReceiver } from '../support/receiver';
import { closing, showOn } from './setup';

/** `tick` sends level 7 on universe 1, and returns the newest first level heard on universe 10. */
function startTransport(protocol, target, universes = [10]) {
  const transport = closing(createNodeTransport(randomUUID()));
  let heard;
  transport.onPacket(({ levels }) => (heard = levels[0]));
  transport.configure({
    active: true,
    sourceName: 'Dapple',
    output: outputSchema.parse({ protocol, targets: [target] }),
    listen: { protocol, universes },
    network: { interfaces: [], blocked: false },
  });
  function tick() {
    transport.receive(performance.now());
    transport.send(1, new Uint8Array(512).fill(7));
    transport.maintain(performance.now());
    return heard;
  }
  return { tick, health: transport.health };
}

const reaches = (receiver, tick) => expect.poll(() => (tick(), receiver.levels(1, 1))).toEqual([7]);

describe.each(['sacn', 'artnet'])('%s', (protocol) => {
  const port = PORTS[protocol];

  test.each([[[]], [[10]]])('reaches a receiver that had the port first, while listening to %j', async (universes) => {
    const receiver = closing(await startReceiver({ address: '0.0.0.0', port }));
    await reaches(receiver, startTransport(protocol, '127.0.0.1', universes).tick);
  });

  test('hears a console at its own target address, and reaches a receiver that comes later', async () => {
    const { tick } = startTransport(protocol, '127.0.0.1');
    closing(await startConsole({ protocol })).hold(10, [42]);
    await expect.poll(tick).toBe(42);
    await reaches(closing(await startReceiver({ port })), tick);
  });

  test('hears a console that binds the port after Dapple did', async () => {
    const { tick } = startTransport(protocol, closing(await startReceiver()).target);
    closing(await startReceiver({ address: '0.0.0.0', port }));
    closing(await startConsole({ protocol })).hold(10, [42]);
    await expect.poll(tick).toBe(42);
  });

  // macOS has one loopback address.
  test.runIf(process.platform !== 'darwin').each(['before', 'after'])(
    'hears a console at 127.0.0.2, beside a receiver that started %s it',
    async (order) => {
      const listen = async () => closing(await startReceiver({ address: '0.0.0.0', port }));
      const early = order === 'before' && (await listen());
      const { tick, health } = startTransport(protocol, '127.0.0.1');
      await reaches(early || (await listen()), tick);
      closing(await startConsole({ protocol, to: '127.0.0.2' })).hold(10, [42]);
      await expect.poll(tick).toBe(42);
      expect(health().warning).toEqual(early ? expect.stringContaining('Have the console send to 127.0.0.2.') : null);
    },
  );

  test('says that its port is held, sends anyway, and listens once the port is free', async () => {
    const holder = createSocket('udp4');
    await once(holder.bind(port), 'listening');
    const receiver = closing(await startReceiver());
    const { tick, health } = startTransport(protocol, receiver.target);
    await reaches(receiver, tick);
    const { receiveFault } = health();
    holder.close();
    expect(receiveFault).toContain(`Another program holds port ${port}`);

    closing(await startConsole({ protocol })).hold(10, [42]);
    await expect.poll(tick).toBe(42);
    expect(health()).toMatchObject({ receiveFault: null, warning: null });
  });

  test('keeps no memory of 40,000 packets from ever new sources', async () => {
    setFlagsFromString('--expose-gc');
    const collect = runInNewContext('gc');
    const { tick } = startTransport(protocol, closing(await startReceiver()).target);
    const { send } = closing(await startConsole({ protocol }));
    const levels = new Uint8Array(512).fill(42);
    async function memoryAfter(packets) {
      for (let at = 0; at < packets; at++) {
        send(10, levels, { cid: randomBytes(16).toString('hex'), physical: at });
        if (at % 20 === 0) await turn();
        if (at % 500 === 0) tick();
      }
      collect();
      return process.memoryUsage().heapUsed;
    }
    const before = await memoryAfter(5000);
    expect((await memoryAfter(40_000)) - before).toBeLessThan(2e6);
    expect(tick()).toBe(42);
  });
});

test('the watcher lists loopback at once', () => {
  const views = [];
  watchNetwork((view) => views.push(view))();
  expect(views[0].interfaces).toContainEqual(
    expect.objectContaining({ address: '127.0.0.1', netmask: '255.0.0.0', broadcast: '127.255.255.255' }),
  );
});

test('two installations of one project have their own CIDs, and a restart keeps the CID', async () => {
  const receiver = closing(await startReceiver());
  const file = putFile(join(tempFolder(), 'show.dapple'), showOn([1], { output: { targets: [receiver.target] } }));
  async function cidFrom(home) {
    receiver.clear();
    const dapple = spawnDapple(['play', file], { home });
    await expect.poll(() => receiver.frames).not.toEqual([]);
    await dapple.stop();
    await expect.poll(() => receiver.terminated).toHaveLength(3);
    return receiver.frames[0].cid;
  }
  const home = homeWith('player');
  const cid = await cidFrom(home);
  expect(cid).toMatch(/^.{12}4.{3}[89ab].{15}$/);
  expect(await cidFrom(home)).toBe(cid);
  expect(await cidFrom(homeWith('player'))).not.toBe(cid);
});
