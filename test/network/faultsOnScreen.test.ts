import { join } from 'node:path';
import { expect } from 'vitest';

import { RIG, script } from '../support/lab';
import { labTest, showOn } from './setup';

labTest('the screen names a dead target, a lost interface, and its new address', async ({ lab }) => {
  const project = showOn([1], { output: { iface: 'ethernet', targets: ['10.77.0.66', RIG] } });
  const screen = lab.app.start(script(join(__dirname, 'outputScreen.ts'), JSON.stringify(project)));
  const shows = (text) => expect.poll(() => screen.stderr, { timeout: 60_000 }).toContain(text);
  try {
    await shows('Packets don’t reach 10.77.0.66.');

    await lab.app.run('ip link set eth0 down');
    await lab.app.run('ip address flush dev eth0');
    await shows('Ethernet is not connected');

    await lab.app.run('ip address add 10.77.0.50/24 broadcast + dev eth0');
    await lab.app.run('ip link set eth0 up');
    await shows('10.77.0.50');
  } finally {
    screen.child.stdin.end();
    await screen.ended;
  }
});
