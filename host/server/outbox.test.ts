import { setImmediate as turn } from 'node:timers/promises';
import { expect, it } from 'vitest';

import { createOutbox } from './outbox';

async function frozenPage() {
  const sent = [];
  const outbox = createOutbox((message) => sent.push(message));
  for (let frame = 0; frame < 100; frame++) {
    outbox.event({ type: 'cells', colours: frame });
    await turn();
  }
  expect(sent.splice(0)).toHaveLength(3);
  return { outbox, sent };
}

it('wakes a frozen page to the newest of each kind, with every change of state', async () => {
  const { outbox, sent } = await frozenPage();
  outbox.event({ type: 'state', state: { tier: 'pro', optimizing: 0.1 } });
  outbox.event({ type: 'state', state: { optimizing: null } });
  outbox.seen();
  await turn();
  expect(sent.flatMap(({ events }) => events)).toEqual([
    { type: 'cells', colours: 99 },
    { type: 'state', state: { tier: 'pro', optimizing: null } },
  ]);
});

it('drops cells of an older layout, and sends what waits before an answer', async () => {
  const { outbox, sent } = await frozenPage();
  outbox.event({ type: 'cellLayout' });
  outbox.answer({ type: 'result' });
  expect(sent).toEqual([{ type: 'events', events: [{ type: 'cellLayout' }] }, { type: 'result' }]);
});
