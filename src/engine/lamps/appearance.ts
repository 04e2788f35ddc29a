import { TINT_PER_DUV, type Triple } from '../../colour/colour';
import { linearOf } from '../../colour/convert';
import { luminanceOf } from '../../colour/grade';
import { clamp } from '../../colour/maths';
import { abilitiesOf, type Abilities } from '../../model/drive';
import { MAX_CELLS } from '../../model/limits';
import { createPlanes, type Planes } from '../sampling/planes';
import { roundingFor } from './encoding';
import type { Lamp } from './lamp';
import { shade } from './look';
import { CURVE_STEPS, LINEAR_STEPS, lookUp, TO_CODE, TO_LINEAR } from './tables';

export const OPAQUE_BLACK = 255 << 24;
const HALF = roundingFor(255);
const KELVIN_STEP = 10;
const MOST_WHITES_KEPT = 8192;

const shown = createPlanes(MAX_CELLS);
const whites = new Map<number, Triple>();

/** A white in linear light, as nearly as eight bits can show it. */
function linearWhite(kelvin: number, tint: number): Triple {
  const steps = Math.round(kelvin / KELVIN_STEP);
  const wholeTint = Math.round(clamp(tint, -100, 100));
  const key = steps * 256 + wholeTint;
  let linear = whites.get(key);
  if (!linear) {
    linear = linearOf({ model: 'cct', kelvin: steps * KELVIN_STEP, duv: wholeTint / TINT_PER_DUV, intensity: 1 });
    if (whites.size >= MOST_WHITES_KEPT) whites.clear();
    whites.set(key, linear);
  }
  return linear;
}

const codeOf = (linear: number) => (linear > 0 ? lookUp(TO_CODE, linear * LINEAR_STEPS) : 0);

/** A lamp that makes white shows its level at the Kelvin and tint that it can reach, or as grey. */
function shadeWhite({ cells, colours, ownWhite, signals }: Lamp, { kelvin: range, hasTint }: Abilities): void {
  const kelvins = signals.get('kelvin');
  const tints = signals.get('tint');
  for (let cell = 0; cell < cells; cell++) {
    const level = luminanceOf(colours.red[cell], colours.green[cell], colours.blue[cell]);
    const kelvin = ownWhite?.kelvin ?? kelvins?.values[Math.max(cell, kelvins.first)];
    if (!range || kelvin === undefined) {
      shown.red[cell] = shown.green[cell] = shown.blue[cell] = level;
      continue;
    }
    const tint = ownWhite ? ownWhite.duv * TINT_PER_DUV : tints?.values[Math.max(cell, tints.first)];
    const white = linearWhite(clamp(kelvin, range.min, range.max), hasTint ? (tint ?? 0) : 0);
    const light = lookUp(TO_LINEAR, level * CURVE_STEPS);
    shown.red[cell] = codeOf(white[0] * light);
    shown.green[cell] = codeOf(white[1] * light);
    shown.blue[cell] = codeOf(white[2] * light);
  }
}

function appearanceOf(lamp: Lamp): Planes {
  const able = abilitiesOf(lamp.mode);
  if (lamp.ownWhite || !able.hasColour) shadeWhite(lamp, able);
  else if (lamp.screenLook) shade(lamp.screenLook, lamp.means, lamp.master, shown);
  else return lamp.colours;
  return shown;
}

/** Writes what each cell of each lamp shows, as Rec.709 RGBA. Returns whether any pixel changed. */
export function paintCells(lamps: readonly Lamp[], pixels: Int32Array): boolean {
  let changed = false;
  for (let index = 0, at = 0; index < lamps.length; index++) {
    const { red, green, blue } = appearanceOf(lamps[index]);
    for (let cell = 0, { cells } = lamps[index]; cell < cells; cell++, at++) {
      const pixel =
        OPAQUE_BLACK | (255 * red[cell] + HALF) | ((255 * green[cell] + HALF) << 8) | ((255 * blue[cell] + HALF) << 16);
      changed ||= pixels[at] !== pixel;
      pixels[at] = pixel;
    }
  }
  return changed;
}
