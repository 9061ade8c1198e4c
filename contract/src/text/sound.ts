/** One spelling for the folded words that sound alike in French: "colier", "telefone". */
export function soundOf(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/e?au/g, 'o')
    .replace(/y/g, 'i')
    .replace(/qu|ck/g, 'k')
    .replace(/(...)(?:er|ez)$/, '$1e')
    .replace(/([a-z])\1/g, '$1');
}
