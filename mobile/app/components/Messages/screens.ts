import type {PostType} from '@village/contract/posts/post';

import type {Feature} from '../../navigation/feature';
import {useUnreadMessages} from './useUnreadMessages';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Inbox: {itemId?: string};
    Conversation: {id: string};
    FirstMessage: {type: PostType; id: string};
  }
}

const row = {
  screen: 'Inbox',
  icon: 'message-text-outline',
  label: {fr: 'Messages', en: 'Messages'},
  useCount: useUnreadMessages,
} as const;

export const messages: Feature = {
  screens: {
    Inbox: {
      path: 'messages',
      guard: 'user',
      load: () => import('./InboxScreen').then(m => m.InboxScreen),
    },
    Conversation: {
      path: 'messages/:id',
      guard: 'user',
      load: () =>
        import('./ConversationScreen').then(m => m.ConversationScreen),
    },
    FirstMessage: {
      path: 'write/:type/:id',
      load: () =>
        import('./FirstMessageScreen').then(m => m.FirstMessageScreen),
    },
  },
  menu: [
    {...row, place: 'more', order: 5},
    {...row, place: 'account', order: 15},
  ],
};
