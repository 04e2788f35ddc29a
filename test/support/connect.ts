import { WebSocket as NodeSocket } from 'ws';

import { connectToHost, socketUrlsOf } from '../../src/services/hostConnection';
import { operate } from './operator';

/** Takes a running host's show as a page would, with no browser. */
export async function connect(address: string) {
  const { show, onConnection } = connectToHost(socketUrlsOf(address), (url) => {
    // A browser follows an error with a close, and needs no listener for it.
    return new NodeSocket(url).on('error', () => null) as unknown as WebSocket;
  });
  await new Promise<void>((resolve, reject) =>
    onConnection((connection) => {
      if (connection.state === 'connected') resolve();
      if (connection.state === 'unavailable') reject(new Error(connection.message));
    }),
  );
  return operate(show);
}
