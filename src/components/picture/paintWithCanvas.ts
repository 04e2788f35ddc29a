import { LUMA } from '../../colour/grade';
import { clamp } from '../../colour/maths';
import type { Frame } from '../../engine/frameSource';
import type { Look } from './look';

function copyShifted({ width, height, pixels }: Frame, [across, down]: Look['shift'], into: Uint8ClampedArray): void {
  const rowBytes = width * 4;
  const cut = (Math.round((across + 1) * width) % width) * 4;
  for (let row = 0; row < height; row++) {
    const from = clamp(row + Math.round(down * height), 0, height - 1) * rowBytes;
    into.set(pixels.subarray(from + cut, from + rowBytes), row * rowBytes);
    into.set(pixels.subarray(from, from + cut), (row + 1) * rowBytes - cut);
  }
}

function grade(pixels: Uint8ClampedArray, { tones, saturation }: Look): void {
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
  const context = canvas.getContext('2d', { alpha: false });
  let image: ImageData | undefined;
  return {
    paint(frame: Frame, look: Look): void {
      const { width, height } = frame;
      if (image?.width !== width || image.height !== height) image = new ImageData(width, height);
      copyShifted(frame, look.shift, image.data);
      if (look.changesColour) grade(image.data, look);
      context?.putImageData(image, 0, 0);
    },
    release: () => (image = undefined),
  };
}
