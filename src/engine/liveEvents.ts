import { UNIVERSE_SIZE } from '../model/limits';
import type { EngineEvent, Watch } from '../protocol/engine';
import { OPAQUE_BLACK, paintCells } from './fixtures/appearance';
import type { CompiledFixture } from './fixtures/compiledFixture';
import type { Deck } from './playback/deck';
import type { Production } from './production';

/** Numbers and chips need no more than 25 updates a second. Pictures come with every tick. */
const READOUT_GAP_MS = 40;
const STATUS_GAP_MS = 90;
/** The transport's health can change without the engine hearing of it. */
const STATUS_POLL_MS = 1000;

type EventOf<Type> = Extract<EngineEvent, { type: Type }>;
type FrameEvent = EventOf<'picture' | 'preview'>;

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
  private readonly frames: { [Type in FrameEvent['type']]?: { event: FrameEvent; serial: number } } = {};
  private playheads = '';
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
    const { cells, picture, playheads, previewId, universes } = this.watch;
    return cells || picture || !!playheads || previewId !== undefined || universes.length > 0;
  }

  /** Makes the next tick check the status for changes. */
  touchStatus(): void {
    this.statusAt = -Infinity;
  }

  publish(now: number): void {
    const { watch } = this;
    this.publishStatus(now);
    if (watch.cells) this.publishCells();
    const { lineup } = this.production.picture;
    if (watch.picture) this.publishFrame('picture', lineup.fade.live());
    this.publishFrame('preview', lineup.previewed);
    const showsLevels = watch.universes.length > 0;
    if (!(showsLevels || watch.control || watch.playheads) || now - this.readoutsAt < READOUT_GAP_MS) return;
    this.readoutsAt = now;
    if (showsLevels) this.publishLevels();
    if (watch.control) this.publishControl();
    if (watch.playheads) this.publishPlayheads();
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

  private publishFrame(type: FrameEvent['type'], deck: Deck | null): void {
    const frame = deck?.generator?.footage.frame;
    if (frame !== this.frames[type]?.event.frame)
      this.frames[type] = frame ? { event: { type, frame }, serial: NaN } : undefined;
    const last = this.frames[type];
    if (!last || last.event.frame.serial === last.serial) return;
    last.serial = last.event.frame.serial;
    this.emit(last.event);
  }

  private publishPlayheads(): void {
    const { running, previewed } = this.production.picture.lineup;
    const seconds = Object.fromEntries(
      [...running, ...(previewed ? [previewed] : [])].flatMap(({ source, player }) =>
        source && player ? [[source.id, player.playhead.position / 1000]] : [],
      ),
    );
    const text = JSON.stringify(seconds);
    if (text !== this.playheads) this.emit({ type: 'playheads', seconds });
    this.playheads = text;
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
