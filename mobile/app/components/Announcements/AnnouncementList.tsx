import type {Announcement} from '@village/contract/announcements/announcement';
import type {Page} from '@village/contract/api';

import {useRole} from '../../auth/useRole';
import {ReadingList} from '../../common/ReadingList';
import {WriteFab} from '../../common/WriteFab';
import {useAnnouncementTexts} from '../../locales/announcements';
import {useGo} from '../../navigation/useGo';
import type {Reading} from '../../services/api/reading';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {AnnouncementCard} from './AnnouncementCard';

interface Props {
  reading: Reading<Page<Announcement>>;
  entryId?: string;
}

export function AnnouncementList({reading, entryId}: Props) {
  const t = useAnnouncementTexts();
  const go = useGo();
  const {canPublish} = useRole();

  return (
    <Screen
      title={t('title')}
      fab={
        canPublish && (
          <WriteFab
            label={t('add')}
            onPress={() => go.push('AnnouncementForm', {entryId})}
          />
        )
      }>
      <ReadingList
        reading={reading}
        items={reading.data?.items}
        aboveFab={canPublish}
        renderItem={({item}) => <AnnouncementCard announcement={item} />}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title={t('empty')}
            message={t('emptyHint')}
          />
        }
      />
    </Screen>
  );
}
