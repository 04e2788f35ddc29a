import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';

import { putFile, startHost, tempFolder } from '../support/cli';
import { frameNumber, numberedClip } from '../support/clips';
import { connect } from '../support/connect';
import { dimLamp, oneLamp } from '../support/oneLamp';
import { startReceiver } from '../support/receiver';
import { canMakeSmallDisk, HAS_SIGNALS, MISHAPS, moreFramesAt, seenBy, smallDiskAt } from './watching';

const HOUR_MS = 3_600_000;
const hasSmallDisk = canMakeSmallDisk();

async function sending({ fields = {}, onSmallDisk = false } = {}) {
  const receiver = await startReceiver();
  let home = tempFolder();
  const host = await startHost({ home, env: MISHAPS, wrapper: onSmallDisk ? smallDiskAt(home) : [] });
  onTestFinished(() => host.stop().then(receiver.close));
  if (onSmallDisk) home = seenBy(host, home);

  const file = putFile(join(home, 'projects/a.dapple'), { ...oneLamp(receiver.target), ...fields });
  const connection = await connect(host.address);
  await connection.requests.purchase('pro', 'year');
  await connection.requests.openProject('a');
  const startedAt = performance.now();
  connection.command({ type: 'output', on: true });

  const moreFrames = () => moreFramesAt(receiver);
  await moreFrames();
  /** A busy machine can only send fewer than this. */
  const framesDue = (stoppedMs = 0) => ((performance.now() - startedAt - stoppedMs) / 1000) * 44 + 2;
  const savedDimmer = () => JSON.parse(readFileSync(file, 'utf8')).fixtures[0].dimmer;
  return { receiver, home, host, connection, moreFrames, framesDue, savedDimmer };
}

it.runIf(HAS_SIGNALS)('sends no burst after being suspended for 5 s, and says what happened', async () => {
  const { receiver, host, connection, moreFrames, framesDue } = await sending();
  host.child.kill('SIGSTOP');
  await sleep(5000);
  host.child.kill('SIGCONT');
  await moreFrames();
  await moreFrames();
  expect(receiver.frames.length).toBeLessThan(framesDue(4500));
  await expect
    .poll(() => connection.events)
    .toContainEqual({ type: 'notice', message: expect.stringContaining('held up') });
  expect(receiver.terminated).toEqual([]);
});

it('keeps its pace and saves when the wall clock jumps either way', async () => {
  const { receiver, home, connection, moreFrames, framesDue, savedDimmer } = await sending();
  for (const [jump, dimmer] of [
    [HOUR_MS, 0.5],
    [-HOUR_MS, 0.25],
  ]) {
    putFile(join(home, 'clock-jump'), jump);
    await moreFrames();
    connection.change(dimLamp(dimmer));
    await expect.poll(savedDimmer).toBe(dimmer);
    await moreFrames();
  }
  expect(receiver.frames.length).toBeLessThan(framesDue());
});

it('carries on with its clip after the engine throws, with no goodbye or black frame, and says so', async () => {
  const videoUri = await numberedClip(tempFolder(), { frames: 25 });
  const { receiver, home, connection, moreFrames } = await sending({ fields: { source: { videoUri } } });
  putFile(join(home, 'engine-throws'), '');
  await expect
    .poll(() => connection.events)
    .toContainEqual({ type: 'notice', message: expect.stringContaining('(boom)') });
  await moreFrames();
  const resumedOn = frameNumber(receiver.levels(1, 3));
  await expect.poll(() => frameNumber(receiver.levels(1, 3))).not.toBe(resumedOn);
  expect(receiver.frames.filter(({ levels }) => levels[0] === 0)).toEqual([]);
  expect(new Set(receiver.frames.map(({ cid }) => cid)).size).toBe(1);
  expect(receiver.terminated).toEqual([]);
});

it.runIf(hasSmallDisk)('keeps the old file and the show on a full disk, and saves once there is room', async () => {
  const { receiver, home, connection, savedDimmer } = await sending({ onSmallDisk: true });
  const saveFault = async () => (await connection.requests.attach()).state.saveFault;
  connection.change(dimLamp(0.25));
  await expect.poll(savedDimmer).toBe(0.25);

  expect(() => writeFileSync(join(home, 'filler'), Buffer.alloc(2_000_000))).toThrow('ENOSPC');
  connection.change(dimLamp(0.5));
  await expect.poll(saveFault).toContain('the disk is full');
  await expect.poll(() => receiver.levels(1, 3)).toEqual([100, 50, 25]);
  await expect.poll(() => readdirSync(join(home, 'projects'))).toEqual(['a.dapple']);
  expect(savedDimmer()).toBe(0.25);

  rmSync(join(home, 'filler'));
  await expect.poll(saveFault).toBeNull();
  expect(savedDimmer()).toBe(0.5);
});

it.runIf(HAS_SIGNALS)('saves the last edit and ends its streams when it is told to quit', async () => {
  const { receiver, host, connection, savedDimmer } = await sending();
  connection.change(dimLamp(0.5));
  await connection.requests.attach();
  expect((await host.stop('SIGTERM')).status).toBe(0);
  expect(savedDimmer()).toBe(0.5);
  await expect.poll(() => receiver.terminated).toHaveLength(3);
});
