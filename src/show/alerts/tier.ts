import { afterEnd, endsSoon, purchaseAt, tierLimitMessage, TIERS, type Tier } from '../../model/licence';
import type { Patch, Withheld } from '../../model/patch';
import { count, formatMoment } from '../../model/words';
import type { EngineStatus } from '../../protocol/engine';
import type { ShowState } from '../../protocol/show';
import type { Alert } from '.';

/** The universes that fixtures, merges or tests want, and that are not sent. */
export function unsentUniverses({ universes, merges, test }: EngineStatus, { fixtures }: Patch): number[] {
  const wanted = new Set([
    ...fixtures.flatMap((fixture) => (fixture.withheld && fixture.withheld !== 'off' ? fixture.universes : [])),
    ...[...merges, ...test.set, ...(test.chase ? [test.chase] : [])].map(({ universe }) => universe),
  ]);
  for (const { universe } of universes) wanted.delete(universe);
  return [...wanted];
}

/** The parts of the rig that are left out although their Send is on. */
export function* withheldAlerts(status: EngineStatus, patch: Patch, tier: Tier): Generator<Alert> {
  if (tier === 'none') return;
  const withheldFor = (reason: Withheld) => patch.fixtures.filter(({ withheld }) => withheld === reason).length;
  const [overTier, tooHigh] = [withheldFor('tier'), withheldFor('unaddressable')];
  const isFull = status.universes.length >= TIERS[tier].universes;
  if (overTier > 0 || (isFull && tooHigh === 0 && unsentUniverses(status, patch).length > 0)) {
    const left = overTier > 0 ? count(overTier, 'fixture') : 'a merge or test';
    yield {
      title: 'Rig is over tier',
      detail: `${tierLimitMessage(tier)}, which leaves out ${left}.`,
      remedy: 'Licence',
    };
  }
  if (tooHigh > 0) {
    const detail = `The protocol can’t address every universe, which leaves out ${count(tooHigh, 'fixture')}.`;
    yield { title: 'Universe too high', detail, remedy: 'Output' };
  }
}

export const graceDetail = (tier: Tier, graceUntil: string): string =>
  `${TIERS[tier].name} lasts until Output goes off, or ${formatMoment(graceUntil)} at the latest. Renew it to keep sending.`;

export function licenceAlert({
  licence,
  tier,
  graceUntil,
}: Pick<ShowState, 'licence' | 'tier' | 'graceUntil'>): Alert | null {
  if (graceUntil) return { title: 'Licence has lapsed', detail: graceDetail(tier, graceUntil), remedy: 'Licence' };
  const now = Date.now();
  const current = purchaseAt(licence, now);
  if (!current?.expiresAt || !endsSoon(licence, now)) return null;
  const ends = `${TIERS[current.tier].name} ends on ${formatMoment(current.expiresAt)} unless it is renewed.`;
  return {
    title: 'Licence ends soon',
    detail: `${ends} ${afterEnd(licence, current)}`,
    remedy: 'Licence',
    isAdvice: true,
  };
}
