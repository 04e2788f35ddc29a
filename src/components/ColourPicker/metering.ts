import { asXy, intensityOf, whiteOf, withIntensity } from '../../colour/adjust';
import type { White } from '../../colour/colour';
import { refinedMatch, type Match } from '../../colour/match';
import { whiteMadeFor } from '../../colour/reach';
import { abilitiesOf, usesOwnWhite } from '../../model/drive';
import type { FixtureColour } from '../../model/types';
import type { Colours } from './colours';
import { matchedColour, reachOf, type PickedFixture } from './reachOf';

export interface Metering {
  /** What the lamp shows while it is read. */
  held: FixtureColour;
  /** The white that the meter should read. */
  asked: White;
  matchFor(read: White): Match;
}

/** How a lamp is read at the picker's white, or why it cannot be. */
export function meteringOf(fixture: PickedFixture, { colour, use }: Colours): Metering | { problem: string } {
  const { mode } = fixture;
  const { hasColour, kelvin } = abilitiesOf(mode);
  if (!hasColour && !kelvin) return { problem: 'This lamp has no colour channels, so Dapple can’t correct it.' };
  const white = whiteOf(colour);
  if (!white) return { problem: 'This colour has no Kelvin. Pick a white first, such as 3200 K.' };

  const value = intensityOf(colour) > 0 ? colour : withIntensity(colour, 1);
  const held: FixtureColour = { use: 'fixed', value };
  // A Filter goes through the emitters, so the meter must read those and not the lamp's own white.
  if (value.model === 'cct' && use === 'filter' && hasColour && usesOwnWhite(mode, held)) held.value = asXy(value);

  const reach = reachOf(fixture, held);
  const [asked, sent] = [white, whiteOf(matchedColour(fixture, held))].map((each) => each && whiteMadeFor(each, reach));
  if (!asked || !sent) return { problem: 'This lamp can’t make this white. Pick one that it can, such as 3200 K.' };

  const primaries = 'primaries' in reach ? reach.primaries : null;
  return {
    held,
    asked,
    matchFor: (read) => (fixture.match ? refinedMatch({ asked, sent, read }, primaries) : { asked, read }),
  };
}
