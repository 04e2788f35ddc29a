import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { startEngine } from '../../../test/support/engine';
import { controlGdtf } from './controlGdtf';

const xml = strFromU8(unzipSync(controlGdtf())['description.xml']);
const valuesOf = (text, name) => [...text.matchAll(new RegExp(` ${name}="(.*?)"`, 'g'))].map(([, value]) => value);
const [short, long] = xml
  .split('<DMXMode ')
  .slice(1)
  .map((mode) => mode.split(/<DMXChannel(?= )/).slice(1));

it('has the control channels in a 16- and a 19-channel mode', () => {
  const rows = long.map((channel) =>
    ['Offset', 'Attribute', 'Default'].map((name) => valuesOf(channel, name)[0]).join(' '),
  );
  expect(rows).toEqual([
    '1 Playmode 0/1',
    '2 Dimmer 255/1',
    '3 VideoLift_R 128/1',
    '4 VideoLift_G 128/1',
    '5 VideoLift_B 128/1',
    '6 VideoGamma_R 128/1',
    '7 VideoGamma_G 128/1',
    '8 VideoGamma_B 128/1',
    '9 VideoGain_R 128/1',
    '10 VideoGain_G 128/1',
    '11 VideoGain_B 128/1',
    '12 VideoSaturation 128/1',
    '13,14 Pan 32768/2',
    '15,16 Tilt 32768/2',
    '17 InputSource 0/1',
    '18 PlaySpeed 0/1',
    '19 VideoFade 0/1',
  ]);
  expect(valuesOf(short.join(), 'Offset')).toEqual(valuesOf(long.slice(0, 14).join(), 'Offset'));
  expect(valuesOf(long[0], 'DMXFrom')).toEqual(['0/1', '64/1', '128/1', '192/1']);
});

it('changes no light when a console sends its defaults', () => {
  const levels = long.flatMap((channel) => {
    const [value, bytes] = valuesOf(channel, 'Default')[0].split('/').map(Number);
    return bytes === 2 ? [value >> 8, value & 255] : [value];
  });
  const run = startEngine({ input: { enabled: true, universe: 10, channels: 19 } }, [200, 100, 50]);
  run.transport.script({ universe: 10, levels });
  run.wait(300);
  expect([run.status().input.state, run.levels(3)]).toEqual(['live', [200, 100, 50]]);
});
