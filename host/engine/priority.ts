import { spawn } from 'node:child_process';
import { readlinkSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { basename } from 'node:path';

/** About as long as 40 packets take to leave. */
const SLICE_NS = 400_000;

/**
 * On a busy core, Linux lets the running thread finish its slice of a few milliseconds, whatever the priority of one that
 * wakes. A real-time thread goes first at once. So, most times, does one with a shorter slice, which needs no right but
 * Linux 6.12 and a recent chrt.
 */
const GO_FIRST = `chrt --fifo --reset-on-fork --pid 1 "$0" || chrt --other --sched-runtime ${SLICE_NS} --pid 0 "$0"`;

/** Asks the system to run the calling thread ahead of others. Whatever it refuses, the thread runs without. */
export function raisePriority(): void {
  try {
    if (process.platform === 'linux') {
      const thread = basename(readlinkSync('/proc/thread-self'));
      spawn('/bin/sh', ['-c', GO_FIRST, thread], { stdio: 'ignore' }).on('error', () => undefined);
    }
    // Linux raises this thread alone, and other systems the whole process.
    setPriority(constants.priority.PRIORITY_HIGH);
  } catch {
    // On Linux and macOS that takes a right which most users lack.
  }
}
