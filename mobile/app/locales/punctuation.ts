/** French puts a space before "?" and inside « », where a line must not break. */
export const keepPunctuationAttached = (text: string) =>
  text.replace(/ (?=[?!:;»])/g, '\u00a0').replace(/« /g, '«\u00a0');
