const endsInsideCharacter = (text: string) =>
  /[\ud800-\udbff]/.test(text.slice(-1));

/** Cuts a text into parts of at most `size` units, never inside an emoji. */
export function splitText(text: string, size: number): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const cut = text.slice(start, start + size);
    const part =
      cut.length > 1 && endsInsideCharacter(cut) ? cut.slice(0, -1) : cut;
    parts.push(part);
    start += part.length;
  }
  return parts;
}
