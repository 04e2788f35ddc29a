import type { MediaState } from '../../protocol/show';

/** Whether a clip or camera was tried, and gave no frame. */
export const didNotOpen = (phase?: MediaState['phase']) => phase === 'missing' || phase === 'failed';
