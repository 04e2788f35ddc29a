import { isSending } from '../../engine/status';
import type { FoundNodes } from '../../engine/transport';
import type { EngineCommand, EngineStatus, LiveCommand, LiveEvent, Resumption } from '../../protocol/engine';
import type { StartThread } from '../ports';
import { connectEngine, type EngineConnection } from './connectEngine';
import { createLiveState } from './liveState';

/** An engine that keeps failing is started again no more often than this. */
const REST_MS = 1000;

interface Parts {
  startEngine: StartThread;
  onEvent(event: LiveEvent): void;
  /**
   * Gives a new engine the tier, the network, the project and its media. `resume` travels with the `load`, so that no
   * tick finds half of the state.
   */
  restore(resume: Resumption): void;
  notice(message: string): void;
}

/** Keeps an engine running: one that fails is replaced by one in the same state. */
export function createEngineKeeper<Media>({ startEngine, onEvent, restore, notice }: Parts) {
  const live = createLiveState();
  const awaitingNodes: ((found: FoundNodes) => void)[] = [];
  let engine: EngineConnection<Media> | null = null;
  let status: EngineStatus | null = null;
  let restTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function start(cid: string) {
    if (isClosed) return;
    let hasRun = false;
    engine = connectEngine(startEngine, cid, {
      onEvent(event) {
        hasRun = true;
        if (event.type === 'checkpoint') return live.keep(event.checkpoint);
        if (event.type === 'nodes') return awaitingNodes.splice(0).forEach((resolve) => resolve(event.found));
        if (event.type === 'status') {
          // A clip that ends switches Play off by itself, and the next source switches it on.
          if (status && status.playing !== event.status.playing) live.note({ type: 'play', on: event.status.playing });
          status = event.status;
        }
        onEvent(event);
      },
      onStall(ms) {
        if (isSending(status))
          notice(`Dapple was held up for ${Math.round(ms / 1000)} s and sent nothing. It is sending again.`);
      },
      onFailure(message) {
        engine = null;
        if (hasRun) notice(`The show stopped for a moment after a fault in Dapple (${message}), and is running again.`);
        else notice(`Dapple’s engine can’t start (${message}), so nothing is sent. Restart Dapple.`);
        if (restTimer === undefined) restart(cid);
      },
    });

    restore(live.resumption());
    if (awaitingNodes.length > 0) engine.command({ type: 'findNodes' });
  }

  function restart(cid: string) {
    restTimer = setTimeout(() => {
      restTimer = undefined;
      if (!engine) restart(cid);
    }, REST_MS);
    start(cid);
  }

  return {
    start,
    status: () => status,
    command: (command: EngineCommand<Media>): void => engine?.command(command),
    /** A command from the screens, which a new engine is given again. */
    commandLive(command: LiveCommand): void {
      live.note(command);
      engine?.command(command);
    },
    /** Another project starts with its switches at rest. */
    forgetLive: live.clear,
    findNodes(): Promise<FoundNodes> {
      const found = new Promise<FoundNodes>((resolve) => awaitingNodes.push(resolve));
      engine?.command({ type: 'findNodes' });
      return found;
    },
    renewSockets: (): void => engine?.renewSockets(),
    settled: async (): Promise<void> => engine?.settled(),
    async close(): Promise<void> {
      isClosed = true;
      clearTimeout(restTimer);
      const closing = engine;
      engine = null;
      await closing?.close();
    },
  };
}
