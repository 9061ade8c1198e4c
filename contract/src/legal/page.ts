import type {Instant} from '../api';
import type {Localised} from '../language';

export const LEGAL_TITLES = {
  terms: {fr: 'Conditions d’utilisation', en: 'Terms of use'},
  privacy: {fr: 'Données personnelles', en: 'Privacy'},
  contact: {fr: 'Contact', en: 'Contact'},
} satisfies Record<string, Localised>;

export type LegalPageName = keyof typeof LEGAL_TITLES;

export const LEGAL_PAGES = Object.keys(LEGAL_TITLES) as LegalPageName[];

export const MAX_LEGAL_LENGTH = 20_000;

export function isLegalPage(name: string): name is LegalPageName {
  return LEGAL_PAGES.includes(name as LegalPageName);
}

export interface LegalPage {
  village: string;
  page: LegalPageName;
  /** `en` is empty when the operator wrote in French only. */
  text: Localised;
  /** Null while the page holds the default text. */
  editedAt: Instant | null;
}

declare module '../api' {
  interface Routes {
    'GET /villages/:slug/legal/:page': {reply: LegalPage};
    'PUT /villages/:slug/legal/:page': {body: Localised; reply: LegalPage};
    'DELETE /villages/:slug/legal/:page': {reply: void};
  }
}
