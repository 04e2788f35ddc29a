import { closest, distance } from 'fastest-levenshtein';

import { looseName } from '../schema/fields';
import { isObject } from './json';

/** The part of a JSON Schema that says which keys belong where. */
export interface Shape {
  type?: string;
  properties?: Record<string, Shape>;
  additionalProperties?: Shape;
  items?: Shape;
  anyOf?: Shape[];
  oneOf?: Shape[];
  default?: unknown;
}

export type Path = readonly PropertyKey[];

/** The data model's links between records, which one file has no need of, and people's notes. */
const IGNORED = /^(id|projectId|sourceId|outputConfigId|inputConfigId|comment|notes?|[$_/#].*)$/;

const NOTE_KEY = /"(comment|notes?|[$_/#][^"\\]*)"\s*:/;

/** Whether a file has comments or notes, which reading skips and so saving would drop. */
export function hasNotes(text: string): boolean {
  try {
    JSON.parse(text);
    return NOTE_KEY.test(text);
  } catch {
    return true;
  }
}

const choicesOf = (shape: Shape): Shape[] => (shape.anyOf ?? shape.oneOf)?.flatMap(choicesOf) ?? [shape];

function suggestion(key: string, known: string[]): string {
  const near = closest(key, known);
  const likely =
    distance(key, near) <= key.length / 3 ? near : known.find((name) => looseName(name).includes(looseName(key)));
  return likely ? `Did you mean ${likely}?` : `The fields here are ${known.join(', ')}.`;
}

/** A null stands for a field that is left out, except in place of a number, name or switch that has a default. */
const isLeftOut = (value: unknown, shape: Shape) =>
  value === null && (shape.default === undefined || typeof shape.default === 'object');

/** A number in quotes. "1.000" is left to be refused as a whole number, since it may mean a thousand. */
const isQuotedNumber = (text: string, { type }: Shape) =>
  (type === 'integer' && /^-?\d+$/.test(text)) || (type === 'number' && /^-?\d*\.?\d+$/.test(text));

/** Spells every key and number as the schema does, and refuses a key that it lacks: a typing slip is never ignored. */
export function respell(
  value: unknown,
  shape: Shape,
  refuse: (path: Path, why: string) => never,
  path: Path = [],
): unknown {
  const choices = choicesOf(shape);
  if (typeof value === 'string') return choices.some((choice) => isQuotedNumber(value, choice)) ? Number(value) : value;
  const within = (key: PropertyKey, part: unknown, partShape: Shape) =>
    typeof part === 'number' ? part : respell(part, partShape, refuse, [...path, key]);

  if (Array.isArray(value)) {
    const items = choices.find((choice) => choice.items)?.items;
    return items ? value.map((item, at) => within(at, item, items)) : value;
  }
  if (!isObject(value)) return value;

  const properties: Record<string, Shape> =
    shape.properties ?? Object.assign({}, ...choices.map((choice) => choice.properties));
  const known = Object.keys(properties);
  if (known.length === 0) {
    const each = shape.additionalProperties;
    return each
      ? Object.fromEntries(Object.entries(value).map(([key, part]) => [key, within(key, part, each)]))
      : value;
  }

  const fields: Record<string, unknown> = {};
  for (const [written, part] of Object.entries(value)) {
    const isExact = known.includes(written);
    if (!isExact && IGNORED.test(written)) continue;
    const key = isExact ? written : known.find((name) => looseName(name) === looseName(written));
    if (key === undefined) refuse([...path, written], `is not a field. ${suggestion(written, known)}`);
    if (key in fields) refuse([...path, key], 'is given twice.');
    if (!isLeftOut(part, properties[key])) fields[key] = within(key, part, properties[key]);
  }
  return fields;
}
