import type {Feature, NoParams} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Announcements: NoParams;
    Announcement: {id: string};
    ManagedAnnouncements: {entryId?: string};
    AnnouncementForm: {id?: string; entryId?: string};
  }
}

const row = {
  screen: 'ManagedAnnouncements',
  icon: 'bullhorn-outline',
  label: {fr: 'Actualités', en: 'Announcements'},
} as const;

export const announcements: Feature = {
  screens: {
    Announcements: {
      path: 'announcements',
      load: () =>
        import('./AnnouncementsScreen').then(m => m.AnnouncementsScreen),
    },
    Announcement: {
      path: 'announcements/:id',
      load: () =>
        import('./AnnouncementScreen').then(m => m.AnnouncementScreen),
    },
    ManagedAnnouncements: {
      path: 'managed-announcements',
      guard: 'publisher',
      load: () =>
        import('./ManagedAnnouncementsScreen').then(
          m => m.ManagedAnnouncementsScreen,
        ),
    },
    AnnouncementForm: {
      path: 'announcement-form',
      guard: 'publisher',
      load: () =>
        import('./AnnouncementFormScreen').then(m => m.AnnouncementFormScreen),
    },
  },
  menu: [
    {...row, place: 'publisher', group: 'publish', order: 20},
    {...row, place: 'console', group: 'publish', order: 22},
  ],
};
