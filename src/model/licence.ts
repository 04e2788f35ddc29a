import { MAX_UNIVERSES } from './limits';

export const PAID_TIERS = ['player', 'artist', 'show', 'pro'] as const;
export const LICENCE_KINDS = ['quarter', 'year', 'lifetime'] as const;

export type PaidTier = (typeof PAID_TIERS)[number];
export type Tier = 'none' | PaidTier;
export type LicenceKind = (typeof LICENCE_KINDS)[number];

export interface Purchase {
  tier: Tier;
  kind: LicenceKind;
  expiresAt: string | null;
}

/** The purchase that applied when the licence was verified, and the others that were made. */
export interface Licence extends Purchase {
  verifiedAt: string;
  others?: Purchase[];
}

export interface Product {
  tier: PaidTier;
  kind: LicenceKind;
  /** As the store words it, or null where no payment is taken. */
  price: string | null;
}

export const TIERS: Record<Tier, { name: string; universes: number }> = {
  none: { name: 'No licence', universes: 0 },
  player: { name: 'Player', universes: 2 },
  artist: { name: 'Artist', universes: 8 },
  show: { name: 'Show', universes: 20 },
  pro: { name: 'Pro', universes: MAX_UNIVERSES },
};

export const KIND_NAMES: Record<LicenceKind, string> = { quarter: '3 months', year: 'Yearly', lifetime: 'Lifetime' };

export const isBelow = (tier: Tier, other: Tier): boolean => TIERS[tier].universes < TIERS[other].universes;

/** In milliseconds since 1970, like every `now` here. */
export const endOf = ({ expiresAt }: Purchase): number => (expiresAt === null ? Infinity : Date.parse(expiresAt));

/** The one that ends last comes first. */
export function purchasesOf({ tier, kind, expiresAt, others = [] }: Licence): Purchase[] {
  const all = [{ tier, kind, expiresAt }, ...others].filter((purchase) => purchase.tier !== 'none');
  return all.sort((a, b) => (endOf(a) === endOf(b) ? 0 : endOf(b) - endOf(a)));
}

/** The purchase that applies: of the highest tier that is current, the one that ends last. */
export function purchaseAt(licence: Licence, now: number): Purchase | undefined {
  const current = purchasesOf(licence).filter((purchase) => now < endOf(purchase));
  return current.find(({ tier }) => !current.some((other) => isBelow(tier, other.tier)));
}

export const tierAt = (licence: Licence, now: number): Tier => purchaseAt(licence, now)?.tier ?? 'none';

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

/** Whether the tier is in its last week. */
export function endsSoon(licence: Licence, now: number): boolean {
  return tierAt(licence, now) !== tierAt(licence, now + WARNING_MS);
}

/** What follows the end of a purchase, as a sentence. */
export const afterEnd = (licence: Licence, purchase: Purchase): string =>
  `Then ${afterFall(purchase.tier, tierAt(licence, endOf(purchase)))}`;
