export interface Range {
  readonly min: number;
  readonly max: number;
}

export const UNIVERSE_SIZE = 512;
export const MAX_CELLS = 2560;
export const MAX_UNIVERSES = 40;
export const MAX_SOURCES = 8;
export const MAX_PINNED_SOURCES = 2;
export const MAX_GROUPS = 100;
export const MAX_TARGETS = 32;
/** As many as an Art-Net node can announce. */
export const MAX_TARGET_UNIVERSES = 1024;
export const MAX_TARGET_NAME = 64;
export const CONTROL_CHANNELS = 16;
/** With those for the source, speed and fade. */
export const ALL_CONTROL_CHANNELS = 19;
export const MAX_PROJECT_BYTES = 20_000_000;
/** Of generators, and of a Stage with no picture. */
export const DEFAULT_ASPECT = 16 / 9;

export const lastControlAddress = (channels: number): number => UNIVERSE_SIZE - channels + 1;

/** Every numeric input's range, shared by the file schema and the screens' fields. */
export const RANGES = {
  universe: { min: 1, max: 63999 },
  address: { min: 1, max: UNIVERSE_SIZE },
  controlAddress: { min: 1, max: lastControlAddress(CONTROL_CHANNELS) },
  level: { min: 0, max: 255 },
  unit: { min: 0, max: 1 },
  /** A rectangle's corner before rotation, which lies off the picture when a turned fixture stands at its edge. */
  position: { min: -0.5, max: 1 },
  cells: { min: 1, max: MAX_CELLS },
  curvePoints: { min: 2, max: 16 },
  rotation: { min: -360, max: 360 },
  hue: { min: 0, max: 360 },
  priority: { min: 0, max: 200 },
  fps: { min: 1, max: 44 },
  speed: { min: 0, max: 2 },
  /** In seconds. */
  fade: { min: 0, max: 25 },
  exposure: { min: -4, max: 4 },
  saturation: { min: 0, max: 2 },
  lift: { min: -1, max: 1 },
  gamma: { min: 0.25, max: 4 },
  gain: { min: 0, max: 2 },
  pan: { min: -180, max: 180 },
  tilt: { min: -90, max: 90 },
} as const satisfies Record<string, Range>;
