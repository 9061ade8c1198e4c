/** An 800 × 600 picture: a wall, a floor from `horizon` down, then the shapes. */
export function canvas(
  wall: string,
  floor: string,
  shapes: string,
  horizon = 450,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600"
      stroke-linecap="round" stroke-linejoin="round">
    <rect width="800" height="600" fill="${wall}"/>
    <rect y="${horizon}" width="800" height="600" fill="${floor}"/>
    ${shapes}
  </svg>`;
}

/** The left half of a figure, with its reflection in the picture's middle. */
export const mirrored = (half: string) =>
  `${half}<g transform="matrix(-1 0 0 1 800 0)">${half}</g>`;

export const line = (colour: string, width: number, path: string) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

export const shape = (colour: string, path: string) =>
  `<path d="${path}" fill="${colour}"/>`;

export const oval = (
  colour: string,
  x: number,
  y: number,
  rx: number,
  ry = rx,
) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${colour}"/>`;

export const box = (
  colour: string,
  [x, y, width, height]: [number, number, number, number],
  radius = 0,
) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${colour}"/>`;

export const placed = (transform: string, shapes: string) =>
  `<g transform="${transform}">${shapes}</g>`;

export const shadow = (width: number, y = 512) =>
  oval('#00000018', 400, y, width, 20);
