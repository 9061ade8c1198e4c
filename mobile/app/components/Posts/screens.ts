import type {Feature, NoParams} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    MyPosts: NoParams;
  }
}

export const posts: Feature = {
  screens: {
    MyPosts: {
      path: 'my-posts',
      guard: 'user',
      load: () => import('./MyPostsScreen').then(m => m.MyPostsScreen),
    },
  },
  menu: [
    {
      place: 'account',
      screen: 'MyPosts',
      icon: 'clipboard-text-outline',
      label: {fr: 'Mes annonces', en: 'My posts'},
      order: 10,
    },
  ],
};
