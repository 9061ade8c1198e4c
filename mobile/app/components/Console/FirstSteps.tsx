import {useVillage} from '../../common/useVillage';
import {useConsoleTexts} from '../../locales/console';
import {useGo} from '../../navigation/useGo';
import {useRead} from '../../services/api/useRead';
import {Row} from '../../ui/Row';
import {RowGroup} from '../../ui/RowGroup';
import {useEntries} from '../Directory/useEntries';

/** What a new village still lacks, in the order to do it. A step leaves once done. */
export function FirstSteps() {
  const t = useConsoleTexts();
  const go = useGo();
  const {welcome, townHallPhone} = useVillage();
  const entries = useEntries().data;
  const numbers = useRead('GET /villages/:slug/numbers').data;

  return (
    <RowGroup title={t('firstSteps')}>
      {entries?.items.length === 0 && (
        <Row
          icon="storefront-outline"
          title={t('fillDirectory')}
          subtitle={t('fillDirectoryHow')}
          onPress={() => go.push('ManagedEntries')}
        />
      )}
      {numbers?.items.length === 0 && (
        <Row
          icon="phone-alert-outline"
          title={t('addNumbers')}
          subtitle={t('addNumbersHow')}
          onPress={() => go.push('ManagedNumbers')}
        />
      )}
      {!welcome && !townHallPhone && (
        <Row
          icon="home-group"
          title={t('introduce')}
          subtitle={t('introduceHow')}
          onPress={() => go.push('VillageForm')}
        />
      )}
    </RowGroup>
  );
}
