import type { Canvas } from './generator';

export const BELT_SIZE = 1024;

/** An endless line of colours that travels across the picture. */
export function createBelt({ width, height, pixels }: Canvas) {
  const colours = new Int32Array(BELT_SIZE);
  let perWidth = BELT_SIZE;
  let perColumn = 0;
  let perRow = 0;
  return {
    colours,
    /** `length` is one turn of the belt in picture widths. `degrees` runs clockwise from left-to-right. */
    lay(length: number, degrees: number): void {
      perWidth = BELT_SIZE / length;
      perColumn = (Math.cos((degrees * Math.PI) / 180) * perWidth) / width;
      perRow = (Math.sin((degrees * Math.PI) / 180) * perWidth) / width;
    },
    /** `turns` is how far the belt has run. */
    paint(turns: number): void {
      // Whole turns are added so that the place stays positive, where truncating rounds down.
      const origin = (Math.ceil((2 * perWidth) / BELT_SIZE) + 1 - (turns % 1)) * BELT_SIZE + perColumn / 2;
      for (let row = 0, at = 0; row < height; row++) {
        let place = origin + (row + 0.5) * perRow;
        for (const end = at + width; at < end; at++, place += perColumn) pixels[at] = colours[place & (BELT_SIZE - 1)];
      }
    },
  };
}
