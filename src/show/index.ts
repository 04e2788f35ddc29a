import { UNWATCHED } from '../engine/messages';
import type { Project } from '../model/types';
import type { ShowLink } from './api';
import { createLicensing } from './licensing';
import { createLinks } from './links';
import { createPlayer } from './player';
import type { ShowPorts } from './ports';
import { createPreferences } from './preferences';
import { projectRequests } from './projects';
import { readSheet } from './projectText';
import { createReporter } from './reporter';
import { createSession } from './session';
import { createShelf } from './shelf';
import { storageRequests } from './storageUse';

/** The show as its platform sees it. */
export interface Show extends ShowLink {
  /** Runs a project that is never saved, with Output on. Resolves at its first frame, before which nothing is sent. */
  play(project: Project): Promise<void>;
  /** Resolves once the engine has handled every command so far. */
  settled(): Promise<void>;
  /** The screens have gone. The show goes on, and its notices wait for the next `attach`. */
  detach(): void;
  /** Saves now, as before the app is suspended. Rejects if edits could not be saved. */
  flush(): Promise<void>;
  /** Ends every stream, then saves like `flush`. */
  close(): Promise<void>;
}

export function createShow<Media>(ports: ShowPorts<Media>): Show {
  const { storage, places, media } = ports;
  const reporter = createReporter();
  const preferences = createPreferences(ports, reporter);
  const player = createPlayer(ports, reporter);
  const licensing = createLicensing(ports.licences, reporter, player);
  const shelf = createShelf(storage);
  const links = createLinks(ports);
  const session = createSession({ shelf, links, player, reporter });
  const started = Promise.all([preferences.cid().then(player.start), preferences.load(), licensing.refresh()]);

  return {
    requests: {
      ...player.requests,
      ...licensing.requests,
      ...preferences.requests,
      ...projectRequests({ places, media, shelf, links, session }),
      ...storageRequests(storage, () => session.current()?.clips ?? []),
      readSheet: (file) => readSheet(places, file),
      async attach() {
        await started;
        // Another process, such as `dapple licence buy`, may have changed the licence.
        void licensing.refresh();
        const status = player.status();
        if (status) reporter.emit({ type: 'status', status });
        reporter.setAttended(true);
        return { state: reporter.state(), project: session.current()?.project ?? null };
      },
    },
    change: session.change,
    command: player.command,
    subscribe: reporter.subscribe,
    flush: session.flush,
    settled: player.settled,
    async play(project) {
      await started;
      const firstFrame = player.load(project);
      player.command({ type: 'output', on: true });
      await firstFrame;
    },
    detach() {
      reporter.setAttended(false);
      player.command({ type: 'watch', watch: UNWATCHED });
    },
    async close() {
      licensing.close();
      await player.close().finally(session.flush);
    },
  };
}
