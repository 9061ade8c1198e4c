import type {Feature, NoParams} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    SuggestCorrection: {id: string};
    Corrections: NoParams;
    EntriesToReview: NoParams;
  }
}

export const upkeep: Feature = {
  screens: {
    SuggestCorrection: {
      path: 'directory/:id/correct',
      guard: 'user',
      load: () => import('./SuggestScreen').then(m => m.SuggestScreen),
    },
    Corrections: {
      path: 'console/corrections',
      guard: 'operator',
      load: () => import('./CorrectionsScreen').then(m => m.CorrectionsScreen),
    },
    EntriesToReview: {
      path: 'console/entries-to-check',
      guard: 'operator',
      load: () => import('./ReviewScreen').then(m => m.ReviewScreen),
    },
  },
  menu: [
    {
      place: 'console',
      group: 'waiting',
      screen: 'Corrections',
      icon: 'file-document-edit-outline',
      label: {fr: 'Corrections proposées', en: 'Suggested corrections'},
      order: 14,
      queue: 'corrections',
    },
    {
      place: 'console',
      group: 'directory',
      screen: 'EntriesToReview',
      icon: 'clipboard-check-outline',
      label: {fr: 'Fiches à vérifier', en: 'Entries to check'},
      order: 15,
    },
  ],
};
