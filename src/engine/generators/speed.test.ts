import { expect, test } from 'vitest';

import { startTake } from '../../../test/support/take';
import { sourceSchema } from '../../model/schema/project';
import { speedFields, speedOf, speedRangeOf } from './speed';

test.each([0, 0.5, 2, 7])('one Speed of %s gives the bytes that the parameter alone gives', (speed) => {
  const [bars, written] = [{}, { speed }].map((params) => sourceSchema.parse({ generatorType: 'colourBars', params }));
  const set = { ...bars, ...speedFields(bars, speed) };
  const reds = (source) => startTake({ sources: [source], fixtures: [{ rect: { w: 0.3 } }] }).record(20);
  expect([speedOf(set), speedOf(written)]).toEqual([speed, speed]);
  expect(reds(set)).toEqual(reds(written));
});

test('a camera and Solid have no speed', () => {
  const sources = [{ kind: 'camera' }, { generatorType: 'solid' }, { videoUri: 'a.mov' }];
  expect(sources.map((source) => speedRangeOf(sourceSchema.parse(source))?.max)).toEqual([undefined, undefined, 2]);
});
