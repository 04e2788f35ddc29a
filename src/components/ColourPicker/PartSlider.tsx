import { Slider } from '../kit/Slider';
import { Painting } from './Painting';
import type { Part } from './parts';
import { useDraftColour, usePick } from './pick';
import { usePartNumber } from './usePartNumber';

/** Shows where the slider leads from the present colour. */
function Track({ part: { range, scale, write, paint = write } }: { part: Part }) {
  const colour = useDraftColour();
  return <Painting colourAt={(place) => paint(colour, scale?.toValue(place) ?? place * range.max)} />;
}

export function PartSlider({ part }: { part: Part }) {
  const { nudge } = usePick();
  return (
    <Slider {...usePartNumber(part)} onStep={(steps) => nudge(part, steps)} compact track={<Track part={part} />} />
  );
}
