import type { Licence, LicenceKind, PaidTier, Product } from '../model/licence';

export const NO_LICENCE: Licence = {
  tier: 'none',
  kind: 'lifetime',
  expiresAt: null,
  verifiedAt: new Date(0).toISOString(),
};

/** A purchase that is cancelled, times out or cannot reach the store rejects, and leaves the licence as it was. */
export interface LicenceService {
  getLicence(): Promise<Licence>;
  listProducts(): Promise<Product[]>;
  purchase(tier: PaidTier, kind: LicenceKind): Promise<Licence>;
  restore(): Promise<Licence>;
  /** Tells of changes made elsewhere, such as a renewal. Returns the function that unsubscribes. */
  subscribe(listener: (licence: Licence) => void): () => void;
}
