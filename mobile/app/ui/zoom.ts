/** A picture's magnification, and how far its centre is from its frame's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface Frame {
  width: number;
  height: number;
}

export const WHOLE: Zoom = {scale: 1, x: 0, y: 0};
export const MAX_SCALE = 4;

/** Stops where the picture's edge meets the frame's. */
export function moved(zoom: Zoom, dx: number, dy: number, frame: Frame): Zoom {
  'worklet';
  const within = (offset: number, side: number) => {
    const room = (side * (zoom.scale - 1)) / 2;
    return Math.min(room, Math.max(-room, offset));
  };
  return {
    scale: zoom.scale,
    x: within(zoom.x + dx, frame.width),
    y: within(zoom.y + dy, frame.height),
  };
}

/** What is under the point, measured from the frame's corner, stays under it. */
export function magnified(
  zoom: Zoom,
  factor: number,
  point: {x: number; y: number},
  frame: Frame,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  return moved(
    {scale, x: zoom.x, y: zoom.y},
    (zoom.x + frame.width / 2 - point.x) * growth,
    (zoom.y + frame.height / 2 - point.y) * growth,
    frame,
  );
}
