import {WithRecord} from '../../common/forms/WithRecord';
import {useClubTexts} from '../../locales/clubs';
import type {ScreenProps} from '../../navigation/feature';
import {useEntry} from '../Directory/useEntry';
import {ActivityForm} from './ActivityForm';

export function ActivityFormScreen({
  entryId,
  index,
}: ScreenProps<'ActivityForm'>) {
  const t = useClubTexts();
  return (
    <WithRecord
      id={entryId}
      reading={useEntry(entryId)}
      title={t('activities')}>
      {entry => entry && <ActivityForm entry={entry} index={index} />}
    </WithRecord>
  );
}
