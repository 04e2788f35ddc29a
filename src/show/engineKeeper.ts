import type { EngineCommand, EngineStatus, LiveCommand, LiveEvent, Resumption } from '../engine/messages';
import { isSending } from '../engine/status';
import { createLiveState } from './liveState';
import type { EngineLink, EngineListener } from './ports';

/** An engine that keeps failing is started again no more often than this. */
const REST_MS = 1000;

interface Parts {
  onEvent(event: LiveEvent): void;
  /** Gives a new engine the tier, the network, the project and its media. */
  restore(): void;
  notice(message: string): void;
}

/** Keeps an engine running: one that fails is replaced by one in the same state. */
export function createEngineKeeper<Media>({ onEvent, restore, notice }: Parts) {
  const live = createLiveState();
  let engine: EngineLink<Media> | null = null;
  let status: EngineStatus | null = null;
  let restTimer: ReturnType<typeof setTimeout> | undefined;
  /** Set while a new engine is restored. It travels with the `load`, so that no tick finds half of the state. */
  let resume: Resumption | undefined;
  let isClosed = false;

  function start(launch: (listener: EngineListener) => EngineLink<Media>) {
    if (isClosed) return;
    engine = launch({
      onEvent(event) {
        if (event.type === 'checkpoint') return live.keep(event.checkpoint);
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
        notice(`The show stopped for a moment after a fault in Dapple (${message}), and is running again.`);
        if (restTimer === undefined) restart(launch);
      },
    });

    resume = live.resumption();
    restore();
    resume = undefined;
  }

  function restart(launch: Parameters<typeof start>[0]) {
    restTimer = setTimeout(() => {
      restTimer = undefined;
      if (!engine) restart(launch);
    }, REST_MS);
    start(launch);
  }

  return {
    start,
    status: () => status,
    command: (command: EngineCommand<Media>): void =>
      engine?.command(resume && command.type === 'load' ? { ...command, resume } : command),
    /** A command from the screens, which a new engine is given again. */
    commandLive(command: LiveCommand): void {
      live.note(command);
      engine?.command(command);
    },
    /** Another project starts with its switches at rest. */
    forgetLive: live.clear,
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
