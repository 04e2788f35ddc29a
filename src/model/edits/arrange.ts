// Each arrangement takes the fixtures in the order in which they were selected.
import { boundsOf, boxesOf, boxOf, type PictureBox, type Placed } from '../box';
import { centreOnPicture, placedAt } from './place';

export interface GridPlan {
  columns: number;
  /** Fills each column before the next, so that a column is a bank. */
  downFirst: boolean;
}

/** From one fixture to the next, in their own size, where they had to be pushed apart. */
const PITCH = 1.15;
/** Fixtures that touch count as apart, whatever rounding did to them. */
const TOUCHING = 0.9999;

/** The columns and rows that `count` fixtures come to fill. */
export function gridFor(count: number, { columns, downFirst }: GridPlan) {
  const rows = Math.ceil(count / columns);
  return { rows, columns: downFirst ? Math.ceil(count / rows) : Math.min(count, columns) };
}

/** Keeps the span of the centres if the fixtures fit into it. `scale` is below 1 if even the picture is too small. */
function spacing(centres: number[], places: number, size: number, whole: number) {
  const gaps = places - 1;
  if (gaps === 0) return { scale: 1, pitchAt: () => 0 };
  const widest = (scale: number) => (whole - scale * size) / gaps;
  const kept = (Math.max(...centres) - Math.min(...centres)) / gaps;
  const fits = (scale: number) => Math.min(kept, widest(scale)) >= TOUCHING * scale * size;
  return {
    scale: fits(1) ? 1 : Math.min(1, whole / (size * (1 + PITCH * gaps))),
    pitchAt: (scale: number) => (fits(scale) ? Math.min(kept, widest(scale)) : PITCH * scale * size),
  };
}

/** Evenly spaced about where they are. They shrink only if the picture could not hold them apart. */
export function inGrid<T extends Placed>(fixtures: readonly T[], picture: PictureBox, plan: GridPlan): T[] {
  const { columns, rows } = gridFor(fixtures.length, plan);
  const boxes = boxesOf(fixtures, picture);
  const largest = boundsOf(boxes.map((box) => ({ ...box, x: 0, y: 0 })));
  const [xs, ys] = [boxes.map(({ x }) => x), boxes.map(({ y }) => y)];
  const across = spacing(xs, columns, 2 * largest.halfWidth, picture.width);
  const down = spacing(ys, rows, 2 * largest.halfHeight, picture.height);
  const scale = Math.min(across.scale, down.scale);
  const pitch = { x: across.pitchAt(scale), y: down.pitchAt(scale) };
  const reach = { x: (pitch.x * (columns - 1)) / 2, y: (pitch.y * (rows - 1)) / 2 };
  const middle = boundsOf(boxes.map((box) => ({ ...box, halfWidth: 0, halfHeight: 0 })));
  const centre = centreOnPicture(
    { ...middle, halfWidth: reach.x + scale * largest.halfWidth, halfHeight: reach.y + scale * largest.halfHeight },
    picture,
  );
  return boxes.map((box, at) => {
    const [column, row] = plan.downFirst
      ? [Math.floor(at / rows), at % rows]
      : [at % columns, Math.floor(at / columns)];
    const place = { x: centre.x - reach.x + column * pitch.x, y: centre.y - reach.y + row * pitch.y };
    const size = { halfWidth: scale * box.halfWidth, halfHeight: scale * box.halfHeight };
    return placedAt(fixtures[at], { ...box, ...place, ...size }, picture);
  });
}

export const inRow = <T extends Placed>(fixtures: readonly T[], picture: PictureBox): T[] =>
  inGrid(fixtures, picture, { columns: fixtures.length, downFirst: false });

export const inColumn = <T extends Placed>(fixtures: readonly T[], picture: PictureBox): T[] =>
  inGrid(fixtures, picture, { columns: 1, downFirst: true });

/** Each takes the first one's size, about its own centre. */
export function sizedAsFirst<T extends Placed>(fixtures: readonly T[], picture: PictureBox): T[] {
  const { halfWidth, halfHeight } = boxOf(fixtures[0], picture);
  return fixtures.map((fixture) => placedAt(fixture, { ...boxOf(fixture, picture), halfWidth, halfHeight }, picture));
}

/** The first and the last change places, and so on inwards. */
export const reversed = <T extends Placed>(fixtures: readonly T[]): T[] =>
  fixtures.map((fixture, at) => {
    const { rect, rotation } = fixtures[fixtures.length - 1 - at];
    return { ...fixture, rect, rotation };
  });
