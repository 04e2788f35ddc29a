import { buildMode } from '../../src/fixtures/rules/mode';
import { purposeOf } from '../../src/fixtures/rules/purpose';
import type { Mode } from '../../src/model/types';
import { meaningsOf, sized } from './controls';
import type { OflFixture } from './format';
import { channelKeys } from './matrix';
import { slotsOf } from './slots';

export function convertModes(fixture: OflFixture): Mode[] {
  const meanings = meaningsOf(fixture);
  const purposes = new Set(
    [...meanings.values()].map((meaning) => ('control' in meaning ? purposeOf(sized(meaning.control)) : null)),
  );
  return fixture.modes.map((mode) =>
    buildMode(mode.name, { wheels: fixture.wheels, purposes }, (setting) =>
      slotsOf(channelKeys(mode, fixture.matrix), meanings, setting),
    ),
  );
}
