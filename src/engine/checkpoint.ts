import type { EngineEvent, EngineStatus } from '../protocol/engine';
import type { SavedInput } from './console/consoleInput';
import { resumeHeld, saveHeld, type HeldValues } from './heldValues';
import type { SavedPicture } from './picture';
import type { Production } from './production';
import type { DmxTransport } from './transport';

/** What changes with every frame is saved this often, and once more as the engine throws. */
const ROUTINE_GAP_MS = 250;

/** What only a running engine knows. With it, the project and the live commands, a new one sends the same levels. */
export interface Checkpoint {
  input: SavedInput;
  held: HeldValues;
  picture: SavedPicture;
  chase: EngineStatus['test']['chase'];
  hasSent: boolean;
  sequences: Uint32Array;
}

/** Hands the show a production's checkpoints, and resumes from one. */
export class Checkpoints {
  private version = NaN;
  private routineAt = -Infinity;
  private held: HeldValues | null = null;

  constructor(
    private readonly production: Production,
    private readonly transport: DmxTransport,
    private readonly emit: (event: EngineEvent) => void,
  ) {}

  /** Makes the next tick send a checkpoint. */
  touch(): void {
    this.version = NaN;
  }

  /** A console's change is saved in the tick that sends it, so that an engine that dies unawares never undoes it. */
  publish(now: number, isBusy: boolean): void {
    const version = this.production.input.version() + this.production.output.starts;
    const isRoutine = isBusy && now - this.routineAt >= ROUTINE_GAP_MS;
    if (isRoutine) {
      this.routineAt = now;
      this.held = null;
    }
    // A fade is saved with every frame, so that it neither jumps nor goes back.
    const isFading = this.production.picture.lineup.fade.isUnderWay();
    if (isFading) this.post(0);
    // The engine may die at any time before the next one, and the playhead must not go back.
    else if (isRoutine || version !== this.version) this.post(ROUTINE_GAP_MS);
    this.version = version;
  }

  publishNow(): void {
    this.held = null;
    this.post(0);
  }

  /** For a production that is settled and has been given the live commands. */
  resume({ input, held, picture, chase, hasSent, sequences }: Checkpoint): void {
    const { production } = this;
    production.input.resume(input);
    resumeHeld(production.rig.compiled, held);
    production.picture.resume(picture);
    production.test.resume(chase);
    production.output.hasSent = hasSent;
    this.transport.resume(sequences);
  }

  private post(lead: number): void {
    const { input, picture, rig, test, output } = this.production;
    const checkpoint: Checkpoint = {
      input: input.save(),
      held: (this.held ??= saveHeld(rig.compiled)),
      picture: picture.save(lead),
      chase: test.chase,
      hasSent: output.hasSent,
      sequences: this.transport.sequences(),
    };
    this.emit({ type: 'checkpoint', checkpoint });
  }
}
