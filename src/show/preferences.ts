import * as z from 'zod';

import { settingsSchema } from '../model/schema/settings';
import type { Profile } from '../model/types';
import type { ShowRequests } from '../protocol/requests';
import { customProfilesIn } from './customProfiles';
import { readGdtfFile } from './outsideFiles';
import type { ShowPorts } from './ports';
import { readOrReport, storedRecord } from './record';
import type { Reporter } from './reporter';

/** What belongs to the installation and to no project: settings, custom profiles and the sACN identity. */
export function createPreferences(
  ports: Pick<ShowPorts<unknown>, 'storage' | 'places' | 'randomUuid'>,
  reporter: Reporter,
) {
  const { storage } = ports;
  const { notice } = reporter;
  const settings = storedRecord(storage, 'settings', settingsSchema);
  const custom = customProfilesIn(storage);
  const installation = storedRecord(storage, 'installation', z.object({ cid: z.uuid() }));
  const showProfiles = (customProfiles: Profile[]) => reporter.setState({ customProfiles });

  const requests: Pick<ShowRequests, 'changeSettings' | 'saveProfile' | 'importGdtf' | 'deleteProfile'> = {
    async changeSettings(changed) {
      reporter.setState({ settings: settingsSchema.parse({ ...reporter.state().settings, ...changed }) });
      await settings.update(() => reporter.state().settings);
    },
    saveProfile: (profile) => custom.save(profile).then(showProfiles),
    async importGdtf(file) {
      const profile = await readGdtfFile(ports.places, file);
      await requests.saveProfile(profile);
      return profile.id;
    },
    deleteProfile: (id) => custom.remove(id).then(showProfiles),
  };

  return {
    requests,
    async load(): Promise<void> {
      const [storedSettings, profiles] = await Promise.all([readOrReport(settings, notice), custom.read(notice)]);
      if (storedSettings) reporter.setState({ settings: storedSettings });
      showProfiles(profiles);
    },
    /** A full or read-only disk must not stop the show, so there the identity lasts for this run. */
    async cid(): Promise<string> {
      const fresh = { cid: ports.randomUuid() };
      const stored =
        (await readOrReport(installation, notice)) ?? (await installation.update(() => fresh).catch(() => fresh));
      return stored.cid;
    },
  };
}
