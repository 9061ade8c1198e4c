import type {VillageEvent} from '@village/contract/events/event';

import {useVillage} from '../../../common/useVillage';
import {useAgendaTexts} from '../../../locales/agenda';
import {useUiTexts} from '../../../locales/ui';
import {apiUrl, webUrl} from '../../../services/api/urls';
import {addToCalendar} from '../../../services/device/calendar';
import {openMapApp} from '../../../services/device/mapApp';
import {shareLink} from '../../../services/device/share';
import {ActionRow} from '../../../ui/ActionRow';
import {RoundAction} from '../../../ui/RoundAction';
import {fullAddress} from '../../Directory/address';

export function EventActions({event}: {event: VillageEvent}) {
  const t = useAgendaTexts();
  const ui = useUiTexts();
  const {id, title, village: slug} = event;
  const address = fullAddress(event.place, useVillage());
  const icsUrl = apiUrl('GET /villages/:slug/events/:id/event.ics', {
    params: {slug, id},
  });

  return (
    <ActionRow>
      <RoundAction
        primary
        icon="calendar-plus"
        label={t('toCalendar')}
        accessibilityLabel={t('addToCalendar')}
        onPress={() => addToCalendar({...event, place: address, icsUrl})}
      />
      {address !== '' && (
        <RoundAction
          icon="map-marker-outline"
          label={t('map')}
          onPress={() => openMapApp({label: title, address})}
        />
      )}
      <RoundAction
        icon="share-variant-outline"
        label={ui('share')}
        onPress={() => shareLink({title, url: webUrl(`/${slug}/events/${id}`)})}
      />
    </ActionRow>
  );
}
