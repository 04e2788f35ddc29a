import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';

import { decodeLevels, type DecodedLevels } from './packets';

interface ReceivedFrame extends DecodedLevels {
  /** As Dapple numbers it by default: Art-Net's port-address 0 is universe 1. */
  universe: number;
  /** `performance.now()` when it was read. */
  time: number;
}

export interface Receiver {
  /** For a project's `output.targets`. */
  target: string;
  port: number;
  /** Everything that arrived, discovery and poll replies included. */
  packets: { bytes: Buffer; from: RemoteInfo }[];
  /** The level packets, without sACN's stream-terminated ones. */
  frames: ReceivedFrame[];
  terminated: ReceivedFrame[];
  /** The first `count` of a universe's newest levels, or none before its first frame. Made for `expect.poll`. */
  levels(universe: number, count?: number): number[];
  clear(): void;
  close(): void;
}

/** A real UDP receiver for both protocols, by default on a free loopback port. A named port is shared. */
export async function startReceiver({ address = '127.0.0.1', port = 0 } = {}): Promise<Receiver> {
  const socket = createSocket({ type: 'udp4', reuseAddr: port !== 0, recvBufferSize: 1 << 22 });
  await once(socket.bind(port, address), 'listening');
  socket.unref();

  const receiver: Receiver = {
    target: `${address}:${socket.address().port}`,
    port: socket.address().port,
    packets: [],
    frames: [],
    terminated: [],
    levels(universe, count) {
      const newest = receiver.frames.findLast((frame) => frame.universe === universe);
      return Array.from(newest?.levels.subarray(0, count) ?? []);
    },
    clear() {
      receiver.packets.length = receiver.frames.length = receiver.terminated.length = 0;
    },
    close: () => socket.close(),
  };

  socket.on('message', (bytes, from) => {
    receiver.packets.push({ bytes, from });
    const decoded = decodeLevels(bytes);
    if (!decoded) return;
    const universe = decoded.wireUniverse + (decoded.protocol === 'artnet' ? 1 : 0);
    (decoded.terminated ? receiver.terminated : receiver.frames).push({
      ...decoded,
      universe,
      time: performance.now(),
    });
  });
  return receiver;
}
