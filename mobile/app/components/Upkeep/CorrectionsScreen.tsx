import {ReadingList} from '../../common/ReadingList';
import {useUpkeepTexts} from '../../locales/upkeep';
import {usePages} from '../../services/api/usePages';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {CorrectionCard} from './CorrectionCard';

export function CorrectionsScreen() {
  const t = useUpkeepTexts();
  const reading = usePages('GET /villages/:slug/corrections');
  return (
    <Screen title={t('corrections')}>
      <ReadingList
        reading={reading}
        items={reading.data?.items}
        renderItem={({item}) => <CorrectionCard correction={item} namesEntry />}
        empty={
          <EmptyState
            icon="check-circle-outline"
            title={t('noCorrections')}
            message={t('noCorrectionsHint')}
          />
        }
      />
    </Screen>
  );
}
