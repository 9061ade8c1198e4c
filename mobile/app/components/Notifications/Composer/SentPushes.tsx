import type {Notification} from '@village/contract/notifications/notification';

import {usePushComposerTexts} from '../../../locales/pushComposer';
import {useRead} from '../../../services/api/useRead';
import {useWrite} from '../../../services/api/useWrite';
import {IconButton} from '../../../ui/IconButton';
import {Section} from '../../../ui/Section';
import {useConfirm} from '../../../ui/useConfirm';
import {NotificationCard} from '../NotificationCard';

export function SentPushes() {
  const t = usePushComposerTexts();
  const confirm = useConfirm();
  const pushes = useRead('GET /villages/:slug/pushes').data?.items ?? [];
  const removal = useWrite('DELETE /villages/:slug/pushes/:id');
  const labelOf = ({title}: Notification) =>
    t('withdrawOne', {title: title.fr});

  async function withdraw(push: Notification) {
    const isSure = await confirm({
      title: labelOf(push),
      message: t('withdrawMessage'),
      confirmLabel: t('withdraw'),
      destructive: true,
    });
    if (isSure) {
      await removal.send({params: {id: push.id}});
    }
  }

  if (pushes.length === 0) {
    return null;
  }
  return (
    <Section title={t('history')}>
      {pushes.map(push => (
        <NotificationCard
          key={push.id}
          notification={push}
          action={
            <IconButton
              icon="delete-outline"
              label={labelOf(push)}
              disabled={removal.disabled}
              onPress={() => withdraw(push)}
            />
          }
        />
      ))}
    </Section>
  );
}
