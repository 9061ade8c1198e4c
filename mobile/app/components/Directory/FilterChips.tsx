import {
  GROUP_IDS,
  GROUP_LABELS,
  type GroupId,
} from '@village/contract/directory/categoryGroups';

import {useDirectoryTexts} from '../../locales/directory';
import {useLanguage} from '../../locales/useLanguage';
import {Chip} from '../../ui/Chip';
import {ChipRow} from '../../ui/ChipRow';
import {NearbyChip} from '../Network/NearbyChip';
import type {FilterProps} from './filters';

interface Props extends FilterProps {
  groups: GroupId[];
}

export function FilterChips({filters, onChange, groups}: Props) {
  const t = useDirectoryTexts();
  const language = useLanguage();

  const toggle = (name: 'openNow' | 'favourites') => (
    <Chip
      label={t(name)}
      selected={filters[name]}
      onPress={() => onChange({[name]: !filters[name]})}
    />
  );

  return (
    <ChipRow key={filters.kind} label={t('filters')}>
      {filters.kind === 'merchant' && toggle('openNow')}
      {toggle('favourites')}
      <NearbyChip
        selected={filters.nearby}
        onPress={() => onChange({nearby: !filters.nearby})}
      />
      {GROUP_IDS.filter(id => id === filters.group || groups.includes(id)).map(
        id => (
          <Chip
            key={id}
            label={GROUP_LABELS[id][language]}
            selected={id === filters.group}
            onPress={() => onChange({group: id === filters.group ? null : id})}
          />
        ),
      )}
    </ChipRow>
  );
}
