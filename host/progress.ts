import { Fault } from '../src/model/fault';
import type { Job } from '../src/show/waiting';
import { QUIT_SIGNALS } from './quitSignals';

const BAR_WIDTH = 30;

/** A terminal's bar is redrawn in place. A log gets a line for each tenth. */
function progressBar() {
  const { isTTY } = process.stderr;
  const step = isTTY ? 1 : 10;
  let drawn = -1;
  return {
    draw(progress: number): void {
      const percent = Math.floor((progress * 100) / step) * step;
      if (percent <= drawn) return;
      drawn = percent;
      const bar = `[${'#'.repeat((percent * BAR_WIDTH) / 100).padEnd(BAR_WIDTH, '.')}] ${percent}%`;
      process.stderr.write(isTTY ? `\r${bar}` : `${bar}\n`);
    },
    end(): void {
      if (isTTY && drawn >= 0) process.stderr.write('\n');
    },
  };
}

/** Runs a command's long job under a progress bar. Ctrl-C cancels it, and a second one still lets it tidy up. */
export async function withProgress(work: (job: Job) => Promise<unknown>): Promise<void> {
  const cancel = new AbortController();
  for (const signal of QUIT_SIGNALS) process.on(signal, () => cancel.abort());
  const bar = progressBar();
  try {
    await work({ onProgress: bar.draw, signal: cancel.signal });
  } catch (error) {
    throw cancel.signal.aborted ? new Fault('Cancelled. Nothing was written.') : error;
  } finally {
    bar.end();
  }
}
