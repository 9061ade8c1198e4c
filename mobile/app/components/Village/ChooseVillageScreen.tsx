import {useState} from 'react';

import {canChooseHome, chooseHome} from '../../common/homeVillage';
import {ReadingList} from '../../common/ReadingList';
import {useVillageTexts} from '../../locales/village';
import {useGo} from '../../navigation/useGo';
import {usePages} from '../../services/api/usePages';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {SearchField} from '../../ui/SearchField';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';

export function ChooseVillageScreen() {
  const t = useVillageTexts();
  const go = useGo();
  const [text, setText] = useState('');
  const q = text.trim() || undefined;
  const villages = usePages('GET /villages', {query: {q}, save: false});

  function choose(slug: string) {
    if (canChooseHome) {
      chooseHome(slug);
      go.home();
    } else {
      go.visit(slug);
    }
  }

  return (
    <Screen
      title={t('choose')}
      header={
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('search')}
        />
      }>
      <ReadingList
        reading={villages}
        items={villages.data?.items}
        keyExtractor={({slug}) => slug}
        renderItem={({item}) => (
          <ThumbCard
            title={item.name}
            subtitle={item.postcode ?? undefined}
            thumb={<Thumb icon="home-group" url={item.pictureUrl} />}
            trailingIcon="chevron-right"
            onPress={() => choose(item.slug)}
          />
        )}
        empty={
          <EmptyState
            icon="home-group"
            title={t(q ? 'noMatch' : 'noneYet')}
            message={t(q ? 'noMatchHint' : 'noneYetHint')}
          />
        }
      />
    </Screen>
  );
}
