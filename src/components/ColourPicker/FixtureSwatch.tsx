import { useState } from 'react';

import { rgbColour } from '../../colour/adjust';
import type { Colour, Triple } from '../../colour/colour';
import { bytesOf } from '../../colour/convert';
import { shortfallOf } from '../../colour/reach';
import type { Fixture } from '../../model/types';
import { usePatch } from '../../stores/patch';
import { currentProject } from '../../stores/project';
import { findFixture, useFixtureField } from '../fixture/editFixture';
import { FixturePicker } from './FixturePicker';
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

function LiveTile({ fixtureId, ...tile }: Props & { onPress(): void }) {
  const name = useFixtureField(fixtureId, 'name');
  const live = useLiveColour(fixtureId);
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
      {...tile}
    />
  );
}

/** A fixture's live colour. One tap opens its picker. */
export function FixtureSwatch(props: Props) {
  const [opened, setOpened] = useState<Fixture>();
  const patched = usePatch(({ byId }) => byId.get(props.fixtureId));
  return (
    <>
      <LiveTile {...props} onPress={() => setOpened(findFixture(currentProject(), props.fixtureId))} />
      {opened && patched && <FixturePicker fixture={opened} patched={patched} onClose={() => setOpened(undefined)} />}
    </>
  );
}
