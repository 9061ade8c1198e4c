import {useCommonTexts} from '../locales/common';
import type {ApiError} from '../services/api/ApiError';
import {EmptyState} from '../ui/EmptyState';

interface Props {
  error: ApiError;
  onRetry(): void;
  /** The title when the thing asked for does not exist. */
  missing?: string;
}

/** Stands in for data that could not be read, and says what to do. */
export function FailureState({error, onRetry, missing}: Props) {
  const t = useCommonTexts();
  const retry = {label: t('retry'), onPress: () => onRetry()};

  if (error.status === 404) {
    return (
      <EmptyState
        icon="file-question-outline"
        title={missing ?? t('missingTitle')}
        message={t('missingMessage')}
      />
    );
  }
  if (error.status === 403) {
    return (
      <EmptyState
        icon="lock-outline"
        title={t('forbiddenTitle')}
        message={error.message}
      />
    );
  }
  return error.isUnreachable ? (
    <EmptyState
      icon="cloud-off-outline"
      title={t('offlineTitle')}
      message={t('offlineUnsaved')}
      action={retry}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title={t('failedTitle')}
      message={error.message}
      action={retry}
    />
  );
}
