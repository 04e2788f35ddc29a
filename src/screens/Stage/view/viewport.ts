import { clamp } from '../../../colour/maths';
import type { PictureBox, Point } from '../../../model/box';
import type { Fixture } from '../../../model/types';
import type { Size } from '../../../show/media/sizes';

/** What each drawing over the picture is given. */
export interface LayerProps {
  fixtures: Fixture[];
  picture: PictureBox;
  size: Size;
}

/** `x` and `y` are the place in the picture, 0–1, that lies at the view's centre. */
interface Zoom extends Point {
  scale: number;
}

interface Viewport extends Size {
  /** The picture's width over its height. */
  aspect: number;
}

export const FITTED: Zoom = { scale: 1, x: 0.5, y: 0.5 };

/** More fixtures than this are too many to number, or to draw again on every frame. */
export const CROWD = 150;

/** Room for the handles of a fixture at the picture's edge. */
export const MARGIN = 8;

/** Below 1, a turned fixture's corners beyond the picture come into reach. */
const SCALES = { min: 0.5, max: 16 };

export function pictureBox(viewport: Viewport, { scale, x, y }: Zoom): PictureBox {
  const width = scale * Math.min(viewport.width - 2 * MARGIN, (viewport.height - 2 * MARGIN) * viewport.aspect);
  const height = width / viewport.aspect;
  return { x: viewport.width / 2 - x * width, y: viewport.height / 2 - y * height, width, height };
}

/** Slides the picture, but never away from an edge of the view that it could cover. */
export function panned(viewport: Viewport, zoom: Zoom, by: Point): Zoom {
  const picture = pictureBox(viewport, zoom);
  const slide = (place: number, distance: number, side: keyof Size) => {
    const reach = Math.min(0.5, (viewport[side] / 2 - MARGIN) / picture[side]);
    return clamp(place - distance / picture[side], reach, 1 - reach);
  };
  return { scale: zoom.scale, x: slide(zoom.x, by.x, 'width'), y: slide(zoom.y, by.y, 'height') };
}

/** What lies under `about` stays there. */
export function zoomed(viewport: Viewport, zoom: Zoom, factor: number, about: Point): Zoom {
  const scale = clamp(zoom.scale * factor, SCALES.min, SCALES.max);
  const shrink = 1 - scale / zoom.scale;
  const by = { x: (about.x - viewport.width / 2) * shrink, y: (about.y - viewport.height / 2) * shrink };
  return panned(viewport, { ...zoom, scale }, by);
}
