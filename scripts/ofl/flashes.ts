// A strobe with no open shutter still gives steady light: each flash must last until the next one starts.
import type { Part } from './cells';
import { endsOf, type Range, type SizedControl } from './controls';

const isFlashRate = ({ type, shutterEffect }: Range) => type === 'StrobeSpeed' || shutterEffect === 'Strobe';

/** Where a control reaches the most of a quantity, if it states that in the unit. */
function peakOf(control: SizedControl, applies: (range: Range) => boolean, quantity: string, unit: string) {
  const ends = control.ranges
    .filter(applies)
    .flatMap((range) =>
      (endsOf(range, quantity) ?? []).flatMap((text, end) =>
        text.endsWith(unit) ? { control, amount: parseFloat(text), value: end ? range.to : range.from } : [],
      ),
    );
  return ends.sort((a, b) => b.amount - a.amount).slice(0, 1);
}

const canStayOpen = ({ ranges }: SizedControl) =>
  ranges.some(({ type, shutterEffect }) => type === 'NoFunction' || shutterEffect === 'Open');

/** Such a strobe flashes over steady pixels, and would only hide them. */
const isOverlayColour = ({ control, purpose }: Part) =>
  !purpose && /strobe/i.test(control.name) && control.ranges.some(({ type }) => type === 'ColorIntensity');

/** The longest flash at the highest rate, for a mode that is dark between flashes. Empty for any other mode. */
export function joinedFlashes(parts: Part[]): Map<SizedControl, number> {
  const controls = parts.map(({ control }) => control);
  const lengths = controls.flatMap((each) => peakOf(each, ({ type }) => type === 'StrobeDuration', 'duration', 'ms'));
  const rates = controls.flatMap((each) => peakOf(each, isFlashRate, 'speed', 'Hz'));
  const isLitAnyway = rates.some(({ control }) => canStayOpen(control)) || parts.some(isOverlayColour);
  const joins = lengths.some((length) => rates.some((rate) => length.amount >= 1000 / rate.amount));
  return new Map(joins && !isLitAnyway ? [...lengths, ...rates].map(({ control, value }) => [control, value]) : []);
}
