import { expect, test } from 'vitest';

import { findProfile } from '../../fixtures/library';
import { parseProject } from '../projectFile';
import { liveSource, putSource, sourceName } from '../sources';
import { pinFixtures, removalWarning, removeSource, renameSource, reorderSource, trimSource } from './sources';

const SOURCES = [
  { id: 'a', videoUri: 'plates/drive.v2.mov' },
  { id: 'b', generatorType: 'noiseFire' },
  { id: 'c', name: 'TV', generatorType: 'television' },
];
const pinned = (...ids) =>
  ids.map((sourceId, at) => ({ id: `f${at}`, name: 'Key', profileId: 'bundled:generic/rgb', sourceId }));
const read = (fields = {}) =>
  parseProject(JSON.stringify({ formatVersion: 2, sources: SOURCES, ...fields }), findProfile);

test.each([
  [{ sources: [{ videoUri: 'a.mov', in: 31, out: 12 }] }, 'Source 1: in must come before out.'],
  [{ sources: [{ videoUri: 'a.mov', in: '0:12' }] }, 'Source 1: in must be a number of seconds, not "0:12".'],
  [{ sources: [{ videoUri: 'a.mov', speed: 50 }] }, 'Source 1: speed must be a number from 0 to 2, not 50.'],
  [{ sources: Array(9).fill({ generatorType: 'solid' }) }, 'sources can list at most 8 sources.'],
  [{ fixtures: pinned('a', 'b', 'c') }, 'At most 2 sources can be pinned, not 3 (drive.v2, Noise fire, TV).'],
  [{ fixtures: pinned(null, 'TV') }, 'Fixture 2 ("Key"): sourceId "TV" is not the id of any of the sources.'],
  [{ input: { channels: 19, startAddress: 495 } }, 'input.startAddress must be at most 494 for 19 channels.'],
])('a file with %j is refused with the cause', (fields, message) => {
  expect(() => read(fields)).toThrow(message);
});

test('an edit that cannot be made says why', () => {
  const project = read({ fixtures: pinned('a', 'b', null) });
  expect(() => trimSource(project, 'a', { in: 9, out: 4 }, 20)).toThrow('In (9 s) must come before Out (4 s).');
  expect(() => trimSource(project, 'a', { in: 20 }, 20)).toThrow('past the end of drive.v2, which is 20 s long');
  expect(() => pinFixtures(project, ['f2'], 'c')).toThrow('At most 2 sources can be pinned');
  const full = read({ sources: Array(8).fill({ generatorType: 'solid' }) });
  expect(() => putSource(full, project.sources[0])).toThrow('at most 8 sources. Delete one');
});

test('an Out at the end is the end, and an empty name is the source’s own', () => {
  expect(trimSource(read(), 'a', { in: 1.23456, out: 20 }, 20).sources[0]).toMatchObject({ in: 1.235, out: null });
  expect(sourceName(renameSource(read(), 'c', ' ').sources[2])).toBe('Television');
});

test('the live source stays live when it is moved, or another is deleted', () => {
  const edited = [reorderSource(read(), 'a', 2), reorderSource(read(), 'c', 0), removeSource(read(), 'b')];
  expect(edited.map((project) => liveSource(project).id)).toEqual(['a', 'a', 'a']);
});

test('deleting a source in use says what will happen', () => {
  const project = read({ fixtures: pinned('a', 'a') });
  expect(removalWarning(project, 'a')).toBe(
    'It is live, so Noise fire will go live. 2 fixtures pinned to it will follow the live source.',
  );
  expect(removalWarning(project, 'b')).toBeNull();
});
