// The browser's one renderer. It needs no graphics card, where browsers refuse WebGL or emulate it slowly.
import type { PageFrame } from '../../services/previewWire';
import { gradeFrame } from './gradeFrame';
import type { GradeTables } from './gradeTables';

/** With the canvas's own curve and primaries, a browser applies the matrix alone and leaves the code values be. */
const CODE_VALUES = { matrix: 'bt709', fullRange: true, primaries: 'bt709', transfer: 'iec61966-2-1' } as const;

function drawPlanes(context: CanvasRenderingContext2D, { width, height, pixels }: PageFrame): void {
  const size = { codedWidth: width, codedHeight: height };
  const video = new VideoFrame(pixels, { ...size, format: 'I420', colorSpace: CODE_VALUES, timestamp: 0 });
  try {
    context.drawImage(video, 0, 0);
  } finally {
    video.close();
  }
}

export function paintWithCanvas(canvas: HTMLCanvasElement) {
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  let image: ImageData | undefined;
  return (frame: PageFrame, tables: GradeTables): void => {
    if (!context) return;
    const { width, height } = frame;
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
    const changesNothing = !tables.changesColour && tables.shift.every((share) => share === 0);
    if (frame.isI420 && changesNothing) return drawPlanes(context, frame);
    if (image?.width !== width || image.height !== height) image = new ImageData(width, height);
    gradeFrame(frame, tables, new Int32Array(image.data.buffer));
    context.putImageData(image, 0, 0);
  };
}
