import type { Tier } from '../model/licence';
import { DEFAULT_ASPECT } from '../model/limits';
import type { Source } from '../model/types';
import type { Frame, FrameSource, Playback } from './frameSource';
import { createGeneratorSource, isLocked, type GeneratorSource } from './generators';
import type { EngineStatus } from './messages';

const BLACK_FRAME: Frame = { width: 1, height: 1, pixels: new Uint8Array([0, 0, 0, 255]), serial: 0 };
const BLACK: FrameSource = { frameAt: () => BLACK_FRAME, setPlayback() {}, ended: () => false };
const CONSOLE_PLAYBACK = { cue: 'cue', stop: 'hold', play: 'play' } as const;

/** Which frames are playing. A clip or camera takes over only once `show` hands it in, with its first frame ready. */
export class Picture {
  /** The app's own Play. */
  playing = true;
  aspect = DEFAULT_ASPECT;
  frame = BLACK_FRAME;
  /** Counts frames over all sources. */
  serial = 0;

  private frames: FrameSource | null = null;
  private generator: { source: Source; frames: GeneratorSource } | null = null;
  private lastSerial = NaN;
  private playback: Playback | null = null;
  private loop = true;
  private ended = false;

  isReady(): boolean {
    return this.frames !== null;
  }

  hasGeneratedFrame(): boolean {
    return this.generator !== null && this.frame !== BLACK_FRAME;
  }

  isMedia(): boolean {
    return this.isReady() && this.frames !== BLACK && !this.generator;
  }

  isLocked(tier: Tier): boolean {
    return isLocked(this.generator?.source ?? null, tier);
  }

  follow(source: Source | null): void {
    if (source && source.loop !== this.loop) {
      this.loop = source.loop;
      this.playback = null;
    }
    if (!source) return this.show(BLACK, DEFAULT_ASPECT);
    if (source.kind !== 'generator') return;

    if (this.generator?.source.generatorType === source.generatorType) {
      return this.generator.frames.setParams(source.params);
    }
    const frames = createGeneratorSource(source);
    this.show(frames, DEFAULT_ASPECT);
    this.generator = { source, frames };
  }

  show(frames: FrameSource, aspect: number): void {
    // Only a Pause carries over to a new source. The end of the last clip does not.
    this.playing ||= this.ended;
    this.ended = false;
    this.frames = frames;
    this.aspect = aspect;
    this.generator = null;
    this.frame = BLACK_FRAME;
    this.lastSerial = NaN;
    this.playback = null;
  }

  advance(time: number, fromConsole: EngineStatus['input']['playback']): void {
    const { frames } = this;
    if (!frames) return;
    const playback = fromConsole !== 'app' ? CONSOLE_PLAYBACK[fromConsole] : this.playing ? 'play' : 'hold';
    if (playback !== this.playback) {
      this.playback = playback;
      frames.setPlayback(playback, this.loop);
      this.ended = frames.ended();
    }

    this.frame = frames.frameAt(time);
    if (this.frame.serial !== this.lastSerial) this.serial++;
    this.lastSerial = this.frame.serial;

    const ended = frames.ended();
    if (ended && !this.ended) {
      this.playing = false;
      // So that a Play before the next tick still reaches the clip.
      if (fromConsole === 'app') this.playback = null;
    }
    this.ended = ended;
  }
}
