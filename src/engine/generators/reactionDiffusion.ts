import { createCanvas, defineGenerator, palette, percent, rgb, scale, speed } from './generator';
import { drift, hash } from './noise';
import { fillRamp } from './ramp';

const STEPS_PER_SECOND = 120;
/** A playhead that jumps far ahead, as after an engine fault, gets a grown pattern without every step to it. */
const MOST_STEPS = 10 * STEPS_PER_SECOND;
const FIRST_SEEDS = 14;
const RAMP_TOP = 255;
/** The share of growth that reaches the palette's last colour. */
const DENSEST = 0.4;

interface Dish {
  food: Float32Array;
  growth: Float32Array;
}

/** One step of the Gray–Scott model, on a dish whose edges wrap. */
function react(from: Dish, to: Dish, width: number, spread: number, feed: number, kill: number): void {
  const { food, growth } = from;
  const { food: nextFood, growth: nextGrowth } = to;
  const size = food.length;
  const foodKept = 1 - 4 * spread - feed;
  const growthKept = 1 - 2 * spread - feed - kill;
  const growthSpread = spread / 2;
  for (let start = 0; start < size; start += width) {
    const up = start === 0 ? size - width : -width;
    const last = start + width - 1;
    const down = last === size - 1 ? width - size : width;
    for (let at = start, left = last; at <= last; left = at++) {
      const right = at === last ? start : at + 1;
      const u = food[at];
      const v = growth[at];
      const eaten = u * v * v;
      nextFood[at] =
        u * foodKept + spread * (food[left] + food[right] + food[at + up] + food[at + down]) - eaten + feed;
      nextGrowth[at] =
        v * growthKept + growthSpread * (growth[left] + growth[right] + growth[at + up] + growth[at + down]) + eaten;
    }
  }
}

/** Moves a small patch, at `x` and `y` from 0 to 1, part of the way to dense growth. */
function sow({ growth }: Dish, width: number, x: number, y: number, part: number): void {
  const corner = Math.floor((y * growth.length) / width) * width + Math.floor(x * width);
  for (let cell = 0; cell < 16; cell++) {
    const at = (corner + (cell >> 2) * width + (cell & 3)) % growth.length;
    growth[at] += (DENSEST - growth[at]) * part;
  }
}

export const reactionDiffusion = defineGenerator({
  name: 'Reaction diffusion',
  needsPro: true,
  params: {
    speed: speed(1, 2),
    scale: scale(0.8, 1.4),
    unrest: percent('Unrest', 0.5),
    palette: palette(rgb(6, 10, 50), rgb(20, 60, 200), rgb(0, 210, 190), rgb(255, 245, 170)),
  },
  start() {
    const { width, pixels, frame } = createCanvas(64);
    const fresh = (): Dish => ({
      food: new Float32Array(pixels.length).fill(1),
      growth: new Float32Array(pixels.length),
    });
    const dishes = [fresh(), fresh()];
    const ramp = new Int32Array(RAMP_TOP + 1);
    let steps = 0;
    let spread = 0;
    let unrest = 0;
    for (let seed = 0; seed < FIRST_SEEDS; seed++) sow(dishes[0], width, (seed + 0.5) / FIRST_SEEDS, hash(seed), 1);
    return {
      frame,
      tune(values) {
        fillRamp(ramp, values.palette);
        spread = 0.1 * values.scale * values.scale;
        unrest = values.unrest;
      },
      paint(time) {
        steps += 2 * Math.max(0, Math.floor((time * STEPS_PER_SECOND - steps - MOST_STEPS) / 2));
        // The drifting kill rate keeps the pattern from settling, and the wandering seed from dying out.
        for (; steps < time * STEPS_PER_SECOND; steps++) {
          const age = steps / STEPS_PER_SECOND;
          const kill = 0.055 - 0.008 * unrest + 0.004 * drift(age / 4, 1);
          sow(dishes[steps % 2], width, drift(age / 7, 2), drift(age / 5, 3), 0.03);
          react(dishes[steps % 2], dishes[1 - (steps % 2)], width, spread, 0.03 - 0.014 * unrest, kill);
        }
        const { growth } = dishes[steps % 2];
        for (let at = 0; at < pixels.length; at++) {
          const density = growth[at] / DENSEST;
          pixels[at] = ramp[density < 1 ? (density * RAMP_TOP) | 0 : RAMP_TOP];
        }
      },
    };
  },
});
