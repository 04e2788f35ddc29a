import type { OflCapability, OflChannel, OflFixture } from './format';
import { areasOf, forPixel, type Pixel } from './matrix';

export interface Range extends OflCapability {
  from: number;
  to: number;
  /** Its comment and effect name, for rules that go by wording. */
  words: string;
}

/** One parameter of a lamp, whichever number of bytes a mode gives it. */
export interface Control {
  key: string;
  name: string;
  /** The name without the pixel that it serves. */
  plainName: string;
  pixelKey: string | null;
  pixels: Pixel[];
  source: OflChannel;
}

/** A control as one mode has it, with values that count up to `top`: 255, or 65535 with a fine half. */
export interface SizedControl extends Control {
  top: number;
  ranges: Range[];
  defaultValue: number | null;
}

/** What a key in a mode's channel list stands for. */
export type KeyMeaning = { control: Control; byte: number } | { trigger: Control };

const capabilitiesOf = ({ capabilities, capability }: OflChannel) => capabilities ?? (capability ? [capability] : []);

export function meaningsOf(fixture: OflFixture): Map<string, KeyMeaning> {
  const controls = new Map<string, Control>();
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

export function sized(control: Control, bytes = 1): SizedControl {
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

/** A quantity at the two ends of a range, as written, or null where the range does not state it. */
export function endsOf(range: Range, quantity: string): [string, string] | null {
  const start = range[`${quantity}Start`] ?? range[quantity];
  const end = range[`${quantity}End`] ?? range[quantity];
  return start === undefined ? null : [String(start), String(end)];
}

/** A value safely inside a range: charts are often one out at the borders between ranges. */
export function valueWithin({ from, to }: Range, top: number): number {
  if (from === 0) return 0;
  return to === top ? top : Math.round((from + to) / 2);
}
