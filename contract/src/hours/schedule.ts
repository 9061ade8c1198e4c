export const DAY_MINUTES = 24 * 60;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Minutes since midnight. `to` passes 1440 when the span runs into the next day. */
export type Span = [from: number, to: number];

/** Both ends included, as `MMDD` for every year or `YYYYMMDD` for one. */
export type DateRange = [from: number, to: number];

/** ISO week numbers, both ends included, taking one week in every `step`. */
export type WeekRange = [from: number, to: number, step: number];

/** The days that a rule speaks of: those that meet every field given. */
export interface Selector {
  /** Monday is 0. */
  weekdays?: number[];
  /** Which of those weekdays in the month: 1 is the first, -1 the last. */
  nth?: number[];
  /** Public holidays only. */
  holiday?: true;
  dates?: DateRange[];
  /** So many days after Easter Sunday. */
  easter?: number;
  weeks?: WeekRange[];
}

export type RuleState = 'open' | 'closed' | 'appointment' | 'unknown';

export interface Rule {
  /** The rule applies on a day that any of them selects. */
  on: Selector[];
  state: RuleState;
  /** Empty for the whole day, except that an open rule always has some. */
  spans: Span[];
  /** It joins what earlier rules say of the day, instead of replacing it. */
  adds?: true;
}

/** Opening hours as understood. Later rules win over earlier ones. */
export interface Schedule {
  rules: Rule[];
}
