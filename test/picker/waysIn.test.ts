import { expect, test } from 'vitest';

import { tempFolder } from '../support/cli';
import { paintedClip } from '../support/clips';
import { KEY, openShow, TUNGSTEN, TUNGSTEN_KEY, white } from './open';

test('a typed 3200 K and the user’s swatches survive a restart', async () => {
  const app = await openShow({ fixtures: [KEY] });
  const savedNames = () => app.saved().project.swatches.map(({ name }) => name);
  await app.pick();
  await app.press('Swatches');
  await app.press(/^Blue:/);
  await app.expectWire([0, 0, 255]);
  await app.press('Save colour');
  await app.type('Siren');
  await app.press('CCT + tint');
  await app.setNumber('Kelvin', 3200);
  for (const name of ['HSI', 'RGB', 'Swatches', 'Save colour', 'Save']) await app.press(name);
  expect(await app.axe()).toEqual([]);

  for (const name of ['Edit', /^Edit Swatch 2/, 'Move earlier', 'Rename']) await app.press(name);
  await app.type('Practical');
  await app.press('Done');
  await expect.poll(savedNames).toEqual(['Practical', 'Siren']);

  await app.restart();
  await app.press(/^Colour of Key: 3200 K,/);
  await app.expectReadout('3200 K Tint 0');
  await app.press('Swatches');
  await app.control('Practical: 3200 K, 255 190 122').waitFor();
  await app.page.getByRole('group', { name: 'Recent' }).getByText('3200 K').waitFor();
  expect(app.saved().fixtures[0].colour.value).toEqual(white(3200));

  await app.longPress(app.control(/^Siren/), app.control('Delete'));
  await app.press('Delete');
  await expect.poll(savedNames).toEqual(['Practical']);
});

test('a meter’s xy is matched, other text is refused, and a copy pastes back', async () => {
  const app = await openShow({ fixtures: [TUNGSTEN_KEY] }, { input: 'mouse' });
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.pick();
  await app.press(app.text('CIE xy'));
  await app.type('warmish');
  await app.text('That is not a colour').waitFor();
  await app.expectWire(TUNGSTEN);
  await app.type('xy 0.4369 0.4041');
  await app.expectReadout('CIE xy 0.4369 0.4041');
  const metered = await app.readouts();
  expect(Math.abs(metered.kelvin - 3000)).toBeLessThanOrEqual(2);
  await app.expectWire(metered.rgb);

  await app.press('Eyedropper, paste and copy');
  await app.press(/^Copy/);
  await expect.poll(() => app.page.evaluate('navigator.clipboard.readText()')).toMatch(/^300\d/);
  await app.press('6500 K');
  await app.expectReadout('6500 K');
  await app.page.keyboard.press('ControlOrMeta+v');
  await expect.poll(app.readouts).toEqual(metered);
});

test('the eyedropper takes the colour that the panned picture shows under the finger', async () => {
  const [left, right] = [
    [200, 40, 20],
    [20, 80, 220],
  ];
  const videoUri = await paintedClip(tempFolder(), (x) => (x < 32 ? left : right), { frames: 5 });
  const app = await openShow({ fixtures: [TUNGSTEN_KEY], source: { videoUri }, project: { grade: { pan: 90 } } });
  await app.pick();
  await app.press('Eyedropper, paste and copy');
  await app.press(/^Eyedropper Take/);
  for (const [across, rgb] of [
    [0.1, right],
    [0.6, left],
  ]) {
    // The first touches may come before the preview's first frame.
    const missAfterTouch = async () => {
      await app.dragAndHold('Place on the picture', [across, 0.3], [across, 0.7]);
      await app.pointer.up();
      return Math.max(...rgb.map((part, at) => Math.abs(part - app.receiver.levels(1)[at])));
    };
    await expect.poll(missAfterTouch).toBeLessThan(6);
  }
});
