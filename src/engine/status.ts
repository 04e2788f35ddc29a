import type { EngineStatus } from './messages';

export const isSending = (status: EngineStatus | null): boolean => !!status?.output && !status.idle;

export const hasTestValues = ({ test }: EngineStatus): boolean => !!test.chase || test.set.length > 0;

export const isListening = ({ input, merges }: EngineStatus): boolean => input.state !== 'off' || merges.length > 0;
