import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

import { watchLevels } from '../../stores/live';

/** The levels of the universe on show. Null until they arrive. */
export const useLevels = create<{ levels: Uint8Array | null }>(() => ({ levels: null }));

export function useShownUniverse(universe: number): void {
  useFocusEffect(
    useCallback(() => {
      useLevels.setState({ levels: null });
      return watchLevels(universe, (levels) => useLevels.setState({ levels }));
    }, [universe]),
  );
}

/** Only a number, so that a new level renders nothing else. */
export function LiveLevel({ address }: { address: number }) {
  return useLevels(({ levels }) => levels?.[address - 1] ?? '–');
}
