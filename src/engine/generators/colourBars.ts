import { createBelt } from './belt';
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

export const colourBars = defineGenerator({
  name: 'Colour bars',
  params: { level: percent('Level', 1), speed: speed(0) },
  start() {
    const belt = createBelt();
    belt.lay(1 / BARS.length, 0);
    return {
      ...belt.canvas,
      tune({ level }) {
        const colours = BARS.map(([r, g, b]) => pack(r * level, g * level, b * level));
        belt.colour(BARS.length, (shades, at) => shades.fill(colours[at]));
      },
      paint: (time) => belt.paint(time / BARS.length),
    };
  },
});
