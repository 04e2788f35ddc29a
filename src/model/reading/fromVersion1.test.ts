import { expect, it } from 'vitest';

import { findProfile } from '../../fixtures/library';
import { formatProject, parseProject } from '../projectFile';
import { liveSource } from '../sources';

const read = (file) => parseProject(JSON.stringify(file), findProfile);
const FIRE = { id: 'fire', generatorType: 'noiseFire' };
const BARS = { id: 'bars', generatorType: 'colourBars' };

it.each([{ formatVersion: 1, source: FIRE }, { source: FIRE }, { FormatVersion: '1', SOURCE: FIRE }])(
  'makes the source of %j the first of the sources, and saves it as version 2',
  (file) => {
    const project = read(file);
    expect(project.sources).toMatchObject([FIRE]);
    expect(JSON.parse(formatProject(project)).formatVersion).toBe(2);
    expect(parseProject(formatProject(project), findProfile)).toEqual(project);
  },
);

it.each([{}, { source: null }])('gives %j no sources', (file) => expect(read(file).sources).toEqual([]));

it('goes on skipping the source ids that version 1 skipped', () => {
  const fixtures = [{ profileId: 'bundled:generic/rgb', sourceId: 'gone' }];
  expect(liveSource(read({ Project: { sourceId: 'gone' }, source: FIRE, fixtures }))).toMatchObject(FIRE);
});

it.each([{ formatVersion: 2 }, {}])('plays the source that %j names, or else the first', (version) => {
  expect(liveSource(read({ ...version, project: { sourceId: 'bars' }, sources: [FIRE, BARS] }))).toMatchObject(BARS);
  expect(liveSource(read({ ...version, sources: [FIRE, BARS] }))).toMatchObject(FIRE);
});

it.each([
  [{ source: FIRE }, 'source is not a field. Did you mean sources?'],
  [{ sources: [FIRE], project: { sourceId: 'gone' } }, 'project.sourceId "gone" is not the id of any of the sources.'],
  [{ sources: [FIRE, FIRE] }, 'Two sources have the id "fire"'],
  [{ sources: Array(9).fill({ generatorType: 'solid' }) }, 'sources can list at most 8 sources'],
  [{ sources: [FIRE, { kind: 'video' }] }, 'Source 2: videoUri must name a clip'],
])('refuses %j in version 2', (file, message) => expect(() => read({ formatVersion: 2, ...file })).toThrow(message));
