import type {ItemKey} from '@village/contract/moderation/report';

import {useModerationTexts} from '../../locales/moderation';
import {callApi} from '../../services/api/callApi';
import {ReasonSheet} from './ReasonSheet';

interface Props extends ItemKey {
  /** The item's own village, which is the one to judge it. */
  village: string;
  onClose(): void;
}

export function ReportSheet({village, onClose, ...key}: Props) {
  const t = useModerationTexts();
  return (
    <ReasonSheet
      title={t('report')}
      hint={t(key.itemType === 'message' ? 'reportMessageHint' : 'reportHint')}
      submitLabel={t('sendReport')}
      confirmation={t('reported')}
      draft={`report/${key.itemId}`}
      submit={reason =>
        callApi('POST /villages/:slug/reports', {
          params: {slug: village},
          body: {...key, reason},
        })
      }
      onClose={onClose}
    />
  );
}
