import { afterEach, expect, it, vi } from 'vitest';

import { createLicenceService } from '../../dev/licence';
import { createStorage } from '../../host/disk/storage';
import { putLicence, tempFolder } from '../../test/support/cli';
import { licenceAlert, withheldAlerts } from './alerts/tier';
import { createLicensing } from './licensing';
import { createReporter } from './reporter';

const END = '2027-03-01T12:00:00.000Z';
const HOUR = 3_600_000;

afterEach(() => vi.useRealTimers());

/** Pro ends at END, over Artist for life. `at` moves the clock to so many hours after that. */
async function takeOverTheEnd() {
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'setTimeout'], now: Date.parse(END) - HOUR });
  const home = tempFolder();
  putLicence(home, { tier: 'pro', expiresAt: END, others: [{ tier: 'artist', kind: 'lifetime', expiresAt: null }] });
  const reporter = createReporter();
  const setTier = vi.fn();
  await createLicensing(createLicenceService(createStorage(home)), reporter, {
    setTier,
    isOutputOn: () => true,
  }).refresh();
  return (hours) => {
    vi.setSystemTime(Date.parse(END) + hours * HOUR);
    vi.advanceTimersByTime(1000);
    return { tiers: setTier.mock.calls.flat(), ...licenceAlert(reporter.state()) };
  };
}

it('warns of the fall, keeps the tier for a day of Output, and then falls to the next one', async () => {
  const at = await takeOverTheEnd();
  expect(at(-0.5).detail).toContain('Then Artist sends 8 universes, and Reaction diffusion stops.');
  expect(at(0)).toMatchObject({ tiers: ['pro'], title: 'Licence has lapsed' });
  expect(at(23.99)).toMatchObject({ tiers: ['pro'], title: 'Licence has lapsed' });
  expect(at(24)).toEqual({ tiers: ['pro', 'artist'] });
});

it('keeps a take going when the clock is put forward by weeks', async () => {
  const at = await takeOverTheEnd();
  expect(at(1000)).toMatchObject({ tiers: ['pro'], title: 'Licence has lapsed' });
});

it('says that the tier leaves out a merge', () => {
  const status = (merged) => ({
    universes: [{ universe: 1 }, { universe: 2 }],
    merges: [{ universe: merged }],
    test: { set: [] },
  });
  const details = (merged) =>
    [...withheldAlerts(status(merged), { fixtures: [] }, 'player')].map(({ detail }) => detail);
  expect(details(2)).toEqual([]);
  expect(details(3)).toEqual(['Tier allows 2 universes, which leaves out a merge or test.']);
});
