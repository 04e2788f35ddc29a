import { UNIVERSE_SIZE } from '../model/limits';
import { OPAQUE_BLACK, paintCells } from './fixtures/appearance';
import type { CompiledFixture } from './fixtures/compiledFixture';
import type { EngineEvent, Watch } from './messages';
import type { Production } from './production';

/** Numbers and chips need no more than 25 updates a second. Pictures come with every tick. */
const READOUT_GAP_MS = 40;
const STATUS_GAP_MS = 90;
/** The transport's health can change without the engine hearing of it. */
const STATUS_POLL_MS = 1000;

type EventOf<Type> = Extract<EngineEvent, { type: Type }>;

/** Tells the screens what they watch, when it changes. A new one starts by telling them everything. */
export class LiveEvents {
  private status = '';
  private statusAt = -Infinity;
  private statusChanges = NaN;
  private readoutsAt = -Infinity;
  private compiled: readonly CompiledFixture[] | null = null;
  private layout = '';
  private cellPixels = new Int32Array(0);
  private renders = NaN;
  private picture: EventOf<'picture'> | null = null;
  private pictureSerial = NaN;
  private controlVersion = NaN;
  private levelsSent = false;

  private readonly cells: EventOf<'cells'> = { type: 'cells', colours: new Uint8Array(0) };
  private readonly control: EventOf<'control'> = { type: 'control', levels: null, grade: null };
  private readonly levels: EventOf<'levels'>;

  constructor(
    readonly watch: Watch,
    private readonly production: Production,
    private readonly emit: (event: EngineEvent) => void,
  ) {
    const { universes } = watch;
    this.levels = { type: 'levels', universes, levels: new Uint8Array(universes.length * UNIVERSE_SIZE) };
  }

  needsPicture(): boolean {
    return this.watch.cells || this.watch.picture || this.watch.universes.length > 0;
  }

  /** Has the status looked at on the next tick. */
  touchStatus(): void {
    this.statusAt = -Infinity;
  }

  publish(now: number): void {
    const { watch } = this;
    this.publishStatus(now);
    if (watch.cells) this.publishCells();
    if (watch.picture) this.publishPicture();
    const showsLevels = watch.universes.length > 0;
    if (!(showsLevels || watch.control) || now - this.readoutsAt < READOUT_GAP_MS) return;
    this.readoutsAt = now;
    if (showsLevels) this.publishLevels();
    if (watch.control) this.publishControl();
  }

  private publishStatus(now: number): void {
    const { input, output } = this.production;
    const changes = input.changes + output.changes;
    if (now - this.statusAt < (changes === this.statusChanges ? STATUS_POLL_MS : STATUS_GAP_MS)) return;
    this.statusAt = now;
    this.statusChanges = changes;

    const status = this.production.status();
    const text = JSON.stringify(status);
    if (text !== this.status) this.emit({ type: 'status', status });
    this.status = text;
  }

  private publishCells(): void {
    const { rig, output, test } = this.production;
    const relaid = rig.compiled !== this.compiled && this.publishLayout(rig.compiled);
    const renders = output.blackout ? -1 : rig.renders + test.identify.renders;
    if (renders === this.renders && !relaid) return;
    this.renders = renders;
    if (output.blackout) this.cellPixels.fill(OPAQUE_BLACK);
    if (output.blackout || paintCells(test.identify.shown(), this.cellPixels) || relaid) this.emit(this.cells);
  }

  private publishLayout(compiled: readonly CompiledFixture[]): boolean {
    this.compiled = compiled;
    const ids = compiled.map(({ fixture }) => fixture.id);
    const counts = compiled.map(({ cells }) => cells);
    const layout = JSON.stringify([ids, counts]);
    if (layout === this.layout) return false;
    this.layout = layout;
    this.cellPixels = new Int32Array(counts.reduce((sum, count) => sum + count, 0));
    this.cells.colours = new Uint8Array(this.cellPixels.buffer);
    this.emit({ type: 'cellLayout', ids, counts });
    return true;
  }

  private publishPicture(): void {
    const frame = this.production.picture.generatedFrame();
    if (!frame || (frame === this.picture?.frame && frame.serial === this.pictureSerial)) return;
    if (frame !== this.picture?.frame) this.picture = { type: 'picture', frame };
    this.pictureSerial = frame.serial;
    this.emit(this.picture);
  }

  private publishLevels(): void {
    const { universes, levels } = this.levels;
    let changed = !this.levelsSent;
    for (let at = 0; at < universes.length; at++) {
      const latest = this.production.output.levelsOf(universes[at]);
      const start = at * UNIVERSE_SIZE;
      for (let slot = 0; slot < UNIVERSE_SIZE && !changed; slot++) changed = levels[start + slot] !== latest[slot];
      levels.set(latest, start);
    }
    this.levelsSent = true;
    if (changed) this.emit(this.levels);
  }

  private publishControl(): void {
    const { control, changes } = this.production.input;
    const levels = control.feed.state === 'waiting' ? null : control.levels;
    const version = levels ? changes : -1;
    if (version === this.controlVersion) return;
    this.controlVersion = version;
    this.control.levels = levels;
    this.control.grade = this.production.consoleGrade();
    this.emit(this.control);
  }
}
