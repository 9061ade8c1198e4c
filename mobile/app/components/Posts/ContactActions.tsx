import type {Post} from '@village/contract/posts/post';
import {formatPhone} from '@village/contract/validation/phone';

import {usePostTexts} from '../../locales/posts';
import {callNumber} from '../../services/device/dialer';
import {Button} from '../../ui/Button';
import {MessageButton} from '../Messages/MessageButton';
import {usePostStatus} from './usePostStatus';

/** The ways for a post's owner and its readers to reach each other. */
export function ContactActions({post}: {post: Post}) {
  const t = usePostTexts();
  const {state, isOwner} = usePostStatus(post);
  const {phone} = post;
  return (
    <>
      {phone && !isOwner && state === 'current' && (
        <Button
          icon="phone-outline"
          label={t('call', {phone: formatPhone(phone)})}
          onPress={() => callNumber(phone)}
        />
      )}
      <MessageButton post={post} />
    </>
  );
}
