import { expect, test } from 'vitest';

import { startWiredShow } from '../support/wiredShow';
import { showOn } from './setup';

const [WALL, LEFT, RIGHT] = [20, 21, 22].map((host) => `192.168.1.${host}`);
const targets = [
  WALL,
  { address: LEFT, protocol: 'artnet', universes: [1] },
  { address: RIGHT, protocol: 'artnet', universes: [2] },
];

async function goLive() {
  const show = await startWiredShow(showOn([1, 2], { output: { targets } }));
  show.command({ type: 'output', on: true });
  await show.wait(200);
  return show;
}

test('renumbering Art-Net darkens only the port-address that each Art-Net target loses', async () => {
  const show = await goLive();
  show.change({ output: { targets, artnetFirstUniverse: 1 } });
  await show.wait(500);
  const dark = show.packets.filter(({ levels, terminated }) => levels[0] === 0 || terminated);
  expect(dark.map(({ to, wireUniverse }) => `${to} ${wireUniverse}`).sort()).toEqual([
    ...Array(3).fill(`${LEFT} 0`),
    ...Array(3).fill(`${RIGHT} 1`),
  ]);
  expect(show.outOfSequence()).toEqual([]);
});

test('a search is answered although the engine fails during it', async () => {
  const show = await goLive();
  const found = show.requests.findNodes();
  await show.wait(500);
  show.breakEngine('throw');
  await show.wait(4000);
  expect(await found).toEqual({ nodes: [], advice: expect.stringMatching(/^No Art-Net node answered on wlan0/) });
});
