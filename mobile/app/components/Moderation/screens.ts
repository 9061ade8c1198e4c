import type {Feature, NoParams} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    ReportQueue: NoParams;
    Bars: NoParams;
    Blocks: NoParams;
  }
}

export const moderation: Feature = {
  screens: {
    ReportQueue: {
      path: 'console/reports',
      guard: 'operator',
      load: () => import('./Queue/QueueScreen').then(m => m.QueueScreen),
    },
    Bars: {
      path: 'console/bars',
      guard: 'operator',
      load: () => import('./BarsScreen').then(m => m.BarsScreen),
    },
    Blocks: {
      path: 'blocks',
      guard: 'user',
      load: () => import('./BlocksScreen').then(m => m.BlocksScreen),
    },
  },
  menu: [
    {
      place: 'console',
      group: 'waiting',
      screen: 'ReportQueue',
      icon: 'flag-outline',
      label: {fr: 'Signalements', en: 'Reports'},
      order: 11,
      queue: 'reports',
    },
    {
      place: 'console',
      group: 'settings',
      screen: 'Bars',
      icon: 'account-lock-outline',
      label: {fr: 'Comptes suspendus', en: 'Barred accounts'},
      order: 72,
    },
    {
      place: 'account',
      screen: 'Blocks',
      icon: 'account-cancel-outline',
      label: {fr: 'Personnes bloquées', en: 'Blocked people'},
      order: 35,
    },
  ],
};
