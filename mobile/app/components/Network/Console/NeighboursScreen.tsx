import type {VillageLink} from '@village/contract/network/network';

import {ReadingScreen} from '../../../common/ReadingScreen';
import {useNeighbourTexts} from '../../../locales/neighbours';
import {useRead} from '../../../services/api/useRead';
import {Text} from '../../../ui/Text';
import {Exclusions} from './Exclusions';
import {LinkCard} from './LinkCard';
import {OutsideVillages} from './OutsideVillages';
import {Suggestions} from './Suggestions';

const waits = (link: VillageLink) => Number(link.status === 'received');

export function NeighboursScreen() {
  const t = useNeighbourTexts();
  return (
    <ReadingScreen
      reading={useRead('GET /villages/:slug/links')}
      title={t('title')}>
      {({items}) => (
        <>
          <Text variant="secondary">{t('intro')}</Text>
          {[...items]
            .sort((a, b) => waits(b) - waits(a))
            .map(link => (
              <LinkCard key={link.slug} link={link} />
            ))}
          <Suggestions links={items} />
          <OutsideVillages />
          <Exclusions />
        </>
      )}
    </ReadingScreen>
  );
}
