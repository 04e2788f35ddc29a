import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyColour, anyXy } from '../../test/support/colours';
import { colourSchema } from '../model/schema/colour';
import { storable } from './adjust';
import { copyText } from './format';
import { parseColour } from './parse';
import { isVisible } from './readout';

const INTENSITY = 0.4;
const white = (kelvin, duv = 0, intensity = INTENSITY) => ({ model: 'cct', kelvin, duv, intensity });

const SPELLINGS = [
  [
    { model: 'rgb', r: 255, g: 180, b: 107 },
    ['#FFB46B', 'ffb46b', '0xFFB46B', '255, 180, 107', '255,180,107', '255;180;107', '255\t180\t107\r\n'],
  ],
  [{ model: 'rgb', r: 0, g: 0, b: 255 }, ['0,0,255', 'rgb(0 0 255)', 'RGB(0, 0, 255)', '"0, 0, 255"', '#00f']],
  [white(3200), ['3200K', '\ufeff 3200\u00a0k ', '3,200 K', '3.200K', '3 200 K', '3200°K', '3200 Kelvin', '3200K -0']],
  [white(4300), ['4300', '4,300', 'CCT 4300']],
  [white(4264.392), ['3200K 1/2 CTB', '3200 ½ ctb', '3200K + 1/2 CTB', '3200K, half CTB', '3200K CTB 1/2']],
  [white(3723.404, -0.0025, 0.5), ['5600K -1/8 1/4 CTO 1/8 CTO 50%', '5600K 1/4CTO+1/8CTO -1/8 at 50%']],
  [white(3200, 0.002), ['3200 k +10', '3200K+10', '3200K, 10', '3200K tint +10', '3200K +10%', '3200K + 10']],
  [
    white(4300, -0.0025),
    ['4300K -1/8', '4300 -1/8', '4300k −⅛', '4300 K −12.5', '4300K -12,5', '4300 K, ⅛ Minus Green'],
  ],
  [white(4300, 0.02), ['4300K +full', '4300K +100', '4300K full plus green']],
  [
    white(5600, -0.003),
    [
      '5600K duv -0.003',
      '5600K\t-0.003',
      '5600K duv -3E-03',
      '5600K, DUV, -0.003',
      '5600K Δuv=-0,003',
      'CCT: 5600K Duv: -.003',
    ],
  ],
  [white(5600, 0, 0.5), ['5600K 50%', '5600K @ 50 %', '5600K +0 at 50%']],
  [
    { model: 'xy', xy: [0.4369, 0.4041], intensity: INTENSITY },
    ['xy 0.4369 0.4041', 'XY(0.4369,0.4041)', 'xy 0,4369 0,4041', 'xy 0,4369; 0,4041', 'x=0.4369 y=0.4041'],
  ],
  [
    { model: 'xy', xy: [0.4369, 0.4041], intensity: INTENSITY },
    ['0.4369 0.4041', '0,4369; 0,4041', '0.4369 0.4041 0.159', '0.4369\t0.4041\t85', 'xyY 0.4369 0.4041 0.5'],
  ],
  [
    { model: 'hsi', hue: 30, saturation: 0.58, intensity: 1 },
    ['hsi 30 58 100', 'HSI(30°, 58%, 100%)', 'hsi,30,58,100'],
  ],
];

test.each(SPELLINGS.flatMap(([colour, texts]) => texts.map((text) => [text, colour])))('reads %j', (text, colour) => {
  expect(parseColour(text, INTENSITY)).toEqual({ colour });
});

test.each([
  '',
  'warm',
  'bad',
  '320',
  '1/2 CTO',
  '3200K 3/4 CTB',
  '3200K -1/2 CTB',
  '3200K 2 CTB',
  '255180',
  '#FFB46',
  '255 180',
  '1 2 3 4',
  '3200K -1/3',
  'NaN K',
  '3200K 1/8',
])('refuses %j with an example', (text) =>
  expect(parseColour(text).problem).toMatch(/^That is not a colour\. Try 3200K/),
);

test.each([
  ['256 0 0', 'Red must be from 0 to 255, not 256. Try 255, 180, 107.'],
  ['0 0 -1', 'Blue must be from 0 to 255'],
  ['900K', 'Kelvin must be from 1000 to 20000'],
  ['3200K +101', 'Tint must be from -100 to 100'],
  ['3200K duv 0.06', 'Duv must be from -0.05 to 0.05'],
  ['3200K at 120%', 'Intensity must be from 0 to 100'],
  ['hsi 361 0 0', 'Hue must be from 0 to 360'],
  ['xy 0.4369 0.04041', 'There is no such colour as xy 0.4369 0.04041.'],
  ['0.04369 0.04041', 'no such colour'],
  ['1.0 0.5 0.2', 'could be xy or RGB'],
  ['0.437 0.404 0.5', 'could be xy or RGB'],
  ['6500K full CTB', 'Those gels go past 20000 K.'],
  ['#00F 1/2 CTO', 'need a colour that has a Kelvin'],
  ['xy 0.3 0', 'y must be from 0.001 to 0.7'],
  ['xy 0.8 0.8', 'y must be from 0.001 to 0.2'],
])('names the number that is out of range in %j', (text, problem) => {
  expect(parseColour(text).problem).toContain(problem);
});

test.each(['0.708 0.292', '0.17 0.797', '0.131 0.046', '0.0743 0.8338', '0.0039 0.6548', '0.7347 0.2653'])(
  'takes the pure colour at xy %s',
  (text) => {
    expect(parseColour(text).colour.xy.join(' ')).toBe(text);
  },
);

test('copied text pastes back as the same colour, whatever the intensity was', () => {
  const property = fc.property(
    fc.oneof(
      anyColour,
      anyXy.filter(({ xy }) => isVisible(xy)),
    ),
    (colour) => {
      expect(parseColour(copyText(colour), INTENSITY)).toEqual({ colour });
    },
  );
  fc.assert(property, { numRuns: 2000 });
});

test('mistyped text gives a message or a colour that a project can hold', () => {
  const mistyped = fc
    .tuple(
      fc.constantFrom(...SPELLINGS.flatMap(([, texts]) => texts)),
      fc.nat(20),
      fc.constantFrom('', ...'019.,- e/k%'),
    )
    .map(([text, at, slip]) => text.slice(0, at) + slip + text.slice(at + 1));
  const property = fc.property(fc.oneof(mistyped, fc.string()), (text) => {
    const { colour, problem } = parseColour(text);
    return colour ? colourSchema.safeParse(storable(colour)).success : problem.includes('Try ');
  });
  fc.assert(property, { numRuns: 4000 });
});
