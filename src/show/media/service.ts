import type { Grade } from '../../colour/colour';
import type { Frame } from '../../engine/frameSource';
import { Fault } from '../../model/fault';
import type { OutputConfig } from '../../model/types';
import type { CaptureDevice, Picked } from '../../protocol/show';
import type { Size } from './sizes';

export const UNPLAYABLE = "This file can't be played; try pre-optimizing";
export const CAMERA_DENIED = 'Enable camera in Settings';
export const WATERMARK = 'Dapple · No licence';

/** The file is not there, as against there but unplayable. */
export class MissingClip extends Fault {}

/** The camera or dongle is not plugged in. */
export class MissingDevice extends Fault {}

/** A null `deviceId` takes the first device of its kind. */
export type MediaInput = { kind: 'video'; uri: string } | { kind: CaptureDevice['kind']; deviceId: string | null };

/** An open clip or camera. A clip waits on its first frame for the engine. */
export interface Decoder<Media> {
  /** What the engine's `openFrames` is given. */
  media: Media;
  /** The file's or the device's name. */
  name: string;
  /** As shown, after rotation and pixel aspect. */
  size: Size;
  /** Null for a camera. */
  seconds: number | null;
  /** A clip's frame at a time, as RGBA of this size. It leaves the playing frame alone. */
  thumbnail?(seconds: number, size: Size): Promise<Uint8Array>;
  /** Set by the show. A camera that turns with the screen calls it once `media` and `size` have changed. */
  onReshape?(): void;
  close(): Promise<void>;
}

/** The decoders whose frames the screens and the external display show. */
export type Presentation<Media> = Record<'preview' | 'display', Decoder<Media> | null>;

export interface DisplaySetup {
  /** Always `clean` under a watermark. */
  mode: OutputConfig['hdmiMode'];
  watermark: boolean;
  /** Where the clean feed's picture comes from: the presented decoder, `show`, or nowhere (black). */
  picture: 'decoder' | 'generator' | 'none';
}

/** HDMI: an external screen on a phone, the feed window on a computer. It is set up afresh whenever it connects. */
export interface ExternalDisplay {
  /** Returns the function that unsubscribes. A display counts as absent until the first call. */
  onConnected(listener: (connected: boolean) => void): () => void;
  configure(setup: DisplaySetup): void;
  /** The grade in force, with pan and tilt: the project's or a console's. */
  setGrade(grade: Grade): void;
  /** A generator's frame. */
  show(frame: Frame): void;
}

/** Clips, cameras and HDMI, as a platform provides them. Each failure is a Fault. */
export interface MediaService<Media> {
  /** Resolves once the first frame is ready. Rejects with MissingClip, UNPLAYABLE, CAMERA_DENIED or another Fault. */
  open(input: MediaInput): Promise<Decoder<Media>>;
  present(decoders: Presentation<Media>): void;
  /** Whether opening a second camera may stop the first. */
  hasOneCamera?: boolean;
  listCaptureDevices(): Promise<CaptureDevice[]>;
  /** Returns the picked clip's `videoUri`. */
  importClip(file: Picked): Promise<string>;
  /** Returns the copy's `optimizedUri`. Progress runs 0–1. A failure or an abort rejects and leaves no file. */
  optimize(videoUri: string, onProgress: (progress: number) => void, signal: AbortSignal): Promise<string>;
  /** The sample show's `videoUri`, where the platform can make a clip. */
  sampleClip?(): Promise<string>;
  display?: ExternalDisplay;
}
