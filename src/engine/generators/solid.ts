import { colour, defineGenerator, rgb } from './generator';
import { fillRamp } from './ramp';

export const solid = defineGenerator({
  name: 'Solid',
  width: 16,
  params: { colour: colour('Colour', rgb(255, 255, 255)) },
  start: ({ pixels }) => ({
    tune: (values) => fillRamp(pixels, [values.colour]),
    paint() {},
  }),
});
