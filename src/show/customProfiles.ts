import * as z from 'zod';

import { profileSchema } from '../model/schema/profile';
import type { Profile } from '../model/types';
import type { Storage } from './ports';
import { readOrReport, storedRecord } from './record';

/** The profiles that the user has built or imported. `save` and `remove` resolve to the new list. */
export function customProfilesIn(storage: Storage) {
  const record = storedRecord(storage, 'profiles', z.object({ profiles: z.array(profileSchema) }));

  async function change(recipe: (profiles: Profile[]) => Profile[]): Promise<Profile[]> {
    const { profiles } = await record.update((stored) => ({ profiles: recipe(stored?.profiles ?? []) }));
    return profiles;
  }

  return {
    read: async (report: (message: string) => void): Promise<Profile[]> =>
      (await readOrReport(record, report))?.profiles ?? [],
    /** A profile that is there already keeps its place. */
    save: (profile: Profile) =>
      change((profiles) => [...new Map([...profiles, profile].map((each) => [each.id, each])).values()]),
    remove: (id: string) => change((profiles) => profiles.filter((profile) => profile.id !== id)),
  };
}
