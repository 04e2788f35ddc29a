// Everything that runs in the engine's worklet runtime. The build compiles this file and its imports to bytecode.
import { createPhoneSockets, type SocketNatives } from '../../modules/dmx-transport/phone/sockets';
import type { Clock } from '../../modules/dmx-transport/specs/network.nitro';
import { createDmxTransport } from '../../modules/dmx-transport/src';
import { openFrames, type PhoneMedia } from '../../modules/video/phone/openFrames';
import { createEngine } from '../../src/engine';
import type { EngineCommand, EngineEvent } from '../../src/engine/messages';
import { messageOf } from '../../src/model/fault';

/** Commands run between naps, so this is about the longest that one waits. */
const NAP_MS = 8;
/** No command starts this close to a frame. */
const QUIET_MS = 5;

export type EngineNatives = SocketNatives & { clock: Clock };

export type ToEngine = EngineCommand<PhoneMedia> | { type: 'renewSockets' } | { type: 'settle' } | { type: 'close' };

/** `done` answers each `settle` and `close`, in order. */
export type FromEngine = EngineEvent | { type: 'done' } | { type: 'failed'; message: string };

/** Starts the engine and its loop, and returns the function that takes messages. */
export function startEngineThread(natives: EngineNatives, cid: string, post: (message: FromEngine) => void) {
  const { clock } = natives;
  const sockets = createPhoneSockets(natives);
  const engine = createEngine({ transport: createDmxTransport(sockets, cid), openFrames, emit: post });
  let deadline = clock.nowMs();
  let running = true;

  function fail(error: unknown): void {
    running = false;
    sockets.closeAll();
    post({ type: 'failed', message: messageOf(error) });
  }

  // The runtime's timers count whole milliseconds on the wall clock, so they serve only to let queued commands in.
  function turn(): void {
    if (!running) return;
    try {
      const now = clock.nowMs();
      if (now < deadline - QUIET_MS) {
        clock.sleepUntil(Math.min(now + NAP_MS, deadline - QUIET_MS));
      } else {
        clock.sleepUntil(deadline);
        deadline = engine.tick(clock.nowMs());
      }
      setTimeout(turn, 0);
    } catch (error) {
      fail(error);
    }
  }

  function handle(message: ToEngine): void {
    switch (message.type) {
      case 'renewSockets':
        return sockets.renew();
      case 'settle':
        return post({ type: 'done' });
      case 'close':
        running = false;
        engine.close();
        return post({ type: 'done' });
      default:
        return engine.command(message);
    }
  }

  clock.raisePriority();
  setTimeout(turn, 0);
  return (message: ToEngine): void => {
    try {
      if (running) handle(message);
    } catch (error) {
      fail(error);
    }
  };
}
