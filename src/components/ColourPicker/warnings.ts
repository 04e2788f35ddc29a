import { asXy, whiteOf } from '../../colour/adjust';
import { formatKelvin } from '../../colour/format';
import { shortfallOf, whiteMadeFor } from '../../colour/reach';
import { abilitiesOf } from '../../model/drive';
import { changedEach, type Colours } from './colours';
import { matchedColour, reachOf, type PickedFixture } from './reachOf';

interface Miss {
  id: string;
  text: string;
  /** The end of the lamp's whites, where the Kelvin lies past it. */
  stop: number | null;
  isTint: boolean;
  /** Whether its emitters could go on where its own white stops. */
  canMix: boolean;
}

function missesOf(fixture: PickedFixture): Miss[] {
  const { id, mode, colour } = fixture;
  if (!colour) return [];
  const [sent, reach] = [matchedColour(fixture, colour), reachOf(fixture, colour)];
  // Through a filter, only white video comes out as the picked colour.
  const text = shortfallOf(sent, reach, colour.use === 'filter' ? 'White video:' : undefined);
  if (!text) return [];
  const white = whiteOf(sent);
  const made = white && whiteMadeFor(white, reach);
  const stop = made && made.kelvin !== white.kelvin ? made.kelvin : null;
  return [{ id, text, stop, isTint: !!made && stop === null, canMix: stop !== null && abilitiesOf(mode).hasColour }];
}

function countMisses(misses: Miss[], total: number): string {
  const stops = misses.flatMap(({ stop }) => stop ?? []);
  const rest = misses.filter(({ stop }) => stop === null);
  const cannot = `can’t make this ${rest.every(({ isTint }) => isTint) ? 'tint' : 'colour'}`;
  if (stops.length === 0) return `${rest.length} of ${total} ${cannot}.`;
  const [least, most] = [Math.min(...stops), Math.max(...stops)];
  const kelvins = `${least < most ? `${Math.round(least)}–` : ''}${formatKelvin(most)}`;
  const more = rest.length > 0 ? `, and ${rest.length} more ${cannot}` : '';
  return `${stops.length} of ${total} ${stops.length === 1 ? 'stops' : 'stop'} at ${kelvins}${more}.`;
}

/** Tells of the lamps that cannot make their colour. Null where all can. */
export function warningFor(fixtures: PickedFixture[]): { text: string; canMix: boolean } | null {
  const misses = fixtures.flatMap(missesOf);
  if (misses.length === 0) return null;
  const canMix = misses.some((miss) => miss.canMix);
  if (fixtures.length > 1) return { text: countMisses(misses, fixtures.length), canMix };
  const [{ text, stop }] = misses;
  return { text: canMix && stop ? `Its own white stops at ${formatKelvin(stop)}.` : text, canMix };
}

/** Makes an xy of each white that lies past its lamp's own, so that the emitters mix it. The first fixture leads. */
export function mixedFromColours(colours: Colours, fixtures: PickedFixture[]): Colours {
  const mixed = new Set(fixtures.flatMap(missesOf).flatMap(({ id, canMix }) => (canMix ? id : [])));
  return changedEach(colours, (own, id = fixtures[0].id) =>
    own?.value.model === 'cct' && mixed.has(id) ? { ...own, value: asXy(own.value) } : own,
  );
}
