import type {ItemKey} from '@village/contract/moderation/report';

import {useModerationTexts} from '../../locales/moderation';
import {useWrite} from '../../services/api/useWrite';
import type {Action} from '../../ui/action';
import {showToast} from '../../ui/showToast';

export function useRestoreAction({itemType, itemId}: ItemKey): Action {
  const t = useModerationTexts();
  const {send, disabled} = useWrite(
    'DELETE /villages/:slug/hidden-items/:itemType/:itemId',
    {
      onDone: () => showToast(t('restored'), {tone: 'success'}),
    },
  );
  return {
    label: t('restore'),
    icon: 'eye-outline',
    disabled,
    onPress: () => send({params: {itemType, itemId}}),
  };
}
