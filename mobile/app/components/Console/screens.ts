import type {Feature, NoParams} from '../../navigation/feature';
import {useQueues} from './useQueues';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Console: NoParams;
  }
}

const useWaitingCount = () =>
  Object.values(useQueues()).reduce((sum, count) => sum + count, 0);

export const operatorConsole: Feature = {
  screens: {
    Console: {
      path: 'console',
      guard: 'operator',
      load: () => import('./ConsoleScreen').then(m => m.ConsoleScreen),
    },
  },
  menu: [
    {
      place: 'more',
      screen: 'Console',
      icon: 'town-hall',
      label: {fr: 'Espace mairie', en: 'Operator console'},
      order: 1,
      useCount: useWaitingCount,
    },
  ],
};
