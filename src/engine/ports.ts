import type { Grade } from '../colour/colour';
import type { EngineCommand, EngineEvent } from '../protocol/engine';
import type { PixelFrame } from '../sampling/frame';
import type { DecoderPort } from './playback/decoderPort';
import type { DmxTransport } from './transport';

/** The pixel loop, as `Sampler` declares it. */
export interface FrameSampler {
  sample(frame: PixelFrame, grids: Float64Array, grade: Grade, means: Float64Array): void;
}

/** What a platform hands the engine. */
export interface EnginePorts<Media> {
  transport: DmxTransport;
  openFrames(media: Media): DecoderPort;
  /** For generators' frames, where the platform has a quicker one than `Sampler`. */
  sampler?: FrameSampler;
  /** An event's buffers are reused, so it is copied or posted during the call. */
  emit(event: EngineEvent): void;
}

/** The engine has no loop or clock of its own. */
export interface Engine<Media> {
  command(command: EngineCommand<Media>): void;
  /** Sends if a frame is due at `now` (monotonic milliseconds), prepares the next, and returns when to tick again. */
  tick(now: number): number;
  /** Ends every stream and closes the transport. */
  close(): void;
}
