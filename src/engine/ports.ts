import type { FrameSource } from './frameSource';
import type { EngineCommand, EngineEvent } from './messages';
import type { DmxTransport } from './transport';

/** What a platform hands the engine. */
export interface EnginePorts<Media> {
  transport: DmxTransport;
  openFrames(media: Media): FrameSource;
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
