import type { Grade, Triple } from '../../colour/colour';
import { map3 } from '../../colour/primaries';
import { GRADE_AT, GradeTable } from '../../sampling/gradeTable';

export const TONE_STEPS = 256;

/** The lamps' grade table, in the form that a renderer applies. */
export interface GradeTables {
  /** Each code value's graded red, green and blue, as one row of RGBA. A 3D table is too coarse for lifted shadows. */
  tones: Uint8Array;
  /** A graded colour is its tone × `saturation`, plus each of the three tones × its `grey`, clipped. */
  saturation: number;
  grey: Triple;
  /** Where a pixel is read from, as shares of the picture to the right and down. Across wraps, and down clamps. */
  shift: [number, number];
}

const table = new GradeTable(TONE_STEPS - 1);

export function gradeTablesOf(grade: Grade): GradeTables {
  const values = table.update(grade);
  const toneAt = (colour: number, step: number) =>
    Math.round(255 * values[GRADE_AT.tones + colour * TONE_STEPS + step]);
  return {
    tones: Uint8Array.from({ length: TONE_STEPS * 4 }, (_, at) => (at % 4 === 3 ? 255 : toneAt(at % 4, at >> 2))),
    saturation: values[GRADE_AT.saturation],
    grey: map3([0, 1, 2], (colour) => values[GRADE_AT.grey + colour]),
    shift: [values[GRADE_AT.left], values[GRADE_AT.top]],
  };
}
