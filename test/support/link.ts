import { WebSocket as NodeSocket } from 'ws';

import { linkToHost, socketUrlsOf } from '../../src/services/hostLink';
import type { ShowEvent, ShowLink } from '../../src/show/api';

/** Takes a running host's show as a page would, with no browser. */
export async function connect(address: string): Promise<ShowLink & { events: ShowEvent[] }> {
  const { link, onConnection } = linkToHost(socketUrlsOf(address), (url) => {
    // A browser follows an error with a close, and needs no listener for it.
    return new NodeSocket(url).on('error', () => null) as unknown as WebSocket;
  });
  const events: ShowEvent[] = [];
  link.subscribe((event) => events.push(event));
  await new Promise<void>((resolve, reject) =>
    onConnection((connection) => {
      if (connection.state === 'connected') resolve();
      if (connection.state === 'unavailable') reject(new Error(connection.message));
    }),
  );
  await link.requests.attach();
  return { ...link, events };
}
