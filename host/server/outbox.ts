import type { HostMessage } from '../../src/services/wire';
import type { ShowEvent } from '../../src/show/api';

const MOST_UNSEEN = 3;

/**
 * A page's outgoing messages. Events wait until the page has dealt with earlier ones, and a newer one replaces a waiting
 * one of its kind, so a frozen page costs no memory and wakes to the present.
 */
export function createOutbox(send: (message: HostMessage) => void) {
  const waiting = new Map<ShowEvent['type'], ShowEvent>();
  let unseen = 0;
  let isScheduled = false;

  function flush() {
    if (waiting.size === 0) return;
    unseen++;
    send({ type: 'events', events: [...waiting.values()] });
    waiting.clear();
  }

  /** The events of one tick travel together. */
  function flushSoon() {
    if (isScheduled || unseen >= MOST_UNSEEN || waiting.size === 0) return;
    isScheduled = true;
    setImmediate(() => {
      isScheduled = false;
      flush();
    });
  }

  return {
    event(event: ShowEvent): void {
      const older = waiting.get(event.type);
      waiting.delete(event.type);
      if (event.type === 'cellLayout') waiting.delete('cells');
      const merged = event.type === 'state' && older?.type === 'state' && { ...older.state, ...event.state };
      waiting.set(event.type, merged ? { type: 'state', state: merged } : event);
      flushSoon();
    },
    /** What a request changed reaches the page before its answer does. */
    answer(message: HostMessage): void {
      flush();
      send(message);
    },
    seen(): void {
      unseen = Math.max(0, unseen - 1);
      flushSoon();
    },
  };
}
