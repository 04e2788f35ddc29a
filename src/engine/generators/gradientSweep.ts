import { createBelt } from './belt';
import { defineGenerator, direction, palette, rgb, scale, speed } from './generator';
import { fillRamp } from './ramp';

const SECONDS_PER_TURN = 6;

export const gradientSweep = defineGenerator({
  name: 'Gradient sweep',
  params: {
    speed: speed(),
    scale: scale(),
    direction: direction(),
    palette: palette(rgb(255, 140, 20), rgb(255, 20, 110), rgb(70, 30, 255), rgb(0, 200, 220)),
  },
  start() {
    const belt = createBelt();
    return {
      ...belt.canvas,
      tune(values) {
        const stops = [...values.palette, values.palette[0]];
        belt.colour(values.palette.length, (shades, at) => fillRamp(shades, stops.slice(at, at + 2)));
        belt.lay(values.scale / values.palette.length, values.direction);
      },
      paint: (time) => belt.paint(time / SECONDS_PER_TURN),
    };
  },
});
