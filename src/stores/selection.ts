import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { findFixtures } from '../model/edits';
import type { Fixture } from '../model/types';
import { currentProject, useProjectStore } from './project';

interface Selection {
  /** The selected fixtures, in the order in which they were chosen. The first leads: its values are the ones shown. */
  ids: readonly string[];
  /** The fixture that the list scrolls to. */
  revealedId: string | null;
}

export const useSelection = create<Selection>(() => ({ ids: [], revealedId: null }));

export const selectedIds = (): readonly string[] => useSelection.getState().ids;

export const selectedFixtures = (): Fixture[] => findFixtures(currentProject(), selectedIds());

/** Replaces the selection, and scrolls its first fixture into view. */
export function select(wanted: readonly string[]): void {
  const ids = [...new Set(wanted)];
  if (!shallow(ids, selectedIds())) useSelection.setState({ ids, revealedId: ids.at(0) ?? null });
}

/** Adds a fixture to the selection, or takes it out. */
export function toggleSelected(id: string): void {
  const ids = selectedIds();
  useSelection.setState({ ids: ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id], revealedId: id });
}

/** Adds every fixture in the list from the last one chosen to this one. */
export function selectThrough(id: string): void {
  const all = currentProject().fixtures.map((fixture) => fixture.id);
  const [from, to] = [all.indexOf(selectedIds().at(-1) ?? id), all.indexOf(id)];
  const run = from <= to ? all.slice(from, to + 1) : all.slice(to, from + 1).reverse();
  useSelection.setState({ ids: [...new Set([...selectedIds(), ...run])], revealedId: id });
}

/** Selects the fixture before or after the leading one, going round at the list's ends. */
export function selectNext(by: 1 | -1): void {
  const { fixtures } = currentProject();
  const next = fixtures.at((fixtures.findIndex(({ id }) => id === selectedIds()[0]) + by) % fixtures.length);
  if (next) select([next.id]);
}

// Fixtures that arrive are selected, wherever they were added. Those that have gone are not.
useProjectStore.subscribe(({ project: now }, { project: before }) => {
  if (now.project.id !== before.project.id) return select([]);
  if (now.fixtures.length > before.fixtures.length) {
    const known = new Set(before.fixtures.map(({ id }) => id));
    select(now.fixtures.map(({ id }) => id).filter((id) => !known.has(id)));
  } else if (now.fixtures.length < before.fixtures.length) {
    const left = new Set(now.fixtures.map(({ id }) => id));
    select(selectedIds().filter((id) => left.has(id)));
  }
});
