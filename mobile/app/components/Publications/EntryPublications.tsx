import {isOver} from '@village/contract/events/agenda';

import {ReadingView} from '../../common/ReadingView';
import {useNow} from '../../common/useNow';
import {useAgendaTexts} from '../../locales/agenda';
import {useAnnouncementTexts} from '../../locales/announcements';
import {useRead} from '../../services/api/useRead';
import {Section} from '../../ui/Section';
import {Text} from '../../ui/Text';
import {EventCard} from '../Agenda/EventCard';
import {SubscribeButton} from '../Agenda/SubscribeButton';
import {AnnouncementCard} from '../Announcements/AnnouncementCard';
import type {SectionProps} from '../Directory/EntryDetail/sectionProps';

/** An entry's coming events, then its news. */
export function EntryPublications({entry}: SectionProps) {
  const t = useAgendaTexts();
  const news = useAnnouncementTexts();
  const now = useNow();
  const query = {entryId: entry.id};
  const events = useRead('GET /villages/:slug/events', {query});
  const announcements =
    useRead('GET /villages/:slug/announcements', {query}).data?.items ?? [];
  const upcoming =
    events.data?.items.filter(event => !isOver(event, now)) ?? [];

  return (
    <>
      <Section title={t('events')}>
        <ReadingView reading={events}>
          {() =>
            upcoming.length > 0 ? (
              upcoming.map(event => <EventCard key={event.id} event={event} />)
            ) : (
              <Text>{t('empty')}</Text>
            )
          }
        </ReadingView>
        <SubscribeButton entryId={entry.id} />
      </Section>
      {announcements.length > 0 && (
        <Section title={news('title')}>
          {announcements.map(announcement => (
            <AnnouncementCard
              key={announcement.id}
              announcement={announcement}
            />
          ))}
        </Section>
      )}
    </>
  );
}
