import {collectionOf, type Post} from '@village/contract/posts/post';

import {usePostTexts} from '../../locales/posts';
import {useUiTexts} from '../../locales/ui';
import {useGo} from '../../navigation/useGo';
import {useWrite} from '../../services/api/useWrite';
import type {MenuItem} from '../../ui/MenuSheet';
import {showToast} from '../../ui/showToast';
import {useConfirm} from '../../ui/useConfirm';
import {POST_SCREENS} from './postTypes';
import {usePostStatus} from './usePostStatus';

/** Edit and Delete, for the post's owner. */
export function useOwnerItems(post: Post): MenuItem[] {
  const t = usePostTexts();
  const ui = useUiTexts();
  const go = useGo();
  const confirm = useConfirm();
  const {isOwner} = usePostStatus(post);
  const {type, id} = post;
  const {send, disabled} = useWrite(`DELETE ${collectionOf(type)}/:id`, {
    onDone() {
      showToast(t('deleted'));
      go.back();
    },
  });

  async function remove() {
    const isSure = await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: ui('delete'),
      destructive: true,
    });
    if (isSure) {
      await send({params: {id}});
    }
  }

  if (!isOwner) {
    return [];
  }
  return [
    {
      label: ui('edit'),
      icon: 'pencil-outline',
      disabled,
      onPress: () => go.push(POST_SCREENS[type].form, {id}),
    },
    {
      label: ui('delete'),
      icon: 'delete-outline',
      tone: 'danger',
      disabled,
      onPress: remove,
    },
  ];
}
