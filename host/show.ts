import { createLicenceService } from '@dapple/licence';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { watchNetwork } from '../modules/dmx-transport/node/watchNetwork';
import { createNodeMedia } from '../modules/video/node';
import type { DecoderAddress } from '../modules/video/node/decoderMessages';
import { messageOf } from '../src/model/fault';
import { createShow, type Show } from '../src/show';
import type { MediaService } from '../src/show/media/service';
import { FOLDERS } from '../src/show/ports';
import { withinTime } from '../src/show/waiting';
import { claim } from './claim';
import { places } from './disk/places';
import { createStorage } from './disk/storage';
import { startWorker } from './engine/startWorker';
import { createKeepAwake } from './keepAwake';
import { QUIT_SIGNALS } from './quitSignals';
import { printInBackground, say } from './terminal';

const QUIT_WAIT_MS = 20_000;
const LAST_WORDS_MS = 2000;
const SLEEP_WARNING_MS = 3000;

export const createMedia = (home: string) =>
  createNodeMedia({ clipsFolder: join(home, FOLDERS.clips), optimizedFolder: join(home, FOLDERS.optimized) });

/** Node can't exit while a thread waits on a terminal that nobody reads, so the signal is left to end the process. */
function endUnlessExited(signal: string): void {
  setTimeout(() => process.removeAllListeners(signal).kill(process.pid, signal), LAST_WORDS_MS).unref();
}

/** A moment later, so that a command which fails at once prints only its fault. */
function warnOfSleep(program: string): void {
  const warning = `This computer may fall asleep: ${program} is missing or was refused. Switch sleep off in its settings.`;
  setTimeout(say, SLEEP_WARNING_MS, warning).unref();
}

/** Runs a show until `work` ends or a signal comes. Either way, its streams are ended and its edits saved. */
export async function runShow(
  home: string,
  media: MediaService<DecoderAddress>,
  work: (show: Show) => Promise<void>,
): Promise<void> {
  printInBackground();
  // A receiver takes two senders with one CID for one, and strobes between them.
  const isFirstSender = await claim(home, 'sender');
  const spareCid = randomUUID();
  const storage = createStorage(home);
  const show = createShow({
    storage,
    places,
    media,
    watchNetwork,
    licences: createLicenceService(storage),
    randomUuid: randomUUID,
    startEngine: (cid, ...listeners) => startWorker(isFirstSender ? cid : spareCid, ...listeners),
  });

  const keepAwake = createKeepAwake(warnOfSleep);
  show.subscribe((event) => event.type === 'status' && keepAwake(event.status.output));

  const quit = new Promise<string>((resolve) => QUIT_SIGNALS.forEach((signal) => process.on(signal, resolve)));
  process.on('uncaughtException', (error) => say(`The show goes on after a fault in Dapple: ${messageOf(error)}`));
  try {
    await Promise.race([work(show), quit]);
  } finally {
    await withinTime(show.close(), QUIT_WAIT_MS, 'Dapple quit before it had finished closing.').finally(() => {
      keepAwake(false);
      void quit.then(endUnlessExited);
    });
  }
}
