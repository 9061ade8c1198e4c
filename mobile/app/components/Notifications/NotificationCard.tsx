import type {Notification} from '@village/contract/notifications/notification';
import {readTarget} from '@village/contract/notifications/target';
import type {ReactNode} from 'react';

import {joinParts} from '../../common/format';
import {useHomeSlug} from '../../common/homeVillage';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useNotificationTexts} from '../../locales/notifications';
import {useLanguage} from '../../locales/useLanguage';
import {useRead} from '../../services/api/useRead';
import {Text} from '../../ui/Text';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';
import {TARGET_ICONS} from './icons';

interface Props {
  notification: Notification;
  isNew?: boolean;
  onPress?: () => void;
  action?: ReactNode;
}

export function NotificationCard({notification, isNew, ...controls}: Props) {
  const t = useNotificationTexts();
  const language = useLanguage();
  const {slug, clock} = useVillage();
  const format = useFormat(clock);
  const now = useNow();
  const {village, target, title, body, createdAt} = notification;
  const isFromHome = village === useHomeSlug();
  const {data: origin} = useRead('GET /villages/:slug', {
    params: {slug: village},
    skip: isFromHome && village === slug,
  });

  return (
    <ThumbCard
      {...controls}
      title={title[language]}
      subtitle={body[language]}
      trailingIcon={controls.onPress && 'chevron-right'}
      thumb={
        <Thumb
          icon={target ? TARGET_ICONS[readTarget(target).type] : 'bell-outline'}
        />
      }>
      <Text
        variant={isNew ? 'label' : 'secondary'}
        tone={isNew ? 'accent' : 'muted'}>
        {joinParts(
          isNew ? t('isNew') : null,
          origin?.name,
          format.ago(createdAt, now),
        )}
      </Text>
    </ThumbCard>
  );
}
