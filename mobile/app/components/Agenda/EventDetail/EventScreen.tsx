import {ReadingScreen} from '../../../common/ReadingScreen';
import {withListed} from '../../../common/withListed';
import {useAgendaTexts} from '../../../locales/agenda';
import type {ScreenProps} from '../../../navigation/feature';
import {useGo} from '../../../navigation/useGo';
import {usePages} from '../../../services/api/usePages';
import {useRead} from '../../../services/api/useRead';
import {useExclusionItems} from '../../Network/useExclusionItems';
import {PublicationMenu} from '../../Publications/PublicationMenu';
import {EventDetails} from './EventDetails';

export function EventScreen({id}: ScreenProps<'Event'>) {
  const t = useAgendaTexts();
  const go = useGo();
  const list = usePages('GET /villages/:slug/events');
  const reading = withListed(
    useRead('GET /villages/:slug/events/:id', {params: {id}}),
    id,
    list.data?.items,
  );
  const exclusions = useExclusionItems(`event:${id}`);

  return (
    <ReadingScreen
      reading={reading}
      title={t('event')}
      missing={t('missing')}
      ground="backdrop"
      actions={
        reading.data && (
          <PublicationMenu
            type="event"
            publication={reading.data}
            deleteQuestion={t('deleteQuestion')}
            items={exclusions}
            ownItems={[
              {
                label: t('duplicate'),
                icon: 'content-copy',
                onPress: () => go.push('EventForm', {copyOf: id}),
              },
            ]}
          />
        )
      }>
      {event => <EventDetails event={event} />}
    </ReadingScreen>
  );
}
