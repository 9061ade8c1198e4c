import {useNeighbourTexts} from '../../../locales/neighbours';
import {useRead} from '../../../services/api/useRead';
import {useWrite} from '../../../services/api/useWrite';
import {IconButton} from '../../../ui/IconButton';
import {Row} from '../../../ui/Row';
import {RowGroup} from '../../../ui/RowGroup';
import {useVillageLabel} from '../useVillageLabel';

export function Exclusions() {
  const t = useNeighbourTexts();
  const labelOf = useVillageLabel();
  const exclusions =
    useRead('GET /villages/:slug/exclusions').data?.items ?? [];
  const readmit = useWrite('DELETE /villages/:slug/exclusions/:target');

  return (
    <RowGroup title={t('excluded')}>
      {exclusions.map(({target, title, village}) => (
        <Row
          key={target}
          title={title}
          subtitle={labelOf(village)}
          action={
            <IconButton
              icon="eye-outline"
              label={t('readmit', {title})}
              disabled={readmit.disabled}
              onPress={() => readmit.send({params: {target}})}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
