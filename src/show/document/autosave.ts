import { messageOf } from '../../model/fault';
import { createQueue } from '../waiting';

/** Counted from the first unsaved edit, so that a long drag is saved as it goes. */
const DELAY_MS = 400;
const RETRY_MS = { first: 2000, longest: 10_000 };

export interface Autosave {
  /** There is something new to save. */
  request(): void;
  /** Saves now, if need be. Resolves to why that failed, or null. */
  flush(): Promise<string | null>;
  /** Drops what is unsaved, and resolves once a save in progress has ended. */
  cancel(): Promise<void>;
}

/** Saves soon after each edit, one save at a time, and keeps trying after a failure. */
export function createAutosave(save: () => Promise<void>, onResult: (fault: string | null) => void): Autosave {
  const inTurn = createQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let timerDelay = 0;
  let isDue = false;
  let failures = 0;

  function request(delay: number) {
    isDue = true;
    if (timer !== undefined && delay >= timerDelay) return;
    clearTimeout(timer);
    timer = setTimeout(flush, (timerDelay = delay));
  }

  function clear() {
    clearTimeout(timer);
    timer = undefined;
    isDue = false;
  }

  function flush() {
    return inTurn(async () => {
      if (!isDue) return null;
      clear();
      const fault = await save().then(() => null, messageOf);
      failures = fault === null ? 0 : failures + 1;
      if (failures > 0) request(Math.min(failures * RETRY_MS.first, RETRY_MS.longest));
      onResult(fault);
      return fault;
    });
  }

  return { request: () => request(DELAY_MS), flush, cancel: () => inTurn(async () => clear()) };
}
