import type {VillageLink} from '@village/contract/network/network';
import {useState} from 'react';

import {ReadingView} from '../../../common/ReadingView';
import {useNeighbourTexts} from '../../../locales/neighbours';
import {useNetworkTexts} from '../../../locales/network';
import {useRead} from '../../../services/api/useRead';
import {SearchField} from '../../../ui/SearchField';
import {Section} from '../../../ui/Section';
import {Text} from '../../../ui/Text';
import {LinkCard} from './LinkCard';

const SUGGESTED = 5;

/** The nearest villages that have not been invited yet. */
export function Suggestions({links}: {links: VillageLink[]}) {
  const t = useNeighbourTexts();
  const network = useNetworkTexts();
  const [typed, setTyped] = useState('');
  const others = useRead('GET /villages/:slug/network/others', {
    query: {q: typed.trim() || undefined},
    save: false,
  });
  const suggested = (others.data?.items ?? [])
    .filter(({slug}) => !links.some(link => link.slug === slug))
    .slice(0, SUGGESTED);

  return (
    <Section title={t('suggestions')}>
      <SearchField
        value={typed}
        onChangeText={setTyped}
        placeholder={network('search')}
      />
      <ReadingView reading={others}>
        {() =>
          suggested.length > 0 ? (
            suggested.map(village => (
              <LinkCard
                key={village.slug}
                link={{...village, status: 'none'}}
              />
            ))
          ) : (
            <Text variant="secondary">{t('noSuggestion')}</Text>
          )
        }
      </ReadingView>
    </Section>
  );
}
