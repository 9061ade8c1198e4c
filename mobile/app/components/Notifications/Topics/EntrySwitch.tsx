import {readTopic, type Topic} from '@village/contract/notifications/topics';

import {useTopicTexts} from '../../../locales/topics';
import {useRead} from '../../../services/api/useRead';
import {TopicSwitch} from './TopicSwitch';

export function EntrySwitch({topic}: {topic: Topic}) {
  const t = useTopicTexts();
  const {village, entryId = ''} = readTopic(topic);
  const {data: entry, error} = useRead('GET /villages/:slug/entries/:id', {
    params: {slug: village, id: entryId},
  });
  return (
    <TopicSwitch
      topic={topic}
      icon={
        entry?.kind === 'merchant'
          ? 'storefront-outline'
          : 'account-group-outline'
      }
      title={entry?.name ?? t(error?.isGone ? 'goneEntry' : 'unnamedEntry')}
    />
  );
}
