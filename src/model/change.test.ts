import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyChange, changeBetween } from './change';
import { fixtureSchema } from './schema/fixture';
import { projectSchema } from './schema/project';

const pool = [...'abcdef'].map((id) =>
  fixtureSchema.parse({ id, name: id, profileId: 'p', modeName: 'm', pixelCols: 1, pixelRows: 1 }),
);
const empty = projectSchema.parse({});

test('a drag carries one field, and leaves the rest identical', () => {
  const before = { ...empty, fixtures: pool };
  const rect = { x: 0.1, y: 0.1, w: 0.5, h: 0.5 };
  const change = changeBetween(before, { ...before, fixtures: pool.with(2, { ...pool[2], rect }) });
  expect(change).toEqual({ fixtures: [{ id: 'c', rect }] });

  const after = applyChange(before, structuredClone(change));
  expect(after.fixtures[1]).toBe(pool[1]);
  expect(after.fixtures[2].curves).toBe(pool[2].curves);
});

test('any additions, removals, moves and edits arrive whole', () => {
  const fixtures = fc
    .tuple(fc.shuffledSubarray(pool), fc.subarray(pool))
    .map(([list, dimmed]) => list.map((fixture) => (dimmed.includes(fixture) ? { ...fixture, dimmer: 0.5 } : fixture)));
  fc.assert(
    fc.property(fixtures, fixtures, (first, second) => {
      const [before, after] = [first, second].map((list) => ({ ...empty, fixtures: list }));
      expect(applyChange(before, structuredClone(changeBetween(before, after)))).toEqual(after);
    }),
  );
});
