import type {Member, TeamQuery} from '@village/contract/publishers/publisher';

import {useRole} from '../../auth/useRole';
import {useUser} from '../../auth/useUser';
import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {usePublisherTexts} from '../../locales/publishers';
import {useGo} from '../../navigation/useGo';
import {useWrite} from '../../services/api/useWrite';
import {Button} from '../../ui/Button';
import {Row} from '../../ui/Row';
import {useConfirm} from '../../ui/useConfirm';

export function MemberRow({member, entryId}: TeamQuery & {member: Member}) {
  const t = usePublisherTexts();
  const go = useGo();
  const confirm = useConfirm();
  const format = useFormat(useVillage().clock);
  const {isOperator} = useRole();
  const isMe = useUser()?.id === member.id;
  const name = member.displayName;
  const label = t(isMe ? 'stepDown' : 'remove');
  const removal = useWrite('DELETE /villages/:slug/team/:userId', {
    onDone: () => isMe && go.tab('More'),
  });

  async function remove() {
    const title = t(isMe ? 'stepDownQuestion' : 'removeQuestion', {name});
    if (
      await confirm({
        title,
        message: t('postsStay'),
        confirmLabel: label,
        destructive: true,
      })
    ) {
      await removal.send({params: {userId: member.id}, query: {entryId}});
    }
  }

  return (
    <Row
      title={isMe ? t('you', {name}) : name}
      subtitle={t('since', {date: format.date(member.since, 'full')})}
      action={
        (isMe || isOperator) && (
          <Button
            compact
            variant="text"
            label={label}
            accessibilityLabel={`${label}, ${name}`}
            disabled={removal.disabled}
            onPress={remove}
          />
        )
      }
    />
  );
}
