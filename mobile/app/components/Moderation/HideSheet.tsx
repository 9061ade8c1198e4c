import type {ItemKey} from '@village/contract/moderation/report';

import {useSlug} from '../../common/useSlug';
import {useModerationTexts} from '../../locales/moderation';
import {callApi} from '../../services/api/callApi';
import {ReasonSheet} from './ReasonSheet';

export function HideSheet({onClose, ...key}: ItemKey & {onClose(): void}) {
  const t = useModerationTexts();
  const slug = useSlug();
  return (
    <ReasonSheet
      title={t('hideTitle')}
      hint={t('hideHint')}
      submitLabel={t('hide')}
      confirmation={t('wasHidden')}
      draft={`hide/${key.itemId}`}
      submit={reason =>
        callApi('PUT /villages/:slug/hidden-items/:itemType/:itemId', {
          params: {slug, ...key},
          body: {reason},
        })
      }
      onClose={onClose}
    />
  );
}
