import { DUV_LIMIT, KELVIN_LIMITS, type Colour, type Primaries, type Triple, type White } from './colour';
import { linearOfXy } from './convert';
import { addMireds, miredsOf, xyOfWhite } from './kelvin';
import { clamp, round } from './maths';
import { map3 } from './primaries';
import { whiteOfXy, xyOfLinear } from './readout';

/** A lamp was `asked` for one white, and a meter `read` another. */
export interface Match {
  asked: White;
  read: White;
}

export interface Offset {
  mireds: number;
  duv: number;
}

const NO_OFFSET: Offset = { mireds: 0, duv: 0 };

/** What must be added to a white for the lamp to make it. */
export function offsetOf(match: Match | null): Offset {
  if (!match) return NO_OFFSET;
  const { asked, read } = match;
  return { mireds: miredsOf(asked.kelvin) - miredsOf(read.kelvin), duv: asked.duv - read.duv };
}

export const offsetWhite = (white: White, { mireds, duv }: Offset): White => ({
  kelvin: clamp(addMireds(white.kelvin, mireds), KELVIN_LIMITS.min, KELVIN_LIMITS.max),
  duv: clamp(white.duv + duv, -DUV_LIMIT, DUV_LIMIT),
});

const LIKELY: Offset = { mireds: 100, duv: 0.02 };

export function isLikelySlip(match: Match): boolean {
  const { mireds, duv } = offsetOf(match);
  return Math.abs(mireds) > LIKELY.mireds || round(Math.abs(duv), 8) > LIKELY.duv;
}

/** In linear light. A gain worked out from less of a primary than this would be near 0 or huge. */
const LEAST_PART = 0.005;
const INSIDE_EVERY_GAMUT: White = { kelvin: 5600, duv: 0 };
const STEPS_INWARDS = 50;

const partsOf = (white: White, primaries: Primaries) => linearOfXy(xyOfWhite(white), 1, primaries);

/**
 * The linear gains that take the asked white to the corrected one, the largest being 1. Where either lies at the edge of
 * the primaries, they are those of the same offset at the nearest white that is clear of it.
 */
function gainsOf(match: Match, primaries: Primaries): Triple {
  const inwards = offsetOf({ asked: INSIDE_EVERY_GAMUT, read: match.asked });
  for (let step = 0; ; step++) {
    const share = step / STEPS_INWARDS;
    const white = offsetWhite(match.asked, { mireds: share * inwards.mireds, duv: share * inwards.duv });
    const [from, to] = [white, offsetWhite(white, offsetOf(match))].map((each) => partsOf(each, primaries));
    if (Math.min(...from, ...to) < LEAST_PART && share < 1) continue;
    const gains = map3([0, 1, 2], (at) => Math.max(to[at], 0) / from[at]);
    return map3(gains, (gain) => gain / Math.max(...gains));
  }
}

export interface Correction {
  /** The picked colour to send. Null for the video as it is. */
  colour: Colour | null;
  /** For linear light, in the lamp's primaries. */
  gains: Triple | null;
}

/** How a match corrects a lamp that mixes colours. A Kelvin moves, and anything else takes the gains, but never both. */
export function correctionOf(colour: Colour | null, match: Match | null, primaries: Primaries): Correction {
  if (!match) return { colour, gains: null };
  if (colour?.model === 'cct') return { colour: { ...colour, ...offsetWhite(colour, offsetOf(match)) }, gains: null };
  return { colour, gains: gainsOf(match, primaries) };
}

/** A reading of a lamp that is already matched, and so was `sent` another white than the asked one. */
type Reading = Match & { sent: White };

/** Emitters err by a factor on each. In mireds such an error varies, so adding offsets would leave some of it behind. */
function nextMix({ asked, sent, read }: Reading, primaries: Primaries): White | null {
  const [wanted, given, got] = [asked, sent, read].map((white) => partsOf(white, primaries));
  if (Math.min(...wanted, ...given, ...got) < LEAST_PART) return null;
  const xy = xyOfLinear(
    map3([0, 1, 2], (at) => (given[at] * wanted[at]) / got[at]),
    primaries,
  );
  return xy && whiteOfXy(xy);
}

/** The match that also removes what a further reading found. `primaries` are those that mixed the white, if any did. */
export function refinedMatch(reading: Reading, primaries: Primaries | null): Match {
  const { asked, sent } = reading;
  const next = (primaries && nextMix(reading, primaries)) ?? offsetWhite(sent, offsetOf(reading));
  const { kelvin, duv } = offsetWhite(asked, offsetOf({ asked, read: next }));
  return { asked, read: { kelvin: round(kelvin, 3), duv: round(duv, 8) } };
}
