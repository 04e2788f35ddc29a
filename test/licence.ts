import { createLicenceService as createLocalService } from '../dev/licence';
import { Fault } from '../src/model/fault';
import type { LicenceService } from '../src/show/licenceService';
import type { Storage } from '../src/show/ports';

export type StoreOutcome = 'succeed' | 'cancel' | 'timeOut' | 'unreachable';

/** The file in the data folder that holds the outcome. It is read at each call. */
export const OUTCOME_FILE = 'store-outcome';

/** The scripted LicenceService. As with a real store, the licence that the device holds needs no connection. */
export function createLicenceService(storage: Storage): LicenceService {
  const local = createLocalService(storage);

  async function reachStore() {
    const outcome = (await storage.read(OUTCOME_FILE)) as StoreOutcome | null;
    if (outcome === 'unreachable') throw new Fault('The store can’t be reached. Check the connection and try again.');
    return outcome;
  }

  async function askBuyer() {
    const outcome = await reachStore();
    if (outcome === 'cancel') throw new Fault('The purchase was cancelled.');
    if (outcome === 'timeOut') await new Promise(() => null);
  }

  return {
    ...local,
    listProducts: () => reachStore().then(local.listProducts),
    purchase: (tier, kind) => askBuyer().then(() => local.purchase(tier, kind)),
    restore: () => askBuyer().then(local.restore),
  };
}
