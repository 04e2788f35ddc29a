// The engine's thread. Whatever is thrown here ends it, with its sockets, and the show starts another.
import { parentPort, workerData } from 'node:worker_threads';

import { createNodeTransport } from '../../modules/dmx-transport/node';
import { openFrames } from '../../modules/video/node/openFrames';
import { createEngine } from '../../src/engine';
import { isListening } from '../../src/engine/status';
import { startClock, type Pace } from './clock';
import type { FromWorker, ToWorker } from './messages';

const STALL_MS = 3000;

const QUICK_FIELDS = ['id', 'colour', 'dimmer'];

let listening = false;

function post(message: FromWorker): void {
  if (message.type === 'status') listening = isListening(message.status);
  parentPort?.postMessage(message);
}

const engine = createEngine({ transport: createNodeTransport(workerData.cid), openFrames, emit: post });
const clock = startClock(tick, () => listening);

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

/** One fixture's colour or dimmer compiles in a moment, and a finger is waiting for it. */
function paceOf(message: ToWorker): Pace {
  if (message.type === 'output' || message.type === 'blackout') return 'urgent';
  if (message.type !== 'change') return 'slow';
  const { fixtures, ...sections } = message.change;
  if (fixtures?.length !== 1 || Object.values(sections).some(Boolean)) return 'slow';
  return Object.keys(fixtures[0]).every((field) => QUICK_FIELDS.includes(field)) ? 'quick' : 'slow';
}

parentPort?.on('message', (message: ToWorker) => clock.between(() => handle(message), paceOf(message)));
