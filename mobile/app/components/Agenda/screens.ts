import type {Feature} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface TabParams {
    Agenda: {when?: 'upcoming' | 'past'};
  }
  interface ScreenParams {
    Event: {id: string};
    ManagedEvents: {entryId?: string};
    /** `id` edits an event, and `copyOf` starts a new one from it. */
    EventForm: {id?: string; copyOf?: string; entryId?: string};
  }
}

const row = {
  screen: 'ManagedEvents',
  icon: 'calendar-month-outline',
  label: {fr: 'Événements', en: 'Events'},
} as const;

export const agenda: Feature = {
  screens: {
    Event: {
      path: 'events/:id',
      load: () => import('./EventDetail/EventScreen').then(m => m.EventScreen),
    },
    ManagedEvents: {
      path: 'managed-events',
      guard: 'publisher',
      load: () =>
        import('./ManagedEventsScreen').then(m => m.ManagedEventsScreen),
    },
    EventForm: {
      path: 'event-form',
      guard: 'publisher',
      load: () => import('./EventFormScreen').then(m => m.EventFormScreen),
    },
  },
  menu: [
    {...row, place: 'publisher', group: 'publish', order: 10},
    {...row, place: 'console', group: 'publish', order: 24},
  ],
};
