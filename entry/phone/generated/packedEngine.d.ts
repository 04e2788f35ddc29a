/** In base64, a script that evaluates to engineThread.ts's exports. scripts/packEngine.mjs writes the module. */
export const PACKED_ENGINE: string;
