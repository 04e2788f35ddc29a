import { expect, test } from 'vitest';

import { openRig } from './support/rig';
import { tour, TOUR_PROJECT } from './support/tour';

const CONTROLS = 'input, [role=button], [role=switch], [role=tab], [role=radio], [role=checkbox], [role=slider]';

function awkward(controls) {
  return controls.flatMap((control) => {
    const { width, height, left, right } = control.getBoundingClientRect();
    const scrollsSideways = (box) =>
      box && (getComputedStyle(box).overflowX === 'auto' || scrollsSideways(box.parentElement));
    const name = control.ariaLabel ?? control.textContent;
    if (Math.min(width, height) < 43.5) return `${name} is ${width}×${height}`;
    return (left < 0 || right > innerWidth) && !scrollsSideways(control) ? `${name} is off the screen` : [];
  });
}

test.each([
  ['small', 'dark'],
  ['phone', 'light'],
  ['tablet', 'dark'],
])(
  'every screen at %s size, %s, has thumb-sized controls in view, passes axe-core and calls no other host',
  { timeout: 300_000 },
  async (size, theme) => {
    const { app } = await openRig(TOUR_PROJECT, { size, theme });
    const controls = app.page.locator(CONTROLS).filter({ visible: true });
    for await (const screen of tour(app)) {
      await expect.poll(() => controls.evaluateAll(awkward), { message: screen }).toEqual([]);
      await expect.poll(app.axe, { message: screen, timeout: 60_000 }).toEqual([]);
    }
    expect(app.errors).toEqual([]);
    const fetched = await app.page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    expect(new Set(fetched.map((address) => new URL(address).hostname))).toEqual(new Set(['127.0.0.1']));
  },
);
