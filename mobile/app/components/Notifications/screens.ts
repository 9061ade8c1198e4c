import type {Feature, NoParams} from '../../navigation/feature';
import {PushEffect} from '../../notifications/PushEffect';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Notifications: NoParams;
    Topics: NoParams;
    PushComposer: NoParams;
  }
}

const topicsRow = {
  screen: 'Topics',
  icon: 'bell-outline',
  label: {fr: 'Choisir mes notifications', en: 'Notification topics'},
} as const;

export const notifications: Feature = {
  screens: {
    Notifications: {
      path: 'notifications',
      load: () =>
        import('./NotificationsScreen').then(m => m.NotificationsScreen),
    },
    Topics: {
      path: 'topics',
      load: () => import('./Topics/TopicsScreen').then(m => m.TopicsScreen),
    },
    PushComposer: {
      path: 'console/push',
      guard: 'operator',
      load: () =>
        import('./Composer/PushComposerScreen').then(m => m.PushComposerScreen),
    },
  },
  menu: [
    {...topicsRow, place: 'more', group: 'app', order: 45},
    {...topicsRow, place: 'account', order: 30},
    {
      place: 'console',
      group: 'publish',
      screen: 'PushComposer',
      icon: 'bell-ring-outline',
      label: {fr: 'Envoyer une notification', en: 'Send a push'},
      order: 48,
    },
  ],
  Effect: PushEffect,
};
