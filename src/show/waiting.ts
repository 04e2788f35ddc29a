import { Fault } from '../model/fault';

const DRIVE_WAIT_MS = 3000;

type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one after another, whether or not the earlier ones fail. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}

export const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Rejects with the message if the work takes longer than `ms`. The work itself goes on. */
export function withinTime<T>(work: Promise<T>, ms: number, message: string): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Fault(message)), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Null if the work fails or takes more than a few seconds: a network drive that has gone can hang a call for minutes. */
export const unlessSlow = <T>(work: Promise<T>): Promise<T | null> =>
  withinTime(work, DRIVE_WAIT_MS, 'The drive does not answer.').catch(() => null);

/** What long work, such as a copy, is given to report to and be cancelled by. */
export interface Job {
  /** 0–1. */
  onProgress(progress: number): void;
  signal: AbortSignal;
}

/** React Native's signals have no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Fault('Cancelled.');
}
