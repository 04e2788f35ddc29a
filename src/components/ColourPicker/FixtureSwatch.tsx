import { rgbColour } from '../../colour/adjust';
import { findFixture } from '../../model/edits';
import { usePatch } from '../../stores/patch';
import { useFixtureField } from '../fixture/editFixture';
import { openFixturePicker, useIsPicking, useProjectUnderPicker } from './FixturePickerHost';
import { SwatchTile } from './SwatchTile';
import { useLiveColour } from './useLiveColour';
import { USES } from './uses';
import { whiteShown } from './whiteShown';

interface Props {
  fixtureId: string;
  /** The colour alone, without its figures. */
  bare?: boolean;
  className?: string;
}

/** A fixture's live colour. One tap opens its picker in the screen's FixturePickerHost. */
export function FixtureSwatch({ fixtureId, bare, className }: Props) {
  const name = useFixtureField(fixtureId, 'name');
  const live = useLiveColour(fixtureId, useIsPicking());
  const picked = useProjectUnderPicker((project) => findFixture(project, fixtureId)?.colour ?? null);
  const primaries = useFixtureField(fixtureId, 'primaries');
  const mode = usePatch(({ byId }) => byId.get(fixtureId)?.mode);
  return (
    <SwatchTile
      label={`Colour of ${name}`}
      colour={rgbColour(live)}
      white={mode && whiteShown(live, { mode, primaries }, picked)}
      badge={picked ? USES[picked.use].icon : undefined}
      bare={bare}
      className={className}
      onPress={() => openFixturePicker(fixtureId)}
    />
  );
}
