import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

import { places } from '../../host/disk/places';
import { createStorage } from '../../host/disk/storage';
import { createNodeMedia } from '../../modules/video/node';
import { openFrames } from '../../modules/video/node/openFrames';
import type { SharedFrames } from '../../modules/video/node/sharedFrames';
import { createEngine } from '../../src/engine';
import { messageOf } from '../../src/model/fault';
import { createShow } from '../../src/show';
import type { ShowEvent, ShowState } from '../../src/show/api';
import { FOLDERS, type ShowPorts } from '../../src/show/ports';
import { readProject } from '../../src/show/projectText';
import { createLicenceService } from '../licence';
import { createRecordingTransport, type RecordingTransport } from '../recordingTransport';
import { homeWith, putFile } from './cli';

const TICK_MS = 25;

/** The show in this process, on a real data folder, with each engine that it starts sending to a recording transport. */
export async function startShow(home = homeWith('pro'), replaced: Partial<ShowPorts<SharedFrames>> = {}) {
  const storage = createStorage(home);
  const engines: { cid: string; transport: RecordingTransport }[] = [];
  const media = createNodeMedia({
    clipsFolder: join(home, FOLDERS.clips),
    optimizedFolder: join(home, FOLDERS.optimized),
  });

  const show = createShow<SharedFrames>({
    storage,
    places,
    licences: createLicenceService(storage),
    media: { ...media, sampleClip: undefined },
    randomUuid: randomUUID,
    watchNetwork: () => () => null,
    startEngine(cid, { onEvent, onFailure }) {
      const transport = createRecordingTransport();
      const engine = createEngine({ transport, openFrames, emit: (event) => onEvent(structuredClone(event)) });
      engines.push({ cid, transport });
      let deadline = 0;
      const timer = setInterval(() => {
        try {
          deadline = engine.tick(deadline);
        } catch (error) {
          clearInterval(timer);
          onFailure(messageOf(error));
        }
      }, TICK_MS);
      const close = async () => {
        clearInterval(timer);
        engine.close();
      };
      return { command: engine.command, settled: async () => undefined, close };
    },
    ...replaced,
  });
  onTestFinished(() => show.close().catch(() => undefined));

  const events: ShowEvent[] = [];
  const state: Partial<ShowState> = {};
  show.subscribe((event) => (event.type === 'state' ? Object.assign(state, event.state) : events.push(event)));
  Object.assign(state, (await show.requests.attach()).state);

  const pathOf = (id: string) => `${FOLDERS.projects}/${id}.dapple`;
  return {
    ...show,
    ...show.requests,
    home,
    storage,
    engines,
    events,
    state,
    notices: () => events.flatMap((event) => (event.type === 'notice' ? [event.message] : [])),
    status: () => events.findLast((event) => event.type === 'status')?.status,
    /** The first channels of universe 1, from the newest engine. */
    levels: (count = 3) => [...(engines.at(-1)?.transport.last(1)?.subarray(0, count) ?? [])],
    saved: async (id: string) => readProject((await storage.read(pathOf(id))) ?? ''),
    /** Stores a project as a person may write it, and opens it. */
    async openWritten(id: string, written: object) {
      putFile(join(home, pathOf(id)), written);
      return show.requests.openProject(id);
    },
  };
}
