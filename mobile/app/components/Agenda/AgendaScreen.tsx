import {useRole} from '../../auth/useRole';
import {ReadingList} from '../../common/ReadingList';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {WriteFab} from '../../common/WriteFab';
import {useAgendaTexts} from '../../locales/agenda';
import type {TabProps} from '../../navigation/feature';
import {useGo} from '../../navigation/useGo';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {Section} from '../../ui/Section';
import {AgendaFilters} from './AgendaFilters';
import {EventCard} from './EventCard';
import {SubscribeButton} from './SubscribeButton';
import {useAgenda} from './useAgenda';

export function AgendaScreen(params: TabProps<'Agenda'>) {
  const t = useAgendaTexts();
  const go = useGo();
  const format = useFormat(useVillage().clock);
  const now = useNow();
  const {canPublish} = useRole();
  const agenda = useAgenda(params);
  const {past, category} = agenda.filters;
  const emptiness = category ? 'noneInCategory' : past ? 'noPast' : 'empty';

  return (
    <Screen
      title={t('title')}
      header={<AgendaFilters agenda={agenda} />}
      fab={
        canPublish && (
          <WriteFab label={t('add')} onPress={() => go.push('EventForm')} />
        )
      }>
      <ReadingList
        reading={agenda.reading}
        items={agenda.rows}
        aboveFab={canPublish}
        renderItem={({item: {event, day, opensDay}}) =>
          opensDay ? (
            <Section title={format.dayHeading(day, now)}>
              <EventCard event={event} />
            </Section>
          ) : (
            <EventCard event={event} />
          )
        }
        empty={
          <EmptyState
            icon="calendar-month-outline"
            title={t(emptiness)}
            message={emptiness === 'empty' ? t('emptyHint') : undefined}
          />
        }
        footer={agenda.rows.length > 0 && <SubscribeButton />}
      />
    </Screen>
  );
}
