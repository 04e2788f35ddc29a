import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import type { SharedFrames } from '../../modules/video/node/sharedFrames';
import { messageOf } from '../../src/model/fault';
import type { EngineLink, EngineListener } from '../../src/show/ports';
import type { FromWorker, ToWorker } from './messages';

/** A small nursery keeps each garbage collection short and the process's memory flat. */
const NURSERY_MB = 3;

export function startWorker(cid: string, listener: EngineListener): EngineLink<SharedFrames> {
  const worker = new Worker(join(__dirname, 'worker.cjs'), {
    workerData: { cid },
    resourceLimits: { maxYoungGenerationSizeMb: NURSERY_MB },
  });
  const unanswered: (() => void)[] = [];
  let hasEnded = false;

  const ask = (message: ToWorker) =>
    new Promise<void>((resolve) => {
      if (hasEnded) return resolve();
      unanswered.push(resolve);
      worker.postMessage(message);
    });

  worker.on('message', (message: FromWorker) => {
    if (message.type === 'done') unanswered.shift()?.();
    else if (message.type === 'stall') listener.onStall(message.ms);
    else listener.onEvent(message);
  });
  worker.once('error', (error) => worker.once('exit', () => listener.onFailure(messageOf(error))));
  worker.once('exit', () => {
    hasEnded = true;
    for (const resolve of unanswered) resolve();
  });

  return {
    command: (command) => worker.postMessage(command),
    settled: () => ask({ type: 'settle' }),
    async close() {
      await ask({ type: 'close' });
      await worker.terminate();
    },
  };
}
