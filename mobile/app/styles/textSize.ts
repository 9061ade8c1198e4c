/** A length that grows with the reader's text size. A phone scales text itself. */
export function textSize(points: number): number {
  return points;
}
