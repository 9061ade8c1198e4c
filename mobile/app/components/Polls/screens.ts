import type {Feature, NoParams} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Polls: NoParams;
    Poll: {id: string};
    PollForm: {id?: string};
  }
}

const row = {
  screen: 'Polls',
  icon: 'poll',
  label: {fr: 'Sondages', en: 'Polls'},
} as const;

export const polls: Feature = {
  screens: {
    Polls: {
      path: 'polls',
      load: () => import('./PollsScreen').then(m => m.PollsScreen),
    },
    Poll: {
      path: 'polls/:id',
      load: () => import('./PollScreen').then(m => m.PollScreen),
    },
    PollForm: {
      path: 'console/poll',
      guard: 'operator',
      load: () => import('./PollFormScreen').then(m => m.PollFormScreen),
    },
  },
  menu: [
    {...row, place: 'more', group: 'village', order: 30},
    {...row, place: 'console', group: 'publish', order: 45},
  ],
};
