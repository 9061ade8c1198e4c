import type {LostFound} from '@village/contract/lostfound/report';

import {WriteButton} from '../../../common/WriteButton';
import {useReportTexts} from '../../../locales/lostFound';
import {apiUrl} from '../../../services/api/urls';
import {openDocument} from '../../../services/device/files';
import {Text} from '../../../ui/Text';

export function PosterButton({report}: {report: LostFound}) {
  const t = useReportTexts();
  const url = apiUrl('GET /villages/:slug/lostfound/:id/poster', {
    params: {slug: report.village, id: report.id},
  });
  return (
    <>
      <WriteButton
        variant="outline"
        icon="printer-outline"
        label={t('poster')}
        onPress={() => openDocument(url)}
      />
      {report.contactMode === 'message' && (
        <Text variant="secondary" tone="muted" center>
          {t('posterNeedsAccount')}
        </Text>
      )}
    </>
  );
}
