import {
  givesName,
  type ImportChoices,
  type ImportDraft,
  type ImportPreview,
  type Mapping,
} from '@village/contract/imports/imports';
import {useEffect, useState} from 'react';

import {useIsOffline} from '../../../common/useIsOffline';
import {toApiError, type ApiError} from '../../../services/api/ApiError';
import {callApi} from '../../../services/api/callApi';
import type {Reading} from '../../../services/api/reading';

export type Choices = ImportChoices & {mapping: Mapping};

interface Answer {
  choices: Choices;
  data?: ImportPreview;
  error?: ApiError;
}

export interface Preview extends Reading<ImportPreview> {
  /** False while the rows shown answer earlier choices. */
  isCurrent: boolean;
}

/** Asks the server again whenever a choice changes, or the network is back. */
export function usePreview(
  {id, village: slug}: ImportDraft,
  choices: Choices,
): Preview {
  const isOffline = useIsOffline();
  const [answer, setAnswer] = useState<Answer>();
  const [attempt, setAttempt] = useState(0);
  const isAnswered = answer?.choices === choices && !answer.error;

  useEffect(() => {
    if (isAnswered || !givesName(choices.mapping)) {
      return undefined;
    }
    let isWanted = true;
    callApi('POST /villages/:slug/imports/:id/preview', {
      params: {slug, id},
      body: choices,
      quiet: true,
    }).then(
      data => isWanted && setAnswer({choices, data}),
      error => isWanted && setAnswer({choices, error: toApiError(error)}),
    );
    return () => {
      isWanted = false;
    };
  }, [slug, id, choices, isAnswered, isOffline, attempt]);

  return {
    data: answer?.data,
    error: answer?.error,
    isLoading: answer === undefined,
    isCurrent: isAnswered,
    refresh: async () => {
      setAnswer(undefined);
      setAttempt(count => count + 1);
    },
  };
}
