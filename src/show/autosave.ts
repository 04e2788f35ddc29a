import { messageOf } from '../model/fault';
import { createQueue } from './waiting';

/** Counted from the first unsaved edit, so that a long drag is saved as it goes. */
const DELAY_MS = 400;
const RETRY_MS = 2000;

interface Autosave {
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
  let isDue = false;

  function request(delay: number) {
    isDue = true;
    timer ??= setTimeout(flush, delay);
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
      if (fault !== null) request(RETRY_MS);
      onResult(fault);
      return fault;
    });
  }

  return { request: () => request(DELAY_MS), flush, cancel: () => inTurn(async () => clear()) };
}
