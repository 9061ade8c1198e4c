import type {Post} from '@village/contract/posts/post';
import {formatPhone} from '@village/contract/validation/phone';

import {usePostTexts} from '../../locales/posts';
import {callNumber} from '../../services/device/dialer';
import {Button} from '../../ui/Button';
import {usePostStatus} from './usePostStatus';

/** The ways for someone else to reach the owner of a current post. */
export function ContactActions({post}: {post: Post}) {
  const t = usePostTexts();
  const {state, isOwner} = usePostStatus(post);
  const {phone} = post;
  if (isOwner || state !== 'current') {
    return null;
  }
  return (
    <>
      {phone && (
        <Button
          icon="phone-outline"
          label={t('call', {phone: formatPhone(phone)})}
          onPress={() => callNumber(phone)}
        />
      )}
    </>
  );
}
