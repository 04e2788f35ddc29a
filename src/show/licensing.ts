import { messageOf } from '../model/fault';
import { tierAt, TIERS, type Licence, type Tier } from '../model/licence';
import type { ShowRequests } from './api';
import type { LicenceService } from './licenceService';
import type { Reporter } from './reporter';
import { withinTime } from './waiting';

const STORE_TIME_OUT_MS = 10_000;
/** Polled, since one long timer would miss a clock that is changed or a device that sleeps. */
const LAPSE_CHECK_MS = 1000;

export const fromStore = <T>(answer: Promise<T>): Promise<T> =>
  withinTime(answer, STORE_TIME_OUT_MS, 'The store did not answer in time. Check the connection and try again.');

/** Keeps the tier in step with the LicenceService and the calendar. A failure leaves the licence as it was. */
export function createLicensing(service: LicenceService, reporter: Reporter, onTier: (tier: Tier) => void) {
  function adopt(licence: Licence): void {
    const before = reporter.state();
    const tier = tierAt(licence, Date.now());
    if (licence === before.licence && tier === before.tier) return;
    reporter.setState({ licence, tier });
    if (tier === before.tier) return;
    onTier(tier);
    if (tier === 'none') {
      reporter.notice(`The ${TIERS[before.tier].name} licence has lapsed. Dapple previews but sends nothing.`);
    }
  }

  const unsubscribe = service.subscribe(adopt);
  const timer = setInterval(() => adopt(reporter.state().licence), LAPSE_CHECK_MS);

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
    },
  };
}
