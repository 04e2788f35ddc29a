// The engine with its real sACN and Art-Net code over scripted sockets. It uses nothing from Node, so it runs on Hermes.
import { createDmxTransport } from '../../modules/dmx-transport/src';
import type { DatagramListener, Sockets } from '../../modules/dmx-transport/src/socket';
import { createEngine } from '../../src/engine';
import type { DecoderPort } from '../../src/engine/playback/decoderPort';
import type { FrameSampler } from '../../src/engine/ports';
import type { Project } from '../../src/model/types';
import type { EngineEvent } from '../../src/protocol/engine';
import { cellsIn } from '../../src/sampling/grids';

const CID = '5e1f0c52-7b1d-4c0e-9a55-68d4a9910001';
const FRAME_MS = 1000 / 44;
const CAPACITY = 8;
const PATTERNS = 4;

/** A new frame for each tick, with random means that are made once: a real decoder's work is on another thread. */
function endlessClip(): DecoderPort {
  let patterns: Uint16Array[] = [];
  let [seed, asked, answered] = [1, 0, 0];
  return {
    isCamera: false,
    isWatched: () => false,
    aim(grids) {
      const length = 3 * cellsIn(grids);
      if (patterns[0]?.length === length) return;
      const random = () => (seed = (seed * 48271) % 2147483647);
      patterns = Array.from({ length: PATTERNS }, () => Uint16Array.from({ length }, random));
    },
    read(from) {
      let released = 0;
      return {
        capacity: CAPACITY,
        state: () => 'reading',
        count: () => released + CAPACITY,
        timeOf: (frame) => from + frame * FRAME_MS,
        sample: () => void asked++,
        show() {},
        release: (frame) => void (released = frame),
        close() {},
      };
    },
    nextMeans: () => (answered < asked ? patterns[answered++ % PATTERNS] : null),
    close() {},
  };
}

interface Observers {
  onSend(address: string, port: number, packet: Uint8Array): void;
  emit(event: EngineEvent): void;
}

/** Loads a project under a Pro licence and switches Output on. `arrive` is a console's packet reaching a port. */
export function startScriptedEngine(project: Project, { onSend, emit }: Observers, sampler?: FrameSampler) {
  const listeners = new Map<number, DatagramListener>();
  const sockets: Sockets = {
    sharesGroups: true,
    open({ port }, listener) {
      listeners.set(port, listener);
      return {
        send(address, toPort, packet) {
          onSend(address, toPort, packet);
          return 'ok';
        },
        join: () => true,
        close() {},
      };
    },
  };

  const engine = createEngine({ transport: createDmxTransport(sockets, CID), openFrames: endlessClip, sampler, emit });
  engine.command({ type: 'tier', tier: 'pro' });
  engine.command({ type: 'load', project });
  for (const { id: sourceId, kind } of project.sources) {
    if (kind === 'video') engine.command({ type: 'media', sourceId, media: null, aspect: 16 / 9, seconds: 3600 });
  }
  engine.command({ type: 'output', on: true });
  return {
    engine,
    arrive: (port: number, packet: Uint8Array) => listeners.get(port)?.(packet, packet.length, '127.0.0.2'),
  };
}
