import { DEFAULT_ASPECT } from '../../model/limits';
import type { Source } from '../../model/types';
import type { MediaFacts } from '../../protocol/engine';
import type { Frame } from '../frameSource';
import { createGeneratorSource, type GeneratorSource } from '../generators';
import type { FrameSampler } from '../ports';
import { ClipFootage } from './clip';
import type { DecoderPort } from './decoderPort';
import type { SourceHealth } from './footage';
import { GeneratedFootage } from './generated';
import type { Means } from './means';
import { Player, playerOf, type Scene } from './player';
import type { Playback } from './playhead';

const BLACK_FRAME: Frame = { width: 1, height: 1, pixels: new Uint8Array([0, 0, 0, 255]), serial: 0 };
const BLACK: GeneratorSource = { frameAt: () => BLACK_FRAME, pace: () => 0, setParams() {}, resolve() {} };

/** A running source is live, fading or pinned. A waking one is about to go live. A resting one waits, cued at its In. */
export type Role = 'running' | 'waking' | 'previewed' | 'resting';

export interface SavedPlayhead {
  isGenerator: boolean;
  position: number;
  ended: boolean;
}

/** One of the project's sources, or the black of none. New content takes its place only once its first means are ready. */
export class Deck {
  /** Null until the first tick. */
  role: Role | null = null;
  player: Player | null = null;
  generator: { source: Source; footage: GeneratedFootage } | null = null;
  health: SourceHealth = 'ready';
  /** In place of the source's own. */
  consoleSpeed: number | null = null;

  /** One that `joins` is another file of the playing clip, and takes over at the playing frame. */
  private incoming: { player: Player; joins: boolean } | null = null;
  private resumed: SavedPlayhead | null = null;
  /** Why the show has no decoder for it. */
  private lack: 'missing' | 'closed' | null = null;
  /** It stays at its start until that has been sent, so that every take counts from the same frame. */
  private isAtOne = false;
  /** After a rest, means with an aim before this one may be from before an edit. NaN until that aim is known. */
  private wokenAim: number | null = null;

  constructor(
    public source: Source | null,
    private readonly sampler: FrameSampler,
    /** Called just before new content, or another file of the same clip, takes the player's place. */
    private readonly onReplace: (deck: Deck, joins: boolean) => void,
  ) {
    this.follow(source);
  }

  id(): string | null {
    return this.source && this.source.id;
  }

  /** Null while it has none that the lamps may show. */
  means(): Means | null {
    return this.player && this.wokenAim === null ? this.player.footage.means : null;
  }

  /** Whether it has no frame, and none is on the way. */
  isMissing(): boolean {
    return !this.player && (this.lack === 'missing' || this.health === 'interrupted');
  }

  isResuming(): boolean {
    return this.resumed !== null && !this.player && !this.isMissing();
  }

  /** Whether a decoder depends on the engine's ticks. */
  isMedia(): boolean {
    return this.incoming !== null || (this.player !== null && !(this.player.footage instanceof GeneratedFootage));
  }

  isCueing(): boolean {
    const footage = (this.incoming?.player ?? this.player)?.footage;
    return footage instanceof ClipFootage && footage.isCueing;
  }

  follow(source: Source | null): void {
    this.source = source;
    if (source && source.kind !== 'generator') return;
    const { generator } = this;
    this.incoming?.player.footage.close();
    this.incoming = this.lack = null;
    if (source && generator?.source.generatorType === source.generatorType) {
      // An edit to any source sends the whole list afresh.
      const isTuned = JSON.stringify(source.params) !== JSON.stringify(generator.source.params);
      if (isTuned) generator.footage.source.setParams(source.params);
      generator.source = source;
      return;
    }
    const footage = new GeneratedFootage(source ? createGeneratorSource(source) : BLACK, this.sampler);
    this.replace(new Player(footage, DEFAULT_ASPECT), false);
    this.generator = source && { source, footage };
  }

  open(decoder: DecoderPort, { joins = false, ...facts }: MediaFacts): void {
    const { incoming, resumed } = this;
    const player = playerOf(decoder, facts);
    if (resumed && !resumed.isGenerator) player.playhead.join(resumed);
    incoming?.player.footage.close();
    this.incoming = { player, joins: joins && (incoming?.joins ?? this.player?.footage instanceof ClipFootage) };
    this.lack = null;
    this.recountAims();
  }

