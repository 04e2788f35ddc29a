import type { LiveCommand } from '../../engine/messages';
import { changeBetween } from '../../model/change';
import type { Tier } from '../../model/licence';
import { liveSource } from '../../model/sources';
import type { Document } from '../document/document';
import type { ShowPorts } from '../ports';
import type { Reporter } from '../reporter';
import { createDisplayFeed } from './displayFeed';
import { createEngineKeeper } from './engineKeeper';
import { createSourceSwitch } from './sourceSwitch';

export type Playback = ReturnType<typeof createPlayback>;

/** Plays the document's project: it keeps the engine, the source and HDMI in step with it, the tier and the network. */
export function createPlayback<Media>(ports: ShowPorts<Media>, document: Document, reporter: Reporter) {
  const { media: service, startEngine } = ports;
  const { notice, setState } = reporter;
  let isOutputOn = false;
  let isMissing = false;
  let firstFrame = Promise.resolve();

  const engine = createEngineKeeper<Media>({
    startEngine,
    notice,
    onEvent(event) {
      if (event.type === 'status') sources.setHealth(event.status.source);
      feed.hear(event);
      reporter.emit(event);
    },
    restore(resume) {
      const { tier, network } = reporter.state();
      command({ type: 'tier', tier });
      command({ type: 'network', network });
      command({ type: 'load', project: document.live(), resume });
      sources.resend();
      tellIfMissing();
      feed.resend();
    },
  });
  const { command, settled } = engine;
  const tellIfMissing = () => isMissing && command({ type: 'sourceMissing' });

  const feed = createDisplayFeed(service.display, (watch) => command({ type: 'watch', watch }));
  const sources = createSourceSwitch({ service, command, settled, notice }, (media) => {
    const wasMissing = isMissing;
    isMissing = media?.phase === 'missing' || media?.phase === 'failed';
    // Later, so that a caller who gives up at this fault closes the engine before it has sent anything.
    if (isMissing && !wasMissing) setTimeout(tellIfMissing, 0);
    setState({ media });
    feed.update({ hasDecoder: !!media?.size });
  });

  const stops = [
    document.onLive(({ before, isOpening }) => {
      const project = document.live();
      if (project && before && !isOpening) {
        command({ type: 'change', change: changeBetween(before, project) });
        feed.update({ project });
        return sources.follow(liveSource(project));
      }
      isOutputOn = false;
      engine.forgetLive();
      command({ type: 'load', project });
      feed.update({ project, hasDecoder: false });
      firstFrame = sources.load(project && liveSource(project));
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
    whenReady: sources.whenReady,
    settled,
    /** Resolves at the first frame of the project that was opened last, or rejects with why there is none. */
    firstFrame: () => firstFrame,
    isOutputOn: () => isOutputOn,
    command(live: LiveCommand): void {
      if (live.type === 'output') isOutputOn = live.on;
      // The engine also reports what the external display needs.
      if (live.type === 'watch') feed.update({ watch: live.watch });
      else engine.commandLive(live);
    },
    setTier(tier: Tier): void {
      command({ type: 'tier', tier });
      feed.update({ tier });
    },
    async close(): Promise<void> {
      for (const stop of stops) stop?.();
      await engine.close();
      await sources.close();
    },
  };
}
