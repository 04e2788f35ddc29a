import { createBelt } from './belt';
import { defineGenerator, direction, palette, rgb, scale, speed } from './generator';
import { fillRamp } from './ramp';

const SECONDS_PER_TURN = 6;

export const gradientSweep = defineGenerator({
  name: 'Gradient sweep',
  width: 128,
  params: {
    speed: speed(),
    scale: scale(),
    direction: direction(),
    palette: palette(rgb(255, 140, 20), rgb(255, 20, 110), rgb(70, 30, 255), rgb(0, 200, 220)),
  },
  start(canvas) {
    const belt = createBelt(canvas);
    return {
      tune(values) {
        fillRamp(belt.colours, [...values.palette, values.palette[0]]);
        belt.lay(values.scale, values.direction);
      },
      paint: (time) => belt.paint(time / SECONDS_PER_TURN),
    };
  },
});
