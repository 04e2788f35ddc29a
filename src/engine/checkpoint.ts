import type { SavedInput } from './console/consoleInput';
import { resumeHeld, saveHeld, type HeldValues } from './heldValues';
import type { EngineEvent, EngineStatus } from './messages';
import type { Production } from './production';
import type { DmxTransport } from './transport';

/** What changes with every frame is saved this often, and once more as the engine throws. */
const ROUTINE_GAP_MS = 250;

/** What only a running engine knows. With it, the project and the live commands, a new one sends the same levels. */
export interface Checkpoint {
  input: SavedInput;
  held: HeldValues;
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

  /** Has the next tick hand one over. */
  touch(): void {
    this.version = NaN;
  }

  /** A console's change is saved in the tick that sends it, so that an engine that dies unawares never undoes it. */
  publish(now: number, isBusy: boolean): void {
    const version = this.production.input.version() + this.production.output.starts;
    const isRoutine = isBusy && now - this.routineAt >= ROUTINE_GAP_MS;
    if (isRoutine) {
      this.routineAt = now;
      this.publishNow();
    } else if (version !== this.version) this.post();
    this.version = version;
  }

  publishNow(): void {
    this.held = null;
    this.post();
  }

  /** For a production that is settled and has been given the live commands. */
  resume({ input, held, chase, hasSent, sequences }: Checkpoint): void {
    const { production } = this;
    production.input.resume(input);
    resumeHeld(production.rig.compiled, held);
    production.test.resume(chase);
    production.output.hasSent = hasSent;
    this.transport.resume(sequences);
  }

  private post(): void {
    const { input, rig, test, output } = this.production;
    const checkpoint: Checkpoint = {
      input: input.save(),
      held: (this.held ??= saveHeld(rig.compiled)),
      chase: test.chase,
      hasSent: output.hasSent,
      sequences: this.transport.sequences(),
    };
    this.emit({ type: 'checkpoint', checkpoint });
  }
}
