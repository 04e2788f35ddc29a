import { expect, test } from 'vitest';

import { pointIn } from './support/app';
import { LAMP_LEVELS, oneLamp } from './support/oneLamp';
import { openRig } from './support/rig';

const { source, fixtures } = oneLamp();

async function openSending(more = []) {
  const { app, wire } = await openRig({ source, fixtures: [...fixtures, ...more] });
  await app.press('Output');
  await expect.poll(() => wire.levels(1, 3)).toEqual(LAMP_LEVELS);
  return { app, wire };
}

/** A finger that lifts at speed, and at once a tap. The events carry their own times, so load cannot slow them. */
async function flickThenTap(app, from, [dx, dy], target) {
  const session = await app.page.context().newCDPSession(app.page);
  const start = Date.now() / 1000;
  const moves = [1, 2, 3, 4, 5].map((step) => ['touchMove', { x: from.x + step * dx, y: from.y + step * dy }]);
  const events = [['touchStart', from], ...moves, ['touchEnd'], ['touchStart', target], ['touchEnd']];
  for (const [at, [type, ...touchPoints]] of events.entries()) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: start + at / 100 });
  }
}

test('when a screen crashes, the show goes on and Output off still works', async () => {
  const { app, wire } = await openSending();
  await app.page.evaluate(() => {
    globalThis.workingImageData = ImageData;
    globalThis.ImageData = function () {
      throw new RangeError('Out of memory at ImageData creation');
    };
  });
  await app.press(/^Colour of Key:/);
  await app.text('The show goes on, and Output is still on.').waitFor();

  wire.clear();
  await expect.poll(() => wire.frames.length).toBeGreaterThan(20);
  expect(new Set(wire.frames.map(({ levels }) => levels.slice(0, 3).join()))).toEqual(new Set([LAMP_LEVELS.join()]));
  expect(await app.axe()).toEqual([]);

  await app.press('Output off');
  await expect.poll(() => wire.terminated.length).toBe(3);
  await app.text('Output is off.').waitFor();

  await app.page.evaluate(() => void (globalThis.ImageData = globalThis.workingImageData));
  await app.press('Reopen');
  await app.control(/^Colour of Key:.* 200 100 50$/).waitFor();
});

test('one tap switches Output off while a list is still gliding', async () => {
  const pars = Array.from({ length: 100 }, (_, at) => ({ profileId: 'bundled:generic/dimmer', startAddress: 4 + at }));
  const { app, wire } = await openSending(pars);
  await flickThenTap(app, { x: 240, y: 700 }, [0, -50], await pointIn(app.control('Output')));
  await expect.poll(() => wire.terminated.length).toBe(3);

  for (const [key, shown] of [
    ['Enter', 'Output off'],
    ['Space', 'Output on'],
  ]) {
    await app.text(shown).waitFor();
    await app.control('Output').press(key);
  }
  await expect.poll(() => wire.terminated.length).toBe(6);
});

test('a tap straight after a flick across the colour pad counts', async () => {
  const { app } = await openSending();
  await app.press(/^Colour of Key:/);
  const pad = app.page.getByRole('slider', { name: 'Kelvin and tint pad' });
  await flickThenTap(app, await pointIn(pad, 0.1), [50, 0], await pointIn(app.control('Done')));
  await expect.poll(() => pad.count()).toBe(0);
});
