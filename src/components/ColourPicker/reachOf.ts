import type { Primaries } from '../../colour/colour';
import type { Reach } from '../../colour/reach';
import { abilitiesOf, drivesOf, usesOwnWhite } from '../../model/drive';
import type { FixtureColour, Mode } from '../../model/types';

export interface ColourSetup {
  mode: Mode;
  primaries: Primaries;
}

/** What a lamp can make by the route that this colour takes: its emitters, or its own white. */
export function reachOf({ mode, primaries }: ColourSetup, colour: FixtureColour | null): Reach {
  const { hasColour, ...whites } = abilitiesOf(mode);
  if (!hasColour || usesOwnWhite(mode, colour)) return whites;
  return { primaries: drivesOf(mode).includes('cieX') ? null : primaries };
}
