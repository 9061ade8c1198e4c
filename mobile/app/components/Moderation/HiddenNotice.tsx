import {describeReason} from '@village/contract/moderation/reasons';
import type {ItemKey} from '@village/contract/moderation/report';

import {useModerationTexts} from '../../locales/moderation';
import {useLanguage} from '../../locales/useLanguage';
import {useRead} from '../../services/api/useRead';
import {Notice} from '../../ui/Notice';

/** On a hidden item's page: who still sees it and, for its author, why. */
export function HiddenNotice({itemType, itemId}: ItemKey) {
  const t = useModerationTexts();
  const language = useLanguage();
  const {data} = useRead('GET /villages/:slug/hidden-items/:itemType/:itemId', {
    params: {itemType, itemId},
  });

  return (
    <Notice
      tone="danger"
      icon="eye-off-outline"
      title={
        data?.reason
          ? t('hiddenBecause', {reason: describeReason(data.reason, language)})
          : t('isHidden')
      }
      message={t('hiddenEffect')}
    />
  );
}
