import {useRole, type Standing} from '../auth/useRole';
import {useLanguage} from '../locales/useLanguage';
import {RowGroup} from '../ui/RowGroup';
import type {MenuEntry, MenuPlace} from './feature';
import {MENU_GROUPS, type MenuGroup} from './menuGroups';
import {MenuRow} from './MenuRow';
import {menuOf, screens} from './registry';

interface Props {
  place: MenuPlace;
  /** Handed to the screen of every row. */
  params?: Record<string, string>;
}

const GROUPS = [undefined, ...(Object.keys(MENU_GROUPS) as MenuGroup[])];

function isOffered({screen, place}: MenuEntry, standing: Standing): boolean {
  switch (screens[screen]?.guard) {
    case 'operator':
      return standing.isOperator;
    case 'publisher':
      // An operator has the console, and no entry of their own to be led to.
      return (
        standing.isPublisher ||
        (standing.isOperator && (place === 'console' || place === 'publisher'))
      );
    case 'user':
      return standing.role !== 'guest';
    default:
      return true;
  }
}

/** The rows that the features have registered for a menu. */
export function MenuRows({place, params}: Props) {
  const standing = useRole();
  const language = useLanguage();
  const entries = menuOf(place).filter(entry => isOffered(entry, standing));

  return GROUPS.map(group => (
    <RowGroup key={group ?? ''} title={group && MENU_GROUPS[group][language]}>
      {entries
        .filter(entry => entry.group === group)
        .map(entry => (
          <MenuRow key={entry.label.en} entry={entry} params={params} />
        ))}
    </RowGroup>
  ));
}
