// The engine's thread. Whatever is thrown here ends it, with its sockets, and the show starts another.
import { parentPort, workerData } from 'node:worker_threads';

import { createNodeTransport } from '../../modules/dmx-transport/node';
import { openFrames } from '../../modules/video/node/openFrames';
import { createEngine } from '../../src/engine';
import { startClock } from './clock';
import type { FromWorker, ToWorker } from './messages';

const STALL_MS = 3000;

let isListening = false;

function post(message: FromWorker): void {
  if (message.type === 'status') isListening = message.status.input.state !== 'off' || message.status.merges.length > 0;
  parentPort?.postMessage(message);
}

const engine = createEngine({ transport: createNodeTransport(workerData.cid), openFrames, emit: post });
const clock = startClock(tick, () => isListening);

function tick(now: number, lateBy: number): number {
  if (lateBy > STALL_MS) post({ type: 'stall', ms: lateBy });
  return engine.tick(now);
}

function handle(message: ToWorker): void {
  if (message.type !== 'settle' && message.type !== 'close') return engine.command(message);
  if (message.type === 'close') {
    clock.stop();
    engine.close();
  }
  post({ type: 'done' });
}

parentPort?.on('message', (message: ToWorker) =>
  clock.between(() => handle(message), message.type === 'output' || message.type === 'blackout'),
);
