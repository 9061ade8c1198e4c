import type {Feature, NoParams} from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface ScreenParams {
    PublisherSpace: {entryId?: string};
    RequestAccess: {entryId?: string};
    PublisherRequests: NoParams;
    Publishers: {entryId: string};
    Operators: NoParams;
    Invitation: {token?: string};
  }
}

const loadTeam = () => import('./TeamScreen').then(m => m.TeamScreen);

export const publishers: Feature = {
  screens: {
    PublisherSpace: {
      path: 'publisher',
      guard: 'publisher',
      load: () =>
        import('./PublisherSpaceScreen').then(m => m.PublisherSpaceScreen),
    },
    RequestAccess: {
      path: 'account/publisher-access',
      guard: 'user',
      load: () =>
        import('./RequestAccessScreen').then(m => m.RequestAccessScreen),
    },
    PublisherRequests: {
      path: 'console/publisher-requests',
      guard: 'operator',
      load: () => import('./RequestsScreen').then(m => m.RequestsScreen),
    },
    Publishers: {
      path: 'publisher/:entryId/team',
      guard: 'publisher',
      load: loadTeam,
    },
    Operators: {path: 'console/operators', guard: 'operator', load: loadTeam},
    Invitation: {
      path: 'invitation',
      load: () => import('./InvitationScreen').then(m => m.InvitationScreen),
    },
  },
  menu: [
    {
      place: 'more',
      screen: 'PublisherSpace',
      icon: 'bullhorn-outline',
      label: {fr: 'Espace responsable', en: 'Publisher space'},
      order: 1,
    },
    {
      place: 'account',
      screen: 'RequestAccess',
      icon: 'store-edit-outline',
      label: {fr: 'Demander à gérer une fiche', en: 'Request publisher access'},
      order: 40,
    },
    {
      place: 'console',
      group: 'waiting',
      screen: 'PublisherRequests',
      icon: 'account-check-outline',
      label: {fr: 'Demandes d’accès', en: 'Publisher requests'},
      order: 12,
      queue: 'publisher-requests',
    },
    {
      place: 'console',
      group: 'settings',
      screen: 'Operators',
      icon: 'account-key-outline',
      label: {fr: 'Gestionnaires du village', en: 'Operators'},
      order: 70,
    },
  ],
};
