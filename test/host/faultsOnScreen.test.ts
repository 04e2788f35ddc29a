import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';

import { openApp } from '../support/app';
import { putFile, tempFolder } from '../support/cli';
import { hourLongClip } from '../support/clips';
import { oneLamp } from '../support/oneLamp';
import { ffmpegsWith } from '../support/processes';
import { goTo, openRig } from '../support/rig';
import { canMakeSmallDisk, HAS_SIGNALS, MISHAPS, moreFramesAt, seenBy, smallDiskAt } from './watching';

async function sending(source = oneLamp().source) {
  const rig = await openRig({ source, fixtures: oneLamp().fixtures }, { env: MISHAPS });
  await rig.app.press('Output');
  await moreFramesAt(rig.wire);
  return rig;
}

/** Keeps all that the page shows from now on, since a toast may go before a slow test looks. */
async function recordScreen({ page }) {
  const shown = await page.evaluateHandle(() => {
    const texts = new Set();
    const changes = { subtree: true, childList: true, characterData: true };
    new MutationObserver(() => texts.add(document.body.innerText)).observe(document.body, changes);
    return texts;
  });
  return () => shown.evaluate((texts) => [...texts].join('\n'));
}

it.runIf(HAS_SIGNALS)('says that Dapple was suspended', async () => {
  const { app } = await sending();
  const shown = await recordScreen(app);
  app.host().child.kill('SIGSTOP');
  await sleep(5000);
  app.host().child.kill('SIGCONT');
  await expect.poll(shown).toMatch(/Dapple was held up for \d+ s and sent nothing/);
});

it('says that the engine threw', async () => {
  const { app } = await sending();
  const shown = await recordScreen(app);
  putFile(join(app.home, 'engine-throws'), '');
  await expect.poll(shown).toContain('after a fault in Dapple (boom), and is running again');
});

it.runIf(HAS_SIGNALS)('says that the last frame is held while the decoder and its drive are gone', async () => {
  const videoUri = await hourLongClip(tempFolder());
  const { app, wire } = await sending({ videoUri });
  await app.page.goto('about:blank');
  // One reader plays, and one waits at In.
  await expect.poll(() => ffmpegsWith(videoUri)).toHaveLength(2);
  renameSync(videoUri, `${videoUri}.away`);
  for (const pid of ffmpegsWith(videoUri)) process.kill(pid, 'SIGKILL');
  await app.reload();
  await app.press(app.text('Holding last frame'));
  await app.text('hour.mp4 can’t be read').waitFor();
  await moreFramesAt(wire);

  renameSync(`${videoUri}.away`, videoUri);
  await app.text('Holding last frame').waitFor({ state: 'hidden' });
  expect(wire.frames.filter(({ levels }) => levels[0] === 0)).toEqual([]);
  expect(wire.terminated).toEqual([]);
});

it.runIf(canMakeSmallDisk())('says that the disk is full, until there is room', async () => {
  const home = tempFolder();
  const app = await openApp({ home, tier: 'none', wrapper: smallDiskAt(home) });
  onTestFinished(app.close);
  await app.press('Create');
  await goTo(app, 'Source');
  await app.press('Generators');

  const filler = seenBy(app.host(), join(home, 'filler'));
  expect(() => writeFileSync(filler, Buffer.alloc(2_000_000))).toThrow('ENOSPC');
  await app.press('Colour bars');
  await app.press(app.text('Save problem'));
  await app.text('the disk is full').waitFor();
  rmSync(filler);
  await app.text('Save problem').waitFor({ state: 'hidden' });
});
