import type { Tier } from '../model/licence';
import { DEFAULT_ASPECT } from '../model/limits';
import type { Source } from '../model/types';
import type { Frame } from './frameSource';
import { createGeneratorSource, isLocked, type GeneratorSource } from './generators';
import type { EngineStatus, MediaFacts } from './messages';
import { ClipFootage } from './playback/clip';
import type { DecoderPort } from './playback/decoderPort';
import type { SourceHealth } from './playback/footage';
import { GeneratedFootage } from './playback/generated';
import type { Means } from './playback/means';
import { Player, playerOf, type Scene } from './playback/player';
import type { Playback } from './playback/playhead';
import type { FrameSampler } from './ports';

const BLACK_FRAME: Frame = { width: 1, height: 1, pixels: new Uint8Array([0, 0, 0, 255]), serial: 0 };
const BLACK: GeneratorSource = { frameAt: () => BLACK_FRAME, pace: () => 0, setParams() {}, resolve() {} };
const CONSOLE_PLAYBACK = { cue: 'cue', stop: 'hold', play: 'play' } as const;

export interface SavedPlayhead {
  isGenerator: boolean;
  position: number;
  ended: boolean;
}

/** Which source is playing. A clip or camera takes over only once its first means are ready. */
export class Picture {
  /** The app's own Play. */
  playing = true;
  /** Counts the sources that have taken over. */
  changes = 0;

  private player: Player | null = null;
  /** One that `joins` is another file of the playing clip, and takes over at the playing frame. */
  private incoming: { player: Player; joins: boolean } | null = null;
  private generator: { source: Source; footage: GeneratedFootage } | null = null;
  private resumed: SavedPlayhead | null = null;
  private playback: Playback | null = null;
  private loop = true;

  constructor(private readonly sampler: FrameSampler) {}

  isReady(): boolean {
    return this.player !== null;
  }

  /** Whether a decoder depends on the engine's ticks. */
  isMedia(): boolean {
    return this.incoming !== null || (this.player !== null && !(this.player.footage instanceof GeneratedFootage));
  }

  isLocked(tier: Tier): boolean {
    return isLocked(this.generator?.source ?? null, tier);
  }

  generatedFrame(): Frame | null {
    return this.generator?.footage.frame ?? null;
  }

  means(): Means | null {
    return this.player?.footage.means ?? null;
  }

  health(): SourceHealth {
    return (this.incoming?.player ?? this.player)?.footage.health() ?? 'ready';
  }

  follow(source: Source | null): void {
    if (source && source.loop !== this.loop) {
      this.loop = source.loop;
      this.playback = null;
    }
    if (source && source.kind !== 'generator') return;
    if (source && this.generator?.source.generatorType === source.generatorType) {
      return this.generator.footage.source.setParams(source.params);
    }
    const footage = new GeneratedFootage(source ? createGeneratorSource(source) : BLACK, this.sampler);
    this.incoming?.player.footage.close();
    this.replace(new Player(footage, DEFAULT_ASPECT), false);
    this.generator = source && { source, footage };
  }

  open(decoder: DecoderPort, { joins = false, ...facts }: MediaFacts): void {
    const { incoming, resumed } = this;
    const player = playerOf(decoder, facts);
    if (resumed && !resumed.isGenerator) player.playhead.join(resumed);
    incoming?.player.footage.close();
    this.incoming = { player, joins: joins && (incoming?.joins ?? this.player?.footage instanceof ClipFootage) };
  }

  /** Moves the playhead for the tick at `time`. */
  advance(time: number, fromConsole: EngineStatus['input']['playback']): void {
    const { player, incoming } = this;
    const playback = fromConsole !== 'app' ? CONSOLE_PLAYBACK[fromConsole] : this.playing ? 'play' : 'hold';
    incoming?.player.playhead.advance(time, playback);
    if (!player) return;

    const { playhead } = player;
    if (playhead.ended && playback === 'play' && this.playback !== 'play') playhead.rewind();
    const hadEnded = playhead.ended;
    this.playback = playback;
    playhead.loop = this.loop;
    playhead.advance(time, playback);
    if (incoming?.joins) incoming.player.playhead.join(playhead);
    if (playhead.ended && !hadEnded) {
      this.playing = false;
      // So that a Play before the next tick still starts the clip again.
      if (fromConsole === 'app') this.playback = null;
    }
  }

  supply(scene: Scene): void {
    this.player?.supply(scene);
    this.incoming?.player.supply(scene);
  }

  /** Takes the decoders' answers. Returns whether another source has taken over. */
  collect(): boolean {
    const { incoming } = this;
    this.player?.collect();
    incoming?.player.collect();
    if (!incoming?.player.isReady()) return false;
    this.replace(incoming.player, incoming.joins);
    return true;
  }

  /** Where the playhead will stand in `lead` milliseconds. */
  save(lead: number): SavedPlayhead | null {
    if (!this.player) return this.resumed;
    const { playhead } = this.player;
    // A console that holds Play would start an ended clip again. From its last frame, the clip only ends once more.
    const ended = playhead.ended && this.playback !== 'play';
    return { isGenerator: this.generator !== null, position: playhead.positionAfter(lead), ended };
  }

  resume(saved: SavedPlayhead | null): void {
    this.resumed = saved;
    if (saved?.isGenerator) this.player?.playhead.join(saved);
  }

  close(): void {
    this.player?.footage.close();
    this.incoming?.player.footage.close();
  }

  private replace(player: Player, joins: boolean): void {
    // Only a Pause carries over to a new source. The end of the last clip does not.
    if (!joins && this.player?.playhead.ended) this.playing = true;
    this.player?.footage.close();
    this.player = player;
    this.changes++;
    this.incoming = this.generator = this.resumed = null;
  }
}
