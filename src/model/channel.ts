export const CHANNEL_TYPES = [
  'red',
  'green',
  'blue',
  'white',
  'amber',
  'lime',
  'dimmer',
  'dimmerFine',
  'cct',
  'tint',
  'gel',
  'gelFine',
  'fan',
  'fx',
  'reserved',
  'generic',
] as const;
/** Chooses the channel's chip, and what drives it unless it has a role. */
export type ChannelType = (typeof CHANNEL_TYPES)[number];

export const CHANNEL_ROLES = [
  'hue',
  'saturation',
  'cyan',
  'magenta',
  'yellow',
  'warm',
  'cool',
  'crossfade',
  'cieX',
  'cieY',
] as const;
/** What drives a real lamp's channel where no chip type says so. */
export type ChannelRole = (typeof CHANNEL_ROLES)[number];

/** What a CIE x or y channel spans, unless it has bands. ARRI and Astera both use it. */
export const USUAL_XY: [number, number] = [0, 0.8];

/** The value at which a channel leaves the picture's colour alone. */
export function neutralValue(channel: { type: ChannelType; role?: ChannelRole | undefined }): number {
  if (channel.role === 'crossfade') return 255;
  // D65, the video's white.
  if (channel.role === 'cieX') return 100;
  if (channel.role === 'cieY') return 105;
  return channel.type === 'tint' ? 128 : 0;
}
