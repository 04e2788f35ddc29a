import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DAYLIGHT } from '../../colour/adjust';
import type { PatchedFixture } from '../../model/patch';
import type { Fixture } from '../../model/types';
import { usePatch } from '../../stores/patch';
import { currentProject } from '../../stores/project';
import { selectedIds } from '../../stores/selection';
import { FixtureChannels } from '../fixture/FixtureChannels';
import { LiveCells } from '../fixture/LiveCells';
import { ColourPicker } from './ColourPicker';
import { FixtureNotes } from './FixtureNotes';
import { fixturePick } from './fixturePick';
import { FixtureTools } from './FixtureTools';
import { MeterTool } from './MeterTool';
import { useNewPick } from './pick';
import { reachOf } from './reachOf';

/** A selected fixture brings the rest of the selection with it. */
function withSelection(id: string): string[] {
  const ids = selectedIds();
  return ids.includes(id) ? [id, ...ids.filter((other) => other !== id)] : [id];
}

interface Props {
  fixture: Fixture;
  patched: PatchedFixture;
  onClose(): void;
}

export function FixturePicker({ fixture: { id, name, primaries }, patched: { mode }, onClose }: Props) {
  const [fixtures] = useState(() => fixturePick(currentProject(), usePatch.getState(), withSelection(id)));
  const pick = useNewPick(fixtures.start, fixtures.apply);
  const use = useStore(pick.store, (draft) => draft.use);
  const others = useStore(pick.store, (draft) => draft.others.length);
  const reach = useMemo(() => reachOf({ mode, primaries }, { use, value: DAYLIGHT }), [mode, primaries, use]);

  const channels = (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <FixtureChannels fixtureId={id} compact />
      </View>
      <MeterTool name={name} fixtures={fixtures} />
    </View>
  );
  return (
    <ColourPicker
      title={others > 0 ? `${name} + ${others}` : name}
      pick={pick}
      reach={reach}
      strip={<LiveCells fixtureId={id} className="mb-1.5 h-4" />}
      channels={channels}
      notes={<FixtureNotes fixtureId={id} fixtures={fixtures} />}
      tools={<FixtureTools fixtureId={id} />}
      onClose={onClose}
    />
  );
}
