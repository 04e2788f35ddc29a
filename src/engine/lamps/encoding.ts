import { kelvinEnds } from '../../model/drive';
import type { Band, Channel } from '../../model/types';

/** More than the sums' rounding error in a value of 0–1, and far less than a 16-bit step. */
export const NOISE = 1e-7;

/** Added before truncating, so that an exact half rounds up even where the sums left it a hair short. */
export const roundingFor = (top: number): number => 0.5 + top * NOISE;

export const topOf = (hasFine: boolean): number => (hasFine ? 65535 : 255);

function scaleOf(channel: Channel): [number, number] {
  if (channel.role) return channel.role === 'hue' ? [0, 360] : [0, 1];
  if (channel.type === 'cct') return kelvinEnds(channel);
  return channel.type === 'tint' ? [-100, 100] : [0, 1];
}

/** A coarse channel's own bands, or one over its whole range. */
export const bandsOf = (channel: Channel, top: number): Band[] =>
  channel.bands ?? [{ dmx: channel.inverted ? [top, 0] : [0, top], value: scaleOf(channel) }];

/** The level for a value in the first band that holds it, else at the nearest end of any. */
export function encode(bands: Band[], top: number, wanted: number): number {
  let level = 0;
  let nearest = Infinity;
  for (let at = 0; at < bands.length && nearest > NOISE; at++) {
    const { dmx, value } = bands[at];
    const span = value[1] - value[0];
    const along = span === 0 ? 0 : (wanted - value[0]) / span;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const miss = Math.abs(value[0] + share * span - wanted);
    if (miss >= nearest) continue;
    nearest = miss;
    level = dmx[0] + share * (dmx[1] - dmx[0]);
  }
  return level < top ? (level + roundingFor(top)) | 0 : top;
}
