import type {Feature, NoParams} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Start: NoParams;
    ChooseVillage: NoParams;
    About: NoParams;
    VillageForm: NoParams;
  }
}

export const village: Feature = {
  screens: {
    Start: {
      path: '/',
      load: () => import('./StartScreen').then(m => m.StartScreen),
    },
    ChooseVillage: {
      path: '/villages',
      load: () =>
        import('./ChooseVillageScreen').then(m => m.ChooseVillageScreen),
    },
    About: {
      path: 'about',
      load: () => import('./AboutScreen').then(m => m.AboutScreen),
    },
    VillageForm: {
      path: 'console/village',
      guard: 'operator',
      load: () => import('./VillageFormScreen').then(m => m.VillageFormScreen),
    },
  },
  menu: [
    {
      place: 'more',
      group: 'village',
      screen: 'About',
      icon: 'home-group',
      label: {
        fr: 'Le village et sa mairie',
        en: 'The village and its town hall',
      },
      order: 50,
    },
    {
      place: 'console',
      group: 'settings',
      screen: 'VillageForm',
      icon: 'home-group',
      label: {fr: 'Page du village', en: 'Village page'},
      order: 50,
    },
  ],
};
