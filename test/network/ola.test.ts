import { expect } from 'vitest';

import { startCapture } from '../support/capture';
import { controlLevels } from '../support/console';
import { APP, BROADCAST, RIG } from '../support/lab';
import { playInLab } from '../support/labDapple';
import { startOla } from '../support/ola';
import { dissect } from './dissect';
import { COLOUR, distinct, labTest, showOn } from './setup';

const onWire = (protocol, universe) => (protocol === 'artnet' ? universe - 1 : universe);

labTest.for([
  ['sACN multicast', 'sacn', [], ['239.255.0.1', '239.255.0.2']],
  ['sACN unicast', 'sacn', [RIG], [RIG]],
  ['Art-Net broadcast', 'artnet', [], [BROADCAST]],
  ['Art-Net unicast', 'artnet', [RIG], [RIG]],
])('OLA reads the exact levels over %s, and Wireshark finds no fault', async ([, protocol, targets, to], { lab }) => {
  const [ola, capture] = await Promise.all([
    startOla(lab.rig),
    startCapture(lab.rig, { filter: `udp and src ${APP}` }),
  ]);
  const universes = [1, 2].map((universe) => onWire(protocol, universe));
  await ola.patch(protocol, 'in', universes);
  const levelsOf = ola.read(universes);

  const show = showOn([1], { output: { protocol, targets } });
  show.fixtures.push({ profileId: 'bundled:generic/rgbw', startUniverse: 1, startAddress: 511 });
  const dapple = playInLab(lab, show);
  await expect.poll(() => levelsOf(universes[0])).toEqual([...COLOUR, ...Array(507).fill(0), 200, 100]);
  await expect.poll(() => levelsOf(universes[1])).toEqual([50, 50, ...Array(510).fill(0)]);

  await dapple.stop();
  await expect.poll(() => distinct(capture.frames, 'to').sort()).toEqual(to);
  await expect
    .poll(() => capture.frames.filter(({ terminated }) => terminated))
    .toHaveLength(protocol === 'sacn' ? 6 : 0);
  expect(capture.frames[0]).toMatchObject(protocol === 'sacn' ? { ttl: 64 } : { fromPort: 6454 });
  expect(dissect(await capture.stop())).toEqual(universes.map(String));
});

// Over Art-Net, OLA sends only to nodes that have answered its ArtPoll.
labTest.for(['sacn', 'artnet'])(
  'OLA as the %s console fades a merged universe to black: Dapple does not hear itself',
  async (protocol, { lab }) => {
    const capture = await startCapture(lab.rig, { filter: `udp and src ${APP}` });
    const sent = () => [...(capture.frames.at(-1)?.levels.subarray(0, 6) ?? [])];
    const settings = {
      output: { protocol },
      input: { enabled: true, protocol },
      mergeRules: [{ universe: 1, mode: 'htp' }],
    };
    playInLab(lab, showOn([1], settings));
    await expect.poll(sent).toEqual([...COLOUR, 0, 0, 0]);

    const ola = await startOla(lab.rig);
    const [merged, control] = [1, 10].map((universe) => onWire(protocol, universe));
    await ola.patch(protocol, 'out', [merged, control]);
    const setMerged = ola.hold(merged, [0, 0, 255, 0, 0, 77]);
    const setControl = ola.hold(control, controlLevels({ master: 51 }));
    await expect.poll(sent, { timeout: 40_000 }).toEqual([40, 20, 255, 0, 0, 77]);

    setMerged([0, 0, 0, 0, 0, 0]);
    setControl(controlLevels({ master: 0 }));
    await expect.poll(sent).toEqual([0, 0, 0, 0, 0, 0]);
    expect(dissect(await capture.stop())).toEqual([String(merged)]);
  },
);
