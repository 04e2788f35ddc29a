import { expect, test } from 'vitest';

import { makeProject } from '../../../test/support/engine';
import { standInClip } from '../../../test/support/standInDecoders';
import { playerOf } from './player';

const WHITE = { width: 1, height: 1, pixels: new Uint8Array(4).fill(255), serial: 0 };

test('an edit is sampled at once, and the samples that it outdates can be skipped with no new reader', () => {
  const { fixtures, project } = makeProject({ fixtures: [{ profileId: 'bundled:generic/dimmer' }] });
  const clip = standInClip({ times: [0, 40, 80, 120, 160], pictureOf: () => WHITE });
  let skips = 0;
  function nextMeans() {
    const means = clip.decoder.nextMeans();
    return means && skips-- > 0 ? new Uint16Array(0) : means;
  }
  const player = playerOf({ ...clip.decoder, nextMeans }, { aspect: 1, seconds: 0.16 });
  function tick(time: number, gain: number) {
    player.playhead.advance(time, 'hold');
    player.supply({ fixtures, grade: { ...project.grade, gain: [gain, gain, gain] }, isAttended: true });
    player.collect();
  }

  clip.isSampling = false;
  for (const time of [0, 25, 50, 75]) tick(time, 1);
  expect((skips = clip.samples)).toBe(3);
  clip.isSampling = true;
  tick(100, 0.2);
  expect([...player.footage.means.values]).toEqual([13_107, 13_107, 13_107]);
  tick(125, 0.2);
  expect(clip.reads).toEqual([0]);
});
