import * as z from 'zod';

import { readGdtf } from '../fixtures/gdtf';
import { MAX_GDTF_BYTES } from '../fixtures/gdtf/limits';
import { Fault, messageOf } from '../model/fault';
import { profileSchema } from '../model/schema/profile';
import { settingsSchema } from '../model/schema/settings';
import type { Profile } from '../model/types';
import type { ShowRequests } from '../protocol/requests';
import type { Picked } from '../protocol/show';
import type { Places, ShowPorts, Storage } from './ports';
import { notFound } from './projectText';
import { storedRecord, type StoredRecord } from './record';
import type { Reporter } from './reporter';

export const customProfilesIn = (storage: Storage) =>
  storedRecord(storage, 'profiles', z.object({ profiles: z.array(profileSchema) }));

/** A profile that is there already keeps its place. */
export const withProfile = (profiles: Profile[], profile: Profile): Profile[] => [
  ...new Map([...profiles, profile].map((each) => [each.id, each])).values(),
];

export async function readGdtfFile(places: Places, file: Picked): Promise<Profile> {
  const bytes = await places.readBytes(file, MAX_GDTF_BYTES);
  if (!bytes) throw notFound(file);
  try {
    return readGdtf(bytes);
  } catch (error) {
    throw new Fault(`${file.name} can’t be imported. ${messageOf(error)}`);
  }
}

/** What belongs to the installation and to no project: settings, custom profiles and the sACN identity. */
export function createPreferences(
  ports: Pick<ShowPorts<unknown>, 'storage' | 'places' | 'randomUuid'>,
  reporter: Reporter,
) {
  const { storage } = ports;
  const settings = storedRecord(storage, 'settings', settingsSchema);
  const custom = customProfilesIn(storage);
  const installation = storedRecord(storage, 'installation', z.object({ cid: z.uuid() }));

  async function read<T>(record: StoredRecord<T>): Promise<T | null> {
    const { value, damage } = await record.read().catch((error) => ({ value: null, damage: messageOf(error) }));
    if (damage) reporter.notice(damage);
    return value;
  }

  async function changeProfiles(change: (profiles: Profile[]) => Profile[]): Promise<void> {
    const { profiles } = await custom.update((stored) => ({ profiles: change(stored?.profiles ?? []) }));
    reporter.setState({ customProfiles: profiles });
  }

  const requests: Pick<ShowRequests, 'changeSettings' | 'saveProfile' | 'importGdtf' | 'deleteProfile'> = {
    async changeSettings(changed) {
      reporter.setState({ settings: settingsSchema.parse({ ...reporter.state().settings, ...changed }) });
      await settings.update(() => reporter.state().settings);
    },
    saveProfile: (profile) => changeProfiles((profiles) => withProfile(profiles, profile)),
    async importGdtf(file) {
      const profile = await readGdtfFile(ports.places, file);
      await requests.saveProfile(profile);
      return profile.id;
    },
    deleteProfile: (id) => changeProfiles((profiles) => profiles.filter((profile) => profile.id !== id)),
  };

  return {
    requests,
    async load(): Promise<void> {
      const [storedSettings, storedProfiles] = await Promise.all([read(settings), read(custom)]);
      if (storedSettings) reporter.setState({ settings: storedSettings });
      if (storedProfiles) reporter.setState({ customProfiles: storedProfiles.profiles });
    },
    /** A full or read-only disk must not stop the show, so there the identity lasts for this run. */
    async cid(): Promise<string> {
      const fresh = { cid: ports.randomUuid() };
      const stored = (await read(installation)) ?? (await installation.update(() => fresh).catch(() => fresh));
      return stored.cid;
    },
  };
}
