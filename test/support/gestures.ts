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

  return {
    pointer,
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
