// How the Stage's panel and sheets stand. It lies outside them, so that turning the device loses none of it.
import { create } from 'zustand';

import { select, selectedIds, useSelection } from '../../stores/selection';

interface StageState {
  /** The sheet that is open on the selection. */
  sheet: 'options' | 'arrange' | 'readdress' | 'pin' | null;
  /** Where the rows and the selection's card take turns, whether the rows have theirs. */
  prefersRows: boolean;
  /** Whether the card shows patch and position. Until the user says, it does where it has a column to itself. */
  isUnfolded?: boolean;
  /** Whether places are in the source's pixels, or else in per cent. */
  inPixels: boolean;
}

export const useStage = create<StageState>(() => ({
  sheet: null,
  prefersRows: false,
  inPixels: false,
}));

export const showSheet = (sheet: StageState['sheet']): void => useStage.setState({ sheet });

/** Opens the options of the selection if this fixture is in it, and otherwise of this fixture alone. */
export function showOptions(id: string): void {
  if (!selectedIds().includes(id)) select([id]);
  showSheet('options');
}

useSelection.subscribe(({ ids }) =>
  useStage.setState({ prefersRows: false, ...(ids.length === 0 && { sheet: null }) }),
);
