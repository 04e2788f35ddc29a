// The band is the rows that are being summed together. Its sums are needed only at *stops*, the column edges next to a
// cell's side, so between two stops a loop adds pixels up without touching memory.
//
// Every sampler on a thread shares these arrays, because V8 reaches a constant array faster than one that is handed in.
import { WIDEST_FRAME } from './frame';

/** The most columns from one stop to the next, which keeps their sum within 32 bits. */
export const LONGEST_RUN = 64;

/** Red, green and blue at each stop: first of the run that ends there, and after `runSums` of all that lies to its left. */
export const SUMS = new Float64Array(3 * (WIDEST_FRAME + 2));
export const NEXT_STOP = new Int32Array(WIDEST_FRAME + 2);

/** Sets the bits from `first` to `last`, both included. */
export function markStops(stops: Int32Array, first: number, last: number): void {
  for (let word = first >> 5, bits = -1 << first; word <= last >> 5; word++, bits = -1) {
    stops[word] |= word < last >> 5 ? bits : bits & ~(-2 << last);
  }
}

export function clearStop(stop: number): void {
  SUMS[3 * stop] = SUMS[3 * stop + 1] = SUMS[3 * stop + 2] = 0;
}

/** Chains `from` to `to` through the marked stops between them, with each run empty. */
export function chainStops(stops: Int32Array, from: number, to: number): void {
  for (let stop = from; stop < to;) {
    const furthest = Math.min(stop + LONGEST_RUN, to);
    let next = stop + 1;
    let ahead = stops[next >> 5] >> next;
    while (ahead === 0 && (next = (next | 31) + 1) < furthest) ahead = stops[next >> 5];
    next = ahead === 0 ? furthest : Math.min(next + 31 - Math.clz32(ahead & ~(ahead - 1)), furthest);
    clearStop(next);
    stop = NEXT_STOP[stop] = next;
  }
}

/** Carries the running sums on from the stop `from` to the stop `to`. */
export function runSums(from: number, to: number): void {
  let red = SUMS[3 * from];
  let green = SUMS[3 * from + 1];
  let blue = SUMS[3 * from + 2];
  for (let stop = from; stop < to;) {
    stop = NEXT_STOP[stop];
    SUMS[3 * stop] = red += SUMS[3 * stop];
    SUMS[3 * stop + 1] = green += SUMS[3 * stop + 1];
    SUMS[3 * stop + 2] = blue += SUMS[3 * stop + 2];
  }
}
