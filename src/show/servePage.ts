import { readFields } from '../model/reading/wording';
import type { FunctionsOf, PageRequests, Request } from '../protocol/requests';
import { createRpc, type Send } from '../protocol/rpc';
import type { Show } from '.';
import { createOutbox } from './outbox';

/** The show's end of the pipe to a page: it checks and answers the requests in `table`, and sends the events. */
export function servePage<Table extends Record<keyof Table, Request>>(
  show: Pick<Show, 'subscribe' | 'detach'> & { requests: FunctionsOf<Table> },
  table: Table,
  send: Send,
): { receive: Send; leave(): void } {
  const checked =
    (name: keyof Table) =>
    (...args: unknown[]) =>
      Reflect.apply(show.requests[name], undefined, readFields(table[name].args, args));
  const requests = Object.fromEntries(Object.keys(table).map((name) => [name, checked(name as keyof Table)]));

  const outbox = createOutbox((events) => page.ask.hear(events));
  const page = createRpc<PageRequests, typeof requests>((message) => {
    // What a request changed reaches the page before its answer does.
    outbox.flush();
    send(message);
  }, requests);
  const unsubscribe = show.subscribe(outbox.add);

  return {
    receive: page.receive,
    leave() {
      unsubscribe();
      show.detach();
    },
  };
}
