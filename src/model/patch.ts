import { addressOf, type Address } from './address';
import { Fault } from './fault';
import { footprintOf, type Footprint } from './footprint';
import { TIERS, type Tier } from './licence';
import { isAddressable } from './target';
import type { Fixture, Mode, OutputConfig, Profile, Project } from './types';
import { ascending } from './universeList';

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
  readonly byId: Map<string, PatchedFixture>;
  /** The universes of the fixtures that are sent, ascending. */
  universes: number[];
}

type Patchable = Pick<Project, 'fixtures' | 'profiles' | 'output'>;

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
function crowded(fixtures: PatchedFixture[]): PatchedFixture[] {
  const sent = fixtures.filter(({ withheld }) => withheld !== 'off');
  // Hermes sorts bare numbers six times as fast as it does by a function.
  const firsts = new Float64Array(sent.map(({ firstSlot }) => firstSlot)).sort();
  const lasts = new Float64Array(sent.map(({ lastSlot }) => lastSlot)).sort();
  const found = new Set<number>();
  for (let at = 1, count = sent.length; at < count; at++) {
    if (firsts[at] <= lasts[at - 1]) found.add(firsts[at - 1]).add(firsts[at]);
  }
  return found.size === 0 ? [] : sent.filter(({ firstSlot }) => found.has(firstSlot));
}

function markOverlaps(fixtures: PatchedFixture[]): void {
  const writers = new Map<number, PatchedFixture>();
  for (const fixture of crowded(fixtures)) {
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

const layouts = new WeakMap<Fixture, { profiles: Profile[]; profile: Profile; mode: Mode; footprint: Footprint }>();

/** An edit keeps the identity of the fixtures that it leaves alone, so only the others are laid out again. */
function layoutOf(fixture: Fixture, profiles: Profile[]) {
  const known = layouts.get(fixture);
  if (known?.profiles === profiles) return known;
  const { profile, mode } = profileAndMode(profiles, fixture);
  const footprint = known?.mode === mode ? known.footprint : footprintOf(fixture, mode);
  const layout = { profiles, profile, mode, footprint };
  layouts.set(fixture, layout);
  return layout;
}

export function patchOf(project: Patchable, tier: Tier): Patch {
  const allowed = TIERS[tier].universes;
  const claimed = new Set<number>();
  const isClaimed = (universe: number) => claimed.has(universe);
  const isUnaddressable = (universe: number) => !isAddressable(universe, project.output);
  const claim = (universes: number[]): Withheld | null => {
    if (universes.every(isClaimed)) return null;
    if (universes.some(isUnaddressable)) return 'unaddressable';
    if (claimed.size + universes.length - universes.filter(isClaimed).length > allowed) return 'tier';
    for (const universe of universes) claimed.add(universe);
    return null;
  };

  const fixtures = project.fixtures.map((fixture): PatchedFixture => {
    const { id, send } = fixture;
    const { profile, mode, footprint } = layoutOf(fixture, project.profiles);
    // Spelt out: spreading thousands of these takes longer than a frame.
    const { channels, firstSlot, lastSlot, universes, splitsPixel } = footprint;
    const withheld = send ? claim(universes) : 'off';
    return { channels, firstSlot, lastSlot, universes, splitsPixel, id, profile, mode, withheld, overlaps: null };
  });
  markOverlaps(fixtures);
  let byId: Patch['byId'] | undefined;
  return {
    fixtures,
    get byId() {
      return (byId ??= new Map(fixtures.map((fixture) => [fixture.id, fixture])));
    },
    universes: ascending(claimed),
  };
}

export const PATCH_FIELDS = [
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

const addressing = ({ protocol, artnetFirstUniverse, targets }: OutputConfig): string =>
  JSON.stringify([protocol, artnetFirstUniverse, targets]);

/** Whether an edit left the patch as it was, as a drag or a colour does, so that the last `patchOf` still holds. */
export function samePatch(a: Patchable, b: Patchable): boolean {
  const sameFixture = (fixture: Fixture, at: number) => {
    const other = b.fixtures[at];
    return fixture === other || PATCH_FIELDS.every((field) => fixture[field] === other?.[field]);
  };
  return (
    a.profiles === b.profiles &&
    (a.output === b.output || addressing(a.output) === addressing(b.output)) &&
    (a.fixtures === b.fixtures || (a.fixtures.length === b.fixtures.length && a.fixtures.every(sameFixture)))
  );
}

/** The address after the highest one in use. Fixtures with Send off count, so that switching one on overlaps nothing. */
export function nextFreeAddress({ fixtures }: Patch): Address {
  return addressOf(fixtures.reduce((free, { lastSlot }) => Math.max(free, lastSlot + 1), 0));
}
