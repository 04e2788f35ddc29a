import type { Grade } from '../../colour/colour';
import { changesColour, gradeTone } from '../../colour/grade';

export const TONE_STEPS = 256;

/** A grade in the form that a renderer applies. */
export interface GradeTables {
  /** Each code value's graded red, green and blue, as one row of RGBA. A 3D table is too coarse for lifted shadows. */
  tones: Uint8Array;
  saturation: number;
  changesColour: boolean;
  /** Where a pixel is read from, as shares of the picture to the right and down. Across wraps, and down clamps. */
  shift: [number, number];
}

export function gradeTablesOf(grade: Grade): GradeTables {
  const tones = Uint8Array.from({ length: TONE_STEPS * 4 }, (_, at) =>
    at % 4 === 3 ? 255 : Math.round(255 * gradeTone(grade, at % 4, Math.floor(at / 4) / 255)),
  );
  const shift: GradeTables['shift'] = [-grade.pan / 360, grade.tilt / 180];
  return { tones, saturation: grade.saturation, changesColour: changesColour(grade), shift };
}
