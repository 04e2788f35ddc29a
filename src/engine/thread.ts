// The loop on the engine's thread, for phones and computers alike. A platform supplies the pipe and the clock.
import { messageOf } from '../model/fault';
import { PATCH_FIELDS } from '../model/patch';
import type { EngineCommand, EngineEvent } from '../protocol/engine';
import { createRpc, type Send } from '../protocol/rpc';
import type { Engine } from './ports';

const STALL_MS = 3000;
/** A command that arrives closer than this to a deadline could delay that frame, so it waits until after it. */
const QUIET_MS = { usual: 8, quickEdit: 1, perFixture: 0.002 };

/** What the show asks of the engine's thread. */
export interface EngineRequests<Media> {
  command(command: EngineCommand<Media>): void;
  /** Obeys the commands that are waiting for a quiet moment. */
  catchUp(): void;
  /** Opens every socket afresh, as a phone must after the background or a change of network. */
  renewSockets(): void;
  /** Sends the goodbye packets and stops. */
  close(): void;
}

/** What the engine's thread tells the show. */
export interface EngineListener {
  onEvent(event: EngineEvent): void;
  /** The thread did not run for this long, as when the process is suspended. */
  onStall(ms: number): void;
  /** The engine threw. It has stopped with no goodbye packets, so lamps hold until the show starts another. */
  onFailure(message: string): void;
}

/** In monotonic milliseconds. */
export interface ThreadClock {
  now(): number;
  /** Runs the job at that time, as exactly as the platform can, and lets messages in until then. */
  at(time: number, job: () => void): void;
}

interface ThreadPorts<Media> {
  clock: ThreadClock;
  send: Send;
  createEngine(emit: (event: EngineEvent) => void): Engine<Media>;
  /** Where sockets outlive a failed engine, or can die unnoticed. */
  sockets?: { renew(): void; closeAll(): void };
}

function quietMsFor(command: EngineCommand): number {
  if (command.type === 'output' || command.type === 'blackout') return -Infinity;
  if (command.type !== 'change') return QUIET_MS.usual;
  // An edit that leaves the patch and the network alone compiles in a moment, and a finger is waiting for it.
  const { fixtures = [], order, profiles, output, input, mergeRules, project } = command.change;
  const repatches = fixtures.some((fields) => PATCH_FIELDS.some((field) => field !== 'id' && field in fields));
  if (repatches || order || profiles || output || input || mergeRules || project?.sourceId) return QUIET_MS.usual;
  return QUIET_MS.quickEdit + fixtures.length * QUIET_MS.perFixture;
}

/**
 * Starts an engine and ticks it at its deadlines. Returns the function that takes the show's messages. The ticks begin
 * with the first `load`: before it, a new engine would report an empty state over that of the one that it replaces.
 */
export function runEngineThread<Media>({ clock, send, createEngine, sockets }: ThreadPorts<Media>): Send {
  const waiting: EngineCommand<Media>[] = [];
  let deadline = clock.now();
  let isRunning = true;
  let isLoaded = false;

  function guard(job: () => void): void {
    try {
      if (isRunning) job();
    } catch (error) {
      isRunning = false;
      sockets?.closeAll();
      show.tell('onFailure', messageOf(error));
    }
  }

  function obeyWaiting(): void {
    for (let command; (command = waiting.shift());) engine.command(command);
  }

  function tick(): void {
    const now = Math.max(clock.now(), deadline);
    if (now - deadline > STALL_MS) show.tell('onStall', now - deadline);
    deadline = engine.tick(now);
    obeyWaiting();
    clock.at(deadline, guardedTick);
  }

  function setUp(command: EngineCommand<Media>): void {
    engine.command(command);
    if (command.type !== 'load') return;
    isLoaded = true;
    deadline = clock.now();
    clock.at(deadline, guardedTick);
  }

  const guardedTick = () => guard(tick);
  const show = createRpc<EngineListener, EngineRequests<Media>>(send, {
    command(command) {
      if (!isLoaded) return guard(() => setUp(command));
      const quietMs = quietMsFor(command);
      // Commands keep their order, so only an urgent one hurries those that wait before it.
      const isHeldUp = waiting.length > 0 && quietMs > 0;
      waiting.push(command);
      if (!isHeldUp && deadline - clock.now() > quietMs) guard(obeyWaiting);
    },
    catchUp: () => guard(obeyWaiting),
    renewSockets: () => guard(() => sockets?.renew()),
    close() {
      guard(obeyWaiting);
      guard(() => engine.close());
      isRunning = false;
    },
  });
  const engine = createEngine((event) => show.tell('onEvent', event));
  return show.receive;
}
