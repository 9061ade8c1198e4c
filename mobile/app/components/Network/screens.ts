import type {Feature, NoParams} from '../../navigation/feature';
import {OfflineVillagesEffect} from './OfflineVillagesEffect';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Network: NoParams;
    Neighbours: NoParams;
    OutsideVillageForm: {id?: string};
    AppSheet: NoParams;
  }
}

export const network: Feature = {
  screens: {
    Network: {
      path: 'network',
      load: () => import('./NetworkScreen').then(m => m.NetworkScreen),
    },
    Neighbours: {
      path: 'console/neighbours',
      guard: 'operator',
      load: () =>
        import('./Console/NeighboursScreen').then(m => m.NeighboursScreen),
    },
    OutsideVillageForm: {
      path: 'console/outside-village',
      guard: 'operator',
      load: () =>
        import('./Console/OutsideVillageScreen').then(
          m => m.OutsideVillageScreen,
        ),
    },
    AppSheet: {
      path: 'console/app-sheet',
      guard: 'operator',
      load: () =>
        import('./Console/AppSheetScreen').then(m => m.AppSheetScreen),
    },
  },
  menu: [
    {
      place: 'more',
      group: 'village',
      screen: 'Network',
      icon: 'earth',
      label: {fr: 'Villages voisins', en: 'Nearby villages'},
      order: 40,
    },
    {
      place: 'console',
      group: 'waiting',
      screen: 'Neighbours',
      icon: 'earth',
      label: {fr: 'Villages voisins', en: 'Neighbouring villages'},
      order: 55,
      queue: 'neighbours',
    },
    {
      place: 'console',
      group: 'settings',
      screen: 'AppSheet',
      icon: 'qrcode',
      label: {fr: 'Affiche de l’application', en: 'Poster for the app'},
      order: 60,
    },
  ],
  Effect: OfflineVillagesEffect,
};
