/** Longer than any field, so that a cut here is always reported later. */
const LONGEST_CELL = 5000;

const PLACEHOLDER =
  /^(?:[–—?/.]|-+|_+|n\/a|#n\/a|null|nan|none|n\.?c\.?|n[ée]ant|aucune?|\[nd\]|non (?:renseign|communiqu)[ée]e?|#[a-z/0]+[!?])$/i;

function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return /^[=+\-@]/.test(bare) || PLACEHOLDER.test(bare);
}

/** Keeps a text from being run as a formula, or read back as an empty cell. */
export function guardCell(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

/** A cell's text without its padding, guard or stand-in for "empty". */
export function cleanCell(raw: string): string {
  const text = raw
    .slice(0, LONGEST_CELL)
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])\p{Cc}|[\u200b\u00ad\ufeff]/gu, '')
    .trim();
  if (PLACEHOLDER.test(text)) {
    return '';
  }
  if (text.startsWith("'") && needsGuard(text)) {
    return text.slice(1);
  }
  // Exports write ="0261910001" to keep a leading zero.
  return text.replace(/^="(\d+)"$/, '$1');
}

export const filledCount = (cells: string[]) => cells.filter(Boolean).length;
