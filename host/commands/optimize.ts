import { optimizeClip } from '../../modules/video/node/optimize';
import { Fault } from '../../src/model/fault';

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

export async function run(video: string, out: string): Promise<void> {
  if (!/\.(mov|mp4|m4v)$/i.test(out)) throw new Fault('The copy’s name must end in .mov, .mp4 or .m4v.');

  const cancel = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => cancel.abort());
  const bar = progressBar();
  try {
    await optimizeClip(video, out, bar.draw, cancel.signal);
  } catch (error) {
    throw cancel.signal.aborted ? new Fault('Cancelled. Nothing was written.') : error;
  } finally {
    bar.end();
  }
  console.log(out);
}
