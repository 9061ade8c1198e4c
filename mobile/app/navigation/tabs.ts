import type {Localised} from '@village/contract/language';

import type {IconName} from '../ui/Icon';
import type {ScreenSpec, TabName} from './feature';

export interface TabSpec extends ScreenSpec {
  label: Localised;
  icon: IconName;
  activeIcon: IconName;
}

export const tabs: Record<TabName, TabSpec> = {
  Home: {
    path: '',
    label: {fr: 'Accueil', en: 'Home'},
    icon: 'home-outline',
    activeIcon: 'home',
    load: () => import('../components/Home/HomeScreen').then(m => m.HomeScreen),
  },
  Agenda: {
    path: 'agenda',
    label: {fr: 'Agenda', en: 'Agenda'},
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
    load: () =>
      import('../components/Agenda/AgendaScreen').then(m => m.AgendaScreen),
  },
  Noticeboard: {
    path: 'noticeboard',
    label: {fr: 'Annonces', en: 'Noticeboard'},
    icon: 'clipboard-text-outline',
    activeIcon: 'clipboard-text',
    load: () =>
      import('../components/Noticeboard/NoticeboardScreen').then(
        m => m.NoticeboardScreen,
      ),
  },
  Directory: {
    path: 'directory',
    label: {fr: 'Annuaire', en: 'Directory'},
    icon: 'storefront-outline',
    activeIcon: 'storefront',
    load: () =>
      import('../components/Directory/DirectoryScreen').then(
        m => m.DirectoryScreen,
      ),
  },
  More: {
    path: 'more',
    label: {fr: 'Plus', en: 'More'},
    icon: 'dots-horizontal-circle-outline',
    activeIcon: 'dots-horizontal-circle',
    load: () => import('../components/More/MoreScreen').then(m => m.MoreScreen),
  },
};
