import { useEffect, useState } from 'react';

import type { Colour } from '../../colour/colour';
import { Slider } from '../kit/Slider';
import { Painting } from './Painting';
import type { Part } from './parts';
import { usePick } from './pick';
import { usePartNumber } from './usePartNumber';

/** A slider follows the drag of another control only this often, which leaves each frame to the readouts and lamps. */
const FOLLOW_MS = 60;

/** The picker's colour, and a function that catches up with it at once. */
function useFollowedColour(): [Colour, () => void] {
  const { store } = usePick();
  const [colour, setColour] = useState(store.getState().colour);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function show() {
      const shown = store.getState().colour;
      setColour(shown);
      timer = setTimeout(() => (store.getState().colour === shown ? (timer = undefined) : show()), FOLLOW_MS);
    }
    show();
    const stop = store.subscribe(() => timer ?? show());
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [store]);
  return [colour, () => setColour(store.getState().colour)];
}

/** Its track shows where it leads from the present colour. */
export function PartSlider({ part }: { part: Part }) {
  const { range, scale, write, paint = write } = part;
  const { nudge } = usePick();
  const [colour, catchUp] = useFollowedColour();
  const number = usePartNumber(part, colour);
  return (
    <Slider
      {...number}
      compact
      onChange={(value) => {
        number.onChange(value);
        catchUp();
      }}
      onStep={(steps) => {
        nudge(part, steps);
        catchUp();
      }}
      track={<Painting colourAt={(place) => paint(colour, scale?.toValue(place) ?? place * range.max)} />}
    />
  );
}
