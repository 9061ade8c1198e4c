import {readTopic} from '@village/contract/notifications/topics';

import {useTopicTexts} from '../../../locales/topics';
import {useGo} from '../../../navigation/useGo';
import {useChoices} from '../../../notifications/choices';
import {Row} from '../../../ui/Row';
import {RowGroup} from '../../../ui/RowGroup';
import {EntrySwitch} from './EntrySwitch';
import {useLingering} from './useLingering';

export function FollowedEntries() {
  const t = useTopicTexts();
  const go = useGo();
  const topics = useLingering(
    useChoices().chosen.filter(topic => readTopic(topic).entryId),
  );
  return (
    <RowGroup title={t('entries')}>
      {topics.map(topic => (
        <EntrySwitch key={topic} topic={topic} />
      ))}
      {topics.length === 0 && (
        <Row
          icon="bell-plus-outline"
          title={t('browse')}
          subtitle={t('noEntries')}
          onPress={() => go.tab('Directory')}
        />
      )}
    </RowGroup>
  );
}
