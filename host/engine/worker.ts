// The engine's thread on a computer.
import { parentPort, workerData } from 'node:worker_threads';

import { createNodeTransport } from '../../modules/dmx-transport/node';
import { openFrames } from '../../modules/video/node/openFrames';
import { createEngine } from '../../src/engine';
import { isListening } from '../../src/engine/status';
import { runEngineThread } from '../../src/engine/thread';
import { createNodeClock } from './clock';
import { raisePriority } from './priority';

raisePriority();

let listening = false;

const receive = runEngineThread({
  clock: createNodeClock(() => listening),
  send: (message) => parentPort?.postMessage(message),
  createEngine: (emit) =>
    createEngine({
      transport: createNodeTransport(workerData.cid),
      openFrames,
      emit(event) {
        if (event.type === 'status') listening = isListening(event.status);
        emit(event);
      },
    }),
});

parentPort?.on('message', receive);
