import {EVENT_CATEGORIES} from '@village/contract/events/event';
import {labelOfId} from '@village/contract/text/labels';

import {useAgendaTexts} from '../../locales/agenda';
import {useLanguage} from '../../locales/useLanguage';
import {Chip} from '../../ui/Chip';
import {ChipRow} from '../../ui/ChipRow';
import {NearbyChip} from '../Network/NearbyChip';
import type {useAgenda} from './useAgenda';

export function AgendaFilters({
  agenda: {filters, setFilter, categories},
}: {
  agenda: ReturnType<typeof useAgenda>;
}) {
  const t = useAgendaTexts();
  const language = useLanguage();

  return (
    <ChipRow label={t('filters')}>
      <Chip
        label={t('past')}
        icon="history"
        selected={filters.past}
        onPress={() => setFilter({past: !filters.past})}
      />
      <NearbyChip
        selected={filters.nearby}
        onPress={() => setFilter({nearby: !filters.nearby})}
      />
      {categories.map(id => (
        <Chip
          key={id}
          label={labelOfId(EVENT_CATEGORIES, id, language)}
          selected={id === filters.category}
          onPress={() =>
            setFilter({category: id === filters.category ? null : id})
          }
        />
      ))}
    </ChipRow>
  );
}
