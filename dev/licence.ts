import * as z from 'zod';

import { Fault } from '../src/model/fault';
import { LICENCE_KINDS, PAID_TIERS, type Licence, type LicenceKind } from '../src/model/licence';
import { NO_LICENCE, type LicenceService } from '../src/show/licenceService';
import { createListeners } from '../src/show/listeners';
import type { Storage } from '../src/show/ports';
import { storedRecord } from '../src/show/record';

const MONTHS: Record<LicenceKind, number | null> = { quarter: 3, year: 12, lifetime: null };

const moment = z.iso.datetime({ offset: true });
const licenceSchema = z.object({
  tier: z.enum(['none', ...PAID_TIERS]),
  kind: z.enum(LICENCE_KINDS),
  expiresAt: moment.nullable(),
  verifiedAt: moment,
}) satisfies z.ZodType<Licence>;

function expiryOf(kind: LicenceKind): string | null {
  const months = MONTHS[kind];
  if (months === null) return null;
  const expiry = new Date();
  expiry.setUTCMonth(expiry.getUTCMonth() + months);
  return expiry.toISOString();
}

/** The local LicenceService: it keeps the licence on the device and takes no payment. */
export function createLicenceService(storage: Storage): LicenceService {
  const record = storedRecord(storage, 'licence', licenceSchema);
  const { emit, subscribe } = createListeners<Licence>();

  async function getLicence() {
    const { value, damage } = await record.read();
    if (damage) throw new Fault(damage);
    return value ?? NO_LICENCE;
  }

  return {
    getLicence,
    restore: getLicence,
    listProducts: async () => PAID_TIERS.flatMap((tier) => LICENCE_KINDS.map((kind) => ({ tier, kind, price: null }))),
    async purchase(tier, kind) {
      const bought = { tier, kind, expiresAt: expiryOf(kind), verifiedAt: new Date().toISOString() };
      const licence = await record.update(() => bought);
      emit(licence);
      return licence;
    },
    subscribe,
  };
}
