import type { PictureBox, Point } from '../../../model/box';
import type { Size } from '../../../show/media/sizes';
import { currentProject, explainLock } from '../../../stores/project';
import { select, selectedFixtures, selectedIds, toggleSelected } from '../../../stores/selection';
import { showOptions, showSheet } from '../stageState';
import { clearGuides, moving, resizing, sweeping, turning, type Drag } from './drags';
import { fixtureAt, handleAt, isOn } from './geometry';

export interface Surface {
  picture: PictureBox;
  size: Size;
  panBy(distance: Point): void;
  zoomBy(factor: number, about: Point): void;
}

interface Press {
  from: Point;
  /** While the finger has rested long enough to open the fixture's options. */
  held?: boolean;
  drag?: Drag;
}

/** A finger that goes on this far after resting meant to drag, and the options close again. */
const HELD_SLOP = 20;

/** What a finger or the mouse does on the Stage, once a gesture has been recognised. */
export class Touches {
  private pressed: Press | undefined;
  /** A computer's Shift, Ctrl or Command adds to the selection, and its Alt drags without snapping. */
  private keys = { adds: false, snaps: true };

  constructor(public surface: Surface) {}

  report(surface: Surface): void {
    this.surface = surface;
  }

  reportKeys(keys: Touches['keys']): void {
    this.keys = keys;
  }

  private hit(at: Point, prefersSelected = false) {
    return fixtureAt(currentProject().fixtures, this.surface.picture, at, prefersSelected ? selectedFixtures() : []);
  }

  private handleAt(at: Point) {
    const { fixtures, project } = currentProject();
    return project.locked ? undefined : handleAt(selectedFixtures(), fixtures, this.surface, at);
  }

  tap(at: Point): void {
    const fixture = this.hit(at);
    if (this.keys.adds) return fixture && toggleSelected(fixture.id);
    if (fixture || !this.handleAt(at)) select(fixture ? [fixture.id] : []);
  }

  hold(at: Point): void {
    const fixture = this.hit(at, true);
    if (!fixture) return;
    if (this.pressed) this.pressed.held = true;
    showOptions(fixture.id);
  }

  press({ x, y }: Point): void {
    this.pressed = { from: { x, y } };
  }

  private dragFrom(from: Point): Drag {
    const { picture, size } = this.surface;
    if (this.keys.adds) return sweeping(picture, from, selectedIds());
    const handle = this.handleAt(from);
    if (handle) return handle === 'turn' ? turning(picture, from) : resizing(picture, handle);
    const fixture = this.hit(from, true);
    // Thumb-sized targets for all would leave a dense rig no empty space, and a sweep would move a lamp instead.
    const isAlone = selectedIds().length === 1 && selectedIds()[0] === fixture?.id;
    if (!fixture || !(isAlone || isOn(fixture, picture, from))) return sweeping(picture, from, []);
    if (currentProject().project.locked) return { move() {}, finish: explainLock };
    if (!selectedIds().includes(fixture.id)) select([fixture.id]);
    return moving(picture, size);
  }

  dragTo(to: Point): void {
    const { pressed } = this;
    if (!pressed) return;
    const by = { x: to.x - pressed.from.x, y: to.y - pressed.from.y };
    if (pressed.held) {
      if (Math.hypot(by.x, by.y) < HELD_SLOP) return;
      pressed.held = false;
      showSheet(null);
    }
    pressed.drag ??= this.dragFrom(pressed.from);
    pressed.drag.move(by, this.keys.snaps);
  }

  release(): void {
    this.end('finish');
  }

  /** The first finger of a pinch may already have moved a fixture, which then goes back. */
  abandon(): void {
    this.end('cancel');
  }

  private end(how: 'finish' | 'cancel'): void {
    const drag = this.pressed?.drag;
    this.pressed = undefined;
    if (!drag) return;
    drag[how]?.();
    clearGuides();
  }
}
