import type {Entry} from '@village/contract/directory/entry';
import type {Localised} from '@village/contract/language';
import type {ComponentType} from 'react';

import {EntryDeals} from '../../Deals/EntryDeals';
import {EntryPublications} from '../../Publications/EntryPublications';
import {InfoTab} from './InfoTab';
import type {SectionProps} from './sectionProps';

interface EntryTab {
  id: string;
  label: Localised;
  Content: ComponentType<SectionProps>;
  /** Without it, every entry has the tab. */
  isFor?(entry: Entry): boolean;
}

export const ENTRY_TABS: EntryTab[] = [
  {id: 'info', label: {fr: 'Infos', en: 'Info'}, Content: InfoTab},
  {
    id: 'deals',
    label: {fr: 'Offres', en: 'Deals'},
    Content: EntryDeals,
    isFor: entry => entry.kind === 'merchant',
  },
  {
    id: 'agenda',
    label: {fr: 'Agenda', en: 'Agenda'},
    Content: EntryPublications,
    isFor: entry => entry.kind === 'merchant',
  },
  {
    id: 'news',
    label: {fr: 'Agenda et actualités', en: 'Events and news'},
    Content: EntryPublications,
    isFor: entry => entry.kind === 'association',
  },
];
