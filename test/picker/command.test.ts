import { expect, test } from 'vitest';

import { runDapple } from '../support/cli';

const linesOf = ({ stdout }) =>
  stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test('prints the picker’s readouts', async () => {
  const { stdout } = await runDapple(['colour', '4300K', '-1/8']);
  expect(stdout.split('\n')).toEqual([
    'Kelvin  4300 K',
    'Tint    −12.5 (Duv −0.0025 ≈ ⅛ minus green)',
    'RGB     255 215 182',
    'Hex     #FFD7B6',
    'HSI     27 29 100',
    'CIE xy  0.3668 0.3627',
    'Gamut   Inside Rec.709.',
    '',
  ]);
});

test('reads a colour from each line of standard input, skipping empty rows', async () => {
  const result = await runDapple(['colour', '--json'], { input: '\ufeff3200K\r\n\r\n;;\r\n0;0;0\r\n#00F' });
  const none = { kelvin: null, duv: null, tint: null, inGamut: true };
  expect(linesOf(result)).toEqual([
    { rgb: [255, 190, 122], hex: '#FFBE7A', xy: [0.4234, 0.399], kelvin: 3200, duv: 0, tint: 0, inGamut: true },
    { rgb: [0, 0, 0], hex: '#000000', xy: null, ...none },
    { rgb: [0, 0, 255], hex: '#0000FF', xy: [0.15, 0.06], ...none },
  ]);
});

test('adds CTO and CTB, and reads a meter’s bare figures', async () => {
  const input = '3200K full CTB\n6500 full CTO\n4300\n0.4369 0.4041 0.159';
  const kelvins = linesOf(await runDapple(['colour', '--json'], { input })).map(({ kelvin }) => Math.round(kelvin));
  expect(kelvins).toEqual([5698, 3196, 4300, 3001]);
});

test('reads and shows RGB in the given primaries', async () => {
  const input = '255 0 0\nxy 0.265 0.69\nxy 0.17 0.797';
  expect(linesOf(await runDapple(['colour', '--json', '--primaries', 'p3'], { input }))).toMatchObject([
    { xy: [0.68, 0.32] },
    { rgb: [0, 255, 0], inGamut: true },
    { xy: [0.17, 0.797], inGamut: false },
  ]);
});

test.each([
  [['warm'], '', 'That is not a colour. Try 3200K'],
  [[], '3200K\n\n300K', 'Line 3: Kelvin must be from 1000 to 20000'],
  [['3200K', '--primaries', 'aces'], '', '--primaries must be one of 709, P3, 2020'],
  [['3200K', '--jsno'], '', '--jsno is not an option'],
])('refuses %j with input %j', async (args, input, message) => {
  expect(await runDapple(['colour', ...args], { input })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});
