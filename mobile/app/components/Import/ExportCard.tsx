import {useState} from 'react';

import {useSlug} from '../../common/useSlug';
import {WriteButton} from '../../common/WriteButton';
import {useImportTexts} from '../../locales/imports';
import {callApi} from '../../services/api/callApi';
import {showFailure} from '../../services/api/showFailure';
import {saveFile} from '../../services/device/files';
import {Card} from '../../ui/Card';
import {Text} from '../../ui/Text';

export function ExportCard() {
  const t = useImportTexts();
  const slug = useSlug();
  const [isFetching, setIsFetching] = useState(false);

  async function download() {
    setIsFetching(true);
    try {
      const {fileName, csv} = await callApi('GET /villages/:slug/export', {
        params: {slug},
      });
      await saveFile({name: fileName, type: 'text/csv', content: csv});
    } catch (error) {
      showFailure(error, download);
    } finally {
      setIsFetching(false);
    }
  }

  return (
    <Card variant="detail">
      <Text variant="section" heading={2}>
        {t('exportTitle')}
      </Text>
      <Text>{t('exportHelp')}</Text>
      <WriteButton
        label={t('export')}
        icon="download-outline"
        variant="outline"
        loading={isFetching}
        onPress={download}
      />
    </Card>
  );
}
