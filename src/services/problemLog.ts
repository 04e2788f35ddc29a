import { messageOf } from '../model/fault';

const MOST_ENTRIES = 12;
const MOST_CAUSES = 4;
const LONGEST_MESSAGE = 300;
/** An error from Kotlin has its whole stack in its message. */
const STACK_LINES = /\n\s+(at |\.\.\. \d+ more).*/g;

/** Each problem's last time, oldest first. It is kept in memory only. */
const entries = new Map<string, Date>();

function wordsOf(error: unknown, depth = 0): string {
  if (Array.isArray(error)) return error.map((each) => wordsOf(each, depth)).join(' | ');
  const words = messageOf(error).replace(STACK_LINES, '').replace(/\s+/g, ' ').trim().slice(0, LONGEST_MESSAGE);
  const cause = error instanceof Error && depth < MOST_CAUSES ? error.cause : undefined;
  return cause === undefined ? words : `${words} <- ${wordsOf(cause, depth + 1)}`;
}

/** Notes a failure, with the causes that its message for the user leaves out. Returns what it noted. */
export function logProblem(error: unknown): string {
  const words = wordsOf(error);
  entries.delete(words);
  entries.set(words, new Date());
  for (const old of [...entries.keys()].slice(0, -MOST_ENTRIES)) entries.delete(old);
  return words;
}

export const recentProblems = (): string[] => [...entries].map(([words, time]) => `${time.toISOString()} ${words}`);
