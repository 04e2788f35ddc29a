import { jest } from '@jest/globals';
import { Directory, Paths } from 'expo-file-system';

import { createPlatform } from '../../../entry/platform';
import { importClip as keepClip } from '../../../modules/video/phone/importClip';
import { makeProject } from '../../support/engine';
import { operate } from '../../support/operator';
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
  const { requests, state, events, change, command, openProject } = await answer(operate(platform.show));
  const seen = {
    state,
    get status() {
      return events.findLast(({ type }) => type === 'status')?.status;
    },
  };
  if (licensed) await answer(requests.purchase('pro', 'lifetime'));
  const projectId = await answer(requests.createProject());
  await answer(openProject(projectId));
  const place = { projectId, sourceId: 'first' };
  const project = async () => (await requests.attach()).project;

  async function edit(recipe) {
    await answer(change(recipe(await project())));
    await pass(1500);
  }

  async function setSource(draft) {
    await answer(requests.chooseSource(projectId, { id: place.sourceId, ...draft }));
    await pass(1500);
  }

  /** Keeps a copy of a new clip, without playing it. */
  const importClip = (facts = {}, name = 'Drive.mov') => answer(keepClip(putClip(Paths.cache.uri + name, facts)));
  const playClip = async (facts = {}) => setSource({ videoUri: await importClip(facts) });

  /** Resolves to the copy that then plays, if any, or rejects with the failure that the screen would show. */
  async function optimizeClip(videoUri: string) {
    await requests.optimizeClip(place, videoUri);
    if (state.optimizeFault) throw new Error(state.optimizeFault);
    return (await project()).sources[0]?.optimizedUri ?? null;
  }

  const { fixtures, profiles } = makeProject({});
  command({ type: 'output', on: true });
  await edit(() => ({ fixtures, profiles }));
  return { platform, requests, place, seen, command, openProject, edit, setSource, importClip, playClip, optimizeClip };
}
