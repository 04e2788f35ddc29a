import { BELT_SIZE, createBelt } from './belt';
import { defineGenerator, percent, speed } from './generator';
import { pack } from './ramp';

/** White, yellow, cyan, green, magenta, red, blue, black. */
const BARS = [
  [255, 255, 255],
  [255, 255, 0],
  [0, 255, 255],
  [0, 255, 0],
  [255, 0, 255],
  [255, 0, 0],
  [0, 0, 255],
  [0, 0, 0],
];
const BAR_SIZE = BELT_SIZE / BARS.length;

export const colourBars = defineGenerator({
  name: 'Colour bars',
  width: 128,
  params: { level: percent('Level', 1), speed: speed(0) },
  start(canvas) {
    const belt = createBelt(canvas);
    belt.lay(1, 0);
    return {
      tune: ({ level }) =>
        BARS.forEach(([r, g, b], at) => belt.colours.fill(pack(r * level, g * level, b * level), at * BAR_SIZE)),
      paint: (time) => belt.paint(time / BARS.length),
    };
  },
});
