import { beforeEach, expect, it, jest } from '@jest/globals';
import { Skia } from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { execFileSync } from 'node:child_process';
import { Dimensions, Linking } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { SCHEMES } from '../../../src/theme/tokens';
import { GLOWWORM, zipped } from '../../support/gdtf';
import { device, lastLevels, putClip } from './device';
import { launch, press, wait } from './launch';

const shows = (text: string | RegExp) => expect(screen.getAllByText(text)).not.toEqual([]);
const turnTo = (width: number, height: number) =>
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));

const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level));
const shaders = jest.spyOn(Skia.RuntimeEffect, 'Make');
const images = jest.spyOn(Skia.Data, 'fromBytes');
const drew = (pixels: number, rgb: number[]) =>
  images.mock.calls.some(([bytes]) => bytes.length === pixels * 4 && bytes.subarray(0, 3).join() === rgb.join());

// Metro would compile the stylesheet. With it, a class that only a browser understands is a warning.
beforeEach(() => {
  const tailwind = [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--no-autoprefixer'];
  const env = { ...process.env, NATIVEWIND_OS: 'ios' };
  setupAllComponents();
  registerCSS(execFileSync(process.execPath, tailwind, { env, encoding: 'utf8', stdio: 'pipe' }), { inlineRem: 16 });
  turnTo(390, 844);
});

async function runFirstShow() {
  expect(screen.getByText('No projects yet')).toHaveStyle({ color: SCHEMES.dark.plain });
  await press('Licence', 'Get Pro', 'Back', 'Create', 'Add fixture', /^RGB$/, /^Add/);
  device.picked = putClip(`${Paths.cache.uri}Drive.mov`);
  await press('Menu', 'Source', 'Photo library', 'Not now', 'Back', 'Output');
  expect(lastLevels()).toEqual([200, 100, 50]);
  expect([drew(768 * 432, [200, 100, 50]), drew(1, [200, 100, 50])]).toEqual([true, true]);
  expect(shaders.mock.results.map(({ value }) => !!value)).toEqual([true]);

  // Large text must not cut "Output on" short on a narrow phone.
  turnTo(320, 640);
  expect(screen.getByText('Output on')).toHaveProp('maxFontSizeMultiplier', 1);
  turnTo(390, 844);
  expect(screen.getByText('Output on')).toHaveProp('maxFontSizeMultiplier', 1.1875);
}

async function visitSources() {
  device.cameraAllowed = false;
  await press('Add source', 'Camera', 'Back camera');
  shows('Enable camera in Settings');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Generators', 'Television');
  expect(lastLevels()).toEqual([200, 100, 50]);
  await press('Back', /^Source 2: Television/);
  expect(lastLevels()).not.toEqual([200, 100, 50]);
  await press(/^Source 1: Drive/, 'Back to one', /^Master: /, '5', '0', 'Set');
  expect(lastLevels()).toEqual([100, 50, 25]);
  await press(/^Master: /, '1', '0', '0', 'Set', /^Time: /, 'Close');
  await press('Menu', 'Source', /^Source 2: /, 'Delete source', 'Delete', 'Back');
}

async function visitEditors() {
  await press('Lock', 'Lock', 'Identify', 'Stop', 'Patch and position', 'Pixels', 'Patch and position');
  await press(
    'Edit',
    'Cells',
    'Curves',
    'Colour',
    /^Colour of/,
    'HSI',
    'RGB',
    'Swatches',
    'CCT + tint',
    /^Kelvin: /,
    'Close',
    'Cancel',
    'Back',
  );
  await press('Menu', 'Add fixture', 'New profile');
  shows('Profile builder');
  device.picked = { uri: `${Paths.cache.uri}patch.csv`, name: 'patch.csv' };
  new File(device.picked.uri).write('Name,Universe,Address,Profile\nKey,2,1,Generic Dimmer\n');
  await press('Back', 'Import CSV', 'Choose file');
  shows(/Key/);
  device.picked = { uri: `${Paths.cache.uri}lamp.gdtf`, name: 'lamp.gdtf' };
  new File(device.picked.uri).write(zipped(GLOWWORM));
  await press('Back', 'Import GDTF');
  shows('6 channels, 2 pixels');
  if (screen.queryByRole('button', { name: 'Close' })) await press('Close');
  await press('Back');
}

async function visitTheRest() {
  const titles = {
    Grade: 'Grade',
    Test: 'Test / Merge',
    Output: 'Output settings',
    'Input Control': 'Input Control',
    Settings: 'Settings',
  };
  for (const [item, title] of Object.entries(titles)) {
    await press('Menu', item);
    expect(screen.getAllByRole('heading', { name: title })).not.toEqual([]);
    await press('Back');
  }
}

// One test, since the app's stores and its show last as long as the app does.
it('runs a first show and every screen on a phone and a tablet, with no warning', async () => {
  await launch();
  await runFirstShow();
  for (const [width, height] of [
    [390, 844],
    [1180, 820],
  ]) {
    turnTo(width, height);
    await visitSources();
    await visitEditors();
    await visitTheRest();
  }
  expect(lastLevels()).toEqual([200, 100, 50]);

  const url = `${Paths.cache.uri}Night.dapple`;
  new File(url).write('{"project":{"name":"Night"}}');
  await press('Output');
  Linking.addEventListener.mock.calls.forEach(([, listener]) => act(() => listener({ url })));
  await wait();
  shows('Night');
  expect([...getWarnings()]).toEqual([]);
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
