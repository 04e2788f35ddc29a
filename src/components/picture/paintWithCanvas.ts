import { LUMA } from '../../colour/grade';
import { clamp } from '../../colour/maths';
import type { Frame } from '../../engine/frameSource';
import type { PageFrame } from '../../services/previewWire';
import type { GradeTables } from './gradeTables';
import { withVideoFrame } from './withVideoFrame';

function copyShifted(
  { width, height, pixels }: Frame,
  [across, down]: GradeTables['shift'],
  into: Uint8ClampedArray,
): void {
  const rowBytes = width * 4;
  const cut = (Math.round((across + 1) * width) % width) * 4;
  for (let row = 0; row < height; row++) {
    const from = clamp(row + Math.round(down * height), 0, height - 1) * rowBytes;
    into.set(pixels.subarray(from + cut, from + rowBytes), row * rowBytes);
    into.set(pixels.subarray(from, from + cut), (row + 1) * rowBytes - cut);
  }
}

function grade(pixels: Uint8ClampedArray, { tones, saturation }: GradeTables): void {
  const [ofRed, ofGreen, ofBlue] = LUMA.map((share) => share * (1 - saturation));
  for (let at = 0; at < pixels.length; at += 4) {
    const red = tones[pixels[at] * 4];
    const green = tones[pixels[at + 1] * 4 + 1];
    const blue = tones[pixels[at + 2] * 4 + 2];
    const grey = red * ofRed + green * ofGreen + blue * ofBlue;
    pixels[at] = grey + saturation * red;
    pixels[at + 1] = grey + saturation * green;
    pixels[at + 2] = grey + saturation * blue;
  }
}

/** Paints with no graphics card, where browsers refuse WebGL or emulate it slowly. */
export function paintWithCanvas(canvas: HTMLCanvasElement) {
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  let image: ImageData | undefined;
  return {
    paint(frame: PageFrame, tables: GradeTables): void {
      if (!context) return;
      const { width, height } = frame;
      let { pixels } = frame;
      if (frame.isI420) {
        withVideoFrame(frame, (video) => context.drawImage(video, 0, 0));
        if (!tables.changesColour && tables.shift.every((share) => share === 0)) return;
        pixels = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
      }
      if (image?.width !== width || image.height !== height) image = new ImageData(width, height);
      copyShifted({ ...frame, pixels }, tables.shift, image.data);
      if (tables.changesColour) grade(image.data, tables);
      context.putImageData(image, 0, 0);
    },
    release: () => (image = undefined),
  };
}
