import type {Page, PageQuery} from '../api';
import type {Target} from '../notifications/target';
import type {Position} from '../villages/distance';
import type {VillageSummary} from '../villages/village';

export const MAX_NEIGHBOURS = 30;
export const MAX_OUTSIDE_VILLAGES = 100;

export interface PlacedVillage extends VillageSummary {
  distanceKm: number;
}

/** What is going on in a village. */
export interface Bustle {
  merchants: number;
  associations: number;
  eventsThisWeek: number;
  lostAnimals: number;
}

export interface OutsideVillageInput extends Position {
  name: string;
  postcode: string | null;
  website: string | null;
  androidUrl: string | null;
  iosUrl: string | null;
}

/** A village whose app is hosted elsewhere. Its links are shown, never fetched. */
export interface OutsideVillage extends OutsideVillageInput {
  id: string;
  /** The village whose operator listed it. */
  village: string;
  distanceKm: number;
}

export interface Network {
  village: PlacedVillage & Bustle;
  neighbours: (PlacedVillage & Bustle)[];
  outside: OutsideVillage[];
}

export interface NetworkQuery extends PageQuery {
  q?: string;
}

/**
 * Where a link stands, seen from one village: `sent` and `received` are
 * invitations, and `declined` is one of ours that the other turned down or ended.
 */
export type LinkStatus = 'linked' | 'sent' | 'received' | 'declined' | 'none';

export interface VillageLink extends PlacedVillage {
  status: LinkStatus;
}

/** A neighbour's item that the operator keeps out of this village's lists. */
export interface Exclusion {
  target: Target;
  /** The item's own village. */
  village: string;
  title: string;
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/network': {reply: Network};
    'GET /villages/:slug/network/others': {
      query: NetworkQuery;
      reply: Page<PlacedVillage>;
    };
    'GET /villages/:slug/links': {reply: Page<VillageLink>};
    'PUT /villages/:slug/links/:otherSlug': {reply: VillageLink};
    'DELETE /villages/:slug/links/:otherSlug': {reply: void};
    'POST /villages/:slug/outside-villages': {
      body: OutsideVillageInput;
      reply: OutsideVillage;
    };
    'PUT /villages/:slug/outside-villages/:id': {
      body: OutsideVillageInput;
      reply: OutsideVillage;
    };
    'DELETE /villages/:slug/outside-villages/:id': {reply: void};
    'GET /villages/:slug/exclusions': {reply: Page<Exclusion>};
    'POST /villages/:slug/exclusions': {
      body: Omit<Exclusion, 'title'>;
      reply: Exclusion;
    };
    'DELETE /villages/:slug/exclusions/:target': {reply: void};
    'GET /villages/:slug/app-sheet.pdf': {reply: Uint8Array};
  }
}
