import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Triple } from '../../colour/colour';
import { map3 } from '../../colour/primaries';
import { watchCells, type CellsOf } from '../../stores/live';

/** Figures that changed on every frame could not be read. */
const READING_MS = 200;

const meanOf = (rgba: Uint8Array): Triple =>
  map3([0, 1, 2], (first) => {
    let sum = 0;
    for (let at = first; at < rgba.length; at += 4) sum += rgba[at];
    return Math.round((4 * sum) / rgba.length);
  });

/** The mean of what a fixture's cells show, as Rec.709 bytes. */
export function useLiveColour(fixtureId: string, paused: boolean): Triple {
  const [rgb, setRgb] = useState<Triple>([0, 0, 0]);
  useFocusEffect(
    useCallback(() => {
      if (paused) return;
      let cellsOf: CellsOf;
      let timer: ReturnType<typeof setTimeout> | undefined;

      function read() {
        timer = undefined;
        const cells = cellsOf(fixtureId);
        if (!cells?.length) return;
        const mean = meanOf(cells);
        setRgb((shown) => (shallow(shown, mean) ? shown : mean));
      }

      const stop = watchCells((latest) => {
        // After its first reading, every swatch reads on the same beat, so a list of them is drawn in one go.
        timer ??= setTimeout(read, cellsOf === undefined ? 0 : READING_MS - (Date.now() % READING_MS));
        cellsOf = latest;
      });
      return () => {
        stop();
        clearTimeout(timer);
      };
    }, [fixtureId, paused]),
  );
  return rgb;
}
