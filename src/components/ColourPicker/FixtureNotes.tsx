import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { intensityOf } from '../../colour/adjust';
import { formatMatch, formatWhite, formatXy } from '../../colour/format';
import { whiteMadeFor } from '../../colour/reach';
import { readoutOf } from '../../colour/readout';
import { usesOwnWhite } from '../../model/drive';
import { TYPE } from '../../theme/tokens';
import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import type { FixturePick } from './fixturePick';
import { FollowNote } from './FollowNote';
import { Note, type NoteProps } from './Note';
import { useDraft, usePick, type Draft } from './pick';
import { matchedColour, reachOf, type PickedFixture } from './reachOf';
import { USES } from './uses';
import { mixedFromColours, warningFor } from './warnings';

const LINE_HEIGHT = TYPE.caption[1] + 2;

function noteOn(fixtures: FixturePick, draft: Draft): NoteProps & { canMix?: boolean } {
  const { colour, isSet, use } = draft;
  const selected = fixtures.selected(draft);
  const { label, detail, icon } = USES[use];
  const warning = warningFor(selected);
  if (warning) return warning;
  if (!isSet) return { icon: USES.none.icon, text: `No colour yet. Pick one to use as ${label}.` };
  if (intensityOf(colour) === 0) return { text: 'Intensity is 0%, so the lamp is dark.' };
  if (use !== 'fixed' && !fixtures.hasSource) return { text: `With no source, ${label} is dark. Use Fixed.` };
  const [lead] = selected;
  const how = usesOwnWhite(lead.mode, lead.colour) ? 'through the lamp’s own white' : detail.toLowerCase();
  return { icon, text: `${label}: ${how}.` };
}

/** React asks for a draft's note three times over, and it takes a look at every selected lamp. */
const notes = new WeakMap<Draft, ReturnType<typeof noteOn>>();

function knownNoteOn(fixtures: FixturePick, draft: Draft) {
  const note = notes.get(draft) ?? noteOn(fixtures, draft);
  notes.set(draft, note);
  return note;
}

/** The readouts show what was asked. This says what is sent for it. */
function matchedLine(fixture: PickedFixture): string | null {
  const { colour, match } = fixture;
  if (!match) return null;
  if (colour) {
    const reach = reachOf(fixture, colour);
    const { white, xy } = readoutOf(matchedColour(fixture, colour));
    const made = white && whiteMadeFor(white, reach);
    if (made) return `Matched: sends ${formatWhite(made)}.`;
    if (xy && !white && 'primaries' in reach) return `Matched: sends xy ${formatXy(xy)}.`;
  }
  return `Matched: ${formatMatch(match)}.`;
}

export function FixtureNotes({ fixtureId, fixtures }: { fixtureId: string; fixtures: FixturePick }) {
  const { store, change } = usePick();
  const { canMix, ...note } = useDraft(useShallow((draft) => knownNoteOn(fixtures, draft)));
  const matched = useDraft((draft) => matchedLine(fixtures.lead(draft)));
  const others = useDraft((draft) => draft.others);
  const mix = () => change(mixedFromColours(store.getState(), fixtures.selected(store.getState())));
  // A warning about several lamps can take a second line, which must not move the pad under a finger.
  const lines = 2 + Number(!!matched) + Number(others.length > 0);
  return (
    <View className="flex-row items-center gap-1" style={{ minHeight: lines * LINE_HEIGHT }}>
      <View className="flex-1 gap-0.5">
        <Note {...note} />
        {!!matched && <Note icon="speedometer-outline" text={matched} />}
        <FollowNote fixtureIds={[fixtureId, ...others]} />
      </View>
      {canMix && (
        <Touch aria-label="Mix it from colours" onPress={mix} className="-my-1.5 justify-center pl-1">
          <Text variant="tag" tone="link" className="text-center">
            {'Mix it from\ncolours'}
          </Text>
        </Touch>
      )}
    </View>
  );
}
