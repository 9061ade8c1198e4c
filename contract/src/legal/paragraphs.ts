export interface Paragraph {
  kind: 'heading' | 'bullet' | 'plain';
  text: string;
}

function readLine(line: string): Paragraph {
  const [mark = '', hashes] = /^(?:(#+)\s*|[-•]\s+)/.exec(line) ?? [];
  const text = line.slice(mark.length);
  if (!mark) {
    return {kind: 'plain', text};
  }
  return {kind: hashes ? 'heading' : 'bullet', text};
}

/** One paragraph a line: `#` opens a heading, and `- ` a bullet. */
export function paragraphsOf(text: string): Paragraph[] {
  return text
    .split('\n')
    .map(line => readLine(line.trim()))
    .filter(paragraph => paragraph.text !== '');
}
