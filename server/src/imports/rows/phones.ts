import {readPhone} from '@village/contract/validation/phone';

import {WARNINGS} from '../notes';
import type {RowCells} from './RowCells';

const AMID_TEXT =
  /(?<!\d)(?:(?:\+|00)(?:33|262|59[046])[\s.-]?(?:\(0\)|0)?|0)(?:[\s./-]{0,2}\d){9}(?!\d)/g;

/** A spreadsheet that took the number for a quantity dropped its 0 or its +. */
function fromQuantity(cell: string): string | null {
  const scientific = /^\d[.,]\d{8,}e\+?\d\d?$/i.test(cell);
  const digits = scientific
    ? String(Number(cell.replace(',', '.')))
    : cell.replace(/^(\d+)[.,]0{1,2}$/, '$1').replace(/[\s.,'-]/g, '');
  return /^\d{9,12}$/.test(digits)
    ? readPhone(`${digits.length === 9 ? '0' : '+'}${digits}`)
    : null;
}

export function phonesIn(cell: string): string[] {
  const alone = readPhone(cell, {short: true}) ?? fromQuantity(cell);
  if (alone) {
    return [alone];
  }
  return (cell.match(AMID_TEXT) ?? []).flatMap(
    text => readPhone(text.replaceAll('/', '')) ?? [],
  );
}

/** In Saint-Pierre-et-Miquelon, only numbers in 41 are landlines. */
const isMobile = (phone: string) =>
  /^(?:0[67]|\+\d{3}[67]|\+508(?!(?:508)?41))/.test(phone);

export function readPhones(row: RowCells): {phone?: string; landline?: string} {
  const phones = row.all('phone').flatMap(cell => {
    const found = phonesIn(cell);
    return found.length > 0 ? found : (row.warn(WARNINGS.phone(cell)) ?? []);
  });
  return {phone: phones[0], landline: phones.find(phone => !isMobile(phone))};
}
