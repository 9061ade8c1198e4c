import {useRole, type Standing} from '../auth/useRole';
import {RowGroup} from '../ui/RowGroup';
import type {MenuEntry, MenuPlace} from './feature';
import {MenuRow} from './MenuRow';
import {menuOf, screens} from './registry';

interface Props {
  place: MenuPlace;
  title?: string;
  /** Handed to the screen of every row. */
  params?: Record<string, string>;
  only?(entry: MenuEntry): boolean;
}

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
export function MenuRows({place, title, params, only = () => true}: Props) {
  const standing = useRole();
  const entries = menuOf(place).filter(
    entry => only(entry) && isOffered(entry, standing),
  );

  return (
    <RowGroup title={title}>
      {entries.map(entry => (
        <MenuRow key={entry.label.en} entry={entry} params={params} />
      ))}
    </RowGroup>
  );
}
