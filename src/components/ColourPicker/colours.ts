import { rgbColour } from '../../colour/adjust';
import type { Colour } from '../../colour/colour';
import type { FixtureColour } from '../../model/types';

export type Use = FixtureColour['use'];
export type Recipe = (colour: Colour) => Colour;

/** The colours being picked. The controls show the leading fixture's. */
export interface Colours {
  colour: Colour;
  /** False for "None". The controls still need a colour to stand at. */
  isSet: boolean;
  use: Use;
  /** The ids of the other selected fixtures. */
  others: readonly string[];
  /** Every other fixture's colour by its id, selected or not. */
  theirs: ReadonlyMap<string, FixtureColour | null>;
}

/** A filter that leaves the video as it is. */
const CLEAR: FixtureColour = { use: 'filter', value: rgbColour([255, 255, 255]) };

export const leadColour = ({ colour, isSet, use }: Colours): FixtureColour | null =>
  isSet ? { use, value: colour } : null;

/** The colour that a step or a gel moves: another fixture's by its id, or else the leading one's. */
export const colourOf = (colours: Colours, id?: string): Colour =>
  ((id === undefined ? leadColour(colours) : colours.theirs.get(id)) ?? CLEAR).value;

export function changedEach(
  colours: Colours,
  change: (own: FixtureColour | null, id?: string) => FixtureColour | null,
): Colours {
  const { others } = colours;
  const lead = change(leadColour(colours));
  const theirs = new Map(colours.theirs);
  for (const id of others) theirs.set(id, change(theirs.get(id) ?? null, id));
  return { colour: lead?.value ?? colours.colour, isSet: !!lead, use: lead?.use ?? colours.use, others, theirs };
}

export function sameForAll(colours: Colours): Colours {
  const lead = leadColour(colours);
  return changedEach(colours, () => lead);
}

/** Moves each fixture from its own colour, so that their differences stay. */
export const movedEach = (colours: Colours, move: (colour: Colour, id?: string) => Colour): Colours =>
  changedEach(colours, (own, id) => {
    const { use, value } = own ?? CLEAR;
    return { use, value: move(value, id) };
  });
