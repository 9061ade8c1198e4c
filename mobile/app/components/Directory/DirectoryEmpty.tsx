import {useRole} from '../../auth/useRole';
import {useVillage} from '../../common/useVillage';
import {useDirectoryTexts} from '../../locales/directory';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {NO_NARROWING, isNarrowed, type FilterProps} from './filters';
import {FirstEntryButtons} from './FirstEntryButtons';
import type {Directory} from './useDirectory';

interface Props extends FilterProps {
  directory: Directory;
}

/** Says why the list is empty, and offers the way out. */
export function DirectoryEmpty({filters, onChange, directory}: Props) {
  const t = useDirectoryTexts();
  const {isOperator} = useRole();
  const {neighbours} = useVillage();
  const widen = neighbours.length > 0 &&
    !filters.nearby &&
    !filters.favourites && (
      <Button
        variant="outline"
        label={t('searchNearby')}
        onPress={() => onChange({nearby: true})}
      />
    );

  if (directory.groups.length === 0) {
    return (
      <>
        <EmptyState
          icon={
            filters.kind === 'merchant'
              ? 'storefront-outline'
              : 'account-group-outline'
          }
          title={t(`${filters.kind}Empty`)}
          message={t(isOperator ? 'emptyForOperator' : 'emptyForResident')}
        />
        {isOperator && <FirstEntryButtons kind={filters.kind} />}
        {widen}
      </>
    );
  }

  const {icon, title, message} = REASONS[reasonFor(filters)];
  const clear = {
    label: t('clearFilters'),
    onPress: () => onChange(NO_NARROWING),
  };
  return (
    <>
      <EmptyState
        icon={icon}
        title={t(title)}
        message={t(message)}
        action={isNarrowed(filters) ? clear : undefined}
      />
      {widen}
    </>
  );
}

const REASONS = {
  favourites: {
    icon: 'heart-outline',
    title: 'noFavourites',
    message: 'howToFavourite',
  },
  closed: {
    icon: 'clock-outline',
    title: 'nothingOpen',
    message: 'unknownHours',
  },
  narrowed: {
    icon: 'filter-outline',
    title: 'nothingFound',
    message: 'tooNarrow',
  },
  unknown: {icon: 'magnify', title: 'nothingFound', message: 'tryAnotherWord'},
} as const;

function reasonFor(filters: FilterProps['filters']): keyof typeof REASONS {
  if (filters.openNow) {
    return 'closed';
  }
  if (filters.favourites) {
    return 'favourites';
  }
  return isNarrowed(filters) ? 'narrowed' : 'unknown';
}
