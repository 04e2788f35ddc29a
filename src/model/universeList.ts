import { MAX_TARGET_UNIVERSES, RANGES } from './limits';

const { min, max } = RANGES.universe;

export const TOO_MANY_UNIVERSES = `can list at most ${MAX_TARGET_UNIVERSES} universes`;

export const ascending = (numbers: Iterable<number>): number[] => [...new Set(numbers)].sort((a, b) => a - b);

/** Reads a list such as `1-4, 9`, with whichever dash a keyboard gives. No text, or "all", gives an empty list. */
export function parseUniverses(text: string): { universes: number[] } | { error: string } {
  if (/^(all)?$/i.test(text.trim())) return { universes: [] };
  const universes = new Set<number>();
  const tidy = text.replace(/\s+/g, ' ').replace(/ ?(?:[-\u2010-\u2015\u2212]|thru|to) ?/gi, '-');
  for (const word of tidy.match(/[^ ,;+]+/g) ?? ['']) {
    const [, from, to = from] = /^(\d+)(?:-(\d+))?$/.exec(word) ?? [];
    const [first, last] = [Number(from), Number(to)];
    if (!(first <= last)) return { error: 'must be numbers or rising ranges, such as 1-4, 9' };
    if (first < min || last > max) return { error: `must be from ${min} to ${max}` };
    for (let universe = first; universe <= last; universe++) {
      if (universes.add(universe).size > MAX_TARGET_UNIVERSES) return { error: TOO_MANY_UNIVERSES };
    }
  }
  return { universes: ascending(universes) };
}

export function formatUniverses(universes: number[]): string {
  const runs: { first: number; last: number }[] = [];
  for (const universe of ascending(universes)) {
    const run = runs[runs.length - 1];
    if (run?.last === universe - 1) run.last = universe;
    else runs.push({ first: universe, last: universe });
  }
  return runs.map(({ first, last }) => (first === last ? first : `${first}-${last}`)).join(', ');
}

/** "universe 4", "universes 1-4, 9". */
export const nameUniverses = (universes: number[]): string =>
  `${universes.length === 1 ? 'universe' : 'universes'} ${formatUniverses(universes)}`;

export const noTargetTakes = (universes: number[]): string => `No target takes ${nameUniverses(universes)}.`;
