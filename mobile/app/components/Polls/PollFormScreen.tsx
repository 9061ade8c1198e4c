import {WithRecord} from '../../common/forms/WithRecord';
import {usePollTexts} from '../../locales/polls';
import type {ScreenProps} from '../../navigation/feature';
import {useRead} from '../../services/api/useRead';
import {PollForm} from './PollForm';

export function PollFormScreen({id = ''}: ScreenProps<'PollForm'>) {
  const t = usePollTexts();
  const reading = useRead('GET /villages/:slug/polls/:id', {
    params: {id},
    skip: !id,
  });
  return (
    <WithRecord id={id} reading={reading} title={t('editTitle')}>
      {poll => <PollForm poll={poll} />}
    </WithRecord>
  );
}
