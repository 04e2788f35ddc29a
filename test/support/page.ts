import { setTimeout as sleep } from 'node:timers/promises';

import { REQUESTS } from '../../src/protocol/requests';
import type { Message } from '../../src/protocol/rpc';
import { installPlatform, type Connection, type Platform } from '../../src/services/platform';
import { createShowClient } from '../../src/services/showClient';
import { pack, unpack } from '../../src/services/wire';
import type { Show } from '../../src/show';
import { createListeners } from '../../src/show/listeners';
import { servePage } from '../../src/show/servePage';
import { connectStores } from '../../src/stores/connect';
import { adoptSnapshot, dropEdits } from '../../src/stores/project';

/** The real stores with no screens, joined to a show by a pipe whose messages move only when the test says so. */
export function openPage(show: Show) {
  const [toShow, toPage]: Message[][] = [[], []];
  const unanswered = new Set<number | undefined>();
  const connections = createListeners<Connection>();
  const client = createShowClient((message) => toShow.push(unpack(pack(message))));
  let served: ReturnType<typeof servePage> | undefined;

  /** Loses whatever is on its way, in both directions. */
  function reconnect(): void {
    served?.leave();
    toShow.length = toPage.length = 0;
    unanswered.clear();
    client.onLost();
    const own = servePage(show, REQUESTS, (message) => {
      if (own !== served) return;
      if (!('name' in message)) unanswered.delete(message.id);
      toPage.push(unpack(pack(message)));
    });
    served = own;
    connections.emit({ state: 'connecting' });
    connections.emit({ state: 'connected' });
  }

  function deliverToShow(count = Infinity): void {
    for (const message of toShow.splice(0, count)) {
      if ('name' in message) unanswered.add(message.id);
      served?.receive(message);
    }
  }

  const deliverToPage = (count = Infinity) => toPage.splice(0, count).forEach(client.receive);

  const isBusy = () => toShow.length + toPage.length + unanswered.size > 0;

  /** Moves messages until every request has its answer and the page has the show's events. */
  async function settle(): Promise<void> {
    do {
      deliverToShow();
      deliverToPage();
      await new Promise(setImmediate);
      // The show's outbox sends on a timer, which fires before this later one.
      if (!isBusy()) await sleep();
    } while (isBusy());
  }

  installPlatform({ show: client, onConnection: connections.subscribe } as Partial<Platform> as Platform);
  dropEdits();
  adoptSnapshot({ project: null, revision: 0, lastEditId: null });
  connectStores();
  reconnect();
  return { requests: client.requests, reconnect, deliverToShow, deliverToPage, settle };
}
