import {wordsOf} from '@village/contract/text/fold';

import type {Commune} from '../table';

/** Registers file Paris, Lyon and Marseille under their arrondissements. */
const ARRONDISSEMENTS: Record<string, RegExp> = {
  '75056': /^751\d\d$/,
  '69123': /^6938\d$/,
  '13055': /^132\d\d$/,
};

/** An INSEE code as a spreadsheet leaves it: "1001", "48 061", "48061.0". */
function codeIn(cell: string): string | null {
  const code = cell
    .toUpperCase()
    .replace(/[.,]0+$/, '')
    .replace(/[\s.,']/g, '')
    .replace(/^\d{4}$/, '0$&');
  return /^\d[\dAB]\d{3}$/.test(code) && code !== '00000' ? code : null;
}

const townKey = (town: string) =>
  wordsOf(town)
    .map(word => word.replace(/^st(e?)$/, 'saint$1'))
    .filter(word => !/^(?:\d+|cedex|le|la|les|l)$/.test(word))
    .join(' ');

/** Also true of a short form: "Florac" for Florac Trois Rivières. */
function isTownOf(commune: Commune, town: string): boolean {
  return `${townKey(commune.name)} `.startsWith(`${townKey(town)} `);
}

/** By its code; a row with none goes by its town's name, when it has one. */
export function isInCommune(
  commune: Commune,
  inseeCell: string,
  town: string,
): boolean {
  const code = codeIn(inseeCell);
  if (code) {
    return (
      code === commune.insee ||
      (ARRONDISSEMENTS[commune.insee]?.test(code) ?? false)
    );
  }
  return !town || isTownOf(commune, town);
}
