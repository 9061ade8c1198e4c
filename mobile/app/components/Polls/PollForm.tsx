import type {Poll, PollInput} from '@village/contract/polls/poll';
import {pollSchema} from '@village/contract/polls/schemas';
import {instantAt, wallTime, type Clock} from '@village/contract/time/clock';
import {shiftDay} from '@village/contract/time/days';
import {useMemo} from 'react';

import {FormScreen} from '../../common/forms/FormScreen';
import {useApiForm} from '../../common/forms/useApiForm';
import {useVillage} from '../../common/useVillage';
import {usePollTexts} from '../../locales/polls';
import {useGo} from '../../navigation/useGo';
import {callApi} from '../../services/api/callApi';
import {InstantField} from '../../ui/fields/InstantField';
import {TextField} from '../../ui/fields/TextField';
import {OptionFields} from './OptionFields';

/** Opens now, and closes in the evening two weeks on. */
function blankPoll(clock: Clock): PollInput {
  const {day, minutes} = wallTime(clock, Date.now());
  return {
    question: '',
    options: [{label: ''}, {label: ''}],
    opensAt: instantAt(clock, day, minutes),
    closesAt: instantAt(clock, shiftDay(day, 14), 20 * 60),
  };
}

export function PollForm({poll}: {poll?: Poll}) {
  const t = usePollTexts();
  const go = useGo();
  const {slug, clock} = useVillage();
  const form = useApiForm({
    schema: pollSchema,
    values: useMemo((): PollInput => poll ?? blankPoll(clock), [poll, clock]),
    submit: body =>
      poll
        ? callApi('PATCH /villages/:slug/polls/:id', {
            params: {slug, id: poll.id},
            body,
          })
        : callApi('POST /villages/:slug/polls', {params: {slug}, body}),
    onDone: go.back,
  });
  const {control} = form;

  return (
    <FormScreen form={form} title={t(poll ? 'editTitle' : 'add')}>
      <TextField control={control} name="question" label={t('question')} />
      <OptionFields control={control} locked={poll?.locked ?? false} />
      <InstantField
        control={control}
        name="opensAt"
        clock={clock}
        label={t('opensAt')}
      />
      <InstantField
        control={control}
        name="closesAt"
        clock={clock}
        label={t('closesAt')}
      />
    </FormScreen>
  );
}
