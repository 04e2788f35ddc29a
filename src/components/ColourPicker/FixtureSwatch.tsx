import { rgbColour } from '../../colour/adjust';
import type { Colour, Triple } from '../../colour/colour';
import { bytesOf } from '../../colour/convert';
import { shortfallOf } from '../../colour/reach';
import { usePatch } from '../../stores/patch';
import { useFixtureField } from '../fixture/editFixture';
import { openFixturePicker, useIsPickingAnother } from './FixturePickerHost';
import { reachOf } from './reachOf';
import { SwatchTile } from './SwatchTile';
import { useLiveColour } from './useLiveColour';
import { USES } from './uses';

const ROUNDING = 1.5;

/** Whether `live` is `picked`, perhaps dimmed. */
function isShowing(live: Triple, picked: Colour): boolean {
  const full = bytesOf(picked);
  const level = Math.max(...live) / Math.max(...full);
  return level > 0 && full.every((part, at) => Math.abs(part * level - live[at]) <= ROUNDING);
}

interface Props {
  fixtureId: string;
  className?: string;
}

/** A fixture's live colour. One tap opens its picker in the screen's FixturePickerHost. */
export function FixtureSwatch({ fixtureId, className }: Props) {
  const name = useFixtureField(fixtureId, 'name');
  // The picker covers the other swatches, and its drag has better use for their time.
  const live = useLiveColour(fixtureId, useIsPickingAnother(fixtureId));
  const picked = useFixtureField(fixtureId, 'colour');
  const primaries = useFixtureField(fixtureId, 'primaries');
  const mode = usePatch(({ byId }) => byId.get(fixtureId)?.mode);
  const isMade = picked && mode && !shortfallOf(picked.value, reachOf({ mode, primaries }, picked));
  return (
    <SwatchTile
      label={`Colour of ${name}`}
      colour={rgbColour(live)}
      // Read back from bytes, a picked 5600 K would show as 5589 K.
      white={isMade && picked.value.model === 'cct' && isShowing(live, picked.value) ? picked.value : undefined}
      badge={picked ? USES[picked.use].icon : undefined}
      className={className}
      onPress={() => openFixturePicker(fixtureId)}
    />
  );
}
