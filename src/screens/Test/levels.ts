import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ViewToken } from 'react-native';
import { create } from 'zustand';

import { watchLevels } from '../../stores/live';
import type { GridChannel } from './channels';

/** Drawing every number takes longer than a frame, so bands of whole rows take turns. */
const BAND = 36;
const TURN_MS = 33;
/** A band is drawn ten times a second while it is in view, and otherwise once. */
const TURNS = { inView: 3, outOfView: 30 };

const bandOf = (index: number) => Math.floor(index / BAND);

/** The levels of the universe on show. Null until they arrive. */
const useShown = create<{ levels: Uint8Array | null }>(() => ({ levels: null }));
let bandsInView = new Set<number>();

export function setRowsInView({ viewableItems }: { viewableItems: ViewToken<GridChannel[]>[] }): void {
  bandsInView = new Set(viewableItems.flatMap(({ item }) => item.map(({ address }) => bandOf(address - 1))));
}

function showLevels(universe: number): () => void {
  let newest: Uint8Array;
  let turn = 0;
  let turnsLeft = 0;
  let timer: ReturnType<typeof setTimeout>;

  const isDue = (band: number) => (turn + band) % (bandsInView.has(band) ? TURNS.inView : TURNS.outOfView) === 0;

  function draw() {
    turn++;
    useShown.setState(({ levels }) => ({
      levels: (levels ?? newest).map((level, at) => (isDue(bandOf(at)) ? newest[at] : level)),
    }));
    if (--turnsLeft > 0) timer = setTimeout(draw, TURN_MS);
  }

  useShown.setState({ levels: null });
  const stop = watchLevels(universe, (levels) => {
    newest = levels;
    if (turnsLeft === 0) timer = setTimeout(draw);
    turnsLeft = TURNS.outOfView;
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

export function useShownUniverse(universe: number): void {
  useFocusEffect(useCallback(() => showLevels(universe), [universe]));
}

/** Only a number, so that a new level renders nothing else. */
export function LiveLevel({ address }: { address: number }) {
  return useShown(({ levels }) => levels?.[address - 1] ?? '–');
}
