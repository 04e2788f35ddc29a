import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

import { watchLevels } from '../../stores/live';

/** Drawing every number takes longer than a frame, so bands of whole rows take turns: ten times a second each. */
const TURNS = 6;
const BAND = 36;

/** The levels of the universe on show. Null until they arrive. */
const useShown = create<{ levels: Uint8Array | null }>(() => ({ levels: null }));

function showLevels(universe: number): () => void {
  let newest: Uint8Array;
  let turn = 0;
  let turnsLeft = 0;
  let frame = 0;

  function draw() {
    turn = (turn + 1) % TURNS;
    useShown.setState(({ levels }) => ({
      levels: (levels ?? newest).map((level, at) => (Math.floor(at / BAND) % TURNS === turn ? newest[at] : level)),
    }));
    if (--turnsLeft > 0) frame = requestAnimationFrame(draw);
  }

  useShown.setState({ levels: null });
  const stop = watchLevels(universe, (levels) => {
    newest = levels;
    if (turnsLeft === 0) frame = requestAnimationFrame(draw);
    turnsLeft = TURNS;
  });
  return () => {
    stop();
    cancelAnimationFrame(frame);
  };
}

export function useShownUniverse(universe: number): void {
  useFocusEffect(useCallback(() => showLevels(universe), [universe]));
}

/** Only a number, so that a new level renders nothing else. */
export function LiveLevel({ address }: { address: number }) {
  return useShown(({ levels }) => levels?.[address - 1] ?? '–');
}
