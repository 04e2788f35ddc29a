import { customAlphabet } from 'nanoid/non-secure';
import * as z from 'zod';

import type { Range } from '../limits';

/** Ids double as file names, so they avoid letter case and punctuation. */
export const newId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 14);

export const id = z
  .string()
  .min(1)
  .default(() => newId());

export const optionalText = z.string().min(1).nullable().default(null);

export const date = z.iso.datetime({ offset: true }).default(() => new Date().toISOString());

export function within({ min, max }: Range) {
  const error = `must be a number from ${min} to ${max}`;
  return z.number({ error }).min(min, { error }).max(max, { error });
}

export function wholeWithin({ min, max }: Range) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}

/** A name without its letter case and separators. */
export const looseName = (text: string): string => text.toLowerCase().replace(/[\s_-]/g, '');

/** One of `values` as a person would type it: "Art-Net" is `artnet`, and the number 709 is `"709"`. */
export function oneOf<const T extends readonly [string, ...string[]]>(values: T) {
  const spellings = new Map(values.map((value) => [looseName(value), value]));
  return z.preprocess(
    (input: T[number]) => (typeof input === 'object' ? input : (spellings.get(looseName(String(input))) ?? input)),
    z.enum(values, { error: `must be one of ${values.join(', ')}` }),
  );
}
