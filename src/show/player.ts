import type { LiveCommand } from '../engine/messages';
import type { ProjectChange } from '../model/change';
import type { Tier } from '../model/licence';
import type { Project } from '../model/types';
import { createEngineKeeper } from './engineKeeper';
import { createMediaRunner } from './media/runner';
import type { ShowPorts } from './ports';
import type { Reporter } from './reporter';

export type Player = ReturnType<typeof createPlayer>;

/** Runs a project: it keeps the engine and the source in step with each other, the tier and the network. */
export function createPlayer<Media>(ports: ShowPorts<Media>, reporter: Reporter) {
  const { notice, setState } = reporter;
  let project: Project | null = null;
  let isOutputOn = false;

  const engine = createEngineKeeper<Media>({
    notice,
    onEvent(event) {
      media.hear(event);
      reporter.emit(event);
    },
    restore() {
      const { tier, network } = reporter.state();
      engine.command({ type: 'tier', tier });
      engine.command({ type: 'network', network });
      engine.command({ type: 'load', project });
      media.resend();
    },
  });
  const { command, settled } = engine;
  const media = createMediaRunner({ service: ports.media, command, settled, setState, notice });

  const stopWatching = ports.watchNetwork((network) => {
    setState({ network });
    command({ type: 'network', network });
  });

  return {
    requests: media.requests,
    status: engine.status,
    settled,
    start: (cid: string): void => engine.start((listener) => ports.startEngine(cid, listener)),
    /** Output goes off. Resolves at the source's first frame, or rejects with why there is none. */
    load(next: Project | null): Promise<void> {
      project = next;
      isOutputOn = false;
      engine.forgetLive();
      command({ type: 'load', project });
      return media.load(project);
    },
    change(change: ProjectChange, changed: Project): void {
      project = changed;
      command({ type: 'change', change });
      media.follow(changed);
    },
    command(live: LiveCommand): void {
      if (live.type === 'output') isOutputOn = live.on;
      if (live.type === 'watch') media.watch(live.watch);
      else engine.commandLive(live);
    },
    isOutputOn: () => isOutputOn,
    setTier(tier: Tier): void {
      command({ type: 'tier', tier });
      media.setTier(tier);
    },
    async close(): Promise<void> {
      stopWatching();
      await engine.close();
      await media.close();
    },
  };
}
