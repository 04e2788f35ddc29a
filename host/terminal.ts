import { once } from 'node:events';
import { closeSync, write } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { isatty } from 'node:tty';
import { promisify } from 'node:util';
import { Worker } from 'node:worker_threads';

import { plainText } from '../src/model/words';
import { codeOf } from './disk/faults';

const CLEAR_LINE = '\r\x1b[K';
/** Lines beyond these are dropped while nobody reads. */
const MOST_WAITING = 1000;
const FULL_PIPE_RETRY_MS = 100;

/** A terminal needs Node's own stream, which converts text for Windows' console. That stream blocks its thread. */
const TERMINAL_THREAD = `
  const { parentPort, workerData } = require('node:worker_threads');
  const terminal = new (require('node:tty').WriteStream)(workerData).on('error', () => null);
  parentPort.on('message', (text) => terminal.write(text, () => parentPort.postMessage(null)));
`;

function terminalWriter(fd: number) {
  let thread: Worker | undefined;
  return async (text: string) => {
    thread ??= new Worker(TERMINAL_THREAD, { eval: true, workerData: fd }).on('error', () => (thread = undefined));
    thread.postMessage(text);
    await once(thread, 'message');
  };
}

const pipeWriter = (fd: number) => async (text: string) => {
  let bytes = Buffer.from(text);
  while (bytes.length > 0) {
    try {
      bytes = bytes.subarray((await promisify(write)(fd, bytes)).bytesWritten);
    } catch (error) {
      if (codeOf(error) !== 'EAGAIN') throw error;
      await sleep(FULL_PIPE_RETRY_MS);
    }
  }
};

let isInBackground = false;

function createOutlet(name: 'stdout' | 'stderr', fd: number) {
  const writeInBackground = isatty(fd) ? terminalWriter(fd) : pipeWriter(fd);
  let written: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  return {
    isBehind: () => waiting > 0,
    write(text: string): void {
      if (!isInBackground) return void process[name].write(text);
      if (waiting >= MOST_WAITING) return;
      waiting++;
      written = written
        .then(() => writeInBackground(text))
        // A lost terminal must not stop a show.
        .catch(() => null)
        .finally(() => waiting--);
    },
    drained: () => written.then(() => new Promise((resolve) => process[name].write('', resolve))),
  };
}

const results = createOutlet('stdout', 1);
const status = createOutlet('stderr', 2);
let hasStatusLine = false;

/** From now on other threads do the printing, so that Ctrl-S or a full pipe never holds up this one. */
export function printInBackground(): void {
  isInBackground = true;
}

/** As it exits, Node restores each terminal's settings, and crashes on one whose window has been closed. */
export function dropLostTerminalsOnExit(): void {
  for (const fd of [0, 1, 2].filter(isatty)) process.once('exit', () => isatty(fd) || closeSync(fd));
}

export const allPrinted = (): Promise<unknown> => Promise.all([results.drained(), status.drained()]);

/** Prints a line on standard output. */
export const printResult = (line: string): void => results.write(`${plainText(line)}\n`);

/** Prints a line of status on standard error. */
export function say(line: string): void {
  status.write(`${hasStatusLine ? CLEAR_LINE : ''}${plainText(line)}\n`);
  hasStatusLine = false;
}

/** Shows a line that the next one replaces. Only a terminal that is keeping up gets it. */
export function showStatus(line: string): void {
  const { isTTY, columns } = process.stderr;
  if (!isTTY || status.isBehind()) return;
  status.write(`${CLEAR_LINE}${plainText(line).slice(0, (columns || 80) - 1)}`);
  hasStatusLine = true;
}
