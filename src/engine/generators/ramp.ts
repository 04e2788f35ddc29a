import type { Colour } from '../../colour/colour';
import { bytesOf } from '../../colour/convert';

/** Code values from 0 to 255 as one opaque, little-endian RGBA pixel. */
export function pack(r: number, g: number, b: number): number {
  return (r + 0.5) | ((g + 0.5) << 8) | ((b + 0.5) << 16) | (255 << 24);
}

/** Fills `ramp` with an even blend through `colours`, first to last. */
export function fillRamp(ramp: Int32Array, colours: Colour[]): void {
  const stops = colours.map((colour) => bytesOf(colour));
  for (let at = 0; at < ramp.length; at++) {
    const place = (at / (ramp.length - 1)) * (stops.length - 1);
    const from = stops[Math.floor(place)];
    const to = stops[Math.ceil(place)];
    const mix = place % 1;
    ramp[at] = pack(
      from[0] + (to[0] - from[0]) * mix,
      from[1] + (to[1] - from[1]) * mix,
      from[2] + (to[2] - from[2]) * mix,
    );
  }
}
