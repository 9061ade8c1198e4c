import {ReadingList} from '../../common/ReadingList';
import {WriteFab} from '../../common/WriteFab';
import {useAgendaTexts} from '../../locales/agenda';
import type {ScreenProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {usePages} from '../../services/api/usePages';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {EventCard} from './EventCard';

export function ManagedEventsScreen({entryId}: ScreenProps<'ManagedEvents'>) {
  const t = useAgendaTexts();
  const go = useGo();
  const reading = usePages('GET /villages/:slug/managed-events', {
    query: {entryId},
  });

  return (
    <Screen
      title={t('events')}
      fab={
        <WriteFab
          label={t('add')}
          onPress={() => go.push('EventForm', {entryId})}
        />
      }>
      <ReadingList
        reading={reading}
        items={reading.data?.items}
        aboveFab
        renderItem={({item}) => <EventCard event={item} />}
        empty={<EmptyState icon="calendar-month-outline" title={t('empty')} />}
      />
    </Screen>
  );
}
