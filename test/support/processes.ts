import { execFileSync, spawnSync } from 'node:child_process';

/** The ids of the ffmpeg processes with `text` in their arguments. */
export function ffmpegsWith(text: string): number[] {
  const lines = execFileSync('ps', ['-e', '-ww', '-o', 'pid=,args='], { encoding: 'utf8' }).split('\n');
  return lines.filter((line) => /^ *\d+ \S*ffmpeg /.test(line) && line.includes(text)).map((line) => parseInt(line));
}

/** NaN for a process that has ended. */
export const parentOf = (pid: number): number =>
  parseInt(spawnSync('ps', ['-o', 'ppid=', '-p', `${pid}`], { encoding: 'utf8' }).stdout);
