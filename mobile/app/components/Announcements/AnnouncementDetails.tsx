import type {Announcement} from '@village/contract/announcements/announcement';

import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {Card} from '../../ui/Card';
import {Text} from '../../ui/Text';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';
import {HiddenNotice} from '../Moderation/HiddenNotice';
import {useAuthorLink} from '../Publications/useAuthorLink';

export function AnnouncementDetails({
  announcement,
}: {
  announcement: Announcement;
}) {
  const format = useFormat(useVillage().clock);
  const author = useAuthorLink(announcement);

  return (
    <>
      {announcement.status === 'hidden' && (
        <HiddenNotice itemType="announcement" itemId={announcement.id} />
      )}
      <Card variant="detail">
        <Text variant="headline" heading={2}>
          {announcement.title}
        </Text>
        <Text selectable>{announcement.body}</Text>
      </Card>
      <ThumbCard
        title={author.name}
        subtitle={format.dateTime(announcement.createdAt, 'full')}
        thumb={<Thumb icon="bullhorn-outline" />}
        trailingIcon="chevron-right"
        onPress={author.open}
      />
    </>
  );
}
