import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { DAYLIGHT } from '../../colour/adjust';
import type { Primaries } from '../../colour/colour';
import { shortfallOf, type Reach } from '../../colour/reach';
import { abilitiesOf, usesOwnWhite } from '../../model/drive';
import { updateFixtures } from '../../model/edits';
import type { PatchedFixture } from '../../model/patch';
import type { Fixture, FixtureColour, Mode } from '../../model/types';
import { currentProject, edit } from '../../stores/project';
import { FixtureChannels } from '../fixture/FixtureChannels';
import { LiveCells } from '../fixture/LiveCells';
import { ColourPicker } from './ColourPicker';
import { FixtureTools } from './FixtureTools';
import { FollowNote } from './FollowNote';
import { Note, type NoteProps } from './Note';
import { useDraft, useNewPick, type Draft } from './pick';
import { USES } from './uses';

interface Lamp {
  mode: Mode;
  primaries: Primaries;
}

function reachOf({ mode, primaries }: Lamp, colour: FixtureColour): Reach {
  const { hasColour, ...whites } = abilitiesOf(mode);
  return hasColour && !usesOwnWhite(mode, colour) ? { primaries } : whites;
}

function noteOn(lamp: Lamp, { colour: value, isSet, use }: Draft): NoteProps {
  const { label, detail, icon } = USES[use];
  if (!isSet) return { icon: USES.none.icon, text: `No colour yet. A pick is used as ${label}.` };
  const shortfall = shortfallOf(value, reachOf(lamp, { use, value }));
  if (shortfall) return { text: shortfall };
  const how = usesOwnWhite(lamp.mode, { use, value }) ? 'through the lamp’s own white' : detail.toLowerCase();
  return { icon, text: `${label}: ${how}.` };
}

function ColourNote(lamp: Lamp) {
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
  const firstUse = currentProject().source ? 'filter' : 'fixed';
  const pick = useNewPick(
    { colour: picked?.value ?? DAYLIGHT, isSet: !!picked, use: picked?.use ?? firstUse },
    ({ colour: value, isSet, use, others }, step) => {
      const colour = isSet ? { use, value } : null;
      // A fixture that is unticked again gets its own colour back.
      const fieldsOf = (each: Fixture) => ({
        colour: each.id === id || others.has(each.id) ? colour : before.get(each.id),
      });
      edit((project) => updateFixtures(project, [...before.keys()], fieldsOf), step);
    },
  );
  const use = useStore(pick.store, (draft) => draft.use);
  const reach = useMemo(() => reachOf({ mode, primaries }, { use, value: DAYLIGHT }), [mode, primaries, use]);

  const status = (
    <>
      <FixtureChannels fixtureId={id} compact />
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
      status={status}
      tools={<FixtureTools fixtureId={id} />}
      onClose={onClose}
    />
  );
}
