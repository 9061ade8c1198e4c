import {
  AD_CATEGORIES,
  AD_CATEGORY_IDS,
  adCategoryOf,
  type AdCategory,
} from '@village/contract/classifieds/categories';
import {useState} from 'react';

import {useLanguage} from '../../locales/useLanguage';
import {usePages} from '../../services/api/usePages';
import {Chip} from '../../ui/Chip';
import {PostList} from '../Posts/PostList';
import {AdCard} from './AdCard';

export function AdList({query}: {query: string}) {
  const language = useLanguage();
  const reading = usePages('GET /villages/:slug/classifieds');
  const [chosen, setChosen] = useState<AdCategory>();
  return (
    <PostList
      type="classified"
      reading={reading}
      query={query}
      filter={chosen && (ad => adCategoryOf(ad.category) === chosen)}
      renderCard={ad => <AdCard ad={ad} />}
      chips={AD_CATEGORY_IDS.map(id => (
        <Chip
          key={id}
          label={AD_CATEGORIES[id].label[language]}
          selected={id === chosen}
          onPress={() => setChosen(id === chosen ? undefined : id)}
        />
      ))}
    />
  );
}
