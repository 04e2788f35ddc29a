import type { EngineCommand, EngineEvent, EngineStatus, LiveCommand } from '../engine/messages';
import { isSending } from '../engine/status';
import { createLiveState } from './liveState';
import type { EngineLink, EngineListener } from './ports';

/** An engine that keeps failing is started again no more often than this. */
const REST_MS = 1000;
/** A console that is standing still repeats its levels about once a second. */
const CONSOLE_WAIT_MS = 1500;

interface Parts {
  onEvent(event: EngineEvent): void;
  /** Gives a new engine the tier, the network, the project and its media. */
  restore(): void;
  notice(message: string): void;
}

const liveInputs = (status: EngineStatus | null) =>
  status ? [status.input, ...status.merges].filter(({ state }) => state === 'live').length : 0;

/** Keeps an engine running: one that fails is replaced by one in the same state. */
export function createEngineKeeper<Media>({ onEvent, restore, notice }: Parts) {
  const live = createLiveState();
  let engine: EngineLink<Media> | null = null;
  let status: EngineStatus | null = null;
  let restTimer: ReturnType<typeof setTimeout> | undefined;
  let consoleWait: { inputs: number; timer: ReturnType<typeof setTimeout> } | null = null;
  let isClosed = false;

  function resumeOutput() {
    clearTimeout(consoleWait?.timer);
    consoleWait = null;
    engine?.command(live.output());
  }

  function start(launch: (listener: EngineListener) => EngineLink<Media>) {
    if (isClosed) return;
    engine = launch({
      onEvent(event) {
        if (event.type === 'status') {
          status = event.status;
          live.hear(status);
          if (consoleWait && liveInputs(status) >= consoleWait.inputs) resumeOutput();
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
        // The levels of a lost console die with the engine, and a rig that it held dark must stay dark.
        if (status?.input.state === 'lost' && status.input.master === 0) live.note({ type: 'blackout', on: true });
        if (restTimer === undefined) restart(launch);
      },
    });

    const inputs = consoleWait?.inputs ?? liveInputs(status);
    const switches = live.others();
    restore();
    for (const command of switches) engine?.command(command);
    // Until it hears the console, a new engine has the master at full.
    if (inputs === 0) resumeOutput();
    else consoleWait ??= { inputs, timer: setTimeout(resumeOutput, CONSOLE_WAIT_MS) };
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
    command: (command: EngineCommand<Media>): void => engine?.command(command),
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
      clearTimeout(consoleWait?.timer);
      const closing = engine;
      engine = null;
      await closing?.close();
    },
  };
}
