import type {Feature} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    ClubPage: {entryId: string};
    MembershipForm: {entryId: string};
    /** `index` is the position in the entry's list; without it, the form adds. */
    ActivityForm: {entryId: string; index?: string};
    VolunteerCallForm: {entryId: string; index?: string};
  }
}

export const clubs: Feature = {
  screens: {
    ClubPage: {
      path: 'publisher/:entryId/club',
      guard: 'publisher',
      load: () => import('./ClubPageScreen').then(m => m.ClubPageScreen),
    },
    MembershipForm: {
      path: 'publisher/:entryId/membership',
      guard: 'publisher',
      load: () =>
        import('./MembershipFormScreen').then(m => m.MembershipFormScreen),
    },
    ActivityForm: {
      path: 'publisher/:entryId/activity',
      guard: 'publisher',
      load: () =>
        import('./ActivityFormScreen').then(m => m.ActivityFormScreen),
    },
    VolunteerCallForm: {
      path: 'publisher/:entryId/volunteers',
      guard: 'publisher',
      load: () =>
        import('./VolunteerCallFormScreen').then(
          m => m.VolunteerCallFormScreen,
        ),
    },
  },
};
