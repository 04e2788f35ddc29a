/** The signals that ask a command to end. SIGBREAK is Ctrl-Break on Windows. */
export const QUIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGBREAK'];
