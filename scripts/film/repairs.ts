// Submissions have had no review. These mend how they describe a channel, and put back channels that they left out.
import type { OflCapability, OflChannel, OflFixture, OflMode } from '../ofl/format';

export type Repair = (fixture: OflFixture) => OflFixture;

const generic = (name: string, comment?: string): OflChannel => ({
  name,
  capabilities: [{ type: 'Generic', comment }],
});

function tint(dmxValueResolution: string, bands: [last: number, comment: string][]): OflChannel {
  const capabilities = bands.map(([last, comment], at): OflCapability => ({
    type: 'Generic',
    dmxRange: [at && bands[at - 1][0] + 1, last],
    comment,
  }));
  return { name: 'Tint', dmxValueResolution, capabilities };
}

export const ARRI_TINT = tint('8bit', [
  [10, '0'],
  [20, '-100'],
  [119, '-99…-1'],
  [145, '0'],
  [244, '1…99'],
  [255, '100'],
]);
export const WIDE_ARRI_TINT = tint('16bit', [
  [4587, '0'],
  [9830, '-100'],
  [30145, '-99…-1'],
  [39976, '0'],
  [60292, '1…99'],
  [65535, '100'],
]);
export const CREAMSOURCE_TINT = tint('8bit', [
  [10, '0'],
  [133, '-100…-1'],
  [134, '0'],
  [255, '1…100'],
]);
export const CROSSFADE = generic('Crossfade', 'to colour');
export const HUE = generic('Hue');
export const SATURATION = generic('Saturation');
export const CIE_X = generic('CIE x', '0…0.8');
export const CIE_Y = generic('CIE y', '0…0.8');
export const STROBE = generic('Strobe');
export const DIMMER: OflChannel = { name: 'Dimmer', capabilities: [{ type: 'Intensity' }] };

export const cct = (warmest: number, coolest: number): OflChannel => ({
  name: 'CCT',
  capabilities: [
    { type: 'ColorTemperature', colorTemperatureStart: `${warmest}K`, colorTemperatureEnd: `${coolest}K` },
  ],
});

/** Each key is a pattern for the start of a channel's key. The first that matches counts. */
export const described =
  (descriptions: Record<string, OflChannel>): Repair =>
  (fixture) => {
    const mend = ([key, channel]: [string, OflChannel]) => {
      const [, mended] = Object.entries(descriptions).find(([start]) => new RegExp(`^(${start})\\b`).test(key)) ?? [];
      const name = mended?.name + (key.includes('$pixelKey') ? ' $pixelKey' : '');
      return [key, mended ? { ...channel, ...mended, name } : channel];
    };
    const mendAll = (channels = {}) => Object.fromEntries(Object.entries<OflChannel>(channels).map(mend));
    return {
      ...fixture,
      availableChannels: mendAll(fixture.availableChannels),
      templateChannels: mendAll(fixture.templateChannels),
    };
  };

/** Gives the lamp a row of pixels, and each channel a twin for each of them: "Red #3". */
function withPixels(fixture: OflFixture, count: number, modes: OflMode[]): OflFixture {
  const twins = Object.entries(fixture.availableChannels ?? {}).map(([key, channel]) => [
    `${key} #$pixelKey`,
    {
      ...channel,
      name: `${channel.name ?? key} $pixelKey`,
      fineChannelAliases: channel.fineChannelAliases?.map((alias) => `${alias} #$pixelKey`),
    },
  ]);
  return { ...fixture, matrix: { pixelCount: [count, 1, 1] }, templateChannels: Object.fromEntries(twins), modes };
}

/** The library's GDTF import drops repeats, so a mode such as "RGB 8px" lists only one pixel's channels. */
export const repeatedPixels: Repair = (fixture) => {
  const countOf = ({ name }: OflMode) => Number(/(\d+)px$/i.exec(name)?.[1]);
  const modes = fixture.modes.map((mode) => {
    const pixels = Array.from({ length: countOf(mode) }, (_, at) => mode.channels.map((key) => `${key} #${at + 1}`));
    return { name: mode.name.replace(/ -(?=\S)/, ' - '), channels: pixels.length > 1 ? pixels.flat() : mode.channels };
  });
  return withPixels(fixture, Math.max(...fixture.modes.map(countOf)), modes);
};

/** The Vortex4's zones are numbered channels, "Red 2 fine", and its crossfade's fine half is a channel of its own. */
export const numberedZones: Repair = (fixture) => {
  const kept = Object.entries(fixture.availableChannels ?? {}).filter(([key]) => key !== 'Crossfade fine');
  const availableChannels: Record<string, OflChannel> = {
    ...Object.fromEntries(kept),
    Crossfade: { ...CROSSFADE, fineChannelAliases: ['Crossfade fine'] },
  };
  const inZone = (key: unknown) => {
    const [, plain = '', zone = '1', fine = ''] = /^(.+?)(?: (\d))?( fine)?$/.exec(String(key)) ?? [];
    return `${plain} 2` in availableChannels ? `${plain}${fine} #${zone}` : String(key);
  };
  const modes = fixture.modes.map((mode) =>
    /ZONE/.test(mode.name) ? { ...mode, channels: mode.channels.map(inZone) } : mode,
  );
  return withPixels({ ...fixture, availableChannels }, 4, modes);
};

/** The Gemini 2x1 takes its mode from a channel, which must rest in the range of that name. */
export const modeByChannel: Repair = (fixture) => {
  const { Mode: selector } = fixture.availableChannels ?? {};
  const selectors = fixture.modes.map(({ name }) => [
    `${name} Mode`,
    { name: 'Mode', capabilities: selector.capabilities?.filter(({ comment }) => comment === `${name} Mode`) },
  ]);
  const modes = fixture.modes.map(({ name, channels }) => ({
    name,
    channels: channels.map((key) => (key === 'Mode' ? `${name} Mode` : key)),
  }));
  return { ...fixture, availableChannels: { ...fixture.availableChannels, ...Object.fromEntries(selectors) }, modes };
};

/** The Nova P600c's 16-bit mode defines its fine halves, but lists only the coarse ones. */
export const fineHalves: Repair = (fixture) => {
  const withFine = (key: string) => [key, ...(fixture.availableChannels?.[key].fineChannelAliases ?? [])];
  const modes = fixture.modes.map((mode) =>
    /16-bit/.test(mode.name) ? { ...mode, channels: mode.channels.map(String).flatMap(withFine) } : mode,
  );
  return { ...fixture, modes };
};

/** At its most pixels, a Rainbow 2's "CCT & RGB 16-bit" lists plain RGB. Its twin with effects has the right pixels. */
export const pixelsOfEffectsTwin: Repair = (fixture) => {
  const modes = fixture.modes.map((mode) => {
    if (!/^CCT & RGB 16-bit - /.test(mode.name)) return mode;
    const twin = fixture.modes.find(({ name }) => name === mode.name.replace('RGB', 'RGB+FX')) ?? mode;
    return { ...mode, channels: twin.channels.filter((channel) => typeof channel === 'object') };
  });
  return { ...fixture, modes };
};
