import { expect, test } from 'vitest';

import { clipSource, startTake } from '../../../test/support/take';

const GREENS = { a: 10, b: 20, c: 30 };

test.each([true, false])('every cut lands while the waiting clips are being made ready (playing: %s)', (playing) => {
  for (let frames = 1; frames < 80; frames += 13) {
    const take = startTake({
      sources: Object.keys(GREENS).map((id) => clipSource(id)),
      fixtures: [{ profileId: 'bundled:generic/rgb' }],
    });
    for (const [id, green] of Object.entries(GREENS)) take.handIn(id, { green, openingPolls: 4, framesPerPoll: 1 });
    take.command({ type: 'play', on: playing });
    take.record(frames);
    for (const sourceId of ['b', 'c', 'a', 'b'] as const) {
      take.set({ sourceId });
      expect(take.record(12, 1).at(-1), `${sourceId}, after ${frames} frames`).toBe(GREENS[sourceId]);
    }
  }
});
