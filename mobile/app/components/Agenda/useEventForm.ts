import {movedEnd} from '@village/contract/events/agenda';
import type {EventInput, VillageEvent} from '@village/contract/events/event';
import {eventSchema} from '@village/contract/events/schemas';

import {useApiForm} from '../../common/forms/useApiForm';
import {useVillage} from '../../common/useVillage';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {tellPublished} from '../Publications/tellPublished';
import {useDefaultAuthor} from '../Publications/useDefaultAuthor';

export interface EventFormProps {
  /** The event to edit. */
  event?: VillageEvent;
  /** An event to start from, less its dates. */
  model?: VillageEvent;
  entryId?: string;
}

type Values = Omit<EventInput, 'startAt'> & {startAt: string | null};

const BLANK = {
  title: '',
  description: '',
  place: '',
  category: 'festivity',
  imageUrl: null,
};

export function useEventForm({event, model, entryId}: EventFormProps) {
  const go = useGo();
  const {slug, clock} = useVillage();
  const author = useDefaultAuthor(entryId);
  const start: Values = {
    ...BLANK,
    entryId: author,
    ...model,
    startAt: null,
    endAt: null,
    ...event,
    push: false,
  };

  function create(input: EventInput, requestId: string) {
    const endAt =
      input.endAt ?? (model ? movedEnd(clock, model, input.startAt) : null);
    return callApi('POST /villages/:slug/events', {
      params: {slug},
      body: {...input, endAt, requestId},
    });
  }

  return useApiForm({
    schema: eventSchema,
    ...(event
      ? {values: start}
      : {defaultValues: start, draft: model ? undefined : `event ${author}`}),
    async submit(body, requestId) {
      const saved = await (event
        ? callApi('PATCH /villages/:slug/events/:id', {
            params: {slug, id: event.id},
            body,
          })
        : create(body, requestId));
      tellPublished(saved, body.push);
      return saved;
    },
    onDone: ({id}) => (event ? go.back() : go.replace('Event', {id})),
  });
}
