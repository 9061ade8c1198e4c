import {strToU8, zipSync} from 'fflate';

const SHEETS = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(value, column, line) {
  const place = `${String.fromCharCode(65 + column)}${line}`;
  if (typeof value === 'number') {
    return `<c r="${place}"><v>${value}</v></c>`;
  }
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return text && `<c r="${place}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function rowsXml(rows) {
  return rows
    .map((cells, index) => {
      const xml = cells.map((cell, at) => cellXml(cell, at, index + 1));
      return `<row r="${index + 1}">${xml.join('')}</row>`;
    })
    .join('');
}

/** An XLSX file from each sheet's rows, or from the XML of its rows. */
export function workbook(sheets, merges = []) {
  const merged = merges.map(ref => `<mergeCell ref="${ref}"/>`).join('');
  const each = xmlOf => Object.keys(sheets).map(xmlOf).join('');
  const files = {
    'xl/workbook.xml': `<workbook xmlns="${SHEETS}" xmlns:r="${RELATIONS}"><sheets>${each(
      (name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="r${n}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      (_, n) =>
        `<Relationship Id="r${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n + 1}.xml"/>`,
    )}</Relationships>`,
  };
  Object.values(sheets).forEach((rows, n) => {
    const xml = typeof rows === 'string' ? rows : rowsXml(rows);
    files[`xl/worksheets/sheet${n + 1}.xml`] =
      `<worksheet xmlns="${SHEETS}"><sheetData>${xml}</sheetData><mergeCells>${merged}</mergeCells></worksheet>`;
  });
  const parts = Object.entries(files).map(([name, xml]) => [
    name,
    strToU8(xml),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(parts)));
}
