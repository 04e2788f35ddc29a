// Values that change on every frame. They go straight to the components that draw them, never through React state, and
// the engine sends only what is being watched. Each `watch…` returns the function that stops it: call them in
// `useFocusEffect`, so that a hidden screen watches nothing.
import type { Frame } from '../engine/frameSource';
import { UNIVERSE_SIZE } from '../model/limits';
import type { EngineEvent } from '../protocol/engine';
import { command } from './show';

function topic<T>() {
  const listeners = new Set<(value: T) => void>();
  let latest: T | undefined;
  return {
    isWatched: () => listeners.size > 0,
    latest: () => latest,
    publish(value: T) {
      latest = value;
      for (const listener of listeners) listener(value);
    },
    watch(listener: (value: T) => void): () => void {
      listeners.add(listener);
      if (listeners.size === 1) sendWatch();
      else if (latest !== undefined) listener(latest);
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        latest = undefined;
        sendWatch();
      };
    },
  };
}

/** A fixture's cells as RGBA in reading order. For a moment after an edit, they may be absent or of the old number. */
export type CellsOf = (fixtureId: string) => Uint8Array | undefined;

const cells = topic<CellsOf>();
const picture = topic<Frame>();
const preview = topic<Frame>();
const playheads = topic<Partial<Record<string, number>>>();
const control = topic<Extract<EngineEvent, { type: 'control' }>>();
const levels = new Map<number, ReturnType<typeof topic<Uint8Array>>>();
let cellSpans = new Map<string, [start: number, end: number]>();
let previewId: string | undefined;

export const watchCells = cells.watch;
export const watchGeneratorPicture = picture.watch;
export const watchControl = control.watch;
export const watchPlayheads = playheads.watch;
/** In seconds. It is known only while the playheads are watched. */
export const playheadOf = (sourceId: string): number | undefined => playheads.latest()?.[sourceId];

/** Has the screens' picture show this source, one at a time. A generator's frames come to `listener`. */
export function watchPreview(sourceId: string, listener: (frame: Frame) => void): () => void {
  previewId = sourceId;
  if (preview.isWatched()) sendWatch();
  return preview.watch(listener);
}

export function watchLevels(universe: number, listener: (levels: Uint8Array) => void): () => void {
  const feed = levels.get(universe) ?? topic<Uint8Array>();
  levels.set(universe, feed);
  return feed.watch(listener);
}

export function sendWatch(): void {
  const universes = [...levels].filter(([, feed]) => feed.isWatched()).map(([universe]) => universe);
  const watch = {
    cells: cells.isWatched(),
    picture: picture.isWatched(),
    control: control.isWatched(),
    playheads: playheads.isWatched(),
    universes,
  };
  command({ type: 'watch', watch: preview.isWatched() ? { ...watch, previewId } : watch });
}

export function publishLive(event: Exclude<EngineEvent, { type: 'status' }>): void {
  switch (event.type) {
    case 'cellLayout': {
      let end = 0;
      cellSpans = new Map(event.ids.map((id, at) => [id, [end, (end += event.counts[at] * 4)]]));
      return;
    }
    case 'cells': {
      const spans = cellSpans;
      return cells.publish((id) => {
        const span = spans.get(id);
        return span && event.colours.subarray(...span);
      });
    }
    case 'levels':
      return event.universes.forEach((universe, at) =>
        levels.get(universe)?.publish(event.levels.subarray(at * UNIVERSE_SIZE, (at + 1) * UNIVERSE_SIZE)),
      );
    case 'picture':
      return picture.publish(event.frame);
    case 'preview':
      return preview.publish(event.frame);
    case 'playheads':
      return playheads.publish(event.seconds);
    case 'control':
      return control.publish(event);
  }
}
