import type {Poll} from '@village/contract/polls/poll';

import {usePollTexts} from '../../locales/polls';
import {useGo} from '../../navigation/useGo';
import {Thumb} from '../../ui/Thumb';
import {ThumbCard} from '../../ui/ThumbCard';
import {usePollStatus} from './usePollStatus';

export function PollCard({poll}: {poll: Poll}) {
  const t = usePollTexts();
  const go = useGo();
  return (
    <ThumbCard
      title={poll.question}
      subtitle={poll.myOptionId && t('voted')}
      status={usePollStatus(poll)}
      thumb={<Thumb icon="poll" />}
      trailingIcon="chevron-right"
      onPress={() => go.push('Poll', {id: poll.id})}
    />
  );
}
