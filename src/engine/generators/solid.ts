import { colour, createCanvas, defineGenerator, rgb } from './generator';
import { fillRamp } from './ramp';

export const solid = defineGenerator({
  name: 'Solid',
  params: { colour: colour('Colour', rgb(255, 255, 255)) },
  start() {
    const { pixels, frame } = createCanvas(16);
    return { frame, tune: (values) => fillRamp(pixels, [values.colour]), paint() {} };
  },
});
