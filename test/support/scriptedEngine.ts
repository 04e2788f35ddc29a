// The engine with its real sACN and Art-Net code over scripted sockets. It uses nothing from Node, so it runs on Hermes.
import { createDmxTransport } from '../../modules/dmx-transport/src';
import type { DatagramListener, Sockets } from '../../modules/dmx-transport/src/socket';
import { createEngine } from '../../src/engine';
import type { Frame, FrameSource } from '../../src/engine/frameSource';
import type { EngineEvent } from '../../src/engine/messages';
import type { Project } from '../../src/model/types';

const CID = '5e1f0c52-7b1d-4c0e-9a55-68d4a9910001';
const WIDTH = 256;
const HEIGHT = 144;
const FRAMES = 4;

/** Grainy colour ramps, with a new frame whenever one is asked for. */
function movingPicture(): FrameSource {
  let seed = 1;
  const frames = Array.from({ length: FRAMES }, (_, serial): Frame => {
    const pixels = new Uint8Array(4 * WIDTH * HEIGHT);
    for (let at = 0; at < pixels.length; at++) {
      seed = (seed * 48271) % 2147483647;
      const ramp = at % 4 === 1 ? at / 4 / WIDTH : ((at / 4) % WIDTH) * (1 + (at % 4));
      pixels[at] = ramp + 40 * serial + (seed % 32);
    }
    return { width: WIDTH, height: HEIGHT, pixels, serial };
  });
  let next = 0;
  return { frameAt: () => frames[next++ % FRAMES], setPlayback() {}, ended: () => false };
}

interface Observers {
  onSend(address: string, port: number, packet: Uint8Array): void;
  emit(event: EngineEvent): void;
}

/** Loads a project under a Pro licence and switches Output on. `arrive` is a console's packet reaching a port. */
export function startScriptedEngine(project: Project, { onSend, emit }: Observers) {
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

  const engine = createEngine({ transport: createDmxTransport(sockets, CID), openFrames: movingPicture, emit });
  engine.command({ type: 'tier', tier: 'pro' });
  engine.command({ type: 'load', project });
  if (project.sources[0]?.kind === 'video') engine.command({ type: 'media', media: null, aspect: WIDTH / HEIGHT });
  engine.command({ type: 'output', on: true });
  return {
    engine,
    arrive: (port: number, packet: Uint8Array) => listeners.get(port)?.(packet, packet.length, '127.0.0.2'),
  };
}
