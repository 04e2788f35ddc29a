import { whiteOf, withIntensity } from './adjust';
import { KELVIN_LIMITS, type Colour, type Primaries, type White } from './colour';
import { linearOfXy } from './convert';
import { formatKelvin, formatTint, formatWhite, formatXy, PRIMARIES_NAMES } from './format';
import { xyOfWhite } from './kelvin';
import { clamp } from './maths';
import { map3, type Xy } from './primaries';
import { isInGamut, readoutOf, whiteOfXy, xyOfLinear } from './readout';
import { duvOf, TINT_RANGE } from './tint';

interface KelvinRange {
  min: number;
  max: number;
}

/**
 * What a lamp can be sent: any mix of three primaries, or only its own whites (none, for a plain dimmer). A lamp that is
 * told an xy has no primaries here, since it finds the nearest colour by itself.
 */
export type Reach = { primaries: Primaries | null } | { kelvin: KelvinRange | null; hasTint: boolean };

export function canMake(white: White, reach: Reach): boolean {
  if ('primaries' in reach) return !reach.primaries || isInGamut(xyOfWhite(white), reach.primaries);
  const { kelvin, hasTint } = reach;
  return !!kelvin && white.kelvin >= kelvin.min && white.kelvin <= kelvin.max && (hasTint || white.duv === 0);
}

const uvOf = ([x, y]: Xy) => [4 * x, 6 * y].map((part) => part / (12 * y - 2 * x + 3));

/** A colour's Kelvin and tint. One that has none takes the end of the range that is nearer in CIE 1960 uv. */
export function whiteOrNearerEnd(colour: Colour, { min, max }: KelvinRange): White {
  const white = whiteOf(colour);
  const xy = !white && readoutOf(withIntensity(colour, 1)).xy;
  if (!xy) return white ?? { kelvin: min, duv: 0 };
  const [u, v] = uvOf(xy);
  const [toWarm, toCool] = [min, max].map((end) => {
    const [endU, endV] = uvOf(xyOfWhite({ kelvin: clamp(end, KELVIN_LIMITS.min, KELVIN_LIMITS.max), duv: 0 }));
    return Math.hypot(endU - u, endV - v);
  });
  return { kelvin: toCool < toWarm ? max : min, duv: 0 };
}

const FULL_TINT = duvOf(TINT_RANGE.max);

/** The nearest of a lamp's own whites. Null where it has none, or where its primaries cannot mix this one. */
export function whiteMadeFor({ kelvin, duv }: White, reach: Reach): White | null {
  if ('primaries' in reach) return canMake({ kelvin, duv }, reach) ? { kelvin, duv } : null;
  if (!reach.kelvin) return null;
  return {
    kelvin: clamp(kelvin, reach.kelvin.min, reach.kelvin.max),
    duv: reach.hasTint ? clamp(duv, -FULL_TINT, FULL_TINT) : 0,
  };
}

/** Says what is sent in place of a colour that the lamp cannot make. Null where it can. `lead` precedes the figures. */
export function shortfallOf(colour: Colour, reach: Reach, lead = 'Sends'): string | null {
  const { xy, white } = readoutOf(colour);
  if (!xy) return null;

  if ('primaries' in reach) {
    const { primaries } = reach;
    if (!primaries || isInGamut(xy, primaries)) return null;
    const clipped = map3(linearOfXy(xy, 1, primaries), (part) => Math.max(part, 0));
    const sentXy = xyOfLinear(clipped, primaries);
    const sent = sentXy && whiteOfXy(sentXy);
    return `Outside ${PRIMARIES_NAMES[primaries]}. ${lead} ${sent ? formatWhite(sent) : `xy ${formatXy(sentXy)}`}.`;
  }

  if (!reach.kelvin) return 'This lamp has no colour. Sends only a level.';
  const sent = white && whiteMadeFor(white, reach);
  if (!sent) return `This lamp makes only white. ${lead} ${formatWhite(whiteOrNearerEnd(colour, reach.kelvin))}.`;
  const { min, max } = reach.kelvin;
  const sends = `${lead} ${formatWhite(sent)}.`;
  if (sent.kelvin !== white.kelvin) return `Outside ${min}–${formatKelvin(max)}. ${sends}`;
  if (formatTint(sent.duv) === formatTint(white.duv)) return null;
  return `${reach.hasTint ? 'Past the lamp’s tint' : 'This lamp has no tint'}. ${sends}`;
}
