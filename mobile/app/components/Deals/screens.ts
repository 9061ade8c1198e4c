import type {Feature, NoParams} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Deals: NoParams;
    Deal: {id: string};
    ManagedDeals: {entryId?: string};
    DealForm: {id?: string; entryId?: string};
  }
}

const row = {
  icon: 'tag-heart-outline',
  label: {fr: 'Bons plans', en: 'Deals'},
} as const;

export const deals: Feature = {
  screens: {
    Deals: {
      path: 'deals',
      load: () => import('./DealsScreen').then(m => m.DealsScreen),
    },
    Deal: {
      path: 'deals/:id',
      load: () => import('./DealScreen').then(m => m.DealScreen),
    },
    ManagedDeals: {
      path: 'managed-deals',
      guard: 'publisher',
      load: () =>
        import('./ManagedDealsScreen').then(m => m.ManagedDealsScreen),
    },
    DealForm: {
      path: 'deal-form',
      guard: 'publisher',
      load: () => import('./DealFormScreen').then(m => m.DealFormScreen),
    },
  },
  menu: [
    {...row, place: 'more', group: 'village', screen: 'Deals', order: 10},
    {
      ...row,
      place: 'publisher',
      group: 'publish',
      screen: 'ManagedDeals',
      order: 40,
    },
    {
      ...row,
      place: 'console',
      group: 'publish',
      screen: 'ManagedDeals',
      order: 35,
    },
  ],
};
