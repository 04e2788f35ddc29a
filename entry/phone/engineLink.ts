import { Platform } from 'react-native';
import { createWorkletRuntime, scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';

import {
  createClock,
  createScriptLoader,
  createUdp,
  type ScriptLoader,
} from '../../modules/dmx-transport/phone/natives';
import type { Connectivity } from '../../modules/dmx-transport/specs/network.nitro';
import type { PhoneMedia } from '../../modules/video/phone/openFrames';
import type { EngineEvent } from '../../src/engine/messages';
import type { EngineLink, EngineListener } from '../../src/show/ports';
import type { EngineNatives, FromEngine, startEngineThread, ToEngine } from './engineThread';
import { PACKED_ENGINE } from './generated/packedEngine';

declare global {
  /** Exists only in the engine's runtime, where worklets share nothing but globals. */
  var engineInbox: (message: ToEngine) => void;
}

export type PhoneEngineLink = EngineLink<PhoneMedia> & { renewSockets(): void };

interface Launch {
  loader: ScriptLoader<{ startEngineThread: typeof startEngineThread }>;
  bytecode: ArrayBuffer;
  natives: EngineNatives;
  cid: string;
}

function boot({ loader, bytecode, natives, cid }: Launch, receive: (message: FromEngine) => void): void {
  'worklet';
  const engine = loader.evaluate(bytecode);
  globalThis.engineInbox = engine.startEngineThread(natives, cid, (message) => scheduleOnRN(receive, message));
}

function deliver(message: ToEngine): void {
  'worklet';
  globalThis.engineInbox(message);
}

/** Starts an engine in a worklet runtime of its own. */
export function startEngine(connectivity: Connectivity, cid: string, listener: EngineListener): PhoneEngineLink {
  const runtime = createWorkletRuntime({ name: 'dapple-engine' });
  const waiting: (() => void)[] = [];
  const unread = new Map<EngineEvent['type'], EngineEvent>();
  let running = true;

  function flush(): void {
    const events = [...unread.values()];
    unread.clear();
    for (const event of events) listener.onEvent(event);
  }

  function receive(message: FromEngine): void {
    if (message.type === 'done') {
      flush();
      waiting.shift()?.();
    } else if (message.type === 'failed') {
      running = false;
      flush();
      for (const resolve of waiting.splice(0)) resolve();
      listener.onFailure(message.message);
    } else {
      // Of the events that piled up behind a busy screen, only the newest of each kind is drawn.
      if (unread.size === 0) setTimeout(flush, 0);
      if (message.type === 'cellLayout') unread.delete('cells');
      unread.set(message.type, message);
    }
  }

  function send(message: ToEngine): void {
    if (running) scheduleOnRuntime(runtime, deliver, message);
  }

  async function ask(type: 'settle' | 'close'): Promise<void> {
    if (!running) return;
    send({ type });
    running = type !== 'close';
    await new Promise<void>((resolve) => waiting.push(resolve));
  }

  const natives = { clock: createClock(), udp: createUdp(), connectivity, sharesGroups: Platform.OS === 'android' };
  const bytecode = Uint8Array.from(atob(PACKED_ENGINE), (byte) => byte.charCodeAt(0)).buffer;
  const launch: Launch = { loader: createScriptLoader(), bytecode, natives, cid };
  scheduleOnRuntime(runtime, boot, launch, receive);
  return {
    command: send,
    renewSockets: () => send({ type: 'renewSockets' }),
    settled: () => ask('settle'),
    close: () => ask('close'),
  };
}
