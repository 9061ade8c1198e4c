import type {Feature, NoParams} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Import: NoParams;
    ImportReview: {id: string};
  }
}

export const importing: Feature = {
  screens: {
    Import: {
      path: 'console/import',
      guard: 'operator',
      load: () => import('./ImportScreen').then(m => m.ImportScreen),
    },
    ImportReview: {
      path: 'console/import/:id',
      guard: 'operator',
      load: () => import('./Review/ReviewScreen').then(m => m.ReviewScreen),
    },
  },
  menu: [
    {
      place: 'console',
      group: 'directory',
      screen: 'Import',
      icon: 'file-import-outline',
      label: {fr: 'Importer et exporter', en: 'Import and export'},
      order: 20,
    },
  ],
};
