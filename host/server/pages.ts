import type { WebSocket } from 'ws';

import { messageOf } from '../../src/model/fault';
import { pack, REPLACED } from '../../src/services/wire';
import type { Show } from '../../src/show';
import { listFolder } from './listing';
import { createOutbox } from './outbox';
import { callRequest, readPageMessage } from './pageMessages';

const POLICY_VIOLATION = 1008;

/** Returns the function that gives the show to a page. One page has it at a time: the newest. */
export function createPages(show: Show): (socket: WebSocket, query: URLSearchParams) => void {
  const requests = { ...show.requests, listFolder };
  let current: { page: string | null; leave(code?: number): void } | null = null;

  return (socket, query) => {
    // The library closes the socket after an error, such as an oversized message.
    socket.on('error', () => null);
    const page = query.get('page');
    if (current && current.page !== page && query.has('resume')) return socket.close(REPLACED);
    current?.leave(REPLACED);

    const outbox = createOutbox((message) => socket.send(pack(message)));
    const unsubscribe = show.subscribe(outbox.event);
    const self = {
      page,
      leave(code?: number) {
        if (current !== self) return;
        current = null;
        unsubscribe();
        show.detach();
        socket.close(code);
      },
    };
    current = self;

    socket.on('close', () => self.leave());
    socket.on('message', (bytes: Buffer) => {
      if (current !== self) return;
      const message = readPageMessage(bytes);
      if (!message) return self.leave(POLICY_VIOLATION);
      if (message.type === 'seen') return outbox.seen();
      if (message.type === 'change') return show.change(message.change);
      if (message.type === 'command') return show.command(message.command);
      const { id, name, args } = message;
      callRequest(requests, name, args).then(
        (value) => outbox.answer({ type: 'result', id, value }),
        (error) => outbox.answer({ type: 'failure', id, message: messageOf(error) }),
      );
    });
  };
}
