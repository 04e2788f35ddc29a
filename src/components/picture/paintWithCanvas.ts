// The browser's one renderer. It needs no graphics card, where browsers refuse WebGL or emulate it slowly.
import type { PixelFrame } from '../../sampling/frame';
import { gradeFrame } from './gradeFrame';
import type { GradeTables } from './gradeTables';

export function paintWithCanvas(canvas: HTMLCanvasElement) {
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  let image: ImageData | undefined;
  return (frame: PixelFrame, tables: GradeTables): void => {
    if (!context) return;
    const { width, height } = frame;
    if (image?.width !== width || image.height !== height) {
      image = new ImageData(width, height);
      Object.assign(canvas, { width, height });
    }
    gradeFrame(frame, tables, new Int32Array(image.data.buffer));
    context.putImageData(image, 0, 0);
  };
}
