import type {
  Publication,
  PublicationType,
} from '@village/contract/publications/publication';

import {useRole} from '../../auth/useRole';
import {useUiTexts} from '../../locales/ui';
import {useGo} from '../../navigation/useGo';
import {useWrite} from '../../services/api/useWrite';
import type {MenuItem} from '../../ui/MenuSheet';
import {useConfirm} from '../../ui/useConfirm';
import {ItemMenu} from '../Moderation/ItemMenu';

interface Props {
  type: PublicationType;
  publication: Publication;
  deleteQuestion: string;
  /** For its publishers, between Edit and Delete. */
  ownItems?: MenuItem[];
  items?: MenuItem[];
}

export function PublicationMenu({
  type,
  publication,
  deleteQuestion,
  ownItems = [],
  items = [],
}: Props) {
  const t = useUiTexts();
  const go = useGo();
  const confirm = useConfirm();
  const {id, title, entryId, status} = publication;
  const isOwn = useRole().canManage(entryId);
  const {send, disabled} = useWrite(`DELETE /villages/:slug/${type}s/:id`, {
    onDone: go.back,
  });

  async function remove() {
    if (
      await confirm({
        title: deleteQuestion,
        confirmLabel: t('delete'),
        destructive: true,
      })
    ) {
      await send({params: {id}});
    }
  }

  const own: MenuItem[] = [
    {
      label: t('edit'),
      icon: 'pencil-outline',
      onPress: () =>
        go.push(type === 'event' ? 'EventForm' : 'AnnouncementForm', {id}),
    },
    ...ownItems,
    {
      label: t('delete'),
      icon: 'delete-outline',
      tone: 'danger',
      onPress: remove,
    },
  ];
  const offered = [
    ...items,
    ...(isOwn ? own.map(item => ({...item, disabled})) : []),
  ];

  return (
    <ItemMenu
      type={type}
      id={id}
      title={title}
      hidden={status === 'hidden'}
      isOwn={isOwn}
      items={offered}
    />
  );
}
