import type { Grade } from '../colour/colour';
import { changesColour, gradeTone, LUMA } from '../colour/grade';

/** Where each part lies in a grade table. modules/video/cpp/Sampler.cpp reads the same places. */
export const GRADE_AT = {
  /** The Stage's top left corner in the picture, as shares of its width (from 0 up to 1) and its height. */
  left: 0,
  top: 1,
  /** 0 where the rest can be skipped. */
  changesColour: 2,
  /** A graded colour is its tone × `saturation`, plus each of the three tones × its `grey`, clipped. */
  saturation: 3,
  grey: 4,
  /** Red's tones from black to full, then green's, then blue's. */
  tones: 7,
} as const;

/** A grade, with its pan and tilt, as the flat numbers that a loop over pixels reads. */
export class GradeTable {
  readonly values: Float64Array;
  /** Counts the changes in the tones. */
  revision = 0;

  /** Each colour's exposure, lift, gamma and gain. */
  private readonly known = new Float64Array(12).fill(NaN);

  /** Each colour has `steps` + 1 tones. */
  constructor(readonly steps = 255) {
    this.values = new Float64Array(GRADE_AT.tones + 3 * (steps + 1));
  }

  /** Works out only the tones that have changed. */
  update(grade: Grade, saturation = grade.saturation): Float64Array {
    const { values } = this;
    values[GRADE_AT.left] = (1 - grade.pan / 360) % 1;
    values[GRADE_AT.top] = grade.tilt / 180;
    values[GRADE_AT.changesColour] = changesColour(grade) ? 1 : 0;
    values[GRADE_AT.saturation] = saturation;
    for (let colour = 0; colour < 3; colour++) {
      values[GRADE_AT.grey + colour] = LUMA[colour] * (1 - saturation);
      this.updateTones(grade, colour);
    }
    return values;
  }

  private updateTones(grade: Grade, colour: number): void {
    const { values, known, steps } = this;
    const { exposure, lift, gamma, gain } = grade;
    const at = 4 * colour;
    const same = known[at + 1] === lift[colour] && known[at + 2] === gamma[colour] && known[at + 3] === gain[colour];
    if (same && known[at] === exposure) return;
    known[at] = exposure;
    known[at + 1] = lift[colour];
    known[at + 2] = gamma[colour];
    known[at + 3] = gain[colour];
    const black = GRADE_AT.tones + colour * (steps + 1);
    for (let step = 0; step <= steps; step++) values[black + step] = gradeTone(grade, colour, step / steps);
    this.revision++;
  }
}
