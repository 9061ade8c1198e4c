import {useTopicTexts} from '../../../locales/topics';
import {useFollowedVillages} from '../../../notifications/useFollowedVillages';
import {useRead} from '../../../services/api/useRead';
import {SwitchRow} from '../../../ui/SwitchRow';
import {TARGET_ICONS} from '../icons';

export function VillageSwitch({slug, name}: {slug: string; name?: string}) {
  const t = useTopicTexts();
  const {isFollowing, toggle} = useFollowedVillages();
  const {data: village} = useRead('GET /villages/:slug', {
    params: {slug},
    skip: name !== undefined,
  });
  return (
    <SwitchRow
      icon={TARGET_ICONS.village}
      title={name ?? village?.name ?? slug}
      subtitle={t('villageHint')}
      value={isFollowing(slug)}
      onChange={() => toggle(slug)}
    />
  );
}
