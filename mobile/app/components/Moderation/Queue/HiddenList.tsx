import {ReadingList} from '../../../common/ReadingList';
import {useModerationTexts} from '../../../locales/moderation';
import {usePages} from '../../../services/api/usePages';
import {EmptyState} from '../../../ui/EmptyState';
import {ReviewCard} from './ReviewCard';

export function HiddenList() {
  const t = useModerationTexts();
  const reading = usePages('GET /villages/:slug/hidden-items');
  return (
    <ReadingList
      reading={reading}
      items={reading.data?.items}
      renderItem={({item}) => (
        <ReviewCard entry={item} reasons={item.reason ? [item.reason] : []} />
      )}
      empty={
        <EmptyState
          icon="eye-off-outline"
          title={t('noHidden')}
          message={t('noHiddenHint')}
        />
      }
    />
  );
}
