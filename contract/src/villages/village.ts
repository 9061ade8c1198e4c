import type {Page, PageQuery} from '../api';
import type {Clock} from '../time/clock';
import type {Position} from './distance';

export interface VillageSummary extends Position {
  slug: string;
  name: string;
  insee: string;
  postcode: string | null;
  pictureUrl: string | null;
}

export interface Neighbour extends VillageSummary {
  distanceKm: number;
  clock: Clock;
}

/** What the operator writes on the village's own page. */
export interface VillageProfile {
  name: string;
  pictureUrl: string | null;
  welcome: string;
  townHallAddress: string;
  townHallPhone: string | null;
  townHallEmail: string | null;
  townHallWebsite: string | null;
  townHallHours: string | null;
}

export interface Village extends VillageSummary, VillageProfile {
  timezone: string;
  clock: Clock;
  /** The villages that it is linked with by mutual consent, nearest first. */
  neighbours: Neighbour[];
}

export interface NewVillage extends Position {
  slug: string;
  name: string;
  insee: string;
  postcode?: string | null;
  timezone?: string;
}

export interface VillageQuery extends PageQuery {
  /** Part of a name, or the start of a postcode. */
  q?: string;
}

declare module '../api' {
  interface Routes {
    'GET /villages': {query: VillageQuery; reply: Page<VillageSummary>};
    'GET /villages/:slug': {reply: Village};
    'GET /villages/:slug/queues': {reply: Record<string, number>};
    'PATCH /villages/:slug': {body: Partial<VillageProfile>; reply: Village};
  }
}
