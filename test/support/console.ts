import { randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { artDmxPacket, PORTS, sacnPacket, type LevelFields, type WireProtocol } from './packets';

const FRAME_MS = 25;

export interface ConsoleOptions {
  protocol?: WireProtocol;
  name?: string;
  priority?: number;
  /** The console's own address. Any but loopback belongs inside the lab. */
  from?: string;
  /** An address, or `multicast`. */
  to?: string;
}

/** Universes are numbered as Dapple does by default: universe 1 is Art-Net's port-address 0. */
export interface LightingConsole {
  /** Sends these levels now, and then 40 times a second. */
  hold(universe: number, levels: ArrayLike<number>): void;
  /** Sends one packet. */
  send(universe: number, levels: ArrayLike<number>, fields?: Partial<LevelFields>): void;
  /** Falls silent with no goodbye, as when the cable is pulled. */
  stop(): void;
  close(): void;
}

/** A scripted console that, by default, sends unicast to this computer's loopback address. */
export async function startConsole(options: ConsoleOptions = {}): Promise<LightingConsole> {
  const { protocol = 'sacn', name: sourceName, priority, from = '127.0.0.1', to = '127.0.0.1' } = options;
  const socket = createSocket('udp4');
  await once(socket.bind(0, from), 'listening');
  socket.setBroadcast(true);
  socket.setMulticastInterface(from);
  socket.unref();
  const cid = randomBytes(16).toString('hex');
  const counts = new Map<number, number>();
  const held = new Map<number, ArrayLike<number>>();

  const send: LightingConsole['send'] = (universe, levels, fields) => {
    const count = counts.get(universe) ?? 0;
    counts.set(universe, count + 1);
    const packet =
      protocol === 'sacn'
        ? sacnPacket({ wireUniverse: universe, levels, sequence: count % 256, cid, sourceName, priority, ...fields })
        : artDmxPacket({ wireUniverse: universe - 1, levels, sequence: (count % 255) + 1, ...fields });
    socket.send(packet, PORTS[protocol], to === 'multicast' ? `239.255.${universe >> 8}.${universe & 0xff}` : to);
  };
  const timer = setInterval(() => held.forEach((levels, universe) => send(universe, levels)), FRAME_MS).unref();

  return {
    send,
    hold(universe, levels) {
      held.set(universe, levels);
      send(universe, levels);
    },
    stop: () => held.clear(),
    close() {
      clearInterval(timer);
      socket.close();
    },
  };
}

type Triple = [number, number, number];

export interface ControlValues {
  playback?: number;
  master?: number;
  lift?: Triple;
  gamma?: Triple;
  gain?: Triple;
  saturation?: number;
  /** 0–65535. */
  pan?: number;
  tilt?: number;
}

/** The 16 control channels, each at its default unless given. */
export function controlLevels(values: ControlValues = {}): number[] {
  const neutral: Triple = [128, 128, 128];
  const { playback = 0, master = 255, lift = neutral, gamma = neutral, gain = neutral, saturation = 128 } = values;
  const wide = [values.pan, values.tilt].flatMap((value = 32768) => [value >> 8, value & 0xff]);
  return [playback, master, ...lift, ...gamma, ...gain, saturation, ...wide];
}
