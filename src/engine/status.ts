import type { EngineStatus } from './messages';

export const isSending = (status: EngineStatus | null): boolean => !!status?.output && !status.idle;

export const hasTestValues = ({ test }: EngineStatus): boolean => !!test.chase || test.set.length > 0;
