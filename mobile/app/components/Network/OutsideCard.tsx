import type {OutsideVillage} from '@village/contract/network/network';
import {useState} from 'react';

import {joinParts} from '../../common/format';
import {useNetworkTexts} from '../../locales/network';
import {openLink} from '../../services/device/openLink';
import {MenuSheet, type MenuItem} from '../../ui/MenuSheet';
import {useVillageWords} from './useVillageWords';
import {VillageCard} from './VillageCard';

/** Its links go to the system, which opens the village's own app if it is installed. */
export function OutsideCard({village}: {village: OutsideVillage}) {
  const t = useNetworkTexts();
  const words = useVillageWords();
  const [isChoosing, setIsChoosing] = useState(false);
  const links = [
    {url: village.website, label: t('website'), icon: 'web'},
    {url: village.androidUrl, label: t('android'), icon: 'android'},
    {url: village.iosUrl, label: t('ios'), icon: 'apple'},
  ] as const;
  const items = links.flatMap(({url, ...item}): MenuItem[] =>
    url ? [{...item, onPress: () => openLink(url)}] : [],
  );

  return (
    <>
      <VillageCard
        village={village}
        subtitle={joinParts(
          words.whereabouts({...village, postcode: null}),
          t('ownApp'),
        )}
        trailingIcon="open-in-new"
        onPress={
          items.length === 1 ? items[0]?.onPress : () => setIsChoosing(true)
        }
      />
      <MenuSheet
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={village.name}
        items={items}
      />
    </>
  );
}
