import {
  NO_HEALTH,
  type DmxTransport,
  type IncomingLevels,
  type SendResult,
  type TransportSettings,
} from '../src/engine/transport';
import { UNIVERSE_SIZE } from '../src/model/limits';
import { usualProtocol, wireUniverse } from '../src/model/target';

interface ScriptedPacket {
  /** It arrives in the first tick at or after this time. Without one, in the next tick. */
  at?: number;
  universe: number;
  /** Fewer than 512 make a short frame. */
  levels: ArrayLike<number>;
  sourceName?: string;
}

export interface RecordingTransport extends DmxTransport {
  frames: { universe: number; levels: Uint8Array; time: number }[];
  /** The universes whose streams ended, in order. */
  ended: number[];
  settings: TransportSettings | null;
  /** What `send` reports. */
  result: SendResult;
  last(universe: number): Uint8Array | undefined;
  script(...packets: ScriptedPacket[]): void;
}

/** Records the frames that would leave, and replays scripted packets on the universes that are listened to. */
export function createRecordingTransport(): RecordingTransport {
  const streams = new Set<number>();
  const latest = new Map<number, Uint8Array>();
  let scripted: ScriptedPacket[] = [];
  let listener: (incoming: IncomingLevels) => void = () => {};
  let time = 0;
  const endAll = () => streams.forEach((universe) => transport.end(universe));

  const transport: RecordingTransport = {
    frames: [],
    ended: [],
    settings: null,
    result: 'ok',
    last: (universe) => latest.get(universe),
    script: (...packets) => scripted.push(...packets),

    configure(settings) {
      if (!settings.active || settings.output.protocol !== transport.settings?.output.protocol) endAll();
      transport.settings = settings;
    },
    send(universe, data512) {
      const levels = data512.slice();
      transport.frames.push({ universe, levels, time });
      latest.set(universe, levels);
      streams.add(universe);
      return transport.result;
    },
    end(universe) {
      if (streams.delete(universe)) transport.ended.push(universe);
    },
    onPacket(next) {
      listener = next;
    },
    receive(now) {
      time = now;
      const due = scripted.filter(({ at = now }) => at <= now);
      scripted = scripted.filter(({ at = now }) => at > now);
      for (const { universe, levels: given, sourceName = 'Console' } of due) {
        if (!transport.settings?.listen.universes.includes(universe)) continue;
        const levels = new Uint8Array(UNIVERSE_SIZE);
        levels.set(given);
        listener({ universe, levels, length: given.length, sourceName, sources: 1 });
      }
    },
    maintain() {},
    sendToFormer() {},
    findNodes: (onFound) => onFound({ nodes: [], advice: null }),
    deliveries(universe) {
      const output = transport.settings?.output;
      const onWire = output ? wireUniverse(universe, output) : null;
      return output && onWire !== null
        ? [{ protocol: usualProtocol(output), wireUniverse: onWire, to: output.targets.map(String) }]
        : [];
    },
    health: () => NO_HEALTH,
    sequences: () => new Uint32Array(0),
    resume() {},
    close: endAll,
  };
  return transport;
}
