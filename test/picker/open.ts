import { expect } from 'vitest';

import { pointIn } from '../support/app';
import { openRig } from '../support/rig';

export const white = (kelvin, duv = 0, intensity = 1) => ({ model: 'cct', kelvin, duv, intensity });

export const TUNGSTEN = [255, 190, 122];
export const KEY = { name: 'Key', profileId: 'bundled:generic/rgb' };
export const TUNGSTEN_KEY = { ...KEY, colour: { use: 'fixed', value: white(3200) } };

/** Opens a project's Stage with Output on, sending to a receiver. */
export async function openShow(project, options = {}) {
  const { app, wire: receiver } = await openRig(project, options);
  const switchOutput = () => app.press(app.page.getByRole('switch', { name: /^Output/ }).last());
  await switchOutput();

  const slider = (name) => app.page.getByRole('slider', { name, exact: true }).last();

  async function readouts() {
    const text = (await app.page.getByRole('group', { name: 'Readouts' }).innerText()).replace(/\s+/g, ' ');
    const [, kelvin, tint, rgb] = /(\S+) K Tint (\S+) .*RGB (\d+ \d+ \d+)/.exec(text);
    return { text, kelvin, tint, rgb: rgb.split(' ').map(Number) };
  }

  return {
    ...app,
    receiver,
    slider,
    readouts,
    switchOutput,
    pick: (name = 'Key') => app.press(new RegExp(`^Colour of ${name}:`)),
    expectWire: (levels) => expect.poll(() => receiver.levels(1, levels.length)).toEqual(levels),
    expectReadout: (text) => expect.poll(async () => (await readouts()).text).toContain(text),
    /** Drags between two places on a control, and stays down. */
    async dragAndHold(name, from, to) {
      const [start, end] = [await pointIn(slider(name), ...from), await pointIn(slider(name), ...to)];
      await app.pointer.down(start);
      for (const along of [0.5, 0.75, 1]) {
        await app.pointer.move({ x: start.x + (end.x - start.x) * along, y: start.y + (end.y - start.y) * along });
      }
      return end;
    },
    async type(text) {
      await app.page.getByRole('textbox').last().fill(text);
      await app.page.keyboard.press('Enter');
    },
  };
}
