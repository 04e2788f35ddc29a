/** A fixed random value from 0 to 1 for each whole number. */
export function hash(whole: number): number {
  let bits = Math.imul(whole ^ (whole >>> 16), 0x45d9f3b) + 0x9e3779b9;
  bits = Math.imul(bits ^ (bits >>> 16), 0x45d9f3b);
  bits = Math.imul(bits ^ (bits >>> 16), 0x45d9f3b);
  return ((bits ^ (bits >>> 16)) >>> 0) / 0xffffffff;
}

const blend = (from: number, to: number, part: number) => from + (to - from) * part * part * (3 - 2 * part);

/** Drifts smoothly between 0 and 1, to a new value for each unit of `time`. Each `voice` drifts its own way. */
export function drift(time: number, voice: number): number {
  const whole = Math.floor(time) + voice * 0x1000000;
  return blend(hash(whole), hash(whole + 1), time % 1);
}

/** A square of smooth noise from 0 to 1 that repeats seamlessly, with `knots` random values along each side. */
export function noiseTile(size: number, knots: number): Float32Array {
  const values = Float32Array.from({ length: knots * knots }, (_, at) => hash(at));
  return new Float32Array(size * size).map((_, at) => {
    const x = ((at % size) * knots) / size;
    const y = (Math.floor(at / size) * knots) / size;
    const left = Math.floor(x);
    const right = (left + 1) % knots;
    const top = Math.floor(y) * knots;
    const bottom = (top + knots) % values.length;
    const upper = blend(values[top + left], values[top + right], x % 1);
    return blend(upper, blend(values[bottom + left], values[bottom + right], x % 1), y % 1);
  });
}
