import { UNIVERSE_SIZE } from '../model/limits';

export const UNPATCHED = 0;
export const LIGHT = 1;
/** A fan, a hue or a reset: any patched channel that must hold in a blackout. */
export const OTHER = 2;

/** What the fixtures make of a run of channels. */
export interface PatchedChannels {
  levels: Uint8Array;
  kinds: Uint8Array;
  /** The bytes for no light and for full light. An inverted dimmer is dark at 255. */
  dark: Uint8Array;
  full: Uint8Array;
}

export const createChannels = (universes: number): PatchedChannels => ({
  levels: new Uint8Array(universes * UNIVERSE_SIZE),
  kinds: new Uint8Array(universes * UNIVERSE_SIZE),
  dark: new Uint8Array(universes * UNIVERSE_SIZE),
  full: new Uint8Array(universes * UNIVERSE_SIZE).fill(255),
});

export function universeWithin({ levels, kinds, dark, full }: PatchedChannels, index: number): PatchedChannels {
  const part = (bytes: Uint8Array) => bytes.subarray(index * UNIVERSE_SIZE, (index + 1) * UNIVERSE_SIZE);
  return { levels: part(levels), kinds: part(kinds), dark: part(dark), full: part(full) };
}

export const EMPTY_UNIVERSE = createChannels(1);
