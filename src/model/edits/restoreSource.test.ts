import { expect, it } from 'vitest';

import { readProject } from '../../show/projectText';
import { liveSource } from '../sources';
import { goLive, pinFixtures, removeSource, restoreSource } from './sources';

const before = readProject(
  JSON.stringify({
    formatVersion: 2,
    sources: ['a', 'b', 'c'].map((id) => ({ id, generatorType: 'solid' })),
    fixtures: ['key', 'fill'].map((id) => ({ id, profileId: 'bundled:generic/rgb', sourceId: 'a' })),
  }),
);
const summary = (project) => ({
  order: project.sources.map(({ id }) => id).join(''),
  live: liveSource(project).id,
  pins: project.fixtures.map(({ sourceId }) => sourceId),
});

it.each(['a', 'b', 'c'])('puts deleted source %s back in its place, with its pins, and live if it was', (id) => {
  expect(summary(restoreSource(removeSource(before, id), before, id))).toEqual(summary(before));
});

it('leaves a source that has gone live since, and a newer pin', () => {
  const since = pinFixtures(goLive(removeSource(before, 'a'), 'c'), ['fill'], 'b');
  expect(summary(restoreSource(since, before, 'a'))).toEqual({ order: 'abc', live: 'c', pins: ['a', 'b'] });
});

it('changes nothing once Undo has brought the source back', () => {
  expect(restoreSource(before, before, 'a')).toBe(before);
});
