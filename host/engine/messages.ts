import type { SharedFrames } from '../../modules/video/node/sharedFrames';
import type { EngineCommand, EngineEvent } from '../../src/engine/messages';

export type ToWorker = EngineCommand<SharedFrames> | { type: 'settle' } | { type: 'close' };

/** `done` answers each `settle` and `close`, in order. */
export type FromWorker = EngineEvent | { type: 'done' } | { type: 'stall'; ms: number };
