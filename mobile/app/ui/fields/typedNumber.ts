import type {Language} from '@village/contract/language';

export interface NumberShape {
  decimals: number;
  /** 100 when euros are typed and cents are held. */
  scale: number;
}

const NUMBER = /^[-+]?(?:\d+|(?=\.\d))(?:\.(\d*))?$/;

/** Null when nothing is typed; NaN, which every schema refuses, when unreadable. */
export function readNumber(text: string, {decimals, scale}: NumberShape) {
  // In "12€50" the sign stands for the comma.
  const plain = text
    .replace(/\s/g, '')
    .replace(/^€|€$|euros?$/i, '')
    .replace(/[,€]/, '.');
  if (plain === '') {
    return null;
  }
  const match = NUMBER.exec(plain);
  if (!match) {
    return NaN;
  }
  if (decimals > 0 && scale === 1) {
    return Number(plain);
  }
  // Rounding would turn the English "1,000" into 1.
  return (match[1] ?? '').length > decimals
    ? NaN
    : Math.round(Number(plain) * scale);
}

export function writeNumber(
  value: number | null,
  {decimals, scale}: NumberShape,
  language: Language,
): string {
  if (value === null || Number.isNaN(value)) {
    return '';
  }
  const shown = value / scale;
  const isPadded = scale > 1 && !Number.isInteger(shown);
  const text = isPadded ? shown.toFixed(decimals) : String(shown);
  return language === 'fr' ? text.replace('.', ',') : text;
}
