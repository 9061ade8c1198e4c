import {FailureState} from '../common/FailureState';
import {useNavigationTexts} from '../locales/navigation';
import type {ApiError} from '../services/api/ApiError';
import {EmptyState} from '../ui/EmptyState';
import {Screen} from '../ui/Screen';
import {openPath} from './openPath';

interface Props {
  error: ApiError;
  onRetry(): void;
}

export function NoVillageScreen({error, onRetry}: Props) {
  const t = useNavigationTexts();
  return (
    <Screen scroll>
      {error.isGone ? (
        <EmptyState
          icon="map-marker-question-outline"
          title={t('noSuchVillage')}
          message={t('checkLink')}
          action={{
            label: t('chooseVillage'),
            onPress: () => openPath('/villages'),
          }}
        />
      ) : (
        <FailureState error={error} onRetry={onRetry} />
      )}
    </Screen>
  );
}
