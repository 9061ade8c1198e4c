import type {Topic} from '@village/contract/notifications/topics';

import {useTopic} from '../../../notifications/useTopic';
import type {RowWords} from '../../../ui/RowContent';
import {SwitchRow} from '../../../ui/SwitchRow';

export function TopicSwitch({topic, ...words}: RowWords & {topic: Topic}) {
  const [isOn, setIsOn] = useTopic(topic);
  return <SwitchRow {...words} value={isOn} onChange={setIsOn} />;
}
