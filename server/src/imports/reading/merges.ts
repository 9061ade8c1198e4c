import {unzipSync} from 'fflate';

/** Cells merged down a column, by indexes from 0. */
export interface Merge {
  column: number;
  top: number;
  bottom: number;
}

const tagsIn = (xml: string, name: string) =>
  xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];

const attribute = (tag: string, name: string) =>
  new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

function mergeOf(tag: string): Merge[] {
  const [, letters = '', top = 0, bottom = 0] =
    /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(attribute(tag, 'ref')) ?? [];
  const column = [...letters].reduce(
    (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  return top === bottom
    ? []
    : [{column: column - 1, top: Number(top) - 1, bottom: Number(bottom) - 1}];
}

/** The merges of each worksheet, in the workbook's order: the reader leaves them out. */
export function readMerges(workbook: Buffer): Merge[][] {
  const parts = unzipSync(workbook, {
    filter: ({name}) =>
      /^xl\/(?:_rels\/)?workbook|^xl\/worksheets\//.test(name),
  });
  const textOf = (path: string, from = '<') => {
    const part = parts[path] ?? new Uint8Array();
    const bytes = Buffer.from(part.buffer, part.byteOffset, part.length);
    const start = bytes.indexOf(from);
    return start < 0 ? '' : bytes.toString('utf8', start);
  };
  const links = tagsIn(textOf('xl/_rels/workbook.xml.rels'), 'Relationship');
  return tagsIn(textOf('xl/workbook.xml'), 'sheet').map(sheet => {
    const link = links.find(
      tag => attribute(tag, 'Id') === attribute(sheet, 'id'),
    );
    const path = attribute(link ?? '', 'Target').replace(/^\/xl\//, '');
    const xml = textOf(`xl/${path}`, 'mergeCells');
    return tagsIn(xml, 'mergeCell').flatMap(mergeOf);
  });
}
