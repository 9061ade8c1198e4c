import type {Poll, PollOption} from '@village/contract/polls/poll';

import {useRequireUser} from '../../auth/useRequireUser';
import {usePollTexts} from '../../locales/polls';
import {useWrite} from '../../services/api/useWrite';
import {Text} from '../../ui/Text';
import {useConfirm} from '../../ui/useConfirm';
import {OptionButton} from './OptionButton';
import {usePollStatus} from './usePollStatus';

export function Ballot({poll}: {poll: Poll}) {
  const t = usePollTexts();
  const confirm = useConfirm();
  const requireUser = useRequireUser();
  const vote = useWrite('POST /villages/:slug/polls/:id/votes');
  const {phase, text, tone} = usePollStatus(poll);
  const canVote = phase === 'open' && !poll.myOptionId;

  async function choose({id, label}: PollOption) {
    if (
      await confirm({
        title: t('confirmVote', {label}),
        message: t('finalVote'),
        confirmLabel: t('vote'),
      })
    ) {
      await vote.send({params: {id: poll.id}, body: {optionId: id}});
    }
  }

  return (
    <>
      <Text variant="headline" heading={2}>
        {poll.question}
      </Text>
      <Text variant="label" tone={tone}>
        {text}
      </Text>
      {poll.options.map(option => (
        <OptionButton
          key={option.id}
          option={option}
          isMine={option.id === poll.myOptionId}
          disabled={!canVote || vote.disabled}
          onPress={() => requireUser(() => choose(option))}
        />
      ))}
      <Text variant="secondary">
        {poll.totalVotes === undefined
          ? t('howItWorks')
          : t('votes', {count: poll.totalVotes})}
      </Text>
    </>
  );
}
