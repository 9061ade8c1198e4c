import {useModerationTexts} from '../../locales/moderation';
import {useWrite} from '../../services/api/useWrite';
import type {MenuItem} from '../../ui/MenuSheet';
import {showToast} from '../../ui/showToast';
import {useConfirm} from '../../ui/useConfirm';

export function useBarAction(userId: string): MenuItem {
  const t = useModerationTexts();
  const confirm = useConfirm();
  const {send, disabled} = useWrite('PUT /villages/:slug/bars/:userId', {
    onDone: () => showToast(t('barred'), {tone: 'success'}),
  });

  async function ask() {
    const question = {
      title: t('barQuestion'),
      message: t('barEffect'),
      confirmLabel: t('barConfirm'),
      destructive: true,
    };
    if (await confirm(question)) {
      await send({params: {userId}});
    }
  }

  return {
    label: t('bar'),
    icon: 'account-lock-outline',
    tone: 'danger',
    disabled,
    onPress: ask,
  };
}
