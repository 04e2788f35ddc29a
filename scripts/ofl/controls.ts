import type { Control, Range } from '../../src/fixtures/rules/control';
import type { OflChannel, OflFixture } from './format';
import { areasOf, forPixel } from './matrix';

/** One parameter of a lamp, whichever number of bytes a mode gives it. */
export interface Parameter extends Pick<Control, 'name' | 'plainName' | 'pixelKey' | 'pixels'> {
  key: string;
  source: OflChannel;
}

/** What a key in a mode's channel list stands for. */
export type KeyMeaning = { control: Parameter; byte: number } | { trigger: Parameter };

const capabilitiesOf = ({ capabilities, capability }: OflChannel) => capabilities ?? (capability ? [capability] : []);

export function meaningsOf(fixture: OflFixture): Map<string, KeyMeaning> {
  const controls = new Map<string, Parameter>();
  for (const [pixelKey, pixels] of areasOf(fixture.matrix)) {
    for (const [template, channel] of Object.entries(fixture.templateChannels ?? {})) {
      const key = forPixel(template, pixelKey);
      const source = JSON.parse(forPixel(JSON.stringify(channel), pixelKey)) as OflChannel;
      const plainName = forPixel(channel.name ?? template, '').replace(/\s+(- )?/g, ' ');
      controls.set(key, { key, name: source.name ?? key, plainName: plainName.trim(), pixelKey, pixels, source });
    }
  }
  for (const [key, source] of Object.entries(fixture.availableChannels ?? {})) {
    const name = source.name ?? key;
    controls.set(key, { plainName: name, pixelKey: null, pixels: [], ...controls.get(key), key, name, source });
  }

  const meanings = new Map<string, KeyMeaning>();
  for (const control of controls.values()) {
    const { fineChannelAliases = [] } = control.source;
    [control.key, ...fineChannelAliases].forEach((key, byte) => meanings.set(key, { control, byte }));
    const [{ switchChannels = {} }] = capabilitiesOf(control.source);
    for (const alias of Object.keys(switchChannels)) meanings.set(alias, { trigger: control });
  }
  return meanings;
}

export function sized(control: Parameter, bytes = 1): Control {
  const { dmxValueResolution, fineChannelAliases = [], defaultValue } = control.source;
  const writtenBytes = dmxValueResolution ? parseInt(dmxValueResolution) / 8 : 1 + fineChannelAliases.length;
  const scale = 256 ** (bytes - writtenBytes);
  const top = 256 ** bytes - 1;

  const ranges = capabilitiesOf(control.source).map((capability): Range => {
    const [first, last] = capability.dmxRange ?? [0, 256 ** writtenBytes - 1];
    const to = Math.ceil((last + 1) * scale) - 1;
    const words = [capability.effectName, capability.comment].filter(Boolean).join(' ');
    return { ...capability, from: Math.min(Math.ceil(first * scale), to), to, words };
  });
  const scaled = (value: number | string) =>
    Math.floor(typeof value === 'string' ? (parseFloat(value) / 100) * top : value * scale);
  return { ...control, top, ranges, defaultValue: defaultValue === undefined ? null : scaled(defaultValue) };
}
