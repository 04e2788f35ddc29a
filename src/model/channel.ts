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

export const CHANNEL_ROLES = ['hue', 'saturation', 'cyan', 'magenta', 'yellow', 'warm', 'cool', 'crossfade'] as const;
/** What drives a real lamp's channel where no chip type says so. */
export type ChannelRole = (typeof CHANNEL_ROLES)[number];

/** The value at which a channel leaves the picture's colour alone. */
export function neutralValue(channel: { type: ChannelType; role?: ChannelRole | undefined }): number {
  if (channel.role === 'crossfade') return 255;
  return channel.type === 'tint' ? 128 : 0;
}
