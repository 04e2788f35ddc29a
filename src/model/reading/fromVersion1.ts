import { isObject, keyFor } from './json';

/** Version 1 skipped every `sourceId`, so one that was left in a file must not start to choose a source. */
function withoutSourceId(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(withoutSourceId);
  return isObject(value) ? Object.fromEntries(Object.entries(value).filter(([key]) => key !== 'sourceId')) : value;
}

/** Brings a version 1 project's fields, as they were written, to version 2: its `source` leads the `sources`. */
export function fromVersion1(file: Record<string, unknown>): Record<string, unknown> {
  const { [keyFor(file, 'source')]: source, [keyFor(file, 'sources')]: others, ...fields } = file;
  const first = source === undefined || source === null ? [] : [source];
  // Whoever wrote `sources` and left the version out means the ids to count.
  if (others !== undefined) return { ...fields, sources: Array.isArray(others) ? [...first, ...others] : others };

  for (const key of [keyFor(file, 'project'), keyFor(file, 'fixtures')]) {
    if (key in fields) fields[key] = withoutSourceId(fields[key]);
  }
  return { ...fields, sources: first };
}
