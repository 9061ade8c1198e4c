import {useTopicTexts} from '../../../locales/topics';
import {useFollowedVillages} from '../../../notifications/useFollowedVillages';
import {useRead} from '../../../services/api/useRead';
import {RowGroup} from '../../../ui/RowGroup';
import {useLingering} from './useLingering';
import {VillageSwitch} from './VillageSwitch';

/** The home village's neighbours, and any other village that is followed. */
export function OtherVillages({home}: {home: string}) {
  const t = useTopicTexts();
  const {data} = useRead('GET /villages/:slug', {params: {slug: home}});
  const slugs = useLingering([
    ...(data?.neighbours.map(({slug}) => slug) ?? []),
    ...useFollowedVillages().slugs.filter(slug => slug !== home),
  ]);
  return (
    <RowGroup title={t('villages')}>
      {slugs.map(slug => (
        <VillageSwitch
          key={slug}
          slug={slug}
          name={data?.neighbours.find(each => each.slug === slug)?.name}
        />
      ))}
    </RowGroup>
  );
}
