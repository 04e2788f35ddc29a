import * as z from 'zod';

import { Fault } from '../src/model/fault';
import {
  endOf,
  LICENCE_KINDS,
  PAID_TIERS,
  purchaseAt,
  purchasesOf,
  type Licence,
  type LicenceKind,
  type PaidTier,
} from '../src/model/licence';
import { NO_LICENCE, type LicenceService } from '../src/show/licenceService';
import type { Storage } from '../src/show/ports';
import { storedRecord } from '../src/show/record';

const MONTHS: Record<LicenceKind, number | null> = { quarter: 3, year: 12, lifetime: null };
/** How soon a running Dapple sees what `dapple licence buy` has stored. */
const REREAD_MS = 1000;

const moment = z.iso.datetime({ offset: true });
const purchaseSchema = z.object({
  tier: z.enum(['none', ...PAID_TIERS]),
  kind: z.enum(LICENCE_KINDS),
  expiresAt: moment.nullable(),
});
const licenceSchema = purchaseSchema.extend({
  verifiedAt: moment,
  others: z.array(purchaseSchema).optional(),
}) satisfies z.ZodType<Licence>;

function expiryOf(kind: LicenceKind, start: number): string | null {
  const months = MONTHS[kind];
  if (months === null) return null;
  const expiry = new Date(start);
  expiry.setUTCMonth(expiry.getUTCMonth() + months);
  return expiry.toISOString();
}

/** A renewal starts where its tier's time ends. A tier that is held for life can't be added to. */
export function withPurchase(licence: Licence, tier: PaidTier, kind: LicenceKind, now: number): Licence {
  const verifiedAt = new Date(now).toISOString();
  const earlier = purchasesOf(licence);
  const start = Math.max(now, ...earlier.filter((purchase) => purchase.tier === tier).map(endOf));
  if (start === Infinity) return { ...licence, verifiedAt };

  const bought = { tier, kind, expiresAt: expiryOf(kind, start) };
  const applies = purchaseAt({ ...bought, verifiedAt, others: earlier }, now) ?? bought;
  const others = [bought, ...earlier].filter((other) => other.tier !== applies.tier || endOf(other) !== endOf(applies));
  return { ...applies, verifiedAt, others };
}

/** The local LicenceService: it keeps the licence on the device and takes no payment. */
export function createLicenceService(storage: Storage): LicenceService {
  const record = storedRecord(storage, 'licence', licenceSchema);

  async function getLicence() {
    const { value, damage } = await record.read();
    if (damage) throw new Fault(damage);
    return value ?? NO_LICENCE;
  }

  return {
    getLicence,
    restore: getLicence,
    listProducts: async () => PAID_TIERS.flatMap((tier) => LICENCE_KINDS.map((kind) => ({ tier, kind, price: null }))),
    purchase: (tier, kind) => record.update((stored) => withPurchase(stored ?? NO_LICENCE, tier, kind, Date.now())),
    subscribe(listener) {
      let told = '';
      let timer: ReturnType<typeof setTimeout> | null = setTimeout(reread, REREAD_MS);
      async function reread() {
        const licence = await getLicence().catch(() => null);
        if (timer === null) return;
        timer = setTimeout(reread, REREAD_MS);
        if (!licence || JSON.stringify(licence) === told) return;
        told = JSON.stringify(licence);
        listener(licence);
      }
      return () => {
        if (timer !== null) clearTimeout(timer);
        timer = null;
      };
    },
  };
}
