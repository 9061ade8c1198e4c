export const QUALITY = 0.8;

const LONGEST_SIDE = 1600;

interface Size {
  width: number;
  height: number;
}

/** Sharp on a poster, yet light enough for a poor signal. Never enlarges. */
export function uploadSize({width, height}: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return {width: scaled(width), height: scaled(height)};
}
