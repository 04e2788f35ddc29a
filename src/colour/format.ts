import type { Colour, HsiColour, Primaries, Triple, White } from './colour';
import type { Match } from './match';
import { round } from './maths';
import type { Xy } from './primaries';
import type { Readout } from './readout';
import { nearestGel, TINT_RANGE, tintOf } from './tint';

export const DASH = '–';

export const PRIMARIES_NAMES: Record<Primaries, string> = { '709': 'Rec.709', P3: 'DCI-P3', '2020': 'BT.2020' };

const signOf = (value: number) => (value > 0 ? '+' : value < 0 ? '−' : '');

export const formatHex = (rgb: Triple): string =>
  `#${rgb.map((part) => part.toString(16).padStart(2, '0')).join('')}`.toUpperCase();

export const formatKelvin = (kelvin: number): string => `${round(kelvin)} K`;

/** Whole, but for an exact half such as an eighth gel's 12.5. */
export function formatTint(duv: number): string {
  const tint = tintOf(duv);
  const shown = Number.isInteger(2 * tint) ? tint : round(tint);
  return `${signOf(shown)}${Math.abs(shown)}`;
}

/** "4300 K −12.5", or "3200 K" with no tint. */
export function formatWhite(white: White | null): string {
  if (!white) return DASH;
  const tint = formatTint(white.duv);
  return tint === '0' ? formatKelvin(white.kelvin) : `${formatKelvin(white.kelvin)} ${tint}`;
}

export const formatMatch = ({ asked, read }: Match): string => `${formatWhite(asked)} read ${formatWhite(read)}`;

export const formatHsi = ({ hue, saturation, intensity }: HsiColour): string =>
  `${round(hue)} ${round(100 * saturation)} ${round(100 * intensity)}`;

export const formatXy = (xy: Xy | null): string => xy?.map((part) => part.toFixed(4)).join(' ') ?? DASH;

/** Duv and the nearest gel, or why there is no Kelvin. */
export function explainWhite({ white, xy }: Readout): string {
  if (!white) return xy ? 'Too far from white for a Kelvin' : 'Black has no Kelvin';
  const duv = round(white.duv, 4);
  return `Duv ${signOf(duv)}${Math.abs(duv).toFixed(4)} ≈ ${nearestGel(tintOf(white.duv))}`;
}

const COPY_DECIMALS = 6;

/** Text that `parseColour` reads back as the same colour, in the same model. */
export function copyText(colour: Colour): string {
  const plain = (value: number) => round(value, COPY_DECIMALS);
  const signed = (value: number) => `${value < 0 ? '-' : '+'}${Math.abs(value)}`;
  if (colour.model === 'rgb') {
    const rgb: Triple = [colour.r, colour.g, colour.b];
    return rgb.every(Number.isInteger) ? formatHex(rgb) : `rgb ${rgb.map(plain).join(' ')}`;
  }
  const intensity = plain(100 * colour.intensity);
  if (colour.model === 'hsi') return `hsi ${plain(colour.hue)} ${plain(100 * colour.saturation)} ${intensity}`;
  if (colour.model === 'xy') return `xy ${colour.xy.map(plain).join(' ')} at ${intensity}%`;
  const tint = plain(tintOf(colour.duv));
  // Without its name, a tiny tint would be read as a Duv.
  const name = tint !== 0 && Math.abs(tint) < 0.1 ? 'tint ' : '';
  const offset = Math.abs(tint) > TINT_RANGE.max ? `duv ${signed(colour.duv)}` : name + signed(tint);
  return `${plain(colour.kelvin)}K ${offset} at ${intensity}%`;
}
