import { clamp, round } from '../../colour/maths';
import type { End } from './numbers';

/** A handle lies outside the part that plays, so the playhead can be taken even where it stands at In. */
export const HANDLE_WIDTH = 16;
/** How far a handle's target reaches, outwards and inwards. */
const REACH = { out: 40, in: 4 };
/** A drag leaves at least this many seconds between In and Out. */
const SHORTEST = 0.1;

/** In seconds. */
export type Span = Record<End | 'length', number>;

const trackOf = (width: number) => width - 2 * HANDLE_WIDTH;

export const secondsPerPoint = ({ length }: Span, width: number): number => length / trackOf(width);

export const secondsAt = (span: Span, x: number, width: number): number =>
  (x - HANDLE_WIDTH) * secondsPerPoint(span, width);

/** What a touch at `x` takes hold of, on a bar of this width. */
export function partAt(span: Span, x: number, width: number): End | 'playhead' {
  const [fromIn, fromOut] = [span.in, span.out].map(
    (seconds) => (secondsAt(span, x, width) - seconds) / secondsPerPoint(span, width),
  );
  const inwards = Math.min(REACH.in, (fromIn - fromOut) / 2);
  if (fromIn >= -REACH.out && fromIn <= inwards) return 'in';
  return fromOut >= -inwards && fromOut <= REACH.out ? 'out' : 'playhead';
}

/** Where a part that is dragged to `seconds` comes to lie. */
export function landing(span: Span, part: End | 'playhead', seconds: number): number {
  if (part === 'playhead') return clamp(seconds, span.in, span.out);
  return part === 'in'
    ? clamp(round(seconds, 1), 0, Math.max(0, span.out - SHORTEST))
    : clamp(round(seconds, 1), Math.min(span.in + SHORTEST, span.length), span.length);
}
