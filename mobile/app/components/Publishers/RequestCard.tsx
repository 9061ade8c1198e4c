import type {PublisherRequest} from '@village/contract/publishers/publisher';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {usePublisherTexts} from '../../locales/publishers';
import {useGo} from '../../navigation/useGo';
import {useWrite} from '../../services/api/useWrite';
import {Button} from '../../ui/Button';
import {ButtonRow} from '../../ui/ButtonRow';
import {Text} from '../../ui/Text';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';

export function RequestCard({request}: {request: PublisherRequest}) {
  const t = usePublisherTexts();
  const go = useGo();
  const format = useFormat(useVillage().clock);
  const {send, disabled} = useWrite(
    'PATCH /villages/:slug/publisher-requests/:id',
  );
  const params = {id: request.id};

  return (
    <ThumbCard
      title={request.entryName}
      subtitle={joinParts(
        request.userName,
        format.ago(request.createdAt, useNow()),
      )}
      thumb={<Thumb icon="account-check-outline" />}
      trailingIcon="chevron-right"
      onPress={() => go.push('Entry', {id: request.entryId})}
      footer={
        <>
          {request.message !== '' && <Text selectable>{request.message}</Text>}
          <ButtonRow>
            <Button
              label={t('reject')}
              variant="outline"
              disabled={disabled}
              onPress={() => send({params, body: {status: 'rejected'}})}
            />
            <Button
              label={t('approve')}
              disabled={disabled}
              onPress={() => send({params, body: {status: 'approved'}})}
            />
          </ButtonRow>
        </>
      }
    />
  );
}
