import { expect, test } from 'vitest';

import { inNumberOrder } from './inNumberOrder';

const ordered = (...names) => inNumberOrder(names.map((name) => ({ name }))).map(({ name }) => name);

test('lists numbered modes by number, and others as their maker does', () => {
  expect(ordered('9: RGBWS', '89: D CCT', '65: RGB', '100: D16')).toEqual([
    '9: RGBWS',
    '65: RGB',
    '89: D CCT',
    '100: D16',
  ]);
  expect(ordered('8-bit', '3-channel', '1: RGB')).toEqual(['8-bit', '3-channel', '1: RGB']);
});
