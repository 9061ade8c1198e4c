import {WithRecord} from '../../../common/forms/WithRecord';
import {useNeighbourTexts} from '../../../locales/neighbours';
import type {ScreenProps} from '../../../navigation/feature';
import {useRead} from '../../../services/api/useRead';
import {OutsideVillageForm} from './OutsideVillageForm';

export function OutsideVillageScreen({id}: ScreenProps<'OutsideVillageForm'>) {
  const t = useNeighbourTexts();
  return (
    <WithRecord
      id={id}
      reading={useRead('GET /villages/:slug/network')}
      title={t('outsideTitle')}>
      {network => (
        <OutsideVillageForm
          village={network?.outside.find(village => village.id === id)}
        />
      )}
    </WithRecord>
  );
}
