import { MessageChannel } from 'node:worker_threads';

import type { StartDecoder } from '../../modules/video/node/nodeDecoder';
import { serveDecoder } from '../../modules/video/node/serveDecoder';

/** A decoder's own code on the test's thread, where it needs no build. */
export const onThisThread: StartDecoder = (job, { onMessage, onExit }) => {
  const { port1, port2 } = new MessageChannel();
  port1.on('message', onMessage).on('close', onExit);
  serveDecoder(job, port2);
  return (message, transfer) => port1.postMessage(message, transfer);
};
