import {useState} from 'react';

import {useSlug} from '../../common/useSlug';
import {useAgendaTexts} from '../../locales/agenda';
import {apiUrl} from '../../services/api/urls';
import {copyText} from '../../services/device/clipboard';
import {openLink} from '../../services/device/openLink';
import {Button} from '../../ui/Button';
import {MenuSheet} from '../../ui/MenuSheet';

/** Offers the iCalendar feed of an entry or, without one, of the village. */
export function SubscribeButton({entryId}: {entryId?: string}) {
  const t = useAgendaTexts();
  const [isOpen, setIsOpen] = useState(false);
  const url = apiUrl('GET /villages/:slug/calendar.ics', {
    params: {slug: useSlug()},
    query: {entryId},
  });

  return (
    <>
      <Button
        label={t('subscribe')}
        icon="calendar-sync-outline"
        variant="text"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('subscribe')}
        items={[
          {
            label: t('openCalendarApp'),
            icon: 'calendar-sync-outline',
            onPress: () => openLink(url.replace(/^https?/, 'webcal')),
          },
          {
            label: t('copyFeed'),
            icon: 'link-variant',
            onPress: () => copyText(url, 'linkCopied'),
          },
        ]}
      />
    </>
  );
}
