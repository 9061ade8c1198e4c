import type {EntryKind} from '@village/contract/directory/entry';

import type {Feature} from '../../navigation/feature';
import {FavouritesEffect} from './favourites/FavouritesEffect';

declare module '../../navigation/feature' {
  interface ScreenParams {
    Entry: {id: string};
    EntryForm: {id?: string; kind?: EntryKind};
    ManagedEntries: NoParams;
  }
  interface TabParams {
    Directory: {
      kind?: EntryKind;
      q?: string;
      focus?: '1';
      open?: '1';
      favourites?: '1';
    };
  }
}

export const directory: Feature = {
  screens: {
    Entry: {
      path: 'directory/:id',
      load: () => import('./EntryDetail/EntryScreen').then(m => m.EntryScreen),
    },
    EntryForm: {
      path: 'entry-form',
      guard: 'publisher',
      load: () =>
        import('./EntryForm/EntryFormScreen').then(m => m.EntryFormScreen),
    },
    ManagedEntries: {
      path: 'console/entries',
      guard: 'operator',
      load: () =>
        import('./Managed/ManagedEntriesScreen').then(
          m => m.ManagedEntriesScreen,
        ),
    },
  },
  menu: [
    {
      place: 'console',
      group: 'directory',
      screen: 'ManagedEntries',
      icon: 'storefront-outline',
      label: {fr: 'Fiches de l’annuaire', en: 'Directory entries'},
      order: 10,
    },
  ],
  Effect: FavouritesEffect,
};
