import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

export const PRORES = ['-c:v', 'prores_ks', '-profile:v', 'hq'];
export const H264 = ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '8'];
export const H265 = ['-c:v', 'libx265', '-preset', 'ultrafast', '-crf', '8', '-x265-params', 'log-level=none'];

/** Stores RGB as YUV. It leaves the clip untagged: follow it with `tagged`. */
export const asYuv = (format: string, matrix = 'bt709', range = 'tv') =>
  `scale=flags=accurate_rnd+full_chroma_inp:out_color_matrix=${matrix}:out_range=${range},format=${format},` +
  'setparams=range=unknown:colorspace=unknown';

export const tagged = (matrix = 'bt709', range = 'tv') => `setparams=colorspace=${matrix}:range=${range}`;

export const REC709_420 = [asYuv('yuv420p'), tagged()];

/** Runs ffmpeg, feeding it `input`, and returns what it wrote to standard output. */
export async function ffmpeg(args: string[], input?: Uint8Array): Promise<Buffer> {
  const running = run('ffmpeg', ['-v', 'error', '-y', ...args], { encoding: 'buffer', maxBuffer: 2 ** 30 });
  running.child.stdin?.on('error', () => undefined).end(input);
  return (await running).stdout;
}

interface ClipOptions {
  name?: string;
  width?: number;
  height?: number;
  frames?: number;
  fps?: number;
  /** From RGB to what is stored. */
  filters?: string[];
  /** The encoder and any other output options. */
  encode?: string[];
}

type Painter = (x: number, y: number, frame: number) => ArrayLike<number>;

/** Makes a clip from each pixel's RGB, and returns its path. Unless told otherwise it is tagged Rec.709 ProRes. */
export async function paintedClip(folder: string, paint: Painter, options: ClipOptions = {}): Promise<string> {
  const { name = `${randomUUID().slice(0, 8)}.mov`, width = 64, height = 36, frames = 1, fps = 25 } = options;
  const { filters = [asYuv('yuv422p10le'), tagged()], encode = PRORES } = options;
  const pixels = new Uint8Array(frames * height * width * 3);
  for (let frame = 0, at = 0; frame < frames; frame++) {
    for (let y = 0; y < height; y++) for (let x = 0; x < width; x++, at += 3) pixels.set(paint(x, y, frame), at);
  }
  const path = join(folder, name);
  const input = ['-f', 'rawvideo', '-pix_fmt', 'rgb24', '-s', `${width}x${height}`, '-r', `${fps}`, '-i', 'pipe:0'];
  await ffmpeg([...input, '-vf', filters.join(','), ...encode, `file:${path}`], pixels);
  return path;
}

/** Makes a clip from one of ffmpeg's own sources, such as `testsrc2=s=1920x1080:r=30:d=10`. */
export async function generatedClip(path: string, source: string, encode = H264): Promise<string> {
  await ffmpeg(['-f', 'lavfi', '-i', source, ...encode, `file:${path}`]);
  return path;
}

/** A generated clip, stored several times over without being encoded again. */
export async function repeatedClip(path: string, source: string, times: number, encode = H264): Promise<string> {
  const piece = await generatedClip(`${path}.piece.mov`, source, encode);
  await ffmpeg(['-stream_loop', `${Math.round(times) - 1}`, '-i', piece, '-c', 'copy', path]);
  return path;
}

export const hourLongClip = (folder: string) => repeatedClip(join(folder, 'hour.mp4'), 'smptebars=s=640x360:d=10', 360);

const DIGITS = 16;
const DARKEST = 40;
const STEP = 12;

/** A frame's number as a colour that survives compression: three digits, with no channel near 0. */
const numberColour = (number: number) =>
  [0, 1, 2].map((place) => DARKEST + STEP * (Math.floor(number / DIGITS ** place) % DIGITS));

/** The number, from 0, of the frame of a numbered clip that has this red, green and blue. */
export const frameNumber = (rgb: ArrayLike<number>): number =>
  [0, 1, 2].reduce((sum, place) => sum + Math.round((rgb[place] - DARKEST) / STEP) * DIGITS ** place, 0);

/** A clip whose every frame is one flat colour that gives its number. */
export function numberedClip(folder: string, options: ClipOptions & { frames: number }): Promise<string> {
  const { width = 64, height = 36, filters = [asYuv('yuv422p10le'), tagged()] } = options;
  const enlarged = [`scale=${width}:${height}:flags=neighbor,setsar=1,format=rgb24`, ...filters];
  return paintedClip(folder, (_x, _y, frame) => numberColour(frame), {
    ...options,
    width: 2,
    height: 2,
    filters: enlarged,
  });
}
