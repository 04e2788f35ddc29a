import type { Project } from '../model/types';
import { UNWATCHED, type LiveCommand } from '../protocol/engine';
import type { ShowRequests } from '../protocol/requests';
import type { ShowEvent } from '../protocol/show';
import { createDocument } from './document/document';
import { createLinks } from './document/links';
import { projectRequests } from './document/projects';
import { createShelf } from './document/shelf';
import { handoverRequests } from './handover';
import { createLicensing } from './licensing';
import { readSheet } from './outsideFiles';
import { createPlayback } from './playback';
import type { ShowPorts } from './ports';
import { createPreferences } from './preferences';
import { createReporter } from './reporter';
import { createSavedElsewhere } from './savedElsewhere';
import { createSourceJobs } from './sourceJobs';
import { storageRequests } from './storageUse';
import { watchClips } from './watchClips';

/** The show as its platform sees it. */
export interface Show {
  requests: ShowRequests;
  command(command: LiveCommand): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: ShowEvent) => void): () => void;
  /** Runs a project that is never saved, with Output on. Resolves at its first frame, before which nothing is sent. */
  play(project: Project): Promise<void>;
  /** Resolves once the engine has handled every command so far. */
  settled(): Promise<void>;
  /** For a phone, whose sockets die in the background and when the network changes. */
  renewSockets(): void;
  /** The screens have gone. The show goes on without their trial, and its notices wait for the next `attach`. */
  detach(): void;
  /** Saves now, as before the app is suspended. Rejects if edits could not be saved. */
  flush(): Promise<void>;
  /** Ends every stream, then saves like `flush`. */
  close(): Promise<void>;
}

export function createShow<Media>(ports: ShowPorts<Media>): Show {
  const { storage, places, media } = ports;
  const reporter = createReporter();
  const { notice } = reporter;
  const preferences = createPreferences(ports, reporter);
  const shelf = createShelf(storage, notice);
  const document = createDocument(shelf, reporter);
  const savedElsewhere = createSavedElsewhere(storage);
  const links = createLinks(ports, document, reporter, savedElsewhere);
  const playback = createPlayback(ports, document, reporter);
  const licensing = createLicensing(ports.licences, reporter, playback);
  const jobs = createSourceJobs({ media, document, playback, reporter });
  const projects = projectRequests({ places, media, shelf, links, document, notice, state: reporter.state });
  const handover = handoverRequests({
    places,
    storage,
    document,
    shelf,
    reporter,
    importProject: projects.importProject,
  });
  const stopWatchingClips = watchClips({ places, document, choose: jobs.choose, onGone: playback.noteGone, notice });
  const started = Promise.all([preferences.cid().then(playback.start), preferences.load(), licensing.refresh()]);

  // Saving outside can change the project, by moving it to a new file.
  const flush = () => Promise.allSettled([document.flush(), links.flush()]).then(document.flush);

  return {
    requests: {
      ...jobs.requests,
      ...licensing.requests,
      ...preferences.requests,
      ...projects,
      ...handover,
      ...storageRequests(storage, document, savedElsewhere),
      command: async (command) => playback.command(command),
      findNodes: playback.findNodes,
      edit: document.edit,
      tryOut: async (projectId, change) => void (document.ifOpen(projectId) && document.tryOut(change)),
      listCaptureDevices: () => media.listCaptureDevices(),
      readSheet: (file) => readSheet(places, file),
      async attach() {
        await started;
        // Another process, such as `dapple licence buy`, may have changed the licence.
        void licensing.refresh();
        const status = playback.status();
        if (status) reporter.emit({ type: 'status', status });
        reporter.setAttended(true);
        return { state: reporter.state(), ...document.snapshot() };
      },
    },
    command: playback.command,
    subscribe: reporter.subscribe,
    settled: playback.settled,
    renewSockets: playback.renewSockets,
    flush,
    async play(project) {
      await started;
      document.openUnstored(project);
      playback.command({ type: 'output', on: true });
      await playback.firstFrame();
    },
    detach() {
      reporter.setAttended(false);
      document.tryOut(null);
      playback.command({ type: 'watch', watch: UNWATCHED });
    },
    async close() {
      licensing.close();
      stopWatchingClips();
      await Promise.all([playback.close(), jobs.requests.cancelOptimize(), handover.cancelHandover()])
        .finally(flush)
        .finally(links.close);
    },
  };
}
