export const LAMP_LEVELS = [200, 100, 50];

/** A written project whose one RGB lamp, `lamp`, shows LAMP_LEVELS on channels 1–3 of universe 1. */
export function oneLamp(target = '127.0.0.1') {
  const [r, g, b] = LAMP_LEVELS;
  return {
    project: { name: 'Night' },
    source: { generatorType: 'solid', params: { colour: { model: 'rgb', r, g, b } } },
    fixtures: [{ id: 'lamp', name: 'Key', profileId: 'bundled:generic/rgb' }],
    output: { targets: [target] },
  };
}

export const dimLamp = (dimmer: number) => ({ fixtures: [{ id: 'lamp', dimmer }] });
