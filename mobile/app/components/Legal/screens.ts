import {LEGAL_PAGES, LEGAL_TITLES} from '@village/contract/legal/page';

import type {Feature, NoParams} from '../../navigation/feature';
import {LEGAL_ICONS} from './icons';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Legal: {page: string};
    LegalPages: NoParams;
    LegalForm: {page: string};
  }
}

export const legal: Feature = {
  screens: {
    Legal: {
      path: 'legal/:page',
      load: () => import('./LegalScreen').then(m => m.LegalScreen),
    },
    LegalPages: {
      path: 'console/legal',
      guard: 'operator',
      load: () => import('./LegalPagesScreen').then(m => m.LegalPagesScreen),
    },
    LegalForm: {
      path: 'console/legal/:page',
      guard: 'operator',
      load: () => import('./LegalFormScreen').then(m => m.LegalFormScreen),
    },
  },
  menu: [
    ...LEGAL_PAGES.map(
      (page, index) =>
        ({
          place: 'more',
          group: 'app',
          screen: 'Legal',
          params: {page},
          icon: LEGAL_ICONS[page],
          label: LEGAL_TITLES[page],
          order: 60 + index,
        }) as const,
    ),
    {
      place: 'console',
      group: 'settings',
      screen: 'LegalPages',
      icon: 'scale-balance',
      label: {fr: 'Pages légales', en: 'Legal pages'},
      order: 75,
    },
  ],
};
