import { messageOf } from '../model/fault';
import { afterFall, isBelow, tierAt, TIERS, type Licence, type Tier } from '../model/licence';
import type { ShowRequests } from '../protocol/requests';
import type { LicenceService } from './licenceService';
import type { Reporter } from './reporter';
import { withinTime } from './waiting';

const STORE_TIME_OUT_MS = 10_000;
/** Polled, since one long timer would miss a clock that is changed or a device that sleeps. */
const LAPSE_CHECK_MS = 1000;
const GRACE_MS = 24 * 60 * 60 * 1000;

export const fromStore = <T>(answer: Promise<T>): Promise<T> =>
  withinTime(answer, STORE_TIME_OUT_MS, 'The store did not answer in time. Check the connection and try again.');

interface Playback {
  setTier(tier: Tier): void;
  /** The switch as it was last set. The status will not do: an engine that is restarting reports it off. */
  isOutputOn(): boolean;
}

/**
 * Keeps the tier in step with the LicenceService and the calendar. A failure leaves the licence as it was, and a lapse
 * never stops a take: the tier falls when Output next goes off, or after a day.
 */
export function createLicensing(service: LicenceService, reporter: Reporter, playback: Playback) {
  function adopt(licence: Licence): void {
    const before = reporter.state();
    const now = Date.now();
    const granted = tierAt(licence, now);
    const hasLapsed = isBelow(granted, before.tier);
    // Counted from when the lapse is seen, so that a clock that is put right can't end a take.
    const graceEnd = before.graceUntil ?? new Date(now + GRACE_MS).toISOString();
    const graceUntil = hasLapsed && playback.isOutputOn() && now < Date.parse(graceEnd) ? graceEnd : null;
    const tier = graceUntil ? before.tier : granted;
    if (licence === before.licence && tier === before.tier && graceUntil === before.graceUntil) return;
    reporter.setState({ licence, tier, graceUntil });
    if (tier === before.tier) return;
    playback.setTier(tier);
    if (hasLapsed)
      reporter.notice(`The ${TIERS[before.tier].name} licence has lapsed. ${afterFall(before.tier, tier)}`);
  }

  const review = () => adopt(reporter.state().licence);
  const unsubscribe = service.subscribe(adopt);
  const stopListening = reporter.subscribe(({ type }) => type === 'status' && review());
  const timer = setInterval(review, LAPSE_CHECK_MS);

  const requests: Pick<ShowRequests, 'listProducts' | 'purchase' | 'restore'> = {
    listProducts: () => fromStore(service.listProducts()),
    purchase: (tier, kind) => fromStore(service.purchase(tier, kind).then(adopt)),
    restore: () => fromStore(service.restore().then(adopt)),
  };

  return {
    requests,
    refresh: () =>
      fromStore(service.getLicence().then(adopt)).catch((error) =>
        reporter.notice(`The licence could not be checked. ${messageOf(error)}`),
      ),
    close() {
      clearInterval(timer);
      unsubscribe();
      stopListening();
    },
  };
}
