import { neutralGrade, type Grade } from '../../colour/colour';
import { clamp } from '../../colour/maths';
import { ALL_CONTROL_CHANNELS, CONTROL_CHANNELS, RANGES } from '../../model/limits';
import type { InputConfig, Source } from '../../model/types';
import type { EngineStatus, Override } from '../../protocol/engine';
import type { IncomingLevels } from '../transport';
import { Feed, type SavedFeed } from './feed';

// Each function's offset from the start address.
const PLAYBACK = 0;
const MASTER = 1;
const LIFT = 2;
const GAMMA = 5;
const GAIN = 8;
const SATURATION = 11;
const PAN = 12;
const TILT = 14;
const SOURCE = 16;
const SPEED = 17;
const FADE = 18;

/** A grade channel that moves further than this in one packet has snapped, not faded. */
const SNAP = 32;

/** One for each quarter of the playback channel. */
const PLAYBACKS = ['app', 'cue', 'stop', 'play'] as const;

const OVERRIDES: Override[] = ['gain', 'lift', 'gamma', 'saturation', 'pan', 'tilt'];

export interface SavedControl {
  feed: SavedFeed;
  levels: Uint8Array;
  taken: Uint8Array;
  heardPlace: string;
  sourceId: string | null;
}

/** The channels with which a console drives playback, the master, the grade and the sources. */
export class Control {
  readonly feed = new Feed();
  readonly levels = new Uint8Array(ALL_CONTROL_CHANNELS);
  /** The source that the channel's number meant when it was set, wherever that is in the list by now. */
  sourceId: string | null = null;
  /** Which channels have been above 0 since their group was last all 0. A console sends 0 for what nobody patched. */
  private readonly taken = new Uint8Array(CONTROL_CHANNELS);
  private overrides = false;
  /** The master for this tick's frame, where the new one waits for its cue's grade. */
  private lateMaster: number | null = null;
  /** The protocol, universe and address that are listened to, and those that the levels came from. */
  private place = '';
  private heardPlace = '';
  private readonly grade = neutralGrade();

  constructor() {
    this.levels[MASTER] = 255;
  }

  /** The values hold until the console is heard at its new place, so that an edit made in steps never flashes the rig. */
  listenAt({ protocol, universe, startAddress, channels }: InputConfig): void {
    const place = `${protocol} ${universe}/${startAddress}`;
    if (place !== this.place) this.feed.waitAgain();
    this.place = place;
    this.levels.fill(0, channels);
    if (this.levels[SOURCE] === 0) this.sourceId = null;
  }

  /** Forgets the console, and returns everything to the app. */
  release(): void {
    this.feed.forget();
    this.levels.fill(0);
    this.sourceId = null;
    this.levels[MASTER] = 255;
    this.takeGroups();
  }

  /** Channels past the end of a short frame keep their values. Returns whether any changed. */
  take(
    { levels, length }: IncomingLevels,
    { startAddress, channels }: InputConfig,
    sources: readonly Source[],
  ): boolean {
    let changed = this.place !== this.heardPlace;
    if (changed) this.taken.fill(0);
    this.heardPlace = this.place;
    let gradeSnaps = false;
    const masterBefore = this.levels[MASTER];
    const sourceBefore = this.sourceId;
    for (let offset = 0, slot = startAddress - 1; offset < channels && slot < length; offset++, slot++) {
      if (this.levels[offset] === levels[slot]) continue;
      const isCoarseGrade = offset >= LIFT && offset < SOURCE && offset !== PAN + 1 && offset !== TILT + 1;
      gradeSnaps ||= isCoarseGrade && Math.abs(levels[slot] - (this.taken[offset] ? this.levels[offset] : 128)) > SNAP;
      changed = true;
      this.levels[offset] = levels[slot];
      if (offset === SOURCE)
        this.sourceId = levels[slot] === 0 ? null : (sources[levels[slot] - 1]?.id ?? sourceBefore);
    }
    // This tick's picture is already made, so a new master would show the old grade or source. Only dark need not wait.
    if ((gradeSnaps || this.sourceId !== sourceBefore) && this.levels[MASTER] > 0) this.lateMaster = masterBefore;
    this.takeGroups();
    return changed;
  }

  master(): number {
    return (this.lateMaster ?? this.levels[MASTER]) / 255;
  }

  /** After a tick's frame has gone. */
  catchUp(): void {
    this.lateMaster = null;
  }

  playback(): EngineStatus['input']['playback'] {
    return PLAYBACKS[this.levels[PLAYBACK] >> 6];
  }

  speed(): number | null {
    return this.levels[SPEED] === 0 ? null : this.levels[SPEED] / 128;
  }

  /** In seconds. */
  fade(): number | null {
    return this.levels[FADE] === 0 ? null : (this.levels[FADE] - 1) / 10;
  }

  /** The app's grade with the console's values over it, or null if it has taken none. The object is reused. */
  gradeOver(app: Grade): Grade | null {
    if (!this.overrides) return null;
    const { grade, taken } = this;
    grade.exposure = app.exposure;
    for (let colour = 0; colour < 3; colour++) {
      grade.lift[colour] = taken[LIFT + colour] ? this.swing(LIFT + colour) : app.lift[colour];
      grade.gamma[colour] = taken[GAMMA + colour] ? RANGES.gamma.max ** this.swing(GAMMA + colour) : app.gamma[colour];
      grade.gain[colour] = taken[GAIN + colour] ? 1 + this.swing(GAIN + colour) : app.gain[colour];
    }
    grade.saturation = taken[SATURATION] ? 1 + this.swing(SATURATION) : app.saturation;
    grade.pan = taken[PAN] || taken[PAN + 1] ? RANGES.pan.max * this.fineSwing(PAN) : app.pan;
    grade.tilt = taken[TILT] || taken[TILT + 1] ? RANGES.tilt.max * this.fineSwing(TILT) : app.tilt;
    return grade;
  }

  /** The parts of the grade that the console holds at other values than the app's. */
  overridden(app: Grade): Override[] {
    const grade = this.gradeOver(app);
    return grade ? OVERRIDES.filter((part) => String(grade[part]) !== String(app[part])) : [];
  }

  save(): SavedControl {
    const { levels, taken, heardPlace, sourceId } = this;
    return { feed: this.feed.save(), levels, taken, heardPlace, sourceId };
  }

  resume({ feed, levels, taken, heardPlace, sourceId }: SavedControl): void {
    this.feed.resume(feed);
    this.levels.set(levels);
    this.taken.set(taken);
    this.heardPlace = heardPlace;
    this.sourceId = sourceId;
    this.takeGroups();
  }

  private takeGroups(): void {
    const grades = this.takeGroup(LIFT, PAN);
    const aims = this.takeGroup(PAN, CONTROL_CHANNELS);
    this.overrides = grades || aims;
  }

  private takeGroup(first: number, end: number): boolean {
    let inUse = false;
    for (let offset = first; offset < end; offset++) {
      if (this.levels[offset] === 0) continue;
      this.taken[offset] = 1;
      inUse = true;
    }
    if (!inUse) this.taken.fill(0, first, end);
    return inUse;
  }

  /** How far a channel stands from its centre, −1…1. */
  private swing(offset: number): number {
    return clamp((this.levels[offset] - 128) / 127, -1, 1);
  }

  private fineSwing(offset: number): number {
    return clamp((this.levels[offset] * 256 + this.levels[offset + 1] - 32768) / 32767, -1, 1);
  }
}
