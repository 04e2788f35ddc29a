import { UNIVERSE_SIZE } from '../model/limits';
import type { ChannelTest } from './channelTest';
import type { Merge } from './console/merge';
import type { UniverseHealth } from './messages';
import { EMPTY_UNIVERSE, LIGHT, type PatchedChannels } from './patchedChannels';
import type { DmxTransport, SendResult } from './transport';

const PARTING_FRAMES = 3;
const RATE_WINDOW_MS = 1000;

/** A universe in use, and what goes into it. */
export interface Route {
  universe: number;
  wireUniverse: number;
  channels: PatchedChannels;
  merge: Merge | null;
}

interface Stream {
  route: Route;
  levels: Uint8Array;
  started: boolean;
  result: SendResult;
  faults: number;
  /** Frames that left since the rate was last measured. */
  frames: number;
  measuredAt: number;
  rate: number;
  /** For a universe that has gone out of use, the dark frames still to send. */
  partingFrames: number;
}

const createStream = (route: Route): Stream => ({
  route,
  levels: new Uint8Array(UNIVERSE_SIZE),
  started: false,
  result: 'ok',
  faults: 0,
  frames: 0,
  measuredAt: 0,
  rate: 0,
  partingFrames: 0,
});

/** Lays merge, Test and Blackout over the fixtures' levels, and keeps a stream going for each universe in use. */
export class Output {
  blackout = false;
  /** Counts the changes in `health`. */
  changes = 0;

  private streams: Stream[] = [];
  private parting: Stream[] = [];

  constructor(
    private readonly transport: DmxTransport,
    private readonly test: ChannelTest,
  ) {}

  /** With `darken`, a universe that goes out of use gets its dark frames before its stream ends. */
  route(routes: readonly Route[], darken: boolean): void {
    const unused = new Map([...this.parting, ...this.streams].map((stream) => [stream.route.universe, stream]));
    this.streams = routes.map((route) => {
      const stream = unused.get(route.universe) ?? createStream(route);
      unused.delete(route.universe);
      stream.route = route;
      stream.partingFrames = PARTING_FRAMES;
      return stream;
    });
    this.parting = [...unused.values()].filter(({ started }) => started);
    if (!darken) this.end(this.parting.splice(0));
  }

  send(now: number): void {
    const { streams, parting } = this;
    for (let at = 0; at < streams.length; at++) {
      const stream = streams[at];
      this.record(stream, this.transport.send(stream.route.universe, this.compose(stream, this.blackout)), now);
    }
    for (let at = parting.length - 1; at >= 0; at--) {
      this.transport.send(parting[at].route.universe, this.compose(parting[at], true));
      if (--parting[at].partingFrames === 0) this.end(parting.splice(at, 1));
    }
  }

  /** Hands the rig back: every stream ends at the level that it has. */
  stop(): void {
    this.end([...this.streams, ...this.parting.splice(0)].filter(({ started }) => started));
    this.streams = this.streams.map(({ route }) => createStream(route));
  }

  levelsOf(universe: number): Uint8Array {
    const { streams } = this;
    for (let at = 0; at < streams.length; at++) {
      if (streams[at].route.universe === universe) return this.compose(streams[at], this.blackout);
    }
    return EMPTY_UNIVERSE.levels;
  }

  health(): UniverseHealth[] {
    return this.streams.map(({ route: { universe, wireUniverse }, rate, result, faults }) => {
      return { universe, wireUniverse, destinations: this.transport.destinations(universe), rate, result, faults };
    });
  }

  private compose({ route: { universe, channels, merge }, levels }: Stream, blackout: boolean): Uint8Array {
    const { kinds, dark } = channels;
    levels.set(channels.levels);
    merge?.apply(levels, kinds);
    this.test.apply(universe, levels, channels, blackout);
    if (blackout) for (let slot = 0; slot < UNIVERSE_SIZE; slot++) if (kinds[slot] === LIGHT) levels[slot] = dark[slot];
    return levels;
  }

  private record(stream: Stream, result: SendResult, now: number): void {
    if (result !== 'ok') stream.faults++;
    if (result !== stream.result) this.changes++;
    stream.result = result;
    if (!stream.started) {
      stream.started = true;
      stream.measuredAt = now;
      return;
    }

    // With one target unreachable, the frame still went to the others.
    if (result === 'ok' || result === 'unreachable') stream.frames++;
    const elapsed = now - stream.measuredAt;
    if (elapsed < RATE_WINDOW_MS) return;
    const rate = Math.round((10_000 * stream.frames) / elapsed) / 10;
    if (rate !== stream.rate || result !== 'ok') this.changes++;
    stream.rate = rate;
    stream.frames = 0;
    stream.measuredAt = now;
  }

  private end(streams: Stream[]): void {
    for (const { route } of streams) this.transport.end(route.universe);
  }
}
