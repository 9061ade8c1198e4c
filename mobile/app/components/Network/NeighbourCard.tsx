import type {Network} from '@village/contract/network/network';

import {useHomeSlug} from '../../common/homeVillage';
import {useNetworkTexts} from '../../locales/network';
import {useGo} from '../../navigation/useGo';
import {useFollowedVillages} from '../../notifications/useFollowedVillages';
import {IconButton} from '../../ui/IconButton';
import {useVillageWords} from './useVillageWords';
import {VillageCard} from './VillageCard';

export function NeighbourCard({village}: Pick<Network, 'village'>) {
  const t = useNetworkTexts();
  const go = useGo();
  const words = useVillageWords();
  const followed = useFollowedVillages();
  const {slug, name} = village;
  const isHome = useHomeSlug() === slug;
  const isFollowed = followed.isFollowing(slug);

  return (
    <VillageCard
      village={village}
      subtitle={words.news(village)}
      status={
        isHome || isFollowed
          ? {text: t(isHome ? 'mine' : 'followed'), tone: 'success'}
          : null
      }
      onPress={() => (isHome ? go.home() : go.visit(slug))}
      action={
        !isHome && (
          <IconButton
            variant={isFollowed ? 'filled' : 'tinted'}
            icon={isFollowed ? 'bell-check' : 'bell-plus-outline'}
            label={t(isFollowed ? 'unfollow' : 'follow', {name})}
            onPress={() => followed.toggle(slug)}
          />
        )
      }
    />
  );
}
