import { expect, test } from 'vitest';

import { KEY, openShow, TUNGSTEN, TUNGSTEN_KEY, white } from './open';

/** Each drag stays among the whites, where Kelvin, tint and RGB all have a reading that it changes. */
const DRAGS = {
  'CCT + tint': [
    ['Kelvin and tint pad', [0.5, 0.5], [0.8, 0.3], ['kelvin', 'tint']],
    ['Kelvin', [0.9], [0.6], ['kelvin']],
    ['Tint', [0.7], [0.4], ['tint']],
    ['Intensity', [0.4], [0.75], []],
  ],
  HSI: [
    ['Hue and saturation wheel', [0.4, 0.6], [0.6, 0.25], ['kelvin', 'tint']],
    ['Hue', [0.5], [0.15], ['kelvin', 'tint']],
    ['Saturation', [0.6], [0.25], ['kelvin', 'tint']],
    ['Intensity', [0.4], [0.98], []],
  ],
  RGB: [
    ['Red', [0.5], [0.82], ['kelvin', 'tint']],
    ['Green', [0.4], [0.72], ['kelvin', 'tint']],
    ['Blue', [0.8], [0.5], ['kelvin', 'tint']],
  ],
};

test.each(['touch', 'mouse'])(
  'by %s, each control moves the readouts and the lamp before it is let go',
  async (input) => {
    const app = await openShow({ fixtures: [TUNGSTEN_KEY] }, { input, size: input === 'touch' ? 'phone' : 'tablet' });
    await app.pick();
    for (const [tab, drags] of Object.entries(DRAGS)) {
      await app.press(tab);
      for (const [name, from, to, changing] of drags) {
        const before = await app.readouts();
        await app.dragAndHold(name, from, to);
        const lagging = async () => {
          const now = await app.readouts();
          const still = [...changing, 'rgb'].filter((figure) => String(now[figure]) === String(before[figure]));
          return String(app.receiver.levels(1, 3)) === String(now.rgb) ? still : [...still, 'wire'];
        };
        await expect.poll(lagging, { message: name }).toEqual([]);
        await app.pointer.up();
      }
    }
    await app.press('Cancel');
    await app.expectWire(TUNGSTEN);
    expect(app.errors).toEqual([]);
  },
);

test('every control has a value and works from the keyboard', async () => {
  const app = await openShow({ fixtures: [TUNGSTEN_KEY] }, { input: 'mouse', theme: 'light' });
  await app.control(/^Colour of Key/).press('Enter');

  async function presses(name, key, value) {
    await app.slider(name).press(key);
    await expect.poll(() => app.slider(name).getAttribute('aria-valuetext')).toBe(value);
    await app.expectWire((await app.readouts()).rgb);
  }

  await presses('Kelvin and tint pad', 'ArrowRight', '3250 K, tint 0');
  await presses('Kelvin and tint pad', 'Shift+ArrowUp', '3250 K, tint +10');
  await presses('Kelvin', 'Shift+ArrowLeft', '2750 K');
  await presses('Tint', 'ArrowLeft', '9');
  await presses('Intensity', 'ArrowDown', '99%');
  await app.slider('Kelvin').focus();
  await app.page.keyboard.type('4150\n');
  await app.expectReadout('4150 K Tint +9');
  await app.control('5600 K').press('Space');
  await app.expectReadout('5600 K Tint +9');
  expect(await app.axe()).toEqual([]);

  await app.control('RGB').press('Enter');
  await app.type('#12');
  await app.text('Use six digits').waitFor();
  await app.type('f5000a');
  await presses('Red', 'Shift+ArrowRight', '255');
  await presses('Green', 'Shift+ArrowRight', '10');
  await presses('Green', 'Shift+ArrowLeft', '0');
  await presses('Blue', 'Shift+ArrowLeft', '0');
  await app.expectReadout('– K Tint – Too far from white');

  await app.control('HSI').press('Space');
  await presses('Hue and saturation wheel', 'ArrowLeft', 'Hue 359°, saturation 100%');
  await presses('Hue and saturation wheel', 'Shift+ArrowDown', 'Hue 359°, saturation 90%');
  await presses('Hue', 'Shift+ArrowLeft', '349°');
  await app.setNumber('Saturation', 0);
  await presses('Saturation', 'Shift+ArrowRight', '10%');
  await app.expectReadout('HSI 349 10 100');
  expect(await app.axe()).toEqual([]);
});

test('a drag catches on a preset, and becomes fine away from its slider', async () => {
  const app = await openShow({ fixtures: [TUNGSTEN_KEY] }, { input: 'mouse' });
  await app.pick();
  await app.dragAndHold('Kelvin and tint pad', [0.2, 0.2], [0.709, 0.51]);
  await app.pointer.up();
  await app.expectReadout('4300 K Tint 0');

  const { x, y } = await app.dragAndHold('Tint', [0.2], [0.5]);
  await app.pointer.move({ x, y: y - 200 });
  await app.pointer.move({ x: x + 50, y: y - 200 });
  await expect.poll(async () => (await app.readouts()).tint).toMatch(/^\+[2-6]$/);
});

test('“4300 K, an eighth minus green” takes four taps on a small phone, with no scrolling', async () => {
  const app = await openShow({ fixtures: [{ ...KEY, profileId: 'bundled:generic/cct-rgbw' }] }, { size: 'small' });
  for (const name of [/^Colour of Key/, '4300 K', '⅛ minus green', 'Done']) {
    const control = app.control(name);
    const isUncovered = (element) => {
      const { left, width, bottom } = element.getBoundingClientRect();
      return element.contains(element.ownerDocument.elementFromPoint(left + width / 2, bottom - 2));
    };
    await expect.poll(() => control.evaluate(isUncovered), { message: String(name) }).toBe(true);
    if (name === 'Done') await app.text('through the lamp’s own white').waitFor();
    await app.press(control);
  }
  // Dimmer, CCT over 2,800–10,000 K, tint, the crossfade at white, and no colour emitters.
  await app.expectWire([255, 53, 112, 0, 0, 0, 0, 0]);
  await expect.poll(() => app.saved().fixtures[0].colour).toEqual({ use: 'fixed', value: white(4300, -0.0025) });
});
