/** Users' text as one line that a terminal only prints: no escape codes, and nothing that reorders what follows. */
export const printable = (text: string): string => text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu, ' ');

const CLEAR_LINE = '\r\x1b[K';
let hasStatusLine = false;

/** Prints a line of status on standard error. */
export function say(line: string): void {
  process.stderr.write(`${hasStatusLine ? CLEAR_LINE : ''}${printable(line)}\n`);
  hasStatusLine = false;
}

/** Shows a line that the next one replaces. Only a terminal gets it. */
export function showStatus(line: string): void {
  const { isTTY, columns } = process.stderr;
  if (!isTTY) return;
  process.stderr.write(`${CLEAR_LINE}${printable(line).slice(0, (columns || 80) - 1)}`);
  hasStatusLine = true;
}
