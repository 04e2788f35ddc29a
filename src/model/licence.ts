import { MAX_UNIVERSES } from './limits';

export const PAID_TIERS = ['player', 'artist', 'show', 'pro'] as const;
export const LICENCE_KINDS = ['quarter', 'year', 'lifetime'] as const;

export type PaidTier = (typeof PAID_TIERS)[number];
export type Tier = 'none' | PaidTier;
export type LicenceKind = (typeof LICENCE_KINDS)[number];

export interface Licence {
  tier: Tier;
  kind: LicenceKind;
  expiresAt: string | null;
  verifiedAt: string;
}

export const TIERS: Record<Tier, { name: string; universes: number }> = {
  none: { name: 'No licence', universes: 0 },
  player: { name: 'Player', universes: 2 },
  artist: { name: 'Artist', universes: 8 },
  show: { name: 'Show', universes: 20 },
  pro: { name: 'Pro', universes: MAX_UNIVERSES },
};

export const KIND_NAMES: Record<LicenceKind, string> = { quarter: '3 months', year: 'Yearly', lifetime: 'Lifetime' };

/** The tier that a licence grants at `now`, in milliseconds since 1970. */
export function tierAt(licence: Licence, now: number): Tier {
  return licence.expiresAt !== null && Date.parse(licence.expiresAt) <= now ? 'none' : licence.tier;
}

export const isBelow = (tier: Tier, other: Tier): boolean => TIERS[tier].universes < TIERS[other].universes;

/** What a fall from one tier to a lower one means for the rig, as a sentence. */
export function afterFall(from: Tier, to: Tier): string {
  if (to === 'none') return 'Dapple previews but sends nothing.';
  const { name, universes } = TIERS[to];
  return `${name} sends ${universes} universes${from === 'pro' ? ', and Reaction diffusion stops' : ''}.`;
}

export function tierLimitMessage(tier: Tier): string {
  return `Tier allows ${TIERS[tier].universes} universes`;
}

const WARNING_MS = 7 * 24 * 60 * 60 * 1000;

/** Whether the licence is in its last week. */
export function endsSoon(licence: Licence, now: number): boolean {
  return tierAt(licence, now) !== tierAt(licence, now + WARNING_MS);
}
