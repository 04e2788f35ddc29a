import { expect, test } from 'vitest';

import { controlLevels, startConsole } from '../support/console';
import { startReceiver } from '../support/receiver';
import { goTo, openRig } from '../support/rig';
import { closing, COLOUR, showOn } from './setup';

let app, receiver;

async function open(screen) {
  ({ app, wire: receiver } = await openRig(showOn([1])));
  await goTo(app, screen);
}

const switchOutput = () => app.press(app.page.getByRole('switch', { name: 'Output' }).last());
const sees = (text) => app.text(text).waitFor();
const chip = (address) => app.control(new RegExp(`^Channel ${address},`));
const chipShows = (address, ...lines) =>
  expect.poll(() => chip(address).innerText()).toMatch(new RegExp(`\n${[address, ...lines].join('\n')}$`));
const wireShows = (universe, levels) => expect.poll(() => receiver.levels(universe, levels.length)).toEqual(levels);

test('Output settings change what leaves, and health says where it goes', async () => {
  await open('Output');
  await sees('Nothing is being sent');
  await switchOutput();
  await wireShows(1, COLOUR);
  await sees(`sACN 1 to ${receiver.target}`);
  await sees(/OK · [1-9]\d* Hz/);

  await app.setNumber('Priority', 0);
  await expect.poll(() => receiver.frames.at(-1).priority).toBe(0);

  const second = closing(await startReceiver());
  const address = app.page.getByLabel('Target address');
  await address.fill('127.0.0.300');
  await app.press('Add');
  await sees(/must be an IPv4 address/);
  expect(await app.axe()).toEqual([]);
  await address.fill(second.target);
  await app.press('Add');
  await app.press(`Remove ${receiver.target}`);
  await expect.poll(() => receiver.terminated).toHaveLength(3);

  await app.press('Art-Net');
  await expect.poll(() => second.frames.at(-1)).toMatchObject({ protocol: 'artnet', wireUniverse: 0 });
  await app.press('Art-Net 1');
  await expect.poll(() => second.frames.at(-1).wireUniverse).toBe(1);
  await sees(`Art-Net 1 (0:0:1) to ${second.target}`);
  await app.setNumber('Frame rate', 30);
  await expect.poll(() => app.saved().output).toMatchObject({ fps: 30, targets: [second.target] });
  await app.press(app.page.getByRole('radiogroup', { name: 'Protocol' }).getByRole('radio', { name: 'Off' }));
  await sees('Choose sACN or Art-Net to send.');
});

test('Input Control shows the console’s channels, and gives control back', async () => {
  await open('Input Control');
  await app.press('Input Control');
  await sees('Waiting for a console');
  await sees(/^127\.0\.0\.1 on /);
  await app.setNumber('Universe', 1);
  await sees(/Universe 1 is also an output universe/);
  await app.setNumber('Universe', 20);

  await app.press(/^Start address/);
  await app.page.keyboard.type('498');
  await sees('Must be from 1 to 497');
  await app.press('Clear');
  await app.keypad(3);
  await app.press('Art-Net');
  await sees(/While Output is off, Dapple answers no ArtPoll/);
  await sees(/port-address 19/);
  await app.press('sACN');

  await switchOutput();
  const desk = closing(await startConsole({ name: 'Gaffer’s desk' }));
  desk.hold(20, [0, 0, ...controlLevels({ master: 51 })]);
  await wireShows(1, [40, 20, 10]);
  await sees('Receiving from Gaffer’s desk');
  const master = app.page.getByRole('listitem').filter({ hasText: 'Master' });
  await expect.poll(() => master.innerText()).toBe('4\nMaster\nDefault 255\n51');
  expect(await app.axe()).toEqual([]);

  desk.stop();
  await sees('The last values from Gaffer’s desk are held.');
  await app.press('Take control');
  await wireShows(1, COLOUR);
});

