// The engine's thread on a computer.
import { constants, setPriority } from 'node:os';
import { parentPort, workerData } from 'node:worker_threads';

import { createNodeTransport } from '../../modules/dmx-transport/node';
import { openFrames } from '../../modules/video/node/openFrames';
import { createEngine } from '../../src/engine';
import { isListening } from '../../src/engine/status';
import { runEngineThread } from '../../src/engine/thread';
import { createNodeClock } from './clock';

try {
  // Linux raises this thread alone, and other systems the whole process.
  setPriority(constants.priority.PRIORITY_HIGH);
} catch {
  // On Linux and macOS that takes a right which most users lack.
}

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
