import type {ImportResult} from '@village/contract/imports/imports';
import {useState} from 'react';

import {ReadingView} from '../../../common/ReadingView';
import {useReviewTexts} from '../../../locales/importReview';
import type {ScreenProps} from '../../../navigation/feature';
import {useRead} from '../../../services/api/useRead';
import {Screen} from '../../../ui/Screen';
import {DraftReview} from './DraftReview';
import {ResultView} from './ResultView';

export function ReviewScreen({id}: ScreenProps<'ImportReview'>) {
  const t = useReviewTexts();
  const [result, setResult] = useState<ImportResult>();
  const draft = useRead('GET /villages/:slug/imports/:id', {
    params: {id},
    save: false,
    skip: result !== undefined,
  });

  if (result) {
    return <ResultView result={result} />;
  }
  return draft.data ? (
    <DraftReview key={id} draft={draft.data} onImported={setResult} />
  ) : (
    <Screen title={t('title')} scroll>
      <ReadingView reading={draft} missing={t('expired')}>
        {() => null}
      </ReadingView>
    </Screen>
  );
}
