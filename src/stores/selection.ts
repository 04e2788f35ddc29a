import { create } from 'zustand';

import { useProjectStore } from './project';

/** The fixture whose properties the Stage shows. */
export const useSelection = create<{ id: string | null }>(() => ({ id: null }));

export function select(id: string | null): void {
  if (id !== useSelection.getState().id) useSelection.setState({ id });
}

// A fixture that arrives alone is selected, wherever it was added. One that has gone is not.
useProjectStore.subscribe(({ project: now }, { project: before }) => {
  if (now.project.id !== before.project.id) return select(null);
  if (now.fixtures.length > before.fixtures.length) {
    const known = new Set(before.fixtures.map(({ id }) => id));
    const added = now.fixtures.filter(({ id }) => !known.has(id));
    select(added.length === 1 ? added[0].id : null);
  } else if (now.fixtures.length < before.fixtures.length) {
    if (!now.fixtures.some(({ id }) => id === useSelection.getState().id)) select(null);
  }
});
