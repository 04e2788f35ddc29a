import type { Channel, Mode } from '../../src/model/types';

/** Lists the cell group once, where the cells follow each other in order and are all alike. */
export function foldCells(mode: Mode, plainNames: string[]): Mode {
  const { channels, cellCount } = mode;
  const start = channels.findIndex(({ cell }) => cell !== undefined);
  const length = channels.filter(({ cell }) => cell !== undefined).length;
  const size = length / cellCount;
  if (start < 0 || !Number.isInteger(size)) return mode;

  const shapeAt = (at: number) => {
    const { fineOf } = channels[at];
    return JSON.stringify({ ...channels[at], name: '', cell: 0, fineOf: fineOf === null ? null : fineOf - at });
  };
  const isEven = channels
    .slice(start, start + length)
    .every(({ cell }, at) => cell === Math.floor(at / size) && shapeAt(start + at) === shapeAt(start + (at % size)));
  if (!isEven) return mode;

  const moved = (at: number) => (at < start + length ? at : at - length + size);
  const folded = channels.flatMap(({ cell, ...channel }, at): Channel[] => {
    if (cell !== undefined && cell > 0) return [];
    const name = cell === undefined ? channel.name : plainNames[at];
    return [{ ...channel, name, fineOf: channel.fineOf === null ? null : moved(channel.fineOf) }];
  });
  return { ...mode, channels: folded, pixelChannels: Array.from({ length: size }, (_, at) => start + at) };
}
