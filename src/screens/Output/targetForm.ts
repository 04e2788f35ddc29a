import { create } from 'zustand';

import { isSending } from '../../engine/status';
import { nameUniverses } from '../../model/universeList';
import { changeOutput } from '../../stores/networkSettings';
import { currentProject, useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { toast } from '../../stores/toast';
import { putTarget, targetForTheRest, type Draft, type Refusal } from './targetEdits';

/** Adds a target, or replaces the one at `index`, as one edit. Returns why not, if it is refused. */
export function saveTarget(draft: Draft, index?: number): Refusal | null {
  const { output } = currentProject();
  const outcome = putTarget(output, draft, index);
  if ('error' in outcome) return outcome;
  const { status } = useShow.getState();
  const live = status && isSending(status) && !status.network.needsTarget ? status.universes : [];
  const rest = targetForTheRest(
    output,
    outcome.targets,
    live.map(({ universe }) => universe),
  );
  changeOutput({ targets: rest ? [...outcome.targets, rest] : outcome.targets });
  if (rest) toast(`Output is on, so ${rest.address} stays as the target of ${nameUniverses(rest.universes)}.`);
  return null;
}

interface Entry {
  draft: Draft;
  refusal?: Refusal;
}

/** What has been typed and not yet saved, by project and form. It outlasts the screen, so that Back loses nothing. */
const useEntries = create<Partial<Record<string, Entry>>>(() => ({}));

/** The form for a new target, or for the one at `index`, which starts as `saved`. */
export function useTargetForm(saved: Draft, index?: number) {
  const key = JSON.stringify([useProject(({ project }) => project.id), saved]);
  const entry = useEntries((entries) => entries[key]);
  const keep = (next?: Entry) => useEntries.setState({ [key]: next });
  const draft = entry?.draft ?? saved;
  return {
    draft,
    refusal: entry?.refusal,
    isChanged: JSON.stringify(draft) !== JSON.stringify(saved),
    change: (fields: Partial<Draft>) => keep({ draft: { ...draft, ...fields } }),
    discard: () => keep(),
    /** Returns whether it was taken. */
    save(): boolean {
      const refusal = saveTarget(draft, index);
      keep(refusal ? { draft, refusal } : undefined);
      return !refusal;
    },
  };
}

export type TargetForm = ReturnType<typeof useTargetForm>;
