/** A phone ships its fonts, and takes one family only. */
export function fontStack(family: string): string {
  return family;
}
