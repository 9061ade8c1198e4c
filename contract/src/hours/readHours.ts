import {fold} from '../text/fold';
import {opensDoors} from './dayPlan';
import {readFrench} from './french/readFrench';
import {readOsm} from './osm/readOsm';
import {Unreadable} from './scanner';
import type {Schedule} from './schedule';

const LONGEST_TEXT = 2000;
const MOST_SELECTORS = 200;

function tidy(text: string): string {
  return fold(text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2018\u2019`]/g, "'")
    .replace(/\s+/g, blank => (/[\r\n]/.test(blank) ? '\n' : ' '))
    .trim();
}

/**
 * Understands OpenStreetMap syntax or everyday French. Gives null unless every
 * word is understood and the text says when the doors are open.
 */
export function readHours(text: string): Schedule | null {
  if (text.length > LONGEST_TEXT) {
    return null;
  }
  const tidied = tidy(text);
  for (const read of [readOsm, readFrench]) {
    try {
      const rules = read(tidied);
      const selectors = rules.reduce((sum, rule) => sum + rule.on.length, 0);
      return rules.some(opensDoors) && selectors <= MOST_SELECTORS
        ? {rules}
        : null;
    } catch (error) {
      if (!(error instanceof Unreadable)) {
        throw error;
      }
    }
  }
  return null;
}
