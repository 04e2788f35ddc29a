// A colour that comes from YUV, or from deep RGB, lies between the steps of a grade table. Its *place* counts those steps
// from black, with 16 bits after the point. Like the band, these tables are shared so that they can be constants.
import type { Grade } from '../colour/colour';
import { gradeTone } from '../colour/grade';

/** One step, as a place. */
export const STEP = 0x10000;

const LARGEST_ERROR = 0.75 / 255;

/**
 * A step whose tone rises by more than this is *steep*, as next to black at a high gamma, and the tones within it are
 * worked out one by one. Saturation can magnify a tone's error.
 */
export const steepestRise = (saturation: number): number => LARGEST_ERROR / Math.max(2 * saturation - 1, 1);

const SLOT_BITS = 12;
/** The tones within steep steps that this frame has needed. */
export const EXACT_TONES = new Float64Array(3 << SLOT_BITS);
const places = new Int32Array(3 << SLOT_BITS);
let gradeInUse: Grade;
let stepsInUse = 0;

export function resetExactTones(grade: Grade, steps: number): void {
  places.fill(-1);
  gradeInUse = grade;
  stepsInUse = steps;
}

/** Where `EXACT_TONES` holds the tone of a place from black to full. A fraction would be allocated on its way back. */
export function exactSlot(colour: number, place: number): number {
  const slot = (colour << SLOT_BITS) + (Math.imul(place, 0x61c88647) >>> (32 - SLOT_BITS));
  if (places[slot] !== place) fillSlot(slot, place);
  return slot;
}

function fillSlot(slot: number, place: number): void {
  places[slot] = place;
  EXACT_TONES[slot] = gradeTone(gradeInUse, slot >> SLOT_BITS, place / STEP / stepsInUse);
}
