import { expect, test } from 'vitest';

import { closing } from './network/setup';
import { controlLevels, startConsole } from './support/console';
import { goTo, openRig } from './support/rig';

const BARS = {
  source: { generatorType: 'colourBars' },
  fixtures: [{ profileId: 'bundled:generic/rgb', pixelCols: 8 }],
};
const [WHITE, YELLOW, BLACK] = [
  [255, 255, 255],
  [255, 255, 0],
  [0, 0, 0],
];

test('the grade and the trackball change the wire, and Reset takes each back', async () => {
  const { app, wire } = await openRig(BARS, { size: 'tablet' });
  const twoCells = () => expect.poll(() => wire.levels(1, 6));
  await app.press('Output');
  await goTo(app, 'Grade');

  await app.setNumber('Red gain', 0.4);
  await twoCells().toEqual([102, 255, 255, 102, 255, 0]);
  await app.press('Reset Gain');
  await app.setNumber('Saturation', 0);
  await twoCells().toEqual([...WHITE, 237, 237, 237]);
  await app.setNumber('Exposure', -1);
  await expect.poll(() => wire.levels(1, 3)).toEqual([188, 188, 188]);
  await app.setNumber('Exposure', -1.25);
  const trackWidth = async (name) => (await app.page.getByRole('slider', { name }).boundingBox()).width;
  expect(await trackWidth('Exposure'), 'a long value must not move the track under a finger').toBe(
    await trackWidth('Saturation'),
  );
  await app.press('Reset Exposure');
  await app.press('Reset Saturation');

  await app.drag(app.page.getByRole('slider', { name: 'Trackball' }), { dx: 60, dy: -20 });
  await twoCells().toEqual([...BLACK, ...WHITE]);
  await expect.poll(() => app.saved().project.grade).toMatchObject({ pan: 45, tilt: 15 });
  await app.press('Reset Pan and tilt');
  await twoCells().toEqual([...WHITE, ...YELLOW]);
  expect(await app.axe()).toEqual([]);
});

test('Grade says that a console is grading, and takes the grade back from a lost one', async () => {
  const { app, wire } = await openRig({ ...BARS, input: { enabled: true } });
  await app.press('Output');
  await goTo(app, 'Grade');
  const desk = closing(await startConsole());
  desk.hold(10, controlLevels({ gain: [128, 128, 1] }));
  await app.text('A console is grading').waitFor();
  await expect.poll(() => wire.levels(1, 3)).toEqual(YELLOW);
  desk.stop();
  await app.press('Take control');
  await expect.poll(() => wire.levels(1, 3)).toEqual(WHITE);
});

test('a generator’s declared parameters are its controls', async () => {
  const { app, wire } = await openRig(BARS);
  await app.press('Output');
  await goTo(app, 'Source');
  await app.setNumber('Level', 40);
  await expect.poll(() => wire.levels(1, 6)).toEqual([102, 102, 102, 102, 102, 0]);

  await app.press('Add source');
  await app.press('Gradient sweep');
  await app.press('Go live');
  for (const colour of [4, 3, 2]) await app.press(`Remove colour ${colour}`);
  await expect.poll(() => wire.levels(1, 6)).toEqual([255, 140, 20, 255, 140, 20]);
  expect(await app.control('Remove colour 1').isDisabled()).toBe(true);
  expect(await app.axe()).toEqual([]);
});
