import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { homeWith, putFile, spawnDapple, tempFolder } from '../support/cli';
import { startReceiver } from '../support/receiver';

test('dapple play names the protocols that it sends, and each waiting clip that can’t be played', async () => {
  const [folder, wire] = [tempFolder(), await startReceiver()];
  onTestFinished(wire.close);
  const clips = ['a.mov', 'b.mov'].map((name) => ({ videoUri: putFile(join(folder, name), 'no video') }));
  const project = putFile(join(folder, 'car.dapple'), {
    formatVersion: 2,
    sources: [{ generatorType: 'solid' }, ...clips],
    fixtures: [1, 2].map((startUniverse) => ({ profileId: 'bundled:generic/rgb', startUniverse })),
    output: { protocol: 'artnet', targets: [{ address: wire.target, protocol: 'sacn', universes: [1] }] },
  });
  const { output, stop } = spawnDapple(['play', project], { home: homeWith('pro') });
  for (const line of ['2 universes of sACN.', "a.mov: This file can't", "b.mov: This file can't"]) {
    await expect.poll(() => output.stderr).toContain(line);
  }
  await stop();
});
