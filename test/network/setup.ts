import { onTestFinished, test } from 'vitest';

import { canMakeLab, NO_LAB, openLab } from '../support/lab';

export const labTest = test.extend({
  async lab({ skip }, provide) {
    if (!canMakeLab()) {
      console.warn(NO_LAB);
      skip(NO_LAB);
    }
    const lab = await openLab();
    await provide(lab);
    await lab.close();
  },
});

export function closing(thing) {
  onTestFinished(() => void thing.close());
  return thing;
}

export const COLOUR = [200, 100, 50];

/** One RGB lamp at address 1 of each universe, under a solid colour. */
export const showOn = (universes, settings = {}) => ({
  source: { generatorType: 'solid', params: { colour: { model: 'rgb', r: 200, g: 100, b: 50 } } },
  fixtures: universes.map((startUniverse) => ({ name: 'Lamp', profileId: 'bundled:generic/rgb', startUniverse })),
  ...settings,
});

export const upTo = (last) => Array.from({ length: last }, (_, at) => at + 1);

export const distinct = (frames, field) => [...new Set(frames.map((frame) => frame[field]))];
