import * as z from 'zod';

import { MAX_TARGET_NAME, MAX_TARGET_UNIVERSES, RANGES } from '../limits';
import { ADDRESS_HINT, impliedProtocol, tidyAddress, writeTarget } from '../target';
import { ascending, parseUniverses, TOO_MANY_UNIVERSES } from '../universeList';
import { oneOf, wholeWithin } from './fields';

const isRange = (entry: unknown) => typeof entry === 'string' && Number.isNaN(Number(entry));

/** A list, which may hold ranges, or the text that the screen takes. */
const universes = z.preprocess(
  (input, context) => {
    const isText = Array.isArray(input) ? input.some(isRange) : typeof input === 'string' || typeof input === 'number';
    if (!isText) return input;
    const read = parseUniverses(String(input));
    if ('universes' in read) return read.universes;
    context.issues.push({ code: 'custom', message: read.error, input });
    return z.NEVER;
  },
  z.array(wholeWithin(RANGES.universe)).max(MAX_TARGET_UNIVERSES, TOO_MANY_UNIVERSES),
);

const fields = z
  .object({
    address: z.string().refine(tidyAddress, ADDRESS_HINT),
    name: z.string().max(MAX_TARGET_NAME, `can have at most ${MAX_TARGET_NAME} characters`).default(''),
    protocol: oneOf(['sacn', 'artnet']).nullable().default(null),
    universes: universes.nullable().default(null),
  })
  .refine(({ address, protocol }) => !protocol || (impliedProtocol(address) ?? protocol) === protocol, {
    path: ['protocol'],
    error: 'must be sACN for multicast, and Art-Net for broadcast',
  });

/** An address alone, or a target's fields. */
export const targetSchema = z
  .preprocess((input, context) => {
    if (typeof input === 'object') return input;
    if (!tidyAddress(String(input))) context.issues.push({ code: 'custom', message: ADDRESS_HINT, input });
    return { address: input };
  }, fields)
  .transform((target) =>
    writeTarget({ ...target, universes: target.universes?.length ? ascending(target.universes) : null }),
  );
