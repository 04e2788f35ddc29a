// The matrix and the grade in whole numbers, for the loops over video. Like the band, the tables are shared so that they
// can be constants.
import { LUMA } from '../colour/grade';
import { LONGEST_RUN } from './band';
import * as exactTones from './exactTones';
import { GRADE_AT, type GradeTable } from './gradeTable';
import type { YuvMatrix } from './matrix';

const { EXACT_TONES, STEP, exactSlot, steepestRise } = exactTones;
const { imul, round } = Math;

export const FULL = 0xffff;
/** Luma is scaled to this depth, where each of its values has a step of the grade table to itself. */
export const TABLE_BITS = 12;
/** The bits after the point in saturation's factors. */
export const MIX_BITS = 14;

/** Where each colour's part of `TONES` starts, and where black lies in it. YUV reaches far below black and above full. */
export const GREEN_AT = 0x4000;
export const BLUE_AT = 2 * GREEN_AT;
const BLACK_AT = 0x1800;
/** Each step's tone × saturation, or `STEEP`. */
export const TONES = new Int32Array(3 * GREEN_AT);
/** It turns the sum of a whole run of two rows negative. */
const STEEP = -2 * LONGEST_RUN * FULL;

export const COLOUR_BITS = 16;
/** The colours that this grade has needed, four numbers each: U × 65,536 + V, and the graded red, green and blue. */
export const COLOURS = new Int32Array((4 << COLOUR_BITS) + (4 << TABLE_BITS));

/** What the two tables now hold. */
let loaded: { table: GradeTable; revision: number; saturation: number } | undefined;

/** With no branch, since grain makes one unpredictable. */
export const clip = (value: number): number => (value | ((FULL - value) >> 31)) & ~(value >> 31) & FULL;

export class VideoTones {
  /** The matrix in places; each colour's place in its tones where Y, U and V are 0; and black's. */
  readonly places = { redV: 0, greenU: 0, greenV: 0, blueU: 0, red: 0, green: 0, blue: 0, black: 0 };
  /** Saturation takes one grey from all three of a pixel's `TONES`. These are their shares in it. */
  readonly mix = { redGrey: 0, greenGrey: 0, blueGrey: 0 };
  saturates = false;

  private fullTone = NaN;

  constructor(
    private readonly matrix: YuvMatrix,
    private readonly bits: number,
  ) {}

  /** The table's saturation is 1 or more. */
  load(table: GradeTable): void {
    const { revision } = table;
    const saturation = table.values[GRADE_AT.saturation];
    if (loaded?.table === table && loaded.revision === revision && loaded.saturation === saturation) return;
    loaded = { table, revision, saturation };
    const anySteep = this.loadTones(table, this.loadMix(saturation));
    this.loadMatrix(table.steps, anySteep);
    if (anySteep || this.saturates) COLOURS.fill(-1);
  }

  /** Grades one colour into `COLOURS`. */
  gradeInto(slot: number, y: number, chroma: number): void {
    const { places } = this;
    const { redGrey, greenGrey, blueGrey } = this.mix;
    const luma = imul(y, STEP << (TABLE_BITS - this.bits));
    const u = chroma >> 16;
    const v = chroma & 0xffff;
    const r = this.toneAt(0, (luma + places.red + imul(places.redV, v)) | 0);
    const g = this.toneAt(1, (luma + places.green + imul(places.greenU, u) + imul(places.greenV, v)) | 0);
    const b = this.toneAt(2, (luma + places.blue + imul(places.blueU, u)) | 0);
    const grey = (imul(redGrey, r) + imul(greenGrey, g) + imul(blueGrey, b)) >> MIX_BITS;
    COLOURS[slot] = chroma;
    COLOURS[slot + 1] = clip(r - grey);
    COLOURS[slot + 2] = clip(g - grey);
    COLOURS[slot + 3] = clip(b - grey);
  }

  private toneAt(colour: number, place: number): number {
    const tone = TONES[(place >>> 16) + colour * GREEN_AT];
    if (tone >= 0) return tone;
    return (this.fullTone * EXACT_TONES[exactSlot(colour, (place - this.places.black) | 0)] + 0.5) | 0;
  }

  /** Returns the saturation that the rounded shares stand for, with which a grey stays as it is. */
  private loadMix(saturation: number): number {
    const { mix } = this;
    const whole = 1 << MIX_BITS;
    const grey = round(whole * (1 - 1 / saturation)) | 0;
    mix.redGrey = round(LUMA[0] * grey) | 0;
    mix.blueGrey = round(LUMA[2] * grey) | 0;
    mix.greenGrey = grey - mix.redGrey - mix.blueGrey;
    this.saturates = grey > 0;
    return whole / (whole - grey);
  }

  /** Returns whether any step is steep. */
  private loadTones({ values, steps }: GradeTable, saturation: number): boolean {
    const steepest = steepestRise(saturation);
    const full = (this.fullTone = FULL * saturation);
    let anySteep = false;
    for (let start = 0, from = GRADE_AT.tones; start < TONES.length; start += GREEN_AT, from += steps + 1) {
      const black = start + BLACK_AT;
      TONES.fill(round(full * values[from]), start, black + 1);
      TONES.fill(round(full * values[from + steps]), black + steps, start + GREEN_AT);
      for (let step = 1; step <= steps; step++) {
        const rise = values[from + step] - values[from + step - 1];
        // A step that is up to twice too steep is served as well by its middle.
        const tone = values[from + step] - (rise > steepest ? rise / 2 : 0);
        TONES[black + step] = rise > 2 * steepest ? STEEP : (full * tone + 0.5) | 0;
        anySteep ||= rise > steepest;
      }
    }
    return anySteep;
  }

  private loadMatrix(steps: number, anySteep: boolean): void {
    const { matrix, places } = this;
    const full = STEP * steps;
    places.redV = round(full * matrix.redV) | 0;
    places.greenU = round(full * matrix.greenU) | 0;
    places.greenV = round(full * matrix.greenV) | 0;
    places.blueU = round(full * matrix.blueU) | 0;
    // A place takes the nearest step. Taking the next one instead keeps black, which is common, out of a steep step.
    places.black = BLACK_AT * STEP + (anySteep ? STEP - 1 : STEP >> 1);
    const origin = places.black - round(full * matrix.luma * matrix.black);
    places.red = (origin - matrix.neutral * places.redV) | 0;
    places.green = (origin - matrix.neutral * (places.greenU + places.greenV)) | 0;
    places.blue = (origin - matrix.neutral * places.blueU) | 0;
  }
}
