// Draws the app's icons into assets/: a "D" of lit cells that runs from tungsten to daylight.
import { execFileSync } from 'node:child_process';

import { bytesOf } from '../src/colour/convert';
import { clamp } from '../src/colour/maths';
import { FIXED } from '../src/theme/tokens';

const SIDE = 1024;
/** Each digit is a cell's size. */
const CELLS = ['99962', '92296', '92229', '92296', '99962'];
const KELVINS = [1900, 2600, 3600, 6500, 20000];
const INK = [...Buffer.from(FIXED.ink.slice(1), 'hex')];

/** `span` is the share of the picture's side that the mark takes. */
function draw(span: number, opaque: boolean): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(SIDE * SIDE * 4);
  const pitch = (SIDE * span) / CELLS.length;
  const margin = (SIDE * (1 - span)) / 2;
  const colours = KELVINS.map((kelvin) => bytesOf({ model: 'cct', kelvin, duv: 0, intensity: 1 }));
  for (let at = 0; at < SIDE * SIDE; at++) {
    const x = ((at % SIDE) + 0.5 - margin) / pitch;
    const y = (Math.floor(at / SIDE) + 0.5 - margin) / pitch;
    const radius = Number(CELLS[Math.floor(y)]?.[Math.floor(x)] ?? -1) / 20;
    const cover = clamp((radius - Math.hypot((x % 1) - 0.5, (y % 1) - 0.5)) * pitch + 0.5, 0, 1);
    const colour = colours[Math.floor(x)] ?? INK;
    const onInk = colour.map((part, index) => INK[index] + (part - INK[index]) * cover);
    pixels.set(opaque ? [...onInk, 255] : [...colour, cover * 255], at * 4);
  }
  return pixels;
}

const ICONS = [
  { name: 'icon', size: 1024, span: 0.66, opaque: true },
  { name: 'adaptive-icon', size: 1024, span: 0.44, opaque: false },
  { name: 'splash-icon', size: 512, span: 0.66, opaque: false },
  { name: 'favicon', size: 64, span: 0.9, opaque: true },
];

for (const { name, size, span, opaque } of ICONS) {
  const input = `-v error -y -f rawvideo -pix_fmt rgba -s ${SIDE}x${SIDE} -i -`;
  const output = `-vf scale=${size}:${size}:flags=area -pix_fmt ${opaque ? 'rgb24' : 'rgba'} assets/${name}.png`;
  execFileSync('ffmpeg', `${input} ${output}`.split(' '), { input: draw(span, opaque) });
}
