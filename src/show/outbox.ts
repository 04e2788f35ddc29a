import type { ShowEvent } from '../protocol/show';

const MOST_UNSEEN = 3;

function joined(older: ShowEvent | undefined, event: ShowEvent): ShowEvent {
  if (event.type === 'state' && older?.type === 'state') return { ...event, state: { ...older.state, ...event.state } };
  return event;
}

/**
 * The events on their way to a page. They wait until the page has dealt with earlier ones, and a newer one replaces a
 * waiting one of its kind, so a frozen page costs no memory and wakes to the present.
 */
export function createOutbox(deliver: (events: ShowEvent[]) => Promise<void>) {
  const waiting = new Map<ShowEvent['type'], ShowEvent>();
  let unseen = 0;
  let isScheduled = false;

  function onSeen() {
    unseen--;
    flushSoon();
  }

  function flush(): void {
    if (waiting.size === 0) return;
    const events = [...waiting.values()];
    waiting.clear();
    unseen++;
    deliver(events).then(onSeen, onSeen);
  }

  /** The events of one tick travel together, as do those that piled up behind a busy screen. */
  function flushSoon() {
    if (isScheduled || unseen >= MOST_UNSEEN || waiting.size === 0) return;
    isScheduled = true;
    setTimeout(() => {
      isScheduled = false;
      flush();
    });
  }

  return {
    flush,
    add(event: ShowEvent): void {
      const older = waiting.get(event.type);
      waiting.delete(event.type);
      if (event.type === 'cellLayout') waiting.delete('cells');
      waiting.set(event.type, joined(older, event));
      flushSoon();
    },
  };
}
