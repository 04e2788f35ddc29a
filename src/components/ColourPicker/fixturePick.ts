import { DAYLIGHT } from '../../colour/adjust';
import { updateFixtures } from '../../model/edits';
import type { Patch } from '../../model/patch';
import type { Fixture, Project } from '../../model/types';
import { edit } from '../../stores/project';
import { leadColour, type Colours } from './colours';
import { meteringOf } from './metering';
import type { Draft } from './pick';
import type { PickedFixture } from './reachOf';

/** Ties a visit to the picker to fixtures, as they stood when it opened. The first of `ids` leads. */
export function fixturePick({ fixtures, sources }: Project, patch: Patch, [leadId, ...others]: readonly string[]) {
  const before = new Map(fixtures.map((fixture) => [fixture.id, fixture]));
  const picked = before.get(leadId)?.colour;
  const hasSource = sources.length > 0;
  const start: Colours = {
    colour: picked?.value ?? DAYLIGHT,
    isSet: !!picked,
    use: picked?.use ?? (hasSource ? 'filter' : 'fixed'),
    others,
    theirs: new Map(fixtures.filter(({ id }) => id !== leadId).map(({ id, colour }) => [id, colour])),
  };

  function fieldsOf({ id, match }: Fixture, draft: Draft) {
    return {
      colour: id === leadId ? leadColour(draft) : (draft.theirs.get(id) ?? null),
      match: draft.matches.has(id) ? (draft.matches.get(id) ?? null) : match,
    };
  }

  /** The selected fixtures as the draft has them. */
  const selected = (draft: Draft, ids = [leadId, ...draft.others]): PickedFixture[] =>
    ids.flatMap((id) => {
      const [fixture, mode] = [before.get(id), patch.byId.get(id)?.mode];
      return fixture && mode ? { id, mode, primaries: fixture.primaries, ...fieldsOf(fixture, draft) } : [];
    });

  const lead = (draft: Draft) => selected(draft, [leadId])[0];

  function apply(draft: Draft, step: object): void {
    const metering = draft.metering && meteringOf(lead(draft), draft);
    const held = metering && 'held' in metering && { colour: metering.held };
    const fields = (fixture: Fixture) => ({ ...fieldsOf(fixture, draft), ...(fixture.id === leadId && held) });
    edit((project) => updateFixtures(project, [...before.keys()], fields), step);
  }

  return { start, hasSource, selected, lead, apply };
}

export type FixturePick = ReturnType<typeof fixturePick>;
