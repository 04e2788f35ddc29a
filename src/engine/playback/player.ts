import type { Grade } from '../../colour/colour';
import type { Fixture } from '../../model/types';
import type { MediaFacts } from '../../protocol/engine';
import { createAimer, type Aim } from './aim';
import { CameraFootage } from './camera';
import { ClipFootage } from './clip';
import type { DecoderPort } from './decoderPort';
import { UNATTENDED, type Attendance, type Footage } from './footage';
import { Playhead } from './playhead';

/** What every source is sampled for. */
export interface Scene extends Attendance {
  fixtures: readonly Fixture[];
  grade: Grade;
}

/** One source: its footage, its playhead and its means. One that is cued stays ready to play at once. */
export class Player {
  readonly playhead: Playhead;
  /** That of the last scene. */
  aim: Aim | null = null;

  private readonly aimOf: ReturnType<typeof createAimer>;

  constructor(
    readonly footage: Footage,
    aspect: number,
  ) {
    this.playhead = new Playhead(footage);
    this.aimOf = createAimer(aspect);
  }

  /** Whether its means are those of the playhead's frame. */
  isReady(): boolean {
    return this.footage.means !== null && this.footage.isShowing(this.playhead.position);
  }

  /** Follows each move of the playhead, and each change of the scene. */
  supply(scene: Scene): void {
    this.aim = this.aimOf(scene.fixtures, scene.grade);
    this.footage.supply(this.playhead, this.aim, scene);
  }

  /** In place of `supply`, for a cued one that keeps to its last scene. */
  rest(): void {
    // First, so that the screens have its first frame before its readers close.
    this.collect();
    if (this.aim) this.footage.supply(this.playhead, this.aim, UNATTENDED);
  }

  /** In place of `supply`, for one that may not decode. A camera has only one reader, and keeps it. */
  suspend(): void {
    if (this.footage instanceof ClipFootage) this.footage.suspend(this.playhead);
    else this.rest();
  }

  collect(): void {
    this.footage.collect(this.playhead);
  }
}

export const playerOf = (decoder: DecoderPort, { aspect, seconds }: MediaFacts): Player =>
  new Player(decoder.isCamera ? new CameraFootage(decoder) : new ClipFootage(decoder, 1000 * (seconds ?? 0)), aspect);
