import type {
  PendingInvitation,
  TeamQuery,
} from '@village/contract/publishers/publisher';
import {useState} from 'react';

import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {usePublisherTexts} from '../../locales/publishers';
import {webUrl} from '../../services/api/urls';
import {useWrite} from '../../services/api/useWrite';
import {copyText} from '../../services/device/clipboard';
import {shareLink} from '../../services/device/share';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Row';
import {RowGroup} from '../../ui/RowGroup';
import {Text} from '../../ui/Text';

export function Invitations({
  pending,
  entryId,
}: TeamQuery & {pending: PendingInvitation[]}) {
  const t = usePublisherTexts();
  const {slug, clock} = useVillage();
  const format = useFormat(clock);
  // The server keeps no link, so this is the one time that it can be shown.
  const [made, setMade] = useState<PendingInvitation & {token: string}>();
  const invite = useWrite('POST /villages/:slug/invitations', {
    onDone: setMade,
  });
  const cancel = useWrite('DELETE /villages/:slug/invitations/:id');
  const url = webUrl(`/${slug}/invitation?token=${made?.token}`);

  return (
    <>
      {made && pending.some(({id}) => id === made.id) && (
        <Card variant="detail">
          <Text>
            {t('inviteHint', {date: format.date(made.expiresAt, 'full')})}
          </Text>
          <Text variant="label" tone="title" selectable>
            {url}
          </Text>
          <Button
            label={t('sendLink')}
            icon="share-variant-outline"
            onPress={() => shareLink({title: t('invitation'), url})}
          />
          <Button
            label={t('copyLink')}
            variant="text"
            onPress={() => copyText(url)}
          />
        </Card>
      )}
      <Button
        label={t('invite')}
        icon="account-plus-outline"
        variant={made ? 'outline' : 'primary'}
        disabled={invite.disabled}
        onPress={() => invite.send({body: {entryId}})}
      />
      <RowGroup title={t('waiting')}>
        {pending.map(({id, expiresAt}) => (
          <Row
            key={id}
            icon="link-variant"
            title={t('validUntil', {date: format.dateTime(expiresAt)})}
            action={
              <IconButton
                icon="close"
                label={t('cancelInvitation')}
                disabled={cancel.disabled}
                onPress={() => cancel.send({params: {id}})}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
