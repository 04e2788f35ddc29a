import { setTimeout } from 'node:timers/promises';
import type { Locator, Page } from 'playwright-core';

export interface Point {
  x: number;
  y: number;
}

/** A point on the page, or an element's centre. */
export type Place = Point | Locator;

const LONG_PRESS_MS = 900;
/** A finger that lifts while moving makes a fling, and Chromium spends the next tap on stopping it. */
const REST_MS = 150;

/** Dates each touch `lateBy` ms later. Taps at machine speed then count as deliberate, and no test waits between them. */
const UNHURRIED = `{
  globalThis.lateBy = 5000;
  const { get } = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
  void Object.defineProperty(PointerEvent.prototype, 'timeStamp', {
    configurable: true,
    get() { return get.call(this) + lateBy; },
  });
}`;
const QUICK_TAP = { heldMs: 50, everyMs: 160 };

/** The point that lies these fractions across and down an element. */
export async function pointIn(element: Locator, across = 0.5, down = 0.5): Promise<Point> {
  await element.scrollIntoViewIfNeeded();
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not on the page.`);
  return { x: box.x + box.width * across, y: box.y + box.height * down };
}

const pointOf = async (place: Place) => ('x' in place ? place : pointIn(place));

/** Real input events, from a finger or the mouse. */
export async function createGestures(page: Page, isTouch: boolean) {
  const session = await page.context().newCDPSession(page);
  await page.addInitScript(UNHURRIED);
  await page.evaluate(UNHURRIED);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...points: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });

  let hasMoved = false;
  const pointer = {
    async down(at: Point) {
      if (isTouch) return void (await touch('touchStart', at));
      await page.mouse.move(at.x, at.y);
      await page.mouse.down();
    },
    async move(to: Point) {
      hasMoved = true;
      await (isTouch ? touch('touchMove', to) : page.mouse.move(to.x, to.y));
    },
    async up() {
      if (isTouch && hasMoved) await page.waitForTimeout(REST_MS);
      hasMoved = false;
      await (isTouch ? touch('touchEnd') : page.mouse.up());
    },
  };

  /** Taps in a hurry. The events carry their own times, so load cannot slow them. */
  async function quickTaps(...points: Point[]): Promise<void> {
    const start = Date.now();
    for (const [at, point] of points.entries()) {
      for (const isDown of [true, false]) {
        const due = start + at * QUICK_TAP.everyMs + (isDown ? 0 : QUICK_TAP.heldMs);
        await setTimeout(Math.max(0, due - Date.now()));
        const timestamp = due / 1000;
        await (isTouch
          ? session.send('Input.dispatchTouchEvent', {
              type: isDown ? 'touchStart' : 'touchEnd',
              touchPoints: isDown ? [point] : [],
              timestamp,
            })
          : session.send('Input.dispatchMouseEvent', {
              type: isDown ? 'mousePressed' : 'mouseReleased',
              ...point,
              button: 'left',
              clickCount: at + 1,
              timestamp,
            }));
        if (at === 0 && isDown) await page.evaluate('lateBy = 0');
      }
    }
    await page.evaluate(UNHURRIED);
  }

  return {
    pointer,
    quickTaps,
    doubleTap: (place: Place) => pointOf(place).then((point) => quickTaps(point, { x: point.x + 3, y: point.y - 2 })),
    /** One event of any number of fingers. */
    touch,
    async drag(from: Place, to: Place | { dx: number; dy: number }, steps = 10): Promise<void> {
      const start = await pointOf(from);
      const end = 'dx' in to ? { x: start.x + to.dx, y: start.y + to.dy } : await pointOf(to);
      await pointer.down(start);
      for (let step = 1; step <= steps; step++) {
        const along = step / steps;
        await pointer.move({ x: start.x + (end.x - start.x) * along, y: start.y + (end.y - start.y) * along });
      }
      await pointer.up();
    },
    /** Holds until `until` appears, or else for a fixed time. */
    async longPress(place: Place, until?: Locator): Promise<void> {
      await pointer.down(await pointOf(place));
      await (until?.waitFor() ?? page.evaluate(`new Promise((resolve) => setTimeout(resolve, ${LONG_PRESS_MS}))`));
      await pointer.up();
    },
  };
}
