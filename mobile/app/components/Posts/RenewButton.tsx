import {
  POST_RULES,
  collectionOf,
  type Post,
} from '@village/contract/posts/post';

import {WriteButton} from '../../common/WriteButton';
import {usePostTexts} from '../../locales/posts';
import {useWrite} from '../../services/api/useWrite';
import {showToast} from '../../ui/showToast';

export function RenewButton({post: {type, village, id}}: {post: Post}) {
  const t = usePostTexts();
  const renew = useWrite(`POST ${collectionOf(type)}/:id/renew`, {
    onDone: () => showToast(t('renewed'), {tone: 'success'}),
  });
  return (
    <WriteButton
      variant="outline"
      icon="update"
      label={t('renew', {days: POST_RULES[type].lifeDays})}
      loading={renew.isSending}
      onPress={() => renew.send({params: {slug: village, id}})}
    />
  );
}
