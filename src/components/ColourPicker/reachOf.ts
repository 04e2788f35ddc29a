import { intensityOf, movedWhite } from '../../colour/adjust';
import type { Colour, Primaries } from '../../colour/colour';
import { linearOf } from '../../colour/convert';
import { correctionOf, offsetOf, offsetWhite } from '../../colour/match';
import { FROM_709, map3, transform } from '../../colour/primaries';
import type { Reach } from '../../colour/reach';
import { xyOfLinear } from '../../colour/readout';
import { abilitiesOf, drivesOf, usesOwnWhite } from '../../model/drive';
import type { Fixture, FixtureColour, Mode } from '../../model/types';

export interface ColourSetup {
  mode: Mode;
  primaries: Primaries;
}

export type PickedFixture = ColourSetup & Pick<Fixture, 'id' | 'colour' | 'match'>;

/** What a lamp can make by the route that this colour takes: its emitters, or its own white. */
export function reachOf({ mode, primaries }: ColourSetup, colour: FixtureColour | null): Reach {
  const { hasColour, ...whites } = abilitiesOf(mode);
  if (!hasColour || usesOwnWhite(mode, colour)) return whites;
  return { primaries: drivesOf(mode).includes('cieX') ? null : primaries };
}

/** A picked colour as the fixture's match corrects it, before the lamp's reach limits it. */
export function matchedColour(fixture: PickedFixture, picked: FixtureColour): Colour {
  const { match, primaries } = fixture;
  const { value } = picked;
  if (!match) return value;
  const reach = reachOf(fixture, picked);
  if ('hasTint' in reach) {
    const { mireds, duv } = offsetOf(match);
    return movedWhite(value, (white) => offsetWhite(white, { mireds, duv: reach.hasTint ? duv : 0 }));
  }
  const { colour, gains } = correctionOf(value, match, primaries);
  if (!gains) return colour ?? value;
  const parts = transform(FROM_709[primaries], linearOf(value));
  const xy = xyOfLinear(
    map3([0, 1, 2], (at) => parts[at] * gains[at]),
    primaries,
  );
  return xy ? { model: 'xy', xy, intensity: intensityOf(value) } : value;
}
