import type {Feature, NoParams} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Numbers: NoParams;
    ManagedNumbers: NoParams;
    NumberForm: {id?: string};
  }
}

const row = {
  icon: 'phone-alert-outline',
  label: {fr: 'Numéros utiles', en: 'Important numbers'},
} as const;

export const numbers: Feature = {
  screens: {
    Numbers: {
      path: 'numbers',
      load: () => import('./NumbersScreen').then(m => m.NumbersScreen),
    },
    ManagedNumbers: {
      path: 'console/numbers',
      guard: 'operator',
      load: () =>
        import('./ManagedNumbersScreen').then(m => m.ManagedNumbersScreen),
    },
    NumberForm: {
      path: 'console/number',
      guard: 'operator',
      load: () => import('./NumberFormScreen').then(m => m.NumberFormScreen),
    },
  },
  menu: [
    {...row, place: 'more', group: 'village', screen: 'Numbers', order: 20},
    {
      ...row,
      place: 'console',
      group: 'directory',
      screen: 'ManagedNumbers',
      order: 40,
    },
  ],
};
