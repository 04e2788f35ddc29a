import { DAYLIGHT, rgbColour } from '../../colour/adjust';
import type { Triple, White } from '../../colour/colour';
import { bytesOf } from '../../colour/convert';
import { whiteMadeFor } from '../../colour/reach';
import { readoutOf } from '../../colour/readout';
import type { FixtureColour } from '../../model/types';
import { reachOf, type ColourSetup } from './reachOf';

const ROUNDING = 1.5;

/** Whether `live` is this white, dimmed either as emitters dim it or as a lamp's own white does. */
function isShowing(live: Triple, white: White): boolean {
  const intensity = Math.max(...live) / 255;
  const full = { ...DAYLIGHT, ...white };
  const dimmed = [bytesOf(full).map((part) => part * intensity), bytesOf({ ...full, intensity })];
  return intensity > 0 && dimmed.some((rgb) => rgb.every((part, at) => Math.abs(part - live[at]) <= ROUNDING));
}

/** The Kelvin and tint of a lamp whose cells show `live`. A plain dimmer has none that Dapple knows. */
export function whiteShown(live: Triple, lamp: ColourSetup, picked: FixtureColour | null): White | null {
  const reach = reachOf(lamp, picked);
  // Read back from bytes, a picked 5600 K would show as 5589 K.
  const exact = picked?.value.model === 'cct' && whiteMadeFor(picked.value, reach);
  if (exact && isShowing(live, exact)) return exact;
  const { white } = readoutOf(rgbColour(live));
  return white && whiteMadeFor(white, reach);
}
