import type {Activity} from '@village/contract/directory/entry';

import {capitalise, joinParts} from '../../common/format';
import {useClubTexts} from '../../locales/clubs';
import {EditableCard} from '../../ui/EditableCard';
import {Text} from '../../ui/Text';
import {useActivityWords} from '../Directory/useActivityWords';

interface Props {
  activity: Activity;
  onPress?(): void;
}

export function ActivityCard({activity, onPress}: Props) {
  const t = useClubTexts();
  const words = useActivityWords();
  const when = joinParts(
    capitalise(words.when(activity)),
    words.ages(activity),
  );
  const details = joinParts(
    activity.place,
    activity.price,
    activity.pausedInSchoolHolidays ? t('paused') : null,
  );

  return (
    <EditableCard onPress={onPress}>
      <Text variant="strong">{activity.name}</Text>
      {when !== '' && <Text tone="title">{when}</Text>}
      {details !== '' && <Text variant="secondary">{details}</Text>}
      {activity.trialOffered && (
        <Text variant="label" tone="success">
          {t('trialOffered')}
        </Text>
      )}
    </EditableCard>
  );
}
