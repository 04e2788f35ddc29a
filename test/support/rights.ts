/** Root may run the engine in real time and most users may not. These words run a command without that right. */
export const AS_ANY_USER =
  process.platform === 'linux' && process.getuid?.() === 0 ? ['setpriv', '--bounding-set', '-sys_nice'] : [];
