import {WithRecord} from '../../common/forms/WithRecord';
import {useNumberTexts} from '../../locales/numbers';
import type {ScreenProps} from '../../navigation/feature';
import {useRead} from '../../services/api/useRead';
import {NumberForm} from './NumberForm';

export function NumberFormScreen({id = ''}: ScreenProps<'NumberForm'>) {
  const t = useNumberTexts();
  const reading = useRead('GET /villages/:slug/numbers/:id', {
    params: {id},
    skip: !id,
    save: false,
  });
  return (
    <WithRecord id={id} reading={reading} title={t('editTitle')}>
      {number => <NumberForm number={number} />}
    </WithRecord>
  );
}
