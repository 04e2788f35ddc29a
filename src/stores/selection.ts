import { create } from 'zustand';

import { useProjectStore } from './project';

interface Selection {
  /** The fixture whose properties the Stage shows. */
  id: string | null;
  /** The fixture that the list scrolls to. */
  revealedId: string | null;
}

export const useSelection = create<Selection>(() => ({ id: null, revealedId: null }));

export function select(id: string | null): void {
  if (id !== useSelection.getState().id) useSelection.setState({ id, revealedId: id });
}

// A fixture that arrives alone is selected, wherever it was added. One that has gone is not.
useProjectStore.subscribe(({ project: now }, { project: before }) => {
  if (now.project.id !== before.project.id) return select(null);
  if (now.fixtures.length > before.fixtures.length) {
    const known = new Set(before.fixtures.map(({ id }) => id));
    const added = now.fixtures.filter(({ id }) => !known.has(id));
    const revealedId = added[added.length - 1].id;
    useSelection.setState({ id: added.length === 1 ? revealedId : null, revealedId });
  } else if (now.fixtures.length < before.fixtures.length) {
    if (!now.fixtures.some(({ id }) => id === useSelection.getState().id)) select(null);
  }
});
