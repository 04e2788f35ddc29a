import type { Watch } from '../../engine/messages';
import type { Tier } from '../../model/licence';
import { liveSource } from '../../model/sources';
import type { Project } from '../../model/types';
import type { ShowRequests, ShowState } from '../api';
import { createDisplayFeed } from './displayFeed';
import { createOptimizer } from './optimizer';
import { createSourceSwitch, type SwitchPorts } from './sourceSwitch';

interface MediaPorts<Media> extends SwitchPorts<Media> {
  setState(state: Partial<ShowState>): void;
}

/** The part of the show that runs clips, cameras, pre-optimizing and HDMI. */
export function createMediaRunner<Media>(ports: MediaPorts<Media>) {
  const { service, setState } = ports;
  const feed = createDisplayFeed(service.display, (watch) => ports.command({ type: 'watch', watch }));
  const optimizer = createOptimizer(service, (optimizing) => setState({ optimizing }));
  let isMissing = false;
  const tellIfMissing = () => isMissing && ports.command({ type: 'sourceMissing' });
  const sources = createSourceSwitch(ports, (media) => {
    const wasMissing = isMissing;
    isMissing = media?.phase === 'missing' || media?.phase === 'failed';
    // Later, so that a caller who gives up at this fault closes the engine before it has sent anything.
    if (isMissing && !wasMissing) setTimeout(tellIfMissing, 0);
    setState({ media });
    feed.update({ hasDecoder: !!media?.size });
  });
  const stopWatchingDisplay = service.display?.onConnected((connected) => {
    setState({ displayConnected: connected });
    feed.update({ connected });
  });

  return {
    requests: {
      importClip: (file) => service.importClip(file),
      listCaptureDevices: () => service.listCaptureDevices(),
      prepareSource: sources.prepare,
      ...optimizer,
    } satisfies Partial<ShowRequests>,
    /** Follows the engine's `load`. Resolves at the first frame, or rejects with what the state then says. */
    load(project: Project | null): Promise<void> {
      feed.update({ project, hasDecoder: false });
      return sources.load(project && liveSource(project));
    },
    /** Follows the engine's `change`. */
    follow(project: Project): void {
      feed.update({ project });
      sources.follow(liveSource(project));
    },
    setTier: (tier: Tier) => feed.update({ tier }),
    /** Passes the screens' watch to the engine, with what the external display needs. */
    watch: (watch: Watch) => feed.update({ watch }),
    hear: feed.hear,
    /** Gives a restarted engine the picture and the watch again. */
    resend(): void {
      sources.resend();
      tellIfMissing();
      feed.resend();
    },
    async close(): Promise<void> {
      stopWatchingDisplay?.();
      await Promise.all([sources.close(), optimizer.cancelOptimize()]);
    },
  };
}
