import type { EngineStatus } from '../protocol/engine';

export const isSending = (status: EngineStatus | null): boolean => !!status?.output && !status.idle;

/** Whether the picture is moving: a console's playback lies over the app's own Play. */
export const isPlaying = ({ input, playing }: EngineStatus): boolean =>
  input.playback === 'app' ? playing : input.playback === 'play';

export const hasTestValues = ({ test }: EngineStatus): boolean => !!test.chase || test.set.length > 0;

/** Those that have a chase or a test value, the chased one first. */
export const testedUniverses = ({ test }: EngineStatus): number[] => [
  ...new Set([test.chase ?? [], test.set].flat().map(({ universe }) => universe)),
];

export const isListening = ({ input, merges }: EngineStatus): boolean => input.state !== 'off' || merges.length > 0;

export const universesWithoutTarget = ({ universes }: EngineStatus): number[] =>
  universes.flatMap(({ universe, result }) => (result === 'noTarget' ? universe : []));
