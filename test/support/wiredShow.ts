// The real show, engine thread and sACN and Art-Net code, on a simulated clock and simulated sockets.
import { onTestFinished, vi } from 'vitest';

import { createDmxTransport } from '../../modules/dmx-transport/src';
import type { DatagramListener, Sockets } from '../../modules/dmx-transport/src/socket';
import { openFrames } from '../../modules/video/node/openFrames';
import { createEngine } from '../../src/engine';
import { runEngineThread } from '../../src/engine/thread';
import type { NetworkInterface } from '../../src/engine/transport';
import type { StartThread } from '../../src/show/ports';
import { LO, WIFI } from './fakeNetwork';
import { artDmxPacket, decodeLevels, PORTS, sacnPacket, type DecodedLevels, type WireProtocol } from './packets';
import { startShow } from './show';
import { withoutRepeats } from './take';

/** How often a console that stands still repeats its levels. */
export const REPEAT_MS = 900;

/** Opens a written project, with Output off. */
export async function startWiredShow(written: object, interfaces = [LO, WIFI]) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const packets: (DecodedLevels & { to: string; time: number })[] = [];
  const open = new Set<{ port: number; inbox: { bytes: Buffer; from: string }[] }>();
  let engine = { throws: false, kill() {} };
  let connect: (interfaces: NetworkInterface[]) => void = () => {};

  const arrive = (port: number, bytes: Buffer, from: string) =>
    [...open].find((socket) => socket.port === port)?.inbox.push({ bytes, from });

  const sockets: Sockets = {
    sharesGroups: true,
    open({ port }, listener: DatagramListener) {
      const socket = { port, inbox: [] };
      open.add(socket);
      return {
        send(to, toPort, packet) {
          const bytes = Buffer.from(packet);
          const decoded = decodeLevels(bytes);
          if (decoded) packets.push({ ...decoded, to, time: performance.now() });
          if (to === WIFI.broadcast) arrive(toPort, bytes, WIFI.address);
          if (engine.throws) throw new Error('boom');
          return 'ok';
        },
        drain: () =>
          socket.inbox
            .splice(0)
            .forEach(({ bytes, from }: { bytes: Buffer; from: string }) => listener(bytes, bytes.length, from)),
        join: () => true,
        close: () => open.delete(socket),
      };
    },
  };

  const startEngine: StartThread = (cid, receive, onCrash) => {
    let isAlive = true;
    const end = async () => {
      isAlive = false;
      open.clear();
    };
    engine = { throws: false, kill: () => void (isAlive && end().then(() => onCrash(new Error('out of memory')))) };
    const deliver = runEngineThread({
      clock: {
        now: () => performance.now(),
        at: (time, job) => setTimeout(() => isAlive && job(), Math.ceil(time - performance.now())),
      },
      send(message) {
        const copy = structuredClone(message);
        queueMicrotask(() => receive(copy));
      },
      createEngine: (emit) => createEngine({ transport: createDmxTransport(sockets, cid), openFrames, emit }),
    });
    return { send: (message) => queueMicrotask(() => isAlive && deliver(message)), end };
  };

  const show = await startShow(undefined, {
    startEngine,
    watchNetwork(listener) {
      connect = (next) => listener({ interfaces: next, blocked: false });
      queueMicrotask(() => connect(interfaces));
      return () => null;
    },
  });
  await show.openWritten('wired', written);

  return {
    ...show,
    /** Every level packet that has left. */
    packets,
    connect,
    wait: async (ms: number) => void (await vi.advanceTimersByTimeAsync(ms)),
    /** `throw` fails the engine after its next packet, halfway through a frame. `kill` gives it no last word. */
    breakEngine: (how: 'throw' | 'kill') => (how === 'kill' ? engine.kill() : void (engine.throws = true)),

    /** Each different state, in order, that the first channels of a universe on the wire have been in. */
    history(wireUniverse = 1, count = 3): string[] {
      const sent = packets.filter((packet) => packet.wireUniverse === wireUniverse && !packet.terminated);
      return withoutRepeats(sent.map(({ levels }) => levels.subarray(0, count).join()));
    },

    /** The packets that a receiver would drop as late or doubled. */
    outOfSequence() {
      const last = new Map<string, number>();
      return packets
        .filter(({ protocol, to, wireUniverse, sequence }) => {
          const stream = `${protocol} ${to} ${wireUniverse}`;
          const ahead = ((sequence - (last.get(stream) ?? sequence - 1)) << 24) >> 24;
          last.set(stream, sequence);
          return ahead > -20 && ahead <= 0;
        })
        .map(({ time, wireUniverse, sequence }) => ({ time, wireUniverse, sequence }));
    },

    /** A console. Its universes are those on the wire. */
    desk({ protocol = 'sacn' as WireProtocol, priority = 100, cid = 'c0'.repeat(16) } = {}) {
      const timers = new Map<number, ReturnType<typeof setInterval>>();
      const counts = new Map<number, number>();
      const drop = (wireUniverse: number) => clearInterval(timers.get(wireUniverse));
      return {
        /** Sends the levels now, and then every REPEAT_MS. */
        hold(wireUniverse: number, levels: number[]): void {
          const send = () => {
            const sequence = ((counts.get(wireUniverse) ?? 0) % 255) + 1;
            counts.set(wireUniverse, sequence);
            const encode = protocol === 'sacn' ? sacnPacket : artDmxPacket;
            arrive(PORTS[protocol], encode({ wireUniverse, levels, sequence, priority, cid }), '192.168.1.9');
          };
          drop(wireUniverse);
          timers.set(wireUniverse, setInterval(send, REPEAT_MS));
          send();
        },
        /** Falls silent with no goodbye. */
        drop,
      };
    },
  };
}
