import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { DAYLIGHT } from '../../colour/adjust';
import { shortfallOf } from '../../colour/reach';
import { usesOwnWhite } from '../../model/drive';
import { updateFixtures } from '../../model/edits';
import type { PatchedFixture } from '../../model/patch';
import type { Fixture } from '../../model/types';
import { currentProject, edit } from '../../stores/project';
import { FixtureChannels } from '../fixture/FixtureChannels';
import { LiveCells } from '../fixture/LiveCells';
import { ColourPicker } from './ColourPicker';
import { FixtureTools } from './FixtureTools';
import { FollowNote } from './FollowNote';
import { Note, type NoteProps } from './Note';
import { useDraft, useNewPick, type Draft } from './pick';
import { reachOf, type ColourSetup } from './reachOf';
import { USES } from './uses';

function noteOn(lamp: ColourSetup, { colour: value, isSet, use }: Draft): NoteProps {
  const { label, detail, icon } = USES[use];
  if (!isSet) return { icon: USES.none.icon, text: `No colour yet. Pick one to use as ${label}.` };
  // Through a filter, only white video comes out as the picked colour.
  const shortfall = shortfallOf(value, reachOf(lamp, { use, value }), use === 'filter' ? 'White video:' : undefined);
  if (shortfall) return { text: shortfall };
  const how = usesOwnWhite(lamp.mode, { use, value }) ? 'through the lamp’s own white' : detail.toLowerCase();
  return { icon, text: `${label}: ${how}.` };
}

function ColourNote(lamp: ColourSetup) {
  return <Note {...useDraft(useShallow((draft) => noteOn(lamp, draft)))} />;
}

interface Props {
  fixture: Fixture;
  patched: PatchedFixture;
  onClose(): void;
}

export function FixturePicker({ fixture, patched: { mode, withheld, overlaps }, onClose }: Props) {
  const { id, name, primaries, dimmer, colour: picked } = fixture;
  const [before] = useState(() => new Map(currentProject().fixtures.map((each) => [each.id, each.colour])));
  const firstUse = currentProject().sources.length > 0 ? 'filter' : 'fixed';
  const pick = useNewPick(
    { colour: picked?.value ?? DAYLIGHT, isSet: !!picked, use: picked?.use ?? firstUse },
    ({ colour: value, isSet, use, others, cleared }, step) => {
      const colour = isSet ? { use, value } : null;
      const follows = (other: string) => others.has(other) && (isSet || cleared?.has(other));
      // A fixture that is unticked again gets its own colour back.
      const fieldsOf = (each: Fixture) => ({
        colour: each.id === id || follows(each.id) ? colour : before.get(each.id),
      });
      edit((project) => updateFixtures(project, [...before.keys()], fieldsOf), step);
    },
  );
  const use = useStore(pick.store, (draft) => draft.use);
  const reach = useMemo(() => reachOf({ mode, primaries }, { use, value: DAYLIGHT }), [mode, primaries, use]);

  const notes = (
    <>
      <ColourNote mode={mode} primaries={primaries} />
      <FollowNote lamp={{ withheld, overlaps: !!overlaps, dimmer }} />
    </>
  );
  return (
    <ColourPicker
      title={name}
      pick={pick}
      reach={reach}
      strip={<LiveCells fixtureId={id} className="mb-1.5 h-4" />}
      channels={<FixtureChannels fixtureId={id} compact />}
      notes={notes}
      tools={<FixtureTools fixtureId={id} />}
      onClose={onClose}
    />
  );
}
