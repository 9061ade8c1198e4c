import {tzOffset, tzScan} from '@date-fns/tz';
import type {Clock} from '@village/contract/time/clock';

const YEARS_BACK = 2;
const YEARS_AHEAD = 6;

const OVERSEAS_ZONES: Record<string, string> = {
  '971': 'America/Guadeloupe',
  '972': 'America/Martinique',
  '973': 'America/Cayenne',
  '974': 'Indian/Reunion',
  '975': 'America/Miquelon',
  '976': 'Indian/Mayotte',
  '977': 'America/St_Barthelemy',
  '978': 'America/Marigot',
  '986': 'Pacific/Wallis',
  '987': 'Pacific/Tahiti',
  '988': 'Pacific/Noumea',
};

export function usualTimezone(insee: string): string {
  return OVERSEAS_ZONES[insee.slice(0, 3)] ?? 'Europe/Paris';
}

export function isTimezone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone: name}));
  } catch {
    return false;
  }
}

const clocks = new Map<string, Clock>();

export function clockOf(timezone: string): Clock {
  const year = new Date().getUTCFullYear();
  const key = `${timezone} ${year}`;
  let clock = clocks.get(key);
  if (!clock) {
    const start = new Date(Date.UTC(year - YEARS_BACK, 0));
    const end = new Date(Date.UTC(year + YEARS_AHEAD, 0));
    const changes: Clock = tzScan(timezone, {start, end}).map(
      ({date, offset}) => [date.getTime(), offset],
    );
    clock = [[start.getTime(), tzOffset(timezone, start)], ...changes];
    clocks.set(key, clock);
  }
  return clock;
}
