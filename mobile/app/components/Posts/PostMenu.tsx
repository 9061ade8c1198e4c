import {pathOf, type Target} from '@village/contract/notifications/target';
import type {Post} from '@village/contract/posts/post';
import {useState} from 'react';

import {useUiTexts} from '../../locales/ui';
import {webUrl} from '../../services/api/urls';
import {shareLink} from '../../services/device/share';
import {IconButton} from '../../ui/IconButton';
import {MenuSheet, type MenuItem} from '../../ui/MenuSheet';
import {useExclusionItems} from '../Network/useExclusionItems';
import {useOwnerItems} from './useOwnerItems';

export function PostMenu({post}: {post: Post}) {
  const ui = useUiTexts();
  const [isOpen, setIsOpen] = useState(false);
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
    <>
      <IconButton
        icon="dots-vertical"
        label={ui('moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        items={items}
      />
    </>
  );
}
