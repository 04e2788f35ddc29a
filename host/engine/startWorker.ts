import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import type { StartThread } from '../../src/show/ports';

/** A small nursery keeps each garbage collection short and the process's memory flat. */
const NURSERY_MB = 3;

export const startWorker: StartThread = (cid, receive, onCrash) => {
  const worker = new Worker(join(__dirname, 'worker.cjs'), {
    workerData: { cid },
    resourceLimits: { maxYoungGenerationSizeMb: NURSERY_MB },
  });
  worker.on('message', receive).once('error', onCrash);
  return { send: (message) => worker.postMessage(message), end: () => worker.terminate() };
};
