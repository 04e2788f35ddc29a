import type * as z from 'zod';

import { Fault } from '../fault';

/** Refuses a value that a project file could not hold, so that no edit saves a show that will not open. */
export function checked<Schema extends z.ZodType>(schema: Schema, value: unknown, subject: string): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Fault(`${subject}: ${[path.join('.'), message].join(' ').trim()}.`);
}
