import { describe, expect, it } from '@jest/globals';

import { GradeTable } from '../../../src/sampling/gradeTable';
import { device } from './device';
import { startShow } from './startShow';

describe('HDMI', () => {
  function plugIn() {
    const [hdmi] = device.made.Hdmi;
    hdmi.watch.mock.lastCall[0](true);
    return hdmi;
  }
  const mode =
    (hdmiMode: string) =>
    ({ output }) => ({ output: { ...output, hdmiMode } });

  it('carries the watermarked feed without a licence, whatever the mode', async () => {
    const { playClip, edit } = await startShow({ licensed: false });
    await playClip();
    await edit(mode('mirror'));
    expect(plugIn().configure).toHaveBeenLastCalledWith({
      covers: true,
      aspect: 16 / 9,
      watermark: 'Dapple · No licence',
    });
    expect(device.made.Screens[0].feed).toBe(device.made.Frames[0].sink);
  });

  it('follows the mode, the source and the grade', async () => {
    const { playClip, setSource, edit, requests } = await startShow();
    const { configure } = plugIn();
    const [screens] = device.made.Screens;
    await playClip();
    expect([configure.mock.lastCall[0].covers, screens.feed]).toEqual([true, -1]);
    await edit(mode('mirror'));
    expect(configure.mock.lastCall[0].covers).toBe(false);
    await edit(mode('clean'));
    await playClip({ quarterTurns: 1 });
    expect(configure).toHaveBeenLastCalledWith({ covers: true, aspect: 9 / 16, watermark: '' });
    expect(screens.feed).toBe(device.made.Frames[1].sink);

    await edit(({ project }) => ({
      project: { ...project, grade: { ...project.grade, gain: [1, 0.2, 0], pan: -90, tilt: 45 } },
    }));
    const { grade } = (await requests.attach()).project.project;
    expect(new Float64Array(screens.setGrade.mock.lastCall[0])).toEqual(new GradeTable().update(grade));

    await setSource({ generatorType: 'colourBars' });
    const [rgba, { width, height }] = screens.showGenerator.mock.lastCall;
    expect([screens.feed, configure.mock.lastCall[0].aspect, rgba.byteLength]).toEqual([0, 16 / 9, width * height * 4]);
  });
});
