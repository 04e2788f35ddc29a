import { jest } from '@jest/globals';
import { Directory, Paths } from 'expo-file-system';

import { createPlatform } from '../../../entry/platform';
import { changeBetween } from '../../../src/model/change';
import { sourceSchema } from '../../../src/model/schema/project';
import { makeProject } from '../../support/engine';
import { putClip } from './device';

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

/** Lets the fake clock run until a request has its answer. */
export async function answer<T>(request: Promise<T>): Promise<T> {
  let waiting = true;
  void Promise.allSettled([request]).then(() => (waiting = false));
  for (let turns = 0; waiting && turns < 1000; turns++) await pass(20);
  if (waiting) throw new Error('No answer came.');
  return request;
}

export function namesIn(folder: string, parent = Paths.document) {
  const directory = new Directory(parent, folder);
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

/** The phone's platform with no screens: a new project with one RGB fixture, and Output on. */
export async function startShow({ licensed = true } = {}) {
  const platform = createPlatform();
  const { link } = platform;
  const { requests } = link;
  const seen = { status: null, state: (await answer(requests.attach())).state };
  link.subscribe((event) => {
    if (event.type === 'status') seen.status = event.status;
    if (event.type === 'state') seen.state = { ...seen.state, ...event.state };
  });
  if (licensed) await answer(requests.purchase('pro', 'lifetime'));
  let project = await answer(requests.createProject().then(requests.openProject));

  async function edit(recipe) {
    const next = { ...project, ...recipe(project) };
    link.change(changeBetween(project, next));
    project = next;
    await pass(1500);
  }

  async function setSource(draft) {
    const source = sourceSchema.parse(draft);
    await answer(requests.prepareSource(source));
    await edit(() => ({ sources: source ? [source] : [] }));
  }

  const importClip = (facts = {}, name = 'Drive.mov') =>
    answer(requests.importClip(putClip(Paths.cache.uri + name, facts)));
  const playClip = async (facts = {}) => setSource({ videoUri: await importClip(facts) });

  const { fixtures, profiles } = makeProject({});
  link.command({ type: 'output', on: true });
  await edit(() => ({ fixtures, profiles }));
  return { platform, link, requests, seen, edit, setSource, importClip, playClip };
}
