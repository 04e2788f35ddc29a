import type { CompiledFixture } from './fixtures/compiledFixture';
import type { Signal } from './fixtures/signals';

/** The signals that keep their last value while a cell is dark, so the picture alone cannot give them back. */
const HOLDING: ReadonlySet<Signal> = new Set<Signal>([
  'kelvin',
  'tint',
  'cieX',
  'cieY',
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

function layOut(compiled: readonly CompiledFixture[]) {
  const byLine = heldRuns(compiled);
  const runs = [...byLine.values()];
  const values = new Float64Array(runs.reduce((sum, { length }) => sum + length, 0));
  const held: HeldValues = { index: [...byLine.keys()].join('\n'), values };
  return { signals: compiled.map(({ signals }) => signals), runs, held };
}

/** A layout lasts until a fixture is compiled again, so that saving makes no garbage. */
const layouts = new WeakMap<readonly CompiledFixture[], ReturnType<typeof layOut>>();

/** The result is reused. */
export function saveHeld(compiled: readonly CompiledFixture[]): HeldValues {
  let layout = layouts.get(compiled);
  if (!layout?.signals.every((signals, at) => signals === compiled[at].signals)) {
    layout = layOut(compiled);
    layouts.set(compiled, layout);
  }
  const { runs, held } = layout;
  for (let run = 0, at = 0; run < runs.length; at += runs[run++].length) held.values.set(runs[run], at);
  return held;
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
