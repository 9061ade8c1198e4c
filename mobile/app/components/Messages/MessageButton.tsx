import type {Post} from '@village/contract/posts/post';

import {useUser} from '../../auth/useUser';
import {WriteButton} from '../../common/WriteButton';
import {useMessageTexts} from '../../locales/messages';
import {useGo} from '../../navigation/useGo';
import {usePages} from '../../services/api/usePages';
import {Button} from '../../ui/Button';
import {usePostStatus} from '../Posts/usePostStatus';

/** Leads to the user's conversations about a post, or starts one. */
export function MessageButton({post}: {post: Post}) {
  const t = useMessageTexts();
  const go = useGo();
  const {state, isOwner} = usePostStatus(post);
  const {type, id} = post;
  const begun =
    usePages('GET /me/conversations', {query: {itemId: id}, skip: !useUser()})
      .data?.items ?? [];
  const [first] = begun;
  const look = {
    icon: 'message-text-outline',
    variant: isOwner || post.phone ? 'outline' : 'primary',
  } as const;

  if (first) {
    return (
      <Button
        {...look}
        label={t('resume', {count: begun.length})}
        onPress={() =>
          begun.length > 1
            ? go.push('Inbox', {itemId: id})
            : go.push('Conversation', {id: first.id})
        }
      />
    );
  }
  return (
    !isOwner &&
    state === 'current' && (
      <WriteButton
        {...look}
        label={t('write')}
        onPress={() => go.push('FirstMessage', {type, id})}
      />
    )
  );
}
