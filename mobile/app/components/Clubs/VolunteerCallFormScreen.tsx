import {WithRecord} from '../../common/forms/WithRecord';
import {useClubTexts} from '../../locales/clubs';
import type {ScreenProps} from '../../navigation/feature';
import {useEntry} from '../Directory/useEntry';
import {VolunteerCallForm} from './VolunteerCallForm';

export function VolunteerCallFormScreen({
  entryId,
  index,
}: ScreenProps<'VolunteerCallForm'>) {
  const t = useClubTexts();
  return (
    <WithRecord
      id={entryId}
      reading={useEntry(entryId)}
      title={t('volunteers')}>
      {entry => entry && <VolunteerCallForm entry={entry} index={index} />}
    </WithRecord>
  );
}
