import type {Deal} from '@village/contract/deals/deal';
import {useState} from 'react';

import {useRequireUser} from '../../auth/useRequireUser';
import {useIsOffline} from '../../common/useIsOffline';
import {useDealTexts} from '../../locales/deals';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';

export function DealCode({deal: {hasCode, code}}: {deal: Deal}) {
  const t = useDealTexts();
  const requireUser = useRequireUser();
  const isOffline = useIsOffline();
  const [isAskedFor, setIsAskedFor] = useState(false);

  if (!hasCode) {
    return <Notice message={t('noCode')} />;
  }
  if (!isAskedFor || !code) {
    return (
      <Button
        label={t('reveal')}
        icon="eye-outline"
        disabled={isOffline && !code}
        onPress={() => requireUser(() => setIsAskedFor(true))}
      />
    );
  }
  return (
    <Card variant="detail">
      <Text variant="secondary" center>
        {t('showAtTill')}
      </Text>
      <Text variant="headline" tone="accent" center selectable role="status">
        {code}
      </Text>
    </Card>
  );
}
