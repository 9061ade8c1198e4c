import {pathOf, type Target} from '@village/contract/notifications/target';
import type {Post} from '@village/contract/posts/post';

import {useUser} from '../../auth/useUser';
import {useUiTexts} from '../../locales/ui';
import {webUrl} from '../../services/api/urls';
import {shareLink} from '../../services/device/share';
import type {MenuItem} from '../../ui/MenuSheet';
import {ItemMenu} from '../Moderation/ItemMenu';
import {useExclusionItems} from '../Network/useExclusionItems';
import {useOwnerItems} from './useOwnerItems';

export function PostMenu({post}: {post: Post}) {
  const ui = useUiTexts();
  const isOwn = useUser()?.id === post.ownerId;
  const {title} = post;
  const target: Target = `${post.type}:${post.id}`;
  const url = webUrl(pathOf(post.village, target));
  const exclusions = useExclusionItems(target);
  const items: MenuItem[] = [
    {
      label: ui('share'),
      icon: 'share-variant-outline',
      onPress: () => shareLink({title, url}),
    },
    ...useOwnerItems(post),
    // Ads never reach a neighbour's lists.
    ...(post.type === 'lostfound' ? exclusions : []),
  ];

  return (
    <ItemMenu
      type={post.type}
      id={post.id}
      title={title}
      hidden={post.status === 'hidden'}
      isOwn={isOwn}
      ownerId={post.ownerId}
      items={items}
    />
  );
}
