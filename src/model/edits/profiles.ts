import { Fault } from '../fault';
import { perMode } from '../perMode';
import { modeSchema } from '../schema/profile';
import type { Fixture, Mode, Profile, Project } from '../types';
import { checked } from './check';
import { groupsAmong } from './groups';

/** A mode from the library or the user's own profiles. */
export interface ModeChoice {
  profile: Profile;
  modeName: string;
}

export function chosenMode({ profile, modeName }: ModeChoice): Mode {
  const mode = profile.modes.find(({ name }) => name === modeName);
  if (!mode) throw new Fault(`${profile.name} has no mode "${modeName}".`);
  return mode;
}

const fingerprintOf = perMode((mode) => JSON.stringify(checked(modeSchema, mode, mode.name)));

/**
 * Copies a chosen mode into a project's profiles; a lamp's other modes can run to megabytes. Where the project holds
 * another version of that mode, the new one goes under an id of its own, so placed fixtures keep their channels.
 */
export function carry(profiles: Profile[], choice: ModeChoice): { profiles: Profile[]; profileId: string } {
  const mode = chosenMode(choice);
  const fingerprint = fingerprintOf(mode);
  const { source, manufacturer, name } = choice.profile;
  for (let version = 1; ; version++) {
    const profileId = version === 1 ? choice.profile.id : `${choice.profile.id}~${version}`;
    const held = profiles.find(({ id }) => id === profileId);
    if (!held)
      return { profileId, profiles: [...profiles, { id: profileId, source, manufacturer, name, modes: [mode] }] };
    if (held.source !== source || held.name !== name) continue;

    const heldMode = held.modes.find(({ name }) => name === mode.name);
    if (!heldMode) {
      const widened = { ...held, modes: [...held.modes, mode] };
      return { profileId, profiles: profiles.map((profile) => (profile === held ? widened : profile)) };
    }
    if (fingerprintOf(heldMode) === fingerprint) return { profileId, profiles };
  }
}

/** The id that a carried profile has in the library or among the user's own. */
export const libraryIdOf = (profileId: string): string => profileId.replace(/~\d+$/, '');

/** The project with these fixtures, and just the profiles and groups that they use. */
export function withFixtures(project: Project, fixtures: Fixture[], profiles = project.profiles): Project {
  const usedIds = new Set(fixtures.map(({ profileId }) => profileId));
  const used = profiles.filter(({ id }) => usedIds.has(id));
  const groups = groupsAmong(project.groups, fixtures);
  return { ...project, fixtures, groups, profiles: used.length === profiles.length ? profiles : used };
}
