import { editFixture } from '../../../components/fixture/editFixture';
import { findFixture } from '../../../model/edits';
import type { Fixture } from '../../../model/types';
import { cancelStep, currentProject } from '../../../stores/project';
import { select, useSelection } from '../../../stores/selection';
import { fixtureAt, handleAt, moved, resized } from './geometry';
import type { PictureBox, Point } from './viewport';

export interface Surface {
  picture: PictureBox;
  panBy(distance: Point): void;
  zoomBy(factor: number, about: Point): void;
  /** Null closes them. */
  showOptions(id: string | null): void;
}

interface Drag {
  from: Point;
  /** As it was when the drag began. Without one, the drag slides the picture. */
  fixture?: Fixture;
  corner?: Point;
  /** While the finger has rested long enough to open the fixture's options. */
  held?: boolean;
}

/** A finger that goes on this far after resting meant to drag, and the options close again. */
const HELD_SLOP = 20;

const selectedFixture = () => findFixture(currentProject(), useSelection.getState().ids[0]);

/** What a finger or the mouse does on the Stage, once a gesture has been recognised. */
export class Touches {
  private drag: Drag | undefined;

  constructor(public surface: Surface) {}

  report(surface: Surface): void {
    this.surface = surface;
  }

  private hit(at: Point, preferred?: Fixture) {
    return fixtureAt(currentProject().fixtures, this.surface.picture, at, preferred);
  }

  private handleAt(at: Point) {
    const selected = selectedFixture();
    return selected && handleAt(selected, currentProject().fixtures, this.surface.picture, at);
  }

  tap(at: Point): void {
    const fixture = this.hit(at);
    if (fixture || !this.handleAt(at)) select(fixture ? [fixture.id] : []);
  }

  hold(at: Point): void {
    const fixture = this.hit(at, selectedFixture());
    if (!fixture) return;
    select([fixture.id]);
    if (this.drag) this.drag.held = true;
    this.surface.showOptions(fixture.id);
  }

  press({ x, y }: Point): void {
    const from = { x, y };
    const corner = this.handleAt(from);
    this.drag = { from, corner, fixture: corner ? selectedFixture() : this.hit(from, selectedFixture()) };
  }

  dragTo(to: Point, change: Point): void {
    const { drag, surface } = this;
    if (!drag) return;
    const { from, fixture, corner } = drag;
    if (!fixture) return surface.panBy(change);
    const by = { x: to.x - from.x, y: to.y - from.y };
    if (drag.held) {
      if (Math.hypot(by.x, by.y) < HELD_SLOP) return;
      drag.held = false;
      surface.showOptions(null);
    }
    const rect = corner ? resized(fixture, surface.picture, corner, by) : moved(fixture, surface.picture, by);
    select([fixture.id]);
    editFixture(fixture.id, { rect }, drag);
  }

  release(): void {
    this.drag = undefined;
  }

  /** The first finger of a pinch may already have moved a fixture, which then goes back. */
  abandon(): void {
    if (this.drag) cancelStep(this.drag);
    this.release();
  }
}
