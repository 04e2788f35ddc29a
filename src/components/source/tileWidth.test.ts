import { expect, it } from 'vitest';

import { GAP, tileWidth } from './tileWidth';

it('shows every tile whole, or else ends the row plainly in the middle of one', () => {
  const misleading: string[] = [];
  for (let count = 1; count <= 8; count++) {
    for (let room = 220; room <= 1000; room++) {
      const width = tileWidth(count, room);
      const shown = room % (width + GAP);
      const allFit = count * (width + GAP) - GAP <= room;
      if (width < 70 || !(allFit || (shown >= 16 && shown <= width - 16))) misleading.push(`${count} in ${room}`);
    }
  }
  expect(misleading).toEqual([]);
});
