import { UNIVERSE_SIZE } from '../model/limits';
import type { UniverseHealth } from '../protocol/engine';
import type { ChannelTest } from './channelTest';
import type { Merge } from './console/merge';
import { EMPTY_UNIVERSE, LIGHT, type PatchedChannels } from './patchedChannels';
import type { DmxTransport, SendResult } from './transport';

const PARTING_FRAMES = 3;
const RATE_WINDOW_MS = 1000;

/** A universe in use, and what goes into it. */
export interface UniverseUse {
  universe: number;
  hasTarget: boolean;
  channels: PatchedChannels;
  merge: Merge | null;
}

interface Stream {
  universe: number;
  use: UniverseUse;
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

const createStream = (use: UniverseUse): Stream => ({
  universe: use.universe,
  use,
  levels: new Uint8Array(UNIVERSE_SIZE),
  started: false,
  result: 'ok',
  faults: 0,
  frames: 0,
  measuredAt: 0,
  rate: 0,
  partingFrames: 0,
});

function streamOf(streams: readonly Stream[], universe: number): Stream | null {
  for (let at = 0; at < streams.length; at++) if (streams[at].universe === universe) return streams[at];
  return null;
}

/** Lays merge, Test and Blackout over the fixtures' levels, and keeps a stream going for each universe in use. */
export class Output {
  blackout = false;
  /** Counts the changes in `health`. */
  changes = 0;
  /** Counts the streams that have begun. */
  starts = 0;
  /** Whether a frame has left since sending began. */
  hasSent = false;
  /** Whether the fixtures' levels only stand in for a picture that is on its way. */
  awaitsPicture = false;

  private streams: Stream[] = [];
  private parting: Stream[] = [];
  /** Dark copies of the streams, for the Art-Net port-addresses that they had before. */
  private renumbered: Stream[] = [];
  private withheld: Stream[] = [];

  constructor(
    private readonly transport: DmxTransport,
    private readonly test: ChannelTest,
  ) {}

  /**
   * The `withheld` are shown on the screens and not sent. With `darken`, a universe that goes out of use gets its dark
   * frames before its stream ends.
   */
  setUses(uses: readonly UniverseUse[], withheld: readonly UniverseUse[], darken: boolean): void {
    const unused = new Map([...this.parting, ...this.streams].map((stream) => [stream.universe, stream]));
    const wasParting = new Set(this.parting);
    this.streams = uses.map((use) => {
      const stream = unused.get(use.universe) ?? createStream(use);
      unused.delete(use.universe);
      stream.use = use;
      stream.partingFrames = PARTING_FRAMES;
      return stream;
    });
    this.withheld = withheld.map(createStream);
    this.parting = [...unused.values()].filter(({ started }) => started);
    if (!darken) this.end(this.parting.splice(0));
    for (const stream of this.parting) if (!wasParting.has(stream)) this.compose(stream, true, true);
  }

  /** Art-Net's first universe has changed. The port-addresses that this leaves behind get their dark frames. */
  renumber(): void {
    this.renumbered = [...this.streams, ...this.parting]
      .filter(({ started }) => started)
      .map(({ use }) => ({ ...createStream(use), partingFrames: PARTING_FRAMES }));
    for (const stream of this.renumbered) this.compose(stream, true, true);
  }

  isStreaming(universe: number): boolean {
    return this.streams.some((stream) => stream.started && stream.universe === universe);
  }

  send(now: number): void {
    const { streams, parting, renumbered } = this;
    for (let at = 0; at < streams.length; at++) {
      const stream = streams[at];
      this.record(stream, this.transport.send(stream.universe, this.compose(stream, this.blackout, false)), now);
    }
    for (let at = 0; at < parting.length; at++) this.transport.send(parting[at].universe, parting[at].levels);
    for (let at = renumbered.length - 1; at >= 0; at--) {
      this.transport.sendToFormer(renumbered[at].universe, renumbered[at].levels);
      if (--renumbered[at].partingFrames === 0) renumbered.splice(at, 1);
    }
    // Streams end only after the whole frame, which one sync packet closes.
    for (let at = parting.length - 1; at >= 0; at--) {
      if (--parting[at].partingFrames === 0) this.end(parting.splice(at, 1));
    }
  }

  /** Hands the rig back: every stream ends at the level that it has. */
  stop(): void {
    this.end([...this.streams, ...this.parting.splice(0)].filter(({ started }) => started));
    this.streams = this.streams.map(({ use }) => createStream(use));
    this.renumbered = [];
    this.hasSent = false;
  }

  levelsOf(universe: number): Uint8Array {
    const stream = streamOf(this.streams, universe) ?? streamOf(this.withheld, universe);
    return stream ? this.compose(stream, this.blackout, this.awaitsPicture) : EMPTY_UNIVERSE.levels;
  }

  health(): UniverseHealth[] {
    return this.streams.map(({ use: { universe, hasTarget }, rate, result, faults }) => {
      return {
        universe,
        deliveries: this.transport.deliveries(universe),
        rate,
        result: hasTarget ? result : 'noTarget',
        faults,
      };
    });
  }

  private compose(
    { use: { universe, channels, merge }, levels }: Stream,
    blackout: boolean,
    isPreview: boolean,
  ): Uint8Array {
    const { kinds, dark } = channels;
    levels.set(channels.levels);
    if (isPreview) merge?.preview(levels, kinds);
    else merge?.apply(levels, kinds);
    this.test.apply(universe, levels, channels, blackout);
    if (blackout) for (let slot = 0; slot < UNIVERSE_SIZE; slot++) if (kinds[slot] === LIGHT) levels[slot] = dark[slot];
    return levels;
  }

  private record(stream: Stream, result: SendResult, now: number): void {
    if (result !== 'ok' && stream.use.hasTarget) stream.faults++;
    if (result !== stream.result) this.changes++;
    stream.result = result;
    // With one target unreachable, the frame still went to the others.
    const hasLeft = result === 'ok' || result === 'unreachable';
    if (hasLeft) this.hasSent = true;
    if (!stream.started) {
      stream.started = true;
      this.starts++;
      stream.measuredAt = now;
      return;
    }

    if (hasLeft) stream.frames++;
    const elapsed = now - stream.measuredAt;
    if (elapsed < RATE_WINDOW_MS) return;
    const rate = Math.round((10_000 * stream.frames) / elapsed) / 10;
    if (rate !== stream.rate || result !== 'ok') this.changes++;
    stream.rate = rate;
    stream.frames = 0;
    stream.measuredAt = now;
  }

  private end(streams: Stream[]): void {
    for (const { universe } of streams) this.transport.end(universe);
  }
}
