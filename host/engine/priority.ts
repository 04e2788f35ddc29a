// On a busy core, Linux lets the running thread finish its slice of a few milliseconds, whatever the priority of one that
// wakes. A real-time thread goes first at once. So, most times, does one with a shorter slice, which needs no right.
import { spawn } from 'node:child_process';
import { readlinkSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { basename } from 'node:path';

/** The shortest that Linux allows. It heeds a thread's own slice from 6.12. */
const SLICE_NS = 100_000;
/** The system call's number. */
const SCHED_SETATTR: Partial<Record<NodeJS.Architecture, number>> = { x64: 314, arm64: 274 };

const askForRealTime = (thread: string) => `chrt --fifo --reset-on-fork --pid 1 ${thread}`;

/** Neither Node nor Debian 12's chrt can make this call, and Perl comes with Debian. */
function askForShortSlice(thread: string): string {
  const call = SCHED_SETATTR[process.arch];
  // A struct sched_attr: size, policy, flags, niceness, priority, runtime, deadline and period.
  const attributes = `pack("LLQlLQQQ", 48, 0, 0, getpriority(0, ${thread}), 0, ${SLICE_NS}, 0, 0)`;
  return call ? `perl -e 'syscall(${call}, ${thread}, my $bytes = ${attributes}, 0)'` : 'true';
}

/** Asks the system to run the calling thread ahead of others. Whatever it refuses, the thread runs without. */
export function raisePriority(): void {
  try {
    if (process.platform === 'linux') {
      const thread = basename(readlinkSync('/proc/thread-self'));
      const script = `${askForRealTime(thread)} || ${askForShortSlice(thread)}`;
      spawn('/bin/sh', ['-c', script], { stdio: 'ignore' }).on('error', () => undefined);
    }
    // Linux raises this thread alone, and other systems the whole process.
    setPriority(constants.priority.PRIORITY_HIGH);
  } catch {
    // On Linux and macOS that takes a right which most users lack.
  }
}
