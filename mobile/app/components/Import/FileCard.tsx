import {MAX_IMPORT_MB} from '@village/contract/imports/imports';
import {useState} from 'react';

import {useSlug} from '../../common/useSlug';
import {WriteButton} from '../../common/WriteButton';
import {useImportTexts} from '../../locales/imports';
import {useGo} from '../../navigation/useGo';
import {toApiError} from '../../services/api/ApiError';
import {uploadFile} from '../../services/api/uploadFile';
import {pickDataFile} from '../../services/device/files';
import {Card} from '../../ui/Card';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';

/** A department's register takes the server far longer to read than any other call. */
const READING_MS = 120_000;

export function FileCard() {
  const t = useImportTexts();
  const slug = useSlug();
  const go = useGo();
  const [isReading, setIsReading] = useState(false);
  const [fault, setFault] = useState<{title: string; message: string}>();

  async function choose() {
    const file = await pickDataFile();
    if (!file) {
      return;
    }
    setFault(undefined);
    setIsReading(true);
    try {
      const {id} = await uploadFile('POST /villages/:slug/imports', file, {
        params: {slug},
        quiet: true,
        replyMs: READING_MS,
      });
      go.push('ImportReview', {id});
    } catch (error) {
      const {message} = toApiError(error);
      setFault({title: t('unreadable', {name: file.name}), message});
    } finally {
      setIsReading(false);
    }
  }

  return (
    <Card variant="detail">
      <Text variant="section" heading={2}>
        {t('importTitle')}
      </Text>
      <Text>{t('importHelp')}</Text>
      {fault && <Notice tone="danger" {...fault} />}
      {isReading && <Notice message={t('reading')} />}
      <WriteButton
        label={t('choose')}
        icon="file-import-outline"
        loading={isReading}
        onPress={choose}
      />
      <Text variant="secondary" tone="muted">
        {t('formats', {megabytes: MAX_IMPORT_MB})}
      </Text>
    </Card>
  );
}
