import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { takes } from '../protocol/requests';
import { createListeners } from './listeners';
import { servePage } from './servePage';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const turn = () => vi.advanceTimersByTimeAsync(1);

async function frozenPage() {
  const sent = [];
  const { emit, subscribe } = createListeners();
  const show = { subscribe, requests: { ping: async () => 'pong' } };
  const { receive } = servePage(show, { ping: takes().gives() }, (message) => sent.push(message));
  for (let frame = 0; frame < 100; frame++) {
    emit({ type: 'cells', colours: frame });
    await turn();
  }
  expect(sent.splice(0)).toHaveLength(3);
  return { emit, receive, sent };
}

it('wakes a frozen page to the newest of each kind, with every change of state', async () => {
  const { emit, receive, sent } = await frozenPage();
  emit({ type: 'state', state: { tier: 'pro', optimizing: 0.1 } });
  emit({ type: 'state', state: { optimizing: null } });
  receive({ id: 1 });
  await turn();
  expect(sent.flatMap(({ args }) => args[0])).toEqual([
    { type: 'cells', colours: 99 },
    { type: 'state', state: { tier: 'pro', optimizing: null } },
  ]);
});

it('drops cells of an older layout, and sends what waits before an answer', async () => {
  const { emit, receive, sent } = await frozenPage();
  emit({ type: 'cellLayout' });
  receive({ id: 7, name: 'ping', args: [] });
  await turn();
  expect(sent).toEqual([
    { id: 4, name: 'hear', args: [[{ type: 'cellLayout' }]] },
    { id: 7, value: 'pong' },
  ]);
});
