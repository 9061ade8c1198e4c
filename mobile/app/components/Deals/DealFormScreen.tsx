import {WithRecord} from '../../common/forms/WithRecord';
import {useDealTexts} from '../../locales/deals';
import type {ScreenProps} from '../../navigation/feature';
import {useRead} from '../../services/api/useRead';
import {DealForm} from './DealForm';

export function DealFormScreen({id = '', entryId}: ScreenProps<'DealForm'>) {
  const t = useDealTexts();
  const reading = useRead('GET /villages/:slug/deals/:id', {
    params: {id},
    skip: !id,
  });
  return (
    <WithRecord id={id} reading={reading} title={t('editTitle')}>
      {deal => <DealForm deal={deal} entryId={entryId} />}
    </WithRecord>
  );
}
