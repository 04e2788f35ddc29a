import { expect, it } from '@jest/globals';

import { device, lastLevels } from './device';
import { answer, pass, startShow } from './startShow';

const WATCH = { cells: true, picture: false, control: false, universes: [] };
const readers = () => device.sinks.filter((sink) => sink?.frames).length;
const camerasOn = () => device.made.Frames.filter(({ closed, arrivals }) => !closed && arrivals > 0).length;

it('keeps eight clips ready on few decoders, with thumbnails, and previews one beside the live one', async () => {
  const { setSource, importClip, command, edit, platform, seen } = await startShow();
  command({ type: 'watch', watch: WATCH });
  for (let at = 0; at < 8; at++)
    await setSource({ id: `s${at}`, videoUri: await importClip({ rgb: [10 + at, 2, 3] }) });
  await pass(3000);
  expect([readers(), lastLevels()]).toEqual([2, [10, 2, 3]]);
  expect(Object.values(seen.state.thumbnails).map(({ pixels }) => pixels[0])).toEqual([10, 11, 12, 13, 14, 15, 16, 17]);
  await expect(setSource({ id: 'ninth', generatorType: 'solid' })).rejects.toThrow('at most 8 sources');

  let previewed;
  const stop = platform.onPreview(({ pixels }) => (previewed = pixels[0]));
  command({ type: 'watch', watch: { ...WATCH, previewId: 's5' } });
  await pass(1000);
  expect([previewed, lastLevels()[0]]).toEqual([15, 10]);
  command({ type: 'watch', watch: WATCH });
  await edit(() => ({ project: { sourceId: 's7' } }));
  expect([previewed, lastLevels()[0], readers()]).toEqual([17, 17, 2]);
  stop();
});

it('has a camera on only while it is live or previewed, and never takes the live one away', async () => {
  const { playClip, setSource, command, edit, requests, seen } = await startShow();
  await playClip();
  await setSource({ id: 'back', kind: 'camera' });
  const preview = async (previewId) => {
    command({ type: 'watch', watch: { ...WATCH, previewId } });
    await pass(1000);
    return camerasOn();
  };
  expect([camerasOn(), await preview('back'), await preview(undefined)]).toEqual([0, 1, 0]);
  expect(lastLevels()).toEqual([200, 100, 50]);

  await edit(() => ({ project: { sourceId: 'back' } }));
  expect(lastLevels().slice(0, 2)).toEqual([7, 8]);
  const [, front] = await answer(requests.listCaptureDevices());
  await setSource({ id: 'front', kind: 'camera', deviceId: front.id });
  expect(await preview('front')).toBe(1);
  expect(seen.state.sources.front.message).toContain('while another is on');
  await preview(undefined);
  await edit(() => ({ project: { sourceId: 'first' } }));
  expect([camerasOn(), lastLevels()]).toEqual([0, [200, 100, 50]]);
});
