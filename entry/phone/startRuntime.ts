import { Platform } from 'react-native';
import {
  createWorkletRuntime,
  runOnRuntimeSync,
  scheduleOnRN,
  scheduleOnRuntime,
  type WorkletRuntime,
} from 'react-native-worklets';

import {
  createClock,
  createScriptLoader,
  createUdp,
  type ScriptLoader,
} from '../../modules/dmx-transport/phone/natives';
import type { Clock, Connectivity } from '../../modules/dmx-transport/specs/network.nitro';
import { createPixelLoop } from '../../modules/video/phone/natives';
import type { Message, Send } from '../../src/protocol/rpc';
import type { StartThread } from '../../src/show/ports';
import type { EngineNatives, startEngineThread } from './engineThread';
import { PACKED_ENGINE } from './generated/packedEngine';

declare global {
  /** Exists only in the engine's runtime, where worklets share nothing but globals. */
  var engineInbox: Send | undefined;
}

interface Launch {
  loader: ScriptLoader<{ startEngineThread: typeof startEngineThread }>;
  bytecode: ArrayBuffer;
  natives: EngineNatives;
  cid: string;
}

function boot({ loader, bytecode, natives, cid }: Launch, receive: Send, onCrash: (cause: string) => void): void {
  'worklet';
  globalThis.engineInbox = undefined;
  try {
    const engine = loader.evaluate(bytecode);
    globalThis.engineInbox = engine.startEngineThread(natives, cid, (message) => scheduleOnRN(receive, message));
  } catch (error) {
    scheduleOnRN(onCrash, String(error));
  }
}

function deliver(message: Message): void {
  'worklet';
  globalThis.engineInbox?.(message);
}

function readClock(clock: Clock): number {
  'worklet';
  return clock.nowMs();
}

function createRuntime(): WorkletRuntime {
  const runtime = createWorkletRuntime({ name: 'dapple-engine' });
  // A runtime's first use of Nitro adds it to tables that have no lock, so it happens on this thread, which reads them.
  runOnRuntimeSync(runtime, readClock, createClock());
  return runtime;
}

function prepareLaunch(connectivity: Connectivity, cid: string): Launch {
  const natives = {
    clock: createClock(),
    udp: createUdp(),
    pixelLoop: createPixelLoop(),
    connectivity,
    sharesGroups: Platform.OS === 'android',
  };
  const bytecode = Uint8Array.from(atob(PACKED_ENGINE), (byte) => byte.charCodeAt(0)).buffer;
  return { loader: createScriptLoader(), bytecode, natives, cid };
}

/** Engines have one worklet runtime to themselves. One that replaces a failed engine is loaded into it afresh. */
export function createEngineStarter(connectivity: Connectivity): StartThread {
  let kept: WorkletRuntime | undefined;
  return (cid, receive, onCrash) => {
    try {
      const runtime = (kept ??= createRuntime());
      scheduleOnRuntime(runtime, boot, prepareLaunch(connectivity, cid), receive, onCrash);
      return { send: (message) => scheduleOnRuntime(runtime, deliver, message) };
    } catch (error) {
      setTimeout(onCrash, 0, error);
      return { send() {} };
    }
  };
}
