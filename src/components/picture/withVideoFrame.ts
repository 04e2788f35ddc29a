import type { PageFrame } from '../../services/previewWire';

/** With the canvas's own curve and primaries, a browser applies the matrix alone and leaves the code values be. */
const CODE_VALUES = { matrix: 'bt709', fullRange: true, primaries: 'bt709', transfer: 'iec61966-2-1' } as const;

/** Lends an I420 frame to `draw` in the form that a canvas and WebGL take. */
export function withVideoFrame({ width, height, pixels }: PageFrame, draw: (video: VideoFrame) => void): void {
  const size = { codedWidth: width, codedHeight: height };
  const video = new VideoFrame(pixels, { ...size, format: 'I420', colorSpace: CODE_VALUES, timestamp: 0 });
  try {
    draw(video);
  } finally {
    video.close();
  }
}
