import {WARNINGS} from '../notes';
import type {Values} from './candidate';
import {accepted} from './checked';
import type {RowCells} from './RowCells';

const MOST_SOCIAL_LINKS = 8;

const emailIn = (cell: string) =>
  cell
    .split(/[\s;,/<>():]+/)
    .filter(word => word.includes('@'))
    .map(word => accepted('email', word))
    .find(Boolean);

export function readEmail(row: RowCells): string | undefined {
  const emails = row
    .all('email')
    .map(cell => emailIn(cell) ?? row.warn(WARNINGS.email(cell)));
  // A "Contact" column often holds a number and an address together.
  return [...emails, ...row.all('phone').map(emailIn)].find(Boolean);
}

/** A page's bare name, such as "chez.paul", would pass for a web address. */
const hasHost = (word: string) => /^www\.|\//i.test(word);
const hasDomain = (word: string) => /\.[a-z]{2,}(?:[/:?#]|$)/i.test(word);

function linksIn(
  row: RowCells,
  field: 'website' | 'socialLinks',
  isLink: (word: string) => boolean,
): string[] {
  return row.all(field).flatMap(cell => {
    const links = cell
      .split(/[,;]?\s+|;(?=https?:|www\.)/i)
      .filter(isLink)
      .flatMap(word => accepted('website', word) ?? []);
    return links.length > 0 ? links : (row.warn(WARNINGS.link(cell)) ?? []);
  });
}

export function readLinks(row: RowCells): Values {
  const social = [...new Set(linksIn(row, 'socialLinks', hasHost))];
  return {
    website: linksIn(row, 'website', hasDomain)[0],
    socialLinks:
      social.length > 0 ? social.slice(0, MOST_SOCIAL_LINKS) : undefined,
  };
}
