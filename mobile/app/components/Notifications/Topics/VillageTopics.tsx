import {
  TOPIC_KINDS,
  villageTopic,
} from '@village/contract/notifications/topics';

import {useTopicTexts} from '../../../locales/topics';
import {useRead} from '../../../services/api/useRead';
import {RowGroup} from '../../../ui/RowGroup';
import {TOPIC_ICONS} from '../icons';
import {TopicSwitch} from './TopicSwitch';

export function VillageTopics({slug}: {slug: string}) {
  const t = useTopicTexts();
  const {data: village} = useRead('GET /villages/:slug', {params: {slug}});
  return (
    <RowGroup title={village?.name}>
      {TOPIC_KINDS.map(kind => (
        <TopicSwitch
          key={kind}
          topic={villageTopic(slug, kind)}
          icon={TOPIC_ICONS[kind]}
          title={t(kind)}
          subtitle={t(`${kind}Hint`)}
        />
      ))}
    </RowGroup>
  );
}
