import type {Localised} from '@village/contract/language';

/** The headings of the menus, in the order shown. */
export const MENU_GROUPS = {
  waiting: {fr: 'À traiter', en: 'Waiting for you'},
  publish: {fr: 'Publier', en: 'Publish'},
  directory: {fr: 'Annuaire et numéros', en: 'Directory and numbers'},
  village: {fr: 'Au village', en: 'In the village'},
  settings: {fr: 'Réglages', en: 'Settings'},
  app: {fr: 'L’application', en: 'The app'},
} satisfies Record<string, Localised>;

export type MenuGroup = keyof typeof MENU_GROUPS;
