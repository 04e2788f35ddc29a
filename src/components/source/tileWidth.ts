import { MAX_SOURCES } from '../../model/limits';
import { SIZES } from '../../theme/tokens';

export const GAP = 4;
/** The least that shows of a tile that the row's end cuts, and the least that is cut. */
export const PEEK = 20;
const NARROWEST = 70;
const WIDEST = 128;

/** For `count` tiles in a row `room` wide. Where they don't all fit, the row ends in mid-tile, to show that it scrolls. */
export function tileWidth(count: number, room: number): number {
  const share = Math.floor((room - (count < MAX_SOURCES ? SIZES.target : -GAP)) / Math.max(1, count)) - GAP;
  if (share >= NARROWEST) return Math.min(share, WIDEST);
  const step = NARROWEST + GAP;
  if (count * step - GAP <= room) return Math.min(Math.floor((room + GAP) / count) - GAP, WIDEST);
  const whole = Math.floor((room - PEEK) / step);
  return whole < 1 ? NARROWEST : Math.max(NARROWEST, Math.ceil((room + PEEK + GAP) / (whole + 1)) - GAP);
}
