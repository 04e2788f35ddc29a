import { addressOf, type Address } from './address';
import { Fault } from './fault';
import { footprintOf, type Footprint } from './footprint';
import { TIERS, type Tier } from './licence';
import { RANGES } from './limits';
import type { Fixture, Mode, OutputConfig, Profile, Project } from './types';

const LAST_PORT_ADDRESS = 32767;

/** Why a fixture is not sent: its Send switch, a universe that the protocol cannot address, or the tier. */
export type Withheld = 'off' | 'unaddressable' | 'tier';

export interface PatchedFixture extends Footprint {
  id: string;
  profile: Profile;
  mode: Mode;
  withheld: Withheld | null;
  /** The id of a fixture that writes one of the same channels. */
  overlaps: string | null;
}

export interface Patch {
  /** In the order of the project's fixtures. */
  fixtures: PatchedFixture[];
  byId: Map<string, PatchedFixture>;
  /** The universes of the fixtures that are sent, ascending. */
  universes: number[];
}

export type Patchable = Pick<Project, 'fixtures' | 'profiles' | 'output'>;
type Numbering = Pick<OutputConfig, 'protocol' | 'artnetFirstUniverse'>;

/** A universe's number in the packet, or null where the protocol cannot address it. */
export function wireUniverse(universe: number, { protocol, artnetFirstUniverse }: Numbering): number | null {
  if (protocol !== 'artnet') return universe <= RANGES.universe.max ? universe : null;
  const portAddress = universe - 1 + artnetFirstUniverse;
  return portAddress <= LAST_PORT_ADDRESS ? portAddress : null;
}

export function profileAndMode(
  profiles: readonly Profile[],
  { profileId, modeName }: Pick<Fixture, 'profileId' | 'modeName'>,
): { profile: Profile; mode: Mode } {
  const profile = profiles.find(({ id }) => id === profileId);
  const mode = profile?.modes.find(({ name }) => name === modeName);
  if (!profile || !mode) throw new Fault(`The project has no profile ${profileId} with the mode "${modeName}".`);
  return { profile, mode };
}

/** The fixtures whose span of addresses meets another's. Only they can overlap. */
function crowded(fixtures: PatchedFixture[]): Set<PatchedFixture> {
  const found = new Set<PatchedFixture>();
  let furthest: PatchedFixture | undefined;
  for (const fixture of fixtures
    .filter(({ withheld }) => withheld !== 'off')
    .sort((a, b) => a.firstSlot - b.firstSlot)) {
    if (furthest && fixture.firstSlot <= furthest.lastSlot) found.add(furthest).add(fixture);
    if (!furthest || fixture.lastSlot > furthest.lastSlot) furthest = fixture;
  }
  return found;
}

function markOverlaps(fixtures: PatchedFixture[]): void {
  const suspects = crowded(fixtures);
  const writers = new Map<number, PatchedFixture>();
  for (const fixture of fixtures) {
    if (!suspects.has(fixture)) continue;
    for (const { slot } of fixture.channels) {
      const earlier = writers.get(slot);
      if (earlier) {
        earlier.overlaps = fixture.id;
        fixture.overlaps = earlier.id;
      }
      writers.set(slot, fixture);
    }
  }
}

const footprints = new WeakMap<Fixture, { mode: Mode; footprint: Footprint }>();

/** An edit keeps the identity of the fixtures that it leaves alone, so only the others are laid out again. */
function rememberedFootprint(fixture: Fixture, mode: Mode): Footprint {
  const known = footprints.get(fixture);
  if (known?.mode === mode) return known.footprint;
  const footprint = footprintOf(fixture, mode);
  footprints.set(fixture, { mode, footprint });
  return footprint;
}

export function patchOf(project: Patchable, tier: Tier): Patch {
  const claimed = new Set<number>();
  const claim = ({ send }: Fixture, { universes }: Footprint): Withheld | null => {
    if (!send) return 'off';
    if (universes.some((universe) => wireUniverse(universe, project.output) === null)) return 'unaddressable';
    const fresh = universes.filter((universe) => !claimed.has(universe));
    if (claimed.size + fresh.length > TIERS[tier].universes) return 'tier';
    for (const universe of fresh) claimed.add(universe);
    return null;
  };

  const fixtures = project.fixtures.map((fixture): PatchedFixture => {
    const { profile, mode } = profileAndMode(project.profiles, fixture);
    const footprint = rememberedFootprint(fixture, mode);
    // Spelt out: spreading thousands of these takes longer than a frame.
    const { channels, firstSlot, lastSlot, universes, splitsPixel } = footprint;
    const withheld = claim(fixture, footprint);
    return {
      channels,
      firstSlot,
      lastSlot,
      universes,
      splitsPixel,
      id: fixture.id,
      profile,
      mode,
      withheld,
      overlaps: null,
    };
  });
  markOverlaps(fixtures);
  return {
    fixtures,
    byId: new Map(fixtures.map((fixture) => [fixture.id, fixture])),
    universes: [...claimed].sort((a, b) => a - b),
  };
}

const PATCH_FIELDS = [
  'id',
  'profileId',
  'modeName',
  'startUniverse',
  'startAddress',
  'pixelCols',
  'pixelRows',
  'wholePixels',
  'send',
] as const;

/** Whether an edit left the patch as it was, as a drag or a colour does, so that the last `patchOf` still holds. */
export function samePatch(a: Patchable, b: Patchable): boolean {
  const sameFixture = (fixture: Fixture, at: number) => {
    const other = b.fixtures[at];
    return fixture === other || PATCH_FIELDS.every((field) => fixture[field] === other?.[field]);
  };
  return (
    a.profiles === b.profiles &&
    a.output.protocol === b.output.protocol &&
    a.output.artnetFirstUniverse === b.output.artnetFirstUniverse &&
    (a.fixtures === b.fixtures || (a.fixtures.length === b.fixtures.length && a.fixtures.every(sameFixture)))
  );
}

/** The address after the highest one in use. Fixtures with Send off count, so that switching one on overlaps nothing. */
export function nextFreeAddress({ fixtures }: Patch): Address {
  return addressOf(fixtures.reduce((free, { lastSlot }) => Math.max(free, lastSlot + 1), 0));
}
