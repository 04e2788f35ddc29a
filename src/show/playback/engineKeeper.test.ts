import { afterEach, expect, it, vi } from 'vitest';

import { controlLevels } from '../../../test/support/console';
import { dimLamp, LAMP_LEVELS, oneLamp } from '../../../test/support/oneLamp';
import { startShow } from '../../../test/support/show';

afterEach(() => vi.useRealTimers());

const wait = (ms) => vi.advanceTimersByTime(ms);

async function sending() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  const show = await startShow();
  await show.openWritten('a', { ...oneLamp(), input: { enabled: true } });
  show.command({ type: 'output', on: true });
  wait(2000);
  const transport = () => show.engines.at(-1).transport;
  return {
    ...show,
    transport,
    setMaster: (master) => transport().script({ universe: 10, levels: controlLevels({ master }) }),
    breakEngine() {
      transport().receive = () => expect.fail('boom');
      wait(25);
    },
  };
}

it('replaces an engine that throws with one that has the same edits, test values and switches', async () => {
  const show = await sending();
  show.change(dimLamp(0.5));
  show.command({ type: 'testSet', universe: 1, address: 5, value: 1 });
  show.command({ type: 'testRelease' });
  show.command({ type: 'testSet', universe: 1, address: 4, value: 77 });
  show.command({ type: 'play', on: false });
  show.breakEngine();
  wait(500);
  expect(show.transport().frames[0].levels.subarray(0, 5)).toEqual(Uint8Array.of(100, 50, 25, 77, 0));
  expect(show.status()).toMatchObject({ output: true, playing: false });
  expect(show.engines.map(({ transport }) => transport.ended)).toEqual([[], []]);
  expect(show.notices()).toEqual([expect.stringContaining('(boom)')]);
});

it('leaves Output off if it was switched off while the engine was down', async () => {
  const show = await sending();
  show.breakEngine();
  show.breakEngine();
  show.command({ type: 'output', on: false });
  wait(3000);
  expect([show.engines.length, show.transport().frames]).toEqual([3, []]);
});

it('starts an engine that keeps failing once a second', async () => {
  const show = await sending();
  for (let ms = 0; ms < 4500; ms += 25) show.breakEngine();
  expect(show.engines).toHaveLength(6);
  wait(1500);
  expect(show.levels()).toEqual(LAMP_LEVELS);
});

it("never flashes to full before it has heard a live console's master again", async () => {
  const show = await sending();
  show.setMaster(0);
  wait(1000);
  show.breakEngine();
  wait(800);
  show.setMaster(0);
  wait(600);
  expect(new Set(show.transport().frames.map(({ levels }) => levels[0]))).toEqual(new Set([0]));
});

it('stays dark where a lost console had left the master at 0, until it is raised', async () => {
  const show = await sending();
  show.setMaster(0);
  wait(5000);
  show.breakEngine();
  wait(500);
  expect([show.levels(), show.status().blackout]).toEqual([[0, 0, 0], false]);
  show.setMaster(255);
  wait(100);
  expect(show.levels()).toEqual(LAMP_LEVELS);
});
