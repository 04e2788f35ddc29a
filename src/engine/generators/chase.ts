import { createBelt } from './belt';
import { defineGenerator, direction, palette, percent, rgb, scale, speed } from './generator';
import { fillRamp } from './ramp';

const SECONDS_PER_PULSE = 2;

/** Pulses cross the picture, each in the palette's next colour, with a fading tail. */
export const chase = defineGenerator({
  name: 'Chase',
  params: {
    speed: speed(),
    scale: scale(),
    width: percent('Width', 0.15),
    tail: percent('Tail', 0.5),
    direction: direction(),
    palette: palette(rgb(255, 255, 255)),
  },
  start() {
    const belt = createBelt();
    let pulses = 1;
    return {
      ...belt.canvas,
      tune(values) {
        // The belt runs forwards, so the pulse that arrives next lies before this one.
        const colours = [...values.palette].reverse();
        const head = 1 - values.width;
        pulses = colours.length;
        belt.colour(
          pulses,
          (shades, at) => fillRamp(shades, [rgb(0, 0, 0), colours[at]]),
          head * (1 - values.tail),
          head,
        );
        belt.lay(values.scale, values.direction);
      },
      paint: (time) => belt.paint(time / SECONDS_PER_PULSE / pulses),
    };
  },
});
