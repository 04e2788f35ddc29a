import { changeBetween } from '../../model/change';
import type { Tier } from '../../model/licence';
import type { LiveCommand } from '../../protocol/engine';
import type { Document } from '../document/document';
import type { ShowPorts } from '../ports';
import type { Reporter } from '../reporter';
import { createDisplayFeed } from './displayFeed';
import { createEngineKeeper } from './engineKeeper';
import { createSourceBank } from './sourceBank';
import { createThumbnails } from './thumbnails';

export type Playback = ReturnType<typeof createPlayback>;

/** Plays the document's project: it keeps the engine, the sources and HDMI in step with it, the tier and the network. */
export function createPlayback<Media>(ports: ShowPorts<Media>, document: Document, reporter: Reporter) {
  const { media: service, startEngine } = ports;
  const { notice, setState } = reporter;
  let isOutputOn = false;
  /** Thumbnails are of no use until a screen has come. */
  let hasScreen = false;
  let firstFrame = Promise.resolve();

  const engine = createEngineKeeper<Media>({
    startEngine,
    notice,
    onEvent(event) {
      if (event.type === 'status') sources.hear(event.status);
      feed.hear(event);
      reporter.emit(event);
    },
    restore(resume) {
      const { tier, network } = reporter.state();
      command({ type: 'tier', tier });
      command({ type: 'network', network });
      command({ type: 'load', project: document.live(), resume });
      sources.resend();
      feed.resend();
    },
  });
  const { command, settled } = engine;

  const feed = createDisplayFeed(service.display, (watch) => command({ type: 'watch', watch }));
  const sources = createSourceBank({ service, command, settled, notice }, (state) => {
    setState(state);
    feed.update({ hasDecoder: !!state.media?.size });
    thumbnails.review();
  });
  const thumbnails = createThumbnails({
    sources: () => (hasScreen ? (document.live()?.sources ?? []) : []),
    decoderOf: sources.decoderOf,
    report: (made) => setState({ thumbnails: made }),
  });

  const stops = [
    document.onLive(({ before, isOpening }) => {
      const project = document.live();
      if (project && before && !isOpening) {
        command({ type: 'change', change: changeBetween(before, project) });
        feed.update({ project });
        sources.follow(project);
        return thumbnails.review();
      }
      isOutputOn = false;
      engine.forgetLive();
      command({ type: 'load', project });
      firstFrame = sources.load(project);
      feed.update({ project });
      // A project whose clip is missing still opens, and the state says what is wrong.
      firstFrame.catch(() => undefined);
    }),
    ports.watchNetwork((network) => {
      setState({ network });
      command({ type: 'network', network });
    }),
    service.display?.onConnected((connected) => {
      setState({ displayConnected: connected });
      feed.update({ connected });
    }),
  ];

  return {
    start: engine.start,
    status: engine.status,
    findNodes: engine.findNodes,
    renewSockets: engine.renewSockets,
    noteGone: sources.noteGone,
    whenReady: sources.whenReady,
    settled,
    /** Resolves at the first frame of the project that was opened last, or rejects with why there is none. */
    firstFrame: () => firstFrame,
    isOutputOn: () => isOutputOn,
    command(live: LiveCommand): void {
      if (live.type === 'output') isOutputOn = live.on;
      if (live.type !== 'watch') return engine.commandLive(live);
      // The engine also reports what the external display needs.
      feed.update({ watch: live.watch });
      sources.preview(live.watch.previewId);
      hasScreen = true;
      thumbnails.review();
    },
    setTier(tier: Tier): void {
      command({ type: 'tier', tier });
      feed.update({ tier });
    },
    async close(): Promise<void> {
      for (const stop of stops) stop?.();
      thumbnails.close();
      await engine.close();
      await sources.close();
    },
  };
}
