import { expect, onTestFinished, test } from 'vitest';

import { pointIn } from '../support/app';
import { tempFolder } from '../support/cli';
import { paintedClip } from '../support/clips';
import { controlLevels, startConsole } from '../support/console';
import { goTo } from '../support/rig';
import { KEY, openShow, TUNGSTEN, TUNGSTEN_KEY, white } from './open';

const DAYLIGHT = [255, 238, 228];

test('compare, Blind, Done and undo act on the wire', async () => {
  const app = await openShow({ fixtures: [TUNGSTEN_KEY] });
  await app.pick();
  await app.press('5600 K');
  await app.expectWire(DAYLIGHT);
  await app.page.getByRole('img', { name: /Blue, 228$/ }).waitFor();

  await app.pointer.down(await pointIn(app.control(/^Old colour/)));
  await app.expectWire(TUNGSTEN);
  await app.pointer.up();
  await app.expectWire(DAYLIGHT);

  app.receiver.clear();
  await app.press('Blind');
  await app.press('2700 K');
  await app.expectReadout('2700 K');
  const sent = app.receiver.frames.length;
  await expect.poll(() => app.receiver.frames.length).toBeGreaterThan(sent + 10);
  expect(new Set(app.receiver.frames.map(({ levels }) => levels[2]))).toEqual(new Set([DAYLIGHT[2]]));
  await app.press('Done');
  await app.expectWire([255, 173, 89]);

  await app.page.keyboard.press('Control+z');
  await app.expectWire(TUNGSTEN);
});

test('the picker says what is sent instead, and why the lamp cannot follow', async () => {
  const app = await openShow({
    fixtures: [{ ...KEY, profileId: 'bundled:generic/bi-colour' }],
    input: { enabled: true, protocol: 'artnet' },
  });
  await app.pick();
  await app.setNumber('Kelvin', 8000);
  await app.text('Outside 2700–6500 K. Sends 6500 K.').waitFor();
  await app.expectWire([255, 255]);
  await app.text('Live on the lamp').waitFor();

  const desk = await startConsole({ protocol: 'artnet' });
  onTestFinished(desk.close);
  desk.hold(10, controlLevels({ master: 0 }));
  await app.text('master is at 0%').waitFor();
  await app.press('Done');
  await app.press('Blackout');
  await app.pick();
  await app.text('Blackout: the lamp can’t follow').waitFor();
  await app.switchOutput();
  await app.text('Output off: the lamp can’t follow').waitFor();
  await app.setLicence({ tier: 'pro', expiresAt: '2020-01-01T00:00:00Z' });
  await app.pick();
  await app.text('No licence: nothing is sent').waitFor();
});

test('as Level, a fire clip flickers a lamp at 2000 K', async () => {
  const flame = (_x, _y, frame) => [255 - 25 * frame, 170 - 25 * frame, 20];
  const videoUri = await paintedClip(tempFolder(), flame, { frames: 6 });
  const app = await openShow({ fixtures: [KEY], source: { videoUri } });
  await app.pick();
  await app.press(/^Colour temperature/);
  await app.keypad(2000);
  await app.press('Use: Filter');
  await app.press(/^Level/);

  // 2000 K is 255, 139, 22 at full.
  const isOnColour = ([r, g, b]) => Math.abs(g - (r * 139) / 255) < 1.5 && Math.abs(b - (r * 22) / 255) < 1.5;
  await expect.poll(() => isOnColour(app.receiver.levels(1, 3))).toBe(true);
  app.receiver.clear();
  await expect.poll(() => new Set(app.receiver.frames.map(({ levels }) => levels[0])).size).toBe(6);
  expect(app.receiver.frames.every(({ levels }) => isOnColour(levels))).toBe(true);

  await app.press('Use: Level');
  await app.press(/^None/);
  await expect.poll(() => app.receiver.levels(1, 1)[0]).toBeGreaterThan(200);
});

test('one colour goes to twelve fixtures, and an unticked one stops following', async () => {
  const tubes = Array.from({ length: 12 }, (_, at) => ({
    ...TUNGSTEN_KEY,
    name: `Tube ${at + 1}`,
    startAddress: 1 + 3 * at,
  }));
  const app = await openShow({ fixtures: [...tubes, { profileId: 'bundled:generic/dimmer', startAddress: 37 }] });
  const times = (count, rgb) => Array(count).fill(rgb).flat();
  await app.pick('Tube 1');
  await app.press('Apply to…');
  await app.press(/^Every Generic RGB/);
  await app.press('Pick for 12 fixtures');
  await app.dragAndHold('Kelvin and tint pad', [0.3, 0.3], [0.791, 0.5]);
  await app.expectWire([...times(12, DAYLIGHT), 0]);
  await app.pointer.up();

  await app.press('Apply to…');
  await app.press(/^Tube 12 /);
  await app.press('Pick for 11 fixtures');
  await app.press('3200 K');
  await app.expectWire([...times(11, TUNGSTEN), ...DAYLIGHT]);
  await app.press('Close');
  await app.expectWire(times(12, TUNGSTEN));
});

test('the Solid generator uses the same picker', async () => {
  const app = await openShow({ fixtures: [KEY], source: { generatorType: 'solid', params: { colour: white(3200) } } });
  await goTo(app, 'Source');
  await app.press(/^Colour: 3200 K/);
  await app.press('5600 K');
  await app.expectWire(DAYLIGHT);
  await app.press('Cancel');
  await app.expectWire(TUNGSTEN);
});

test('a filter’s shortfall is told for white video, since other video sends something else', async () => {
  const app = await openShow({
    fixtures: [{ ...KEY, profileId: 'bundled:generic/bi-colour' }],
    source: { generatorType: 'solid', params: { colour: white(2000) } },
  });
  await app.pick();
  await app.press('4300 K');
  await app.press('⅛ minus green');
  await app.text('This lamp has no tint. White video: 4300 K.').waitFor();
  await expect.poll(() => app.receiver.levels(1, 2)[1]).toBe(0);
});

test('a saturated xy reaches a P3 lamp whole, and is marked on a Rec.709 one', async () => {
  const app = await openShow({ fixtures: [KEY, { ...KEY, name: 'Wide', startAddress: 4, primaries: 'P3' }] });
  await app.pick();
  await app.press('Apply to…');
  await app.press(/^Wide/);
  expect(await app.axe()).toEqual([]);
  await app.press('Pick for 2 fixtures');
  await app.press(app.text('CIE xy'));
  await app.type('xy 0.68 0.32');
  await app.expectReadout('CIE xy 0.6800 0.3200');
  await app.text('1 of 2 can’t make this colour.').waitFor();
  await app.expectWire([255, 0, 0, 233, 0, 0]);
  await app.press('Done');
  await expect.poll(() => app.saved().fixtures[1].colour?.value.xy).toEqual([0.68, 0.32]);
  await app.pick();
  for (const name of ['Apply to…', /^Wide/, 'Pick for 1 fixture']) await app.press(name);
  await app.text('Outside Rec.709. Sends xy 0.6400 0.3300.').waitFor();
});

test('on a phone on its side, the readouts, pad and gels are all in sight', async () => {
  const app = await openShow({ fixtures: [TUNGSTEN_KEY] });
  await app.pick();
  await app.page.setViewportSize({ width: 844, height: 390 });
  const isOnTop = (element) => {
    const { left, width, bottom } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left + width / 2, bottom - 2));
  };
  const parts = [app.text('CIE xy'), app.slider('Kelvin and tint pad'), ...['⅛ minus green', 'Done'].map(app.control)];
  for (const part of parts) await expect.poll(() => part.evaluate(isOnTop)).toBe(true);
});
