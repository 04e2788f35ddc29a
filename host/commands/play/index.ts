import { setTimeout as sleep } from 'node:timers/promises';

import { STOPPED_SENDING } from '../../../src/model/words';
import { MissingClip, MissingDevice } from '../../../src/show/media/service';
import { dataFolder } from '../../disk/storage';
import { readProjectFile } from '../../files';
import { createMedia, runShow } from '../../show';
import { say } from '../../terminal';
import { checkPlayable } from './checkPlayable';
import { reportStatus } from './reportStatus';

export async function run(
  path: string,
  { seconds, wait = false }: { seconds?: number; wait?: boolean },
): Promise<void> {
  const home = dataFolder();
  await runShow(home, createMedia(home), async (show) => {
    show.subscribe((event) => event.type === 'notice' && say(event.message));
    const { state } = await show.requests.attach();
    // The engine's thread is starting meanwhile.
    const project = await readProjectFile(path);
    checkPlayable(project, state.tier);
    await Promise.all([
      reportStatus(show, project, state, wait),
      show.play(project).catch((error) => {
        // The show keeps looking for a clip or camera that is missing.
        if (!(wait && (error instanceof MissingClip || error instanceof MissingDevice))) throw error;
      }),
    ]);
    await (seconds ? sleep(seconds * 1000) : new Promise(() => null));
  });
  say(STOPPED_SENDING);
}
