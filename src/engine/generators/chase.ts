import { bytesOf } from '../../colour/convert';
import { BELT_SIZE, createBelt } from './belt';
import { defineGenerator, direction, palette, percent, rgb, scale, speed } from './generator';
import { pack } from './ramp';

const SECONDS_PER_PULSE = 2;

/** Pulses cross the picture, each in the palette's next colour, with a fading tail. */
export const chase = defineGenerator({
  name: 'Chase',
  width: 128,
  params: {
    speed: speed(),
    scale: scale(),
    width: percent('Width', 0.15),
    tail: percent('Tail', 0.5),
    direction: direction(),
    palette: palette(rgb(255, 255, 255)),
  },
  start(canvas) {
    const belt = createBelt(canvas);
    let pulses = 1;
    return {
      tune(values) {
        const colours = values.palette.map((colour) => bytesOf(colour));
        const tail = values.tail * (1 - values.width);
        pulses = colours.length;
        for (let at = 0; at < BELT_SIZE; at++) {
          const behind = ((BELT_SIZE - 1 - at) * pulses) / BELT_SIZE;
          const pastHead = (behind % 1) - values.width;
          const level = pastHead < 0 ? 1 : pastHead < tail ? 1 - pastHead / tail : 0;
          const colour = colours[Math.floor(behind)];
          belt.colours[at] = pack(colour[0] * level, colour[1] * level, colour[2] * level);
        }
        belt.lay(values.scale * pulses, values.direction);
      },
      paint: (time) => belt.paint(time / SECONDS_PER_PULSE / pulses),
    };
  },
});
