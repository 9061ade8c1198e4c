import {WEEKDAY_FIELDS} from '@village/contract/imports/imports';

import {oneLine, type RowCells} from './RowCells';

const DAYS = 'Lundi Mardi Mercredi Jeudi Vendredi Samedi Dimanche'.split(' ');

const isClosed = (cell: string) =>
  /^(?:ferm[ée]e?|closed|off|non|no)$/i.test(cell);
const isOneTime = (cell: string) =>
  /^\d\d?(?:\s?[h:]\s?(?:\d\d)?)?(?::00)?$/i.test(cell);

/** A day's columns are its half-days, or its opening and closing times in turn. */
function dayHours(cells: string[]): string {
  const open = cells.filter(cell => !isClosed(cell)).map(oneLine);
  if (open.length === 0) {
    return 'fermé';
  }
  if (open.length % 2 === 0 && open.every(isOneTime)) {
    return open
      .map(time => time.replace(/(:\d\d):00$/, '$1').replace(/^\d+$/, '$&h'))
      .map((time, index) => (index % 2 ? `-${time}` : ` et ${time}`))
      .join('')
      .slice(' et '.length);
  }
  return open.join(' et ');
}

/** The hours as one text in everyday French, which the entry then reads as typed hours. */
export function readHoursText(row: RowCells): string {
  const week = WEEKDAY_FIELDS.flatMap((field, day) => {
    const cells = row.all(field);
    return cells.length > 0 ? `${DAYS[day]} ${dayHours(cells)}` : [];
  });
  const closedDays = oneLine(row.first('closedDays'));
  return [
    ...week,
    ...new Set(row.all('hours')),
    /^(?:|oui|non|yes|no)$/i.test(closedDays)
      ? ''
      : `Fermé ${closedDays.replace(/^ferm[ée]\s+/i, '')}`,
  ]
    .filter(Boolean)
    .join(' ; ');
}
