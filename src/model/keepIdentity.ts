/** `next`, with each part that equals `known`'s replaced by that one, so that `===` still tells what has changed. */
export function keepIdentity<T>(known: unknown, next: T): T {
  if (typeof known !== 'object' || typeof next !== 'object' || !known || !next || known === next) return next;
  const before = known as Record<string, unknown>;
  const parts = Object.entries(next).map(([key, part]) => [key, keepIdentity(before[key], part)] as const);
  const isList = Array.isArray(next);
  const isAlike = isList === Array.isArray(known) && parts.length === Object.keys(before).length;
  if (isAlike && parts.every(([key, part]) => part === before[key])) return known as T;
  return (isList ? parts.map(([, part]) => part) : Object.fromEntries(parts)) as T;
}
