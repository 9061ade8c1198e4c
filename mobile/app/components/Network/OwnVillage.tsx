import type {Network} from '@village/contract/network/network';

import {canChooseHome, chooseHome, useHomeSlug} from '../../common/homeVillage';
import {useNetworkTexts} from '../../locales/network';
import {useGo} from '../../navigation/useGo';
import {Section} from '../../ui/Section';
import {useConfirm} from '../../ui/useConfirm';
import {useVillageWords} from './useVillageWords';
import {VillageCard} from './VillageCard';

/** The village that the screen is about, and the way to change homes where the app allows it. */
export function OwnVillage({village}: Pick<Network, 'village'>) {
  const t = useNetworkTexts();
  const go = useGo();
  const confirm = useConfirm();
  const words = useVillageWords();
  const isHome = useHomeSlug() === village.slug;

  async function moveHere() {
    const question = {
      title: t('moveQuestion', {name: village.name}),
      message: t('moveHint'),
      confirmLabel: t('makeHome'),
    };
    if (await confirm(question)) {
      chooseHome(village.slug);
      go.home();
    }
  }

  const change = isHome
    ? {label: t('changeHome'), onPress: () => go.push('ChooseVillage')}
    : {label: t('makeHome'), onPress: moveHere};

  return (
    <Section
      title={t(isHome ? 'mine' : 'visited')}
      action={canChooseHome ? change : undefined}>
      <VillageCard
        village={village}
        subtitle={words.size(village)}
        onPress={() => go.push('About')}
      />
    </Section>
  );
}
