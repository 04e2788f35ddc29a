// What each kind of drag does. Every move starts again from the fixtures as they were, so that nothing drifts.
import { create } from 'zustand';

import { frameOf, pointOn, type Box, type PictureBox, type Point } from '../../../model/box';
import { allowedMove, moved, resized, turnedBy, wrapped } from '../../../model/edits/place';
import { linesOf, snapped, snappedAngle, snapTargets, type Lines } from '../../../model/edits/snap';
import type { Fixture } from '../../../model/types';
import type { Size } from '../../../show/media/sizes';
import { cancelStep, currentProject } from '../../../stores/project';
import { select, selectedFixtures, selectedIds } from '../../../stores/selection';
import { placeSelection } from '../placeSelection';
import { boxBetween, sweptBy } from './geometry';
import { CROWD } from './viewport';

export interface Drag {
  /** `by` is the finger's whole way so far. */
  move(by: Point, snaps: boolean): void;
  finish?(): void;
  cancel?(): void;
}

interface Guides {
  caught?: Partial<Point>;
  sweep?: Box;
  swept?: Fixture[];
  angle?: number;
  /** A crowd that is being moved is drawn once, as it was, and that drawing is slid. */
  carried?: { fixtures: Fixture[]; by: Point };
}

/** What a drag draws over the picture while it lasts. */
export const useGuides = create<Guides>(() => ({}));

export const clearGuides = (): void => useGuides.setState({}, true);

/** In points, so zooming in makes it finer. */
const SNAP_REACH = 5;

/** In points. A corner that is dragged too far leaves something to see and to take hold of. */
const LEAST_SIDE = { one: 4, several: 24 };

/** The more fixtures an edit places, the longer the next one waits, so that a crowd never holds up a finger. */
const REST_MS_PER_FIXTURE = 0.2;

/** `aim` runs on every move. The function that it gives works out the places, when the next edit is due. */
function placing(aim: (by: Point, snaps: boolean) => () => Fixture[]): Drag {
  const step = {};
  const count = selectedIds().length;
  let due: (() => Fixture[]) | undefined;
  let rest: ReturnType<typeof setTimeout> | undefined;

  function send() {
    rest = due && count > CROWD ? setTimeout(send, REST_MS_PER_FIXTURE * count) : undefined;
    if (due) placeSelection(due, step);
    due = undefined;
  }

  return {
    move(by, snaps) {
      due = aim(by, snaps);
      if (!rest) send();
    },
    finish() {
      clearTimeout(rest);
      if (due) placeSelection(due, step);
    },
    cancel() {
      clearTimeout(rest);
      cancelStep(step);
    },
  };
}

function snapping(picture: PictureBox, moving: Lines, aim: (by: Point) => () => Fixture[]): Drag {
  const selected = new Set(selectedIds());
  const neighbours = currentProject().fixtures.filter(({ id }) => !selected.has(id));
  const targets = snapTargets(neighbours, picture);
  return placing((wanted, snaps) => {
    const { by, caught } = snapped(moving, wanted, targets, snaps ? SNAP_REACH : 0);
    const shown = useGuides.getState().caught;
    if (caught.x !== shown?.x || caught.y !== shown?.y) useGuides.setState({ caught });
    return aim(by);
  });
}

export function moving(picture: PictureBox, view: Size): Drag {
  const fixtures = selectedFixtures();
  const lines = linesOf([frameOf(fixtures, picture)]);
  const isInView = lines.x.every((x) => x >= 0 && x <= view.width) && lines.y.every((y) => y >= 0 && y <= view.height);
  const isCarried = isInView && fixtures.length > CROWD;
  return snapping(picture, lines, (by) => {
    if (isCarried) useGuides.setState({ carried: { fixtures, by: allowedMove(fixtures, picture, by) } });
    return () => moved(fixtures, picture, by);
  });
}

export function resizing(picture: PictureBox, corner: Point): Drag {
  const fixtures = selectedFixtures();
  const frame = frameOf(fixtures, picture);
  const { x, y } = pointOn(frame, corner.x * frame.halfWidth, corner.y * frame.halfHeight);
  const least = LEAST_SIDE[fixtures.length === 1 ? 'one' : 'several'];
  return snapping(picture, { x: [x], y: [y] }, (by) => () => resized(fixtures, picture, corner, by, least));
}

export function turning(picture: PictureBox, from: Point): Drag {
  const fixtures = selectedFixtures();
  const centre = frameOf(fixtures, picture);
  const start = fixtures.length === 1 ? fixtures[0].rotation : 0;
  const bearing = (by: Point) => (Math.atan2(from.y + by.y - centre.y, from.x + by.x - centre.x) * 180) / Math.PI;
  return placing((by, snaps) => {
    const wanted = start + bearing(by) - bearing({ x: 0, y: 0 });
    const angle = wrapped(snaps ? snappedAngle(wanted) : Math.round(wanted));
    useGuides.setState({ angle });
    return () => turnedBy(fixtures, picture, angle - start);
  });
}

/** Selects when the finger lifts, so that Identify flashes no lamp that the sweep only passed over. */
export function sweeping(picture: PictureBox, from: Point, kept: readonly string[]): Drag {
  let swept: Fixture[] = [];
  return {
    move(by) {
      const sweep = boxBetween(from, { x: from.x + by.x, y: from.y + by.y });
      swept = sweptBy(sweep, currentProject().fixtures, picture);
      useGuides.setState({ sweep, swept });
    },
    finish: () => select([...kept, ...swept.map(({ id }) => id)]),
  };
}
