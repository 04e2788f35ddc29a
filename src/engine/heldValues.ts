import type { CompiledFixture } from './fixtures/compiledFixture';
import type { Signal } from './fixtures/signals';

/** The signals that keep their last value while a cell is dark, so the picture alone cannot give them back. */
const HOLDING: ReadonlySet<Signal> = new Set<Signal>([
  'kelvin',
  'tint',
  'hue',
  'saturation',
  'redPassed',
  'greenPassed',
  'bluePassed',
]);

/** One text and one buffer, since thousands of small objects would be slow to pass between threads. */
export interface HeldValues {
  /** A line for each run of values: its length, its signal and its fixture. */
  index: string;
  values: Float64Array;
}

function heldRuns(compiled: readonly CompiledFixture[]): Map<string, Float64Array> {
  const runs = new Map<string, Float64Array>();
  for (const { fixture, signals } of compiled) {
    signals.forEach(({ values }, signal) => {
      if (HOLDING.has(signal)) runs.set(`${values.length} ${signal} ${JSON.stringify(fixture.id)}`, values);
    });
  }
  return runs;
}

export function saveHeld(compiled: readonly CompiledFixture[]): HeldValues {
  const runs = heldRuns(compiled);
  const values = new Float64Array([...runs.values()].reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  runs.forEach((run) => {
    values.set(run, at);
    at += run.length;
  });
  return { index: [...runs.keys()].join('\n'), values };
}

/** A fixture whose cells have changed since starts afresh, as it does after that edit anyway. */
export function resumeHeld(compiled: readonly CompiledFixture[], { index, values }: HeldValues): void {
  const runs = heldRuns(compiled);
  let at = 0;
  for (const line of index.split('\n')) {
    const end = at + parseInt(line, 10);
    runs.get(line)?.set(values.subarray(at, end));
    at = end;
  }
}
