import type { Grade } from '../../colour/colour';
import type { PageFrame } from '../../services/previewWire';
import { FILL } from './fill';
import { gradeTablesOf, type GradeTables } from './gradeTables';
import { paintWithCanvas } from './paintWithCanvas';
import { hasFastWebGl, paintWithWebGl } from './paintWithWebGl';

/** Fills `parent` with a canvas at the frames' own resolution, which shows the latest frame under the latest grade. */
export function mountPictureCanvas(parent: HTMLElement) {
  let frame: PageFrame | undefined;
  let tables: GradeTables | undefined;
  let request = 0;
  let surface = createSurface();

  function createSurface() {
    const canvas = document.createElement('canvas');
    Object.assign(canvas.style, FILL);
    canvas.addEventListener('webglcontextlost', () => {
      if (!canvas.isConnected) return;
      surface = createSurface();
      schedule();
    });
    parent.replaceChildren(canvas);
    return { canvas, ...((hasFastWebGl() && paintWithWebGl(canvas)) || paintWithCanvas(canvas)) };
  }

  function paint(): void {
    request = 0;
    if (!frame || !tables) return;
    const { canvas } = surface;
    const { width, height } = frame;
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
    surface.paint(frame, tables);
  }

  function schedule(): void {
    request ||= requestAnimationFrame(paint);
  }

  return {
    show(next: PageFrame): void {
      frame = next;
      schedule();
    },
    grade(grade: Grade): void {
      tables = gradeTablesOf(grade);
      schedule();
    },
    unmount(): void {
      cancelAnimationFrame(request);
      surface.canvas.remove();
      surface.release();
    },
  };
}
