import type { Grade } from '../../colour/colour';
import type { PixelFrame } from '../../sampling/frame';
import { FILL } from './fill';
import { gradeTablesOf, type GradeTables } from './gradeTables';
import { paintWithCanvas } from './paintWithCanvas';

/** Fills `parent` with a canvas at the frames' own resolution, which shows the latest frame under the latest grade. */
export function mountPictureCanvas(parent: HTMLElement) {
  let frame: PixelFrame | undefined;
  let tables: GradeTables | undefined;
  let request = 0;
  const canvas = document.createElement('canvas');
  Object.assign(canvas.style, FILL);
  parent.replaceChildren(canvas);
  const draw = paintWithCanvas(canvas);

  function paint(): void {
    request = 0;
    if (frame && tables) draw(frame, tables);
  }

  function schedule(): void {
    request ||= requestAnimationFrame(paint);
  }

  return {
    show(next: PixelFrame): void {
      frame = next;
      schedule();
    },
    grade(grade: Grade): void {
      tables = gradeTablesOf(grade);
      schedule();
    },
    unmount(): void {
      cancelAnimationFrame(request);
      canvas.remove();
    },
  };
}
