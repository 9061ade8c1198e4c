import {WithRecord} from '../../common/forms/WithRecord';
import {useAgendaTexts} from '../../locales/agenda';
import type {ScreenProps} from '../../navigation/feature';
import {useRead} from '../../services/api/useRead';
import {EventForm} from './EventForm';

export function EventFormScreen({
  id,
  copyOf,
  entryId,
}: ScreenProps<'EventForm'>) {
  const t = useAgendaTexts();
  const sourceId = id ?? copyOf ?? '';
  const reading = useRead('GET /villages/:slug/events/:id', {
    params: {id: sourceId},
    skip: !sourceId,
  });
  return (
    <WithRecord id={sourceId} reading={reading} title={t('event')}>
      {event =>
        id ? (
          <EventForm event={event} />
        ) : (
          <EventForm model={event} entryId={entryId} />
        )
      }
    </WithRecord>
  );
}
