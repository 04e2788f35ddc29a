// Any number of fixtures become the same few SVG paths.
import { rulings } from '../../../components/fixture/rulings';
import { boxOf, pointOn, type Box, type PictureBox, type Point } from '../../../model/box';
import { cellCount, readingIndex } from '../../../model/cells';
import type { Patch } from '../../../model/patch';
import type { Fixture } from '../../../model/types';
import { alongLength, CORNERS } from './geometry';

/** Drawn from their centres. */
const WARNING = 'm0-7l8 14h-16zm-.8 4.5v5h1.6v-5zm0 6.2v1.8h1.6v-1.8z';
const LOCK = 'm-5.5-1.5h1.5v-2a4 4 0 0 1 8 0v2h1.5v8.5h-11zm3.3 0h4.4v-2a2.2 2.2 0 0 0-4.4 0z';
const DOT = 'm-2.5 0a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0';
/** A fixture shorter than this, in points, would vanish under a sign. */
const SHORTEST_SIGNED = 16;
const SIGN_SHIFT = 19;
/** An outline lies just outside its fixture, or it would cover a thin one's cells. */
const OUTSET = 1;

const at = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Beside the fixture's number, which has its centre. */
const signOn = (box: Box, sign: string) => `M${at(alongLength(box, -SIGN_SHIFT))}${sign}`;

const edgeOf = (box: Box) =>
  `M${CORNERS.map(({ x, y }) => at(pointOn(box, x * (box.halfWidth + OUTSET), y * (box.halfHeight + OUTSET)))).join('L')}Z`;

function cellLinesOf({ pixelCols, pixelRows }: Fixture, box: Box): string {
  const { halfWidth: right, halfHeight: bottom } = box;
  const line = (from: Point, to: Point) => `M${at(from)}L${at(to)}`;
  return [
    ...rulings(pixelCols, 2 * right).map((x) =>
      line(pointOn(box, x - right, -bottom), pointOn(box, x - right, bottom)),
    ),
    ...rulings(pixelRows, 2 * bottom).map((y) =>
      line(pointOn(box, -right, y - bottom), pointOn(box, right, y - bottom)),
    ),
  ].join('');
}

function firstCellOf(fixture: Fixture, box: Box): Point {
  const { pixelCols, pixelRows } = fixture;
  const cell = readingIndex(fixture, 0);
  const across = (2 * (cell % pixelCols) + 1) / pixelCols - 1;
  const down = (2 * Math.floor(cell / pixelCols) + 1) / pixelRows - 1;
  return pointOn(box, across * box.halfWidth, down * box.halfHeight);
}

export function outlinePaths(fixtures: readonly Fixture[], patch: Patch, picture: PictureBox) {
  const paths = { edges: '', sent: '', overlapping: '', withheld: '', cellLines: '', marks: '', warnings: '' };
  for (const fixture of fixtures) {
    const { overlaps, withheld } = patch.byId.get(fixture.id) ?? {};
    const box = boxOf(fixture, picture);
    const edge = edgeOf(box);
    const hasSign = 2 * Math.max(box.halfWidth, box.halfHeight) >= SHORTEST_SIGNED;

    paths.edges += edge;
    if (overlaps) paths.overlapping += edge;
    if (withheld) paths.withheld += edge;
    if (!overlaps && !withheld) paths.sent += edge;

    if (hasSign && (overlaps || withheld === 'unaddressable')) paths.warnings += signOn(box, WARNING);
    else if (hasSign && withheld === 'tier') paths.marks += signOn(box, LOCK);

    if (cellCount(fixture) === 1) continue;
    paths.cellLines += cellLinesOf(fixture, box);
    if (hasSign) paths.marks += `M${at(firstCellOf(fixture, box))}${DOT}`;
  }
  return paths;
}
