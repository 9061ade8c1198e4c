import type {Announcement} from '@village/contract/announcements/announcement';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {usePublicationTexts} from '../../locales/publications';
import {useGo} from '../../navigation/useGo';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';

export function AnnouncementCard({announcement}: {announcement: Announcement}) {
  const t = usePublicationTexts();
  const go = useGo();
  const format = useFormat(useVillage().clock);
  const {id, title, entryName, createdAt, status} = announcement;

  return (
    <ThumbCard
      title={title}
      subtitle={joinParts(
        entryName ?? t('townHall'),
        format.ago(createdAt, useNow()),
      )}
      status={status === 'hidden' ? {text: t('hidden'), tone: 'danger'} : null}
      thumb={<Thumb icon="bullhorn-outline" />}
      onPress={() => go.push('Announcement', {id})}
    />
  );
}
