import { Fault } from '../src/model/fault';
import { NO_LICENCE, type LicenceService } from '../src/show/licenceService';

const refuse = () => Promise.reject(new Fault('This build of Dapple has no store.'));

/** The LicenceService of a build that names none and has no dev/: the app previews, and sells nothing. */
export function createLicenceService(): LicenceService {
  return {
    getLicence: async () => NO_LICENCE,
    listProducts: refuse,
    purchase: refuse,
    restore: refuse,
    subscribe: () => () => null,
  };
}
