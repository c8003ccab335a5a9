// Pinch and pan geometry. Coordinates are relative to the centre of the viewport.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The image is scaled about its centre, then translated by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 4;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The midpoint and distance of the first two touches. The distance of a single touch is 0. */
function measureTouches([first = { x: 0, y: 0 }, second = first]: readonly Point[]) {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Keeps the image point under the touches fixed as they move from `previous` to `current`. */
export function applyTouchMove(
  zoom: Zoom,
  previous: readonly Point[],
  current: readonly Point[],
): Zoom {
  if (previous.length !== current.length) return zoom;
  const from = measureTouches(previous);
  const to = measureTouches(current);
  const pinchRatio = from.distance > 0 ? to.distance / from.distance : 1;
  const scale = clampValue(zoom.scale * pinchRatio, 1, MAX_ZOOM_SCALE);
  return {
    scale,
    x: to.x - ((from.x - zoom.x) * scale) / zoom.scale,
    y: to.y - ((from.y - zoom.y) * scale) / zoom.scale,
  };
}

/** Limits the translation to the overflow of `image`, which fits `viewport` at scale 1. */
export function clampTranslation({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}
