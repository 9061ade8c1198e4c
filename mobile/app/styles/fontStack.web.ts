/** The system's font stands in while ours is on its way. */
export function fontStack(family: string): string {
  return `${family}, system-ui, sans-serif`;
}
