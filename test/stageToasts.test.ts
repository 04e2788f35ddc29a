// A toast that lay over a control would take the tap meant for it.
import { join } from 'node:path';
import { expect, it } from 'vitest';

import { pointIn, SIZES, type App } from './support/app';
import { tempFolder } from './support/cli';
import { generatedClip } from './support/clips';
import { openRig } from './support/rig';

const WINDOWS = Object.values(SIZES).flatMap((size) => [size, { width: size.height, height: size.width }]);
const CONTROLS = ['button', 'switch', 'slider', 'checkbox', 'radio', 'tab'].map((role) => `[role=${role}]`).join();

/** Waits for the toast, and names the controls that it hides any part of. */
const controlsUnder = (app: App, hasText: string) =>
  app.page
    .getByRole('alert')
    .filter({ hasText })
    .evaluate((toast, controls) => {
      const { left, right, top, bottom } = toast.getBoundingClientRect();
      const under = new Set<Element>();
      for (let x = left + 1; x < right; x += 4)
        for (let y = top + 1; y < bottom; y += 4) document.elementsFromPoint(x, y).forEach((each) => under.add(each));
      return [...under]
        .filter((each) => each.matches(controls) && !toast.contains(each))
        .map((control) => control.ariaLabel ?? control.textContent);
    }, CONTROLS);

it.each(['64x36', '320x20'])('keeps toasts off the Stage’s controls in every window, with a %s clip', async (size) => {
  const videoUri = await generatedClip(join(tempFolder(), 'red.mp4'), `color=red:s=${size}:d=1`);
  const fixtures = [{ name: 'Key', profileId: 'bundled:generic/rgb', rect: { x: 0.3, y: 0, w: 0.4, h: 1 } }];
  const { app } = await openRig({ sources: [{ videoUri }], fixtures }, { input: 'mouse' });
  const picture = app.page.getByRole('img', { name: 'Live picture' });
  // Zooming brings out Fit, the one button on the picture.
  await picture.hover({ force: true });
  await app.page.mouse.wheel(0, -100);
  await app.control('Fit').waitFor();
  await app.press(/^Key 1\//);

  for (const { width, height } of WINDOWS) {
    await app.page.setViewportSize({ width, height });
    await app.press('Lock');
    await app.drag(await pointIn(picture), { dx: -30, dy: 0 });
    expect.soft(await controlsUnder(app, 'The Stage is locked'), `${width}×${height}`).toEqual([]);
    await app.press('Unlock', 'Fixture options', 'Remove');
    expect.soft(await controlsUnder(app, 'Removed “Key”'), `${width}×${height}`).toEqual([]);
    await app.press(app.page.getByRole('alert').getByRole('button', { name: 'Undo' }));
  }
  expect(app.errors).toEqual([]);
});
