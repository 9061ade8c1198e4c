import {useHomeSlug} from '../../common/homeVillage';
import {ReadingList} from '../../common/ReadingList';
import {useSlug} from '../../common/useSlug';
import {useNetworkTexts} from '../../locales/network';
import {EmptyState} from '../../ui/EmptyState';
import {Section} from '../../ui/Section';
import {Text} from '../../ui/Text';
import {FarCard, keyOf} from './FarCard';
import {NeighbourCard} from './NeighbourCard';
import {OwnVillage} from './OwnVillage';
import type {useNetwork} from './useNetwork';

interface Props {
  network: ReturnType<typeof useNetwork>;
  isSearch: boolean;
}

export function NetworkList({
  network: {reading, own, neighbours, far},
  isSearch,
}: Props) {
  const t = useNetworkTexts();
  const isHome = useHomeSlug() === useSlug();
  const hasResults = neighbours.length > 0 || (isSearch && own !== undefined);

  return (
    <ReadingList
      reading={reading}
      items={far}
      keyExtractor={keyOf}
      header={
        <>
          {own && <OwnVillage village={own} />}
          {neighbours.length > 0 && (
            <Section title={t(isHome ? 'ourNeighbours' : 'itsNeighbours')}>
              {neighbours.map(village => (
                <NeighbourCard key={village.slug} village={village} />
              ))}
              <Text variant="secondary">{t('followHint')}</Text>
            </Section>
          )}
          {far.length > 0 && <Section title={t('elsewhere')} />}
        </>
      }
      renderItem={({item}) => <FarCard village={item} />}
      empty={
        !hasResults && (
          <EmptyState
            icon="earth"
            title={t(isSearch ? 'noMatch' : 'alone')}
            message={t(isSearch ? 'noMatchHint' : 'aloneHint')}
          />
        )
      }
    />
  );
}
