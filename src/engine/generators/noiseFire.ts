import { createCanvas, defineGenerator, palette, percent, rgb, scale, speed } from './generator';
import { drift, noiseTile } from './noise';
import { fillRamp } from './ramp';

const TILE = 64;
const HOTTEST = 255;
/** The heat of the air above the flames, so that a lamp anywhere on the picture flickers and never goes out. */
const GLOW = 0.2;

/** One sheet of noise that rises through the picture. */
function risingLayer(tile: Float32Array, width: number, across: number, down: number, rise: number) {
  const columns = new Uint8Array(width);
  const parts = new Float32Array(width);
  const line = new Float32Array(TILE + 1);
  let perRow = down;
  return {
    resize(size: number) {
      perRow = down / size;
      for (let x = 0; x < width; x++) {
        columns[x] = ((x * across) / size) % TILE;
        parts[x] = ((x * across) / size) % 1;
      }
    },
    addRow(sum: Float32Array, row: number, time: number, weight: number) {
      const y = (row * perRow + time * rise) % TILE;
      const upper = Math.floor(y) * TILE;
      const lower = (upper + TILE) % tile.length;
      const lowerWeight = (y % 1) * weight;
      const upperWeight = weight - lowerWeight;
      for (let x = 0; x < TILE; x++) line[x] = tile[upper + x] * upperWeight + tile[lower + x] * lowerWeight;
      line[TILE] = line[0];
      for (let x = 0; x < width; x++) {
        const column = columns[x];
        sum[x] += line[column] + (line[column + 1] - line[column]) * parts[x];
      }
    },
  };
}

/** A fire's whole light wavers slowly and deeply, and flutters quickly and lightly. From −1 to 1. */
const waver = (time: number) =>
  0.8 * drift(time * 1.3, 1) + 0.7 * drift(time * 5.1, 2) + 0.5 * drift(time * 12.7, 3) - 1;

export const noiseFire = defineGenerator({
  name: 'Noise fire',
  params: {
    speed: speed(1, 4),
    scale: scale(0.5, 4),
    height: percent('Height', 0.6),
    flicker: percent('Flicker', 0.5),
    palette: palette(rgb(50, 8, 0), rgb(190, 50, 0), rgb(255, 120, 10), rgb(255, 180, 60), rgb(255, 230, 150)),
  },
  start() {
    const { width, height, pixels, frame } = createCanvas(80);
    const tile = noiseTile(TILE, 11);
    const tongues = risingLayer(tile, width, 0.8, 0.3, 13);
    const licks = risingLayer(tile, width, 1.7, 0.9, 47.3);
    const ramp = new Int32Array(HOTTEST + 1);
    const flames = new Float32Array(width);
    let reach = 0;
    let flicker = 0;
    return {
      frame,
      tune(values) {
        fillRamp(ramp, values.palette);
        tongues.resize(values.scale);
        licks.resize(values.scale);
        reach = values.height;
        flicker = values.flicker;
      },
      paint(time) {
        const strength = HOTTEST * (0.85 + 0.75 * flicker * waver(time));
        for (let row = 0, at = 0; row < height; row++) {
          flames.fill((0.95 * row) / height + reach - 1.35);
          tongues.addRow(flames, row, time, 0.75);
          licks.addRow(flames, row, time, 0.3);
          for (let x = 0; x < width; x++, at++) {
            const flame = flames[x];
            const heat = (flame > 0 ? GLOW + (1.4 * flame) / (1 + flame) : GLOW) * strength;
            pixels[at] = ramp[heat < HOTTEST ? heat | 0 : HOTTEST];
          }
        }
      },
    };
  },
});
