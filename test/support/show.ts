import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

import { places } from '../../host/disk/places';
import { createStorage } from '../../host/disk/storage';
import { createNodeMedia } from '../../modules/video/node';
import { openFrames } from '../../modules/video/node/openFrames';
import type { DecoderAddress } from '../../modules/video/node/decoderMessages';
import { createEngine } from '../../src/engine';
import { runEngineThread } from '../../src/engine/thread';
import { createShow } from '../../src/show';
import { FOLDERS, type ShowPorts } from '../../src/show/ports';
import { readProject } from '../../src/show/projectText';
import { createLicenceService } from '../licence';
import { createRecordingTransport, type RecordingTransport } from '../recordingTransport';
import { homeWith, putFile } from './cli';
import { onThisThread } from './onThisThread';
import { operate } from './operator';

const TICK_MS = 25;

/** The show in this process, on a real data folder, with each engine that it starts sending to a recording transport. */
export async function startShow(home = homeWith('pro'), replaced: Partial<ShowPorts<DecoderAddress>> = {}) {
  const storage = createStorage(home);
  const engines: { cid: string; transport: RecordingTransport }[] = [];
  const media = createNodeMedia(
    {
      clipsFolder: join(home, FOLDERS.clips),
      optimizedFolder: join(home, FOLDERS.optimized),
    },
    onThisThread,
  );

  const show = createShow<DecoderAddress>({
    storage,
    places,
    licences: createLicenceService(storage),
    media: { ...media, sampleClip: undefined },
    randomUuid: randomUUID,
    watchNetwork: () => () => null,
    startEngine(cid, receive) {
      const transport = createRecordingTransport();
      engines.push({ cid, transport });
      let deadline = 0;
      const send = runEngineThread({
        // It ticks at its own pace, and is never so near a deadline that a command must wait.
        clock: {
          now: () => deadline - TICK_MS,
          at(time, job) {
            deadline = time;
            setTimeout(job, TICK_MS);
          },
        },
        send: (message) => receive(structuredClone(message)),
        createEngine: (emit) => createEngine({ transport, openFrames, emit }),
      });
      return { send };
    },
    ...replaced,
  });
  onTestFinished(() => show.close().catch(() => undefined));

  const { events, state, change, openProject } = await operate(show);

  const pathOf = (id: string) => `${FOLDERS.projects}/${id}.dapple`;
  return {
    ...show.requests,
    ...show,
    change,
    openProject,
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
      return openProject(id);
    },
  };
}
