import type {Announcement} from '@village/contract/announcements/announcement';

import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {usePublicationTexts} from '../../locales/publications';
import {Card} from '../../ui/Card';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';
import {useAuthorLink} from '../Publications/useAuthorLink';

export function AnnouncementDetails({
  announcement,
}: {
  announcement: Announcement;
}) {
  const t = usePublicationTexts();
  const format = useFormat(useVillage().clock);
  const author = useAuthorLink(announcement);

  return (
    <>
      {announcement.status === 'hidden' && (
        <Notice tone="danger" icon="eye-off-outline" message={t('hidden')} />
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
