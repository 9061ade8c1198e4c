import {
  dutyAt,
  isPaidCall,
  type ImportantNumber,
} from '@village/contract/numbers/number';
import {formatPhone, phoneLink} from '@village/contract/validation/phone';
import type {ReactNode} from 'react';

import {joinParts} from '../../common/format';
import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {useNumberTexts} from '../../locales/numbers';
import {Text} from '../../ui/Text';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';

interface Props {
  number: ImportantNumber;
  onPress(): void;
  action?: ReactNode;
}

export function NumberCard({number, onPress, action}: Props) {
  const t = useNumberTexts();
  const format = useFormat(useVillage().clock);
  const duty = dutyAt(number, useNow());
  const {label, phone, note, validFrom, validTo} = number;
  const isByText = phoneLink(phone).startsWith('sms:');
  const dates = t(
    validFrom && validTo ? 'window' : validFrom ? 'from' : 'until',
    {
      from: validFrom ? format.dateTime(validFrom) : '',
      to: validTo ? format.dateTime(validTo) : '',
    },
  );

  return (
    <ThumbCard
      title={label}
      subtitle={note}
      thumb={
        <Thumb icon={isByText ? 'message-text-outline' : 'phone-outline'} />
      }
      status={
        duty === 'always'
          ? null
          : {
              text: joinParts(t(duty), dates),
              tone: duty === 'current' ? 'success' : 'danger',
            }
      }
      onPress={onPress}
      action={action}>
      <Text variant="strong" tone="accent">
        {joinParts(
          formatPhone(phone),
          isByText ? t('byText') : null,
          isPaidCall(phone) ? t('paid') : null,
        )}
      </Text>
    </ThumbCard>
  );
}
