import type {Deal} from '@village/contract/deals/deal';

import {useDealTexts} from '../../locales/deals';
import {useGo} from '../../navigation/useGo';
import {Card} from '../../ui/Card';
import {Text} from '../../ui/Text';
import {ThumbCard} from '../../ui/ThumbCard';
import {EntryThumb} from '../Directory/EntryThumb';
import {HiddenNotice} from '../Moderation/HiddenNotice';
import {DealCode} from './DealCode';
import {useDealStatus} from './useDealStatus';

export function DealDetails({deal}: {deal: Deal}) {
  const t = useDealTexts();
  const go = useGo();
  const status = useDealStatus(deal);

  return (
    <>
      {deal.status === 'hidden' && (
        <HiddenNotice itemType="deal" itemId={deal.id} />
      )}
      <Card variant="detail">
        <Text variant="headline" heading={2}>
          {deal.title}
        </Text>
        <Text variant="label" tone={status.tone}>
          {status.text}
        </Text>
        {deal.conditions !== '' && <Text>{deal.conditions}</Text>}
      </Card>
      <ThumbCard
        title={deal.entryName}
        subtitle={t('seeEntry')}
        thumb={
          <EntryThumb
            entry={{category: deal.entryCategory, logoUrl: deal.entryLogoUrl}}
          />
        }
        trailingIcon="chevron-right"
        onPress={() => go.push('Entry', {id: deal.entryId})}
      />
      {status.isOffered && <DealCode deal={deal} />}
    </>
  );
}
