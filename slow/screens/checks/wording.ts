import type {Locator} from '@playwright/test';

import {translationKeys} from '../source';

const KEYS = new Set(translationKeys());
const LEFTOVER = /\{\{|\}\}|\bundefined\b|\bNaN\b|\[object |^[a-z]+[A-Z_]\w*$/;

/** Keys and unfilled blanks, in what is shown and in what is read aloud. */
export async function wordingFaults(
  top: Locator,
  locale: string,
): Promise<string[]> {
  const texts = await top.evaluate(root =>
    [...root.querySelectorAll('*')].flatMap(element => [
      element.childElementCount ? null : element.textContent,
      element.getAttribute('aria-label'),
      element.getAttribute('placeholder'),
      element.getAttribute('alt'),
    ]),
  );
  // A key is an English word, so only a French screen tells it from a text.
  const isKey = (text: string) => locale.startsWith('fr') && KEYS.has(text);
  return texts
    .filter(text => text && (isKey(text) || LEFTOVER.test(text)))
    .map(text => `raw text: ${text}`);
}