test('the Play button and the status show what a console is doing', async () => {
  ({ app, wire: receiver } = await openRig(showOn([1], { input: { enabled: true } })));
  await app.press('Pause');
  await app.control('Play').waitFor();
  const desk = closing(await startConsole());
  desk.hold(10, controlLevels({ playback: 255, gain: [1, 1, 1] }));
  await switchOutput();
  await wireShows(1, [0, 0, 0]);
  await sees(/Console sets gain/);
  await app.press('Pause');
  await sees(/A console has playback/);
  expect(receiver.frames.filter(({ levels }) => levels[0] > 0)).toEqual([]);

  desk.hold(10, controlLevels());
  await wireShows(1, COLOUR);
  await app.control('Play').waitFor();
});

test('Test sets, chases, blacks out and releases channels, also where there is no fixture', async () => {
  await open('Test');
  await chipShows(2, 'G', 100);
  await app.control('Channel 2, Lamp, Green 100').waitFor();
  await switchOutput();

  await app.press(chip(3));
  await app.keypad(50, 'Next');
  await app.keypad(99);
  await wireShows(1, [...COLOUR, 99]);
  await chipShows(4, 99);
  await app.control(/^Channel 3, Lamp, Blue, test value/).waitFor();
  expect(await app.axe()).toEqual([]);
  await app.press('Blackout');
  await wireShows(1, [0, 0, 0]);
  await app.press('Blackout');
  await app.press(chip(4));
  await app.press('Release');
  await wireShows(1, [...COLOUR, 0]);

  await app.setNumber('Universe', 7);
  await app.press('Chase');
  const lit = () => receiver.levels(7).indexOf(255) + 1;
  await expect.poll(lit).toBeGreaterThan(1);
  await app.press('Back');
  await sees('Test values lie over the picture in universes 1, 7.');
  for (const name of ['Menu', 'Test']) await app.press(name);
  await app.setNumber('Chase speed', 0);
  await app.control('Chase speed: 0 steps/s').waitFor();
  const stoppedAt = parseInt(await app.text(/^\d+ · Free$/).innerText());
  await app.press('Next channel');
  await expect.poll(lit).toBe(stoppedAt + 1);
  await app.press('Release all');
  await expect.poll(() => receiver.terminated.map(({ universe }) => universe)).toEqual([7, 7, 7]);

  await chip(1).hover();
  await expect.poll(() => app.page.mouse.wheel(0, 8000).then(() => chip(512).count())).toBe(1);
  await app.press(chip(512));
  await app.press('Full');
  await expect.poll(lit).toBe(512);
  await chipShows(512, 255);
});

test('Merge takes the higher or the latest value', async () => {
  await open('Test');
  await sees(/merge it and set Dapple’s priority above the console’s/);
  await switchOutput();
  const desk = closing(await startConsole());
  desk.hold(1, [10, 150, 10, 30]);
  await app.press('HTP');
  await wireShows(1, [200, 150, 50, 30]);
  await sees('Receiving from Test console');
  await chipShows(2, 'G', 150);
  await app.setNumber('Dapple’s priority', 110);
  await expect.poll(() => receiver.frames.at(-1).priority).toBe(110);

  await app.press('LTP');
  await sees(/the latest change wins/);
  await expect.poll(() => app.saved().mergeRules[0]?.mode).toBe('ltp');
  await wireShows(1, [200, 150, 50, 30]);
  desk.hold(1, [11, 150, 10, 30]);
  await wireShows(1, [11, 150, 50, 30]);
  await app.press('Off');
  await wireShows(1, [...COLOUR, 0]);
});

test('Merge with an Art-Net console is set up on its own screen, with advice that fits Art-Net', async () => {
  await open('Output');
  await app.press('Art-Net');
  await switchOutput();
  await app.press('Back');
  await goTo(app, 'Test');
  await sees(/have the console send it to Dapple alone/);
  closing(await startConsole({ protocol: 'artnet' })).hold(1, [10, 150, 10, 30]);
  await app.press('HTP');
  await app.press('Art-Net');
  await wireShows(1, [200, 150, 50, 30]);
  expect(await app.axe()).toEqual([]);
});
