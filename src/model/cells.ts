import { Fault } from './fault';
import { MAX_CELLS } from './limits';
import type { Fixture, Mode, Profile } from './types';

export type Grid = Pick<Fixture, 'pixelCols' | 'pixelRows'>;

export const cellCount = (grid: Grid): number => grid.pixelCols * grid.pixelRows;

export const totalCells = (grids: readonly Grid[]): number => grids.reduce((sum, grid) => sum + cellCount(grid), 0);

export function checkCellCap(grids: readonly Grid[]): void {
  const total = totalCells(grids);
  if (total <= MAX_CELLS) return;
  const [cap, wanted] = [MAX_CELLS, total].map((count) => count.toLocaleString('en'));
  throw new Fault(`A project holds at most ${cap} cells, and this would make ${wanted}.`);
}

/** Whether the number of cells is the lamp's own, so that a grid can only arrange them. */
export function hasFixedCells(profile: Profile, mode: Mode): boolean {
  const isRealLamp = ['library', 'gdtf', 'bundled'].includes(profile.source) && !isGeneric(profile);
  return isRealLamp || mode.channels.some(({ cell }) => cell !== undefined);
}

export const isGeneric = (profile: Pick<Profile, 'id'>): boolean => profile.id.startsWith('bundled:generic/');

export function defaultGrid({ cellCount: cells, cellCols = cells }: Mode): Grid {
  const pixelCols = cells % cellCols === 0 ? cellCols : cells;
  return { pixelCols, pixelRows: cells / pixelCols };
}

/** Where the `wired`-th cell along the cable lies in the grid, counted in reading order. */
export function readingIndex({ pixelCols, pixelRows, wiring }: Grid & Pick<Fixture, 'wiring'>, wired: number): number {
  const byRows = wiring.direction === 'rows';
  const runLength = byRows ? pixelCols : pixelRows;
  const run = Math.floor(wired / runLength);
  const step = wiring.snake && run % 2 === 1 ? runLength - 1 - (wired % runLength) : wired % runLength;
  const across = byRows ? step : run;
  const down = byRows ? run : step;
  const col = wiring.start.endsWith('Right') ? pixelCols - 1 - across : across;
  const row = wiring.start.startsWith('bottom') ? pixelRows - 1 - down : down;
  return row * pixelCols + col;
}
