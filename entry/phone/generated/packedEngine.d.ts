/** In base64, a script that evaluates to engineThread.ts's exports. metro.config.js has the module written. */
export const PACKED_ENGINE: string;
