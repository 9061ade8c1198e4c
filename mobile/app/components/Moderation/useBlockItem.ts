import {useModerationTexts} from '../../locales/moderation';
import {useWrite} from '../../services/api/useWrite';
import type {MenuItem} from '../../ui/MenuSheet';
import {showToast} from '../../ui/showToast';
import {useConfirm} from '../../ui/useConfirm';
import {useBlockedIds} from './useBlockedIds';

/** Blocks that person, or unblocks them when they are blocked. */
export function useBlockItem(userId: string): MenuItem {
  const t = useModerationTexts();
  const confirm = useConfirm();
  const isBlocked = useBlockedIds().has(userId);
  const {send, disabled} = useWrite(
    isBlocked ? 'DELETE /me/blocks/:userId' : 'PUT /me/blocks/:userId',
    {
      onDone: () =>
        showToast(t(isBlocked ? 'unblocked' : 'blocked'), {tone: 'success'}),
    },
  );

  async function onPress() {
    const question = {
      title: t('blockQuestion'),
      message: t('blockEffect'),
      confirmLabel: t('blockConfirm'),
      destructive: true,
    };
    if (isBlocked || (await confirm(question))) {
      await send({params: {userId}});
    }
  }

  return isBlocked
    ? {label: t('unblock'), icon: 'account-check-outline', disabled, onPress}
    : {
        label: t('block'),
        icon: 'account-cancel-outline',
        tone: 'danger',
        disabled,
        onPress,
      };
}
