import {ReadingScreen} from '../../common/ReadingScreen';
import {useUpkeepTexts} from '../../locales/upkeep';
import type {ScreenProps} from '../../navigation/feature';
import {useRead} from '../../services/api/useRead';
import {SuggestForm} from './SuggestForm';

export function SuggestScreen({id}: ScreenProps<'SuggestCorrection'>) {
  const t = useUpkeepTexts();
  const reading = useRead('GET /villages/:slug/entries/:id', {params: {id}});
  return reading.data ? (
    <SuggestForm entry={reading.data} />
  ) : (
    <ReadingScreen reading={reading} title={t('reportError')}>
      {() => null}
    </ReadingScreen>
  );
}
