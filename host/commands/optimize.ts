import { optimizeClip } from '../../modules/video/node/optimize';
import { Fault } from '../../src/model/fault';
import { withProgress } from '../progress';

export async function run(video: string, out: string): Promise<void> {
  if (!/\.(mov|mp4|m4v)$/i.test(out)) throw new Fault('The copy’s name must end in .mov, .mp4 or .m4v.');

  await withProgress(({ onProgress, signal }) => optimizeClip(video, out, onProgress, signal));
  console.log(out);
}
