import type {VillageEvent} from '@village/contract/events/event';

import {capitalise} from '../../../common/format';
import {useFormat} from '../../../common/useFormat';
import {useVillage} from '../../../common/useVillage';
import {useAgendaTexts} from '../../../locales/agenda';
import {Card} from '../../../ui/Card';
import {LabelValue} from '../../../ui/LabelValue';
import {PhotoPager} from '../../../ui/PhotoPager';
import {Text} from '../../../ui/Text';
import {Thumb} from '../../../ui/Thumb';
import {HiddenNotice} from '../../Moderation/HiddenNotice';
import {useAuthorLink} from '../../Publications/useAuthorLink';
import {useEventStatus} from '../useEventStatus';
import {EventActions} from './EventActions';

export function EventDetails({event}: {event: VillageEvent}) {
  const t = useAgendaTexts();
  const format = useFormat(useVillage().clock);
  const author = useAuthorLink(event);
  const status = useEventStatus(event);
  const {title, imageUrl, place} = event;

  return (
    <>
      {event.status === 'hidden' && (
        <HiddenNotice itemType="event" itemId={event.id} />
      )}
      {imageUrl ? (
        <PhotoPager urls={[imageUrl]} icon="calendar-star" label={title} />
      ) : (
        <Thumb icon="calendar-star" size="banner" />
      )}
      <Text variant="headline" heading={2}>
        {title}
      </Text>
      {status && (
        <Text variant="label" tone={status.tone}>
          {status.text}
        </Text>
      )}
      <EventActions event={event} />
      <Card variant="detail">
        <LabelValue
          label={t('when')}
          value={capitalise(format.span(event.startAt, event.endAt))}
          bold
        />
        {place !== '' && <LabelValue label={t('where')} value={place} />}
        <LabelValue
          label={t('organiser')}
          value={author.name}
          onPress={author.open}
        />
      </Card>
      <Card variant="detail">
        <Text selectable>{event.description}</Text>
      </Card>
    </>
  );
}
