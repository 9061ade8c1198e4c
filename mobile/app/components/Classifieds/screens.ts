import type {Feature} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Ad: {id: string};
    AdForm: {id?: string};
  }
}

export const classifieds: Feature = {
  screens: {
    Ad: {
      path: 'classifieds/:id',
      load: () => import('./AdScreen').then(m => m.AdScreen),
    },
    AdForm: {
      path: 'ad-form',
      guard: 'user',
      load: () => import('./AdFormScreen').then(m => m.AdFormScreen),
    },
  },
};
