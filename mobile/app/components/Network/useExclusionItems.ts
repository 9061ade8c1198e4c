import type {Target} from '@village/contract/notifications/target';

import {useUser} from '../../auth/useUser';
import {useVillage} from '../../common/useVillage';
import {useNetworkTexts} from '../../locales/network';
import {useWrite} from '../../services/api/useWrite';
import type {MenuItem} from '../../ui/MenuSheet';
import {showToast} from '../../ui/showToast';

/** For the operator of a neighbouring village: keeps this item out of that village's lists. */
export function useExclusionItems(target: Target): MenuItem[] {
  const t = useNetworkTexts();
  const village = useVillage();
  const memberships = useUser()?.memberships ?? [];
  const exclude = useWrite('POST /villages/:slug/exclusions', {
    onDone: () => showToast(t('excluded'), {tone: 'success'}),
  });

  return village.neighbours
    .filter(({slug}) =>
      memberships.some(one => one.village === slug && one.role === 'operator'),
    )
    .map(({slug, name}) => ({
      label: t('exclude', {name}),
      icon: 'eye-off-outline',
      disabled: exclude.disabled,
      onPress: () =>
        exclude.send({params: {slug}, body: {village: village.slug, target}}),
    }));
}
