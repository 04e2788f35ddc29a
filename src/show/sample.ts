import { ALL_CONTROL_CHANNELS } from '../model/limits';
import { writeVersioned } from '../model/reading/json';
import type { Project } from '../model/types';
import { readProject } from './projectText';

export const SAMPLE_NAME = 'Sample show';

const TUBE_PIXELS = 16;
const TUBE_CENTRES = [0.05, 0.11, 0.17, 0.23, 0.77, 0.83, 0.89, 0.95];

/** Eight RGBW tubes fill universe 1, so the whole rig fits the smallest licence. */
const tubes = TUBE_CENTRES.map((centre, at) => ({
  name: `Tube ${at + 1}`,
  profileId: 'bundled:generic/rgbw',
  startAddress: 1 + at * TUBE_PIXELS * 4,
  rect: { x: centre - 0.015, y: 0.08, w: 0.03, h: 0.84 },
  pixelCols: 1,
  pixelRows: TUBE_PIXELS,
  wiring: { start: 'bottomLeft' },
}));

const panel = {
  name: 'Panel grid',
  profileId: 'bundled:generic/rgb',
  startUniverse: 2,
  rect: { x: 0.32, y: 0.22, w: 0.36, h: 0.32 },
  pixelCols: 12,
  pixelRows: 6,
  wiring: { snake: true },
};

const tungsten = ['Key 2K', 'Fill 1K', 'Back 650'].map((name, at) => ({
  name,
  profileId: 'bundled:generic/dimmer',
  startUniverse: 2,
  startAddress: 301 + at,
  rect: { x: 0.32 + at * 0.14, y: 0.78, w: 0.08, h: 0.14 },
}));

/** A small film rig with a fire and a television, after the sample clip where the platform can make one. */
export function sampleShow(videoUri: string | undefined): Project {
  return readProject(
    writeVersioned({
      project: { name: SAMPLE_NAME, fade: 1 },
      sources: [
        ...(videoUri ? [{ name: 'Night drive', videoUri }] : []),
        { name: 'Fire', generatorType: 'noiseFire' },
        { generatorType: 'television' },
      ],
      input: { channels: ALL_CONTROL_CHANNELS },
      fixtures: [...tubes, panel, ...tungsten],
    }),
  );
}
