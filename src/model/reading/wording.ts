import type * as z from 'zod';

import { Fault } from '../fault';
import { shorten } from '../words';
import { isObject } from './json';
import type { Path } from './keys';

const LISTS: Partial<Record<PropertyKey, string>> = {
  sources: 'Source',
  fixtures: 'Fixture',
  profiles: 'Profile',
  mergeRules: 'Merge rule',
};

const KINDS: Partial<Record<string, string>> = {
  string: 'text in quotes',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list in [ ]',
  tuple: 'a list in [ ]',
  object: 'a group of fields in { }',
  record: 'a group of fields in { }',
};

export function quote(value: unknown): string {
  const text = typeof value === 'string' ? JSON.stringify(value) : String(value);
  return shorten(text);
}

/** `Fixture 2 ("Key")`, counting from 1. */
export function nameOf(noun: string, index: number, item: unknown): string {
  const name = isObject(item) && typeof item.name === 'string' ? ` (${quote(item.name)})` : '';
  return `${noun} ${index + 1}${name}`;
}

function fieldName(path: Path): string {
  const parts = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${shorten(String(key))}`));
  return parts.join('').slice(1);
}

/** A fault that names the field and the fixture, profile or rule that holds it. */
export function faultAt(file: unknown, path: Path, why: string): Fault {
  const [list, index, ...rest] = path;
  const items = isObject(file) && typeof list === 'string' ? file[list] : null;
  const noun = LISTS[list];
  if (!noun || typeof index !== 'number') return new Fault(`${fieldName(path)} ${why}`);
  const owner = nameOf(noun, index, Array.isArray(items) ? items[index] : null);
  return new Fault(rest.length > 0 ? `${owner}: ${fieldName(rest)} ${why}` : `${owner} ${why}`);
}

function plainWording(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return issue.input === undefined ? 'is missing' : `must be ${KINDS[issue.expected] ?? issue.expected}`;
    case 'too_small':
      if (issue.origin === 'string') return 'must have some text';
      return issue.origin === 'array' ? `needs at least ${issue.minimum} values` : `must be at least ${issue.minimum}`;
    case 'too_big':
      return issue.origin === 'array' ? `takes at most ${issue.maximum} entries` : `must be at most ${issue.maximum}`;
    case 'invalid_format':
      return issue.format === 'datetime' ? 'must be a date such as 2026-01-31T18:00:00Z' : 'is not valid';
    default:
      return 'is not valid';
  }
}

/** Parses a file's fields, or throws a Fault about the first that is wrong. */
export function readFields<Schema extends z.ZodType>(schema: Schema, file: unknown): z.output<Schema> {
  const result = schema.safeParse(file, { error: plainWording, reportInput: true });
  if (result.success) return result.data;
  const [{ path, message, input }] = result.error.issues;
  const isQuotable = input === null || (input !== undefined && typeof input !== 'object');
  throw faultAt(file, path, isQuotable ? `${message}, not ${quote(input)}.` : `${message}.`);
}
