import { expect, test } from 'vitest';

import { KEY, openShow, TUNGSTEN, TUNGSTEN_KEY } from './open';

const WHITE_VIDEO = { generatorType: 'solid', params: { colour: { model: 'rgb', r: 255, g: 255, b: 255 } } };
const FULL = [255, 255, 255];
/** Under a match of 3200 K read as 3050 K: a pick of 3200 K, and white video. */
const [MATCHED_PICK, MATCHED_VIDEO] = [
  [255, 195, 132],
  [237, 243, 255],
];

test('a meter’s reading corrects the video and later picks, and can be copied, refined and cleared', async () => {
  const app = await openShow({ fixtures: [KEY, { ...KEY, name: 'Fill', startAddress: 4 }], source: WHITE_VIDEO });
  await app.pick();
  for (const name of ['3200 K', /^Use: /, /^None/]) await app.press(name);
  await app.expectWire(FULL);
  await app.press('Meter reads…');
  await app.expectWire([...TUNGSTEN, ...FULL]);
  expect(await app.axe()).toEqual([]);
  await app.keypad(5030);
  await app.text('5030 K is a long way from 3200 K').waitFor();
  await app.press('Type again');
  await app.keypad(3050);
  await app.expectWire([...MATCHED_VIDEO, ...FULL]);
  for (const name of ['Meter reads…', 'Copy to 1 alike', 'Done']) await app.press(name);
  const match = { asked: { kelvin: 3200, duv: 0 }, read: { kelvin: 3050, duv: 0 } };
  await expect.poll(() => app.saved().fixtures).toMatchObject([{ match, colour: null }, { match }]);

  await app.pick();
  await app.press('3200 K');
  await app.expectWire([...MATCHED_PICK, ...MATCHED_VIDEO]);
  await app.text('Matched: sends 3366 K.').waitFor();
  await app.expectReadout('3200 K Tint 0');
  for (const name of ['Meter reads…', 'Duv']) await app.press(name);
  await app.keypad(3200, 'Next');
  await app.keypad('.002');
  await app.text('Matched: sends 3377 K −11.').waitFor();
  for (const name of ['Meter reads…', 'xy']) await app.press(name);
  await app.page.keyboard.type('.4234\n.399\n', { delay: 20 });
  await app.text('is held at').waitFor({ state: 'detached' });
  await app.text(/Matched: sends 337\d K −1[12]\./).waitFor();

  for (const name of ['Meter reads…', 'Clear match']) await app.press(name);
  await app.expectWire(TUNGSTEN);
  await app.press('Cancel');
  await app.expectWire([...MATCHED_VIDEO, ...MATCHED_VIDEO]);
});

test('past a SkyPanel’s own white, one tap has the emitters mix it, and a gel goes on and comes off', async () => {
  const app = await openShow({ fixtures: [{ ...TUNGSTEN_KEY, profileId: 'ofl:arri/skypanel-s60c' }] });
  await app.pick();
  await app.press('½ CTB');
  await app.expectWire([255, 52, 133, 0, 0, 0, 0]);
  await app.press('Take off ½ CTB');
  await app.expectReadout('3200 K');
  await app.setNumber('Kelvin', 2000);
  await app.text('Its own white stops at 2800 K.').waitFor();
  await app.press('Mix it from colours');
  await app.expectWire([255, 0, 133, 255, 255, 139, 22]);
  await app.setNumber('Intensity', 0);
  await app.press('4300 K');
  await app.expectReadout('4300 K');
  await app.text('Intensity is 0%, so the lamp is dark.').waitFor();
});

test('a phone shows every control of the CCT tab, and a narrow one cuts no text and says that there is more', async () => {
  const app = await openShow({ fixtures: [TUNGSTEN_KEY] });
  await app.pick();
  const gapAboveFooter = async () => {
    const [slider, done] = [await app.slider('Intensity').boundingBox(), await app.control('Done').boundingBox()];
    return done.y - slider.y - slider.height;
  };
  await expect.poll(gapAboveFooter).toBeGreaterThan(8);

  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.text(/^More$/).waitFor();
  const isWhole = (text) => text.scrollWidth <= text.clientWidth && text.clientHeight < 20;
  for (const text of ['Apply to…', /^255 190 122$/, '#FFBE7A', '0.4234 0.3990']) {
    expect(await app.text(text).evaluate(isWhole), String(text)).toBe(true);
  }
});
