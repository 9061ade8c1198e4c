import type {Feature} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Setup: {token?: string};
  }
}

export const setup: Feature = {
  screens: {
    Setup: {
      path: '/setup',
      load: () => import('./SetupScreen').then(m => m.SetupScreen),
    },
  },
};
