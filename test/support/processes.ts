import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';

function idsOf(isWanted: (line: string) => boolean): number[] {
  const lines = execFileSync('ps', ['-e', '-ww', '-o', 'pid=,args='], { encoding: 'utf8' }).split('\n');
  return lines.filter(isWanted).map((line) => parseInt(line));
}

/** The ids of the ffmpeg processes with `text` in their arguments. */
export const ffmpegsWith = (text: string): number[] =>
  idsOf((line) => /^ *\d+ \S*ffmpeg /.test(line) && line.includes(text));

/** NaN for a process that has ended. */
export const parentOf = (pid: number): number =>
  parseInt(spawnSync('ps', ['-o', 'ppid=', '-p', `${pid}`], { encoding: 'utf8' }).stdout);

export const launchersOf = (pid: number): number[] =>
  idsOf((line) => line.includes('launcher.cjs')).filter((launcher) => parentOf(launcher) === pid);

/** Its resident memory. */
export async function megabytesOf(pid: number | undefined): Promise<number> {
  const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', `${pid}`]);
  return (Number(stdout) * 1024) / 1e6;
}
