import type {Entry} from '@village/contract/directory/entry';

import {useNotificationTexts} from '../../locales/notifications';
import {useFollow} from '../../notifications/useFollow';
import {RoundAction} from '../../ui/RoundAction';
import {showToast} from '../../ui/showToast';

interface Props {
  entry: Pick<Entry, 'id' | 'village' | 'name'>;
}

export function FollowButton({entry}: Props) {
  const t = useNotificationTexts();
  const {isFollowing, toggle} = useFollow(entry);

  function press() {
    toggle();
    if (!isFollowing) {
      showToast(t('nowFollowing', {name: entry.name}), {tone: 'success'});
    }
  }

  return (
    <RoundAction
      icon={isFollowing ? 'bell-check' : 'bell-plus-outline'}
      label={t(isFollowing ? 'following' : 'follow')}
      onPress={press}
    />
  );
}
