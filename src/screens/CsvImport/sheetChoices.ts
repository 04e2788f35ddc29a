// What the user has chosen for a sheet. It outlives the screen, so that the sheet can be corrected and read again.
import { create } from 'zustand';

import type { Columns } from '../../fixtures/csv/columns';
import type { Choices } from '../../fixtures/csv/preview';
import type { PatchSheet } from '../../fixtures/csv/sheet';

/** A lamp that is being built has no mode yet, and counts once it is saved. */
export interface LampPick {
  lampId: string;
  modeName?: string;
}

interface SheetChoices extends Pick<Choices, 'countsFromZero'> {
  about: { fileName: string; sheet: PatchSheet } | null;
  columns: Partial<Columns>;
  picks: ReadonlyMap<string, LampPick>;
  addresses: NonNullable<Choices['addresses']>;
  ticks: ReadonlyMap<string, boolean>;
}

const NONE: SheetChoices = { about: null, columns: {}, picks: new Map(), addresses: new Map(), ticks: new Map() };

export const useSheetChoices = create<SheetChoices>(() => NONE);
const { setState } = useSheetChoices;

/** A later version of a sheet has the same columns, and its name or most of its rows. */
function isVersionOf(earlier: SheetChoices['about'], fileName: string, { headers, records }: PatchSheet): boolean {
  if (!earlier || earlier.sheet.headers.join() !== headers.join()) return false;
  if (earlier.fileName === fileName) return true;
  const known = new Set(earlier.sheet.records.map(({ cells }) => cells.join()));
  return records.filter(({ cells }) => known.has(cells.join())).length * 2 >= records.length;
}

/** Keeps the choices for another version of the last sheet, and forgets them for any other. */
export const startSheet = (fileName: string, sheet: PatchSheet): void =>
  setState((old) => ({ ...(isVersionOf(old.about, fileName, sheet) ? old : NONE), about: { fileName, sheet } }), true);

export const setColumns = (changed: Partial<Columns>): void =>
  setState(({ columns }) => ({ columns: { ...columns, ...changed } }));

export const setCountsFromZero = (countsFromZero: boolean): void => setState({ countsFromZero });

export const pickLamp = (key: string, pick: LampPick): void =>
  setState(({ picks }) => ({ picks: new Map(picks).set(key, pick) }));

export const correctAddress = (key: string, part: { universe: number } | { address: number }): void =>
  setState(({ addresses }) => ({ addresses: new Map(addresses).set(key, { ...addresses.get(key), ...part }) }));

export const tickRows = (keys: string[], isTicked: boolean): void =>
  setState(({ ticks }) => ({ ticks: new Map([...ticks, ...keys.map((key) => [key, isTicked] as const)]) }));

/** A row that was ticked by hand must not come in a second time. Those left out stay out. */
export const forgetTicked = (): void =>
  setState(({ ticks }) => ({ ticks: new Map([...ticks].filter(([, isTicked]) => !isTicked)) }));