  /** What is on the lamps stays there for as long as it runs. */
  lose(why: 'missing' | 'closed'): void {
    if (this.source?.kind === 'generator') return;
    this.lack = why;
    if (this.role !== null && this.role !== 'running') this.close();
  }

  backToOne(): void {
    this.isAtOne = true;
  }

  seek(time: number): void {
    if (!(this.player?.footage instanceof ClipFootage)) return;
    this.isAtOne = this.role === 'waking';
    this.player.playhead.seek(time);
  }

  /** Moves the playhead for the tick at `time`. `playback` is that of the running sources. */
  advance(time: number, role: Role, playback: Playback): void {
    if (role !== this.role) this.assume(role);
    const { player, incoming } = this;
    const own = role === 'resting' ? 'cue' : role === 'previewed' ? 'play' : playback;
    if (player) this.move(player, time, own);
    if (incoming) this.move(incoming.player, time, own);
    if (player && incoming?.joins) incoming.player.playhead.join(player.playhead);
  }

  supply(scene: Scene): void {
    this.player?.supply(scene);
    this.incoming?.player.supply(scene);
    const isLit = this.role === 'running' || this.role === 'waking';
    if (isLit && Number.isNaN(this.wokenAim)) this.wokenAim = (this.player ?? this.incoming?.player)?.aim?.serial ?? 0;
  }

  rest(): void {
    this.player?.rest();
    this.incoming?.player.rest();
  }

  suspend(): void {
    this.player?.suspend();
    this.incoming?.player.suspend();
  }

  /** Takes the decoder's answers. */
  collect(): void {
    const { incoming } = this;
    this.player?.collect();
    incoming?.player.collect();
    if (incoming?.player.isReady()) this.replace(incoming.player, incoming.joins);

    const { player, wokenAim } = this;
    this.health = (this.incoming?.player ?? player)?.footage.health() ?? 'ready';
    if (wokenAim !== null && player?.isReady() && (player.footage.means?.aim.serial ?? 0) >= wokenAim) {
      this.wokenAim = null;
    }
  }

  /** A frame has gone with its means in it. */
  noteFrame(): void {
    this.isAtOne &&= this.wokenAim !== null || !this.player?.isReady();
  }

  /** Where the playhead will stand in `lead` milliseconds. */
  save(lead: number, isPlaying: boolean): SavedPlayhead | null {
    if (!this.player) return this.resumed;
    const { playhead } = this.player;
    // Play would start an ended clip again. From its last frame, the clip only ends once more.
    const ended = playhead.ended && !isPlaying;
    return { isGenerator: this.generator !== null, position: playhead.positionAfter(lead), ended };
  }

  resume(saved: SavedPlayhead | null): void {
    this.resumed = saved;
    if (saved?.isGenerator) this.player?.playhead.join(saved);
  }

  close(): void {
    this.player?.footage.close();
    this.incoming?.player.footage.close();
    this.player = this.incoming = this.generator = null;
  }

  private assume(role: Role): void {
    const wasIdle = this.role === 'resting' || this.role === 'previewed';
    this.role = role;
    this.isAtOne = role === 'running' ? this.isAtOne || wasIdle : role === 'waking';
    if (role === 'running') return;
    this.wokenAim = NaN;
    this.resumed = null;
    if (this.lack) this.close();
  }

  private move({ playhead, footage }: Player, time: number, playback: Playback): void {
    const { source } = this;
    if (source) {
      if (footage instanceof ClipFootage) playhead.trim(1000 * source.in, 1000 * (source.out ?? Infinity));
      playhead.loop = source.loop || this.role === 'previewed';
      playhead.speed = this.consoleSpeed ?? source.speed;
    }
    if (this.isAtOne || (playhead.ended && playhead.loop && playback === 'play')) playhead.rewind();
    playhead.advance(time, playback);
  }

  /** Each player counts its own aims, so one's count means nothing to the next. */
  private recountAims(): void {
    if (this.wokenAim !== null) this.wokenAim = NaN;
  }

  private replace(player: Player, joins: boolean): void {
    this.onReplace(this, joins);
    if (this.player) this.recountAims();
    this.player?.footage.close();
    this.player = player;
    this.incoming = this.generator = this.resumed = null;
  }
}
