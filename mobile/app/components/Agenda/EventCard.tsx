import {listedDay} from '@village/contract/events/agenda';
import type {VillageEvent} from '@village/contract/events/event';
import {today} from '@village/contract/time/clock';
import {DAY_MS} from '@village/contract/time/days';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useAgendaTexts} from '../../locales/agenda';
import {useGo} from '../../navigation/useGo';
import {DateTile} from '../../ui/DateTile';
import {Text} from '../../ui/Text';
import {ThumbCard} from '../../ui/ThumbCard';
import {useVillageLabel} from '../Network/useVillageLabel';
import {useEventStatus} from './useEventStatus';

export function EventCard({event}: {event: VillageEvent}) {
  const t = useAgendaTexts();
  const go = useGo();
  const {clock} = useVillage();
  const format = useFormat(clock);
  const {id, village, startAt, endAt} = event;
  const day = listedDay(clock, event, useNow());
  const hasBegunEarlier = day !== today(clock, startAt);
  const isLong =
    endAt !== null &&
    (hasBegunEarlier || Date.parse(endAt) - Date.parse(startAt) > DAY_MS);
  const when = joinParts(
    hasBegunEarlier ? null : format.time(startAt),
    isLong ? t('until', {date: format.dateTime(endAt)}) : null,
  );
  const origin = useVillageLabel()(village) ?? event.entryName;

  return (
    <ThumbCard
      title={event.title}
      subtitle={joinParts(when, event.place)}
      status={useEventStatus(event)}
      thumb={<DateTile day={day} />}
      onPress={() => go.push('Event', {id, slug: village})}>
      {origin && (
        <Text variant="secondary" tone="muted">
          {origin}
        </Text>
      )}
    </ThumbCard>
  );
}
