import {phaseAt, type Poll} from '@village/contract/polls/poll';

import {useFormat} from '../../common/useFormat';
import {useNow} from '../../common/useNow';
import {useVillage} from '../../common/useVillage';
import {usePollTexts} from '../../locales/polls';
import type {Tone} from '../../styles/theme';

export function usePollStatus(poll: Poll) {
  const t = usePollTexts();
  const format = useFormat(useVillage().clock);
  // `useNow` ticks by the minute, and a poll that was just created is open already.
  const phase = phaseAt(poll, Math.max(useNow(), Date.now()));
  const date = format.dateTime(
    phase === 'upcoming' ? poll.opensAt : poll.closesAt,
  );
  const tone: Tone = phase === 'open' ? 'success' : 'muted';
  return {phase, text: t(phase, {date}), tone};
}
