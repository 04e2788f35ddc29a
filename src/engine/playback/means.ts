import type { Aim } from './aim';
import { FULL_MEAN } from './decoderPort';

/** Red, green and blue for each cell of `aim`, from 0 to `full`. */
export interface Means {
  aim: Aim;
  values: Uint16Array | Float64Array;
  full: number;
  /** Counts the changes in the values. */
  serial: number;
}

/** Copies a decoder's values, into `means` where they fit. */
export function renewMeans(means: Means | null, aim: Aim, values: Uint16Array): Means {
  if (means?.values.length !== values.length) return { aim, values: values.slice(), full: FULL_MEAN, serial: 0 };
  means.values.set(values);
  means.aim = aim;
  means.serial++;
  return means;
}

/** Moves a decoder's means a share of the way to the next frame's. */
export function glide({ values }: Means, next: Uint16Array, share: number): void {
  for (let at = 0, count = values.length; at < count; at++) values[at] += (next[at] - values[at]) * share + 0.5;
}
