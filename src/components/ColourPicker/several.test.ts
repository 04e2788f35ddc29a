import fc from 'fast-check';
import { expect, test } from 'vitest';

import { makeProject } from '../../../test/support/engine';
import { DAYLIGHT, withPreset } from '../../colour/adjust';
import { formatWhite } from '../../colour/format';
import { readoutOf } from '../../colour/readout';
import { GELS } from '../../colour/tint';
import { patchOf } from '../../model/patch';
import { useToast } from '../../stores/toast';
import { fixturePick } from './fixturePick';
import { INTENSITY, KELVIN, TINT } from './parts';
import { createPick } from './pick';
import { mixedFromColours, warningFor } from './warnings';

const fixed = (kelvin, duv = 0) => ({ colour: { use: 'fixed', value: { model: 'cct', kelvin, duv } } });
const rgb = (r, g, b) => ({ colour: { use: 'fixed', value: { model: 'rgb', r, g, b } } });
const generic = (key) => ({ profileId: `bundled:generic/${key}` });
const QUARTER_CTO = { name: '¼ CTO', mireds: 64 };
const FULL_CTB = { name: 'full CTB', mireds: -137 };

function pickFor(...written) {
  const project = makeProject({ fixtures: written });
  const fixtures = fixturePick(
    project,
    patchOf(project, 'pro'),
    project.fixtures.map(({ id }) => id),
  );
  const pick = createPick(fixtures.start, () => {});
  const selected = () => fixtures.selected(pick.store.getState());
  return {
    ...pick,
    selected,
    preset: (kelvin) => pick.adjust((colour) => withPreset(colour, kelvin)),
    whites: () =>
      selected().map(({ colour }) => colour && `${colour.use} ${formatWhite(readoutOf(colour.value).white)}`),
  };
}

test('gels and steps move each fixture from its own colour, and a pick gives all the same', () => {
  const pick = pickFor(fixed(3200), fixed(5600, 0.002), {}, rgb(255, 0, 0));
  pick.addGel(QUARTER_CTO);
  expect(pick.whites()).toEqual(['fixed 2656 K', 'fixed 4122 K +10', 'filter 4593 K +16', 'fixed –']);
  pick.nudge(KELVIN, 1);
  expect(pick.whites()).toEqual(['fixed 2706 K', 'fixed 4172 K +10', 'filter 4643 K +16', 'fixed –']);
  pick.preset(4300);
  expect(pick.whites()).toEqual(Array(4).fill('fixed 4300 K'));
});

test('with no source and no colour yet, a gel lights every lamp from the white that is shown', () => {
  const pick = createPick({ colour: DAYLIGHT, isSet: false, use: 'fixed', others: ['b'] }, () => {});
  pick.addGel(QUARTER_CTO);
  const { colour, use, theirs } = pick.store.getState();
  expect([use, formatWhite(readoutOf(colour).white)]).toEqual(['fixed', '4122 K']);
  expect(theirs.get('b')).toEqual({ use, value: colour });
  pick.takeOffGel();
  expect(pick.store.getState()).toMatchObject({ isSet: false, theirs: new Map() });
});

test('gels stack, and come off again exactly, even from the end of the range', () => {
  const pick = pickFor(fixed(3200), {});
  pick.addGel(FULL_CTB);
  pick.addGel(FULL_CTB);
  expect(pick.whites()).toEqual(['fixed 20000 K', 'filter 20000 K +16']);
  pick.takeOffGel();
  expect(pick.whites()[0]).toBe('fixed 5698 K');
  pick.takeOffGel();
  expect(pick.whites()).toEqual(['fixed 3200 K', null]);
});

test('a gel comes off after a change of intensity, but not after a new Kelvin', () => {
  const pick = pickFor(fixed(3200));
  pick.addGel(QUARTER_CTO);
  pick.nudge(INTENSITY, -10);
  pick.takeOffGel();
  expect([pick.whites(), pick.store.getState().colour.intensity]).toEqual([['fixed 3200 K'], 0.9]);
  pick.addGel(QUARTER_CTO);
  pick.preset(5600);
  pick.takeOffGel();
  expect(pick.whites()).toEqual(['fixed 5600 K']);
});

test('any gels come off to each lamp’s own Kelvin, whatever tint and intensity were set between them', () => {
  const kelvin = fc.integer({ min: 1500, max: 20_000 });
  const mireds = fc.constantFrom(...GELS.flatMap(({ CTO, CTB }) => [CTO, CTB]));
  const steps = fc.array(fc.tuple(mireds, fc.constantFrom(INTENSITY, TINT, null)));
  fc.assert(
    fc.property(fc.array(kelvin, { minLength: 1, maxLength: 3 }), steps, (kelvins, gels) => {
      const pick = pickFor(...kelvins.map((each) => fixed(each)));
      for (const [mireds, part] of gels) {
        pick.addGel({ name: 'gel', mireds });
        if (part) pick.nudge(part, -1);
      }
      gels.forEach(pick.takeOffGel);
      expect(pick.selected().map(({ colour }) => colour.value.kelvin)).toEqual(kelvins);
    }),
  );
});

test('a gel that can change nothing says so, and is not stacked', () => {
  const pick = pickFor(fixed(6500));
  pick.addGel(FULL_CTB);
  pick.addGel(FULL_CTB);
  expect(useToast.getState().toast.message).toBe('That gel can take the colour no further.');
  pick.takeOffGel();
  expect(pick.whites()).toEqual(['fixed 6500 K']);
});

test('from black, a preset lights', () => {
  const pick = pickFor(rgb(0, 0, 0));
  pick.preset(4300);
  expect(pick.whites()).toEqual(['fixed 4300 K']);
});

test.each([
  [['rgb', 'cct-rgbw', 'cct-rgbw'], '2 of 3 stop at 2800 K.'],
  [['rgb', 'bi-colour'], '1 of 2 stops at 2700 K.'],
  [['dimmer', 'bi-colour', 'cct-rgbw'], '2 of 3 stop at 2700–2800 K, and 1 more can’t make this colour.'],
  [['cct-rgbw'], 'Its own white stops at 2800 K.'],
  [['rgb', 'rgbw'], undefined],
])('a candle on %j warns “%s”', (keys, text) => {
  const pick = pickFor(...keys.map(generic));
  pick.choose({ use: 'fixed' });
  pick.preset(1950);
  expect(warningFor(pick.selected())?.text).toBe(text);
});

test('only the lamps whose own white stops short mix it from colours, and they go on mixing through steps and gels', () => {
  const pick = pickFor(...['rgb', 'cct-rgbw'].map((key) => ({ ...generic(key), ...fixed(2300) })));
  pick.change(mixedFromColours(pick.store.getState(), pick.selected()));
  pick.nudge(KELVIN, 1);
  pick.addGel(QUARTER_CTO);
  expect(pick.selected().map(({ colour }) => colour.value.model)).toEqual(['cct', 'xy']);
  expect([pick.whites(), warningFor(pick.selected())]).toEqual([['fixed 2043 K', 'fixed 2043 K'], null]);
});
