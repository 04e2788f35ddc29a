import { DASH } from '../../colour/format';
import { Slider } from '../kit/Slider';
import { Painting } from './Painting';
import type { Part } from './parts';
import { useDraft, useDraftColour, usePick } from './pick';

/** Shows where the slider leads from the present colour. */
function Track({ part: { range, scale, write, paint = write } }: { part: Part }) {
  const colour = useDraftColour();
  return <Painting colourAt={(place) => paint(colour, scale?.toValue(place) ?? place * range.max)} />;
}

export function PartSlider({ part }: { part: Part }) {
  const { adjust } = usePick();
  const value = useDraft(({ colour }) => part.read(colour));
  return (
    <Slider
      {...part}
      compact
      value={value ?? part.rest ?? 0}
      display={value === null ? DASH : undefined}
      track={<Track part={part} />}
      onChange={(next) => adjust((colour) => part.write(colour, next))}
    />
  );
}
