import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { useProjectStore } from './project';

interface Selection {
  /** The selected fixtures, in the order in which they were chosen. The first leads: its values are the ones shown. */
  ids: readonly string[];
  /** The fixture that the list scrolls to. */
  revealedId: string | null;
}

export const useSelection = create<Selection>(() => ({ ids: [], revealedId: null }));

export const selectedIds = (): readonly string[] => useSelection.getState().ids;

/** Replaces the selection. A fixture that is selected alone is scrolled into view. */
export function select(wanted: readonly string[]): void {
  const ids = [...new Set(wanted)];
  if (!shallow(ids, selectedIds())) useSelection.setState({ ids, revealedId: ids.length === 1 ? ids[0] : null });
}

// A fixture that arrives alone is selected, wherever it was added. One that has gone is not.
useProjectStore.subscribe(({ project: now }, { project: before }) => {
  if (now.project.id !== before.project.id) return select([]);
  if (now.fixtures.length > before.fixtures.length) {
    const known = new Set(before.fixtures.map(({ id }) => id));
    const added = now.fixtures.filter(({ id }) => !known.has(id));
    const revealedId = added[added.length - 1].id;
    useSelection.setState({ ids: added.length === 1 ? [revealedId] : [], revealedId });
  } else if (now.fixtures.length < before.fixtures.length) {
    const left = new Set(now.fixtures.map(({ id }) => id));
    select(selectedIds().filter((id) => left.has(id)));
  }
});
