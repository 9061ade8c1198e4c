import {useRole} from '../../auth/useRole';
import {ReadingList} from '../../common/ReadingList';
import {usePublisherTexts} from '../../locales/publishers';
import {useGo} from '../../navigation/useGo';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {Section} from '../../ui/Section';
import {ThumbCard} from '../../ui/ThumbCard';
import {EntryThumb} from '../Directory/EntryThumb';
import {useEntries} from '../Directory/useEntries';

/** For someone who publishes for several entries. */
export function EntryChooser() {
  const t = usePublisherTexts();
  const go = useGo();
  const {entryIds} = useRole();
  const reading = useEntries();

  return (
    <Screen title={t('space')}>
      <ReadingList
        reading={reading}
        items={reading.data?.items.filter(entry => entryIds.includes(entry.id))}
        header={<Section title={t('chooseEntry')} />}
        renderItem={({item}) => (
          <ThumbCard
            title={item.name}
            thumb={<EntryThumb entry={item} />}
            trailingIcon="chevron-right"
            onPress={() => go.push('PublisherSpace', {entryId: item.id})}
          />
        )}
        empty={<EmptyState icon="storefront-outline" title={t('noEntry')} />}
      />
    </Screen>
  );
}
