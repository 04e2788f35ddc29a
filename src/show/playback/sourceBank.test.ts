import { expect, test } from 'vitest';

import { clipSource, solid, startTake } from '../../../test/support/take';
import { withDetails } from '../../model/details';
import { createSourceBank } from './sourceBank';

/** The show's decoders beside a real engine, which says what is live. */
async function start() {
  const run = startTake({ sources: [clipSource('a'), clipSource('b'), solid('c', 0, 30)] });
  const screens = {};
  const service = {
    open: async ({ uri }) => ({ media: uri, size: { width: 16, height: 9 }, seconds: 8, close: async () => undefined }),
    present: ({ preview, display }) => Object.assign(screens, { preview: preview?.media, hdmi: display?.media }),
  };
  const bank = createSourceBank(
    { service, command() {}, settled: async () => undefined, notice() {} },
    () => undefined,
  );
  await bank.load(run.project);
  await expect.poll(() => bank.decoderOf('b')).not.toBeNull();
  run.handIn('a', { green: 10 });
  function look() {
    const green = run.record(20, 1).at(-1);
    bank.hear(run.status());
    return { green, ...screens };
  }
  function cutTo(sourceId) {
    run.set({ sourceId });
    bank.follow(withDetails(run.project, { sourceId }));
    return look();
  }
  return { run, bank, look, cutTo };
}

test('HDMI follows the lamps across a cut: not before it, not a preview, and no clip under a generator', async () => {
  const { run, bank, look, cutTo } = await start();
  const onA = { green: 10, hdmi: 'a.mov', preview: 'a.mov' };
  expect(look()).toEqual(onA);
  // The engine has no frame of this clip yet.
  expect(cutTo('b')).toEqual(onA);
  run.handIn('b', { green: 20 });
  expect(look()).toEqual({ green: 20, hdmi: 'b.mov', preview: 'b.mov' });
  bank.preview('a');
  expect(look()).toEqual({ green: 20, hdmi: 'b.mov', preview: 'a.mov' });
  expect(cutTo('c')).toEqual({ green: 30, hdmi: undefined, preview: 'a.mov' });
  expect(cutTo('a')).toEqual(onA);
});
