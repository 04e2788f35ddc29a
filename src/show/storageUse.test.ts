import { readdirSync, truncateSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

import { putFile } from '../../test/support/cli';
import { startShow } from '../../test/support/show';

it('frees only copies that no project uses, be it stored, damaged or one Undo away', async () => {
  const show = await startShow();
  const copy = (name) => putFile(join(show.home, 'optimized', name), '0123456789');
  const using = (name) => ({ sources: [{ videoUri: join(show.home, 'gone.mov'), optimizedUri: copy(name) }] });
  putFile(join(show.home, 'projects/stored.dapple'), using('stored é.mov'));
  putFile(join(show.home, 'projects/damaged.dapple'), JSON.stringify(using('damaged.mov')).slice(0, -2));
  await show.openWritten('open', using('undone.mov'));
  show.change({ sources: [] });
  await show.flush();
  show.change(using('unsaved.mov'));
  copy('writing.mov.partial');
  utimesSync(copy('abandoned.mov.partial'), 0, 0);
  copy('unused.mov');
  putFile(join(show.home, 'clips/unused.mp4'), '01234');

  expect(await show.measureStorage()).toMatchObject({ clips: 5, optimized: 70, unused: 25 });
  await show.freeStorage();
  const kept = ['damaged.mov', 'stored é.mov', 'undone.mov', 'unsaved.mov', 'writing.mov.partial'];
  expect(readdirSync(join(show.home, 'optimized')).sort()).toEqual(kept);
  expect(await show.measureStorage()).toMatchObject({ clips: 0, unused: 0 });
});

it('frees nothing while a project cannot be read at all', async () => {
  const show = await startShow();
  putFile(join(show.home, 'clips/maybe.mov'), 'x');
  truncateSync(putFile(join(show.home, 'projects/big.dapple'), '{}'), 20_000_001);
  await show.freeStorage();
  expect(readdirSync(join(show.home, 'clips'))).toEqual(['maybe.mov']);
});
