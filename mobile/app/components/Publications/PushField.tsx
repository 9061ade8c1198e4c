import type {FieldValues} from 'react-hook-form';

import {useFormat} from '../../common/useFormat';
import {useVillage} from '../../common/useVillage';
import {usePublicationTexts} from '../../locales/publications';
import {useRead} from '../../services/api/useRead';
import {SwitchField} from '../../ui/fields/SwitchField';
import type {FieldProps} from '../../ui/fields/useField';
import {Notice} from '../../ui/Notice';

interface Props<Values extends FieldValues> extends Pick<
  FieldProps<Values, Values>,
  'control' | 'name'
> {
  audience: 'toEveryone' | 'toFollowers' | 'toEvents' | 'toDeals';
}

/** Offers a push, and says who gets it and how many are left. */
export function PushField<Values extends FieldValues>({
  audience,
  ...field
}: Props<Values>) {
  const t = usePublicationTexts();
  const format = useFormat(useVillage().clock);
  const {remaining, nextAt} =
    useRead('GET /villages/:slug/push-quota').data ?? {};

  if (remaining === 0 && nextAt) {
    return (
      <Notice
        icon="bell-off-outline"
        message={t('noneLeft', {date: format.dateTime(nextAt)})}
      />
    );
  }
  const left = remaining ? ` ${t('remaining', {count: remaining})}` : '';
  return <SwitchField {...field} label={t('push')} hint={t(audience) + left} />;
}
