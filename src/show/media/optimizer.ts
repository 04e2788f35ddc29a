import { Fault } from '../../model/fault';
import type { ShowRequests } from '../api';
import type { MediaService } from './service';

/** Runs one pre-optimize at a time, and reports its progress in whole percent. */
export function createOptimizer(
  service: Pick<MediaService<unknown>, 'optimize'>,
  report: (progress: number | null) => void,
): Pick<ShowRequests, 'optimizeClip' | 'cancelOptimize'> {
  let running: { cancel: AbortController; result: Promise<unknown> } | null = null;

  async function optimize(videoUri: string, signal: AbortSignal): Promise<string | null> {
    let percent = 0;
    report(0);
    const onProgress = (progress: number) => {
      const reached = Math.floor(progress * 100);
      if (reached <= percent || signal.aborted) return;
      percent = reached;
      report(percent / 100);
    };
    try {
      const copy = await service.optimize(videoUri, onProgress, signal);
      return signal.aborted ? null : copy;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    }
  }

  return {
    async optimizeClip(videoUri) {
      if (running) throw new Fault('Another clip is being pre-optimized. Wait for it, or cancel it.');
      const cancel = new AbortController();
      const result = optimize(videoUri, cancel.signal).finally(() => {
        running = null;
        report(null);
      });
      running = { cancel, result };
      return result;
    },
    async cancelOptimize() {
      running?.cancel.abort();
      await Promise.allSettled([running?.result]);
    },
  };
}
