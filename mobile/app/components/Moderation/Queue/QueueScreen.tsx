import {useState} from 'react';

import {useModerationTexts} from '../../../locales/moderation';
import {Screen} from '../../../ui/Screen';
import {SegmentTabs} from '../../../ui/SegmentTabs';
import {HiddenList} from './HiddenList';
import {WaitingList} from './WaitingList';

const TABS = ['waiting', 'hidden'] as const;

export function QueueScreen() {
  const t = useModerationTexts();
  const [tab, setTab] = useState<(typeof TABS)[number]>('waiting');
  const options = TABS.map(value => ({value, label: t(`${value}Tab`)}));

  return (
    <Screen
      title={t('queue')}
      header={<SegmentTabs options={options} value={tab} onChange={setTab} />}>
      {tab === 'waiting' ? <WaitingList /> : <HiddenList />}
    </Screen>
  );
}
