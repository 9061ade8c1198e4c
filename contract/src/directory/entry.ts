import type {Day, Instant, Page, ScopeQuery} from '../api';
import type {Schedule} from '../hours/schedule';
import type {CategoryId} from './categories';

export type EntryKind = 'merchant' | 'association';

export const MAX_ENTRIES_PER_VILLAGE = 5000;
export const RESTORE_DAYS = 30;

/** Something that an association offers every week. */
export interface Activity {
  name: string;
  /** Monday is 0. Null when the day varies. */
  weekday: number | null;
  /** `HH:MM`, on the village's clock. */
  startTime: string | null;
  endTime: string | null;
  place: string;
  minAge: number | null;
  maxAge: number | null;
  /** As the club words it: "90 € l'année". */
  price: string;
  trialOffered: boolean;
  pausedInSchoolHolidays: boolean;
}

export interface VolunteerCall {
  text: string;
  /** The last day on which it shows. */
  until: Day;
}

/** Days on which the entry is closed whatever its hours say, both included. */
export interface Closure {
  from: Day;
  until: Day;
}

/** The fields of an entry that people edit. */
export interface EntryFields {
  kind: EntryKind;
  name: string;
  category: CategoryId;
  /** The trade in the entry's own words, shown in place of the category's label. */
  trade: string | null;
  description: string;
  address: string;
  lat: number | null;
  lng: number | null;
  phone: string | null;
  email: string | null;
  website: string | null;
  socialLinks: string[];
  hours: string | null;
  closure: Closure | null;
  logoUrl: string | null;
  /** An inactive entry shows only to the operator and its publishers. */
  active: boolean;
  /** It has agreed to keep found objects. */
  dropOffPoint: boolean;
  howToJoin: string;
  /** As the club words it: "15 €, gratuit pour les enfants". */
  yearlyFee: string;
  rna: string | null;
  activities: Activity[];
  volunteerCalls: VolunteerCall[];
}

export interface Entry extends EntryFields {
  id: string;
  /** The village's slug. */
  village: string;
  /** `hours` as understood, or null when they are only shown as typed. */
  schedule: Schedule | null;
  hoursConfirmedAt: Instant | null;
  /** The open data set to credit. */
  credit: 'osm' | 'rna' | null;
  /** The national register lists the association as dissolved. */
  dissolved: boolean;
  updatedAt: Instant;
}

/** `category` also takes a label as people type it. */
export type EntryInput = Partial<Omit<EntryFields, 'category'>> &
  Pick<EntryFields, 'kind' | 'name'> & {category: string};

export interface ManagedEntry extends Entry {
  deletedAt: Instant | null;
}

export interface EntryQuery extends ScopeQuery {
  kind?: EntryKind;
  q?: string;
  openAt?: Instant;
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/entries': {query: EntryQuery; reply: Page<Entry>};
    'POST /villages/:slug/entries': {body: EntryInput; reply: Entry};
    'GET /villages/:slug/entries/:id': {reply: Entry};
    'PATCH /villages/:slug/entries/:id': {
      body: Partial<EntryInput>;
      reply: Entry;
    };
    'DELETE /villages/:slug/entries/:id': {reply: void};
    'POST /villages/:slug/entries/:id/restore': {reply: Entry};
    'GET /villages/:slug/managed-entries': {reply: Page<ManagedEntry>};
  }
}
