import { Fault } from '../model/fault';
import type { PageRequests, ShowRequests } from '../protocol/requests';
import { createRpc, type Send } from '../protocol/rpc';
import type { ShowEvent } from '../protocol/show';
import { createListeners } from '../show/listeners';
import type { HostRequests } from './wire';

/** The show may or may not have received the request. */
export class ConnectionLost extends Fault {}

/** All that the screens have of the show. */
export interface ShowClient {
  requests: ShowRequests;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: ShowEvent) => void): () => void;
}

/** A page's end of the pipe to the show. */
export function createShowClient(send: Send) {
  const { emit, subscribe } = createListeners<ShowEvent>();
  const { ask, receive, giveUp } = createRpc<HostRequests, PageRequests>(send, {
    hear: (events) => events.forEach(emit),
  });
  const onLost = () => giveUp(new ConnectionLost('The connection to Dapple was lost.'));
  return { requests: ask, subscribe, receive, onLost };
}
