import fc from 'fast-check';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, it, vi } from 'vitest';

import { createStorage } from '../host/disk/storage';
import { isBelow, LICENCE_KINDS, PAID_TIERS, purchasesOf, tierAt } from '../src/model/licence';
import { NO_LICENCE } from '../src/show/licenceService';
import { tempFolder } from '../test/support/cli';
import { createLicenceService, withPurchase } from './licence';

const NOW = Date.parse('2027-01-10T00:00:00Z');
const DAY = 86_400_000;

afterEach(() => vi.useRealTimers());

it.each([
  ['pro year, pro year', { '2029-01-09': 'pro', '2029-01-10': 'none' }],
  ['pro year, pro quarter', { '2028-04-09': 'pro', '2028-04-10': 'none' }],
  ['pro lifetime, pro quarter, player year', { '2099-01-01': 'pro' }],
  ['artist lifetime, pro quarter', { '2027-04-09': 'pro', '2027-04-10': 'artist', '2099-01-01': 'artist' }],
  ['pro quarter, player year', { '2027-01-10': 'pro', '2027-04-10': 'player', '2028-01-10': 'none' }],
])('buying %s gives %j', (bought, expected) => {
  const licence = bought.split(', ').reduce((held, words) => withPurchase(held, ...words.split(' '), NOW), NO_LICENCE);
  for (const [day, tier] of Object.entries(expected)) expect(tierAt(licence, Date.parse(day))).toBe(tier);
});

it('never drops a purchase, or lowers the tier on any day', () => {
  const purchase = fc.tuple(fc.constantFrom(...PAID_TIERS), fc.constantFrom(...LICENCE_KINDS), fc.nat(200));
  fc.assert(
    fc.property(fc.array(purchase), fc.nat(900), (purchases, daysAhead) => {
      let [licence, now] = [NO_LICENCE, NOW];
      for (const [tier, kind, wait] of purchases) {
        now += wait * DAY;
        const next = withPurchase(licence, tier, kind, now);
        expect(isBelow(tierAt(next, now), tier)).toBe(false);
        expect(isBelow(tierAt(next, now + daysAhead * DAY), tierAt(licence, now + daysAhead * DAY))).toBe(false);
        expect(purchasesOf(next)).toEqual(expect.arrayContaining(purchasesOf(licence)));
        licence = next;
      }
    }),
  );
});

it('opens the licence that 0.1.0 stored, and adds a renewal to it', async () => {
  vi.setSystemTime(NOW);
  const home = tempFolder();
  copyFileSync(join(__dirname, '../test/samples/format-1/licence.json'), join(home, 'licence.json'));
  const service = () => createLicenceService(createStorage(home));
  const stored = { tier: 'show', kind: 'year', expiresAt: '2027-11-02T09:00:00.000Z' };
  expect(await service().getLicence()).toEqual({ ...stored, verifiedAt: '2026-11-02T09:00:00.000Z' });
  await service().purchase('show', 'quarter');
  expect(await service().getLicence()).toMatchObject({ expiresAt: '2028-02-02T09:00:00.000Z', others: [stored] });
});
