import { Platform } from 'react-native';
import { createWorkletRuntime, scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';

import {
  createClock,
  createScriptLoader,
  createUdp,
  type ScriptLoader,
} from '../../modules/dmx-transport/phone/natives';
import type { Connectivity } from '../../modules/dmx-transport/specs/network.nitro';
import { createPixelLoop } from '../../modules/video/phone/natives';
import type { Message, Send } from '../../src/protocol/rpc';
import type { Thread } from '../../src/show/ports';
import type { EngineNatives, startEngineThread } from './engineThread';
import { PACKED_ENGINE } from './generated/packedEngine';

declare global {
  /** Exists only in the engine's runtime, where worklets share nothing but globals. */
  var engineInbox: Send;
}

interface Launch {
  loader: ScriptLoader<{ startEngineThread: typeof startEngineThread }>;
  bytecode: ArrayBuffer;
  natives: EngineNatives;
  cid: string;
}

function boot({ loader, bytecode, natives, cid }: Launch, receive: Send): void {
  'worklet';
  const engine = loader.evaluate(bytecode);
  globalThis.engineInbox = engine.startEngineThread(natives, cid, (message) => scheduleOnRN(receive, message));
}

function deliver(message: Message): void {
  'worklet';
  globalThis.engineInbox(message);
}

/** Starts an engine in a worklet runtime of its own. */
export function startRuntime(connectivity: Connectivity, cid: string, receive: Send): Thread {
  const runtime = createWorkletRuntime({ name: 'dapple-engine' });
  const natives = {
    clock: createClock(),
    udp: createUdp(),
    pixelLoop: createPixelLoop(),
    connectivity,
    sharesGroups: Platform.OS === 'android',
  };
  const bytecode = Uint8Array.from(atob(PACKED_ENGINE), (byte) => byte.charCodeAt(0)).buffer;
  const launch: Launch = { loader: createScriptLoader(), bytecode, natives, cid };
  scheduleOnRuntime(runtime, boot, launch, receive);
  return { send: (message) => scheduleOnRuntime(runtime, deliver, message) };
}
