export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
export type Zoom = Record<'scale' | 'x' | 'y', number>;

/** The whole image fits the viewport. */
export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 4;

// A worklet cannot call lodash.
function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Keeps the pixel under `focalPoint`, which is relative to the viewport's top-left corner, in position. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Size): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX + ((zoom.x - focalX) * scale) / zoom.scale,
    y: focalY + ((zoom.y - focalY) * scale) / zoom.scale,
  };
}

/** Limits the offset so that, on each axis, the image either covers the viewport or is centred in it. */
export function clampOffset({ scale, x, y }: Zoom, aspectRatio: number, viewport: Size): Zoom {
  'worklet';
  const imageWidth = scale * Math.min(viewport.width, viewport.height * aspectRatio);
  const maxX = Math.max(0, imageWidth - viewport.width) / 2;
  const maxY = Math.max(0, imageWidth / aspectRatio - viewport.height) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
