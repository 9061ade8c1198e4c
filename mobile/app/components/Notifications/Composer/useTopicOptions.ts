import {
  entryTopic,
  TOPIC_KINDS,
  villageTopic,
  type Topic,
} from '@village/contract/notifications/topics';

import {useSlug} from '../../../common/useSlug';
import {usePushComposerTexts} from '../../../locales/pushComposer';
import {useTopicTexts} from '../../../locales/topics';
import {useRead} from '../../../services/api/useRead';
import type {Option} from '../../../ui/fields/option';
import {TOPIC_ICONS} from '../icons';

export function useTopicOptions(): Option<Topic>[] {
  const t = usePushComposerTexts();
  const nameOf = useTopicTexts();
  const slug = useSlug();
  const entries = useRead('GET /villages/:slug/entries').data?.items ?? [];
  return [
    ...TOPIC_KINDS.map(kind => ({
      value: villageTopic(slug, kind),
      label: nameOf(kind),
      icon: TOPIC_ICONS[kind],
    })),
    ...entries.map(entry => ({
      value: entryTopic(entry),
      label: entry.name,
      group: t('followersOf'),
    })),
  ];
}
