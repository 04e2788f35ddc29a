// The engine's thread on a phone: a worklet runtime. The build compiles this file and its imports to bytecode.
import { createPhoneSockets, type SocketNatives } from '../../modules/dmx-transport/phone/sockets';
import type { Clock } from '../../modules/dmx-transport/specs/network.nitro';
import { createDmxTransport } from '../../modules/dmx-transport/src';
import { createNativeSampler } from '../../modules/video/phone/nativeSampler';
import { openFrames, type PhoneMedia } from '../../modules/video/phone/openFrames';
import type { PixelLoop } from '../../modules/video/specs/video.nitro';
import { createEngine } from '../../src/engine';
import { runEngineThread, type ThreadClock } from '../../src/engine/thread';
import type { Send } from '../../src/protocol/rpc';

/** Messages come in between naps, so this is about the longest that one waits. */
const NAP_MS = 8;
/** No message comes in this close to a deadline. */
const LAST_NAP_MS = 5;

export type EngineNatives = SocketNatives & { clock: Clock; pixelLoop: PixelLoop };

// The runtime's timers count whole milliseconds on the wall clock, so they serve only to let queued messages in.
const createPhoneClock = (clock: Clock): ThreadClock => ({
  now: () => clock.nowMs(),
  at(time, job) {
    setTimeout(function nap() {
      const now = clock.nowMs();
      const isLast = now >= time - LAST_NAP_MS;
      clock.sleepUntil(isLast ? time : Math.min(now + NAP_MS, time - LAST_NAP_MS));
      if (isLast) job();
      else setTimeout(nap, 0);
    }, 0);
  },
});

/** Returns the function that takes the show's messages. */
export function startEngineThread(natives: EngineNatives, cid: string, send: Send): Send {
  const sockets = createPhoneSockets(natives);
  natives.clock.raisePriority();
  return runEngineThread({
    clock: createPhoneClock(natives.clock),
    send,
    sockets,
    createEngine: (emit) =>
      createEngine({
        transport: createDmxTransport(sockets, cid),
        openFrames: (media: PhoneMedia) => openFrames(media, natives.pixelLoop),
        sampler: createNativeSampler(natives.pixelLoop),
        emit,
      }),
  });
}
